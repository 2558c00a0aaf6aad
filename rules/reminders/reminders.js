// When to remind one person to clock. Their phone schedules these, and the server emails "Still on site?" if no phone has.
import { sortBy } from '../basics/collections.js';
import { daysFrom, HOUR, londonDate, londonTime, MINUTE, nearestInstant, toInstant, toMs } from '../basics/time.js';
import { LONG_SHIFT } from '../hours/flags.js';
import { placeOf } from '../hours/shifts.js';
import { FOLLOWS_ON_WITHIN } from '../hours/workDate.js';
import { isNightStart } from '../rota/visits.js';

/** `time` is the firm's. The rest are a person's own. */
export const DEFAULT_SETTINGS = { time: '17:30', still_on_site: true, not_clocked_in: true, clocked_in: true };

export const LATE_MINUTES = 15;
export const NIGHT_SHIFT_HOURS = 10;

const DAYS_START = '04:00';
const SHORTEST_SHIFT = HOUR;
const DAYS_AHEAD = 7;

const later = (instant, ms) => toInstant(toMs(instant) + ms);

const counts = (entry) => entry.status !== 'rejected';

/** A move to another site, or a short while off the clock, carries on the same shift. */
export const shiftStartOf = (open, entries) => {
  const finished = entries.filter((entry) => entry.out_at && counts(entry));
  let start = open.in_at;
  for (const entry of sortBy(finished, (each) => -toMs(each.in_at)))
    if (entry.in_at < start && toMs(start) - toMs(entry.out_at) <= FOLLOWS_ON_WITHIN) start = entry.in_at;
  return start;
};

/** At the firm's time for a day shift. That says nothing of a night shift, which is asked once it has run its length. */
const whenToAsk = (start, time) => {
  const isNight = isNightStart(londonTime(start)) || londonTime(start) < DAYS_START;
  const firmTime = nearestInstant(londonDate(start), time);
  return isNight || firmTime < later(start, SHORTEST_SHIFT) ? later(start, NIGHT_SHIFT_HOURS * HOUR) : firmTime;
};

export const stillOnSiteAt = (open, entries, time) => {
  const at = whenToAsk(shiftStartOf(open, entries), time);
  // Someone who has tapped since then was plainly still at work.
  return at > open.in_at ? at : later(open.in_at, NIGHT_SHIFT_HOURS * HOUR);
};

export const stillOnSite = ({ userId, rota, entries, open, settings }) => {
  if (!open || !settings.still_on_site || rota.dayOf(userId, open.work_date).is_off) return null;
  return {
    kind: 'still_on_site',
    at: stillOnSiteAt(open, entries, settings.time),
    title: 'Still on site?',
    body: `You have been clocked in since ${londonTime(open.in_at)}. If you have finished, open Putlog and clock out.`,
  };
};

const notClockedIn = ({ userId, rota, entries, open, settings }, date) => {
  const { stops, due_at: dueAt } = rota.dayOf(userId, date);
  if (!dueAt || !settings.not_clocked_in) return null;
  const at = later(dueAt, LATE_MINUTES * MINUTE);
  const hasWorked = entries.some((entry) => counts(entry) && entry.work_date === date);
  const isAtWork = open && at < later(open.in_at, LONG_SHIFT);
  if (hasWorked || isAtWork) return null;
  const site = placeOf({ ...rota.jobs.get(stops[0].job_id), activity: stops[0].activity });
  // A supervisor may have clocked them in since this phone last had a signal.
  const body = `You were due at ${site} at ${londonTime(dueAt)}, and this phone has no clock-in. Open Putlog to check.`;
  return { kind: 'not_clocked_in', at, title: 'Not clocked in yet', body };
};

/**
 * Every reminder that applies, as { kind, at, title, body }, including those whose moment has passed.
 * `person` is { userId, rota, entries, open, settings }: their own entries, and the one that is running.
 */
export const remindersFor = (person, now) => {
  const starts = daysFrom(londonDate(now), DAYS_AHEAD).map((date) => notClockedIn(person, date));
  return [stillOnSite(person), ...starts].filter(Boolean);
};
