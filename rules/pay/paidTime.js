// How much of a day is paid, before any question of the rate.
import { clamp, sortBy, sum } from '../basics/collections.js';
import { minuteOf } from '../basics/time.js';

/** Minutes before the time due come off, if the day's first clock-in was within the allowance and no approver set it. */
const earlyMinutesOf = (entry, first, dueAt, allowance) => {
  if (!dueAt || first.start_edited || minuteOf(dueAt) - minuteOf(first.in_at) > allowance) return 0;
  return clamp(minuteOf(dueAt) - minuteOf(entry.in_at), 0, entry.minutes);
};

/** The minutes between a day's entries, which are in start order. With their breaks, that is the day's rest. */
export const gapsBetween = (entries) => {
  let end = -Infinity;
  return sum(entries, (entry) => {
    const gap = end > -Infinity ? Math.max(0, minuteOf(entry.in_at) - end) : 0;
    end = Math.max(end, minuteOf(entry.out_at ?? entry.in_at));
    return gap;
  });
};

const restTaken = (entries) => gapsBetween(entries) + sum(entries, (entry) => entry.break_minutes);

// Never more than the day is over its threshold, so that a longer day never pays less.
const standardBreakDue = (entries, worked, standard) => {
  if (!standard || entries.some((entry) => entry.break_waived)) return 0;
  return Math.max(0, Math.min(standard.minutes - restTaken(entries), worked - standard.after_minutes));
};

/** For one day's entries in time order: { entry, minutes, early_minutes, standard_break_minutes }. */
export const paidTimeOf = (entries, rules, dueAt) => {
  const paidTimes = entries.map((entry) => {
    const early = earlyMinutesOf(entry, entries[0], dueAt, rules.early_minutes);
    return { entry, minutes: entry.minutes - early, early_minutes: early, standard_break_minutes: 0 };
  });
  const worked = sum(paidTimes, (paid) => paid.minutes);
  let owed = standardBreakDue(entries, worked, rules.standard_break);
  for (const paid of sortBy(paidTimes, (each) => -each.minutes)) {
    paid.standard_break_minutes = Math.min(owed, paid.minutes);
    paid.minutes -= paid.standard_break_minutes;
    owed -= paid.standard_break_minutes;
  }
  return paidTimes;
};
