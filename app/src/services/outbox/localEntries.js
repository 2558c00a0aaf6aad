import { byId, groupBy, pick } from '../../../../rules/collections.js';
import { settle } from '../../../../rules/settle.js';
import { isClockItem } from './clockItems.js';

const applyItem = (entry, { kind, body, label, state }) => {
  const refused = state === 'refused';
  if (kind === 'clock_in') {
    const fresh = {
      job_id: null,
      out_at: null,
      break_minutes: 0,
      flags: [],
      version: 0,
      status: body.out_at ? 'submitted' : 'open',
      ...label,
      ...body,
    };
    return { ...(entry ?? fresh), pending: !refused, not_accepted: refused };
  }
  // A refused clock-out leaves an accepted entry open, as the office sees it.
  if (!entry || (refused && !entry.not_accepted)) return entry;
  const finish = entry.out_at
    ? {}
    : { status: 'submitted', out_at: body.out_at, break_minutes: body.break_minutes ?? 0, note: body.note ?? entry.note };
  return { ...entry, ...finish, pending: !refused };
};

const settled = (entries) =>
  settle(entries, []).map((outcome, index) => ({ ...entries[index], ...pick(outcome, ['status', 'minutes', 'work_date']) }));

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
  return [...groupBy(known.values(), (entry) => (entry.not_accepted ? entry.id : entry.user_id)).values()].flatMap((own) =>
    touched.has(own[0].user_id) ? settled(own) : own,
  );
};
