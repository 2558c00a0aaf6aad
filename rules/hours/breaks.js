// A shift's own break comes from its taps. The gang's break is the day's: it tops a person's breaks up to its length.
import { groupBy, sortBy, sum, unique } from '../basics/collections.js';
import { HOUR, londonDate, minuteOf, toMs } from '../basics/time.js';
import { LONG_SHIFT } from './flags.js';
import { hasFinalTimes } from './shifts.js';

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

const stintOf = (shift) => {
  const own = ownBreakOf(shift);
  const length = shift.finishes.length ? minuteOf(shift.finishes[0].at) - minuteOf(shift.entry.in_at) : Infinity;
  return { shift, length, own: own.minutes, minutes: Math.min(own.minutes ?? 0, length), disputed: own.disputed };
};

// On the stint that was clocked out with it, unless that is too short to hold it. Then on the longest.
const topUp = (stints, carrier, owed) => {
  const roomIn = (stint) => stint.length - stint.minutes;
  const finished = stints.filter((stint) => stint.shift.finishes.length);
  let left = owed;
  for (const stint of roomIn(carrier) > owed ? [carrier] : sortBy(finished, (each) => -roomIn(each))) {
    const taken = Math.min(left, roomIn(stint));
    stint.minutes += taken;
    left -= taken;
  }
  return left;
};

const breaksOnDay = (shifts) => {
  const final = shifts.filter(({ entry }) => hasFinalTimes(entry) && !entry.dismissed);
  const stints = shifts.filter(({ entry }) => !hasFinalTimes(entry)).map(stintOf);
  const finalMinutes = sum(final, ({ entry }) => entry.break_minutes);
  const withOwn = stints.filter((stint) => stint.own !== null);
  const chosen = finalMinutes + sum(withOwn, (stint) => stint.own);
  const gangBreak = Math.max(0, ...stints.map((stint) => gangBreakOf(stint.shift)));

  if (gangBreak) {
    const carrier = stints.find((stint) => gangBreakOf(stint.shift) === gangBreak);
    const owed = Math.max(gangBreak, chosen) - finalMinutes - sum(stints, (stint) => stint.minutes);
    const untaken = topUp(stints, carrier, owed);
    const chosenTwice = withOwn.filter((stint) => stint.own >= gangBreak).length > 1;
    carrier.disputed ||= untaken > 0 || chosenTwice || (withOwn.length > 0 && chosen < gangBreak);
  }
  // A gang's break that has been approved cannot give way to one chosen since, so both may have been taken.
  const mayBeTakenTwice = final.some((shift) => gangBreakOf(shift) && shift.entry.break_minutes);
  for (const stint of withOwn)
    stint.disputed ||= (!gangBreak && stint.own > stint.length) || (mayBeTakenTwice && stint.own > 0);
  return stints;
};

/** Shifts by working day. One that follows straight on from another is of the same day, even past midnight. */
const workingDaysOf = (shifts) => {
  let last = null;
  return groupBy(shifts, ({ entry, finishes }) => {
    const followsOn =
      last && toMs(entry.in_at) - toMs(last.end) <= HOUR && toMs(entry.in_at) - toMs(last.dayStart) < LONG_SHIFT;
    last = {
      dayStart: followsOn ? last.dayStart : entry.in_at,
      end: (hasFinalTimes(entry) ? entry.out_at : finishes[0]?.at) ?? entry.in_at,
    };
    return londonDate(last.dayStart);
  });
};

/** For each shift that is not final, its break as { minutes, disputed }. `shifts` are in start order. */
export const breaksOf = (shifts) =>
  new Map([...workingDaysOf(shifts).values()].flatMap(breaksOnDay).map((stint) => [stint.shift, stint]));
