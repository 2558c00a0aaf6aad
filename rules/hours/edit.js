// An approver's edit of an entry, or a worker's correction of a rejected one.
import { pick } from '../basics/collections.js';
import { invalid } from '../basics/refusal.js';
import { londonDate } from '../basics/time.js';
import { gangsFor } from '../rota/gangs.js';
import { planFor } from './clocking.js';
import { checkNotPaidTwice, freezing } from './decisions.js';
import { lengthFlags, raiseFlags, setFlags } from './flags.js';
import { checkPayable, CHECKS, isCorrection } from './mayDecide.js';
import { checkTimes } from './shifts.js';
import { isSkewed, measureFromSite } from './taps.js';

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
