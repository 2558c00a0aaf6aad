// Deleting an account removes the way in. The person's name, hours and pay are their firm's wage records, and stay.
import { Op } from 'sequelize';
import { invalid } from '../../../../rules/basics/refusal.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { sql } from '../../db/connection.js';
import { storeFor } from '../../models/store.js';
import { User } from '../../models/User.js';
import { changePay } from '../payChanges/door.js';
import { hasProvedAdmin } from '../people/admins.js';
import { announce } from '../plumbing/live.js';
import { endHolder, takeEmailFrom } from '../signIn/handovers.js';
import { OPENED_BY_HOLDER } from '../signIn/holders.js';

const checkColleaguesKeepAnAdmin = async (store, person) => {
  if (person.role !== 'admin' || (await hasProvedAdmin(store))) return;
  if (await store(User).count({ active: true, email: { [Op.ne]: null } }))
    throw invalid(
      `You are the only admin of ${person.company_name} who has signed in. Make someone else an admin, and have them sign in, first.`,
    );
};

const checkClockedOut = async (store, person) => {
  const open = await store.sql(`SELECT FROM clock_entries WHERE company_id = $1 AND user_id = $2 AND status = 'open'`, [
    person.id,
  ]);
  if (open.length) throw invalid(`You are clocked in at ${person.company_name}. Clock out first.`);
};

const removeContactDetails = async (store) => {
  const person = store.actor;
  // In SQL, so that the audit event does not copy what is being removed.
  await store.sql(
    `UPDATE users SET email = NULL, phone = NULL, signed_in_at = NULL, account_deleted_at = now()
     WHERE company_id = $1 AND id = $2`,
    [person.id],
  );
  for (const table of ['unproved_emails', 'invites'])
    await store.sql(`DELETE FROM ${table} WHERE company_id = $1 AND user_id = $2`, [person.id]);
  await store(User).audit(person.id, 'account_deleted', {});
  // A firm that they have left, or have never opened, cannot keep them from going.
  if (person.active && person.signed_in_at) {
    await checkClockedOut(store, person);
    await checkColleaguesKeepAnAdmin(store, person);
  }
  await takeEmailFrom(store, person);
  announce(person.company_id, TOPIC.people);
};

/** In every company that the session could open. */
export const deleteAccount = async ({ holderId }) => {
  const people = await sql(
    `SELECT u.id, u.company_id, u.name, u.email, u.role, u.active, u.signed_in_at, c.name AS company_name
     FROM users u JOIN companies c ON c.id = u.company_id WHERE u.id IN (${OPENED_BY_HOLDER}) ORDER BY u.company_id`,
    [holderId],
  );
  // Changes of role go through the door too, so two admins cannot each leave the firm to the other.
  for (const person of people) await changePay(storeFor(person), removeContactDetails);
  await endHolder(holderId);
};
