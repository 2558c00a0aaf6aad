// Turns steps into the changes to store: one for each step, and one for every other entry that settling touched.
import { byId, pick, sum, unique } from '../basics/collections.js';
import { londonDate, toMs } from '../basics/time.js';
import { lacksRate, termsOn } from '../pay/terms.js';
import { fillTheDay } from '../rota/absences.js';
import { isException, raiseFlags, setFlags } from './flags.js';
import { joinNotes, settle } from './settle.js';
import { hasFinalTimes } from './shifts.js';
import { TOLERANCE } from './taps.js';

/** The fields that an audit event records. A change to any of them raises the entry's version. */
export const AUDITED_FIELDS = [
  ...['status', 'in_at', 'out_at', 'break_minutes', 'minutes', 'work_date', 'job_id', 'activity', 'gang_id', 'note'],
  ...['flags', 'rejected_reason', 'dismissed', 'late_tap', 'break_waived', 'twin_of'],
];

const IN_EVENTS = [...AUDITED_FIELDS, 'version', 'rate_pence', 'cost_pence'];

export const auditedValues = (entry) => entry && pick(entry, IN_EVENTS);

const differs = (before, after) => AUDITED_FIELDS.some((field) => String(before[field]) !== String(after[field]));

const withDayFlags = (entry, { terms, absencesOn }) => {
  const date = londonDate(entry.in_at);
  const absent = fillTheDay(absencesOn(date).filter((absence) => absence.kind !== 'weather'));
  return { ...entry, flags: setFlags(entry.flags, { no_rate: lacksRate(termsOn(terms, date)), absent }) };
};

const isFarApart = (a, b) => !a || Math.abs(toMs(a) - toMs(b)) > TOLERANCE;

/** What a tap does to a shift that has been edited or decided: it changes no time, but is pointed out if it disagrees. */
const afterLateTap = (shift, tap, entries) => {
  const breaksThatDay = sum(
    entries.filter((entry) => entry.work_date === shift.work_date && !entry.dismissed),
    (entry) => entry.break_minutes,
  );
  const otherFinish = tap.kind === 'finish' && isFarApart(shift.out_at, tap.at);
  const otherStart = tap.kind === 'start' && tap.at < shift.in_at && isFarApart(shift.in_at, tap.at);
  const otherBreak =
    (tap.break_minutes ?? shift.break_minutes) !== shift.break_minutes || tap.day_break_minutes > breaksThatDay;
  const flags = unique([...shift.flags, ...(tap.flags ?? [])]);
  return {
    ...shift,
    note: joinNotes([shift.note, tap.note]),
    late_tap: shift.late_tap || otherFinish || otherStart || otherBreak,
    flags: raiseFlags(flags, { second_finish: otherFinish && Boolean(shift.out_at) }),
  };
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

/** Whether other entries of the day must be loaded in order to settle this one. */
const isShared = (entry) =>
  entry.clocked_by !== entry.user_id || entry.taps.some((tap) => tap.by !== entry.user_id || tap.day_break_minutes);

const changeOf = (before, entry, step, detail = null) => ({
  before,
  after: { ...entry, version: (before?.version ?? 0) + 1, needs_look: isException(entry), shared: isShared(entry) },
  action: step?.action ?? knockOnAction(before, entry),
  reason: step?.reason ?? null,
  detail,
});

/**
 * `person` has their `entries`, `terms` and `absencesOn(date)`, and `since`, from when those entries are complete.
 * A step is { entry, action, reason?, detail?, tap? }. A change is { before, after, action, reason, detail }.
 */
export const changesFrom = (person, steps) => {
  if (!steps.length) return [];
  const previous = byId(person.entries);
  const stepped = byId([...person.entries, ...steps.map((step) => withDayFlags(step.entry, person))]);
  const { entries, shifts } = settle([...stepped.values()], person.since);
  const settled = byId(entries);

  const details = new Map(steps.map((step) => [step.entry.id, step.detail]));
  for (const step of steps) {
    const { tap, shift } = landingOf(step, shifts);
    if (!shift) continue;
    const { id } = shift.entry;
    if (hasFinalTimes(shift.entry)) settled.set(id, afterLateTap(settled.get(id), tap, entries));
    const stands = !hasFinalTimes(shift.entry) && shift.finishes[0] === tap;
    const detail =
      tap.kind === 'start' ? { in_at: tap.at } : { ...step.detail, ...(tap.kind === 'finish' && { stands }) };
    details.set(step.entry.id, detail).set(id, detail);
  }

  const stepFor = new Map(steps.map((step) => [step.entry.id, step]));
  return [...settled.values()].flatMap((entry) => {
    const [before = null, step] = [previous.get(entry.id), stepFor.get(entry.id)];
    return step || differs(before, entry) ? changeOf(before, entry, step, details.get(entry.id)) : [];
  });
};

/** The change, if any, that new terms or absences make to an entry's flags. */
export const reflagged = (entry, person) => {
  const flagged = withDayFlags(entry, person);
  return differs(entry, flagged) ? changeOf(entry, flagged) : null;
};
