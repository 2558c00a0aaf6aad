import { groupBy, sortByName, unique } from '../../../../rules/basics/collections.js';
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
import { getLiveGang, presentMembers, withSupervisors } from '../rota/reach.js';
import { firstDayInNewGang } from './firstMembers.js';

const withMembers = async (store, gangs) => {
  const members = sortByName(await presentMembers(store, { gangIds: gangs.map((gang) => gang.id) }));
  const membersOf = groupBy(members, (member) => member.gang_id);
  return gangs.map((gang) => {
    const everyone = membersOf.get(gang.id) ?? [];
    const others = everyone.filter((member) => member.id !== gang.supervisor_id);
    return {
      ...gang,
      supervisor_name: everyone.find((member) => member.id === gang.supervisor_id && isApprover(member))?.name ?? null,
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

const presentMemberships = (store, userIds) =>
  store.sql(
    `SELECT m.*, (SELECT supervisor_id FROM gangs WHERE id = m.gang_id) FROM gang_members m
     WHERE company_id = $1 AND user_id = ANY ($2) AND left_on IS NULL`,
    [userIds],
  );

const leave = async (store, memberships) => {
  for (const membership of memberships) await store(GangMember).update(membership, { left_on: today() });
};

/** The one way into a gang. They leave their others, but for those that they lead. `isFirst` is for a new gang's members. */
export const joinGang = async (store, gangId, userIds, { isFirst } = {}) => {
  const present = await presentMemberships(store, userIds);
  const coming = userIds.filter((id) => !present.some((each) => each.user_id === id && each.gang_id === gangId));
  if (!coming.length) return;
  await getLiveGang(store, gangId);
  const old = present.filter((each) => coming.includes(each.user_id) && each.supervisor_id !== each.user_id);
  announce(
    store.actor.company_id,
    TOPIC.gangs,
    old.map((each) => each.supervisor_id),
  );
  await store.affects({ userIds: coming, from: today() });
  await leave(store, old);
  for (const id of coming) {
    const joinedOn = isFirst ? await firstDayInNewGang(store, id) : today();
    await store(GangMember).create({ gang_id: gangId, user_id: id, joined_on: joinedOn });
  }
  announce(store.actor.company_id, TOPIC.gangs, await withSupervisors(store, coming));
};

const setMembers = async (store, gang, userIds) => {
  const present = await store(GangMember).all({ gang_id: gang.id, left_on: null });
  const presentIds = present.map((each) => each.user_id);
  announce(gang.company_id, TOPIC.gangs, await withSupervisors(store, presentIds));
  await store.affects({ userIds: presentIds, from: today() });
  await leave(
    store,
    present.filter((each) => !userIds.includes(each.user_id)),
  );
  await joinGang(store, gang.id, userIds);
  return (await withMembers(store, [gang]))[0];
};

/** A gang with only its supervisor in it. */
export const formGang = async (store, values) => {
  await checkSupervisor(store, values.supervisor_id);
  await checkName(store, values.name);
  const leads = [{ user_id: values.supervisor_id, from: null, to: null }];
  const gang = await store(Gang).create({ ...values, leads, colour: await store(Gang).count() });
  await joinGang(store, gang.id, [gang.supervisor_id], { isFirst: true });
  return gang;
};

export const addGang = async (store, { member_ids: memberIds, ...values }) => {
  const gang = await formGang(store, values);
  await checkMembers(store, memberIds);
  await joinGang(store, gang.id, unique(memberIds), { isFirst: true });
  return (await withMembers(store, [gang]))[0];
};

/** With no `member_ids`, a supervisor who is replaced stays as a member. */
export const changeGang = async (store, id, { member_ids: memberIds, seen_member_ids: seenIds, ...values }) => {
  const [before] = await withMembers(store, [await getLiveGang(store, id)]);
  checkAsSeen(seenIds, before.member_ids, 'this gang’s members');
  const { supervisor_id: supervisorId = before.supervisor_id, name = before.name } = values;
  const replaced = supervisorId !== before.supervisor_id;
  if (replaced) await checkSupervisor(store, supervisorId);
  if (memberIds) await checkMembers(store, memberIds);
  if (name.toLowerCase() !== before.name.toLowerCase()) await checkName(store, name);

  const staying = memberIds ?? (await presentMembers(store, { gangIds: [id] })).map((member) => member.id);
  const leads = replaced ? startSpell(before.leads, nowInstant(), { user_id: supervisorId }) : before.leads;
  const gang = await store(Gang).update(before, values, { derived: { leads } });
  return setMembers(store, gang, unique([supervisorId, ...staying]));
};

/** From today it has no people, visits or loans. Its past stays, and its supervisor still approves the hours worked in it. */
export const disbandGang = async (store, id) => {
  const gang = await getLiveGang(store, id);
  await endVisitsOf(store, id);
  await endLoansTo(store, id);
  return setMembers(store, await store(Gang).update(gang, { disbanded_on: today() }, { action: 'disbanded' }), []);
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
