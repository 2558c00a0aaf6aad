import { groupBy, sortBy, unique } from '../basics/collections.js';
import { isException } from './flags.js';
import { isDueBy, isExpectedIn, stopsOn } from '../rota/rota.js';
import { totalMinutes } from './shifts.js';
import { daysFrom } from '../basics/time.js';

/** One row for each person, with a cell for each day of the week. */
export const weekGrid = (entries, monday) =>
  sortBy([...groupBy(entries, (entry) => entry.user_id).values()], ([first]) => first.user_name).map((own) => ({
    user_id: own[0].user_id,
    name: own[0].user_name,
    minutes: totalMinutes(own),
    days: daysFrom(monday, 7).map((date) => {
      const onDay = own.filter((entry) => entry.work_date === date);
      return { date, entries: onDay, minutes: totalMinutes(onDay), needsLook: onDay.some(isException) };
    }),
  }));

/**
 * Working days, before today, on which someone in the gang was due on a job and has no hours.
 * `accountedFor` holds "user_id date" for every day with an entry or a day off.
 */
export const missingDays = ({ company, memberships, assignments, accountedFor, monday, today, now }) =>
  daysFrom(monday, 7)
    .filter((date) => date < today)
    .flatMap((date) => {
      const [stop] = stopsOn(assignments, date);
      if (!stop || !isDueBy(now, { company, stop, date })) return [];
      return unique(
        memberships.filter((membership) => isExpectedIn(membership, date)).map((membership) => membership.user_id),
      )
        .filter((userId) => !accountedFor.has(`${userId} ${date}`))
        .map((userId) => ({ user_id: userId, date, job_id: stop.job_id }));
    });
