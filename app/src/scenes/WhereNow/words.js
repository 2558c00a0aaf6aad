import { daysBetween, londonDate, londonTime } from '../../../../rules/basics/time.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { absenceName } from '../../../../rules/rota/absences.js';
import { isNightStart } from '../../../../rules/rota/visits.js';
import { dayName, recently } from '../../utils/format';
import { describeAbsences } from '../../utils/planWords';

export const startedAt = (instant, date) =>
  [londonTime(instant), 'yesterday'][Math.max(0, daysBetween(londonDate(instant), date))] ??
  dayName(londonDate(instant), 'D MMM');

export const isDueTonight = (person) => !person.late && isNightStart(londonTime(person.due_at));

/** The word or time under a figure. */
export const captionOf = (person, date) =>
  ({
    in: () => startedAt(person.in_at, date),
    finished: () => `till ${londonTime(person.entry.out_at)}`,
    not_seen: () => (isDueTonight(person) ? `at ${londonTime(person.due_at)}` : 'not seen'),
    off: () => absenceName(person.absences[0]).toLowerCase(),
    elsewhere: () => 'in',
    lent: () => 'lent',
    unassigned: () => 'no job',
  })[person.state]();

export const stateOf = (person) =>
  ({
    in: () => `In at ${placeOf(person.entry)} since ${recently(person.in_at)}`,
    finished: () => `Finished at ${placeOf(person.entry)}, ${recently(person.entry.out_at)}`,
    not_seen: () =>
      person.late ? 'Not seen, and past their start time' : `Not seen yet, due at ${londonTime(person.due_at)}`,
    off: () => describeAbsences(person.absences),
    elsewhere: () => 'Clocked in with another gang',
    lent: () => `Lent to ${person.loan.gang_name}`,
    unassigned: () => 'No job assigned',
  })[person.state]();

export const spokenLabel = (person) =>
  [
    person.name,
    person.leads && 'supervisor',
    stateOf(person),
    person.state !== 'lent' && person.loan && `lent to ${person.loan.gang_name}`,
    ...person.warnings,
    person.pending && 'pending on this phone',
  ]
    .filter(Boolean)
    .join(', ');
