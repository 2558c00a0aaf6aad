// Clock writes as outbox items. `label` is what the phone needs in order to show an entry that the server has not seen.
import { pick } from '../../../../rules/basics/collections.js';
import { nowInstant } from '../../../../rules/basics/time.js';

const LABEL = ['user_id', 'user_name', 'site_address', 'activity', 'gang_id'];

const IN_RECEIPT = [
  ...['id', 'user_id', 'job_id', 'activity', 'gang_id', 'work_date', 'in_at', 'out_at', 'break_minutes', 'minutes'],
  ...['status', 'flags', 'version', 'note', 'cost_pence', 'rejected_reason', 'dismissed'],
];

export const isClockItem = (item) => item.kind === 'clock_in' || item.kind === 'clock_out';

/** Also a missed shift, when the tap has `out_at`. */
export const clockInItem = (tap, label) => ({
  id: `in ${tap.id}`,
  kind: 'clock_in',
  lane: `clock ${label.user_id}`,
  entry_id: tap.id,
  path: '/clock-entries',
  body: { ...tap, user_id: label.user_id },
  label: pick(label, LABEL),
});

export const clockOutItem = (entry, tap) => ({
  id: `out ${entry.id} ${tap.out_at}`,
  kind: 'clock_out',
  lane: `clock ${entry.user_id}`,
  needs: `in ${entry.id}`,
  entry_id: entry.id,
  path: `/clock-entries/${entry.id}/clock-out`,
  body: tap,
  label: pick(entry, LABEL),
});

export const fixFor = (item, fix) => {
  if (!fix) return {};
  return item.kind === 'clock_in'
    ? { in_lat: fix.lat, in_lng: fix.lng, in_accuracy_m: fix.accuracy }
    : { out_lat: fix.lat, out_lng: fix.lng };
};

/** `post(path, body)` resolves with the API's reply. Returns the receipt. */
export const sendClockItem = async (item, post, now = nowInstant) => {
  const { data } = await post(item.path, { ...item.body, sent_at: now() });
  return { ...item.label, ...pick(data, IN_RECEIPT) };
};
