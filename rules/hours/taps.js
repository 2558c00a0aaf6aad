// What a clock-in, a missed shift and a clock-out do to an entry. The phone, the server and the test stand-in all use these.
import { metresBetween } from '../basics/distance.js';
import { MINUTE, minuteOf, toMs } from '../basics/time.js';
import { raiseFlags, setFlags } from './flags.js';
import { checkTimes } from './shifts.js';

const TOLERANCE = 5 * MINUTE;
const SITE_RADIUS_M = 300;

/** Whether the sender's clock was out, or a time has not happened yet. */
export const isSkewed = (tap, now) =>
  (Boolean(tap.sent_at) && Math.abs(toMs(tap.sent_at) - toMs(now)) > TOLERANCE) ||
  [tap.in_at, tap.out_at].some((instant) => instant && toMs(instant) - toMs(now) > TOLERANCE);

const hasFix = (lat, lng) => typeof lat === 'number' && typeof lng === 'number';

/** How far an entry's clock-in fix was from a job's pin, and whether that is too far. */
export const measureFromSite = (entry, job) => {
  const known = hasFix(entry.in_lat, entry.in_lng) && hasFix(job?.site_lat, job?.site_lng);
  const distance = known
    ? metresBetween({ lat: entry.in_lat, lng: entry.in_lng }, { lat: job.site_lat, lng: job.site_lng })
    : null;
  return {
    ...entry,
    distance_m: distance,
    flags: setFlags(entry.flags, { far_from_site: distance > SITE_RADIUS_M + (entry.in_accuracy_m ?? 0) }),
  };
};

/** `placement` is { job, gang_id, unassigned }, as `placeTap` found it. Returns a step for `changesFrom`. */
export const startEntry = (tap, { actor, placement, now }) => {
  const { job } = placement;
  const userId = tap.user_id ?? actor.id;
  const fix = userId === actor.id && hasFix(tap.in_lat, tap.in_lng) ? { lat: tap.in_lat, lng: tap.in_lng } : null;
  const entry = {
    id: tap.id,
    user_id: userId,
    job_id: job?.id ?? null,
    activity: tap.activity ?? null,
    gang_id: placement.gang_id,
    in_at: tap.in_at,
    out_at: tap.out_at ?? null,
    break_minutes: (tap.out_at && tap.break_minutes) || 0,
    in_lat: fix?.lat ?? null,
    in_lng: fix?.lng ?? null,
    in_accuracy_m: (fix && tap.in_accuracy_m) ?? null,
    out_lat: null,
    out_lng: null,
    note: tap.note ?? null,
    reason: tap.reason ?? null,
    status: tap.out_at ? 'submitted' : 'open',
    rejected_reason: null,
    finish_taps: [],
    checked: false,
    edited: false,
    start_edited: false,
    break_waived: false,
    dismissed: false,
    late_tap: false,
    clocked_by: actor.id,
    received_at: now,
    flags: setFlags([], {
      no_location: !fix,
      clock_skew: isSkewed(tap, now),
      claimed: Boolean(tap.out_at) || !actor.active,
      unassigned: placement.unassigned,
    }),
  };
  checkTimes(entry);
  return { entry: measureFromSite(entry, job), action: tap.out_at ? 'claimed' : 'clocked_in', reason: tap.reason };
};

const withNote = (note, addition) =>
  !addition || note?.includes(addition) ? note : [note, addition].filter(Boolean).join('\n');

// Equal times go to the shorter break, so that the order of arrival never decides.
const beats = (finish, entry) =>
  (toMs(finish.out_at) - toMs(entry.out_at) || finish.break_minutes - entry.break_minutes) < 0;

const agrees = (finish, entry) =>
  Boolean(entry.out_at) &&
  minuteOf(finish.out_at) === minuteOf(entry.out_at) &&
  finish.break_minutes === entry.break_minutes;

/** Returns a step for `changesFrom`, or null when this very tap has been taken already. */
export const finishEntry = (entry, tap, { actor, now }) => {
  const tapKey = `${actor.id} ${tap.out_at} ${tap.break_minutes ?? 0}`;
  if (entry.finish_taps.includes(tapKey)) return null;

  // An unfinished entry has a break only if an approver gave it one, and that stands.
  const finish = {
    out_at: tap.out_at,
    break_minutes: (!entry.out_at && entry.break_minutes) || (tap.break_minutes ?? 0),
  };
  const frozen = entry.dismissed || (entry.checked && Boolean(entry.out_at));
  if (!frozen) checkTimes({ ...entry, ...finish });
  const stands = !frozen && (!entry.out_at || beats(finish, entry));
  const fix = entry.user_id === actor.id && hasFix(tap.out_lat, tap.out_lng);
  const finishes = [entry.out_at ?? finish.out_at, ...entry.finish_taps.map((key) => key.split(' ')[1])];
  // One of two different breaks would otherwise be dropped, and paid, with nobody told.
  const breaksDiffer = !frozen && Boolean(entry.out_at) && entry.break_minutes !== finish.break_minutes;
  const raised = {
    clock_skew: isSkewed(tap, now),
    claimed: tap.claimed || !actor.active,
    second_finish: breaksDiffer || finishes.some((other) => Math.abs(toMs(other) - toMs(finish.out_at)) > TOLERANCE),
  };
  return {
    action: !entry.out_at && stands ? 'clocked_out' : 'clocked_out_again',
    detail: { ...finish, stands },
    entry: {
      ...entry,
      ...(stands && {
        ...finish,
        status: 'submitted',
        rejected_reason: null,
        out_lat: fix ? tap.out_lat : null,
        out_lng: fix ? tap.out_lng : null,
      }),
      note: withNote(entry.note, tap.note),
      finish_taps: [...entry.finish_taps, tapKey],
      flags: raiseFlags(entry.flags, raised),
      late_tap: entry.late_tap || (frozen && !agrees(finish, entry)),
    },
  };
};
