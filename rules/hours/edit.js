// An approver's edit of an entry, or a worker's correction of a rejected one.
import { pick } from '../basics/collections.js';
import { invalid } from '../basics/refusal.js';
import { londonDate } from '../basics/time.js';
import { planFor, waysToWork } from './clocking.js';
import { changing, checkNotPaidTwice } from './decisions.js';
import { lengthFlags, raiseFlags, setFlags } from './flags.js';
import { checkPayable, CHECKS, isCorrection } from './mayDecide.js';
import { checkTimes } from './shifts.js';
import { isSkewed, measureFromSite } from './taps.js';

const placeAgain = (entry, context) => {
  const ways = waysToWork(entry, context);
  const booked = ways.filter((way) => way.visit);
  if (entry.activity && !context.company.activities_enabled && !booked.length)
    throw invalid('Your company has not turned on Yard and Travel time.', 'job_id');
  const choices = entry.job_id ? booked : ways;
  const way = choices.find((each) => each.gang_id === entry.gang_id) ?? choices[0] ?? { gang_id: entry.gang_id };
  const { job_closed: jobClosed, ...plan } = planFor(way, entry.in_at, context);
  const unassigned = !entry.activity && !booked.length;
  return {
    ...entry,
    ...plan,
    flags: setFlags(entry.flags, { unassigned, job_closed: jobClosed && Boolean(entry.job_id) }),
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

  const moved = differs('job_id', 'activity') || londonDate(edited.in_at) !== londonDate(entry.in_at);
  if (differs('job_id', 'activity') || (moved && edited.job_id)) edited = placeAgain(edited, context);
  if (londonDate(edited.in_at) !== londonDate(entry.in_at)) edited.day_count = null;
  if (differs('job_id')) edited = measureFromSite(edited, edited.job_id && job);
  // With no date, settling gives it one, even if it is approved.
  if (differs('in_at')) Object.assign(edited, { start_edited: !isCorrection(actor, entry), work_date: null });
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
  const after = { ...edited, edited: entry.edited || retimed || moved, checked: true, late_tap: false };
  return changing('edited', entry, after, { actor, now, reason: change.reason, isChanged: retimed || moved });
};
