// What approvers and workers decide about an entry. Each returns a step for `changesFrom`.
import { invalid } from '../basics/refusal.js';
import { setFlags } from './flags.js';
import { CHECKS } from './mayDecide.js';
import { overlap } from './shifts.js';

export const checkNotPaidTwice = (entry, person) => {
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
export const freezing = (action, entry, more) => step(action, { ...entry, checked: true, late_tap: false }, more);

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
