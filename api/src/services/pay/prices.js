import { pick } from '../../../../rules/basics/collections.js';
import { priceFrom } from '../../../../rules/pay/lines.js';
import { priceApproved, priceExpected } from '../../../../rules/pay/priceWeek.js';
import { pricesByEntry } from './lines.js';
import { distinctWeeks, loadWeeks, storedLinesOf, weekOfEntry } from './weeks.js';

const weeksOf = (entries, status) => distinctWeeks(entries.filter((entry) => entry.status === status).map(weekOfEntry));

export const expectedLinesOf = async (store, entries) =>
  (await loadWeeks(store, weeksOf(entries, 'submitted'))).flatMap((week) => priceExpected(week).lines);

/** Adds `rate_pence` and `cost_pence`: an approved entry's from its stored lines, and a submitted one's as expected. */
export const withPrices = async (store, entries) => {
  const approvedWeeks = weeksOf(entries, 'approved');
  const stored = pricesByEntry(approvedWeeks.length ? await storedLinesOf(store, approvedWeeks) : []);
  const expected = pricesByEntry(await expectedLinesOf(store, entries));
  return entries.map((entry) => ({ ...entry, ...(entry.status === 'approved' ? stored : expected)(entry.id) }));
};

/** For a tap's reply, which does not wait for the week to be priced: the entry by itself, at basic rate. */
export const withPriceAlone = (entry, terms) => ({
  ...entry,
  ...priceFrom(priceExpected({ entries: [entry], terms }).lines),
});

/** One entry with its price, its `lines`, and what the pay rules took off it. */
export const withLines = async (store, entry) => {
  const [week] = await loadWeeks(store, [weekOfEntry(entry)]);
  const priced = (entry.status === 'approved' ? priceApproved : priceExpected)(week);
  const lines = priced.lines.filter((line) => line.source_id === entry.id);
  const paid = priced.paidTimes.find((each) => each.entry.id === entry.id) ?? {};
  return { ...entry, ...priceFrom(lines), lines, ...pick(paid, ['early_minutes', 'standard_break_minutes']) };
};
