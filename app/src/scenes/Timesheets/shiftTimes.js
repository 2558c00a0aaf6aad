// A shift as people type it: a date, then times of day. The form's `in_at` and `out_at` hold that text until it is read here.
import { invalid, refusalOf } from '../../../../rules/basics/refusal.js';
import { DAY, londonDate, today, toMs } from '../../../../rules/basics/time.js';
import { readFinish, readInstant, timeAsTyped } from '../../../../rules/basics/typed.js';
import { breakMinutes } from '../../../../rules/hours/schemas.js';
import { checkTimes } from '../../../../rules/hours/shifts.js';
import { isSkewed } from '../../../../rules/hours/taps.js';
import { dateAndTime, fullDate } from '../../utils/format';

export const shiftAsTyped = (entry) => ({
  date: londonDate(entry.in_at),
  in_at: timeAsTyped(entry.in_at),
  out_at: entry.out_at && timeAsTyped(entry.out_at),
  finish_date: entry.out_at && toMs(entry.out_at) - toMs(entry.in_at) >= DAY ? londonDate(entry.out_at) : null,
  break_minutes: entry.break_minutes,
});

const reading = (field, text, read) => {
  if (!text) throw invalid('Fill this in.', field);
  let instant;
  const refusal = refusalOf(() => (instant = read()));
  if (refusal) throw invalid(refusal.message, field);
  if (isSkewed({ in_at: instant }, Date.now()))
    throw invalid(`${dateAndTime(instant)} has not happened yet. Type an afternoon time as 16:30 or 4.30pm.`, field);
  return instant;
};

/** The instants. An end of `entry` that was not touched keeps its exact time. */
export const readShift = (values, entry, { mayStayOpen } = {}) => {
  const before = entry && shiftAsTyped(entry);
  const untouched = (...fields) =>
    Boolean(before) && fields.every((field) => (values[field] ?? null) === (before[field] ?? null));
  if (!values.date) throw invalid('Fill this in.', 'date');
  if (values.date > today() && !untouched('date'))
    throw invalid(`${fullDate(values.date)} has not happened yet.`, 'date');
  if (!breakMinutes.safeParse(values.break_minutes ?? 0).success)
    throw invalid('Give the break in whole minutes, such as 30.', 'break_minutes');
  const start = untouched('date', 'in_at')
    ? entry.in_at
    : reading('in_at', values.in_at, () => readInstant(values.date, values.in_at));
  const shift = { in_at: start, break_minutes: values.break_minutes ?? 0 };
  if (mayStayOpen && !values.out_at) return shift;

  const readTypedFinish = () =>
    values.finish_date ? readInstant(values.finish_date, values.out_at) : readFinish(start, values.out_at);
  shift.out_at =
    entry?.out_at && untouched('date', 'out_at', 'finish_date')
      ? entry.out_at
      : reading('out_at', values.out_at, readTypedFinish);
  checkTimes(shift);
  if (values.finish_date && !untouched('out_at') && untouched('finish_date') && toMs(shift.out_at) - toMs(start) > DAY)
    throw invalid(
      `The finish date is still ${fullDate(values.finish_date)}. Change it too, or clear it.`,
      'finish_date',
    );
  return shift;
};
