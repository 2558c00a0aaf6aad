import { sum } from '../basics/collections.js';
import { rangesOverlap } from '../basics/time.js';

export const ABSENCE_KINDS = {
  holiday: 'Holiday',
  sick: 'Sick',
  weather: 'Rained off',
  training: 'Training',
  other: 'Off',
};

export const HALVES = { am: 'morning', pm: 'afternoon' };

/** Someone who may not see the kind is sent none. */
export const absenceName = (absence) => ABSENCE_KINDS[absence.kind] ?? ABSENCE_KINDS.other;

export const halvesOf = (absence) => (absence.half ? [absence.half] : Object.keys(HALVES));

export const fillTheDay = (absences) => sum(absences, (absence) => halvesOf(absence).length) === 2;

export const absencesClash = (a, b) => rangesOverlap(a, b) && halvesOf(a).some((half) => halvesOf(b).includes(half));

/** Of the absences on one day, each for the halves that no earlier one in the list has taken. */
export const shareOutDay = (absences) => {
  const taken = [];
  return absences.flatMap((absence) => {
    const halves = halvesOf(absence).filter((half) => !taken.includes(half));
    taken.push(...halves);
    return halves.length ? { ...absence, half: halves.length === 1 ? halves[0] : null } : [];
  });
};

export const NOON = '12:00';
const AFTER_LUNCH = '13:00';

export const isOffAt = (absences, time) =>
  absences.some((absence) => halvesOf(absence).includes(time < NOON ? 'am' : 'pm'));

/** When someone is due, given their absences that day. With the morning off it is after lunch. */
export const dueTimeWith = (absences, startTime) =>
  isOffAt(absences, '00:00') && startTime < AFTER_LUNCH ? AFTER_LUNCH : startTime;
