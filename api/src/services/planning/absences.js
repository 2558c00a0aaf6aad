import { randomUUID } from 'node:crypto';
import { pick } from '../../../../rules/basics/collections.js';
import { dayName } from '../../../../rules/basics/dayNames.js';
import { forbidden, invalid, stale, unconfirmed } from '../../../../rules/basics/refusal.js';
import { inChargeOf, isOffice } from '../../../../rules/basics/roles.js';
import { addDays, datesBetween, dateWithin, nowInstant } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { countedAbsences } from '../../../../rules/pay/daysOff.js';
import { WORK_KINDS } from '../../../../rules/pay/kinds.js';
import { absencesClash } from '../../../../rules/rota/absences.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { Absence } from '../../models/Absence.js';
import { Gang } from '../../models/Gang.js';
import { User } from '../../models/User.js';
import { affectPlan } from '../rota/reach.js';
import { loadRotaRecords } from '../rota/records.js';

const whoIsOff = ({ user_id: userId, gang_id: gangId }) => (userId ? { userIds: [userId] } : { gangIds: [gangId] });

export const mayMarkOff = (actor, rota, { user_id: userId, gang_id: gangId, from, to }) => {
  const gangIdsOn = (date) =>
    userId ? Object.values(pick(rota.dayOf(userId, date), ['gang_id', 'own_gang_id'])) : [gangId];
  const isTheirsOn = (date) => gangIdsOn(date).some((id) => inChargeOf(actor, id));
  return isOffice(actor) || datesBetween(from, to).every(isTheirsOn);
};

/** The records over an absence's dates, if the caller may mark that person or gang off. */
const recordsToMark = async (store, absence) => {
  const { user_id: userId, gang_id: gangId, from, to } = absence;
  await (userId ? store(User).get(userId) : store(Gang).get(gangId));
  const records = await loadRotaRecords(store, { from, to, ...whoIsOff(absence) });
  const rota = readRota(records, nowInstant());
  if (!mayMarkOff(store.actor, rota, absence))
    throw forbidden('You can mark off only a gang that you lead, and people on the days that they are in it.');
  return { rota, absences: records.absences };
};

const affectAbsence = (store, { from, to, ...absence }) => {
  const mayPayActor = Boolean(absence.gang_id) && absence.kind === 'weather';
  return affectPlan(store, TOPIC.absences, { ...whoIsOff(absence), from, to, isAddition: true, mayPayActor });
};

/** The dates of an absence on which it would apply, each with whether it is a usual working day. */
const daysIn = (rota, { user_id: userId, gang_id: gangId, from, to }) =>
  datesBetween(from, to).flatMap((date) => {
    const day = userId
      ? rota.dayOf(userId, date)
      : { is_usual: rota.isWorkingDay(date), booked: rota.dueVisitsOf(gangId, date) };
    return day.is_usual || day.booked.length ? { date, is_usual: day.is_usual } : [];
  });

const datesWithApprovedHours = async (store, { user_id: userId, from, to }) => {
  const lines = await store.sql(
    `SELECT DISTINCT date FROM pay_lines WHERE company_id = $1 AND user_id = $2 AND date BETWEEN $3 AND $4
       AND kind = ANY ($5) AND minutes > 0`,
    [userId, from, to, WORK_KINDS],
  );
  return lines.map((line) => line.date);
};

/** With `confirmed` false, it asks before marking off a day that has approved hours. */
export const addAbsence = async (store, values, { confirmed } = {}) => {
  const { rota, absences } = await recordsToMark(store, values);
  const { user_id: userId = null, gang_id: gangId = null } = values;
  const days = daysIn(rota, values);
  if (!days.length) throw invalid('There is no working day in those dates, so there is nothing to mark off.', 'from');
  if (absences.some((other) => other.user_id === userId && other.gang_id === gangId && absencesClash(other, values)))
    throw invalid(
      `${userId ? 'They are' : 'That gang is'} already marked off on some of those days. Undo that first.`,
      'from',
    );
  const worked = userId ? await datesWithApprovedHours(store, values) : [];
  const counted = days.filter(
    (day) => countedAbsences({ ...day, absences: [values] }, worked.includes(day.date)).length,
  );
  const overridden = days.filter((day) => day.is_usual && !counted.includes(day)).map((day) => dayName(day.date));
  if (overridden.length && confirmed === false)
    throw unconfirmed(
      `They have approved hours on ${overridden.join(' and ')}. The hours stand, and that is not counted as a day off.`,
    );
  await affectAbsence(store, values);
  const absence = await store(Absence).create(values);
  return { ...absence, days: counted.length * (values.half ? 0.5 : 1) };
};

/** With a `date`, only that day is taken out of it. */
export const removeAbsence = async (store, id, { date }) => {
  const absence = await store(Absence).get(id);
  await recordsToMark(store, date ? { ...absence, from: date, to: date } : absence);
  if (date && !dateWithin(date, absence.from, absence.to)) throw stale('That day is no longer part of this absence.');
  const pieces = date
    ? [
        { from: absence.from, to: addDays(date, -1) },
        { from: addDays(date, 1), to: absence.to },
      ]
    : [];
  const [kept, later] = pieces.filter(({ from, to }) => from <= to);
  await affectAbsence(store, absence);
  await (kept ? store(Absence).update(absence, kept) : store(Absence).remove(absence));
  if (later) await store(Absence).create({ ...absence, ...later, id: randomUUID() });
};
