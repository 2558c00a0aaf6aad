// Turns steps into the changes to store: one for each step, and one for every other entry that settling touched.
import { byId, pick } from '../basics/collections.js';
import { londonDate, toMs } from '../basics/time.js';
import { isOnPrice } from '../pay/prices.js';
import { countedHalvesOf } from '../pay/priceWork.js';
import { lacksRate, termsOn } from '../pay/terms.js';
import { fillTheDay } from '../rota/absences.js';
import { isException, setFlags } from './flags.js';
import { afterLateTap, driftIn } from './lateTaps.js';
import { settle } from './settle.js';
import { hasFinalTimes, totalMinutes } from './shifts.js';
import { FOLLOWS_ON_WITHIN } from './workDate.js';

/** The fields that an audit event records. A change to any of them raises the entry's version. */
export const AUDITED_FIELDS = [
  ...['status', 'in_at', 'out_at', 'break_minutes', 'minutes', 'work_date', 'job_id', 'activity', 'gang_id', 'note'],
  ...['flags', 'rejected_reason', 'dismissed', 'late_tap', 'break_waived', 'day_count', 'twin_of'],
];

const IN_EVENTS = [...AUDITED_FIELDS, 'version', 'rate_pence', 'cost_pence'];

export const auditedValues = (entry) => entry && pick(entry, IN_EVENTS);

const differs = (before, after) => AUDITED_FIELDS.some((field) => String(before[field]) !== String(after[field]));

const SHORTEST_DAY_MINUTES = 60;

/** Whether a day rate would be paid for under an hour, and no approver has counted the day. */
const isShortDay = (entry, { terms, prices = [], entries }) => {
  if (termsOn(terms, entry.work_date).basis !== 'day' || entry.status !== 'submitted') return false;
  const day = entries.filter(
    (each) => each.work_date === entry.work_date && each.status !== 'rejected' && !isOnPrice(each, prices),
  );
  const isUnsettled = day.every((each) => each.out_at) && countedHalvesOf(day) === undefined;
  return isUnsettled && !isOnPrice(entry, prices) && totalMinutes(day) < SHORTEST_DAY_MINUTES;
};

const withShortDay = (entry, person) => ({
  ...entry,
  flags: setFlags(entry.flags, { short_day: isShortDay(entry, person) }),
});

/** `person` has their `terms`, and `dayOn(date)` from the rota. */
const withDayFlags = (entry, { terms, dayOn }) => {
  const absent = fillTheDay(dayOn(entry.work_date).absences.filter((absence) => absence.kind !== 'weather'));
  return { ...entry, flags: setFlags(entry.flags, { no_rate: lacksRate(termsOn(terms, entry.work_date)), absent }) };
};

/** The tap that a step brings, and the shift that it ended up with. A clock-in matters only if it became a twin. */
const landingOf = ({ entry, tap }, shifts) => {
  if (tap)
    return { tap, shift: shifts.find((shift) => (tap.kind === 'finish' ? shift.finishes : shift.taps).includes(tap)) };
  const shift = entry.version === undefined && shifts.find(({ twins }) => twins.some((twin) => twin.id === entry.id));
  return { tap: { kind: 'start', at: entry.in_at, note: entry.note }, shift };
};

const knockOnAction = (before, after) => {
  if (after.twin_of !== before.twin_of) return after.twin_of ? 'joined' : 'parted';
  if (after.late_tap && !before.late_tap) return 'tapped_late';
  if (['out_at', 'break_minutes', 'note'].some((field) => before[field] !== after[field])) return 'followed_tap';
  if (before.status === after.status) return 'flags_changed';
  return after.status === 'open' ? 'reopened' : 'marked_duplicate';
};

const couldLeadPastMidnight = (entry) =>
  londonDate(toMs(entry.out_at ?? entry.in_at) + FOLLOWS_ON_WITHIN) > entry.work_date;

/** Whether the rest of its day must be loaded in order to settle this entry, or the next. */
const isShared = (entry) =>
  entry.clocked_by !== entry.user_id ||
  entry.taps.some((tap) => tap.by !== entry.user_id || tap.day_break_minutes) ||
  couldLeadPastMidnight(entry);

const changeOf = (before, entry, step, detail = null) => ({
  before,
  after: { ...entry, version: (before?.version ?? 0) + 1, needs_look: isException(entry), shared: isShared(entry) },
  action: step?.action ?? knockOnAction(before, entry),
  reason: step?.reason ?? null,
  detail,
});

/** The person's entries by id once `steps` have been settled, and the `details` for their audit events. */
const settleSteps = (person, steps) => {
  const stepped = byId([...person.entries, ...steps.map((step) => step.entry)]);
  const { entries, shifts, days } = settle([...stepped.values()], person.since);
  const [settled, details] = [byId(entries), new Map()];

  let landedOn;
  for (const step of steps) {
    const { tap, shift } = landingOf(step, shifts);
    if (!shift) continue;
    const { id } = shift.entry;
    const isFinal = hasFinalTimes(shift.entry);
    if (isFinal)
      landedOn = settled.set(id, afterLateTap(settled.get(id), { shift, tap, day: days.get(shift.date) })).get(id);
    const stands = !isFinal && shift.finishes[0] === tap;
    const detail =
      tap.kind === 'start' ? { in_at: tap.at } : { ...step.detail, ...(tap.kind === 'finish' && { stands }) };
    details.set(step.entry.id, detail).set(id, detail);
  }
  for (const { id } of driftIn(days, () => settle(person.entries, person.since).days, landedOn))
    settled.set(id, { ...settled.get(id), late_tap: true });
  return { settled, details };
};

/**
 * `person` has their `entries`, `terms`, `prices` and `dayOn(date)`, and `since`, from when those entries are complete.
 * A step is { entry, action, reason?, detail?, tap? }. A change is { before, after, action, reason, detail }.
 */
export const changesFrom = (person, steps) => {
  const previous = byId(person.entries);
  if (steps.every((step) => step.changesNothingElse))
    return steps.map((step) => changeOf(previous.get(step.entry.id), step.entry, step, step.detail));

  const { settled, details } = settleSteps(person, steps);
  const stepFor = new Map(steps.map((step) => [step.entry.id, step]));
  const afterwards = { ...person, entries: [...settled.values()] };
  return afterwards.entries.flatMap((each) => {
    const isInReach = each.status !== 'approved' && !(each.out_at < person.since);
    const entry = isInReach ? withShortDay(each, afterwards) : each;
    const [before = null, step] = [previous.get(entry.id), stepFor.get(entry.id)];
    if (!step && !differs(before, entry)) return [];
    return changeOf(before, withDayFlags(entry, person), step, details.get(entry.id) ?? step?.detail);
  });
};

/** The change, if any, that new terms or absences make to an entry's flags. */
export const reflagged = (entry, person) => {
  const flagged = withDayFlags(entry.status === 'approved' ? entry : withShortDay(entry, person), person);
  return differs(entry, flagged) ? changeOf(entry, flagged) : null;
};
