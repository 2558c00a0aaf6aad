// Deleting an account removes the way in. The person's name, hours and pay are their firm's wage records, and stay.
import { invalid } from '../../../../rules/basics/refusal.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { sql } from '../../db/connection.js';
import { storeFor } from '../../models/store.js';
import { User } from '../../models/User.js';
import { changePay } from '../payChanges/door.js';
import { announce } from '../plumbing/live.js';

const SIGN_IN_TABLES = ['sessions', 'passkeys', 'passkey_challenges', 'invites', 'unproved_emails'];

const checkColleaguesKeepAnAdmin = async (store) => {
  const [{ name, roles }] = await store.sql(
    `SELECT name, ARRAY(SELECT DISTINCT role FROM users WHERE company_id = $1 AND active AND email IS NOT NULL) AS roles
     FROM companies WHERE id = $1`,
  );
  if (roles.length && !roles.includes('admin'))
    throw invalid(`You are the only admin of ${name}. Make someone else an admin first.`);
};

const removeContactDetails = async (store) => {
  const person = store.actor;
  // In SQL, so that the audit event does not copy what is being removed.
  await store.sql(
    'UPDATE users SET email = NULL, phone = NULL, signed_in_at = NULL WHERE company_id = $1 AND id = $2',
    [person.id],
  );
  await store.sql('DELETE FROM unproved_emails WHERE company_id = $1 AND user_id = $2', [person.id]);
  await store(User).audit(person.id, 'account_deleted', {});
  await checkColleaguesKeepAnAdmin(store);
  announce(person.company_id, TOPIC.people);
};

/** In every company that the email belongs to. */
export const deleteAccount = async (email) => {
  const people = await sql('SELECT id, company_id, name, role FROM users WHERE email = $1 ORDER BY company_id', [
    email,
  ]);
  // Changes of role go through the door too, so two admins cannot each leave the firm to the other.
  for (const person of people) await changePay(storeFor(person), removeContactDetails);
  for (const table of SIGN_IN_TABLES) await sql(`DELETE FROM ${table} WHERE email = $1`, [email]);
};
