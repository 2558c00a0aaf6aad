import { pounds } from '../../../../rules/basics/money.js';
import { rowsIn } from '../../../../rules/payroll/run.js';
import { Banner } from '../../components/Banner';
import { Small } from '../../components/Type';
import { unpaidDaysOf } from './runWords';

const STEPS = {
  brightpay: [
    'Open the pay period, and choose Import Mix of Payments, Additions and Deductions.',
    'Match each column to its heading.',
    'Choose Replace Existing, so that a second import does not add to the first.',
  ],
  sage: [
    'Each payment must be a Variable pay element, assigned to the employee.',
    'Import the file as timesheet payments. It sets whatever the last file paid, and this one does not, to 0.',
    'If the last file was never imported, first run Payroll, Reset Payments, Clear All.',
  ],
};

const byHandFor = (row, layout) =>
  [
    ...unpaidDaysOf(row),
    layout === 'sage' && row.subs_pence > 0 && `a sub of ${pounds(row.subs_pence)} to deduct`,
    row.pay_pence < 0 && `their total is ${pounds(row.pay_pence)}, which the package may refuse`,
  ].filter(Boolean);

/** A package's steps, and what its file cannot carry. */
export const ByHand = ({ run, layout }) => {
  const lines = rowsIn(run.rows, 'employees').flatMap((row) =>
    byHandFor(row, layout).map((words) => `${row.name}: ${words}`),
  );
  return (
    <>
      <Small>{STEPS[layout].map((step, place) => `${place + 1}. ${step}`).join('\n')}</Small>
      {lines.length > 0 && <Banner title="To enter by hand" message={lines.join('\n')} />}
    </>
  );
};
