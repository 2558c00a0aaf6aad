// Who may clock whom, and where. `person` is a user with their `memberships`, their gangs' `assignments` and their `entries`.
import { forbidden, invalid, notFound, Refusal } from '../basics/refusal.js';
import { inChargeOf, isOffice } from '../basics/roles.js';
import { toMs } from '../basics/time.js';
import { gangsFor } from '../rota/gangs.js';
import { finishEntry, startEntry } from './taps.js';

const checkStillEmployed = (person, instant) => {
  if (!person.active && toMs(instant) > toMs(person.left_at))
    throw forbidden(`${person.name} had left the company by then.`);
};

const checkMayClock = (actor, person) => {
  if (actor.id !== person.id && !actor.active)
    throw forbidden('You have left this company, so only your own hours can be sent.');
};

const placeTap = (tap, { actor, company, person, job }) => {
  const mayClockIn = (gangId) => actor.id === person.id || inChargeOf(actor, gangId);
  const [homeGang = null] = gangsFor(person, null, tap.in_at).filter(mayClockIn);
  if (!homeGang && !mayClockIn(null))
    throw forbidden('You can clock only yourself and the people in a gang that you lead.');

  const jobExists = job && !job.deleted;
  const [gangId] = jobExists ? gangsFor(person, job.id, tap.in_at).filter(mayClockIn) : [];
  if (gangId) return { job, gang_id: gangId, unassigned: false };
  if (tap.activity && company.activities_enabled) return { job: null, gang_id: homeGang, unassigned: false };
  if (tap.out_at) return { job: jobExists ? job : null, gang_id: homeGang, unassigned: true };

  if (tap.activity) throw invalid('Your company has not turned on Yard and Travel time.');
  if (!jobExists) throw new Refusal(404, 'not_found', 'That job has been deleted.');
  if (!isOffice(actor))
    throw invalid(
      `${actor.id === person.id ? 'Your' : `${person.name}’s`} gang was not assigned to that job on that day.`,
    );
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
  checkMayClock(actor, person);
  const existing = person.entries.find((entry) => entry.id === tap.id);
  if (existing && existing.clocked_by !== actor.id) throw forbidden('That entry was sent by someone else.');
  if (existing) return [];
  if (tap.job_id && !job) throw notFound('job');
  const placement = placeTap(tap, context);
  checkStillEmployed(person, tap.out_at ?? tap.in_at);
  return [startEntry(tap, { actor, placement, now })];
};

export const clockOut = (entry, tap, { actor, person, now }) => {
  checkMayClock(actor, person);
  if (![entry.user_id, entry.clocked_by].includes(actor.id) && !inChargeOf(actor, entry.gang_id))
    throw forbidden('That entry is not yours to clock out.');
  checkStillEmployed(actor, tap.out_at);
  const step = finishEntry(entry, tap, { actor, now });
  return step ? [step] : [];
};
