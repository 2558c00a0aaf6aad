import { addDays, dateWithin, daysFrom } from '../basics/time.js';
import { isExpectedAnyDay } from '../rota/visits.js';
import { replacingFrom } from './changes.js';

const DAYS_SEARCHED = 14;

/**
 * Moves a gang's `visits` on from `date`, in their order, each day's to the next that can be worked, until a free day has taken
 * up the delay. `isOff` says which other days are wet too. A visit booked for a later day that is not worked stays.
 * Returns the `changes`, and whether the gang `hasFreeDay` in the fortnight, beyond which nothing else is moved.
 */
export const pushingBack = (visits, date, { isWorkingDay, isOff }, newId) => {
  const isDry = (day) => day > date && isWorkingDay(day) && !isOff(day);
  const nextDry = (day) => daysFrom(day, 366).find(isDry) ?? day;
  const isOn = (visit, day) =>
    dateWithin(day, visit.from, visit.to) && (isWorkingDay(day) || (day === date && isExpectedAnyDay(visit)));
  const fortnight = daysFrom(date, DAYS_SEARCHED + 1);
  const moving = visits.filter((visit) => fortnight.some((day) => isOn(visit, day)));
  const isBusy = (day) => moving.some((visit) => isOn(visit, day) && (visit.to || day <= fortnight.at(-1)));

  const movedTo = new Map();
  let taken = date;
  for (const day of daysFrom(date, 366).filter(isBusy)) {
    taken = nextDry([day, addDays(taken, 1)].sort()[1]);
    if (taken === day) break;
    movedTo.set(day, taken);
  }

  const changes = moving.flatMap((visit) => {
    const days = [...movedTo.keys()].filter((day) => isOn(visit, day));
    if (!days.length || (!visit.to && visit.from <= date)) return [];
    const to = visit.to && [movedTo.get(days.at(-1)), visit.to].sort()[1];
    return replacingFrom(visit, date, { ...visit, from: movedTo.get(days[0]), to }, newId());
  });
  return { changes, hasFreeDay: fortnight.some((day) => isDry(day) && !isBusy(day)) };
};
