import { byId, groupBy, pick } from '../../../../rules/basics/collections.js';
import { refusalOf } from '../../../../rules/basics/refusal.js';
import { MINUTE, toMs } from '../../../../rules/basics/time.js';
import { settle } from '../../../../rules/hours/settle.js';
import { startsInside } from '../../../../rules/hours/shifts.js';
import { finishEntry, startEntry } from '../../../../rules/hours/taps.js';
import { isClockItem } from './clockItems.js';

// The phone cannot know all that the server will check, so it runs the same rules with what it has.
const contextOf = (item) => ({
  actor: { id: item.label.user_id, active: true },
  placement: { job: item.body.job_id && { id: item.body.job_id }, gang_id: item.label.gang_id },
  now: item.body.out_at ?? item.body.in_at,
});

const applyItem = (entry, item) => {
  const refused = item.state === 'refused';
  let after = entry;
  if (item.kind === 'clock_in') {
    refusalOf(
      () => (after ??= { ...startEntry(item.body, contextOf(item)).entry, ...item.label, flags: [], version: 0 }),
    );
    return after && { ...after, pending: !refused, not_accepted: refused };
  }
  // A refused clock-out leaves an accepted entry open, as the office sees it.
  if (!entry || (refused && !entry.not_accepted)) return entry;
  refusalOf(() => (after = finishEntry({ ...entry, finish_taps: [] }, item.body, contextOf(item)).entry));
  return { ...after, pending: !refused };
};

// The entry that made an old clock-in a duplicate may not be on this phone, so the server's word on that stands.
const isKnownDuplicate = (entry) => entry.status === 'rejected' && !entry.out_at;

const settled = (entries) => {
  const outcomes = byId(settle(entries.filter((entry) => !isKnownDuplicate(entry))));
  return entries.map((entry) => ({
    ...entry,
    ...pick(outcomes.get(entry.id) ?? {}, ['status', 'minutes', 'work_date']),
  }));
};

/**
 * Entries as this phone knows them: the server's, then what it has sent since they were fetched (`sentBefore` counts the sends
 * until then), then its unsent taps, marked `pending` or `not_accepted`.
 */
export const withLocalTaps = (entries, sentBefore, { items, receipts }) => {
  const known = byId(entries);
  const touched = new Set();
  for (const { number, entry } of receipts) {
    if (number <= sentBefore || known.get(entry.id)?.version >= entry.version) continue;
    known.set(entry.id, { ...known.get(entry.id), ...entry });
    touched.add(entry.user_id);
  }
  for (const item of items.filter(isClockItem)) {
    const entry = applyItem(known.get(item.entry_id), item);
    if (entry) known.set(entry.id, entry);
    touched.add(item.label.user_id);
  }
  return [...groupBy(known.values(), (entry) => (entry.not_accepted ? entry.id : entry.user_id)).values()].flatMap(
    (own) => (touched.has(own[0].user_id) ? settled(own) : own),
  );
};

const CLOCK_DIFFERENCE = 10 * MINUTE;

/**
 * Of one person's entries, in start order, the one that a clock-out should finish. That is the open one; or else a last clock-in that is a
 * duplicate only because another phone's clock, or a typed time, put the finish before it a little late. Its clock-out is still taken.
 */
export const runningEntry = (entries, now) => {
  const open = entries.filter((entry) => entry.status === 'open');
  if (open.length) return open.find((entry) => !entry.not_accepted) ?? open[0];
  const last = entries[entries.length - 1];
  if (!last || last.out_at || last.dismissed) return undefined;
  const covering = entries.filter((entry) => entry.out_at && entry.status !== 'rejected' && startsInside(last, entry));
  const barelyCovers = (entry) =>
    toMs(entry.out_at) > now ||
    (toMs(entry.out_at) - toMs(last.in_at) < CLOCK_DIFFERENCE &&
      toMs(last.in_at) - toMs(entry.in_at) > CLOCK_DIFFERENCE);
  return covering.length && covering.every(barelyCovers) ? last : undefined;
};
