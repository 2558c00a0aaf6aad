// The form holds a booking's ends as days and typed times; the API takes instants.
import { invalid } from '../../../../rules/basics/refusal.js';
import { addDays, londonDate, londonTime } from '../../../../rules/basics/time.js';
import { readInstant, timeAsTyped } from '../../../../rules/basics/typed.js';
import { endsAtMidnight, lastDayOf } from '../../../../rules/vehicles/bookings.js';

export const timesAsTyped = (booking) => ({
  first_day: londonDate(booking.starts_at),
  starts_at: timeAsTyped(booking.starts_at),
  last_day: lastDayOf(booking) === londonDate(booking.starts_at) ? null : lastDayOf(booking),
  ends_at: endsAtMidnight(booking) ? '24:00' : timeAsTyped(booking.ends_at),
});

export const withInstants = (values) => {
  if (!values.first_day) throw invalid('Fill this in.', 'first_day');
  const read = (date, field) => {
    try {
      return values[field] && readInstant(date, values[field]);
    } catch (error) {
      throw invalid(error.message, field);
    }
  };
  const lastDay = values.last_day ?? values.first_day;
  const end = read(lastDay, 'ends_at');
  // 24:00 ends the day that it is typed for. 00:00 starts it, unless that would be before the booking has begun.
  const isEndOfDay =
    Boolean(end) && londonTime(end) === '00:00' && (/^\s*24/.test(values.ends_at) || lastDay === values.first_day);
  return {
    ...values,
    starts_at: read(values.first_day, 'starts_at'),
    ends_at: isEndOfDay ? read(addDays(lastDay, 1), 'ends_at') : end,
  };
};
