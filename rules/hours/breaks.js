// A day's rest is its breaks plus the gaps between its entries. The gang's break tops that up to its own length.
//
// The breaks are first worked out as if nothing had been approved, so no approval can change them. An approved entry then
// keeps what it has, and the others make up the difference. What they cannot make up is the day's `drift`.
import { sortBy, sum, unique } from '../basics/collections.js';
import { minuteOf } from '../basics/time.js';
import { gapsBetween } from '../pay/paidTime.js';
import { hasFinalTimes, workedMinutes } from './shifts.js';

export const lastSayOfEach = (taps, kind) => [
  ...new Map(
    sortBy(
      taps.filter((tap) => tap.kind === kind),
      (tap) => tap.at,
      (tap) => tap.by,
    ).map((tap) => [tap.by, tap]),
  ).values(),
];

/** { minutes, disputed }. `minutes` is null if nobody named one. An approver's stands; then the first clock-out's; then the worker's. */
const ownBreakOf = ({ entry, taps, finishes }) => {
  const ruling = taps.find((tap) => tap.kind === 'break_ruling');
  if (ruling) return { minutes: ruling.break_minutes, disputed: false };
  const named = finishes.filter((tap) => 'break_minutes' in tap);
  const chosen = lastSayOfEach(taps, 'break').filter((tap) => !named.some((finish) => finish.by === tap.by));
  const says = [...named, ...sortBy(chosen, (tap) => tap.by !== entry.user_id)].map((tap) => tap.break_minutes);
  return { minutes: says[0] ?? null, disputed: unique(says).length > 1 };
};

const gangBreakOf = (shift) => Math.max(0, ...shift.finishes.map((tap) => tap.day_break_minutes ?? 0));

/** A twin is dismissed too, but only for as long as it is one. */
export const isSetAside = (entry) => entry.dismissed && hasFinalTimes(entry);

/** Whether a shift's times were typed by an approver, or set aside, so that its taps no longer say what they are. */
export const isSetByHand = ({ entry, finishes }) =>
  hasFinalTimes(entry) && (entry.edited || entry.status === 'rejected' || !finishes.length);

/** A shift as its day sees it, with the break that it has so far in `minutes`. */
const partOf = (shift) => {
  const { entry, twins, finishes } = shift;
  if (isSetByHand(shift)) {
    const minutes = entry.status === 'rejected' ? 0 : entry.break_minutes;
    return { shift, in_at: entry.in_at, out_at: entry.out_at, minutes, own: null, byHand: true };
  }
  const [start] = [entry, ...twins].map((each) => each.in_at).sort();
  const length = finishes.length ? minuteOf(finishes[0].at) - minuteOf(start) : Infinity;
  const own = ownBreakOf(shift);
  const minutes = Math.min(own.minutes ?? 0, length);
  return { shift, in_at: start, out_at: finishes[0]?.at, length, minutes, own: own.minutes, disputed: own.disputed };
};

const roomIn = (part) => part.length - part.minutes;

/** Adds `minutes` to the breaks of `parts`, the roomiest first, or with fewer than none takes them off. Returns what is left. */
const spread = (parts, minutes) => {
  let left = minutes;
  for (const part of sortBy(parts, (each) => -roomIn(each))) {
    const change = Math.max(-part.minutes, Math.min(left, roomIn(part)));
    part.minutes += change;
    left -= change;
  }
  return left;
};

/** It goes on the entry that was clocked out with it, unless that is too short. Returns the minutes that fit nowhere. */
const takeGangBreak = (parts, gangBreak) => {
  const finished = parts.filter((part) => !part.byHand && part.out_at);
  const carrier = finished.find((part) => gangBreakOf(part.shift) === gangBreak) ?? finished.at(-1);
  const chosen = parts.filter((part) => part.own !== null);
  const gaps = gapsBetween(parts);
  const rested = gaps + sum(parts, (part) => (part.byHand ? part.minutes : part.own));
  const owed = Math.max(gangBreak, rested) - gaps - sum(parts, (part) => part.minutes);
  const untaken = spread(carrier && roomIn(carrier) > owed ? [carrier] : finished, owed);

  const isChosenTwice = chosen.filter((part) => part.own >= gangBreak).length > 1;
  if (carrier) carrier.disputed ||= untaken > 0 || isChosenTwice || (chosen.length > 0 && rested < gangBreak);
  return untaken;
};

/**
 * For one day's shifts, in start order: each one's break as { minutes, disputed } in `breaks`; the minutes of gang's break
 * left `untaken`; and in `drift`, how far the day's total is from what its taps say, with a `drifted` entry that holds it there.
 */
export const breaksOnDay = (shifts) => {
  const parts = shifts.filter(({ entry }) => !isSetAside(entry)).map(partOf);
  const gangBreak = Math.max(0, ...shifts.map(gangBreakOf));
  const untaken = gangBreak ? takeGangBreak(parts, gangBreak) : 0;
  if (!gangBreak) for (const part of parts) part.disputed ||= part.own > part.length;

  const tapped = parts.filter((part) => !part.byHand);
  const held = tapped.filter((part) => hasFinalTimes(part.shift.entry));
  const free = tapped.filter((part) => !held.includes(part));
  const driftOf = (part) => roomIn(part) - workedMinutes(part.shift.entry);
  const owed = sum(held, (part) => part.minutes - part.shift.entry.break_minutes);
  const left = spread(
    free.filter((part) => part.out_at),
    owed,
  );
  // A shift that is still running will take what is left when it finishes.
  const madeUp = left > 0 && free.some((part) => !part.out_at) ? owed : owed - left;
  return {
    breaks: new Map(parts.map((part) => [part.shift, part])),
    untaken,
    drift: sum(held, driftOf) + madeUp,
    drifted: held.find(driftOf)?.shift.entry,
  };
};
