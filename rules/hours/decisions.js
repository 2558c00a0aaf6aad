// What approvers and workers decide about an entry. Screens ask `may`, so they offer exactly what the server accepts.
import { pick } from '../basics/collections.js';
import { forbidden, invalid, refusalOf, stale } from '../basics/refusal.js';
import { inChargeOf, isAdmin, isOffice } from '../basics/roles.js';
import { DAY, londonDate, toMs } from '../basics/time.js';
import { gangsFor } from '../rota/gangs.js';
import { planFor } from './clocking.js';
import { lengthFlags, raiseFlags, setFlags } from './flags.js';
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

const checkStatus = (entry, ...statuses) => {
  if (statuses.includes(entry.status)) return;
  throw invalid(entry.status === 'open' ? 'This entry has no finish yet.' : `This entry is already ${entry.status}.`);
};

const checkPayable = (entry, now) => {
  if (toMs(entry.out_at) > toMs(now))
    throw invalid('These hours cannot be approved yet, as their finish is still to come.', 'out_at');
  if (toMs(entry.out_at) - toMs(entry.in_at) > DAY)
    throw invalid(
      'Hours cannot be approved while they are over 24 hours long. Check the finish and its date.',
      'out_at',
    );
};

const checkUnlocked = (actor) => {
  if (!isAdmin(actor)) throw forbidden('Approved hours are locked. Only an admin can change them.');
};

const CHECKS = {
  approve: (actor, entry, version, now) => {
    checkApprover(actor, entry);
    checkVersion(entry, version);
    checkStatus(entry, 'submitted');
    if (entry.flags.includes('unassigned') && !isOffice(actor))
      throw forbidden('Only the office can approve hours on a job that was not assigned.');
    checkPayable(entry, now);
  },
  reject: (actor, entry, version) => {
    checkApprover(actor, entry);
    checkVersion(entry, version);
    checkStatus(entry, 'submitted', 'open');
  },
  withdraw: (actor, entry, version) => {
    checkUnlocked(actor);
    checkVersion(entry, version);
    if (entry.status !== 'approved') throw invalid('Only approved hours can be withdrawn.');
  },
  edit: (actor, entry, version) => {
    if (!isCorrection(actor, entry)) checkApprover(actor, entry);
    if (entry.status === 'approved') checkUnlocked(actor);
    checkVersion(entry, version);
    if (entry.twin_of) throw invalid('This is a second tap for a shift that stands. Edit that shift instead.');
  },
  dismiss: (actor, entry, version) => {
    if (!isCorrection(actor, entry) || entry.late_tap) checkApprover(actor, entry);
    checkVersion(entry, version);
    if (!needsCorrecting(entry) && !entry.late_tap) throw invalid('There is nothing to dismiss on this entry.');
  },
  waiveBreak: (actor, entry, version) => {
    checkApprover(actor, entry);
    checkVersion(entry, version);
    checkStatus(entry, 'submitted', 'approved');
  },
  query: (actor, entry) => {
    if (entry.user_id !== actor.id) throw forbidden('You can query only your own hours.');
    if (entry.flags.includes('queried')) throw invalid('Your last question has not been answered yet.');
  },
  answer: (actor, entry, version) => {
    checkApprover(actor, entry);
    checkVersion(entry, version);
    if (!entry.flags.includes('queried')) throw invalid('There is no question waiting on this entry.');
  },
};

/** Why the server would refuse `action` now, or null. */
export const whyNot = (action, actor, entry) =>
  refusalOf(() => CHECKS[action](actor, entry, entry.version, Date.now()));

export const may = (action, actor, entry) => !whyNot(action, actor, entry);

const checkNotPaidTwice = (entry, person) => {
  if (person.entries.some((other) => other.id !== entry.id && other.status === 'approved' && overlap(entry, other)))
    throw invalid('These hours overlap hours that are already approved. Change the times or reject this entry.');
};

const step = (action, entry, { actor, reason }) => ({
  action,
  reason,
  detail: entry.user_id === actor.id ? { own_hours: true } : null,
  entry,
});

/** A step after which taps change none of the entry's times. */
const freezing = (action, entry, more) => step(action, { ...entry, checked: true, late_tap: false }, more);

export const approve = (entry, { version, job_id: jobId }, { actor, person, now }) => {
  CHECKS.approve(actor, entry, version, now);
  const needsJob = !entry.job_id && !entry.activity;
  if (needsJob && !jobId) throw invalid('Choose the job that these hours were worked on.', 'job_id');
  checkNotPaidTwice(entry, person);
  return freezing('approved', { ...entry, status: 'approved', job_id: needsJob ? jobId : entry.job_id }, { actor });
};

/** An open entry that was tapped by mistake has nothing to correct, so it is dismissed too. */
export const reject = (entry, { version, reason }, { actor }) => {
  CHECKS.reject(actor, entry, version);
  return freezing(
    'rejected',
    { ...entry, status: 'rejected', rejected_reason: reason, dismissed: !entry.out_at },
    { actor, reason },
  );
};

export const withdraw = (entry, { version, reason }, { actor }) => {
  CHECKS.withdraw(actor, entry, version);
  return freezing(
    'withdrawn',
    { ...entry, status: 'rejected', rejected_reason: reason, dismissed: true },
    { actor, reason },
  );
};

/** Sets a rejection aside, or marks a late tap as seen. */
export const dismiss = (entry, { version }, { actor }) => {
  CHECKS.dismiss(actor, entry, version);
  if (entry.late_tap) return freezing('late_tap_seen', entry, { actor });
  return freezing('dismissed', { ...entry, dismissed: true }, { actor });
};

/** With `waived` false, the standard break applies again. */
export const waiveBreak = (entry, { version, reason, waived }, { actor }) => {
  CHECKS.waiveBreak(actor, entry, version);
  return step(waived ? 'break_waived' : 'break_restored', { ...entry, break_waived: waived }, { actor, reason });
};

export const query = (entry, { reason }, { actor }) => {
  CHECKS.query(actor, entry);
  return step(
    'queried',
    { ...entry, query: reason, answer: null, flags: setFlags(entry.flags, { queried: true }) },
    { actor, reason },
  );
};

export const answer = (entry, { version, reason }, { actor }) => {
  CHECKS.answer(actor, entry, version);
  return step(
    'answered',
    { ...entry, answer: reason, flags: setFlags(entry.flags, { queried: false }) },
    { actor, reason },
  );
};

const placeAgain = (entry, context) => {
  const { person, company } = context;
  if (entry.activity && !company.activities_enabled)
    throw invalid('Your company has not turned on Yard and Travel time.', 'job_id');
  const job = entry.job_id ? context.job : null;
  const gangIds = gangsFor(person, entry.job_id, entry.in_at);
  const gangId = gangIds.includes(entry.gang_id) ? entry.gang_id : (gangIds[0] ?? entry.gang_id);
  const plan = planFor({ job, gang_id: gangId }, entry.in_at, context);
  const unassigned = !entry.activity && !(job && gangIds.length);
  return {
    ...entry,
    gang_id: gangId,
    night_visit: plan.night_visit,
    flags: setFlags(entry.flags, { unassigned, job_closed: plan.job_closed }),
  };
};

const withChange = (entry, change) => ({
  ...entry,
  ...pick(change, ['in_at', 'out_at', 'break_minutes']),
  ...((change.job_id || change.activity) && { job_id: change.job_id ?? null, activity: change.activity ?? null }),
  dismissed: false,
  rejected_reason: null,
});

export const edit = (entry, change, context) => {
  const { actor, person, job, now } = context;
  CHECKS.edit(actor, entry, change.version);
  let edited = withChange(entry, change);
  if (entry.status === 'rejected' && !edited.out_at)
    throw invalid('Give a finish time to send this entry again.', 'out_at');
  checkTimes(edited);
  const differs = (...fields) => fields.some((field) => edited[field] !== entry[field]);
  const retimed = differs('in_at', 'out_at', 'break_minutes');
  if (entry.status === 'approved') {
    if (retimed) checkPayable(edited, now);
    checkNotPaidTwice(edited, person);
  } else if (edited.out_at) edited.status = 'submitted';

  const moved = differs('job_id', 'activity') || londonDate(edited.in_at) !== entry.work_date;
  if (differs('job_id', 'activity') || (moved && edited.job_id)) edited = placeAgain(edited, context);
  if (differs('job_id')) edited = measureFromSite(edited, edited.job_id && job);
  if (differs('in_at')) edited.start_edited = !isCorrection(actor, entry);
  // A shift that is still running takes its finish from a tap, but keeps this break.
  if (differs('break_minutes') && !edited.out_at)
    edited.taps = [
      { kind: 'break_ruling', by: actor.id, at: now, break_minutes: edited.break_minutes },
      ...edited.taps,
    ];
  if (retimed || moved) edited.flags = setFlags(edited.flags, lengthFlags(edited));
  // Even unchanged: hours that were rejected must not slip through with the clean ones.
  edited.flags = raiseFlags(edited.flags, {
    claimed: isCorrection(actor, entry) || entry.dismissed,
    clock_skew: retimed && isSkewed(edited, now),
  });
  return freezing('edited', { ...edited, edited: entry.edited || retimed || moved }, { actor, reason: change.reason });
};
