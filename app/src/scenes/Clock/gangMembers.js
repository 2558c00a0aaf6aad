import { sortByName } from '../../../../rules/basics/collections.js';
import { HOUR, londonTime, nearestInstant, toMs } from '../../../../rules/basics/time.js';
import { finishedOn, looksForgotten } from '../../../../rules/hours/flags.js';
import { placeOf, totalMinutes } from '../../../../rules/hours/shifts.js';
import { isOffAt } from '../../../../rules/rota/absences.js';
import { isNightStart } from '../../../../rules/rota/visits.js';
import { dotted, recently } from '../../utils/format';
import { describeAbsences } from '../../utils/planWords';
import { placeIdOf } from './shiftState';

const DUE_AGAIN_WITHIN = 3 * HOUR;

const describe = (person, plan, gang) => {
  const open = plan.openEntryOf(person.id);
  const finished = plan
    .entriesOf(person.id)
    .filter((entry) => finishedOn(entry, plan.date))
    .pop();
  const isDueAgain = (stop) => {
    const time = plan.rota.startTimeOf(stop, plan.date);
    const due = nearestInstant(plan.date, time);
    return (
      (finished.work_date < plan.date || isNightStart(time)) &&
      due >= finished.out_at &&
      toMs(due) - plan.now < DUE_AGAIN_WITHIN
    );
  };
  return {
    ...person,
    open,
    forgotten: Boolean(open) && looksForgotten(open, plan.now),
    finished: finished && !open && !plan.rota.dueVisitsOf(gang.id, plan.date).some(isDueAgain) ? finished : null,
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

/** Whether a tap in `mode` (in, move or out) could be made for them. The gang's break also reaches those who have clocked out. */
export const mayTapFor = ({ open, finished, forgotten, isElsewhere, isLent }, { mode, place, dayBreak }) => {
  if (mode === 'in') return !open && !isElsewhere && !isLent;
  if (finished) return mode === 'out' && dayBreak > 0;
  return Boolean(open) && !forgotten && (mode === 'out' || placeIdOf(open) !== place?.id);
};

const LONG_ENOUGH_FOR_A_BREAK = 5 * 60;

/** Those who are off, have finished or are at work with another gang can be ticked, but are not to begin with. */
export const isTickedAtFirst = (person, mode, gang, plan) => {
  const { open, finished, absences } = person;
  if (mode === 'in') return !finished && !isOffAt(absences, londonTime(plan.now));
  if (![gang.id, null].includes((open ?? finished).gang_id ?? null)) return false;
  if (open) return !(absences.length && absences[0].half && isOffAt(absences, londonTime(plan.now)));
  const thatDay = plan.entriesOf(person.id).filter((entry) => finishedOn(entry, plan.date));
  return totalMinutes(thatDay) > LONG_ENOUGH_FOR_A_BREAK || plan.now - toMs(finished.out_at) < HOUR;
};

export const describeMember = (person, plan) => {
  const { open, finished, absences } = person;
  const sending = (entry) => dotted(entry.pending && 'pending', entry.not_accepted && 'not accepted');
  if (open)
    return dotted(`In at ${placeOf(open)} since ${recently(open.in_at)}`, describeAbsences(absences), sending(open));
  if (person.isLent) return `Lent to ${plan.rota.loanOf(person.id, plan.date)?.gang_name ?? 'another gang'}`;
  if (person.isElsewhere) return 'Clocked in with another gang';
  if (finished) return dotted(`Finished at ${londonTime(finished.out_at)}`, sending(finished));
  return absences.length ? describeAbsences(absences) : 'Not clocked in';
};
