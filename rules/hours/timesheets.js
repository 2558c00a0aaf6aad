import { groupBy, pick, sortByName, sum } from '../basics/collections.js';
import { daysFrom } from '../basics/time.js';
import { isException } from './flags.js';

/** One row for each of the board's `people`, with a cell for each day. A cell's `minutes` are paid ones. */
export const weekGrid = (entries, monday, people) => {
  const entriesOf = groupBy(entries, (entry) => entry.user_id);
  return sortByName(people).map((person) => {
    const days = daysFrom(monday, 7).map((date) => {
      const onDay = (entriesOf.get(person.id) ?? []).filter((entry) => entry.work_date === date && !entry.dismissed);
      const [lines, absences] = [person.lines, person.absences].map((all) => all.filter((each) => each.date === date));
      return {
        date,
        entries: onDay,
        lines,
        absences,
        minutes: sum(lines, (line) => line.minutes),
        needsLook: onDay.some(isException),
        isMissing: person.missing.includes(date),
      };
    });
    return { ...person, days };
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
