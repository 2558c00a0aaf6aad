import { sum } from '../basics/collections.js';
import { invalid } from '../basics/refusal.js';
import { siteName } from '../basics/siteName.js';
import { minuteOf, toMs } from '../basics/time.js';

export const STATUSES = ['open', 'submitted', 'approved', 'rejected'];
export const ACTIVITIES = { yard: 'Yard', travel: 'Travel' };

export const placeOf = (entry) =>
  ACTIVITIES[entry.activity] ??
  entry.site_name ??
  (entry.site_address ? siteName(entry.site_address) : (entry.place_words ?? 'No job'));

/** Whether an edit or a decision has fixed the entry's times. An open one that an approver has edited still takes a finish. */
export const hasFinalTimes = (entry) => !entry.twin_of && Boolean(entry.dismissed || (entry.checked && entry.out_at));

export const workedMinutes = (entry) =>
  entry.out_at ? minuteOf(entry.out_at) - minuteOf(entry.in_at) - entry.break_minutes : null;

export const checkTimes = (entry) => {
  if (!entry.out_at) return;
  if (toMs(entry.out_at) <= toMs(entry.in_at)) throw invalid('The finish must be later than the start.', 'out_at');
  if (workedMinutes(entry) < 0) throw invalid('The break cannot be longer than the shift.', 'break_minutes');
};

const endMinute = (entry) => (entry.out_at ? minuteOf(entry.out_at) : Infinity);

/** Judged on the times as shown. An open entry has no end, and touching ends do not overlap. */
export const overlap = (a, b) => Math.max(minuteOf(a.in_at), minuteOf(b.in_at)) < Math.min(endMinute(a), endMinute(b));

export const startsInside = (entry, other) =>
  minuteOf(other.in_at) <= minuteOf(entry.in_at) && minuteOf(entry.in_at) < endMinute(other);

const countsTowardsWeek = (entry) => entry.status === 'submitted' || entry.status === 'approved';
export const totalMinutes = (entries) => sum(entries.filter(countsTowardsWeek), (entry) => entry.minutes);
export const totalPay = (entries) => sum(entries.filter(countsTowardsWeek), (entry) => entry.cost_pence);

export const needsCorrecting = (entry) => entry.status === 'rejected' && !entry.dismissed;
