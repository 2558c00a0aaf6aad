import { sum } from '../../../../rules/basics/collections.js';
import { looksForgotten } from '../../../../rules/hours/flags.js';
import { useClockDraft } from '../../queries/clockDraft';
import { useClocking } from '../../queries/clocking';
import { useClockPlan } from '../../queries/clockPlan';
import { useMe } from '../../queries/core';

/** The signed-in person's own clock: where they are, where they could be, and their taps. */
export const useMyClock = () => {
  const me = useMe();
  const plan = useClockPlan();
  const clocking = useClocking();
  const { draft, change, clear } = useClockDraft(plan.date);

  const entries = plan.entriesOf(me.id);
  const open = plan.openEntryOf(me.id);
  const places = plan.placesOf(plan.gangIdsOf(me.id));
  const lastJobToday = entries.filter((entry) => entry.work_date === plan.date && entry.job_id).pop()?.job_id;
  const place =
    [draft.place_id, lastJobToday].map((id) => places.find((each) => each.id === id)).find(Boolean) ?? places[0];

  const finishedToday = entries.filter(
    (entry) => entry.work_date === plan.date && entry.out_at && entry.status !== 'rejected',
  );
  // After a clock-out, a note is about the shift just finished.
  const noted = open ?? finishedToday[finishedToday.length - 1];

  /** Hands what was typed to its shift. With none yet, it waits for the clock-in, whoever taps that. */
  const saveDraft = () => {
    const entry = draft.entry_id ? entries.find(({ id }) => id === draft.entry_id) : open;
    if (!entry) return draft.entry_id && plan.query.data && clear();
    if (draft.note !== null && draft.note.trim() !== (entry.note ?? '')) clocking.writeNote(entry, draft.note);
    return clear();
  };

  return {
    plan,
    entries,
    open,
    forgotten: Boolean(open) && looksForgotten(open, plan.now),
    places,
    place,
    choose: (id) => change({ place_id: id }),
    note: draft.note ?? noted?.note ?? null,
    typeNote: (note) => change({ note: note ?? '', entry_id: draft.entry_id ?? noted?.id ?? null }),
    noteIsFor: noted ? 'this shift' : 'your next clock-in',
    breaksSoFar: sum(finishedToday, (entry) => entry.break_minutes),
    saveDraft,
    chooseBreak: (minutes) => clocking.chooseBreak(open, minutes),
    clockIn: () => {
      clocking.clockIn([me], place, { note: draft.note });
      clear();
    },
    clockOut: (nextPlace) => {
      clocking.clockOut([{ ...open, user_name: me.name }], { nextPlace });
    },
  };
};
