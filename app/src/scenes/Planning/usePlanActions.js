import { useMemo, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { byId } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { addDays } from '../../../../rules/basics/time.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { isClosed } from '../../../../rules/jobs/jobs.js';
import {
  booking,
  changingFrom,
  moving,
  puttingBefore,
  repeating,
  replacingFrom,
  undoing,
} from '../../../../rules/planning/changes.js';
import { FOR_NOW, spellAt } from '../../../../rules/rota/spells.js';
import { ask, toast } from '../../components/prompts';
import { fetchPlannedWeek, useChangePlan, useReopenJob } from '../../queries/rota';
import { counted, dayName } from '../../utils/format';

/** Every change to the plan, with the `last` one kept so that it can be undone: { words, changes }. */
export const usePlanActions = () => {
  const [last, setLast] = useState(null);
  const [{ changePlan, reopen }] = useState({ changePlan: useChangePlan(), reopen: useReopenJob() });

  const actions = useMemo(() => {
    const save = async (words, changes) => setLast({ words, changes: await changePlan(changes) });

    const confirmReopening = async (job) => {
      const state = job.archived ? 'archived' : job.stage;
      const message = 'Nobody can clock in on it until it is open again.';
      const agreed = await ask({ title: `${placeOf(job)} is ${state}`, message, yes: 'Reopen and book it' });
      if (agreed) await reopen(job);
      return agreed;
    };

    return {
      /** Resolves false if the job is closed and is to stay so. */
      book: async (job, { gang, date, task }) => {
        if (isClosed(job) && !(await confirmReopening(job))) return false;
        await save(
          `Booked ${placeOf(job)} for ${gang.name}, ${dayName(date)}`,
          booking({ id: uuid(), job_id: job.id, gang_id: gang.id, from: date, to: date, task }),
        );
        return true;
      },
      move: (visit, date, { gang, days }) =>
        save(
          `Moved to ${gang.name}, ${dayName(addDays(date, days))}`,
          moving(visit, date, { gangId: gang.id, days }, uuid()),
        ),
      change: (visit, date, values) =>
        save(
          values.to ? `The visit now ends on ${dayName(values.to)}` : 'Visit changed',
          changingFrom(visit, date, values, uuid()),
        ),
      putBefore: (visit, other, date) => save('Stops reordered', puttingBefore(visit, other, date, uuid())),
      remove: (visit, date) => save('Visit removed', replacingFrom(visit, date, null)),

      repeatLastWeek: async (records, currentDate) => {
        const monday = records.week_start;
        const before = await fetchPlannedWeek(addDays(monday, -7));
        const [jobs, liveGangs] = [before.jobs, records.live_gangs].map(byId);
        const isBookable = (visit) =>
          liveGangs.has(visit.gang_id) && !spellAt(jobs.get(visit.job_id).closures, FOR_NOW);
        const changes = repeating(
          { lastWeek: before.assignments, thisWeek: records.assignments, monday, day: currentDate, isBookable },
          uuid,
        );
        if (!changes.length) throw invalid('Nothing to repeat: last week’s visits are closed, past or booked already.');
        await save(`Repeated ${counted(changes.length, 'visit')} from last week`, changes);
      },

      undo: async (changes) => {
        await changePlan(undoing(changes));
        setLast(null);
        toast('Undone');
      },
    };
  }, [changePlan, reopen]);

  return { actions, last };
};
