// Who may clock whom, and where. `person` is a user with their `memberships`, `loans`, the `assignments` in question and their `entries`.
import { forbidden, invalid, notFound, Refusal } from '../basics/refusal.js';
import { inChargeOf, isOffice } from '../basics/roles.js';
import { dateWithin, inForceOn, londonDate, londonTime, toMs } from '../basics/time.js';
import { gangsFor, usedToLead, visitTo } from '../rota/gangs.js';
import { spellAt } from '../rota/spells.js';
import { isNightStart } from '../rota/visits.js';
import { chooseBreak, finishEntry, startEntry, writeNote } from './taps.js';

const checkStillEmployed = (person, instant) => {
  if (!person.active && toMs(instant) > toMs(person.left_at))
    throw forbidden(`${person.name} had left the company by then.`);
};

/** A supervisor's tap is judged by who led the gang when it was made. */
const mayTapIn = (gangId, instant, { actor, person, now }) => {
  if (actor.id === person.id || (actor.active && inChargeOf(actor, gangId))) return true;
  const gang = [...person.memberships, ...person.loans].find((spell) => spell.gang_id === gangId && spell.leads);
  return usedToLead(actor, gang, instant, now);
};

const notYours = (actor, message) =>
  forbidden(actor.active ? message : 'You have left this company, so only your own hours can be sent.');

/** What the plan says of a shift that starts at `instant`. A stop with no time of its own follows the gang's night start. */
export const planFor = ({ job, gang_id: gangId }, instant, { company, person }) => {
  const date = londonDate(instant);
  const startTime = job && visitTo(person.assignments, { gangId, jobId: job.id, date })?.start_time;
  const isOnNights = (visit) =>
    visit.gang_id === gangId && dateWithin(date, visit.from, visit.to) && isNightStart(visit.start_time);
  const followsNights = isNightStart(londonTime(instant)) && person.assignments.some(isOnNights);
  return {
    night_visit: startTime
      ? isNightStart(startTime)
      : followsNights || isNightStart(inForceOn(company.calendars, date).start_time),
    job_closed: Boolean(job && spellAt(job.closures ?? [], instant)),
  };
};

const placeTap = (tap, context) => {
  const { actor, company, person, job } = context;
  const mayClockIn = (gangId) => mayTapIn(gangId, tap.in_at, context);
  const [homeGang = null] = gangsFor(person, null, tap.in_at).filter(mayClockIn);
  if (!homeGang && !mayClockIn(null))
    throw notYours(actor, 'You can clock only yourself and the people in a gang that you lead.');

  const jobExists = job && !job.deleted;
  const [gangId] = jobExists ? gangsFor(person, job.id, tap.in_at).filter(mayClockIn) : [];
  if (gangId) return { job, gang_id: gangId, unassigned: false };
  if (tap.activity && company.activities_enabled) return { job: null, gang_id: homeGang, unassigned: false };
  if (tap.out_at) return { job: jobExists ? job : null, gang_id: homeGang, unassigned: true };

  if (tap.activity) throw invalid('Your company has not turned on Yard and Travel time.');
  if (!jobExists) throw new Refusal(404, 'not_found', 'That job has been deleted.');
  const whose = actor.id === person.id ? 'Your' : `${person.name}’s`;
  if (!isOffice(actor)) throw invalid(`${whose} gang was not assigned to that job on that day.`);
  if (!tap.reason)
    throw invalid(
      `${person.name} is not assigned to that job on that day. Give a reason to clock in anyway.`,
      'reason',
    );
  return { job, gang_id: homeGang, unassigned: false };
};

/** Returns the steps that a clock-in or missed shift makes: none for a replay. `job.deleted` marks a job that the company once had. */
export const clockIn = (tap, context) => {
  const { actor, person, job, now } = context;
  if (!person.id) throw notFound('person');
  const existing = person.entries.find((entry) => entry.id === tap.id);
  if (existing && existing.clocked_by !== actor.id) throw forbidden('That entry was sent by someone else.');
  if (existing) return [];
  if (tap.job_id && !job) throw notFound('job');
  const placed = placeTap(tap, context);
  for (const who of [person, actor]) checkStillEmployed(who, tap.out_at ?? tap.in_at);
  return [startEntry(tap, { actor, now, placement: { ...placed, ...planFor(placed, tap.in_at, context) } })];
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
