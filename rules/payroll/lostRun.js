import { pounds } from '../basics/money.js';
import { invalid } from '../basics/refusal.js';

/**
 * A run that replaces a lost one must take just what that one paid. With less, the hours still to come back from phones
 * would be paid again. With more, some would never be paid.
 */
export const checkLostRun = (lostPence, { pay_pence: pence }) => {
  if (typeof lostPence !== 'number') throw invalid('Enter what the lost run came to, before tax.', 'lost_pence');
  if (pence === lostPence) return;
  const gap = pounds(Math.abs(pence - lostPence));
  throw invalid(
    pence < lostPence
      ? `That is ${gap} more than Putlog has. Wait for phones to send their hours, approve them, and enter again any that are lost.`
      : `That is ${gap} less than Putlog has. Check the date, and withdraw any hours that the lost run did not pay.`,
    'lost_pence',
  );
};
