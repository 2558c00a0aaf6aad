import { sum } from '../basics/collections.js';
import { daysBetween } from '../basics/time.js';
import { addMonths } from './years.js';

const FULL_WEEK = 5;
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export const toHundredths = (days) => Math.round(days * 100 + 1e-6) / 100 || 0;

const upToHalfDay = (days) => Math.ceil(days * 2 - 1e-6) / 2;

const monthsLeft = (year, date) => MONTHS.filter((month) => addMonths(year.from, month) > date).length;

/** `days` are the person's days of that year as an employee, in order. */
export const allowanceFor = (year, days) => {
  const shareOfWeek = sum(days, (day) => Math.min(day.usual_days.length, FULL_WEEK)) / (FULL_WEEK * days.length);
  const forWholeYear = year.allowance_days * shareOfWeek;
  const daysMissed = daysBetween(year.from, days[0].date);
  const isStarter = daysMissed > 0 && daysMissed + days.length === year.full_length;
  if (isStarter) return upToHalfDay((forWholeYear * monthsLeft(year, days[0].date)) / 12);
  return toHundredths((forWholeYear * days.length) / year.full_length);
};
