import { chunks, groupBy, unique } from '../../../../rules/basics/collections.js';
import { today } from '../../../../rules/basics/time.js';
import { totalDays } from '../../../../rules/holiday/balance.js';
import { Gang } from '../../models/Gang.js';
import { User } from '../../models/User.js';
import { importedAdjustments, setDaysAlreadyTaken } from '../holiday/adjustments.js';
import { changeGang, formGang, joinGang } from '../people/gangs.js';
import { createPerson, updatePerson, withTermsAndGangs } from '../people/people.js';
import { presentMembers } from '../rota/reach.js';
import { invite } from '../signIn/invites.js';
import { readAll } from './readAll.js';

const COMPARED = `earlier_cis, working_weeks, name, email, phone, role, cis_status, utr, payroll_number, active, signed_in_at,
  account_deleted_at, started_on, EXISTS (
  SELECT FROM invites WHERE user_id = users.id AND email = users.email AND state IN ('waiting', 'sent', 'printed')
) AS was_invited, EXISTS (SELECT FROM pay_lines WHERE user_id = users.id) AS has_pay`;
// Once the gang has changed hands, its leader is someone's choice.
const HAS_STAND_IN = 'formed_without_supervisor AND jsonb_array_length(leads) = 1 AS has_stand_in';
const PEOPLE_PER_READ = 500;

export const loadWorkforce = async (store) => {
  const people = [];
  for (const some of chunks(await readAll(store, 'users', COMPARED), PEOPLE_PER_READ))
    people.push(...(await withTermsAndGangs(store, some)));
  const gangs = await readAll(store, 'gangs', `name, supervisor_id, disbanded_on, ${HAS_STAND_IN}`);
  const takenBy = groupBy(await importedAdjustments(store), (adjustment) => adjustment.user_id);
  for (const person of people) person.holiday_taken = Math.abs(totalDays(takenBy.get(person.id) ?? []));
  return { people, gangs: gangs.filter((gang) => !gang.disbanded_on), actor: store.actor, date: today() };
};

const placeInGang = async (store, id, { is_new: isNew, has_stand_in: hasStandIn, ...gang }) => {
  if (isNew && !(await store(Gang).count({ id: gang.id }))) {
    await formGang(store, gang);
    if (hasStandIn)
      await store.sql('UPDATE gangs SET formed_without_supervisor = true WHERE company_id = $1 AND id = $2', [gang.id]);
  }
  await joinGang(store, gang.id, [id], { isFirst: isNew });
};

const takeOverGang = async (store, id, { gang_id: gangId, leaver_id: leaverId }) => {
  const members = (await presentMembers(store, { gangIds: [gangId] })).map((member) => member.id);
  const staying = members.filter((member) => member !== leaverId);
  await changeGang(store, gangId, { supervisor_id: id, member_ids: unique([...staying, id]) });
};

/** Does what the person's form and their gang's would. A new gang is formed with the first row that names it. */
export const storePerson = async (store, { id, is_new: isNew, values, pay, gang, take_over: takeOver }) => {
  const { holiday_taken: daysTaken, ...details } = { ...values, ...pay };
  await (isNew ? createPerson(store, { id, ...details }) : updatePerson(store, id, details));
  if (daysTaken !== undefined) await setDaysAlreadyTaken(store, id, daysTaken);
  if (gang) await placeInGang(store, id, gang);
  if (takeOver) await takeOverGang(store, id, takeOver);
};

export const invitePerson = async (store, id) => {
  const person = await store(User).get(id);
  if (person.active) await invite(store, person);
};
