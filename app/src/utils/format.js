import { dayName, fullDate } from '../../../rules/basics/dayNames.js';
import { daysBetween, londonDate, londonTime, today } from '../../../rules/basics/time.js';

export { dayName, fullDate };

export const dateAndTime = (instant) => `${dayName(londonDate(instant))} ${londonTime(instant)}`;

/** "07:05" for today, otherwise with its day. */
export const recently = (instant) => {
  const daysAgo = daysBetween(londonDate(instant), today());
  if (daysAgo === 0) return londonTime(instant);
  return daysAgo === 1 ? `yesterday ${londonTime(instant)}` : dateAndTime(instant);
};

export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** "in_progress" as "In progress". */
export const inWords = (value) => value[0].toUpperCase() + value.slice(1).replace(/_/g, ' ');

export const optionsFrom = (values) => values.map((value) => ({ value, label: inWords(value) }));

export const firstName = (name) => name.split(/\s+/)[0];
