// Instants are ISO strings in UTC, dates are YYYY-MM-DD and times are HH:mm, the last two always in London.
// The summer-time rule is written out because dayjs's timezone plugin is wrong on Hermes.
import { sortBy } from './collections.js';
import { invalid } from './refusal.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toMs = (instant) => (typeof instant === 'number' ? instant : new Date(instant).getTime());
export const toInstant = (ms) => new Date(ms).toISOString();
export const nowInstant = () => new Date().toISOString();

// Making and printing a `Date` is slow, and the same few years and days are asked about over and over.
const remembering = (work) => {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, work(key)).get(key);
};

const lastSundayAtOne = (year, month) => {
  const lastDay = new Date(Date.UTC(year, month + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY;
};

const summerOf = remembering((year) => ({ from: lastSundayAtOne(year, 2), until: lastSundayAtOne(year, 9) }));

const dateOfDay = remembering((daysSince1970) => toInstant(daysSince1970 * DAY).slice(0, 10));

const dateAt = (ms) => dateOfDay(Math.floor(ms / DAY));

export const isSummerTime = (instant) => {
  const ms = toMs(instant);
  const { from, until } = summerOf(new Date(ms).getUTCFullYear());
  return ms >= from && ms < until;
};

/** What London clocks show at the instant, read as if it were UTC. */
const wallMs = (instant) => {
  const ms = toMs(instant);
  return isSummerTime(ms) ? ms + HOUR : ms;
};

const wallClock = (instant) => toInstant(wallMs(instant));

export const londonDate = (instant) => dateAt(wallMs(instant));
export const londonTime = (instant) => wallClock(instant).slice(11, 16);
export const today = () => londonDate(Date.now());

/** Every instant at which London clocks show this time: none in the skipped March hour, two in the repeated October one. */
export const instantsAt = (date, time) => {
  const wall = toMs(`${date}T${time}:00.000Z`);
  return [wall - HOUR, wall].filter((ms) => wallMs(ms) === wall).map(toInstant);
};

/** `zone` is 'BST' or 'GMT', and matters only in the repeated hour. */
export const londonInstant = (date, time, zone) => {
  const instants = instantsAt(date, time);
  if (instants.length === 1) return instants[0];
  if (!instants.length) throw invalid(`There is no ${time} that night: the clocks go forward from 01:00 to 02:00.`);
  if (!zone)
    throw invalid(
      `${time} comes twice that night, as the clocks go back. Type ${time} BST for the first or ${time} GMT for the second.`,
    );
  return instants[zone === 'BST' ? 0 : 1];
};

/** For a planned time, which must mean something even on the nights when the clocks change. */
export const nearestInstant = (date, time) => instantsAt(date, time)[0] ?? `${date}T${time}:00.000Z`;

export const addDays = (date, days) => dateAt(toMs(date) + days * DAY);
export const daysBetween = (from, to) => Math.round((toMs(to) - toMs(from)) / DAY);
export const startOfDay = remembering((date) => londonInstant(date, '00:00'));
export const endOfDay = (date) => startOfDay(addDays(date, 1));

/** 1 for Monday to 7 for Sunday. */
export const weekday = (date) => new Date(date).getUTCDay() || 7;
export const weekStart = (date) => addDays(date, 1 - weekday(date));
export const weekOf = (date) => ({ from: weekStart(date), to: addDays(weekStart(date), 6) });
export const daysFrom = (date, count) => Array.from({ length: count }, (_, index) => addDays(date, index));

export const datesBetween = (from, to) => daysFrom(from, daysBetween(from, to) + 1);

/** Both ends count, and a missing end is open. */
export const dateWithin = (date, from, to) => (!from || from <= date) && (!to || date <= to);

export const rangesOverlap = (a, b) => (!a.to || b.from <= a.to) && (!b.to || a.from <= b.to);

/** For rows that each apply from their date `from` until the next. One with no date applies from the beginning. */
export const inDateOrder = (rows) => sortBy(rows, (row) => row.from ?? '');

export const inForceOn = (rows, date) => rows.filter((row) => !row.from || row.from <= date).pop();

/** The instant cut to its minute, as it is shown, in minutes since 1970. */
export const minuteOf = (instant) => Math.floor(toMs(instant) / MINUTE);

export const hoursAndMinutes = (minutes) =>
  `${minutes < 0 ? '-' : ''}${Math.floor(Math.abs(minutes) / 60)}:${String(Math.abs(minutes) % 60).padStart(2, '0')}`;

/** `date` if it is in the week of `monday`, or else that week's nearest day. */
export const dayInWeek = (monday, date) => [monday, date, addDays(monday, 6)].sort()[1];
