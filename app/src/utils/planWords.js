import { daysBetween, today } from '../../../rules/basics/time.js';
import { ABSENCE_KINDS, absenceName, HALVES } from '../../../rules/rota/absences.js';
import { TASKS } from '../../../rules/rota/visits.js';
import { dayName, inWords, optionsFrom } from './format';

export const taskName = (task) => (task && task !== 'other' ? inWords(task) : null);

export const ordinal = (number) =>
  `${number}${['th', 'st', 'nd', 'rd'][number % 100 > 10 && number % 100 < 14 ? 0 : number % 10] ?? 'th'}`;

/** "today", "tomorrow" or "on Tue 12 Jan". */
export const onDay = (date) =>
  ({ [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' })[daysBetween(today(), date)] ?? `on ${dayName(date)}`;

export const describeAbsence = (absence) => [absenceName(absence), HALVES[absence.half]].filter(Boolean).join(', ');

export const describeAbsences = (absences) => absences.map(describeAbsence).join('; ');

export const describeDates = ({ from, to }) => {
  if (!to) return `from ${dayName(from)}`;
  return from === to ? dayName(from) : `${dayName(from)} to ${dayName(to)}`;
};

export const gangsOf = (person) => person.gangs.map((gang) => gang.name).join(', ');

export const TASK_OPTIONS = optionsFrom(TASKS);

export const PARTS_OF_DAY = [
  { value: null, label: 'All day' },
  ...Object.entries(HALVES).map(([value, words]) => ({ value, label: inWords(words) })),
];

export const ABSENCE_OPTIONS = Object.entries(ABSENCE_KINDS).map(([value, name]) => ({
  value,
  label: value === 'other' ? 'Other' : name,
}));
