// The week is drawn with a row for each day and the hours running across. A point is { x, y } in pixels from the top left of the rows.
import { addDays, endOfDay, londonDate, londonInstant, londonTime, startOfDay } from '../../../../rules/basics/time.js';

export const FIRST_HOUR = 6;
export const HOURS_SHOWN = 14;

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

const instantAt = (date, hour) => londonInstant(date, `${String(hour).padStart(2, '0')}:00`);

/** `frame` is the rows' { monday, width, height }. */
const locate = ({ x, y }, { monday, width, height }) => ({
  date: addDays(monday, clamp(Math.floor((y / height) * 7), 0, 6)),
  hour: FIRST_HOUR + clamp(x / width, 0, 1) * HOURS_SHOWN,
});

export const hourAt = (point, frame) => {
  const { date, hour } = locate(point, frame);
  const start = Math.min(Math.floor(hour), FIRST_HOUR + HOURS_SHOWN - 1);
  return { starts_at: instantAt(date, start), ends_at: instantAt(date, start + 1) };
};

/** From the nearest hour at one point to the nearest at the other, in either direction, and never less than an hour. */
export const rangeBetween = (from, to, frame) => {
  const [start, end] = [from, to]
    .map((point) => locate(point, frame))
    .map(({ date, hour }) => instantAt(date, Math.round(hour)))
    .sort();
  return start === end ? hourAt(from, frame) : { starts_at: start, ends_at: end };
};

export const overlaps = (a, b) => a.starts_at < b.ends_at && b.starts_at < a.ends_at;

// What falls outside the hours shown still gets a sliver at the edge.
const SLIVER = 1 / 32;

const across = (instant, date) => {
  if (londonDate(instant) !== date) return Number(londonDate(instant) > date);
  const [hours, minutes] = londonTime(instant).split(':').map(Number);
  return clamp((hours + minutes / 60 - FIRST_HOUR) / HOURS_SHOWN, 0, 1);
};

/** Where a range lies in one day's row, as fractions of its width, or null if it misses that day. */
const extentOn = (date, range) => {
  if (!overlaps(range, { starts_at: startOfDay(date), ends_at: endOfDay(date) })) return null;
  const left = Math.min(across(range.starts_at, date), 1 - SLIVER);
  return { left, width: Math.max(across(range.ends_at, date) - left, SLIVER) };
};

/** The same, as a style. */
export const placeOn = (date, range) => {
  const extent = extentOn(date, range);
  return extent && { left: `${extent.left * 100}%`, width: `${extent.width * 100}%` };
};

/** The booking drawn under a point: of two, the later, which is on top. Failing that, one in the same hour. */
export const bookingAt = (point, frame, bookings) => {
  const { date } = locate(point, frame);
  const fraction = point.x / frame.width;
  const isUnder = (booking) => {
    const extent = extentOn(date, booking);
    return extent && extent.left <= fraction && fraction <= extent.left + extent.width;
  };
  return bookings.filter(isUnder).pop() ?? bookings.find((booking) => overlaps(booking, hourAt(point, frame)));
};
