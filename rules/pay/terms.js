// A person's terms are dated rows of { from, basis, rate_pence, overtime }, oldest first. The first has no `from`.
import { inDateOrder, inForceOn } from '../basics/time.js';

export const PAY_BASES = { hour: 'By the hour', day: 'By the day', price: 'By price' };

const NO_TERMS = { basis: 'hour', rate_pence: null, overtime: false };

const TERMS = ['basis', 'rate_pence', 'overtime'];

export const termsOn = (terms, date) => inForceOn(terms, date) ?? NO_TERMS;

export const lacksRate = ({ basis, rate_pence: rate }) => basis !== 'price' && rate === null;

export const sameTerms = (a, b) => TERMS.every((field) => a[field] === b[field]);

export const overtimeByDefault = (person) => (person.cis_status ?? 'none') === 'none';

/** The terms as the fields of a person. */
export const asPersonFields = ({ basis, rate_pence: rate, overtime }) => ({
  pay_basis: basis,
  hourly_rate_pence: basis === 'hour' ? rate : null,
  day_rate_pence: basis === 'day' ? rate : null,
  overtime,
});

const basisImpliedBy = ({ hourly_rate_pence: hourly, day_rate_pence: daily }) => {
  const [byHour, byDay] = [typeof hourly === 'number', typeof daily === 'number'];
  if (byHour === byDay) return null;
  return byHour ? 'hour' : 'day';
};

/** `present` with a person's fields laid over it. */
export const fromPersonFields = (fields, present) => {
  const basis = fields.pay_basis ?? basisImpliedBy(fields) ?? present.basis;
  const given = { hour: fields.hourly_rate_pence, day: fields.day_rate_pence, price: null }[basis];
  const kept = basis === present.basis ? present.rate_pence : null;
  return { basis, rate_pence: given === undefined ? kept : given, overtime: fields.overtime ?? present.overtime };
};

/** Starts `row` on its date, in place of any that started between then and today. A first rate covers all earlier dates. */
export const startTerms = (terms, row, currentDate) => {
  if (terms.every(lacksRate)) return [{ ...row, from: null }];
  const isReplaced = ({ from }) => from === row.from || (from > row.from && from <= currentDate);
  return inDateOrder([...terms.filter((old) => !isReplaced(old)), row]);
};

/** The first date on which two sets of terms differ: null for the beginning, and undefined if they never do. */
export const firstDifference = (before, after) =>
  inDateOrder([...before, ...after]).find(
    ({ from }) => !sameTerms(termsOn(before, from ?? ''), termsOn(after, from ?? '')),
  )?.from;
