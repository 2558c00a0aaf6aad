// The roll is one day of the rota with that day's entries: all that Where now is drawn from.
import { pick } from '../basics/collections.js';
import { isOffice } from '../basics/roles.js';

const brief = (absence) => pick(absence, ['id', 'kind', 'half', 'gang_id', 'from', 'to']);

/** `hidden` are entries that the viewer may not see. They say only that someone is with another gang. */
export const callRoll = (rota, date, { viewer, entries, hidden }) => {
  const clocked = new Set(entries.map((entry) => entry.user_id));
  const elsewhere = new Set(
    hidden.filter((entry) => entry.status === 'open' || entry.work_date === date).map((entry) => entry.user_id),
  );

  const people = [...rota.people.values()].flatMap((person) => {
    const { id, name, phone } = person;
    const gangIds = rota.gangIdsOf(id, date);
    const belongs = gangIds.length > 0 || (!isOffice(person) && (isOffice(viewer) || id === viewer.id));
    if (!clocked.has(id) && !(belongs && rota.isOnBooks(id, date))) return [];
    const [absences, loan] = [rota.absencesOf(id, date), rota.loanOf(id, date)];
    return {
      ...{ id, name, phone, gang_ids: gangIds },
      ...(absences.length > 0 && { absences: absences.map(brief) }),
      ...(loan && { loan }),
      ...(elsewhere.has(id) && { elsewhere: true }),
    };
  });

  const gangs = [...rota.gangs.values()]
    .filter((gang) => rota.gangExists(gang.id, date))
    .map((gang) => {
      const due = rota.dueVisitsOf(gang.id, date);
      const stops = rota.visitsOf(gang.id, date).map((visit) => ({
        job_id: visit.job_id,
        start_time: rota.startTimeOf(visit, date),
        due: due.includes(visit),
      }));
      return { ...pick(gang, ['id', 'name', 'colour']), supervisor_id: rota.leaderOf(gang.id, date), stops };
    });

  return { date, people, gangs, entries };
};
