// Signing in does not depend on an invite, so neither a dead mail server nor a spent allowance undoes adding a person.
// An invite is 'waiting', then 'sent' or 'failed'; or 'printed', with no mail server; or 'over_allowance'.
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
  let state = 'sent';
  try {
    await mailInvite(next, next.company_name);
  } catch (error) {
    reportFault(error, 'Sending an invite');
    state = 'failed';
  }
  await sql('UPDATE invites SET state = $2 WHERE seq = $1', [next.seq, state]);
  announce(next.company_id, TOPIC.people);
  return true;
};

const sendAll = async () => {
  while (await sendNext());
};

/** One at a time, as a mail server would refuse the 500 connections of an import. */
export const sendWaitingInvites = () =>
  (sending = sending.then(sendAll).catch((error) => reportFault(error, 'Sending invites')));

export const stopSendingInvites = () => {
  stopped = true;
  return sending;
};

const hasAllowanceFor = async (store, email) => {
  await lockName(`invites of ${store.actor.company_id}`);
  const [today] = await store.sql(
    `SELECT count(*) AS by_firm, count(*) FILTER (WHERE email = $2) AS to_email FROM invites
     WHERE company_id = $1 AND state IN ('waiting', 'sent', 'printed')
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

/** The last invite to a person's present email: { state, created_at }, or null. */
export const lastInviteOf = async (store, person) => {
  const [last = null] = await store.sql(
    'SELECT state, created_at FROM invites WHERE company_id = $1 AND user_id = $2 AND email = $3 ORDER BY seq DESC LIMIT 1',
    [person.id, person.email],
  );
  return last;
};

export const inviteAgain = async (store, userId) => {
  const person = await store(User).get(userId);
  if (!person.email) throw invalid(`${person.name} has no email to send an invite to.`);
  if (!person.active) throw invalid(`${person.name} has left.`);
  if ((await invite(store, person)) === 'over_allowance')
    throw tooMany('That is too many invites for one day. They can sign in without one, or try again tomorrow.');
  return lastInviteOf(store, person);
};
