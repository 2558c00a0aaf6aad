// What arrives after a shift has been checked changes none of its times. It is pointed out if it would have mattered.
import { unique } from '../basics/collections.js';
import { MINUTE, toMs } from '../basics/time.js';
import { isSetByHand } from './breaks.js';
import { raiseFlags } from './flags.js';
import { TOLERANCE } from './taps.js';

const isFarApart = (a, b) => !a || Math.abs(toMs(a) - toMs(b)) > TOLERANCE;

const disagreesWithTyped = (entry, tap) => ({
  finish: tap.kind === 'finish' && isFarApart(entry.out_at, tap.at),
  other:
    (tap.kind === 'start' && tap.at < entry.in_at && isFarApart(entry.in_at, tap.at)) ||
    (tap.break_minutes ?? entry.break_minutes) !== entry.break_minutes,
});

// A tap that moves the day's total is found by `driftIn`. These are the ones that contradict an earlier tap, which stands.
const disagreesWithTaps = (shift, tap, day) => ({
  finish: tap.kind === 'finish' && shift.disputed && isFarApart(shift.entry.out_at, tap.at),
  other: 'break_minutes' in tap && day.breaks.get(shift).disputed && tap.break_minutes !== shift.entry.break_minutes,
});

/** The settled `entry` of a shift with final times, once `tap` has landed on it. */
export const afterLateTap = (entry, { shift, tap, day }) => {
  const { finish, other } = isSetByHand(shift) ? disagreesWithTyped(entry, tap) : disagreesWithTaps(shift, tap, day);
  const flags = unique([...entry.flags, ...(tap.flags ?? [])]);
  return {
    ...entry,
    late_tap: entry.late_tap || finish || other,
    flags: raiseFlags(flags, { second_finish: finish && Boolean(entry.out_at) }),
  };
};

const TOLERATED_MINUTES = TOLERANCE / MINUTE;

/**
 * The checked entries whose days a change has left more than five minutes from what their taps say.
 * `days` are from `settle`, and `daysBefore()` gives them as they were. `landedOn` is the final entry that a tap reached.
 */
export const driftIn = (days, daysBefore, landedOn) => {
  // A gang's break that fits nowhere matters if a tap has just brought it. Otherwise an approver has ruled it out.
  const driftOf = (day, date) => (day ? day.drift - (landedOn?.work_date === date ? day.untaken : 0) : 0);
  const adrift = [...days].filter(([date, day]) => Math.abs(driftOf(day, date)) > TOLERATED_MINUTES);
  const before = adrift.length > 0 && daysBefore();
  return adrift
    .filter(([date, day]) => driftOf(day, date) !== driftOf(before.get(date), date))
    .map(([date, day]) => (landedOn?.work_date === date ? landedOn : day.drifted));
};
