// What a cell of the board says.
import { sum } from '../../../../rules/basics/collections.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { looksForgotten } from '../../../../rules/hours/flags.js';
import { isPaidDayOff } from '../../../../rules/pay/kinds.js';
import { PAID_DAYS_OFF } from '../../../../rules/pay/payRules.js';
import { dayName } from '../../utils/format';
import { daysInWords } from '../../utils/payWords';
import { describeAbsences } from '../../utils/planWords';

const STATE_WORDS = { check: 'to check', rejected: 'rejected', approved: 'approved', waiting: 'waiting' };

export const offWords = (day) =>
  describeAbsences(day.absences) || PAID_DAYS_OFF[day.lines.find(isPaidDayOff)?.description];

/** One of empty, off, check, rejected, approved and waiting. */
export const stateOf = (day) => {
  const { entries } = day;
  if (day.needsLook || day.isMissing) return 'check';
  if (!entries.length) return offWords(day) ? 'off' : 'empty';
  if (entries.some((entry) => entry.status === 'rejected')) return 'rejected';
  return entries.every((entry) => entry.status === 'approved') ? 'approved' : 'waiting';
};

/** The day's paid hours, or what stands in their place. */
export const hoursOf = ({ entries, minutes, isMissing }) => {
  const open = entries.find((entry) => entry.status === 'open');
  if (isMissing) return 'No hours';
  if (open && looksForgotten(open, Date.now())) return 'No finish';
  if (minutes) return hoursAndMinutes(minutes);
  return entries.length ? (open && 'In') || '0:00' : null;
};

/** How the day is paid, if not by the hour. */
export const basisOf = ({ lines }) => {
  const daily = lines.filter((line) => line.kind === 'day');
  const days = daily.length > 0 && daysInWords(sum(daily, (line) => line.half_days));
  return [lines.some((line) => line.kind === 'price') && 'price', days].filter(Boolean).join(', ');
};

export const describeDay = (day) =>
  [
    dayName(day.date),
    hoursOf(day) ?? (!offWords(day) && 'no hours'),
    basisOf(day),
    STATE_WORDS[stateOf(day)],
    offWords(day),
  ]
    .filter(Boolean)
    .join(' ');
