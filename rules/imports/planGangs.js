// Forms gangs from the Gang column, and moves people into them. An import never replaces a gang's supervisor.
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

const formGang = (rows, { actor, newId }) => {
  const leader = rows.find((row) => row.role === 'supervisor') ?? rows.find(isApprover);
  return { id: newId(), name: rows[0].gang_name, supervisor_id: leader?.step.id ?? actor.id, is_new: true };
};

const joining = (row, gang, gangNames) => {
  const leads = gang.supervisor_id === row.step.id;
  const old = leads ? '' : row.gang_ids.map((id) => gangNames.get(id)).join(', ');
  const detail = leads ? `Leads ${gang.name}` : inPlaceOf('Gang', old, gang.name);
  const outcome = row.outcome === 'added' ? 'added' : 'changed';
  return { ...row, outcome, details: [...row.details, detail], step: { ...row.step, gang } };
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
      notes.push(`${gang.name} has no supervisor in this sheet, so you will lead it until you choose one.`);
    let members = gang.is_new ? 0 : (membersOf.get(gang.id)?.length ?? 1) - 1;
    for (const row of crew.filter((each) => !each.gang_ids.includes(gang.id))) {
      const leads = row.step.id === gang.supervisor_id;
      if (!leads) members += 1;
      replaced.set(row, leads || members <= LIMITS.gangMembers ? joining(row, gang, gangNames) : noRoomFor(row, gang));
    }
  }
  return { rows: rows.map((row) => replaced.get(row) ?? row), notes };
};
