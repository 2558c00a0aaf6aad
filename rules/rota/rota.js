// Who is in which gang, who leads it and where it is due, on a date. Every record is dated, so an earlier day reads as it was.
import { byId, groupBy, unique } from '../basics/collections.js';
import { dateWithin, endOfDay, londonDate, nearestInstant } from '../basics/time.js';
import { readCalendar } from './calendar.js';
import { gangsToClockIn, personsDay } from './day.js';
import { FOR_NOW, spellAt } from './spells.js';
import { inStopOrder, isExpectedAnyDay, placeIdOf } from './visits.js';

const indexed = (rows, field) => {
  const groups = groupBy(rows, (row) => row[field]);
  return (key) => groups.get(key) ?? [];
};

const onDate = (rows, date) => rows.filter((row) => dateWithin(date, row.from, row.to));

/**
 * `records` are { calendars, bank_holidays, people, gangs, memberships, loans, assignments, absences, jobs }.
 * All that can be asked about a person is `dayOf(userId, date)`. The rest is about gangs and the calendar.
 */
export const readRota = (records, now) => {
  const calendar = readCalendar(records);
  const currentDate = londonDate(now);
  const isPast = (date) => date < currentDate;
  const [people, gangs, jobs] = [records.people, records.gangs, records.jobs].map(byId);
  const [membershipsOf, loansOf, absencesOf] = [records.memberships, records.loans, records.absences].map((rows) =>
    indexed(rows, 'user_id'),
  );
  const [placesByGang, visitsByGang, absencesByGang] = [
    [...records.memberships, ...records.loans],
    records.assignments,
    records.absences,
  ].map((rows) => indexed(rows, 'gang_id'));

  const startTimeOf = (visit, date) => visit.start_time ?? calendar.startTimeOn(date);

  // A job that closes, or a person who leaves, goes from today's rota at once. Looking back, a day that had begun counts.
  const coversDay = (spells, date, startTime) => {
    if (!spells?.length) return false;
    const moments = isPast(date) ? [nearestInstant(date, startTime), endOfDay(date)] : [FOR_NOW];
    return moments.every((moment) => spellAt(spells, moment));
  };

  /** A gang's visits in the order of its stops, whether or not their jobs are open or the day is worked. */
  const bookingsOf = (gangId, date) => inStopOrder(onDate(visitsByGang(gangId), date));

  /** Where a gang may clock in. */
  const visitsOf = (gangId, date) => {
    const isOpen = (visit) => !coversDay(jobs.get(visit.job_id)?.closures, date, startTimeOf(visit, date));
    const visits = bookingsOf(gangId, date).filter(isOpen);
    // Of two at one place, a day that is not worked keeps the one that was booked for it.
    const preferred = calendar.isWorkingDay(date) ? visits : [...visits.filter(isExpectedAnyDay), ...visits];
    return visits.filter((visit) => visit === preferred.find((other) => placeIdOf(other) === placeIdOf(visit)));
  };

  /** Where a gang is expected. */
  const dueVisitsOf = (gangId, date) =>
    visitsOf(gangId, date).filter((visit) => calendar.isWorkingDay(date) || isExpectedAnyDay(visit));

  const gangAbsencesOf = (gangId, date) => onDate(absencesByGang(gangId), date);

  // A gang's first members count from the beginning, but it is on no earlier day unless something is booked for it then.
  const gangExists = (gangId, date) =>
    !(gangs.get(gangId)?.formed_on > date) || bookingsOf(gangId, date).length + gangAbsencesOf(gangId, date).length > 0;

  const leaderOf = (gangId, date) =>
    spellAt(gangs.get(gangId)?.leads ?? [], isPast(date) ? endOfDay(date) : FOR_NOW)?.user_id ?? null;

  /** Those who are in the gang, or lent to it, at any time in the records. */
  const everyoneOf = (gangId) => unique(placesByGang(gangId).map((place) => people.get(place.user_id))).filter(Boolean);

  const ofGangs = {
    ...calendar,
    people,
    gangs,
    jobs,
    startTimeOf,
    bookingsOf,
    visitsOf,
    dueVisitsOf,
    gangAbsencesOf,
    gangExists,
    leaderOf,
    everyoneOf,
  };

  const recordsOf = (userId, date) => ({
    person: people.get(userId),
    isPast: isPast(date),
    hasLeft: coversDay(people.get(userId)?.leavings, date, calendar.startTimeOn(date)),
    memberships: membershipsOf(userId).filter((each) => dateWithin(date, each.joined_on, each.left_on)),
    loan: onDate(loansOf(userId), date)[0],
    absences: onDate(absencesOf(userId), date),
  });

  return {
    ...ofGangs,
    dayOf: (userId, date) => personsDay(ofGangs, recordsOf(userId, date), date),
    gangsToClockIn: (userId, date, instant) => gangsToClockIn(ofGangs, recordsOf(userId, date), date, instant),
  };
};

export const NO_RECORDS = {
  calendars: [{ from: null, working_days: [], start_time: '07:30' }],
  bank_holidays: [],
  people: [],
  gangs: [],
  memberships: [],
  loans: [],
  assignments: [],
  absences: [],
  jobs: [],
};
