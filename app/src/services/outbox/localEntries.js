// The phone cannot know all that the server will check, so it runs the same rules on what it has.
import { byId, groupBy, pick } from '../../../../rules/basics/collections.js';
import { refusalOf } from '../../../../rules/basics/refusal.js';
import { MINUTE, toMs } from '../../../../rules/basics/time.js';
import { settle } from '../../../../rules/hours/settle.js';
import { startsInside } from '../../../../rules/hours/shifts.js';
import { chooseBreak, finishEntry, startEntry, writeNote } from '../../../../rules/hours/taps.js';
import { isClockItem } from './clockItems.js';

const THIS_PHONE = { id: 'this phone', active: true };

const RULES = { clock_out: finishEntry, break: chooseBreak, note: writeNote };

/** A finished entry is the server's last word. A running one goes on from its present break and note. */
const withTaps = (entry) => {
  const said = (kind, field) => (entry[field] ? [{ kind, by: THIS_PHONE.id, at: '', [field]: entry[field] }] : []);
  return {
    checked: Boolean(entry.out_at),
    taps: [...said('break', 'break_minutes'), ...said('note', 'note')],
    ...entry,
  };
};

const entryFrom = ({ body, label }) => {
  const placement = { job: body.job_id && { id: body.job_id }, ...label };
  // Its times are shown as they are, even if the server will refuse them.
  const { entry } = startEntry({ ...body, out_at: null }, { actor: THIS_PHONE, placement, now: body.in_at });
  const typed = body.out_at && {
    ...pick(body, ['out_at', 'break_minutes']),
    status: 'submitted',
    missed: true,
    checked: true,
  };
  return { ...entry, ...label, ...typed, flags: [] };
};

const applyItem = (entry, item) => {
  const refused = item.state === 'refused';
  if (item.kind === 'clock_in') return { ...(entry ?? entryFrom(item)), pending: !refused, not_accepted: refused };
  // A refused tap leaves an accepted entry as the office sees it.
  if (!entry || (refused && !entry.not_accepted)) return entry;
  let step = null;
  refusalOf(
    () =>
      (step = RULES[item.kind](withTaps(entry), item.body, {
        actor: THIS_PHONE,
        now: item.body.out_at ?? item.body.at,
      })),
  );
  return { ...(step?.entry ?? entry), pending: !refused };
};

// What made an entry a duplicate or a twin may not be on this phone, so the server's word on that stands.
const isSetAside = (entry) => entry.status === 'rejected' && (!entry.out_at || entry.dismissed) && !entry.taps?.length;

const SETTLED = ['status', 'out_at', 'break_minutes', 'minutes', 'work_date', 'note', 'dismissed', 'twin_of'];

const settled = (entries) => {
  const outcomes = byId(settle(entries.filter((entry) => !isSetAside(entry)).map(withTaps)).entries);
  const waitingTwins = new Set(
    entries.filter((entry) => entry.pending).map((entry) => outcomes.get(entry.id)?.twin_of),
  );
  return entries.map((entry) => ({
    ...entry,
    ...pick(outcomes.get(entry.id) ?? {}, SETTLED),
    ...(waitingTwins.has(entry.id) && { pending: true }),
  }));
};

/**
 * Entries as this phone knows them: the server's, then what it has sent since they were fetched (`sentBefore` counts the sends
 * until then), then its unsent taps, marked `pending` or `not_accepted`.
 */
export const withLocalTaps = (entries, sentBefore, { items, receipts }) => {
  const known = byId(entries);
  const touched = new Set();
  for (const { number, entry: receipt } of receipts) {
    if (number <= sentBefore) continue;
    for (const { others, ...entry } of [receipt, ...(receipt.others ?? [])]) {
      if (known.get(entry.id)?.version >= entry.version) continue;
      known.set(entry.id, { ...known.get(entry.id), ...entry });
      touched.add(entry.user_id);
    }
  }
  for (const item of items.filter(isClockItem)) {
    const tapped = known.get(item.entry_id);
    const entry = applyItem((item.kind !== 'clock_in' && known.get(tapped?.twin_of)) || tapped, item);
    if (entry) known.set(entry.id, entry);
    touched.add(item.label.user_id);
  }
  const groups = groupBy(known.values(), (entry) => (entry.not_accepted ? entry.id : entry.user_id));
  return [...groups.values()].flatMap((own) => (touched.has(own[0].user_id) ? settled(own) : own));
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
