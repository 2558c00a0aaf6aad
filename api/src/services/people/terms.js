import { invalid } from '../../../../rules/basics/refusal.js';
import { inDateOrder, today } from '../../../../rules/basics/time.js';
import {
  firstDifference,
  fromPersonFields,
  lacksRate,
  overtimeByDefault,
  sameTerms,
  startTerms,
  termsOn,
} from '../../../../rules/pay/terms.js';
import { Rate } from '../../models/Rate.js';
import { termsByPerson } from '../pay/weeks.js';

export const termsOfPerson = async (store, userId) => (await termsByPerson(store, [userId])).get(userId) ?? [];

/** Makes `terms` the person's dated rows, and reprices from the first date on which they differ. */
export const storeTerms = async (store, userId, terms) => {
  const rows = inDateOrder(await store(Rate).all({ user_id: userId }));
  const from = firstDifference(rows, terms);
  if (from !== undefined) await store.affects({ userIds: [userId], from });
  const isIn = (list) => (row) => list.some((other) => other.from === row.from && sameTerms(other, row));
  for (const row of rows) if (!isIn(terms)(row)) await store(Rate).remove(row);
  for (const row of terms) if (!isIn(rows)(row)) await store(Rate).create({ ...row, user_id: userId });
};

export const presentTerms = (person, terms) =>
  terms.length ? termsOn(terms, today()) : { ...termsOn(terms), overtime: overtimeByDefault(person) };

export const firstTerms = (person, fields) => {
  const unset = presentTerms(person, []);
  const terms = fromPersonFields(fields, unset);
  return sameTerms(terms, unset) ? [] : [{ ...terms, from: null }];
};

export const storeFirstTerms = async (store, person, fields) => {
  for (const terms of firstTerms(person, fields)) await store(Rate).create({ ...terms, user_id: person.id });
};

/** Starts the terms that a person's `fields` ask for, on `rate_from` or today. */
export const changeTermsByFields = async (store, before, after, fields) => {
  const present = presentTerms(after, before.rates);
  // Becoming a subcontractor, or an employee, brings the usual overtime unless they had been made an exception.
  const usual = present.overtime === overtimeByDefault(before) ? overtimeByDefault(after) : present.overtime;
  const wanted = fromPersonFields({ ...fields, overtime: fields.overtime ?? usual }, present);
  if (sameTerms(wanted, present) && !fields.rate_from) return;
  if (lacksRate(wanted) && !lacksRate(present)) {
    const field = wanted.basis === 'day' ? 'day_rate_pence' : 'hourly_rate_pence';
    throw invalid('A rate cannot be removed. Enter a new one instead.', field);
  }
  await storeTerms(
    store,
    before.id,
    startTerms(before.rates, { ...wanted, from: fields.rate_from ?? today() }, today()),
  );
};
