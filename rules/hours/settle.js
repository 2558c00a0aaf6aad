// Works out all that follows from one person's taps: each shift's finish, break and note, which entry is open, and the flags.
import { byId, sortBy, unique } from '../basics/collections.js';
import { londonDate, toMs } from '../basics/time.js';
import { FOR_NOW } from '../rota/spells.js';
import { breaksOf, lastSayOfEach } from './breaks.js';
import { lengthFlags, setFlags } from './flags.js';
import { joinTaps } from './joinTaps.js';
import { hasFinalTimes, overlap, startsInside, workedMinutes } from './shifts.js';
import { TOLERANCE } from './taps.js';

const DUPLICATE_REASON = 'There was already a clock-in covering this time.';
const TWIN_REASON = 'Someone else clocked this same shift, which is paid once.';

export const joinNotes = (notes) =>
  notes.reduce(
    (joined, note) => (!note || joined?.includes(note) ? joined : [joined, note].filter(Boolean).join('\n')),
    null,
  );

const fromTaps = (shift, breakTaken) => {
  const { entry, taps, finishes } = shift;
  const [finish] = finishes;
  const position = finishes.find((tap) => tap.fix && toMs(tap.at) - toMs(finish.at) <= TOLERANCE)?.fix;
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
    note: joinNotes([...lastSayOfEach(taps, 'note'), ...finishes].map((tap) => tap.note)),
    flags: setFlags(flags, { second_finish: shift.disputed || breakTaken.disputed }),
  };
};

const asTwin = (twin, shift) => ({
  ...twin,
  twin_of: shift.id,
  status: 'rejected',
  rejected_reason: TWIN_REASON,
  dismissed: true,
  out_at: shift.out_at > twin.in_at ? shift.out_at : null,
  break_minutes: 0,
  flags: setFlags(twin.flags, { second_finish: false }),
});

// Typed times never stop a running shift: both stand, and are flagged as overlapping.
const covers = (other, entry) =>
  startsInside(entry, other) && !other.missed && !(other.edited && entry.status === 'open');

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
 * Returns the `entries` in start order, and the `shifts` that they make.
 * Entries that had ended by `since` are there as evidence only: what else bears on them may not be among these.
 */
export const settle = (unsettled, since = '') => {
  const stored = byId(unsettled);
  const isInReach = ({ id }) => (stored.get(id).out_at ?? stored.get(id).in_at) >= since;
  const shifts = joinTaps(unsettled);
  const breaks = breaksOf(shifts);
  const joined = shifts.flatMap((shift) => {
    const entry = hasFinalTimes(shift.entry) ? shift.entry : fromTaps(shift, breaks.get(shift));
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
  const finish = (entry) => ({
    ...entry,
    work_date: londonDate(entry.in_at),
    minutes: workedMinutes(entry),
    flags: setFlags(entry.flags, {
      duplicate:
        Boolean(entry.twin_of) ||
        (!entry.out_at && entry.status === 'rejected' && entry.rejected_reason === DUPLICATE_REASON),
      overlap: overlapping.has(entry.id),
      ...(entry.status !== 'approved' && lengthFlags(entry)),
    }),
  });
  return { entries: entries.map(finish), shifts };
};
