import { randomBytes } from 'node:crypto';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { DAY, HOUR, toMs } from '../../../../rules/basics/time.js';
import { prepared, sql, transaction } from '../../db/connection.js';
import { inBatches } from '../plumbing/batches.js';
import { isClockInDoubt, timeBeforeJump } from '../plumbing/clock.js';
import { digest } from '../plumbing/digest.js';
import { addToHolder, OPENED_BY_HOLDER } from './holders.js';

// `LIMIT 1` holds the plan to one index probe for each token, however many the planner expects.
const FIND = prepared(`
  SELECT s.email, s.holder_id, s.last_used_at, u.id, u.company_id, u.name, u.role, u.active, u.left_at,
    ARRAY(SELECT g.id FROM gangs g WHERE g.supervisor_id = u.id) AS led_gang_ids
  FROM json_array_elements_text($1) WITH ORDINALITY asked (token_hash, place)
  LEFT JOIN LATERAL (SELECT * FROM sessions WHERE token_hash = asked.token_hash LIMIT 1) s ON true
  LEFT JOIN LATERAL (SELECT * FROM users WHERE id = s.user_id LIMIT 1) u ON true ORDER BY place`);

const lookUp = inBatches((tokenHashes) => sql(FIND, [JSON.stringify(tokenHashes)]));

// Time stands still for sessions while the clock is in doubt, so that phones go on sending their taps.
const age = (instant) => toMs(timeBeforeJump() ?? Date.now()) - toMs(instant);

/** { tokenHash, email, holderId, user }, with no user until the person has a company; or null. */
export const findSession = async (token) => {
  const tokenHash = digest(token);
  const row = await lookUp('sessions', tokenHash);
  if (!row.email || age(row.last_used_at) > LIMITS.sessionDays * DAY) return null;
  if (row.id && !row.active && age(row.left_at) > LIMITS.leaverDays * DAY) return null;
  if (age(row.last_used_at) > HOUR && !isClockInDoubt())
    await sql('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [tokenHash]);
  return { tokenHash, email: row.email, holderId: row.holder_id, user: row.id ? row : null };
};

/**
 * The companies that an email's holder may open, the last used first. One just left comes last: it only takes unsent taps.
 * One never opened has `invited_by`, its first admin's email, as anyone can copy a firm's name.
 * `unproved` marks a person who is changing their own email to this one.
 */
export const membershipsOf = (holderId) =>
  sql(
    `WITH reachable AS (
       SELECT id, email, signed_in_at AS opened_at, false AS unproved FROM users WHERE id IN (${OPENED_BY_HOLDER})
       UNION ALL
       SELECT user_id, email, NULL, true FROM unproved_emails e JOIN email_holders h USING (email)
       WHERE h.id = $1 AND h.people IS NULL AND created_at > now() - make_interval(mins => $4)
         AND NOT EXISTS (SELECT FROM users WHERE email = e.email AND company_id = e.company_id)
     )
     SELECT u.id AS user_id, r.email, u.company_id, c.name, u.role, u.active, r.opened_at IS NOT NULL AS opened, r.unproved,
       (SELECT email FROM users WHERE r.opened_at IS NULL AND company_id = c.id AND role = 'admin' AND active
          AND signed_in_at IS NOT NULL ORDER BY created_at LIMIT 1) AS invited_by
     FROM reachable r JOIN users u USING (id) JOIN companies c ON c.id = u.company_id
     WHERE u.active OR u.left_at > coalesce($3, now()) - make_interval(days => $2)
     ORDER BY u.active DESC, r.opened_at DESC NULLS LAST, u.created_at`,
    [holderId, LIMITS.leaverDays, timeBeforeJump(), LIMITS.newEmailMinutes],
  );

/** `proof` is { email, holderId }, from a code, a passkey or another session. */
export const startSession = (proof, membership) =>
  transaction(async () => {
    const token = randomBytes(32).toString('base64url');
    if (membership) await sql('UPDATE users SET signed_in_at = now() WHERE id = $1', [membership.user_id]);
    await sql(
      `INSERT INTO sessions (token_hash, email, holder_id, company_id, user_id, last_used_at)
       VALUES ($1, $2, $3, $4, $5, coalesce($6, now()))`,
      [
        digest(token),
        membership?.email ?? proof.email,
        proof.holderId,
        membership?.company_id,
        membership?.user_id,
        timeBeforeJump(),
      ],
    );
    return token;
  });

/** Gives a session the company that it has started. False if it has one already. */
export const bindSession = async (session, user) => {
  const bound = await sql(
    'UPDATE sessions SET company_id = $2, user_id = $3 WHERE token_hash = $1 AND user_id IS NULL RETURNING 1',
    [session.tokenHash, user.company_id, user.id],
  );
  if (bound.length) await addToHolder(session.holderId, user.id);
  return bound.length > 0;
};

export const endSession = (session) => sql('DELETE FROM sessions WHERE token_hash = $1', [session.tokenHash]);

export const moveSession = (session, { email, holderId }) =>
  sql('UPDATE sessions SET email = $2, holder_id = $3 WHERE token_hash = $1', [session.tokenHash, email, holderId]);

export const endSessionsOf = (store, userId, keptHolders) =>
  store.sql('DELETE FROM sessions WHERE company_id = $1 AND user_id = $2 AND holder_id <> ALL ($3)', [
    userId,
    keptHolders,
  ]);
