// Prices one person's week into lines. A line is { source_id, date, kind, pct, job_id, minutes, half_days, rate_pence, pence,
// premium_pence, description }. Its source is an entry (kinds hour, day and price), an extra or an absence.
import { groupBy, pick, sortBy, sum } from '../basics/collections.js';
import { scale } from '../basics/money.js';
import { paidTimeOf } from './paidTime.js';
import { bandsOn, BASIC, NO_PAY_RULES } from './payRules.js';
import { termsOn } from './terms.js';

const line = (values) => ({
  pct: BASIC,
  job_id: null,
  minutes: 0,
  half_days: 0,
  rate_pence: null,
  pence: 0,
  premium_pence: 0,
  description: null,
  ...values,
});

const entryLine = ({ entry, minutes }, terms, values) =>
  line({
    source_id: entry.id,
    date: entry.work_date,
    job_id: entry.job_id,
    kind: terms.basis,
    rate_pence: terms.rate_pence,
    minutes,
    ...values,
  });

/** Splits the `length` minutes that follow the first `start` among bands, as [pct, minutes]. */
const splitAmong = (bands, start, length) =>
  [{ after_minutes: 0, pct: BASIC }, ...bands].map((band, index) => {
    const bandEnd = bands[index]?.after_minutes ?? Infinity;
    return [band.pct, Math.max(0, Math.min(bandEnd, start + length) - Math.max(band.after_minutes, start))];
  });

export const priceOfMinutes = (minutes, ratePence, pct = BASIC) => scale(minutes * pct, ratePence ?? 0, 6000);

const hourLine = (paid, terms, pct, minutes) => {
  const pence = priceOfMinutes(minutes, terms.rate_pence, pct);
  return entryLine(paid, terms, {
    pct,
    minutes,
    pence,
    premium_pence: pence - priceOfMinutes(minutes, terms.rate_pence),
  });
};

/** `basicSoFar` is the week's minutes before this day that no daily band took. Returns the lines, and that count after it. */
const priceByHour = (paidTimes, terms, { dayBands, weekBands, basicSoFar }) => {
  let [inDay, inWeek] = [0, basicSoFar];
  const lines = paidTimes.flatMap((paid) => {
    const byDay = splitAmong(dayBands, inDay, paid.minutes);
    const stillBasic = sum(byDay, ([pct, minutes]) => (pct === BASIC ? minutes : 0));
    const parts = [...splitAmong(weekBands, inWeek, stillBasic), ...byDay.filter(([pct]) => pct !== BASIC)];
    inDay += paid.minutes;
    inWeek += stillBasic;

    const used = parts.filter(([, minutes]) => minutes > 0);
    if (!used.length) return hourLine(paid, terms, BASIC, 0);
    return [...groupBy(used, ([pct]) => pct)].map(([pct, same]) =>
      hourLine(
        paid,
        terms,
        pct,
        sum(same, ([, minutes]) => minutes),
      ),
    );
  });
  return { lines, basicSoFar: inWeek };
};

// Each share is the rounded running total less the one before, so the shares add up exactly.
const priceByDay = (paidTimes, terms, rules) => {
  const total = sum(paidTimes, (paid) => paid.minutes);
  if (!total) return paidTimes.map((paid) => entryLine(paid, terms));
  const halfDays = total <= rules.half_day_minutes ? 1 : 2;
  const dayPence = scale(terms.rate_pence ?? 0, halfDays, 2);
  let minutesSoFar = 0;
  return paidTimes.map((paid, index) => {
    const before = scale(dayPence, minutesSoFar, total);
    minutesSoFar += paid.minutes;
    return entryLine(paid, terms, {
      half_days: index ? 0 : halfDays,
      pence: scale(dayPence, minutesSoFar, total) - before,
    });
  });
};

const extraLine = (extra) =>
  line({
    ...pick(extra, ['date', 'job_id', 'description']),
    source_id: extra.id,
    kind: 'extra',
    pence: extra.amount_pence,
  });

const isOverriddenByHours = ({ kind, half }) => !half && ['holiday', 'sick'].includes(kind);

/** Absences count only on a usual working day, and hours worked come before a whole day of holiday or sickness. */
export const countedAbsences = (day, hasWorked) =>
  day.is_usual ? day.absences.filter((absence) => !(hasWorked && isOverriddenByHours(absence))) : [];

const absenceLines = (day, entries) =>
  countedAbsences(
    day,
    entries.some((entry) => entry.work_date === day.date && entry.minutes > 0),
  )
    .filter((absence) => !absence.before_runs)
    .map(({ id, kind, half }) =>
      line({ source_id: id, date: day.date, kind: 'absence', description: kind, half_days: half ? 1 : 2 }),
    );

/**
 * `entries` are those to pay for, and `terms` the person's dated rows. `days` are their days from the rota.
 * Returns the `lines`, and in `paidTimes` what came off each entry.
 */
export const priceWeek = ({
  entries,
  terms,
  rules = NO_PAY_RULES,
  extras = [],
  days = [],
  bank_holidays: bankHolidays = [],
}) => {
  const inOrder = sortBy(
    entries,
    (entry) => entry.in_at,
    (entry) => entry.id,
  );
  const [lines, paidTimes] = [[], []];
  let basicSoFar = 0;
  for (const [date, onDay] of groupBy(inOrder, (entry) => entry.work_date)) {
    const dayTerms = termsOn(terms, date);
    const dayTimes = paidTimeOf(
      onDay,
      rules,
      rules.early_minutes ? days.find((day) => day.date === date)?.start_at : null,
    );
    paidTimes.push(...dayTimes);
    if (dayTerms.basis === 'day') lines.push(...priceByDay(dayTimes, dayTerms, rules));
    if (dayTerms.basis === 'price') lines.push(...dayTimes.map((paid) => entryLine(paid, dayTerms)));
    if (dayTerms.basis === 'hour') {
      const dayBands = dayTerms.overtime ? bandsOn(rules, date, bankHolidays.includes(date)) : [];
      const weekBands = dayTerms.overtime && rules.week ? [rules.week] : [];
      const priced = priceByHour(dayTimes, dayTerms, { dayBands, weekBands, basicSoFar });
      lines.push(...priced.lines);
      basicSoFar = priced.basicSoFar;
    }
  }
  return {
    lines: [...lines, ...extras.map(extraLine), ...days.flatMap((day) => absenceLines(day, entries))],
    paidTimes,
  };
};

const withStatus = (week, statuses) => ({
  ...week,
  entries: week.entries.filter((entry) => statuses.includes(entry.status)),
});

/** What is owed, and so what is stored. */
export const priceApproved = (week) => priceWeek(withStatus(week, ['approved']));

/** What the week will come to if everything submitted is approved. */
export const priceExpected = (week) => priceWeek(withStatus(week, ['approved', 'submitted']));
