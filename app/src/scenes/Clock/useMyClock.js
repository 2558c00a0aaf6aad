import { useState } from 'react';
import { useClockDraft } from '../../queries/clockDraft';
import { useClocking } from '../../queries/clocking';
import { useClockPlan } from '../../queries/clockPlan';
import { useMe } from '../../queries/core';
import { looksForgotten } from './shiftState';

/** The signed-in person's own clock: where they are, where they could be, and their taps. */
export const useMyClock = () => {
  const me = useMe();
  const plan = useClockPlan();
  const clocking = useClocking();
  const { draft, change, clear } = useClockDraft();
  const [chosenId, choose] = useState(null);

  const entries = plan.entries.filter((entry) => entry.user_id === me.id);
  const open = plan.openEntryOf(me.id);
  const places = plan.placesOf(plan.gangIdsOf(me.id));
  const lastJobToday = entries.filter((entry) => entry.work_date === plan.date && entry.job_id).pop()?.job_id;
  const place = [chosenId, lastJobToday].map((id) => places.find((each) => each.id === id)).find(Boolean) ?? places[0];

  return {
    plan,
    entries,
    open,
    forgotten: Boolean(open) && looksForgotten(open, plan.now),
    places,
    place,
    choose,
    draft,
    changeDraft: change,
    clockIn: () => {
      clocking.clockIn([me], place, { note: draft.note });
      clear();
      choose(null);
    },
    clockOut: (nextPlace) => {
      clocking.clockOut([{ ...open, user_name: me.name }], draft, nextPlace);
      clear();
    },
  };
};
