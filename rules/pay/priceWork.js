// Prices one day's paid times, by the hour or by the day.
import { groupBy, sortBy, sum } from '../basics/collections.js';
import { scale } from '../basics/money.js';
import { londonTime } from '../basics/time.js';
import { newLine } from './lines.js';
import { BASIC, priceOfHalfDays, priceOfMinutes } from './payRules.js';
import { isOnPrice } from './prices.js';

export const NIGHT_ENDS = '04:00';

export const entryLine = ({ entry, minutes }, terms, values) =>
  newLine({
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

const hourLine = (paid, terms, pct, minutes) => {
  const pence = priceOfMinutes(minutes, terms.rate_pence, pct);
  return entryLine(paid, terms, {
    pct,
    minutes,
    pence,
    premium_pence: pence - priceOfMinutes(minutes, terms.rate_pence),
  });
};

/** The least multiplier for a day whose first clock-in is `start`. */
export const leastPctFrom = (start, night) =>
  night && (londonTime(start) >= night.from || londonTime(start) < NIGHT_ENDS) ? night.pct : BASIC;

/** `basicSoFar` is the week's minutes before this day that no daily band took. Returns the lines, and that count after it. */
export const priceByHour = (paidTimes, terms, { dayBands, weekBands, leastPct, basicSoFar }) => {
  let [inDay, inWeek] = [0, basicSoFar];
  const lines = paidTimes.flatMap((paid) => {
    const byDay = splitAmong(dayBands, inDay, paid.minutes);
    const stillBasic = sum(byDay, ([pct, minutes]) => (pct === BASIC ? minutes : 0));
    const parts = [...splitAmong(weekBands, inWeek, stillBasic), ...byDay.filter(([pct]) => pct !== BASIC)];
    inDay += paid.minutes;
    inWeek += stillBasic;

    const used = parts.filter(([, minutes]) => minutes > 0);
    if (!used.length) return hourLine(paid, terms, BASIC, 0);
    return [...groupBy(used, ([pct]) => Math.max(pct, leastPct))].map(([pct, same]) =>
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

/**
 * The half days that an approver last counted the day of these entries as, if one has. A count is of the hours that the day rate
 * then paid for, so it lapses if one of `prices` has since taken some of them.
 */
export const countedHalvesOf = (entries, prices = []) => {
  const counts = entries.map((entry) => entry.day_count).filter(Boolean);
  const count = sortBy(counts, (each) => each.at).pop();
  if (!count) return undefined;
  const bookedSince = prices.filter((price) => price.created_at > count.at);
  return entries.some((entry) => isOnPrice(entry, bookedSince)) ? undefined : count.half_days;
};

// Each share is the rounded running total less the one before, so the shares add up exactly.
export const priceByDay = (paidTimes, terms, rules, countedHalves) => {
  const total = sum(paidTimes, (paid) => paid.minutes);
  if (!total) return paidTimes.map((paid) => entryLine(paid, terms));
  const halfDays = countedHalves ?? (total <= rules.half_day_minutes ? 1 : 2);
  const dayPence = priceOfHalfDays(halfDays, terms.rate_pence);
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
