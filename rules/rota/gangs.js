// Which gangs a tap may be made in, and by whom. More lenient than who is due, since a phone may be behind the plan.
import { sortBy } from '../basics/collections.js';
import { LIMITS } from '../basics/limits.js';
import { addDays, dateWithin, DAY, londonDate, londonTime, toMs } from '../basics/time.js';
import { spellAt } from './spells.js';
import { isNightStart } from './visits.js';

const NIGHTS_END = '08:00';

const isMadeBefore = (instant, loan) =>
  instant < loan.created_at && londonDate(instant) === londonDate(loan.created_at);

/** Yesterday's date, in a list, if the gang was on nights then and it is still the early hours. That night's stops still count. */
export const nightInProgress = (assignments, gangId, instant) => {
  const evening = addDays(londonDate(instant), -1);
  const isOnNights = (visit) =>
    visit.gang_id === gangId && dateWithin(evening, visit.from, visit.to) && isNightStart(visit.start_time);
  return londonTime(instant) < NIGHTS_END && assignments.some(isOnNights) ? [evening] : [];
};

/**
 * The gangs through which a person may work on a job (or, with no job, at all) at an instant: their present gang first.
 * A transfer or a loan at noon does not refuse that morning's taps.
 */
export const gangsFor = ({ memberships, loans, assignments }, jobId, instant) => {
  const date = londonDate(instant);
  const own = sortBy(
    memberships.filter((membership) => dateWithin(date, membership.joined_on, membership.left_on)),
    (membership) => membership.left_on === date,
    (membership) => membership.gang_id,
  );
  const loan = loans.find((each) => dateWithin(date, each.from, each.to));
  const places = loan ? [loan, ...(isMadeBefore(instant, loan) ? own : [])] : own;
  const gangIds = places.map((place) => place.gang_id);
  const isBooked = (gangId) =>
    [date, ...nightInProgress(assignments, gangId, instant)].some((day) =>
      visitTo(assignments, { gangId, jobId, date: day }),
    );
  return jobId ? gangIds.filter(isBooked) : gangIds;
};

export const visitTo = (assignments, { gangId, jobId, date }) =>
  assignments.find(
    (visit) => visit.gang_id === gangId && visit.job_id === jobId && dateWithin(date, visit.from, visit.to),
  );

/** Whether `actor` has since stopped leading the gang, lately enough for their phone still to hold taps from then. */
export const usedToLead = (actor, gang, instant, now) => {
  const lead = gang && spellAt(gang.leads, instant);
  return lead?.user_id === actor.id && Boolean(lead.to) && toMs(now) - toMs(lead.to) < LIMITS.leaverDays * DAY;
};
