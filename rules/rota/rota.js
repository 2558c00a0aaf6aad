// Who is in which gang, who leads it and where it is due, on a date. Every record is dated, so an earlier day reads as it was.
import { byId, groupBy, unique } from '../basics/collections.js';
import { dateWithin, endOfDay, londonDate, nearestInstant } from '../basics/time.js';
import { fillTheDay, shareOutDay } from './absences.js';
import { readCalendar } from './calendar.js';
import { FOR_NOW, spellAt } from './spells.js';
import { inStopOrder, isExpectedAnyDay } from './visits.js';

const indexed = (rows, field) => {
  const groups = groupBy(rows, (row) => row[field]);
  return (key) => groups.get(key) ?? [];
};

const onDate = (rows, date) => rows.filter((row) => dateWithin(date, row.from, row.to));

/** `records` are { calendars, bank_holidays, people, gangs, memberships, loans, assignments, absences, jobs }. */
export const readRota = (records, now) => {
  const calendar = readCalendar(records);
  const currentDate = londonDate(now);
  const [people, gangs, jobs] = [records.people, records.gangs, records.jobs].map(byId);
  const membershipsOf = indexed(records.memberships, 'user_id');
  const loansOf = indexed(records.loans, 'user_id');
  const spellsByGang = indexed([...records.memberships, ...records.loans], 'gang_id');
  const visitsByGang = indexed(records.assignments, 'gang_id');
  const absencesByPerson = indexed(records.absences, 'user_id');
  const absencesByGang = indexed(records.absences, 'gang_id');

  const startTimeOf = (visit, date) => visit.start_time ?? calendar.startTimeOn(date);

  // A job that closes, or a person who leaves, goes from today's rota at once. Looking back, a day that had begun counts.
  const coversDay = (spells, date, startTime) => {
    if (!spells?.length) return false;
    const moments = date < currentDate ? [nearestInstant(date, startTime), endOfDay(date)] : [FOR_NOW];
    return moments.every((moment) => spellAt(spells, moment));
  };

  const hasLeft = (userId, date) => coversDay(people.get(userId)?.leavings, date, calendar.startTimeOn(date));

  const isOnBooks = (userId, date) => people.get(userId)?.added_on <= date && !hasLeft(userId, date);

  // A gang's first members count from the beginning, but it is on no earlier day unless something is booked for it then.
  const gangExists = (gangId, date) =>
    !(gangs.get(gangId)?.formed_on > date) ||
    onDate([...visitsByGang(gangId), ...absencesByGang(gangId)], date).length > 0;

  const ownGangIdsOf = (userId, date) => {
    const isIn = ({ joined_on: joined, left_on: left }) => dateWithin(date, joined, left) && left !== date;
    const gangIds = membershipsOf(userId)
      .filter(isIn)
      .map((membership) => membership.gang_id);
    return unique(gangIds)
      .filter((gangId) => gangExists(gangId, date))
      .sort();
  };

  const loanOf = (userId, date) => onDate(loansOf(userId), date)[0];

  const gangIdsOf = (userId, date) => {
    const loan = loanOf(userId, date);
    return loan ? [loan.gang_id] : ownGangIdsOf(userId, date);
  };

  /** Those who are in the gang, or lent to it, at any time in the records. */
  const everyoneOf = (gangId) => unique(spellsByGang(gangId).map((spell) => people.get(spell.user_id))).filter(Boolean);

  const leaderOf = (gangId, date) =>
    spellAt(gangs.get(gangId)?.leads ?? [], date < currentDate ? endOfDay(date) : FOR_NOW)?.user_id ?? null;

  /** Where a gang may clock in, in the order of its stops. */
  const visitsOf = (gangId, date) => {
    const isOpen = (visit) => !coversDay(jobs.get(visit.job_id)?.closures, date, startTimeOf(visit, date));
    const visits = inStopOrder(onDate(visitsByGang(gangId), date).filter(isOpen));
    return visits.filter((visit) => visit === visits.find((other) => other.job_id === visit.job_id));
  };

  /** Where a gang is expected. */
  const dueVisitsOf = (gangId, date) =>
    visitsOf(gangId, date).filter((visit) => calendar.isWorkingDay(date) || isExpectedAnyDay(visit));

  /** A person's first stop, and the time at which they are due there. Absences are not taken into account. */
  const firstStopOf = (userId, date) => {
    const [visit] = gangIdsOf(userId, date).flatMap((gangId) => dueVisitsOf(gangId, date));
    return visit && { ...visit, start_time: startTimeOf(visit, date) };
  };

  const gangAbsencesOf = (gangId, date) => (calendar.isWorkingDay(date) ? onDate(absencesByGang(gangId), date) : []);

  /** None, one, or a morning and an afternoon. A person's own absence comes before their gang's. */
  const absencesOf = (userId, date) => {
    if (!records.absences.length || !calendar.isWorkingDay(date) || hasLeft(userId, date)) return [];
    const ofGangs = gangIdsOf(userId, date).flatMap((gangId) => gangAbsencesOf(gangId, date));
    return shareOutDay([...onDate(absencesByPerson(userId), date), ...ofGangs]);
  };

  const isOff = (userId, date) => fillTheDay(absencesOf(userId, date));

  return {
    ...calendar,
    ...{ people, gangs, jobs },
    ...{ hasLeft, isOnBooks, gangExists, ownGangIdsOf, loanOf, gangIdsOf, everyoneOf, leaderOf },
    ...{ startTimeOf, visitsOf, dueVisitsOf, firstStopOf },
    ...{ gangAbsencesOf, absencesOf, isOff },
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
