// A night is one day: an entry that follows soon after another belongs to that one's date, even past midnight.
import { sortBy } from '../basics/collections.js';
import { addDays, HOUR, londonDate, londonTime, toMs } from '../basics/time.js';
import { NIGHTS_END } from '../rota/visits.js';
import { LONG_SHIFT, looksForgotten } from './flags.js';

export const FOLLOWS_ON_WITHIN = 2 * HOUR;

/** The date of an entry that starts at `instant`. `day` is { date, start, end } for the work before it, or null. */
export const dateAfter = (day, instant) =>
  day?.end && toMs(instant) - toMs(day.end) <= FOLLOWS_ON_WITHIN && toMs(instant) - toMs(day.start) <= LONG_SHIFT
    ? day.date
    : londonDate(instant);

/** `day` once the next entry has been added to it, or has begun another. */
export const dayWith = (day, entry) => {
  if (entry.dismissed) return day;
  if (entry.work_date !== day?.date) return { date: entry.work_date, start: entry.in_at, end: entry.out_at };
  return { ...day, end: entry.out_at > (day.end ?? '') ? entry.out_at : day.end };
};

/** The date that a clock-in at `instant` would belong to, given the person's entries. */
export const workDateAt = (entries, instant) => {
  const earlier = entries.filter((entry) => toMs(entry.in_at) <= toMs(instant));
  return dateAfter(sortBy(earlier, (entry) => entry.in_at).reduce(dayWith, null), instant);
};

/** Yesterday's date, if it is still the early hours of a night on which they were booked. Otherwise null. */
export const lastNightAt = (rota, userId, instant) => {
  const evening = addDays(londonDate(instant), -1);
  return londonTime(instant) < NIGHTS_END && rota.dayOf(userId, evening).is_night ? evening : null;
};

/** Last night's day, if they were booked on it and have not come, and their gang has not finished. `entries` are anyone's. */
const nightWithoutThem = (rota, userId, entries, now) => {
  const date = lastNightAt(rota, userId, now);
  if (!date) return null;
  const day = rota.dayOf(userId, date);
  const worked = entries.filter((entry) => entry.work_date === date && entry.status !== 'rejected');
  const gangs = worked.filter((entry) => entry.gang_id === day.gang_id);
  const hasFinished = gangs.length > 0 && gangs.every((entry) => entry.out_at);
  return hasFinished || worked.some((entry) => entry.user_id === userId) ? null : day;
};

/** The same, unless they were off. */
export const nightStillAwaiting = (rota, userId, entries, now) => {
  const night = nightWithoutThem(rota, userId, entries, now);
  return night?.due_at ? night : null;
};

/** The day that someone is living through, which after midnight may still be yesterday's. `entries` are anyone's. */
export const presentDayOf = (rota, userId, entries, now) => {
  const own = entries.filter((entry) => entry.user_id === userId);
  const running = own.find((entry) => entry.status === 'open' && !looksForgotten(entry, now));
  if (running) return rota.dayOf(userId, running.work_date);
  const [night, day] = [nightWithoutThem(rota, userId, entries, now), rota.dayOf(userId, workDateAt(own, now))];
  // A night off does not keep them from a day shift that follows it.
  return night && (night.due_at || day.is_night || !day.due_at) ? night : day;
};
