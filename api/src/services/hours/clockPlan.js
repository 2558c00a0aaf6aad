import { byId } from '../../../../rules/basics/collections.js';
import { addDays, nowInstant, today, weekStart } from '../../../../rules/basics/time.js';
import { BRIEF, findEntries, NAMED } from './entries.js';
import { jobsOf, loadRota } from '../rota/rota.js';

const DAYS_AROUND = 7;

/** All that a phone needs to clock for a week with no signal: the rota, the caller's recent entries, and who in their crew is in. */
export const loadClockPlan = async (store, { wholeCompany }) => {
  const [me, date] = [store.actor, today()];
  const rota = await loadRota(store, {
    from: addDays(date, -DAYS_AROUND),
    to: addDays(date, DAYS_AROUND),
    wholeCompany,
  });
  const crewIds = rota.people.map((person) => person.id).filter((id) => id !== me.id);
  const groups = await Promise.all([
    findEntries(store, { user_id: me.id, from: addDays(weekStart(date), -1) }, { columns: `${NAMED}, e.note` }),
    findEntries(
      store,
      { user_id: me.id, where: () => `e.status <> 'approved' AND e.status <> 'submitted' AND NOT e.dismissed` },
      { columns: `${NAMED}, e.note` },
    ),
    crewIds.length
      ? findEntries(
          store,
          { status: 'open', where: (bind) => `e.user_id = ANY (${bind(crewIds)})` },
          { columns: BRIEF },
        )
      : [],
  ]);
  const entries = [...byId(groups.flat()).values()];
  return { as_of: nowInstant(), ...rota, entries, jobs: await jobsOf(store, [...rota.assignments, ...entries]) };
};
