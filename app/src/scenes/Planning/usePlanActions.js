import { useMemo, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { byId } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { addDays, londonTime, today } from '../../../../rules/basics/time.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { isClosed } from '../../../../rules/jobs/jobs.js';
import {
  booking,
  changingFrom,
  moving,
  puttingBefore,
  repeating,
  replacingFrom,
  stretching,
  undoing,
} from '../../../../rules/planning/changes.js';
import { FOR_NOW, spellAt } from '../../../../rules/rota/spells.js';
import { ask, toast } from '../../components/prompts';
import { fetchPlannedWeek, useChangePlan, useReopenJob } from '../../queries/rota';
import { counted, dayName } from '../../utils/format';
import { describeDates } from '../../utils/planWords';
import { askIfNeeded } from '../../components/askIfNeeded';

/** Every change to the plan, with the `last` one kept so that it can be undone: { words, changes, date }. */
export const usePlanActions = (rota) => {
  const [last, setLast] = useState(null);
  const [{ changePlan, reopen }] = useState({ changePlan: useChangePlan(), reopen: useReopenJob() });

  const actions = useMemo(() => {
    const { isWorkingDay } = rota;
    const send = (changes) => askIfNeeded(changePlan(changes));
    const save = async (words, changes) => setLast({ words, changes: await send(changes), date: today() });

    const checkNotOnSite = async (visit, date) => {
      const start = rota.startTimeOf(visit, date);
      if (date !== today() || londonTime(Date.now()) < start || rota.gangAbsencesOf(visit.gang_id, date).length) return;
      const message = `They were due at ${start}. A clock-in that is still on a phone will have to be sent as a missed shift.`;
      if (!(await ask({ title: 'Take today’s visit away?', message, yes: 'Yes, they are not there' })))
        throw invalid('Nothing was changed.');
    };

    const confirmReopening = async (job) => {
      const state = job.archived ? 'archived' : job.stage;
      const message =
        'Nobody can clock in on it until it is open again. It then stays open, even if the booking is undone.';
      const agreed = await ask({ title: `${placeOf(job)} is ${state}`, message, yes: 'Reopen and book it' });
      if (!agreed) return false;
      await reopen(job);
      toast(`${placeOf(job)} is open again`);
      return true;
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
      move: async (visit, date, { gang, days }) => {
        await checkNotOnSite(visit, date);
        const changes = moving(visit, date, { gangId: gang.id, days, isWorkingDay }, uuid());
        await save(`Moved to ${gang.name}, ${describeDates(changes[changes.length - 1].after)}`, changes);
      },
      stretch: (visit, date, to) =>
        save(`It now runs to ${dayName(to)}`, stretching(visit, date, { to, isWorkingDay }, uuid)),
      change: (visit, date, values) => save('Visit changed', changingFrom(visit, date, values, uuid())),
      putBefore: (visit, other, date) => save('Stops reordered', puttingBefore(visit, other, date, uuid())),
      remove: (visit, date) =>
        checkNotOnSite(visit, date).then(() => save('Visit removed', replacingFrom(visit, date, null))),

      repeatLastWeek: async (records, currentDate) => {
        const monday = records.week_start;
        const before = await fetchPlannedWeek(addDays(monday, -7));
        const [jobs, liveGangs] = [before.jobs, records.live_gangs].map(byId);
        const isBookable = (visit) =>
          liveGangs.has(visit.gang_id) && !spellAt(jobs.get(visit.job_id).closures, FOR_NOW);
        const changes = repeating(
          {
            lastWeek: before.assignments,
            thisWeek: records.assignments,
            monday,
            day: currentDate,
            isBookable,
            isWorkingDay,
          },
          uuid,
        );
        if (!changes.length)
          throw invalid('Nothing to repeat: last week’s jobs are closed, or those days are past or planned already.');
        await save(`Repeated ${counted(changes.length, 'visit')} from last week`, changes);
      },

      undo: async (changes) => {
        await send(undoing(changes));
        setLast(null);
        toast('Undone');
      },
    };
  }, [changePlan, reopen, rota]);

  return { actions, last };
};
