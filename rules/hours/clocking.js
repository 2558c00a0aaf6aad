// Who may clock whom, and where. Each rule is given a ledger: { actor, now, company, rota, job, person }.
import { unique } from '../basics/collections.js';
import { LIMITS } from '../basics/limits.js';
import { forbidden, invalid, notFound, Refusal } from '../basics/refusal.js';
import { inChargeOf, isOffice } from '../basics/roles.js';
import { DAY, londonDate, londonTime, toMs } from '../basics/time.js';
import { spellAt } from '../rota/spells.js';
import { isNightStart, placeIdOf } from '../rota/visits.js';
import { chooseBreak, finishEntry, startEntry, writeNote } from './taps.js';
import { lastNightAt, workDateAt } from './workDate.js';

const checkStillEmployed = (person, instant) => {
  if (!person.active && toMs(instant) > toMs(person.left_at))
    throw forbidden(`${person.name} had left the company by then.`);
};

/** A supervisor's tap is judged by who led the gang when it was made, for as long as a phone might have held it. */
const mayTapIn = (gangId, instant, { actor, person, rota, now }) => {
  if (actor.id === person.id || (actor.active && inChargeOf(actor, gangId))) return true;
  const lead = spellAt(rota.gangs.get(gangId)?.leads ?? [], instant);
  return lead?.user_id === actor.id && Boolean(lead.to) && toMs(now) - toMs(lead.to) < LIMITS.leaverDays * DAY;
};

const notYours = (actor, message) =>
  forbidden(actor.active ? message : 'You have left this company, so only your own hours can be sent.');

/**
 * Each { gang_id, date, visit } through which the person could be working at the start of `shift`, those booked at its place
 * first. The date is the one that the shift belongs to; failing that the calendar's, or last night's.
 */
export const waysToWork = (shift, { person, rota }) => {
  const { in_at: instant } = shift;
  const others = person.entries.filter((entry) => entry.id !== shift.id);
  const dates = unique([workDateAt(others, instant), londonDate(instant), lastNightAt(rota, person.id, instant)]);
  const ways = dates.filter(Boolean).flatMap((date) =>
    rota.gangsToClockIn(person.id, date, instant).map((gangId) => ({
      gang_id: gangId,
      date,
      visit: rota.bookingsOf(gangId, date).find((visit) => placeIdOf(visit) === placeIdOf(shift)),
    })),
  );
  return [...ways.filter((way) => way.visit), ...ways.filter((way) => !way.visit)];
};

/** What the plan says of a shift that starts at `instant`. A stop with no time of its own follows the day's night start. */
export const planFor = (way, instant, { person, rota, job }) => {
  const date = way?.date ?? londonDate(instant);
  const isAtNight = date < londonDate(instant) || isNightStart(londonTime(instant));
  const followsNight = isAtNight && rota.dayOf(person.id, date).is_night;
  return {
    gang_id: way?.gang_id ?? null,
    night_visit: way?.visit?.start_time
      ? isNightStart(way.visit.start_time)
      : followsNight || isNightStart(rota.startTimeOn(date)),
    job_closed: Boolean(spellAt(job?.closures ?? [], instant)),
  };
};

const placeTap = (tap, context) => {
  const { actor, company, person, job, rota } = context;
  const [way] = waysToWork(tap, context).filter((each) => mayTapIn(each.gang_id, tap.in_at, context));
  if (!way && !mayTapIn(null, tap.in_at, context))
    throw notYours(actor, 'You can clock only yourself and the people in a gang that you lead.');

  const jobExists = job && !job.deleted;
  const placed = { job: jobExists ? job : null, unassigned: false, ...planFor(way, tap.in_at, context) };
  if (way?.visit || (tap.activity && company.activities_enabled)) return placed;
  // A wet day's visits may have been pushed back while this tap was on its phone.
  const isRainedOff =
    way && jobExists && rota.gangAbsencesOf(way.gang_id, way.date).some(({ kind }) => kind === 'weather');
  if (tap.out_at || isRainedOff) return { ...placed, unassigned: true };

  if (tap.activity) throw invalid('Your company has not turned on Yard and Travel time.');
  if (!jobExists) throw new Refusal(404, 'not_found', 'That job has been deleted.');
  const whose = actor.id === person.id ? 'Your' : `${person.name}’s`;
  if (!isOffice(actor)) throw invalid(`${whose} gang was not assigned to that job on that day.`);
  if (!tap.reason)
    throw invalid(
      `${person.name} is not assigned to that job on that day. Give a reason to clock in anyway.`,
      'reason',
    );
  return placed;
};

/** Returns the steps that a clock-in or missed shift makes: none for a replay. `job.deleted` marks a job that the company once had. */
export const clockIn = (tap, context) => {
  const { actor, person, job, now } = context;
  if (!person.id) throw notFound('person');
  const existing = person.entries.find((entry) => entry.id === tap.id);
  if (existing && existing.clocked_by !== actor.id) throw forbidden('That entry was sent by someone else.');
  if (existing) return [];
  if (tap.job_id && !job) throw notFound('job');
  const placement = placeTap(tap, context);
  for (const who of [person, actor]) checkStillEmployed(who, tap.out_at ?? tap.in_at);
  return [startEntry(tap, { actor, now, placement })];
};

const onOpenShift = (rule, doing) => (entry, tap, context) => {
  const { actor, now } = context;
  const instant = tap.out_at ?? tap.at ?? now;
  const startedIt = actor.active && entry.clocked_by === actor.id;
  if (!startedIt && !mayTapIn(entry.gang_id, instant, context))
    throw notYours(actor, `That entry is not yours to ${doing}.`);
  checkStillEmployed(actor, instant);
  const step = rule(entry, tap, context);
  return step ? [step] : [];
};

export const clockOut = onOpenShift(finishEntry, 'clock out');

export const setBreak = onOpenShift(chooseBreak, 'change');

export const setNote = onOpenShift(writeNote, 'change');
