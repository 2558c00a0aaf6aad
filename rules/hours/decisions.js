// What approvers and workers decide about an entry. Each returns a step for `changesFrom`.
import { invalid } from '../basics/refusal.js';
import { termsOn } from '../pay/terms.js';
import { setFlags } from './flags.js';
import { CHECKS, checkUnlocked } from './mayDecide.js';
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
const checking = (action, entry, more) => step(action, { ...entry, checked: true, late_tap: false }, more);

/** What to tell the worker of something that they can do nothing about, and would otherwise not notice. */
const newsOf = (kind, entry, { reason, now }) => ({ kind, reason, at: now, was_minutes: entry.minutes });

/** A step that may change what an entry pays. That meets any query, and is news if the hours were approved. */
export const changing = (action, before, after, more) => {
  const isNews = more.isChanged && before.status === 'approved' && before.user_id !== more.actor.id;
  const news = isNews ? newsOf(action === 'withdrawn' ? 'withdrawn' : 'changed', before, more) : before.news;
  return step(action, { ...after, news, query_met: before.query_met || more.isChanged }, more);
};

export const approve = (entry, { version, job_id: jobId }, { actor, person, now }) => {
  CHECKS.approve(actor, entry, version, now);
  const needsJob = !entry.job_id && !entry.activity;
  if (needsJob && !jobId) throw invalid('Choose the job that these hours were worked on.', 'job_id');
  checkNotPaidTwice(entry, person);
  const approved = { ...entry, status: 'approved', job_id: needsJob ? jobId : entry.job_id, withdrawn_at: null };
  return { ...checking('approved', approved, { actor }), changesNothingElse: true };
};

/** An open entry that was tapped by mistake has nothing to correct, so it is dismissed too. */
export const reject = (entry, { version, reason }, { actor, now }) => {
  CHECKS.reject(actor, entry, version);
  const news = entry.out_at ? null : newsOf('rejected', entry, { reason, now });
  return checking(
    'rejected',
    { ...entry, status: 'rejected', rejected_reason: reason, dismissed: !entry.out_at, news, day_count: null },
    { actor, reason },
  );
};

export const withdraw = (entry, { version, reason }, { actor, now }) => {
  CHECKS.withdraw(actor, entry, version);
  const withdrawn = {
    ...entry,
    status: 'rejected',
    rejected_reason: reason,
    dismissed: true,
    late_tap: false,
    withdrawn_at: now,
    day_count: null,
  };
  return changing('withdrawn', entry, withdrawn, { actor, reason, now, isChanged: true });
};

/** Sets a rejection aside, or marks a late tap as seen. */
export const dismiss = (entry, { version }, { actor }) => {
  CHECKS.dismiss(actor, entry, version);
  if (entry.late_tap) return checking('late_tap_seen', entry, { actor });
  return checking('dismissed', { ...entry, dismissed: true }, { actor });
};

/** A break or a count belongs to the whole day, so it reaches any of that day's hours that are approved. */
const checkDayIsUnlocked = (entry, { actor, person }) => {
  if (person.entries.some((other) => other.work_date === entry.work_date && other.status === 'approved'))
    checkUnlocked(actor);
};

export const countDay = (entry, { version, reason, half_days: halves }, { actor, person, now }) => {
  CHECKS.countDay(actor, entry, version);
  checkDayIsUnlocked(entry, { actor, person });
  if (termsOn(person.terms, entry.work_date).basis !== 'day') throw invalid('They are not on a day rate that day.');
  const counted = { ...entry, day_count: { half_days: halves, at: now } };
  return changing('day_counted', entry, counted, { actor, reason, now, isChanged: true });
};

/** With `waived` false, the standard break applies again. */
export const waiveBreak = (entry, { version, reason, waived }, { actor, person, now }) => {
  CHECKS.waiveBreak(actor, entry, version);
  checkDayIsUnlocked(entry, { actor, person });
  const more = { actor, reason, now, isChanged: waived !== entry.break_waived };
  return changing(waived ? 'break_waived' : 'break_restored', entry, { ...entry, break_waived: waived }, more);
};

export const query = (entry, { reason }, { actor }) => {
  CHECKS.query(actor, entry);
  return step(
    'queried',
    { ...entry, query: reason, answer: null, query_met: false, flags: setFlags(entry.flags, { queried: true }) },
    { actor, reason },
  );
};

export const IT_IS_CHANGED = 'You are right, and it is changed';

export const answer = (entry, { version, reason }, { actor }) => {
  CHECKS.answer(actor, entry, version);
  if (reason === IT_IS_CHANGED && !entry.query_met)
    throw invalid('Nothing has been changed since they asked. Change the hours first.', 'reason');
  return step(
    'answered',
    { ...entry, answer: reason, flags: setFlags(entry.flags, { queried: false }) },
    { actor, reason },
  );
};
