// A mailbox can pass to someone else, so codes, sessions and passkeys belong to its holder and not to the address.
// The present holder opens everyone who has the address, including those invited later. A former one has a list of `people`.
import { sql } from '../../db/connection.js';

/** The people whom the holder $1 opens. */
export const OPENED_BY_HOLDER = `
  SELECT u.id FROM email_holders h JOIN users u ON u.email = h.email WHERE h.id = $1 AND h.people IS NULL
  UNION ALL
  SELECT unnest(people) FROM email_holders WHERE id = $1`;

export const presentHolderOf = async (email) => {
  const [holder] = await sql(
    `INSERT INTO email_holders (email) VALUES ($1)
     ON CONFLICT (email) WHERE people IS NULL DO UPDATE SET email = excluded.email RETURNING id`,
    [email],
  );
  return holder.id;
};

export const isPresentHolder = async (holderId) =>
  (await sql('SELECT FROM email_holders WHERE id = $1 AND people IS NULL', [holderId])).length > 0;

/** For someone who starts a company. A present holder opens them already. */
export const addToHolder = (holderId, userId) =>
  sql('UPDATE email_holders SET people = people || $2::uuid WHERE id = $1 AND people IS NOT NULL', [holderId, userId]);

/** Former holders stay, to show that their address has changed hands. */
export const forgetIdleHolders = () =>
  sql(`
    DELETE FROM email_holders h WHERE people IS NULL
      AND NOT EXISTS (SELECT FROM sign_in_codes WHERE holder_id = h.id)
      AND NOT EXISTS (SELECT FROM sessions WHERE holder_id = h.id)
      AND NOT EXISTS (SELECT FROM passkeys WHERE holder_id = h.id)`);
