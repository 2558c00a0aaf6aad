// Works out all that follows from one person's taps: each shift's finish, break and note, which entry is open, and the flags.
import { byId, groupBy, sortBy, sum, unique } from '../basics/collections.js';
import { toMs } from '../basics/time.js';
import { FOR_NOW } from '../rota/spells.js';
import { breaksOnDay, isSetAside, lastSayOfEach } from './breaks.js';
import { lengthFlags, setFlags } from './flags.js';
import { joinTaps, SAME_MOMENT } from './joinTaps.js';
import { hasFinalTimes, overlap, startsInside, workedMinutes } from './shifts.js';
import { TOLERANCE } from './taps.js';
import { dateAfter, dayWith } from './workDate.js';

const DUPLICATE_REASON = 'There was already a clock-in covering this time.';
const TWIN_REASON = 'Someone else clocked this same shift, which is paid once.';

const joinNotes = (notes) =>
  notes.reduce(
    (joined, note) => (!note || joined?.includes(note) ? joined : [joined, note].filter(Boolean).join('\n')),
    null,
  );

const noteOf = ({ entry, taps, finishes }) => {
  const written = [...lastSayOfEach(taps, 'note'), ...finishes.filter((tap) => tap.note)];
  return written.length || !hasFinalTimes(entry) ? joinNotes(written.map((tap) => tap.note)) : entry.note;
};

const startsDisagree = ({ entry, twins }) =>
  !entry.start_edited && twins.some((twin) => toMs(twin.in_at) - toMs(entry.in_at) > SAME_MOMENT);

/** Gives each shift its `date`. An approved one keeps the date that it has, and is `misdated` if it would now get another. */
const dateShifts = (shifts, isInReach) => {
  let day = null;
  for (const shift of shifts) {
    const { entry, finishes } = shift;
    const date = dateAfter(day, entry.in_at);
    shift.date = ((entry.status === 'approved' || !isInReach(entry)) && entry.work_date) || date;
    shift.misdated = isInReach(entry) && shift.date !== date;
    const finish = hasFinalTimes(entry) ? entry.out_at : finishes[0]?.at;
    day = dayWith(day, { in_at: entry.in_at, out_at: finish, work_date: shift.date, dismissed: isSetAside(entry) });
  }
};

const settleDay = (shifts) => {
  const day = breaksOnDay(shifts);
  const misdated = shifts.filter((shift) => shift.misdated).map((shift) => shift.entry);
  return { ...day, drift: day.drift + sum(misdated, (entry) => entry.minutes), drifted: day.drifted ?? misdated[0] };
};

const fromTaps = (shift, breakTaken) => {
  const { entry, finishes } = shift;
  const [finish] = finishes;
  const position = finishes.find((tap) => tap.fix && Math.abs(toMs(tap.at) - toMs(finish.at)) <= TOLERANCE)?.fix;
  const flags = unique([...entry.flags, ...finishes.flatMap((tap) => tap.flags ?? [])]);
  return {
    ...entry,
    ...(finish && { status: 'submitted', rejected_reason: null }),
    twin_of: null,
    dismissed: false,
    out_at: finish?.at ?? null,
    out_lat: position?.[0] ?? null,
    out_lng: position?.[1] ?? null,
    break_minutes: breakTaken.minutes,
    flags: setFlags(flags, {
      second_finish: shift.disputed || breakTaken.disputed,
      second_start: startsDisagree(shift),
    }),
  };
};

const asTwin = (twin, shift) => ({
  ...twin,
  twin_of: shift.id,
  work_date: shift.work_date,
  status: 'rejected',
  rejected_reason: TWIN_REASON,
  dismissed: true,
  out_at: shift.out_at > twin.in_at ? shift.out_at : null,
  break_minutes: 0,
  flags: setFlags(twin.flags, { second_finish: false, second_start: false }),
});

const startsJustBefore = (entry, other) =>
  entry.in_at < other.in_at && toMs(other.in_at) - toMs(entry.in_at) <= SAME_MOMENT;

// Typed times never stop a running shift: both stand, and are flagged as overlapping.
const covers = (other, entry) =>
  (startsInside(entry, other) || startsJustBefore(entry, other)) &&
  !other.missed &&
  !(other.edited && entry.status === 'open');

const settleUnfinished = (entries, isInReach) => {
  const finished = entries.filter((entry) => entry.out_at && entry.status !== 'rejected');
  const inContention = (entry) => !entry.out_at && !entry.dismissed && isInReach(entry);
  const [open] = entries.filter((entry) => inContention(entry) && !finished.some((other) => covers(other, entry)));
  return entries.map((entry) => {
    if (!inContention(entry)) return entry;
    return entry === open
      ? { ...entry, status: 'open', rejected_reason: null }
      : { ...entry, status: 'rejected', rejected_reason: DUPLICATE_REASON };
  });
};

// In start order, an entry overlaps an earlier one only if it overlaps the one that ends last.
const overlappingIds = (entries) => {
  const ids = new Set();
  const end = (entry) => entry.out_at ?? FOR_NOW;
  let longest = null;
  for (const entry of entries.filter((each) => each.status !== 'rejected')) {
    if (longest && overlap(longest, entry)) ids.add(longest.id).add(entry.id);
    if (!longest || end(entry) > end(longest)) longest = entry;
  }
  return ids;
};

/**
 * Returns the `entries` in start order, the `shifts` that they make, and by date the `days` from `breaksOnDay`.
 * Entries that had ended by `since` are there as evidence only: what else bears on them may not be among these.
 */
export const settle = (unsettled, since = '') => {
  const stored = byId(unsettled);
  const isInReach = ({ id }) => (stored.get(id).out_at ?? stored.get(id).in_at) >= since;
  const shifts = joinTaps(unsettled);
  dateShifts(shifts, isInReach);
  const days = new Map([...groupBy(shifts, (shift) => shift.date)].map(([date, onDay]) => [date, settleDay(onDay)]));
  const joined = shifts.flatMap((shift) => {
    const timed = hasFinalTimes(shift.entry) ? shift.entry : fromTaps(shift, days.get(shift.date).breaks.get(shift));
    const entry = { ...timed, work_date: shift.date, note: noteOf(shift) };
    return [entry, ...shift.twins.map((twin) => asTwin(twin, entry))];
  });
  const current = joined.map((entry) => (isInReach(entry) ? entry : stored.get(entry.id)));
  const entries = settleUnfinished(
    sortBy(
      current,
      (entry) => entry.in_at,
      (entry) => entry.id,
    ),
    isInReach,
  );

  const overlapping = overlappingIds(entries);
  const withdrawn = entries.filter((entry) => entry.withdrawn_at);
  const repeatsWithdrawn = (entry) =>
    withdrawn.some((other) => other === entry || (entry.received_at > other.withdrawn_at && overlap(entry, other)));
  const finish = (entry) => ({
    ...entry,
    minutes: workedMinutes(entry),
    flags: setFlags(entry.flags, {
      duplicate:
        Boolean(entry.twin_of) ||
        (!entry.out_at && entry.status === 'rejected' && entry.rejected_reason === DUPLICATE_REASON),
      overlap: overlapping.has(entry.id),
      ...(entry.status !== 'approved' && lengthFlags(entry)),
      ...(entry.status === 'submitted' && { withdrawn: repeatsWithdrawn(entry) }),
    }),
  });
  return { entries: entries.map(finish), shifts, days };
};
