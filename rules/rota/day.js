// One person's day. Clocking, the plan, Where now, missing days, reminders and pay all ask this, through `rota.dayOf`.
// Each function takes the rota's gangs and calendar, and that person's records for the date.
import { sortBy, unique } from '../basics/collections.js';
import { dateWithin, inForceOn, londonDate, londonTime, nearestInstant, weekday } from '../basics/time.js';
import { dueTimeWith, fillTheDay, NOON, shareOutDay } from './absences.js';
import { spellAt } from './spells.js';
import { isNightStart } from './visits.js';

const NOT_EMPLOYED = {
  employed: false,
  on_books: false,
  gang_id: null,
  own_gang_id: null,
  loan: null,
  leader_id: null,
  usual_days: [],
  is_usual: false,
  away: [],
  absences: [],
  is_off: false,
  booked: [],
  stops: [],
  start_at: null,
  due_at: null,
  is_night: false,
};

const isDisbanded = (rota, gangId, date) => rota.gangs.get(gangId)?.disbanded_on <= date;

/** A move counts at once. Looking back, a day belongs to the gang that they were still in at noon. */
const ownGangIdOf = (rota, { memberships, isPast }, date) => {
  const real = sortBy(
    memberships.filter((each) => rota.gangExists(each.gang_id, date)),
    (each) => each.left_at ?? '',
    (each) => each.gang_id,
  );
  const atNoon =
    isPast && real.find((each) => each.left_on === date && each.left_at && londonTime(each.left_at) >= NOON);
  // Before 0.3.0 a supervisor could be in two at once.
  const present = real.filter((each) => each.left_on !== date);
  const due = present.length > 1 && present.find((each) => rota.dueVisitsOf(each.gang_id, date).length);
  return (atNoon || due || present[0])?.gang_id ?? null;
};

/** What a gang had been given for the day before they moved out of it stays theirs. */
const absencesKeptFromMove = (rota, { memberships }, date) =>
  memberships
    .filter((each) => each.left_on === date && each.left_at)
    .flatMap((each) => rota.gangAbsencesOf(each.gang_id, date).filter(({ created_at: at }) => !(at > each.left_at)));

/** On their usual days they go with the gang. On any other, only if the gang was booked for a day that the firm does not work. */
const visitsFor = (rota, gangId, isUsual, date) => {
  if (isUsual) return rota.visitsOf(gangId, date);
  return rota.isWorkingDay(date) ? [] : rota.dueVisitsOf(gangId, date);
};

/**
 * employed, on_books   whether they work here; and whether Putlog knew of them by then
 * gang_id, leader_id   the gang that they are with, which is their own (`own_gang_id`) unless there is a `loan`
 * usual_days, is_usual their usual weekdays, and whether this is one and not a bank holiday. Only then is an absence counted
 * away                 the absences whose dates hold this one: none, one, or a morning and an afternoon
 * absences, is_off     the same, if they would otherwise be working; and whether those fill the day
 * booked, start_at     the day's stops, each with its `start_time`, and when the first starts, whatever their absences
 * stops, due_at        where and when they are expected, which is nowhere if they are off
 */
export const personsDay = (rota, records, date) => {
  const { person } = records;
  if (!person || records.hasLeft || person.started_on > date) return { ...NOT_EMPLOYED, date };

  const loan = (records.isPast || !isDisbanded(rota, records.loan?.gang_id, date) ? records.loan : null) ?? null;
  const ownGangId = ownGangIdOf(rota, records, date);
  const gangId = loan?.gang_id ?? ownGangId;

  const usualDays = inForceOn(person.working_weeks ?? [], date)?.days ?? rota.workingDaysOn(date);
  const isUsual = usualDays.includes(weekday(date)) && !rota.bankHolidayOn(date);
  const visits = gangId ? visitsFor(rota, gangId, isUsual, date) : [];
  const booked = visits.map((visit, turn) => ({
    ...visit,
    start_time: turn ? visit.start_time : rota.startTimeOf(visit, date),
  }));

  const ofGangs = [
    ...(loan ? [] : absencesKeptFromMove(rota, records, date)),
    ...(gangId ? rota.gangAbsencesOf(gangId, date) : []),
  ];
  const away = shareOutDay([...records.absences, ...ofGangs]);
  const absences = isUsual || booked.length ? away : [];
  const isOff = fillTheDay(absences);
  const start = booked[0]?.start_time;
  const startAt = start ? nearestInstant(date, start) : null;
  const dueAt = start && absences.length ? nearestInstant(date, dueTimeWith(absences, start)) : startAt;
  return {
    date,
    employed: true,
    on_books: person.added_on <= date,
    gang_id: gangId,
    own_gang_id: ownGangId,
    loan,
    leader_id: rota.leaderOf(gangId, date),
    usual_days: usualDays,
    is_usual: isUsual,
    is_bank_holiday: Boolean(rota.bankHolidayOn(date)),
    away,
    absences,
    is_off: isOff,
    booked,
    stops: isOff ? [] : booked,
    start_at: startAt,
    due_at: isOff ? null : dueAt,
    is_night: Boolean(start) && isNightStart(start),
  };
};

/**
 * The gangs in which they may have clocked in at `instant`, the day's gang first. It is more lenient than who is due, since a
 * phone may be behind the plan: a move, a loan, its end or a disbanding refuses no earlier tap. A supervisor may join any gang that they lead.
 */
export const gangsToClockIn = (rota, records, date, instant) => {
  const { person, loan, memberships } = records;
  const wasLentSince = loan && instant < loan.created_at && londonDate(instant) === londonDate(loan.created_at);
  const own = !loan || wasLentSince || isDisbanded(rota, loan.gang_id, date) ? memberships : [];
  const led = [...rota.gangs.values()].filter(
    (gang) => spellAt(gang.leads, instant)?.user_id === person?.id && !(gang.disbanded_on < date),
  );
  const ended = (person?.ended_loans ?? []).filter(
    (each) => instant < each.ended_at && dateWithin(date, each.from, each.to),
  );
  const others = [
    loan?.gang_id,
    ...[...own, ...ended].map((each) => each.gang_id).sort(),
    ...led.map((gang) => gang.id),
  ];
  return unique([personsDay(rota, records, date).gang_id, ...others]).filter(Boolean);
};
