// Things for an approver to notice in a person's week. They block nothing.
import { sortBy } from '../basics/collections.js';
import { minuteOf } from '../basics/time.js';

const LEAST_REST_MINUTES = 11 * 60;
const MOST_WEEKLY_MINUTES = 48 * 60;

// A night's second site falls on the next date, but is not a new day's work.
const SAME_SHIFT_MINUTES = 60;

export const AVERAGED_WEEKS = 17;

const FEWEST_WEEKS = 4;

/** `entries` include the last one before the week. `minutes` were worked in the last `weeks`, which leave out holiday and sickness. */
export const hintsFor = (entries, { minutes: averagedMinutes, weeks }) => {
  const inOrder = sortBy(entries, (entry) => entry.in_at);
  const rests = inOrder.slice(1).flatMap((entry, index) => {
    const minutes = minuteOf(entry.in_at) - minuteOf(inOrder[index].out_at);
    const isShort =
      entry.work_date !== inOrder[index].work_date && minutes > SAME_SHIFT_MINUTES && minutes < LEAST_REST_MINUTES;
    return isShort ? { kind: 'short_rest', date: entry.work_date, minutes } : [];
  });
  const isLong = weeks >= FEWEST_WEEKS && averagedMinutes > MOST_WEEKLY_MINUTES * weeks;
  return [
    ...rests,
    ...(isLong ? [{ kind: 'long_weeks', minutes: Math.round(averagedMinutes / weeks), weeks: Math.round(weeks) }] : []),
  ];
};
