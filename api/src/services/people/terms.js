import { invalid } from '../../../../rules/basics/refusal.js';
import { addDays, inDateOrder, today } from '../../../../rules/basics/time.js';
import {
  asPersonFields,
  firstDifference,
  fromPersonFields,
  lacksRate,
  sameTerms,
  startTerms,
  termsOn,
  termsWithStatus,
} from '../../../../rules/pay/terms.js';
import { Rate } from '../../models/Rate.js';
import { storedTermsOf } from '../pay/weeks.js';

export const termsOfPerson = async (store, userId) => (await storedTermsOf(store, [userId])).get(userId) ?? [];

/** The person with their present terms, and their `rates`: each row says what its overtime comes to, and if an admin set that. */
export const withTerms = (person, rows) => {
  const on = (date) => termsOn(termsWithStatus(person, rows), date);
  const lastDayOf = (place) => [rows[place + 1] ? addDays(rows[place + 1].from, -1) : today(), today()].sort()[0];
  const rates = rows.map((row, place) => ({
    ...row,
    overtime: on([row.from ?? '', lastDayOf(place)].sort()[1]).overtime,
    overtime_set: row.overtime !== null,
  }));
  return { ...person, rates, ...asPersonFields(on(today())) };
};

/** Makes `terms` the person's dated rows, which reaches their pay from the first date on which they differ. */
export const storeTerms = async (store, userId, terms) => {
  const rows = inDateOrder(await store(Rate).all({ user_id: userId }));
  const from = firstDifference(rows, terms);
  if (from !== undefined) await store.affects({ userIds: [userId], from });
  const isIn = (list) => (row) => list.some((other) => other.from === row.from && sameTerms(other, row));
  for (const row of rows) if (!isIn(terms)(row)) await store(Rate).remove(row);
  for (const row of terms) if (!isIn(rows)(row)) await store(Rate).create({ ...row, user_id: userId });
};

export const firstTerms = (fields) => {
  const terms = fromPersonFields(fields, termsOn([]));
  return sameTerms(terms, termsOn([])) ? [] : [{ ...terms, from: null }];
};

export const storeFirstTerms = async (store, person, fields) => {
  for (const terms of firstTerms(fields)) await store(Rate).create({ ...terms, user_id: person.id });
};

/** Starts the terms that a person's `fields` ask for, on `rate_from` or today. `rows` are their stored ones. */
export const changeTermsByFields = async (store, userId, rows, fields) => {
  const from = fields.rate_from ?? today();
  const present = termsOn(rows, [from, today()].sort()[1]);
  const wanted = fromPersonFields(fields, present);
  if (sameTerms(wanted, present) && !fields.rate_from) return;
  if (lacksRate(wanted) && !lacksRate(present)) {
    const field = wanted.basis === 'day' ? 'day_rate_pence' : 'hourly_rate_pence';
    throw invalid('A rate cannot be removed. Enter a new one instead.', field);
  }
  await storeTerms(store, userId, startTerms(rows, { ...wanted, from }, today()));
};

/** For a status that is said always to have been so: the days before today keep the overtime that they were paid with. */
export const keepPastOvertime = async (store, person, rows) => {
  const paid = await store.sql('SELECT FROM pay_lines WHERE company_id = $1 AND user_id = $2 AND minutes > 0 LIMIT 1', [
    person.id,
  ]);
  const present = termsOn(rows, today());
  if (!paid.length || lacksRate(present) || present.overtime !== null) return rows;
  const { overtime } = termsOn(termsWithStatus(person, rows), today());
  const past = rows
    .filter((row) => !(row.from >= today()))
    .map((row) => ({ ...row, overtime: row.overtime ?? overtime }));
  const kept = [...past, { ...present, from: today() }, ...rows.filter((row) => row.from > today())];
  await storeTerms(store, person.id, kept);
  return kept;
};
