// Signing in does not depend on an invite, so neither a dead mail server nor a spent allowance undoes adding a person.
// An invite is 'waiting', then 'sent' or 'failed'; or 'printed', with no mail server; or 'over_allowance'.
// One that failed through the mail server's fault has `will_retry`, and waits again later.
import { LIMITS } from '../../../../rules/basics/limits.js';
import { invalid, tooMany } from '../../../../rules/basics/refusal.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { config } from '../../config.js';
import { afterCommit, lockName, sql } from '../../db/connection.js';
import { User } from '../../models/User.js';
import { reportFault } from '../plumbing/faults.js';
import { announce } from '../plumbing/live.js';
import { mailInvite } from '../plumbing/mail.js';

// One that was tried long ago and still waits was left by a process that stopped.
const CLAIM_NEXT = `
  UPDATE invites i SET tried_at = now() FROM companies c
  WHERE c.id = i.company_id AND i.seq = (
    SELECT seq FROM invites WHERE state = 'waiting' AND (tried_at IS NULL OR tried_at < now() - interval '5 minutes')
    ORDER BY seq LIMIT 1 FOR UPDATE SKIP LOCKED
  ) RETURNING i.seq, i.company_id, i.email, c.name AS company_name`;

let sending = Promise.resolve();
let stopped = false;

const sendNext = async () => {
  const [next] = stopped ? [] : await sql(CLAIM_NEXT);
  if (!next) return false;
  const outcome = await mailInvite(next, next.company_name);
  await sql(
    `UPDATE invites SET state = $2, will_retry = $3 AND created_at > now() - interval '2 days' WHERE seq = $1`,
    [next.seq, outcome === 'sent' ? 'sent' : 'failed', outcome === 'delayed'],
  );
  announce(next.company_id, TOPIC.people);
  return true;
};

const sendAll = async () => {
  while (await sendNext());
};

/** One at a time, as a mail server would refuse the 500 connections of an import. */
export const sendWaitingInvites = () =>
  (sending = sending.then(sendAll).catch((error) => reportFault(error, 'Sending invites')));

// The gap grows with the invite's age. It is dropped if it is no longer needed, or another has been asked for since.
const QUEUE_RETRIES = `
  UPDATE invites i SET will_retry = false, tried_at = NULL, state = CASE
    WHEN EXISTS (SELECT FROM users WHERE id = i.user_id AND email = i.email AND active AND signed_in_at IS NULL)
      AND NOT EXISTS (SELECT FROM invites WHERE user_id = i.user_id AND seq > i.seq AND state <> 'over_allowance')
    THEN 'waiting' ELSE state END
  WHERE will_retry AND tried_at + (tried_at - created_at) / 2 - interval '5 minutes' < now()`;

export const retryInvites = async () => {
  await sql(QUEUE_RETRIES);
  await sendWaitingInvites();
};

export const stopSendingInvites = () => {
  stopped = true;
  return sending;
};

const hasAllowanceFor = async (store, email) => {
  await lockName(`invites of ${store.actor.company_id}`);
  const [today] = await store.sql(
    `SELECT count(*) AS by_firm, count(*) FILTER (WHERE email = $2) AS to_email FROM invites
     WHERE company_id = $1 AND (state IN ('waiting', 'sent', 'printed') OR will_retry)
       AND created_at BETWEEN now() - interval '1 day' AND clock_timestamp() + interval '1 minute'`,
    [email],
  );
  return today.by_firm < LIMITS.invitesPerDay && today.to_email < LIMITS.invitesPerEmail;
};

/** Invites a person who has an email, once the open transaction commits. Returns the invite's state. */
export const invite = async (store, { id, email }) => {
  if (!email) return null;
  let state = config.SMTP_URL ? 'waiting' : 'printed';
  if (!(await hasAllowanceFor(store, email))) state = 'over_allowance';
  await store.sql('INSERT INTO invites (company_id, user_id, email, state) VALUES ($1, $2, $3, $4)', [
    id,
    email,
    state,
  ]);
  if (state === 'waiting') afterCommit(sendWaitingInvites);
  if (state === 'printed') afterCommit(() => mailInvite({ email }, ''));
  return state;
};

/** The last invite to a person's present email: { state, will_retry, created_at }, or null. */
export const lastInviteOf = async (store, person) => {
  const [last = null] = await store.sql(
    'SELECT state, will_retry, created_at FROM invites WHERE company_id = $1 AND user_id = $2 AND email = $3 ORDER BY seq DESC LIMIT 1',
    [person.id, person.email],
  );
  return last;
};

/** Of the last invites to those who have yet to sign in, how many are { waiting, delayed, failed }. */
export const countUnsentInvites = async (store) => {
  const [counts] = await store.sql(
    `SELECT count(*) FILTER (WHERE state = 'waiting') AS waiting, count(*) FILTER (WHERE will_retry) AS delayed,
       count(*) FILTER (WHERE state IN ('failed', 'over_allowance') AND NOT will_retry) AS failed
     FROM users u, LATERAL (SELECT * FROM invites WHERE user_id = u.id AND email = u.email ORDER BY seq DESC LIMIT 1) i
     WHERE u.company_id = $1 AND u.active AND u.signed_in_at IS NULL`,
  );
  return counts;
};

export const inviteAgain = async (store, userId) => {
  const person = await store(User).get(userId);
  if (!person.email) throw invalid(`${person.name} has no email to send an invite to.`);
  if (!person.active) throw invalid(`${person.name} has left.`);
  if ((await invite(store, person)) === 'over_allowance')
    throw tooMany('That is too many invites for one day. They can sign in without one, or try again tomorrow.');
  return lastInviteOf(store, person);
};
