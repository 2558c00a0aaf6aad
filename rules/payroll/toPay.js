// From a row's gross pay to what is handed over: less any CIS deduction, and less the subs that fit.
import { clamp, sum } from '../basics/collections.js';
import { deductionFor, isSubcontractor } from '../cis/cis.js';

export const cisDeductionOf = (row) =>
  isSubcontractor(row) && row.pay_pence > 0
    ? deductionFor(row, { gross_pence: row.pay_pence, materials_pence: 0 }).deduction_pence
    : 0;

/** `subs` are those with anything left to take, oldest first. Returns the `rows`, and each sub with its new `taken_pence`. */
export const takeSubs = (rows, subs) => {
  const taken = subs.map((sub) => ({ ...sub }));
  const take = (row) => {
    const deduction = cisDeductionOf(row);
    const theirs = taken.filter((sub) => sub.user_id === row.user_id);
    let left = row.pay_pence - deduction;
    for (const sub of theirs) {
      const part = clamp(left, 0, sub.amount_pence - sub.taken_pence);
      sub.taken_pence += part;
      left -= part;
    }
    return {
      ...row,
      deduction_pence: deduction,
      subs_pence: row.pay_pence - deduction - left,
      subs_waiting_pence: sum(theirs, (sub) => sub.amount_pence - sub.taken_pence),
      to_pay_pence: left,
    };
  };
  return { rows: rows.map(take), subs: taken };
};

const standingFor = (row, payments) =>
  payments.filter((payment) => payment.user_id === row.user_id && !payment.void_reason);

/** A run's subcontractors who are owed something, and for whom none of its CIS `payments` stands. */
export const stillToRecord = (rows, payments) =>
  rows.filter((row) => isSubcontractor(row) && row.pay_pence > 0 && !standingFor(row, payments).length);

/** The row with the deduction that was really made, once its CIS payment stands. */
export const asRecorded = (row, payments) => {
  const standing = isSubcontractor(row) ? standingFor(row, payments) : [];
  if (!standing.length) return row;
  const [deduction, net] = ['deduction_pence', 'net_pence'].map((field) => sum(standing, (payment) => payment[field]));
  return { ...row, deduction_pence: deduction, to_pay_pence: net - (row.subs_pence ?? 0) };
};
