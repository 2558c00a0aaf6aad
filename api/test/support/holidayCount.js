// A second count of holiday, kept in a notebook of plain facts. It imports nothing, so it shares no mistake with rules/.

// England's.
export const BANK_HOLIDAYS = `2025-01-01 2025-04-18 2025-04-21 2025-05-05 2025-05-26 2025-08-25 2025-12-25 2025-12-26
  2026-01-01 2026-04-03 2026-04-06 2026-05-04 2026-05-25 2026-08-31 2026-12-25 2026-12-28
  2027-01-01 2027-03-26 2027-03-29`.split(/\s+/);

export const later = (date, days) => new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

export const span = (from, to) => (from > to ? [] : [from, ...span(later(from, 1), to)]);

const isEmployed = (person, date) => !(date < person.start) && !(date > person.lastDay);

const weekOn = (person, date) => person.weeks.findLast((week) => week.from <= date).days;

const isUsualWeekday = (person, date) => weekOn(person, date).includes(((new Date(date).getUTCDay() + 6) % 7) + 1);

export const wouldWork = (book, person, date) =>
  isEmployed(person, date) && isUsualWeekday(person, date) && !book.bankHolidays.has(date);

const monthsGone = (from, date) => {
  const [[y1, m1, d1], [y2, m2, d2]] = [from, date].map((each) => each.split('-').map(Number));
  return (y2 - y1) * 12 + m2 - m1 - (d2 < d1 ? 1 : 0);
};

/** `person` is { start, lastDay, weeks, off: Map(date to { kind, half }), worked, adjustments }. */
export const countHoliday = (book, person, { from, to }) => {
  const dates = span(from, to);
  const employed = dates.filter((date) => isEmployed(person, date));
  if (!employed.length || person.isSubcontractor) return { allowance: null, left: null };

  const fifths = employed.reduce((total, date) => total + Math.min(5, weekOn(person, date).length), 0);
  const allowance =
    person.start > from && employed.includes(to)
      ? Math.ceil((2 * book.allowance * fifths * (12 - monthsGone(from, person.start))) / (60 * employed.length)) / 2
      : Math.round((100 * book.allowance * fifths) / (5 * dates.length)) / 100;

  let left = allowance;
  for (const { date, days } of person.adjustments) if (dates.includes(date)) left += days;
  for (const date of employed.filter((each) => isUsualWeekday(person, each))) {
    const off = person.off.get(date);
    const wholeDay = person.worked.has(date) ? 0 : 1;
    if (book.bankHolidays.has(date)) left -= wholeDay;
    else if (off?.kind === 'holiday') left -= off.half ? 0.5 : wholeDay;
  }
  return { allowance, left: Math.round(left * 100) / 100 || 0 };
};
