import { sortByName } from '../../../../rules/basics/collections.js';
import { londonTime, nearestInstant } from '../../../../rules/basics/time.js';
import { looksForgotten } from '../../../../rules/hours/flags.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { halvesOf } from '../../../../rules/rota/absences.js';
import { dotted, recently } from '../../utils/format';
import { describeAbsences } from '../../utils/planWords';
import { placeIdOf } from './shiftState';

const describe = (person, plan, gang) => {
  const open = plan.openEntryOf(person.id);
  const finished = plan
    .entriesOf(person.id)
    .filter((entry) => entry.out_at && entry.status !== 'rejected' && entry.work_date === plan.date)
    .pop();
  const isDueAgain = (stop) => nearestInstant(plan.date, plan.rota.startTimeOf(stop, plan.date)) >= finished.out_at;
  return {
    ...person,
    open,
    forgotten: Boolean(open) && looksForgotten(open, plan.now),
    finished: finished && !plan.rota.dueVisitsOf(gang.id, plan.date).some(isDueAgain) ? finished : null,
    absences: plan.rota.absencesOf(person.id, plan.date),
    isElsewhere: plan.elsewhere?.includes(person.id) && !open,
    isLent: !plan.gangIdsOf(person.id).includes(gang.id),
  };
};

/** A gang's people today, with how each stands. Those lent out are listed too, and anyone still clocked in with it. */
export const membersToday = (plan, gang) => {
  const belongs = ({ id }) =>
    [...plan.gangIdsOf(id), ...plan.rota.ownGangIdsOf(id, plan.date), plan.openEntryOf(id)?.gang_id].includes(gang.id);
  return sortByName(plan.people.filter(belongs)).map((person) => describe(person, plan, gang));
};

/** Whether a tap in `mode` (in, move or out) could be made for them. */
export const mayTapFor = ({ open, forgotten, isElsewhere, isLent }, mode, place) => {
  if (mode === 'in') return !open && !isElsewhere && !isLent;
  return Boolean(open) && !forgotten && (mode === 'out' || placeIdOf(open) !== place?.id);
};

const isOffNow = (absences, now) =>
  absences.some((absence) => halvesOf(absence).includes(londonTime(now) < '12:00' ? 'am' : 'pm'));

/** Those who are off, have finished or are at work with another gang can be ticked, but are not to begin with. */
export const isTickedAtFirst = (person, mode, gang, now) =>
  mode === 'in'
    ? !person.finished && !isOffNow(person.absences, now)
    : [gang.id, null].includes(person.open.gang_id ?? null);

export const standingOf = (person, plan) => {
  const { open, finished, absences } = person;
  const sending = (entry) => dotted(entry.pending && 'pending', entry.not_accepted && 'not accepted');
  if (open) return dotted(`In at ${placeOf(open)} since ${recently(open.in_at)}`, sending(open));
  if (person.isLent) return `Lent to ${plan.rota.loanOf(person.id, plan.date)?.gang_name ?? 'another gang'}`;
  if (person.isElsewhere) return 'Clocked in with another gang';
  if (finished) return dotted(`Finished at ${londonTime(finished.out_at)}`, sending(finished));
  return absences.length ? describeAbsences(absences) : 'Not clocked in';
};
