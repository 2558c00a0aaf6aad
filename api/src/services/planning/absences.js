import { randomUUID } from 'node:crypto';
import { forbidden, invalid, stale } from '../../../../rules/basics/refusal.js';
import { inChargeOf, isOffice } from '../../../../rules/basics/roles.js';
import { addDays, datesBetween, dateWithin, nowInstant } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { absencesClash } from '../../../../rules/rota/absences.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { Absence } from '../../models/Absence.js';
import { Gang } from '../../models/Gang.js';
import { User } from '../../models/User.js';
import { affectPlan } from '../rota/reach.js';
import { loadRotaRecords } from '../rota/records.js';

const whoIsOff = ({ user_id: userId, gang_id: gangId }) => (userId ? { userIds: [userId] } : { gangIds: [gangId] });

/** The records over an absence's dates, if the caller may mark that person or gang off. */
const recordsToMark = async (store, absence) => {
  const { user_id: userId, gang_id: gangId, from, to } = absence;
  await (userId ? store(User).get(userId) : store(Gang).get(gangId));
  const records = await loadRotaRecords(store, { from, to, ...whoIsOff(absence) });
  const rota = readRota(records, nowInstant());
  const gangIdsOn = (date) =>
    userId ? [...rota.ownGangIdsOf(userId, date), ...rota.gangIdsOf(userId, date)] : [gangId];
  const isTheirsOn = (date) => gangIdsOn(date).some((id) => inChargeOf(store.actor, id));
  if (!isOffice(store.actor) && !datesBetween(from, to).every(isTheirsOn))
    throw forbidden('You can mark off only a gang that you lead, and people on the days that they are in it.');
  return { rota, absences: records.absences };
};

const affectAbsence = (store, { from, to, ...absence }) => {
  const mayPayActor = Boolean(absence.gang_id) && absence.kind === 'weather';
  return affectPlan(store, TOPIC.absences, { ...whoIsOff(absence), from, to, isAddition: true, mayPayActor });
};

export const addAbsence = async (store, values) => {
  const { rota, absences } = await recordsToMark(store, values);
  const { user_id: userId = null, gang_id: gangId = null } = values;
  const workingDays = datesBetween(values.from, values.to).filter(rota.isWorkingDay);
  if (!workingDays.length)
    throw invalid('There is no working day in those dates, so there is nothing to mark off.', 'from');
  if (absences.some((other) => other.user_id === userId && other.gang_id === gangId && absencesClash(other, values)))
    throw invalid(
      `${userId ? 'They are' : 'That gang is'} already marked off on some of those days. Undo that first.`,
      'from',
    );
  await affectAbsence(store, values);
  const absence = await store(Absence).create(values);
  return { ...absence, days: workingDays.length * (values.half ? 0.5 : 1) };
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
