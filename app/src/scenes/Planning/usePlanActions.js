import { useMemo, useState } from 'react';
import { create } from 'zustand';
import { v4 as uuid } from 'uuid';
import { byId } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { addDays, dateWithin, londonTime, today } from '../../../../rules/basics/time.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { isClosed } from '../../../../rules/jobs/jobs.js';
import {
  booking,
  changingFrom,
  moving,
  partFrom,
  puttingBefore,
  replacingFrom,
  stretching,
  undoing,
} from '../../../../rules/planning/changes.js';
import { pushingBack } from '../../../../rules/planning/pushBack.js';
import { repeating } from '../../../../rules/planning/repeat.js';
import { shareOutDay, fillTheDay } from '../../../../rules/rota/absences.js';
import { FOR_NOW, spellAt } from '../../../../rules/rota/spells.js';
import { ask, toast } from '../../components/prompts';
import { useMe } from '../../queries/core';
import { fetchPlannedWeek, useBookVisit, useChangePlan, useReopenJob } from '../../queries/rota';
import { counted, dayName } from '../../utils/format';
import { describeDates } from '../../utils/planWords';
import { askIfNeeded } from '../../components/askIfNeeded';

// Outside the screen, so that Undo is still there after a look at Sites.
const useLast = create(() => null);
const setLast = (last) => useLast.setState(last, true);

/** For a change that Undo cannot take back, after which it would offer an older one. */
export const forgetLastChange = () => setLast(null);

const isOpen = (jobs) => (visit) => !visit.job_id || !spellAt(jobs.get(visit.job_id).closures, FOR_NOW);

const NO_FREE_DAY = {
  title: 'They have no free day in the next fortnight',
  message: 'Everything in the fortnight moves on by a day, so its last day may then hold two visits.',
  yes: 'Push it all back',
};

/** Every change to the plan, with the `last` one kept so that it can be undone: { words, changes, date }. */
export const usePlanActions = (rota) => {
  const { id: userId } = useMe();
  const last = useLast((kept) => (kept?.userId === userId ? kept : null));
  const [{ bookVisit, changePlan, reopen }] = useState({
    bookVisit: useBookVisit(),
    changePlan: useChangePlan(),
    reopen: useReopenJob(),
  });

  const actions = useMemo(() => {
    const { isWorkingDay } = rota;
    const send = (changes) => askIfNeeded(changePlan(changes));
    const keep = (words, changes) => setLast({ words, changes, date: today(), userId });
    const save = async (words, changes) => keep(words, await send(changes));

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
      /** `job` may be an { activity }. Resolves false if it is closed and is to stay so. */
      book: async (job, { gang, date, task = job.task, to = date }) => {
        if (job.id && isClosed(job) && !(await confirmReopening(job))) return false;
        const visit = await askIfNeeded(
          bookVisit({
            id: uuid(),
            job_id: job.id,
            activity: job.activity,
            note: job.note,
            gang_id: gang.id,
            from: date,
            to,
            task,
          }),
        );
        keep(`Booked ${placeOf(job)} for ${gang.name}, ${dayName(date)}`, booking(visit));
        return true;
      },
      move: async (visit, date, { gang, days }) => {
        await checkNotOnSite(visit, date);
        const changes = moving(visit, date, { gangId: gang.id, days, isWorkingDay }, uuid);
        await save(
          `Moved to ${gang.name}, ${describeDates({ from: addDays(partFrom(visit, date).from, days), to: changes.at(-1).after.to })}`,
          changes,
        );
      },
      stretch: (visit, date, to) =>
        save(`It now runs to ${dayName(to)}`, stretching(visit, date, { to, isWorkingDay }, uuid)),
      change: (visit, date, values) => save('Visit changed', changingFrom(visit, date, values, uuid())),
      putBefore: (visit, other, date) => save('Stops reordered', puttingBefore(visit, other, date, uuid())),
      remove: (visit, date) =>
        checkNotOnSite(visit, date).then(() => save('Visit removed', replacingFrom(visit, date, null))),

      pushBack: async (gang, date) => {
        const weeks = await Promise.all([0, 7, 14].map((days) => fetchPlannedWeek(addDays(date, days))));
        const [jobs, visits, absences] = ['jobs', 'assignments', 'absences'].map((kind) =>
          byId(weeks.flatMap((week) => week[kind])),
        );
        const isOff = (day) =>
          fillTheDay(
            shareOutDay(
              [...absences.values()].filter((off) => off.gang_id === gang.id && dateWithin(day, off.from, off.to)),
            ),
          );
        const theirs = [...visits.values()]
          .filter((visit) => visit.gang_id === gang.id && visit.job_id)
          .filter(isOpen(jobs));
        const { changes, hasFreeDay } = pushingBack(theirs, date, { isWorkingDay, isOff }, uuid);
        if (!changes.length) throw invalid('They carry on there with no last day, so there is nothing to push back.');
        if (hasFreeDay || (await ask(NO_FREE_DAY))) await save(`${gang.name} is pushed back a day`, changes);
      },

      repeatLastWeek: async (records, currentDate) => {
        const monday = records.week_start;
        const before = await fetchPlannedWeek(addDays(monday, -7));
        const [jobs, liveGangs] = [[...before.jobs, ...records.jobs], records.live_gangs].map(byId);
        const isBookable = (visit) => liveGangs.has(visit.gang_id) && isOpen(jobs)(visit);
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
  }, [bookVisit, changePlan, reopen, rota, userId]);

  return { actions, last };
};
