import { pick } from '../../../../rules/basics/collections.js';
import { priceFrom } from '../../../../rules/pay/lines.js';
import { priceApproved, priceExpected } from '../../../../rules/pay/priceWeek.js';
import { distinctWeeks, loadWeeks, weekKey, weekOfEntry } from './weeks.js';

/**
 * Gives each entry its `rate_pence`, `cost_pence` and `lines`, and what the pay rules took off it. An approved one has what
 * is owed, and a submitted one what is expected. `weeks` are from `loadWeeks`.
 */
export const priceEntries = (entries, weeks) => {
  const pricings = new Map(weeks.map((week) => [weekKey(week), { week }]));
  return entries.map((entry) => {
    const pricing = pricings.get(weekKey(weekOfEntry(entry)));
    const price = entry.status === 'approved' ? priceApproved : priceExpected;
    const priced = (pricing[entry.status] ??= price(pricing.week));
    const lines = priced.lines.filter((line) => line.source_id === entry.id);
    const paid = priced.paidTimes.find((each) => each.entry.id === entry.id) ?? {};
    return { ...entry, ...priceFrom(lines), ...pick(paid, ['early_minutes', 'standard_break_minutes']), lines };
  });
};

export const withPrices = async (store, entries) =>
  priceEntries(entries, await loadWeeks(store, distinctWeeks(entries.map(weekOfEntry))));

/** For a tap's reply, which does not wait for the week to be priced: the entry by itself, at basic rate. */
export const withPriceAlone = (entry, terms) => ({
  ...entry,
  ...priceFrom(priceExpected({ entries: [entry], terms }).lines),
});
