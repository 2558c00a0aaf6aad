// What a firm's year should come to, worked out the plain way. It shares no code with rules/.
// Rates are multiples of £3.60, so that a minute is whole pence at every multiplier.

export const dateAfter = (date, days) => new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

export const dayOfWeek = (date) => ((Date.parse(date) / 86_400_000 + 3) % 7) + 1;

export const mondayOf = (date) => dateAfter(date, 1 - dayOfWeek(date));

export const datesFrom = (from, to) => (from > to ? [] : [from, ...datesFrom(dateAfter(from, 1), to)]);

export const total = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

const covers = (row, date) => row.from <= date && date <= row.to;

const latest = (rows, date) => rows.findLast((row) => row.from <= date);

const NORMAL_MINUTES = [480, 480, 480, 480, 420, 0, 0];

export const isWorkingDay = (firm, date) => dayOfWeek(date) <= 5 && !firm.bankHolidays.includes(date);

export const visitOf = (firm, gang, date) =>
  firm.visits.find(
    (visit) => visit.gang === gang && covers(visit, date) && (isWorkingDay(firm, date) || visit.isOneDay),
  );

/** { gang, usual, isUsual, visit, off, isDue }. `off` has the absence that holds each half of the day. */
export const dayOf = (firm, person, date) => {
  if (date < person.added || date > person.left) return { off: [], isDue: false };
  const gang =
    firm.loans.find((loan) => loan.person === person && covers(loan, date))?.gang ?? latest(person.gangs, date)?.gang;
  const usual = latest(person.weeks, date).days;
  const isUsual = usual.includes(dayOfWeek(date)) && !firm.bankHolidays.includes(date);
  const visit = isUsual || !isWorkingDay(firm, date) ? visitOf(firm, gang, date) : undefined;
  const absences = isUsual || visit ? firm.absences.filter((absence) => covers(absence, date)) : [];
  const theirs = [
    ...absences.filter((each) => each.person === person),
    ...absences.filter((each) => gang && each.gang === gang),
  ];
  const off = ['am', 'pm'].flatMap((half) => theirs.find((each) => (each.half ?? half) === half) ?? []);
  return { gang, usual, isUsual, visit, off, isDue: Boolean(visit) && off.length < 2 };
};

/** In thirds of the rate, so that time and a third is whole. `minute` counts the day's minutes that are paid by the hour. */
const thirdsOn = (firm, date, isNight) => {
  const basic = firm.bankHolidays.includes(date) ? undefined : [480, 480, 480, 480, 420, 0][dayOfWeek(date) - 1];
  return (minute) => {
    if (basic === undefined || minute >= basic + 240) return 6;
    if (minute >= basic) return 4.5;
    return isNight && firm.paysMore ? 4 : 3;
  };
};

const workOn = (firm, person, date, { visit }) => {
  const shifts = firm.shifts.filter(
    (shift) => shift.person === person && shift.date === date && shift.status === 'approved',
  );
  const early = visit && shifts.length ? visit.start - shifts[0].start : 0;
  const minutes = shifts.length ? total(shifts, (shift) => shift.minutes) - (early > 0 && early <= 30 ? early : 0) : 0;
  const isOnPrice = firm.prices.some(
    (price) => price.shares.has(person) && price.job === shifts[0]?.job && covers(price, date),
  );
  if (!minutes || isOnPrice)
    return { minutes, job: shifts[0]?.job, halves: minutes && (minutes > 300 ? 2 : 1), pence: 0 };

  const { basis, rate } = latest(person.terms, date);
  if (basis === 'day') {
    const halves = shifts.findLast((shift) => 'counted' in shift)?.counted ?? (minutes > 300 ? 2 : 1);
    return { minutes, halves, pence: (halves * rate) / 2 };
  }
  const isEmployee = latest(person.statuses, date).isEmployee;
  const thirds = isEmployee ? thirdsOn(firm, date, shifts[0].start >= 18 * 60) : () => 3;
  return { minutes, halves: 0, pence: (total([...Array(minutes).keys()], thirds) * rate) / 180 };
};

const daysOffOn = (firm, person, date, day, work, average) => {
  const isOverridden = (absence, halves) =>
    work.minutes > 0 && halves === 2 && ['holiday', 'sick'].includes(absence.kind);
  const counted = [...new Set(day.isUsual ? day.off : [])]
    .map((absence) => ({ absence, kind: absence.kind, halves: day.off.filter((each) => each === absence).length }))
    .filter(({ absence, halves }) => !isOverridden(absence, halves));
  if (firm.bankHolidays.includes(date) && day.gang && day.usual.includes(dayOfWeek(date)) && !work.minutes)
    counted.push({ kind: 'bank_holiday', halves: 2 });

  const { basis, rate } = latest(person.terms, date);
  const normal = NORMAL_MINUTES[dayOfWeek(date) - 1];
  const [whole, worth] = basis === 'day' ? [2, rate / 2] : [normal, rate / 60];
  let paidSoFar = basis === 'day' ? work.halves : work.minutes;
  return counted.map((off) => {
    if (!firm.paysMore || !latest(person.statuses, date).isEmployee || ['sick', 'other'].includes(off.kind))
      return { ...off, pence: 0 };
    const wanted = (whole * off.halves) / 2;
    const paid = off.kind === 'weather' ? Math.max(0, Math.min(wanted, whole - paidSoFar)) : wanted;
    paidSoFar += paid;
    if (off.kind !== 'holiday') return { ...off, pence: paid * worth };

    const weekMinutes = total(day.usual, (each) => NORMAL_MINUTES[each - 1]);
    const normalWeek = basis === 'day' ? rate * day.usual.length : (weekMinutes * rate) / 60;
    const fixed = person.fixed.get(date);
    const topUp = Math.round(
      fixed
        ? (fixed.topUp * off.halves) / fixed.halves
        : (Math.max(0, average - normalWeek) * normal * off.halves) / (2 * weekMinutes),
    );
    return { ...off, topUp, pence: paid * worth + topUp };
  });
};

/** For the average, a share counts on the days that it was worked. */
const sharesEarnedIn = (firm, person, monday) =>
  total(
    firm.prices.filter((price) => price.shares.has(person)),
    (price) => {
      const days = datesFrom(price.from, price.to).map((date) => ({
        date,
        ...workOn(firm, person, date, dayOf(firm, person, date)),
      }));
      const worked = days.filter((day) => day.job === price.job && day.minutes);
      const parts = worked.length ? worked : [{ date: price.to, minutes: 1 }];
      return (
        (price.shares.get(person) * total(parts, (day) => (mondayOf(day.date) === monday ? day.minutes : 0))) /
        total(parts, (day) => day.minutes)
      );
    },
  );

/** Each of the person's days up to `to`, as { date, work, other, extras, daysOff } with the money in pence. */
export const payOf = (firm, person, to) => {
  const [days, weeks] = [[], []];
  for (let monday = mondayOf(firm.firstDay); monday <= to; monday = dateAfter(monday, 7)) {
    const recent = weeks.slice(-52);
    const average = recent.length ? Math.round(total(recent, (pence) => pence) / recent.length + 1e-6) : 0;
    const week = datesFrom(monday, dateAfter(monday, 6)).map((date) => {
      const day = dayOf(firm, person, date);
      const work = workOn(firm, person, date, day);
      const daysOff = daysOffOn(firm, person, date, day, work, average);
      const shares = total(
        firm.prices.filter((price) => price.to === date),
        (price) => price.shares.get(person) ?? 0,
      );
      const extras = total(
        firm.extras.filter((extra) => extra.person === person && extra.date === date),
        (extra) => extra.pence,
      );
      return { date, work: work.pence, other: shares + total(daysOff, (off) => off.pence), extras, daysOff };
    });
    const earned =
      sharesEarnedIn(firm, person, monday) + total(week, (day) => day.work + total(day.daysOff, (off) => off.pence));
    if (earned > 0 && !week.some((day) => day.daysOff.some((off) => off.kind === 'sick'))) weeks.push(earned);
    days.push(...week.filter((day) => day.date <= to));
  }
  return days;
};

export const grossOf = (days) => total(days, (day) => day.work + day.other + day.extras);

export const halvesOff = (days, kind) =>
  total(
    days.flatMap((day) => day.daysOff),
    (off) => (off.kind === kind ? off.halves : 0),
  );
