// What becomes of codes, sessions and passkeys when an address leaves one person or is given to another.
import { sql } from '../../db/connection.js';
import { endSessionsOf } from './sessions.js';

// From here on, the holder of $1 opens only those who have that address now, apart from the person $2.
const CLOSE_PRESENT_HOLDER = `
  UPDATE email_holders SET people = ARRAY(SELECT id FROM users WHERE email = $1 AND id <> $2)
  WHERE email = $1 AND people IS NULL`;

/** Of those among `holders` who open nobody. */
const endWaysIn = async (holders) => {
  const ids = holders.filter(({ people }) => !people.length).map(({ id }) => id);
  if (!ids.length) return;
  await sql('DELETE FROM sessions WHERE holder_id = ANY ($1)', [ids]);
  await sql('DELETE FROM passkeys WHERE holder_id = ANY ($1)', [ids]);
  // Kept, since they count towards the limits on codes and guesses.
  await sql('UPDATE sign_in_codes SET used = true, used_by = NULL WHERE holder_id = ANY ($1)', [ids]);
};

/** Only the `keptHolders` go on opening `person`, and nobody who has their address now opens whoever gets it next. */
export const takeEmailFrom = async (store, person, keptHolders = []) => {
  const closed = await sql(`${CLOSE_PRESENT_HOLDER} RETURNING id, people`, [person.email, person.id]);
  const narrowed = await sql(
    `UPDATE email_holders SET people = array_remove(people, $1)
     WHERE people @> ARRAY[$1::uuid] AND id <> ALL ($2) RETURNING id, people`,
    [person.id, keptHolders],
  );
  await endSessionsOf(store, person.id, keptHolders);
  await endWaysIn([...closed, ...narrowed]);
};

/** An address that has changed hands before needs a new code: whoever lost it may have gone on reading its mail. */
export const giveEmailTo = async ({ id, email }) => {
  if (!email) return;
  const hasChangedHands = 'EXISTS (SELECT FROM email_holders WHERE email = $1 AND people IS NOT NULL)';
  await endWaysIn(await sql(`${CLOSE_PRESENT_HOLDER} AND ${hasChangedHands} RETURNING id, people`, [email, id]));
};

/** For an email that an admin has set, changed or cleared. */
export const handOverEmail = async (store, before, after) => {
  await takeEmailFrom(store, before);
  await giveEmailTo(after);
  if (after.email)
    await store.sql('UPDATE users SET account_deleted_at = NULL WHERE company_id = $1 AND id = $2', [after.id]);
};

/** Moves the passkeys that open `person` to holders of their own, which open the same people. Returns those holders' ids. */
const setPasskeysAside = async (person) => {
  const moved = await sql(
    `WITH copies AS (
       SELECT id AS holder_id, gen_random_uuid() AS id, email,
         coalesce(people, ARRAY(SELECT id FROM users WHERE email = $1 OR id = $2)) AS people
       FROM email_holders h
       WHERE (people @> ARRAY[$2::uuid] OR (email = $1 AND people IS NULL)) AND EXISTS (SELECT FROM passkeys WHERE holder_id = h.id)
     ), made AS (
       INSERT INTO email_holders SELECT id, email, people FROM copies
     )
     UPDATE passkeys p SET holder_id = copies.id FROM copies WHERE p.holder_id = copies.holder_id RETURNING copies.id`,
    [person.email, person.id],
  );
  return moved.map(({ id }) => id);
};

/**
 * For a person's own change of email. Their passkeys go on opening them, but not the new address's other companies:
 * if it was mistyped, those are a stranger's. `newHolderId` has just proved the new address.
 */
export const followOwnEmail = async (store, before, newHolderId) =>
  takeEmailFrom(store, before, [newHolderId, ...(await setPasskeysAside(before))]);

/** Ends everything of one holder's. */
export const endHolder = async (holderId) =>
  endWaysIn(await sql(`UPDATE email_holders SET people = '{}' WHERE id = $1 RETURNING id, people`, [holderId]));
