import { pick } from '../../../../rules/basics/collections.js';
import { priceFrom } from '../../../../rules/pay/lines.js';
import { priceApproved, priceExpected } from '../../../../rules/pay/priceWeek.js';
import { countedHalvesOf } from '../../../../rules/pay/priceWork.js';
import { distinctWeeks, loadWeeks, weekKey, weekOfEntry } from './weeks.js';

const DEDUCTIONS = ['early_minutes', 'standard_break_minutes'];

const hasLapsedCount = ({ entries, prices }, date) => {
  const onDay = entries.filter((entry) => entry.work_date === date && entry.status !== 'rejected');
  return countedHalvesOf(onDay, prices) === undefined;
};

/** Gives a week from `loadWeeks` what is `expected` once all of it is approved, and what is `owed` so far. */
export const withPricings = (week) => {
  const expected = priceExpected(week);
  const isWaiting = week.entries.some((entry) => entry.status === 'submitted');
  return { ...week, expected, owed: isWaiting ? priceApproved(week) : expected };
};

/**
 * Gives each entry its `rate_pence`, `cost_pence` and `lines`, and what the pay rules took off it. An approved one has what
 * is owed, and a submitted one what is expected. `weeks` are from `withPricings`.
 */
export const priceEntries = (entries, weeks) => {
  const weekFor = new Map(weeks.map((week) => [weekKey(week), week]));
  return entries.map((entry) => {
    const week = weekFor.get(weekKey(weekOfEntry(entry)));
    const priced = entry.status === 'approved' ? week.owed : week.expected;
    const lines = priced.lines.filter((line) => line.source_id === entry.id);
    const paid = priced.paidTimes.find((each) => each.entry.id === entry.id) ?? {};
    const lapsed = entry.day_count && hasLapsedCount(week, entry.work_date) && { day_count: null };
    return Object.assign({}, entry, lapsed, priceFrom(lines), pick(paid, DEDUCTIONS), { lines });
  });
};

export const withPrices = async (store, entries) =>
  priceEntries(entries, (await loadWeeks(store, distinctWeeks(entries.map(weekOfEntry)))).map(withPricings));

/** For a tap's reply, which does not wait for the week to be priced: the entry by itself, at basic rate. */
export const withPriceAlone = (entry, terms) => ({
  ...entry,
  ...priceFrom(priceExpected({ entries: [entry], terms }).lines),
});
