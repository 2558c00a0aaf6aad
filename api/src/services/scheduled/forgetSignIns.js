import { LIMITS } from '../../../../rules/basics/limits.js';
import { sql } from '../../db/connection.js';

export const when = '15 3 * * *';

export const run = async () => {
  await sql(`DELETE FROM sign_in_codes WHERE created_at < now() - interval '1 day'`);
  await sql('DELETE FROM sessions WHERE last_used_at < now() - make_interval(days => $1)', [LIMITS.sessionDays]);
};
