import { unique } from '../basics/collections.js';
import { HOUR, londonDate, londonTime, MINUTE, startOfDay, toMs } from '../basics/time.js';
import { isNightStart } from '../rota/visits.js';

export const FLAG_WORDS = {
  no_location: 'No location',
  over_16h: 'Longer than 16 hours',
  duplicate: 'Clocked in twice',
  overlap: 'Overlaps another entry',
  clock_skew: 'A wrong clock, or a time in the future',
  claimed: 'Times claimed, not tapped on the day',
  unassigned: 'Not assigned to this job',
  second_finish: 'Finishes or breaks that disagree',
  second_start: 'Clock-ins over 30 minutes apart',
  far_from_site: 'Clocked in away from the site',
  no_rate: 'No pay rate set',
  short_day: 'Under an hour, on a day rate',
  absent: 'Marked off that day',
  overnight: 'Ran past midnight',
  job_closed: 'The job was already closed',
  withdrawn: 'Sent again after an admin withdrew it',
  queried: 'Queried by the worker',
};

/** Any of these keeps an entry out of "approve all clean". */
export const WARNING_FLAGS = Object.keys(FLAG_WORDS).filter((flag) => flag !== 'no_location');

export const LONG_SHIFT = 16 * HOUR;

/** A sorted list, as in `setFlags(flags, { overlap: true })`: those given as true are added, and the others removed. */
export const setFlags = (flags, switches) => {
  const added = Object.keys(switches).filter((flag) => switches[flag]);
  const untouched = flags.filter((flag) => !(flag in switches));
  return [...untouched, ...added].sort();
};

/** Adds those given as true, and removes none. */
export const raiseFlags = (flags, conditions) => unique([...flags, ...setFlags([], conditions)]).sort();

export const lengthFlags = ({ in_at: start, out_at: finish, work_date: date, night_visit: onNights }) => ({
  over_16h: Boolean(finish) && toMs(finish) - toMs(start) > LONG_SHIFT,
  overnight: Boolean(finish) && !onNights && londonDate(toMs(finish) - MINUTE) > (date ?? londonDate(start)),
});

/** An open entry passes 16 hours with no write to notice it, so that flag is added when it is read. */
export const flagsAt = (entry, now) =>
  entry.status === 'open' && toMs(now) - toMs(entry.in_at) > LONG_SHIFT
    ? setFlags(entry.flags, { over_16h: true })
    : entry.flags;

export const flagInWords = (flag, entry) =>
  flag === 'over_16h' && !entry.out_at ? 'Open for more than 16 hours' : FLAG_WORDS[flag];

/** What an approver should look at in this entry, in plain words. */
export const warningsOf = (entry) => [
  ...entry.flags.filter((flag) => WARNING_FLAGS.includes(flag)).map((flag) => flagInWords(flag, entry)),
  ...(entry.late_tap ? ['The day changed after this was checked'] : []),
];

export const isClean = (entry) => entry.status === 'submitted' && !warningsOf(entry).length;

/** Whether the entry is waiting for an approver's eye. A rejection is with its worker, unless it is an unanswered duplicate. */
export const isException = (entry) => {
  if (entry.late_tap || entry.flags.includes('queried')) return true;
  if (entry.status === 'rejected') return !entry.dismissed && entry.flags.includes('duplicate');
  return entry.status !== 'approved' && warningsOf(entry).length > 0;
};

const LONGEST_NIGHT = 14 * HOUR;
const LONGEST_UNPLANNED_NIGHT = 6 * HOUR;

/** Whether an open entry looks like an earlier shift that was never clocked out of, rather than a night shift. */
export const looksForgotten = (entry, now) => {
  const overMidnight = entry.night_visit ? LONGEST_NIGHT : LONGEST_UNPLANNED_NIGHT;
  return toMs(now) - toMs(entry.in_at) > (entry.work_date < londonDate(now) ? overMidnight : LONG_SHIFT);
};

/** Whether, at `now`, it is a forgotten shift from before `date`. */
export const isLeftOn = (entry, date, now) => entry.work_date < date && looksForgotten(entry, now);

/** Whether it began in the evening, so that at `now` it could be a night that nobody booked. */
export const couldBeANight = (entry, now, longest = LONGEST_NIGHT) =>
  isNightStart(londonTime(entry.in_at)) && toMs(now) - toMs(entry.in_at) <= longest;

/** Whether the entry is work that finished on `date`. Yesterday's forgotten shift, closed this morning, is not. */
export const finishedOn = (entry, date) =>
  entry.status !== 'rejected' &&
  entry.out_at >= startOfDay(date) &&
  (!isLeftOn(entry, date, entry.out_at) || couldBeANight(entry, entry.out_at));
