import { addDays, dateWithin, daysFrom } from '../basics/time.js';
import { isExpectedAnyDay } from '../rota/visits.js';
import { changingFrom } from './changes.js';

export const DAYS_SEARCHED = 14;

/**
 * Moves a gang's `visits` to jobs on by one working day, from `date` up to its next free one. Returns the `changes`, and that
 * `freeDay`. If there is none, they move up to the end of the fortnight. A visit booked for a day that is not worked stays.
 */
export const pushingBack = (visits, date, isWorkingDay, newId) => {
  const ahead = daysFrom(addDays(date, 1), DAYS_SEARCHED).filter(isWorkingDay);
  const freeDay = ahead.find((day) => !visits.some((visit) => dateWithin(day, visit.from, visit.to)));
  const moved = [date, ...ahead.filter((day) => day < (freeDay ?? ahead.at(-1)))];
  const next = (day) => daysFrom(addDays(day, 1), 366).find(isWorkingDay);

  const changes = visits.flatMap((visit) => {
    const days = moved.filter((day) => dateWithin(day, visit.from, visit.to) && (isWorkingDay(day) || day === date));
    if (!days.length || !ahead.length) return [];
    const lastDay =
      visit.to && (isExpectedAnyDay(visit) || visit.to <= moved.at(-1) || freeDay ? days.at(-1) : visit.to);
    const dates = { from: visit.from < date ? visit.from : next(days[0]), to: lastDay && next(lastDay) };
    return dates.from === visit.from && !visit.to ? [] : changingFrom(visit, date, dates, newId());
  });
  return { changes, freeDay };
};
