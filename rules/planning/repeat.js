import { addDays, dateWithin, daysFrom } from '../basics/time.js';
import { inStopOrder, isExpectedAnyDay } from '../rota/visits.js';
import { booking } from './changes.js';

const runsOf = (dates) =>
  dates
    .filter((date) => !dates.includes(addDays(date, -1)))
    .map((from) => ({ from, to: dates.find((date) => date >= from && !dates.includes(addDays(date, 1))) }));

/** Last week's visits again, on the working days from `day` on which their gang has nothing that can be worked. */
export const repeating = ({ lastWeek, thisWeek, monday, day, isBookable, isWorkingDay }, newId) =>
  inStopOrder(lastWeek.filter(isBookable)).flatMap((visit) => {
    const isFree = (date) =>
      !thisWeek.some(
        (other) => other.gang_id === visit.gang_id && isBookable(other) && dateWithin(date, other.from, other.to),
      );
    const wasDue = (date) => dateWithin(addDays(date, -7), visit.from, visit.to) && isWorkingDay(date);
    const dates = daysFrom(monday, 7).filter((date) => date >= day && wasDue(date) && isFree(date));
    return runsOf(dates).flatMap((run) =>
      booking({ ...visit, ...run, id: newId(), stop_order: null, part_of_longer: !isExpectedAnyDay(visit) }),
    );
  });
