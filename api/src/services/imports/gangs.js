import { byId, groupBy, unique } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { APPROVERS } from '../../../../rules/basics/roles.js';
import { today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { Gang } from '../../models/Gang.js';
import { GangMember } from '../../models/GangMember.js';
import { settleFirstMembers } from '../people/firstMembers.js';
import { createAll, updateAll } from '../plumbing/bulk.js';
import { announce, WHOLE_COMPANY } from '../plumbing/live.js';

const formGangs = async (store, gangs) => {
  if (!gangs.length) return;
  const supervisorIds = unique(gangs.map((gang) => gang.supervisor_id));
  const [found] = await store.sql(
    `SELECT count(*) AS gangs, count(*) FILTER (WHERE disbanded_on IS NULL AND lower(name) = ANY ($2)) AS namesakes,
       (SELECT count(*) FROM users WHERE id = ANY ($3) AND active AND role = ANY ($4)) AS supervisors
     FROM gangs WHERE company_id = $1`,
    [gangs.map((gang) => gang.name.toLowerCase()), supervisorIds, APPROVERS],
  );
  if (found.namesakes) throw invalid('Another gang already has that name.');
  if (found.supervisors < supervisorIds.length) throw invalid('That person cannot lead a gang.');
  const rows = gangs.map(({ id, name, supervisor_id: supervisorId }, place) => ({
    id,
    name,
    supervisor_id: supervisorId,
    colour: found.gangs + place,
    leads: [{ user_id: supervisorId, from: null, to: null }],
  }));
  await createAll(store, Gang, rows);
};

const presentSpellsOf = (store, userIds) =>
  store.sql(
    `SELECT m.*, (SELECT supervisor_id = m.user_id FROM gangs WHERE id = m.gang_id) AS leads FROM gang_members m
     WHERE m.company_id = $1 AND m.user_id = ANY ($2) AND m.left_on IS NULL`,
    [userIds],
  );

/** Puts each step's person in its `gang`, forming those that are new. They leave the others, but for those that they lead. */
export const joinGangs = async (store, steps) => {
  if (!steps.length) return;
  const wanted = byId(steps.map((step) => step.gang));
  const stored = byId(
    await store.sql('SELECT id, disbanded_on FROM gangs WHERE company_id = $1 AND id = ANY ($2)', [[...wanted.keys()]]),
  );
  if ([...stored.values()].some((gang) => gang.disbanded_on)) throw invalid('That gang has been disbanded.');
  const forming = [...wanted.values()].filter((gang) => !stored.has(gang.id));
  await formGangs(store, forming);

  const asked = [
    ...forming.map((gang) => ({ id: gang.supervisor_id, gang })),
    ...steps.filter(({ id, gang }) => !gang.is_new || id !== gang.supervisor_id),
  ];
  const spells = await presentSpellsOf(store, unique(asked.map(({ id }) => id)));
  const spellsOf = groupBy(spells, (spell) => spell.user_id);
  const coming = asked.filter(({ id, gang }) => !spellsOf.get(id)?.some((spell) => spell.gang_id === gang.id));
  const leaving = spells.filter((spell) => !spell.leads && coming.some(({ id }) => id === spell.user_id));
  const date = today();
  await updateAll(
    store,
    GangMember,
    leaving.map((row) => ({ row, values: { left_on: date } })),
  );
  const firstMemberIds = coming.filter(({ gang }) => gang.is_new).map(({ id }) => id);
  const joinedOn = await settleFirstMembers(store, firstMemberIds);
  await createAll(
    store,
    GangMember,
    coming.map(({ id, gang }) => ({ gang_id: gang.id, user_id: id, joined_on: gang.is_new ? joinedOn(id) : date })),
  );
  announce(store.actor.company_id, TOPIC.gangs, WHOLE_COMPANY);
};
