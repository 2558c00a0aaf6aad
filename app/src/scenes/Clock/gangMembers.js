import { byId, sortByName } from '../../../../rules/basics/collections.js';
import { HOUR, londonTime, nearestInstant, toMs } from '../../../../rules/basics/time.js';
import { couldBeANight, finishedOn, LONG_SHIFT, looksForgotten } from '../../../../rules/hours/flags.js';
import { placeOf, totalMinutes } from '../../../../rules/hours/shifts.js';
import { isOffAt } from '../../../../rules/rota/absences.js';
import { isNightStart, placeIdOf } from '../../../../rules/rota/visits.js';
import { dotted, recently } from '../../utils/format';
import { describeAbsences } from '../../utils/planWords';
import { tellApart } from '../../utils/shortNames';

const DUE_AGAIN_WITHIN = 3 * HOUR;

/** When they are due again today, after last night's shift or before tonight's. */
const nextStartAfter = (finished, person, plan) =>
  plan
    .dayOf(person.id, plan.date)
    .stops.map((stop) => plan.rota.startTimeOf(stop, plan.date))
    .filter((time) => finished.work_date < plan.date || isNightStart(time))
    .map((time) => nearestInstant(plan.date, time))
    .find((due) => due >= finished.out_at);

const describe = (person, plan, gang) => {
  const day = plan.presentDayOf(person.id);
  const open = plan.openEntryOf(person.id);
  const finished = plan
    .entriesOf(person.id)
    .filter((entry) => finishedOn(entry, plan.date))
    .pop();
  const nextStart = finished && nextStartAfter(finished, person, plan);
  return {
    ...person,
    day,
    open,
    forgotten: Boolean(open) && looksForgotten(open, plan.now),
    mayBeAtWork: Boolean(open) && couldBeANight(open, plan.now, LONG_SHIFT),
    finished: finished && !open && !(toMs(nextStart) <= plan.now) ? finished : null,
    isDueSoon: toMs(nextStart) - plan.now < DUE_AGAIN_WITHIN,
    isElsewhere: plan.elsewhere?.includes(person.id) && !open,
    isLent: day.gang_id !== gang.id && day.own_gang_id === gang.id,
  };
};

/** A gang's people today, with how each stands. Those lent out are listed too, and anyone still clocked in with it, even a leaver. */
export const membersToday = (plan, gang) => {
  const belongs = ({ id }) => {
    const day = plan.presentDayOf(id);
    return [day.gang_id, day.own_gang_id, plan.openEntryOf(id)?.gang_id].includes(gang.id);
  };
  const leftOn = plan.entries
    .filter((entry) => entry.status === 'open' && entry.gang_id === gang.id)
    .map(({ user_id: id, user_name: name }) => ({ id, name: plan.rota.people.get(id)?.name ?? name, isGone: true }));
  const everyone = byId([...leftOn, ...plan.people.filter(belongs)]);
  return tellApart(sortByName(everyone.values())).map((person) => describe(person, plan, gang));
};

/** Whether a tap in `mode` (in, move or out) could be made for them. The gang's break also reaches those who have clocked out. */
export const mayTapFor = (person, { mode, place, dayBreak }) => {
  const { open, finished } = person;
  if (mode === 'in') return !open && !person.isElsewhere && !person.isLent;
  if (finished) return mode === 'out' && dayBreak > 0;
  if (person.isGone && mode === 'move') return false;
  return (
    Boolean(open) && (!person.forgotten || person.mayBeAtWork) && (mode === 'out' || placeIdOf(open) !== place?.id)
  );
};

const LONG_ENOUGH_FOR_A_BREAK = 5 * 60;

/** Whether an entry is at one of the gang's stops, or wherever its supervisor is. */
const isWithGang = (entry, gang, plan) => {
  const places = [...plan.rota.bookingsOf(gang.id, entry.work_date), plan.openEntryOf(gang.supervisor_id)];
  const isThere = Boolean(entry.activity) || places.map(placeIdOf).includes(entry.job_id);
  return isThere && [gang.id, null].includes(entry.gang_id ?? null);
};

/** Those who are off, have finished or are at work somewhere else can be ticked, but are not to begin with. */
export const isTickedAtFirst = (person, mode, gang, plan) => {
  const { open, finished, day } = person;
  const isAway = isOffAt(day.away, londonTime(plan.now));
  if (mode === 'in')
    return (!finished || person.isDueSoon) && !isAway && (day.is_usual || !plan.rota.isWorkingDay(day.date));
  if (!isWithGang(open ?? finished, gang, plan)) return false;
  if (open) return !(isAway && day.away[0].half);
  const thatDay = plan.entriesOf(person.id).filter((entry) => finishedOn(entry, plan.date));
  return totalMinutes(thatDay) > LONG_ENOUGH_FOR_A_BREAK || plan.now - toMs(finished.out_at) < HOUR;
};

export const describeMember = (person) => {
  const { open, finished, day } = person;
  const sending = (entry) => dotted(entry.pending && 'pending', entry.not_accepted && 'not accepted');
  if (open)
    return dotted(`In at ${placeOf(open)} since ${recently(open.in_at)}`, describeAbsences(day.away), sending(open));
  if (person.isLent) return `Lent to ${day.loan.gang_name}`;
  if (person.isElsewhere) return 'Clocked in with another gang';
  if (finished) return dotted(`Finished at ${londonTime(finished.out_at)}`, sending(finished));
  return describeAbsences(day.away) || 'Not clocked in';
};
