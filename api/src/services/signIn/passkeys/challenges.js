import { LIMITS } from '../../../../../rules/basics/limits.js';
import { tooMany } from '../../../../../rules/basics/refusal.js';
import { MINUTE, toInstant } from '../../../../../rules/basics/time.js';
import { sql } from '../../../db/connection.js';

export const CHALLENGE_MS = 5 * MINUTE;

/** Kept in the database, as the answer may reach another API process. `email` is null for signing in. */
export const keepChallenge = async (challenge, email, address) => {
  await sql('DELETE FROM passkey_challenges WHERE expires_at < now()');
  const kept = await sql(
    `INSERT INTO passkey_challenges (challenge, email, address, expires_at) SELECT $1, $2, $3, $4
     WHERE (SELECT count(*) FROM passkey_challenges WHERE address = $3) < $5 RETURNING 1`,
    [challenge, email, address, toInstant(Date.now() + CHALLENGE_MS), LIMITS.codesPerAddress],
  );
  if (!kept.length)
    throw tooMany('Passkeys have been tried too often from this network. Wait five minutes, or sign in with a code.');
};

/** Whether the challenge was waiting for this purpose. It is gone afterwards, so an answer works once. */
export const takeChallenge = async (challenge, email) =>
  (
    await sql(
      'DELETE FROM passkey_challenges WHERE challenge = $1 AND email IS NOT DISTINCT FROM $2 AND expires_at > now() RETURNING 1',
      [challenge, email],
    )
  ).length > 0;
