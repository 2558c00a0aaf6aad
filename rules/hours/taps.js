// What a tap does to an entry. An entry keeps its taps, and its finish, break and note are then worked out from them (see
// joinTaps.js), so the order in which phones sync decides nothing. The phone and the server both run these.
//
// A kept tap is { kind, by, at } and, by kind: a finish's break_minutes, day_break_minutes, note, fix (the position, as [lat, lng]) and flags;
// a break's break_minutes; a note's note.
import { pick } from '../basics/collections.js';
import { metresBetween } from '../basics/distance.js';
import { invalid } from '../basics/refusal.js';
import { MINUTE, toMs } from '../basics/time.js';
import { setFlags } from './flags.js';
import { checkTimes, hasFinalTimes } from './shifts.js';

export const TOLERANCE = 5 * MINUTE;

const SITE_RADIUS_M = 300;
const MOST_FINISHES = 10;
const MOST_VERSIONS = 200;

/** Whether the sender's clock was out, or a time has not happened yet. */
export const isSkewed = (tap, now) =>
  (Boolean(tap.sent_at) && Math.abs(toMs(tap.sent_at) - toMs(now)) > TOLERANCE) ||
  [tap.in_at, tap.out_at].some((instant) => instant && toMs(instant) - toMs(now) > TOLERANCE);

const hasPosition = (lat, lng) => typeof lat === 'number' && typeof lng === 'number';

/** How far an entry's clock-in position was from a job's pin, and whether that is too far. */
export const measureFromSite = (entry, job) => {
  const known = hasPosition(entry.in_lat, entry.in_lng) && hasPosition(job?.site_lat, job?.site_lng);
  const distance = known
    ? metresBetween({ lat: entry.in_lat, lng: entry.in_lng }, { lat: job.site_lat, lng: job.site_lng })
    : null;
  const tooFar = distance > SITE_RADIUS_M + (entry.in_accuracy_m ?? 0);
  return { ...entry, distance_m: distance, flags: setFlags(entry.flags, { far_from_site: tooFar }) };
};

const finishOf = (tap, actor, more) => ({
  kind: 'finish',
  by: actor.id,
  at: tap.out_at,
  ...(typeof tap.break_minutes === 'number' && { break_minutes: tap.break_minutes }),
  ...(tap.day_break_minutes > 0 && { day_break_minutes: tap.day_break_minutes }),
  ...more,
});

/** `placement` is { job, gang_id, unassigned, night_visit, job_closed }, as `placeTap` found it. Returns a step for `changesFrom`. */
export const startEntry = (tap, { actor, placement, now }) => {
  const { job } = placement;
  const userId = tap.user_id ?? actor.id;
  const missed = Boolean(tap.out_at);
  const position =
    userId === actor.id && hasPosition(tap.in_lat, tap.in_lng) ? { lat: tap.in_lat, lng: tap.in_lng } : null;
  const entry = {
    id: tap.id,
    user_id: userId,
    job_id: job?.id ?? null,
    activity: tap.activity ?? null,
    place_words: tap.place_words ?? null,
    gang_id: placement.gang_id,
    night_visit: Boolean(placement.night_visit),
    in_at: tap.in_at,
    out_at: tap.out_at ?? null,
    break_minutes: (missed && tap.break_minutes) || 0,
    in_lat: position?.lat ?? null,
    in_lng: position?.lng ?? null,
    in_accuracy_m: (position && tap.in_accuracy_m) ?? null,
    out_lat: null,
    out_lng: null,
    note: tap.note ?? null,
    reason: tap.reason ?? null,
    status: missed ? 'submitted' : 'open',
    rejected_reason: null,
    query: null,
    answer: null,
    taps: [
      ...(tap.note ? [{ kind: 'note', by: actor.id, at: tap.in_at, note: tap.note }] : []),
      ...(missed ? [finishOf(tap, actor)] : []),
    ],
    twin_of: null,
    missed,
    checked: false,
    edited: false,
    start_edited: false,
    break_waived: false,
    day_count: null,
    dismissed: false,
    late_tap: false,
    query_met: false,
    clocked_by: actor.id,
    received_at: now,
    flags: setFlags([], {
      no_location: !position,
      clock_skew: isSkewed(tap, now),
      claimed: missed || tap.claimed || !actor.active,
      unassigned: placement.unassigned,
      job_closed: placement.job_closed,
    }),
  };
  checkTimes(entry);
  return { entry: measureFromSite(entry, job), action: missed ? 'claimed' : 'clocked_in', reason: tap.reason };
};

const isSameFinish = (a, b) =>
  a.by === b.by &&
  a.at === b.at &&
  ['break_minutes', 'day_break_minutes'].every((field) => (a[field] ?? 0) === (b[field] ?? 0));

/** Returns a step for `changesFrom`, or null when this very tap has been taken already. */
export const finishEntry = (entry, tap, { actor, now }) => {
  const flags = setFlags([], { clock_skew: isSkewed(tap, now), claimed: tap.claimed || !actor.active });
  const finish = finishOf(tap, actor, {
    ...(tap.note && { note: tap.note }),
    ...(entry.user_id === actor.id && hasPosition(tap.out_lat, tap.out_lng) && { fix: [tap.out_lat, tap.out_lng] }),
    ...(flags.length > 0 && { flags }),
  });
  const earlier = entry.taps.filter((other) => other.kind === 'finish');
  if (earlier.some((other) => isSameFinish(other, finish))) return null;
  if (earlier.length >= MOST_FINISHES)
    throw invalid(`This shift has been clocked out ${MOST_FINISHES} times. Ask an approver to edit it.`);
  if (!hasFinalTimes(entry))
    checkTimes({ in_at: entry.in_at, out_at: tap.out_at, break_minutes: tap.break_minutes ?? 0 });

  const isFirst = !earlier.length && !hasFinalTimes(entry) && (!entry.out_at || Boolean(entry.twin_of));
  return {
    action: isFirst ? 'clocked_out' : 'clocked_out_again',
    detail: { out_at: tap.out_at, ...pick(finish, ['break_minutes', 'day_break_minutes']) },
    tap: finish,
    entry: { ...entry, taps: [...entry.taps, finish] },
  };
};

// Each person has one say. One from before their last is a repeat, or was overtaken on its way.
const choosing =
  (kind, field, action) =>
  (entry, tap, { actor, now }) => {
    const chosen = { kind, by: actor.id, at: tap.at ?? now, [field]: tap[field] ?? null };
    const last = entry.taps.find((other) => other.kind === kind && other.by === actor.id);
    if (last && (last.at > chosen.at || (last[field] === chosen[field] && (!tap.at || last.at === chosen.at))))
      return null;
    if (entry.version >= MOST_VERSIONS)
      throw invalid('This shift has been changed too many times. Ask an approver to edit it.');
    const taps = [...entry.taps.filter((other) => other !== last), chosen];
    return { action, detail: pick(chosen, [field]), tap: chosen, entry: { ...entry, taps } };
  };

export const chooseBreak = choosing('break', 'break_minutes', 'break_chosen');

export const writeNote = choosing('note', 'note', 'noted');
