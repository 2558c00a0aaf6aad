// The roll is one day of the rota with that day's entries: all that Where now is drawn from.
import { pick } from '../basics/collections.js';
import { inChargeOf, isOffice } from '../basics/roles.js';
import { nightStillAwaiting } from '../hours/workDate.js';
import { placeIdOf } from '../rota/visits.js';

const brief = (absence) => pick(absence, ['id', 'kind', 'half', 'gang_id', 'from', 'to']);

const expectation = (day) => ({ gang_id: day.gang_id, due_at: day.due_at, stops: day.stops.map(placeIdOf) });

/**
 * `hidden` are entries that the viewer may not see. They say only that someone is with another gang.
 * In the early hours of today, `lastNight` is { entries, now }, for those who were due yesterday evening.
 */
export const callRoll = (rota, date, { viewer, entries, hidden, lastNight }) => {
  const clocked = new Set(entries.map((entry) => entry.user_id));
  const elsewhere = new Set(
    hidden.filter((entry) => entry.status === 'open' || entry.work_date === date).map((entry) => entry.user_id),
  );

  const people = [...rota.people.values()].flatMap((person) => {
    const { id, name, phone } = person;
    const day = rota.dayOf(id, date);
    const night = lastNight && nightStillAwaiting(rota, id, lastNight.entries, lastNight.now);
    const gangIds = [day.gang_id, day.own_gang_id, night?.gang_id];
    const isTheirs = id === viewer.id || gangIds.some((gangId) => inChargeOf(viewer, gangId));
    const belongs = isTheirs && day.on_books && (gangIds.some(Boolean) || !isOffice(person));
    if (!clocked.has(id) && !belongs) return [];
    return {
      id,
      name,
      phone,
      ...expectation(day),
      ...(night && { last_night: { ...expectation(night), stop: pick(night.stops[0], ['job_id', 'activity']) } }),
      ...(day.absences.length > 0 && { absences: day.absences.map(brief) }),
      ...(day.loan && { loan: { ...day.loan, own_gang_id: day.own_gang_id } }),
      ...(elsewhere.has(id) && { elsewhere: true }),
    };
  });

  const gangs = [...rota.gangs.values()]
    .filter((gang) => rota.gangExists(gang.id, date))
    .map((gang) => {
      const due = rota.dueVisitsOf(gang.id, date);
      const stops = rota.visitsOf(gang.id, date).map((visit) => ({
        ...pick(visit, ['job_id', 'activity']),
        start_time: rota.startTimeOf(visit, date),
        due: due.includes(visit),
      }));
      return { ...pick(gang, ['id', 'name', 'colour']), supervisor_id: rota.leaderOf(gang.id, date), stops };
    });

  return { date, people, gangs, entries };
};
