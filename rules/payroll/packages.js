// A run as a payroll package takes it.
import { byId, groupBy, sum } from '../basics/collections.js';
import { payrollKey } from '../people/payrollNumbers.js';
import { brightPayPayments } from './brightPay.js';
import { paymentPence } from './payments.js';
import { clearing, SAGE_ELEMENTS, sagePayments } from './sage.js';

export const PACKAGES = { brightpay: 'BrightPay', sage: 'Sage 50' };

const PAYMENTS_FOR = { sage: sagePayments, brightpay: brightPayPayments };

const paymentsOf = (layout, row, company) =>
  PAYMENTS_FOR[layout](row?.parts.filter((part) => part.pence) ?? [], company.brightpay_items).filter(paymentPence);

const problemWith = (person, layout, { byNumber, byName }) => {
  const sharer =
    person.payroll_number && byNumber.get(payrollKey(person.payroll_number)).find((other) => other !== person);
  if (sharer)
    return {
      blocks: true,
      error: `${person.name} shares payroll number ${person.payroll_number} with ${sharer.name}.`,
    };
  if (layout === 'sage' && !/^\d+$/.test(person.payroll_number ?? ''))
    return { error: `${person.name} needs their Sage employee number, in digits, as their payroll number.` };
  const isNamedOnce = person.name.split(/\s+/).length === 2 && byName.get(person.name.toLowerCase()).length === 1;
  if (!person.payroll_number && !isNamedOnce)
    return { error: `${person.name} needs a payroll number, as their name is not enough to match.` };
  return null;
};

const unnumberedIn = (payments, { sage_numbers: numbers }) => {
  const lacking = numbers && payments.find(({ element }) => !numbers[element]);
  return (
    lacking && {
      blocks: true,
      needs: 'sage_numbers',
      error: `Give Sage’s payment number for ${SAGE_ELEMENTS[lacking.element]}.`,
    }
  );
};

/**
 * `rows` are a run's employees, and `lastRows` those of the last file. `everyone` is the firm's people as they are now, so that
 * a number can be mended afterwards. Returns the `people` in the file with their payments, and the `problems` of those who cannot go in it.
 */
export const packageFor = (layout, { rows, lastRows = [], everyone, company }) => {
  const byNumber = groupBy(everyone, (person) => payrollKey(person.payroll_number));
  const byName = groupBy(everyone, (person) => person.name.toLowerCase());
  const [rowOf, lastRowOf] = [rows, lastRows].map((some) => byId(some.map((row) => ({ ...row, id: row.user_id }))));
  const [people, problems] = [[], []];
  for (const person of everyone) {
    const row = rowOf.get(person.id);
    const payments = paymentsOf(layout, row, company);
    const cleared = layout === 'sage' ? clearing(payments, paymentsOf(layout, lastRowOf.get(person.id), company)) : [];
    if (!payments.length && !cleared.length) continue;
    const about = {
      user_id: person.id,
      name: person.name,
      payroll_number: person.payroll_number,
      pay_pence: row?.pay_pence ?? 0,
      subs_pence: row?.subs_pence ?? 0,
    };
    const problem =
      problemWith(person, layout, { byNumber, byName }) ?? (layout === 'sage' && unnumberedIn(payments, company));
    if (!problem)
      people.push({ ...about, payments: [...payments, ...cleared], file_pence: sum(payments, paymentPence) });
    else if (payments.length || problem.blocks) problems.push({ ...about, blocks: false, ...problem });
  }
  return { people, problems };
};
