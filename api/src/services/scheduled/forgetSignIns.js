import { LIMITS } from '../../../../rules/basics/limits.js';
import { sql } from '../../db/connection.js';
import { LONGEST_SLEEP_DAYS } from '../plumbing/clock.js';
import { forgetIdleHolders } from '../signIn/holders.js';

export const when = '15 3 * * *';

export const run = async () => {
  await sql(
    `DELETE FROM sign_in_codes WHERE created_at NOT BETWEEN now() - interval '1 day' AND now() + interval '1 day'`,
  );
  await sql(`DELETE FROM unproved_emails WHERE created_at < now() - interval '1 day'`);
  // Long after they lapse, so that a clock that is ahead, but too little to be noticed, ends none for good.
  await sql('DELETE FROM sessions WHERE last_used_at < now() - make_interval(days => $1)', [
    LIMITS.sessionDays + LONGEST_SLEEP_DAYS,
  ]);
  await forgetIdleHolders();
};
