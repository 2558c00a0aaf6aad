import { toHundredths } from '../../../../rules/holiday/allowance.js';
import { describeLeft } from '../../../../rules/holiday/words.js';
import { counted, dotted } from '../../utils/format';

export const hasAllowance = (balance) => balance.left_days !== null;

export const headlineOf = (balance) =>
  hasAllowance(balance) ? `Holiday: ${describeLeft(balance.left_days)}` : 'No holiday allowance';

/** Such as "Of 28: 4 taken · 2 booked · 8 bank holidays". */
export const workingOf = (balance) => {
  if (!hasAllowance(balance))
    return balance.is_subcontractor ? 'Subcontractors have none.' : 'Not employed in this holiday year.';
  const { allowance_days: allowance, adjusted_days: adjusted } = balance;
  const adjustment = adjusted ? ` (${allowance} ${adjusted > 0 ? 'plus' : 'less'} ${Math.abs(adjusted)})` : '';
  return `Of ${toHundredths(allowance + adjusted)}${adjustment}: ${dotted(
    `${balance.taken_days} taken`,
    `${balance.booked_days} booked`,
    counted(balance.bank_holiday_days, 'bank holiday'),
  )}`;
};

export const STATUSES = {
  waiting: { label: 'Waiting for an answer' },
  approved: { label: 'Time off approved', tone: 'good' },
  declined: { label: 'Time off declined', tone: 'warn' },
  changed: { label: 'Time off changed since it was approved', tone: 'warn' },
  cancelled: { label: 'Time off cancelled', tone: 'warn' },
};

/** Who answered, and why. Whoever later changed or cancelled it may be someone else. */
export const answerOf = (request) =>
  ['approved', 'declined'].includes(request.status) && dotted(`by ${request.decided_by_name}`, request.reason);
