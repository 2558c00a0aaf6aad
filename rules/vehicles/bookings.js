import { dayName, fullDate } from '../basics/dayNames.js';
import { endOfDay, londonDate, londonTime, MINUTE, toMs } from '../basics/time.js';
import { REQUIRED_DOCUMENTS } from './vehicles.js';

/** The day on which a booking ends. Midnight belongs to the day before. */
export const lastDayOf = (booking) => londonDate(toMs(booking.ends_at) - MINUTE);

export const endsAtMidnight = (booking) => londonTime(booking.ends_at) === '00:00';

/** "Mon 7 Jun 09:00 to 17:00". */
export const describeRange = (booking) => {
  const [first, last] = [londonDate(booking.starts_at), lastDayOf(booking)];
  const until = endsAtMidnight(booking) ? '24:00' : londonTime(booking.ends_at);
  return `${dayName(first)} ${londonTime(booking.starts_at)} to ${first === last ? until : `${dayName(last)} ${until}`}`;
};

/** Sentences on what is odd about a booking, though allowed. `others` are its driver's bookings at that time. */
export const bookingWarnings = (booking, vehicle, others) => {
  const lapsing = Object.entries(REQUIRED_DOCUMENTS)
    .map(([kind, name]) => ({ name, expiry: vehicle[`${kind}_expiry`] }))
    .filter(({ expiry }) => expiry && endOfDay(expiry) < booking.ends_at);
  return [
    ...lapsing.map(({ name, expiry }) => `${name} is only valid to ${fullDate(expiry)}.`),
    ...others
      .filter((other) => other.vehicle_id !== vehicle.id)
      .map((other) => `${other.driver_name} already has ${other.reg}, ${describeRange(other)}.`),
  ];
};
