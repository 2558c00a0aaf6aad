// Clock writes as outbox items. `label` is what the phone needs in order to show an entry that the server has not seen.
import { pick } from '../../../../rules/basics/collections.js';
import { nowInstant } from '../../../../rules/basics/time.js';

const KINDS = ['clock_in', 'clock_out', 'break', 'note'];

const LABEL = [
  'user_id',
  'user_name',
  'site_address',
  'site_name',
  'activity',
  'place_words',
  'gang_id',
  'night_visit',
];

const IN_RECEIPT = [
  ...['id', 'user_id', 'job_id', 'activity', 'gang_id', 'work_date', 'in_at', 'out_at', 'break_minutes', 'minutes'],
  ...['status', 'flags', 'version', 'note', 'rejected_reason', 'dismissed', 'twin_of', 'missed', 'night_visit'],
];

export const isClockItem = (item) => KINDS.includes(item.kind);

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

const itemOn = (entry, { id, kind, route, body }) => ({
  id,
  kind,
  lane: `clock ${entry.user_id}`,
  needs: `in ${entry.id}`,
  entry_id: entry.id,
  path: `/clock-entries/${entry.id}/${route}`,
  body,
  label: pick(entry, LABEL),
});

export const clockOutItem = (entry, tap) =>
  itemOn(entry, {
    id: `out ${entry.id} ${tap.out_at} ${tap.day_break_minutes ?? 0}`,
    kind: 'clock_out',
    route: 'clock-out',
    body: tap,
  });

/** `kind` is 'break' or 'note'. The tap's `at` says which of two is the later, however they arrive. */
export const choiceItem = (entry, kind, tap) =>
  itemOn(entry, { id: `${kind} ${entry.id} ${tap.at}`, kind, route: kind, body: tap });

export const positionFor = (item, position) => {
  if (!position) return {};
  if (item.kind === 'clock_in') return { in_lat: position.lat, in_lng: position.lng, in_accuracy_m: position.accuracy };
  return { out_lat: position.lat, out_lng: position.lng };
};

/** `post(path, body)` resolves with the API's reply. Returns the receipt, with the person's `others` that the tap bears on. */
export const sendClockItem = async (item, post, now = nowInstant) => {
  const { data } = await post(item.path, { ...item.body, sent_at: now() });
  const others = data.others?.map((other) => ({ ...pick(item.label, ['user_name']), ...pick(other, IN_RECEIPT) }));
  return { ...item.label, ...pick(data, IN_RECEIPT), ...(others && { others }) };
};
