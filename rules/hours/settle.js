import { byId, pick, sortBy } from '../basics/collections.js';
import { londonDate, toMs } from '../basics/time.js';
import { lacksRate, termsOn } from '../pay/terms.js';
import { isException, LONG_SHIFT, setFlags } from './flags.js';
import { overlap, startsInside, workedMinutes } from './shifts.js';

const DUPLICATE_REASON = 'There was already a clock-in covering this time.';

/** The fields that an audit event records. A change to any of them raises the entry's version. */
export const AUDITED_FIELDS = [
  ...['status', 'in_at', 'out_at', 'break_minutes', 'minutes', 'work_date', 'job_id', 'activity', 'gang_id', 'note'],
  ...['flags', 'rejected_reason', 'dismissed', 'late_tap', 'break_waived'],
];

const settleUnfinished = (entries) => {
  const finished = entries.filter((entry) => entry.out_at && entry.status !== 'rejected');
  const inContention = (entry) => !entry.out_at && !entry.dismissed;
  const [open] = sortBy(
    entries.filter((entry) => inContention(entry) && !finished.some((other) => startsInside(entry, other))),
    (entry) => toMs(entry.in_at),
    (entry) => entry.id,
  );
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
  const end = (entry) => (entry.out_at ? toMs(entry.out_at) : Infinity);
  const standing = entries.filter((entry) => entry.status !== 'rejected');
  let longest = null;
  for (const entry of sortBy(standing, (each) => each.in_at)) {
    if (longest && overlap(longest, entry)) ids.add(longest.id).add(entry.id);
    if (!longest || end(entry) > end(longest)) longest = entry;
  }
  return ids;
};

/** Works out all that follows from one person's entries: which is open, their minutes, and the flags that they give each other. */
export const settle = (unsettled) => {
  const entries = settleUnfinished(unsettled);
  const overlapping = overlappingIds(entries);
  return entries.map((entry) => ({
    ...entry,
    work_date: londonDate(entry.in_at),
    minutes: workedMinutes(entry),
    flags: setFlags(entry.flags, {
      duplicate: !entry.out_at && entry.status === 'rejected',
      overlap: overlapping.has(entry.id),
      over_16h: Boolean(entry.out_at) && toMs(entry.out_at) - toMs(entry.in_at) > LONG_SHIFT,
    }),
  }));
};

/** The flags that come from the person's terms. */
const withDayFlags = (entry, { terms }) => ({
  ...entry,
  flags: setFlags(entry.flags, { no_rate: lacksRate(termsOn(terms, londonDate(entry.in_at))) }),
});

const differs = (before, after) => AUDITED_FIELDS.some((field) => String(before[field]) !== String(after[field]));

const knockOnAction = (before, after) => {
  if (before.status === after.status) return 'flags_changed';
  return after.status === 'open' ? 'reopened' : 'marked_duplicate';
};

const changeOf = (before, entry, step) => ({
  before,
  after: { ...entry, version: (before?.version ?? 0) + 1, needs_look: isException(entry) },
  action: step?.action ?? knockOnAction(before, entry),
  reason: step?.reason ?? null,
  detail: step?.detail ?? null,
});

/**
 * Applies steps ({ entry, action, reason?, detail? }) to one person's entries and settles them.
 * Returns a change ({ before, after, action, reason, detail }) for each step, and for every other entry that it touched.
 */
export const changesFrom = (person, steps) => {
  const previous = byId(person.entries);
  const stepFor = new Map(steps.map((step) => [step.entry.id, step]));
  const current = byId([...person.entries, ...steps.map((step) => withDayFlags(step.entry, person))]);
  return settle([...current.values()]).flatMap((entry) => {
    const [before = null, step] = [previous.get(entry.id), stepFor.get(entry.id)];
    return step || differs(before, entry) ? changeOf(before, entry, step) : [];
  });
};

/** The change, if any, that new terms or absences make to an entry's flags. */
export const reflagged = (entry, day) => {
  const flagged = withDayFlags(entry, day);
  return differs(entry, flagged) ? changeOf(entry, flagged) : null;
};

const IN_EVENTS = [...AUDITED_FIELDS, 'version', 'rate_pence', 'cost_pence'];

export const auditedValues = (entry) => entry && pick(entry, IN_EVENTS);
