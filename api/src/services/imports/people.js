import { chunks } from '../../../../rules/basics/collections.js';
import { today } from '../../../../rules/basics/time.js';
import { Gang } from '../../models/Gang.js';
import { User } from '../../models/User.js';
import { formGang, joinGang } from '../people/gangs.js';
import { createPerson, updatePerson, withTermsAndGangs } from '../people/people.js';
import { invite } from '../signIn/invites.js';
import { readAll } from './readAll.js';

const COMPARED = `name, email, phone, role, cis_status, utr, payroll_number, active, signed_in_at, EXISTS (
  SELECT FROM invites WHERE user_id = users.id AND email = users.email AND state IN ('waiting', 'sent', 'printed')
) AS was_invited, EXISTS (SELECT FROM pay_lines WHERE user_id = users.id) AS has_pay`;
const PEOPLE_PER_READ = 500;

export const loadWorkforce = async (store) => {
  const people = [];
  for (const some of chunks(await readAll(store, 'users', COMPARED), PEOPLE_PER_READ))
    people.push(...(await withTermsAndGangs(store, some)));
  const gangs = await readAll(store, 'gangs', 'name, supervisor_id, disbanded_on');
  return { people, gangs: gangs.filter((gang) => !gang.disbanded_on), actor: store.actor, date: today() };
};

/** Does what the person's form and their gang's would. A new gang is formed with the first row that names it. */
export const storePerson = async (store, { id, is_new: isNew, values, pay, gang }) => {
  await (isNew ? createPerson(store, { id, ...values, ...pay }) : updatePerson(store, id, { ...values, ...pay }));
  if (!gang) return;
  const { is_new: isNewGang, ...details } = gang;
  if (isNewGang && !(await store(Gang).count({ id: gang.id }))) await formGang(store, details);
  await joinGang(store, gang.id, [id], { isFirst: isNewGang });
};

export const invitePerson = async (store, id) => {
  const person = await store(User).get(id);
  if (person.active) await invite(store, person);
};
