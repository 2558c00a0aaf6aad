import { groupBy } from '../../../../rules/basics/collections.js';
import { inDateOrder, today } from '../../../../rules/basics/time.js';
import {
  firstDifference,
  fromPersonFields,
  overtimeByDefault,
  sameTerms,
  startTerms,
} from '../../../../rules/pay/terms.js';
import { Rate } from '../../models/Rate.js';
import { presentTerms } from '../people/terms.js';
import { createAll, removeAll } from '../plumbing/bulk.js';

const termsWith = (stored, { before, after, pay }, date) => {
  const present = presentTerms(after, stored);
  const overtime = present.overtime === overtimeByDefault(before) ? overtimeByDefault(after) : present.overtime;
  const wanted = fromPersonFields({ ...pay, overtime }, present);
  return sameTerms(wanted, present) ? stored : startTerms(stored, { ...wanted, from: date }, date);
};

/**
 * Starts, from today, the terms that each change asks for. A change is { before, after, pay, is_new }.
 * Resolves with the { userId, from } of each whose pay is to be worked out again.
 */
export const startAllTerms = async (store, changes) => {
  const existingIds = changes.filter((change) => !change.is_new).map((change) => change.after.id);
  const rates = existingIds.length
    ? await store.sql('SELECT * FROM rates WHERE company_id = $1 AND user_id = ANY ($2)', [existingIds])
    : [];
  const ratesOf = groupBy(inDateOrder(rates), (rate) => rate.user_id);
  const [date, ended, started, repriced] = [today(), [], [], []];
  for (const change of changes) {
    const userId = change.after.id;
    const stored = ratesOf.get(userId) ?? [];
    const terms = termsWith(stored, change, date);
    ended.push(...stored.filter((row) => !terms.includes(row)));
    started.push(...terms.filter((row) => !stored.includes(row)).map((row) => ({ ...row, user_id: userId })));
    const from = firstDifference(stored, terms);
    if (!change.is_new && from !== undefined) repriced.push({ userId, from });
  }
  await removeAll(store, Rate, ended);
  await createAll(store, Rate, started);
  return repriced;
};
