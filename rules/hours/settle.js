import { byId, pick, sortBy } from '../basics/collections.js';
import { LONG_SHIFT, setFlags } from './flags.js';
import { labourCost, rateOn } from '../basics/money.js';
import { overlap, paidMinutes, startsInside } from './shifts.js';
import { londonDate, toMs } from '../basics/time.js';

const DUPLICATE_REASON = 'There was already a clock-in covering this time.';

/** The fields that an audit event records. A change to any of them raises the entry's version. */
export const AUDITED_FIELDS = [
  ...['status', 'in_at', 'out_at', 'break_minutes', 'minutes', 'work_date', 'job_id', 'activity', 'gang_id', 'note'],
  ...['flags', 'rejected_reason', 'dismissed', 'late_tap', 'rate_pence', 'cost_pence'],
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

/** Works out all that follows from one person's entries: which is open, the flags that are facts, minutes and pay. */
export const settle = (unsettled, rates) => {
  const entries = settleUnfinished(unsettled);
  const overlapping = overlappingIds(entries);
  return entries.map((entry) => {
    const workDate = londonDate(entry.in_at);
    const minutes = paidMinutes(entry);
    const rate = rateOn(rates, workDate);
    return {
      ...entry,
      work_date: workDate,
      minutes,
      rate_pence: rate,
      cost_pence: minutes === null || rate === null ? null : labourCost(minutes, rate),
      flags: setFlags(entry.flags, {
        duplicate: !entry.out_at && entry.status === 'rejected',
        overlap: overlapping.has(entry.id),
        over_16h: Boolean(entry.out_at) && toMs(entry.out_at) - toMs(entry.in_at) > LONG_SHIFT,
        no_rate: rate === null,
      }),
    };
  });
};

const differs = (before, after) => AUDITED_FIELDS.some((field) => String(before[field]) !== String(after[field]));

const knockOnAction = (before, after) => {
  if (before.status !== after.status) return after.status === 'open' ? 'reopened' : 'marked_duplicate';
  return before.rate_pence === after.rate_pence ? 'flags_changed' : 'repriced';
};

/**
 * Applies steps ({ entry, action, reason?, detail? }) to one person's entries and settles them.
 * Returns a change ({ before, after, action, reason, detail }) for each step, and for every other entry that it touched.
 */
export const changesFrom = (entries, steps, rates) => {
  const previous = byId(entries);
  const stepFor = new Map(steps.map((step) => [step.entry.id, step]));
  const current = byId([...entries, ...steps.map((step) => step.entry)]);
  return settle([...current.values()], rates).flatMap((entry) => {
    const before = previous.get(entry.id) ?? null;
    const step = stepFor.get(entry.id);
    if (!step && !differs(before, entry)) return [];
    const after = { ...entry, version: (before?.version ?? 0) + 1 };
    return [
      {
        before,
        after,
        action: step?.action ?? knockOnAction(before, after),
        reason: step?.reason ?? null,
        detail: step?.detail ?? null,
      },
    ];
  });
};

export const auditedValues = (entry) => entry && pick(entry, [...AUDITED_FIELDS, 'version']);
