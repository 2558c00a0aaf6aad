import { placeOf } from '../../../../rules/hours/shifts.js';
import { daysBetween, londonDate, londonTime } from '../../../../rules/basics/time.js';
import { dayName, recently } from '../../utils/format';

export const startedAt = (instant, date) =>
  [londonTime(instant), 'yesterday'][Math.max(0, daysBetween(londonDate(instant), date))] ??
  dayName(londonDate(instant), 'D MMM');

/** The word or time under a figure. */
export const captionOf = (person, date) =>
  ({
    in: () => startedAt(person.in_at, date),
    finished: () => `till ${londonTime(person.entry.out_at)}`,
    not_seen: () => 'not seen',
    off: () => 'off',
    elsewhere: () => 'in',
    unassigned: () => 'no job',
  })[person.state]();

export const stateOf = (person) =>
  ({
    in: () => `In at ${placeOf(person.entry)} since ${recently(person.in_at)}`,
    finished: () => `Finished at ${placeOf(person.entry)}, ${recently(person.entry.out_at)}`,
    not_seen: () => (person.late ? 'Not seen, and past their start time' : 'Not seen yet'),
    off: () => 'Off for the day',
    elsewhere: () => 'Clocked in with another gang',
    unassigned: () => 'No job assigned',
  })[person.state]();

export const spokenLabel = (person) =>
  [
    person.name,
    person.leads && 'supervisor',
    stateOf(person),
    ...person.warnings,
    person.pending && 'pending on this phone',
  ]
    .filter(Boolean)
    .join(', ');
