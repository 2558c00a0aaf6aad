// A person's terms are dated rows of { from, basis, rate_pence, overtime }, oldest first. The first has no `from`.
// A stored row's `overtime` is null unless an admin has set it: employees then get overtime, and subcontractors do not.
import { unique } from '../basics/collections.js';
import { inDateOrder, inForceOn } from '../basics/time.js';
import { cisStatusOn } from '../cis/statuses.js';

export const PAY_BASES = { hour: 'By the hour', day: 'By the day', price: 'By price' };

const NO_TERMS = { basis: 'hour', rate_pence: null, overtime: null };

const TERMS = ['basis', 'rate_pence', 'overtime'];

export const termsOn = (terms, date) => inForceOn(terms, date) ?? NO_TERMS;

export const lacksRate = ({ basis, rate_pence: rate }) => basis !== 'price' && rate === null;

export const sameTerms = (a, b) => TERMS.every((field) => a[field] === b[field]);

export const overtimeByDefault = (person) => (person.cis_status ?? 'none') === 'none';

/** A person's terms and CIS status as one dated list, in which each row has `is_employee`, and says whether they get overtime. */
export const termsWithStatus = (person, rows) => {
  const changes = unique([null, ...rows.map((row) => row.from), ...person.earlier_cis.map((earlier) => earlier.until)]);
  return inDateOrder(changes.map((from) => ({ from }))).map(({ from }) => {
    const terms = termsOn(rows, from ?? '');
    const isEmployee = overtimeByDefault({ cis_status: cisStatusOn(person, from ?? '') });
    return { ...terms, from, is_employee: isEmployee, overtime: terms.overtime ?? isEmployee };
  });
};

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
  return {
    basis,
    rate_pence: given === undefined ? kept : given,
    overtime: fields.overtime === undefined ? present.overtime : fields.overtime,
  };
};

/**
 * Starts `row` on its date, in place of any that started between then and today. A first rate covers all earlier dates.
 * A rise that is scheduled after it changes the rate and nothing else, so it takes any change of overtime.
 */
export const startTerms = (terms, row, currentDate) => {
  if (terms.every(lacksRate)) return [{ ...row, from: null }];
  const isReplaced = ({ from }) => from === row.from || (from > row.from && from <= currentDate);
  const { overtime: was } = termsOn(terms, row.from);
  const following = (old) => (old.from > row.from && old.overtime === was ? { ...old, overtime: row.overtime } : old);
  return inDateOrder([...terms.filter((old) => !isReplaced(old)).map(following), row]);
};

/** The first date on which two sets of terms differ: null for the beginning, and undefined if they never do. */
export const firstDifference = (before, after) =>
  inDateOrder([...before, ...after]).find(
    ({ from }) => !sameTerms(termsOn(before, from ?? ''), termsOn(after, from ?? '')),
  )?.from;
