import { byId, groupBy, pick, sortByName } from '../basics/collections.js';
import { daysFrom } from '../basics/time.js';
import { isException } from './flags.js';
import { totalMinutes } from './shifts.js';

/** One row for each of `people` ({ id, name }), with a cell for each day of the week. */
export const weekGrid = (
  entries,
  monday,
  people = entries.map((entry) => ({ id: entry.user_id, name: entry.user_name })),
) => {
  const entriesOf = groupBy(entries, (entry) => entry.user_id);
  return sortByName([...byId(people).values()]).map(({ id, name, absences = [] }) => {
    const own = entriesOf.get(id) ?? [];
    const days = daysFrom(monday, 7).map((date) => {
      const onDay = own.filter((entry) => entry.work_date === date);
      const off = absences.filter((absence) => absence.date === date);
      return { date, entries: onDay, absences: off, minutes: totalMinutes(onDay), needsLook: onDay.some(isException) };
    });
    return { user_id: id, name, minutes: totalMinutes(own), days };
  });
};

/** Those of `dates` on which someone was expected, but has no hours. `datesWorked` is by person. */
export const missingDays = (rota, dates, datesWorked) =>
  dates.flatMap((date) =>
    [...rota.people.values()].flatMap(({ id, name }) => {
      const day = !datesWorked.get(id)?.includes(date) && rota.dayOf(id, date);
      if (!day?.on_books || !day.due_at) return [];
      return {
        id: `${id} ${date}`,
        user_id: id,
        user_name: name,
        date,
        ...pick(day.stops[0], ['gang_id', 'job_id', 'activity']),
      };
    }),
  );

/** The app approves this many in a request. On the embedded database, everyone's taps wait for each. */
export const APPROVALS_AT_A_TIME = 50;
