import { LIMITS } from '../../../../rules/basics/limits.js';
import { forbidden, tooMany } from '../../../../rules/basics/refusal.js';
import { config } from '../../config.js';
import { lockName, sql } from '../../db/connection.js';

export const isSignUpOpen = () => config.SIGN_UP === 'open';

/** Each company brings allowances of its own, so one email cannot start them without end. */
export const checkMayStartCompany = async (email) => {
  if (!isSignUpOpen()) throw forbidden('This server is not taking new companies. Ask your firm to add your email.');
  await lockName(`companies of ${email}`);
  const [{ started }] = await sql(
    `SELECT count(*) AS started FROM users u JOIN companies c ON c.id = u.company_id
     WHERE u.email = $1 AND u.role = 'admin' AND u.signed_in_at IS NOT NULL
       AND c.created_at BETWEEN now() - interval '1 day' AND clock_timestamp() + interval '1 minute'`,
    [email],
  );
  if (started >= LIMITS.companiesPerDay) throw tooMany('That is too many new companies for one day.');
};
