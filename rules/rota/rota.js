// Who is in which gang, and where each gang is due, on a given date.
// A membership is { gang_id, user_id, joined_on, left_on }; an assignment is { gang_id, job_id, from, to, stop_order, start_time }.
import { sortBy } from '../basics/collections.js';
import { dateWithin, londonDate, londonTime, weekday } from '../basics/time.js';

/** Counts the day of leaving too, so that a transfer at noon does not refuse that morning's taps. */
const mayWorkIn = (membership, date) => dateWithin(date, membership.joined_on, membership.left_on);

export const isExpectedIn = (membership, date) => mayWorkIn(membership, date) && membership.left_on !== date;

export const stopsOn = (assignments, date) =>
  sortBy(
    assignments.filter((assignment) => dateWithin(date, assignment.from, assignment.to)),
    (stop) => stop.stop_order,
    (stop) => stop.start_time ?? '',
    (stop) => stop.job_id,
  ).filter((stop, index, stops) => stops.findIndex((other) => other.job_id === stop.job_id) === index);

export const gangIdsOn = (memberships, userId, date) =>
  memberships
    .filter((membership) => membership.user_id === userId && isExpectedIn(membership, date))
    .map((membership) => membership.gang_id);

/** Whether someone due at `stop` on `date` should have clocked in by `now`. */
export const isDueBy = (now, { company, stop, date }) =>
  company.working_days.includes(weekday(date)) &&
  `${londonDate(now)} ${londonTime(now)}` >= `${date} ${stop.start_time ?? company.start_time}`;

/** The gangs through which a person may work on a job (or, with no job, at all) on a date: their present gang first. */
export const gangsFor = ({ memberships, assignments }, jobId, date) =>
  sortBy(
    memberships.filter((membership) => mayWorkIn(membership, date)),
    (membership) => membership.left_on === date,
    (membership) => membership.gang_id,
  )
    .map((membership) => membership.gang_id)
    .filter(
      (gangId) =>
        !jobId ||
        assignments.some(
          (stop) => stop.gang_id === gangId && stop.job_id === jobId && dateWithin(date, stop.from, stop.to),
        ),
    );
