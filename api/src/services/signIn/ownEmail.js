// A person's change to their own email waits until they prove the new one, so a slip cannot lock them out.
import { LIMITS } from '../../../../rules/basics/limits.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { transaction } from '../../db/connection.js';
import { storeFor } from '../../models/store.js';
import { User } from '../../models/User.js';
import { announce } from '../plumbing/live.js';
import { followOwnEmail, giveEmailTo } from './handovers.js';
import { isPresentHolder } from './holders.js';
import { moveSession } from './sessions.js';

/** Returns `change`, less a new email of the caller's own, which is kept aside. */
export const holdBackOwnEmail = async (store, person, { email, ...rest }) => {
  if (person.id !== store.actor.id || !email || email === person.email) return { email, ...rest };
  if (await store(User).count({ email })) throw invalid('Someone in your company already has that email.', 'email');
  await store.sql(
    `INSERT INTO unproved_emails (company_id, user_id, email) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET email = excluded.email, created_at = excluded.created_at`,
    [person.id, email],
  );
  await giveEmailTo({ id: person.id, email });
  return rest;
};

export const unprovedEmailOf = async (store, person) => {
  const [unproved] = await store.sql(
    `SELECT email FROM unproved_emails
     WHERE company_id = $1 AND user_id = $2 AND created_at > now() - make_interval(mins => $3)`,
    [person.id, LIMITS.newEmailMinutes],
  );
  return unproved?.email ?? null;
};

export const dropUnprovedEmail = (store, userId) =>
  store.sql('DELETE FROM unproved_emails WHERE company_id = $1 AND user_id = $2', [userId]);

/** For a membership that `proof` has only through such a change. Call it in a transaction. */
export const takeProvedEmail = async (proof, { user_id: id, company_id: companyId, email }) => {
  const store = storeFor({ id, company_id: companyId });
  const before = await store(User).get(id, { lock: true });
  if (before.email === email) return;
  await store(User).update(before, { email });
  await dropUnprovedEmail(store, id);
  await followOwnEmail(store, before, proof.holderId);
  announce(companyId, TOPIC.people);
};

/** For a code that has just been redeemed. The session that sent it carries on under the new email, and all others end. */
export const proveOwnEmail = (session, proof) =>
  transaction(async () => {
    const { email, holderId } = proof;
    if (session.email === email) return;
    const { id, company_id: companyId } = session.user;
    if (email !== (await unprovedEmailOf(storeFor(session.user), session.user)) || !(await isPresentHolder(holderId)))
      throw invalid('That change of email has lapsed. Enter the new email again.');
    await moveSession(session, proof);
    await takeProvedEmail(proof, { user_id: id, company_id: companyId, email });
  });
