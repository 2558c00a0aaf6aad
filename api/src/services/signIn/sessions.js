import { randomBytes } from 'node:crypto';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { DAY, HOUR, toMs } from '../../../../rules/basics/time.js';
import { prepared, sql, transaction } from '../../db/connection.js';
import { inBatches } from '../plumbing/batches.js';
import { isClockInDoubt, timeBeforeJump } from '../plumbing/clock.js';
import { digest } from '../plumbing/digest.js';

// `LIMIT 1` holds the plan to one index probe for each token, however many the planner expects.
const FIND = prepared(`
  SELECT s.email, s.last_used_at, u.id, u.company_id, u.name, u.role, u.active, u.left_at,
    ARRAY(SELECT g.id FROM gangs g WHERE g.supervisor_id = u.id) AS led_gang_ids
  FROM json_array_elements_text($1) WITH ORDINALITY asked (token_hash, place)
  LEFT JOIN LATERAL (SELECT * FROM sessions WHERE token_hash = asked.token_hash LIMIT 1) s ON true
  LEFT JOIN LATERAL (SELECT * FROM users WHERE id = s.user_id LIMIT 1) u ON true ORDER BY place`);

const lookUp = inBatches((tokenHashes) => sql(FIND, [JSON.stringify(tokenHashes)]));

// Time stands still for sessions while the clock is in doubt, so that phones go on sending their taps.
const age = (instant) => toMs(timeBeforeJump() ?? Date.now()) - toMs(instant);

/** { tokenHash, email, user }, with no user until the person has a company; or null. */
export const findSession = async (token) => {
  const tokenHash = digest(token);
  const row = await lookUp('sessions', tokenHash);
  if (!row.email || age(row.last_used_at) > LIMITS.sessionDays * DAY) return null;
  if (row.id && !row.active && age(row.left_at) > LIMITS.leaverDays * DAY) return null;
  if (age(row.last_used_at) > HOUR && !isClockInDoubt())
    await sql('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [tokenHash]);
  return { tokenHash, email: row.email, user: row.id ? row : null };
};

/**
 * The companies that an email may open, the last used first. One just left comes last: it only takes unsent taps.
 * One never opened has `invited_by`, its first admin's email, as anyone can copy a firm's name.
 * `unproved` marks a person who is changing their own email to this one.
 */
export const membershipsOf = (email) =>
  sql(
    `WITH reachable AS (
       SELECT id, signed_in_at AS opened_at, false AS unproved FROM users WHERE email = $1
       UNION ALL
       SELECT user_id, NULL, true FROM unproved_emails e WHERE email = $1 AND created_at > now() - make_interval(mins => $4)
         AND NOT EXISTS (SELECT FROM users WHERE email = $1 AND company_id = e.company_id)
     )
     SELECT u.id AS user_id, u.company_id, c.name, u.role, u.active, r.opened_at IS NOT NULL AS opened, r.unproved,
       (SELECT email FROM users WHERE r.opened_at IS NULL AND company_id = c.id AND role = 'admin' AND active
          AND signed_in_at IS NOT NULL ORDER BY created_at LIMIT 1) AS invited_by
     FROM reachable r JOIN users u USING (id) JOIN companies c ON c.id = u.company_id
     WHERE u.active OR u.left_at > coalesce($3, now()) - make_interval(days => $2)
     ORDER BY u.active DESC, r.opened_at DESC NULLS LAST, u.created_at`,
    [email, LIMITS.leaverDays, timeBeforeJump(), LIMITS.newEmailMinutes],
  );

export const startSession = (email, membership) =>
  transaction(async () => {
    const token = randomBytes(32).toString('base64url');
    if (membership) await sql('UPDATE users SET signed_in_at = now() WHERE id = $1', [membership.user_id]);
    await sql(
      'INSERT INTO sessions (token_hash, email, company_id, user_id, last_used_at) VALUES ($1, $2, $3, $4, coalesce($5, now()))',
      [digest(token), email, membership?.company_id, membership?.user_id, timeBeforeJump()],
    );
    return token;
  });

/** Gives a session its company. False if it has one already. */
export const bindSession = async (session, user) =>
  (
    await sql(
      'UPDATE sessions SET company_id = $2, user_id = $3 WHERE token_hash = $1 AND user_id IS NULL RETURNING 1',
      [session.tokenHash, user.company_id, user.id],
    )
  ).length > 0;

export const endSession = (session) => sql('DELETE FROM sessions WHERE token_hash = $1', [session.tokenHash]);

export const moveSession = (session, email) =>
  sql('UPDATE sessions SET email = $2 WHERE token_hash = $1', [session.tokenHash, email]);

/** `except` is an email whose sessions stay. */
export const endSessionsOf = (store, userId, { except } = {}) =>
  store.sql('DELETE FROM sessions WHERE company_id = $1 AND user_id = $2 AND email IS DISTINCT FROM $3', [
    userId,
    except,
  ]);
