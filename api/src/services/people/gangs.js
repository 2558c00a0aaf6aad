import { byId, groupBy, sortByName, unique } from '../../../../rules/basics/collections.js';
import { invalid, notFound } from '../../../../rules/basics/refusal.js';
import { isApprover, isOffice } from '../../../../rules/basics/roles.js';
import { checkAsSeen } from '../../../../rules/basics/seen.js';
import { nowInstant, today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { endSpell, FOR_NOW, spellAt, startSpell } from '../../../../rules/rota/spells.js';
import { Gang } from '../../models/Gang.js';
import { GangMember } from '../../models/GangMember.js';
import { User } from '../../models/User.js';
import { endLoansTo } from '../planning/loans.js';
import { endVisitsOf } from '../planning/visits.js';
import { announce } from '../plumbing/live.js';
import { affectPlan, getLiveGang, presentMembers, withSupervisors } from '../rota/reach.js';
import { firstDayInNewGang } from './firstMembers.js';

const withMembers = async (store, gangs) => {
  const members = sortByName(await presentMembers(store, { gangIds: gangs.map((gang) => gang.id) }));
  const membersOf = groupBy(members, (member) => member.gang_id);
  const supervisors = byId(await store(User).all({ id: gangs.map((gang) => gang.supervisor_id), active: true }));
  return gangs.map((gang) => {
    const others = (membersOf.get(gang.id) ?? []).filter((member) => member.id !== gang.supervisor_id);
    const supervisor = supervisors.get(gang.supervisor_id);
    return {
      ...gang,
      supervisor_name: supervisor && isApprover(supervisor) ? supervisor.name : null,
      member_ids: others.map((member) => member.id),
      member_names: others.map((member) => member.name),
    };
  });
};

export const listGangs = async (store, query) => {
  const visible = isOffice(store.actor) ? {} : { id: store.actor.led_gang_ids };
  const page = await store(Gang).page({ ...visible, disbanded_on: null }, query, { by: ['name'] });
  return page.withRows(await withMembers(store, page.rows));
};

const checkName = async (store, name) => {
  const namesakes = await store.sql(
    'SELECT FROM gangs WHERE company_id = $1 AND lower(name) = lower($2) AND disbanded_on IS NULL',
    [name],
  );
  if (namesakes.length) throw invalid('Another gang already has that name.', 'name');
};

const checkSupervisor = async (store, id) => {
  const supervisor = await store(User).get(id);
  if (!supervisor.active) throw invalid(`${supervisor.name} has left the company.`, 'supervisor_id');
  if (!isApprover(supervisor))
    throw invalid(`${supervisor.name} is a worker. An admin can make them a supervisor first.`, 'supervisor_id');
};

const checkMembers = async (store, ids) => {
  const people = await store(User).all({ id: ids });
  if (people.length < unique(ids).length) throw notFound('person');
  const leaver = people.find((person) => !person.active);
  if (leaver) throw invalid(`${leaver.name} has left the company.`, 'member_ids');
};

const presentMemberships = (store, where) => store(GangMember).all({ ...where, left_on: null });

const leave = async (store, memberships) => {
  const userIds = memberships.map((each) => each.user_id);
  if (!userIds.length) return;
  await affectPlan(store, TOPIC.gangs, { userIds, from: today() });
  for (const each of memberships) await store(GangMember).update(each, { left_on: today(), left_at: nowInstant() });
};

/** The one way into a gang, which takes them out of any other. `isFirst` is for a new gang's members. */
export const joinGang = async (store, gangId, userIds, { isFirst } = {}) => {
  const present = await presentMemberships(store, { user_id: userIds });
  const coming = userIds.filter((id) => !present.some((each) => each.user_id === id && each.gang_id === gangId));
  if (!coming.length) return;
  await getLiveGang(store, gangId);
  await store.affects({ userIds: coming, from: today() });
  await leave(
    store,
    present.filter((each) => coming.includes(each.user_id)),
  );
  for (const id of coming) {
    const joinedOn = isFirst ? await firstDayInNewGang(store, id) : today();
    await store(GangMember).create({ gang_id: gangId, user_id: id, joined_on: joinedOn });
  }
  announce(store.actor.company_id, TOPIC.gangs, await withSupervisors(store, coming));
};

/** A supervisor joins the gang that they are given, unless it is a second one to cover. */
const joinAsSupervisor = async (store, gang, options) => {
  const [present] = await presentMemberships(store, { user_id: gang.supervisor_id });
  const leadsOwn = present && (await store(Gang).get(present.gang_id)).supervisor_id === gang.supervisor_id;
  if (!leadsOwn) await joinGang(store, gang.id, [gang.supervisor_id], options);
  announce(gang.company_id, TOPIC.gangs, [gang.supervisor_id]);
};

/** Everyone but `keptIds` leaves the gang. One of them who leads another gang joins that. */
const keepOnly = async (store, gang, keptIds) => {
  const present = await presentMemberships(store, { gang_id: gang.id });
  const going = present.filter((each) => !keptIds.includes(each.user_id));
  await leave(store, going);
  const led = await store(Gang).all({ supervisor_id: going.map((each) => each.user_id), disbanded_on: null });
  for (const other of sortByName(led)) await joinAsSupervisor(store, other);
};

/** A gang with nobody in it but its supervisor. */
export const formGang = async (store, values) => {
  await checkSupervisor(store, values.supervisor_id);
  await checkName(store, values.name);
  const leads = [{ user_id: values.supervisor_id, from: null, to: null }];
  const gang = await store(Gang).create({ ...values, leads, colour: await store(Gang).count() });
  await joinAsSupervisor(store, gang, { isFirst: true });
  return gang;
};

const othersThan = (supervisorId, ids) => unique(ids).filter((id) => id !== supervisorId);

export const addGang = async (store, { member_ids: memberIds, ...values }) => {
  const gang = await formGang(store, values);
  await checkMembers(store, memberIds);
  await joinGang(store, gang.id, othersThan(gang.supervisor_id, memberIds), { isFirst: true });
  return (await withMembers(store, [gang]))[0];
};

/** With no `member_ids`, a supervisor who is replaced stays as a member, if they were one. */
export const changeGang = async (store, id, { member_ids: memberIds, seen_member_ids: seenIds, ...values }) => {
  const [before] = await withMembers(store, [await getLiveGang(store, id)]);
  checkAsSeen(seenIds, before.member_ids, 'this gang’s members');
  const { supervisor_id: supervisorId = before.supervisor_id, name = before.name } = values;
  const replaced = supervisorId !== before.supervisor_id;
  if (replaced) await checkSupervisor(store, supervisorId);
  if (memberIds) await checkMembers(store, memberIds);
  if (name.toLowerCase() !== before.name.toLowerCase()) await checkName(store, name);

  await affectPlan(store, TOPIC.gangs, { gangIds: [id], userIds: [before.supervisor_id], from: today() });
  const leads = replaced ? startSpell(before.leads, nowInstant(), { user_id: supervisorId }) : before.leads;
  const gang = await store(Gang).update(before, values, { derived: { leads } });
  if (replaced) await joinAsSupervisor(store, gang);
  if (memberIds) {
    await keepOnly(store, gang, [supervisorId, ...memberIds]);
    await joinGang(store, id, othersThan(supervisorId, memberIds));
  }
  return (await withMembers(store, [gang]))[0];
};

/** From today it has no people, visits or loans. Its past stays, and its supervisor still approves the hours worked in it. */
export const disbandGang = async (store, id) => {
  const gang = await getLiveGang(store, id);
  await endVisitsOf(store, id);
  await endLoansTo(store, id);
  const disbanded = await store(Gang).update(gang, { disbanded_on: today() }, { action: 'disbanded' });
  await keepOnly(store, disbanded, []);
  announce(gang.company_id, TOPIC.gangs, [gang.supervisor_id]);
  return (await withMembers(store, [disbanded]))[0];
};

/** Someone who leaves, or is made a worker, stops leading their gangs from now, and starts again if that is undone. */
export const followSupervisor = async (store, person) => {
  const now = nowInstant();
  for (const gang of await store(Gang).all({ supervisor_id: person.id, disbanded_on: null })) {
    const [leading, mayLead] = [Boolean(spellAt(gang.leads, FOR_NOW)), person.active && isApprover(person)];
    if (leading === mayLead) continue;
    await store(Gang).update(gang, {
      leads: mayLead ? startSpell(gang.leads, now, { user_id: person.id }) : endSpell(gang.leads, now),
    });
  }
};
