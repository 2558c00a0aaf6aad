import { groupBy, sortByName, unique } from '../../../../rules/basics/collections.js';
import { invalid, notFound } from '../../../../rules/basics/refusal.js';
import { isApprover, isOffice } from '../../../../rules/basics/roles.js';
import { nowInstant, today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { endSpell, FOR_NOW, spellAt, startSpell } from '../../../../rules/rota/spells.js';
import { Gang } from '../../models/Gang.js';
import { GangMember } from '../../models/GangMember.js';
import { User } from '../../models/User.js';
import { announce } from '../plumbing/live.js';
import { presentMembers } from '../rota/reach.js';

const withMembers = async (store, gangs) => {
  const members = sortByName(await presentMembers(store, { gangIds: gangs.map((gang) => gang.id) }));
  const membersOf = groupBy(members, (member) => member.gang_id);
  return gangs.map((gang) => {
    const crew = membersOf.get(gang.id) ?? [];
    const others = crew.filter((member) => member.id !== gang.supervisor_id);
    return {
      ...gang,
      supervisor_name: crew.find((member) => member.id === gang.supervisor_id && isApprover(member))?.name ?? null,
      member_ids: others.map((member) => member.id),
      member_names: others.map((member) => member.name),
    };
  });
};

export const listGangs = async (store, query) => {
  const page = await store(Gang).page(isOffice(store.actor) ? {} : { id: store.actor.led_gang_ids }, query, {
    by: ['name'],
  });
  return page.withRows(await withMembers(store, page.rows));
};

const checkCrew = async (store, supervisorId, crew) => {
  const people = await store(User).all({ id: crew });
  if (people.length < crew.length) throw notFound('person');
  const leaver = people.find((person) => !person.active);
  if (leaver)
    throw invalid(`${leaver.name} has left the company.`, leaver.id === supervisorId ? 'supervisor_id' : 'member_ids');
  const supervisor = people.find((person) => person.id === supervisorId);
  if (!isApprover(supervisor))
    throw invalid(`${supervisor.name} is a worker. An admin can make them a supervisor first.`, 'supervisor_id');
};

/** `date` is null for a gang's first members, who count from the beginning. */
const setCrew = async (store, gang, crew, date) => {
  const present = await store(GangMember).all({ gang_id: gang.id, left_on: null });
  for (const member of present)
    if (!crew.includes(member.user_id)) await store(GangMember).update(member, { left_on: date });
  for (const userId of crew) {
    if (!present.some((member) => member.user_id === userId))
      await store(GangMember).create({ gang_id: gang.id, user_id: userId, joined_on: date });
  }
  announce(gang.company_id, TOPIC.gangs, [...crew, ...present.map((member) => member.user_id)]);
  return (await withMembers(store, [gang]))[0];
};

export const addGang = async (store, { member_ids: memberIds, ...values }) => {
  const crew = unique([values.supervisor_id, ...memberIds]);
  await checkCrew(store, values.supervisor_id, crew);
  return setCrew(
    store,
    await store(Gang).create({
      ...values,
      colour: await store(Gang).count(),
      leads: [{ user_id: values.supervisor_id, from: null, to: null }],
    }),
    crew,
    null,
  );
};

export const changeGang = async (store, id, { member_ids: memberIds, ...values }) => {
  const [before] = await withMembers(store, [await store(Gang).get(id, { lock: true })]);
  const supervisorId = values.supervisor_id ?? before.supervisor_id;
  const crew = unique([supervisorId, ...(memberIds ?? before.member_ids)]);
  await checkCrew(store, supervisorId, crew);
  const leads =
    supervisorId === before.supervisor_id
      ? before.leads
      : startSpell(before.leads, nowInstant(), { user_id: supervisorId });
  return setCrew(store, await store(Gang).update(before, values, { derived: { leads } }), crew, today());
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
