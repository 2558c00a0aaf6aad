// Forms gangs from the Gang column, and moves people into them. The only leader that an import replaces is a stand-in:
// someone who was given the gang because the sheet that formed it had no supervisor.
import { groupBy } from '../basics/collections.js';
import { LIMITS } from '../basics/limits.js';
import { isApprover } from '../basics/roles.js';
import { inPlaceOf } from './outcomes.js';
import { wordsOf } from './words.js';

/** "Red", "RED" and "Red gang" are one gang. */
const gangKeyOf = (name) =>
  wordsOf(name)
    .filter((word) => word !== 'gang')
    .join(' ') || name.toLowerCase();

const supervisorAmong = (crew) => crew.find((row) => row.role === 'supervisor');

const formGang = (crew, { actor, newId }) => {
  const leader = supervisorAmong(crew) ?? crew.find(isApprover);
  const details = { id: newId(), name: crew[0].gang_name, supervisor_id: leader?.step.id ?? actor.id };
  return { ...details, is_new: true, has_stand_in: !supervisorAmong(crew) };
};

const changed = (row, detail, step) => ({
  ...row,
  outcome: row.outcome === 'added' ? 'added' : 'changed',
  details: [...row.details, detail],
  step: { ...row.step, ...step },
});

const heirTo = (gang, crew) => {
  const supervisor = gang.has_stand_in && supervisorAmong(crew);
  return supervisor && supervisor.step.id !== gang.supervisor_id ? supervisor : null;
};

/** The stand-in leaves the gang, unless the sheet lists them in it. */
const takingOver = (row, gang, crew, people) => {
  const standIn = people.find((person) => person.id === gang.supervisor_id);
  const stays = crew.some((other) => other.step.id === standIn.id);
  const takeOver = { gang_id: gang.id, leaver_id: stays ? null : standIn.id };
  return changed(row, `Leads ${gang.name}, in place of ${standIn.name}`, { take_over: takeOver });
};

const joining = (row, gang, gangNames) => {
  const leads = gang.supervisor_id === row.step.id;
  const old = leads ? '' : row.gang_ids.map((id) => gangNames.get(id)).join(', ');
  return changed(row, leads ? `Leads ${gang.name}` : inPlaceOf('Gang', old, gang.name), { gang });
};

const noRoomFor = ({ row, title }, gang) => {
  const details = [`${gang.name} cannot have more than ${LIMITS.gangMembers} members.`];
  return { row, title, outcome: 'problem', details, notes: [] };
};

/** Takes the outcomes of people's rows, with their `gang_name`, `role` and present `gang_ids`. Returns them with gangs added. */
export const planGangs = (rows, firm) => {
  const gangsCalled = groupBy(firm.gangs, (gang) => gangKeyOf(gang.name));
  const gangNames = new Map(firm.gangs.map((gang) => [gang.id, gang.name]));
  const membersOf = groupBy(
    firm.people.flatMap((person) => person.gangs),
    (gang) => gang.id,
  );
  const [replaced, notes] = [new Map(), []];

  const named = rows.filter((row) => row.gang_name);
  for (const [key, crew] of groupBy(named, (row) => gangKeyOf(row.gang_name))) {
    const alike = gangsCalled.get(key) ?? [];
    const gang = alike.find(({ name }) => name === crew[0].gang_name) ?? alike[0] ?? formGang(crew, firm);
    if (gang.is_new && !crew.some((row) => row.step.id === gang.supervisor_id))
      notes.push(`${gang.name} has no supervisor in this sheet, so you will lead it until it has one.`);
    const heir = heirTo(gang, crew);
    if (heir) replaced.set(heir, takingOver(heir, gang, crew, firm.people));
    let members = gang.is_new ? 0 : (membersOf.get(gang.id)?.length ?? 1) - 1;
    for (const row of crew.filter((each) => each !== heir && !each.gang_ids.includes(gang.id))) {
      const leads = row.step.id === gang.supervisor_id;
      if (!leads) members += 1;
      replaced.set(row, leads || members <= LIMITS.gangMembers ? joining(row, gang, gangNames) : noRoomFor(row, gang));
    }
  }
  return { rows: rows.map((row) => replaced.get(row) ?? row), notes };
};
