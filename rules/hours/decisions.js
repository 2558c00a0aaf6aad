// Approving, rejecting, editing and dismissing. Screens ask `may`, so they offer exactly what the server accepts.
import { pick } from '../basics/collections.js';
import { forbidden, invalid, refusalOf, stale } from '../basics/refusal.js';
import { inChargeOf, isAdmin, isOffice } from '../basics/roles.js';
import { londonDate } from '../basics/time.js';
import { gangsFor } from '../rota/gangs.js';
import { setFlags } from './flags.js';
import { checkTimes, needsCorrecting, overlap } from './shifts.js';
import { isSkewed, measureFromSite } from './taps.js';

const isCorrection = (actor, entry) => entry.user_id === actor.id && entry.status === 'rejected';

const checkApprover = (actor, entry) => {
  if (entry.user_id === actor.id && !isAdmin(actor)) throw forbidden('Someone else has to check your own hours.');
  if (!inChargeOf(actor, entry.gang_id)) throw forbidden('Only the gang’s supervisor or the office can do that.');
};

const checkVersion = (entry, version) => {
  if (entry.version !== version) throw stale('This entry has changed since you opened it. Check it again.');
};

const checkSubmitted = (entry) => {
  if (entry.status !== 'submitted')
    throw invalid(entry.status === 'open' ? 'This entry has no finish yet.' : `This entry is already ${entry.status}.`);
};

const CHECKS = {
  approve: (actor, entry, version) => {
    checkApprover(actor, entry);
    checkVersion(entry, version);
    checkSubmitted(entry);
    if (entry.flags.includes('unassigned') && !isOffice(actor))
      throw forbidden('Only the office can approve hours on a job that was not assigned.');
  },
  reject: (actor, entry, version) => {
    checkApprover(actor, entry);
    checkVersion(entry, version);
    checkSubmitted(entry);
  },
  edit: (actor, entry, version) => {
    if (!isCorrection(actor, entry)) checkApprover(actor, entry);
    if (entry.status === 'approved' && !isAdmin(actor))
      throw forbidden('Approved hours are locked. Only an admin can change them.');
    checkVersion(entry, version);
  },
  dismiss: (actor, entry, version) => {
    if (!isCorrection(actor, entry) || entry.late_tap) checkApprover(actor, entry);
    checkVersion(entry, version);
    if (!needsCorrecting(entry) && !entry.late_tap) throw invalid('There is nothing to dismiss on this entry.');
  },
};

export const may = (action, actor, entry) => !refusalOf(() => CHECKS[action](actor, entry, entry.version));

const checkNotPaidTwice = (entry, person) => {
  if (person.entries.some((other) => other.id !== entry.id && other.status === 'approved' && overlap(entry, other)))
    throw invalid('These hours overlap hours that are already approved. Change the times or reject this entry.');
};

const step = (action, entry, { actor, reason }) => ({
  action,
  reason,
  detail: entry.user_id === actor.id ? { own_hours: true } : null,
  entry: { ...entry, checked: true, late_tap: false },
});

export const approve = (entry, { version, job_id: jobId }, { actor, person }) => {
  CHECKS.approve(actor, entry, version);
  const needsJob = !entry.job_id && !entry.activity;
  if (needsJob && !jobId) throw invalid('Choose the job that these hours were worked on.', 'job_id');
  checkNotPaidTwice(entry, person);
  return step('approved', { ...entry, status: 'approved', job_id: needsJob ? jobId : entry.job_id }, { actor });
};

export const reject = (entry, { version, reason }, { actor }) => {
  CHECKS.reject(actor, entry, version);
  return step('rejected', { ...entry, status: 'rejected', rejected_reason: reason }, { actor, reason });
};

/** Sets a rejection aside, or marks a late clock-out as seen. */
export const dismiss = (entry, { version }, { actor }) => {
  CHECKS.dismiss(actor, entry, version);
  return step(
    entry.late_tap ? 'late_tap_seen' : 'dismissed',
    { ...entry, dismissed: entry.dismissed || !entry.late_tap },
    { actor },
  );
};

const placeAgain = (entry, person) => {
  const gangIds = gangsFor(person, entry.job_id, entry.in_at);
  return {
    ...entry,
    activity: null,
    gang_id: gangIds.includes(entry.gang_id) ? entry.gang_id : (gangIds[0] ?? entry.gang_id),
    flags: setFlags(entry.flags, { unassigned: !gangIds.length }),
  };
};

export const edit = (entry, change, { actor, person, job, now }) => {
  CHECKS.edit(actor, entry, change.version);
  let edited = {
    ...entry,
    ...pick(change, ['in_at', 'out_at', 'break_minutes', 'job_id']),
    dismissed: false,
    rejected_reason: null,
  };
  if (entry.status === 'rejected' && !edited.out_at)
    throw invalid('Give a finish time to send this entry again.', 'out_at');
  checkTimes(edited);
  if (entry.status === 'approved') checkNotPaidTwice(edited, person);
  else if (edited.out_at) edited.status = 'submitted';

  const moved = edited.job_id !== entry.job_id || londonDate(edited.in_at) !== entry.work_date;
  if (edited.job_id && moved) edited = placeAgain(edited, person);
  if (edited.job_id !== entry.job_id) edited = measureFromSite(edited, job);
  const retimed = ['in_at', 'out_at', 'break_minutes'].some((field) => edited[field] !== entry[field]);
  // Even unchanged: hours that were rejected must not slip through with the clean ones.
  if (isCorrection(actor, entry)) edited.flags = setFlags(edited.flags, { claimed: true });
  if (retimed && isSkewed(edited, now)) edited.flags = setFlags(edited.flags, { clock_skew: true });
  return step('edited', { ...edited, edited: entry.edited || retimed || moved }, { actor, reason: change.reason });
};
