import { sum, unique } from '../../../../rules/basics/collections.js';
import { nowInstant } from '../../../../rules/basics/time.js';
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
  const day = plan.presentDayOf(me.id);
  const gangIds = unique([day.gang_id, plan.rota.dayOf(me.id, plan.date).gang_id, ...me.led_gang_ids]).filter(Boolean);
  const places = plan.placesOf(gangIds, day.date);
  const thatDay = entries.filter((entry) => entry.work_date === day.date && entry.status !== 'rejected');
  const lastJob = thatDay.filter((entry) => entry.job_id).pop()?.job_id;
  const place = [draft.place_id, lastJob].map((id) => places.find((each) => each.id === id)).find(Boolean) ?? places[0];

  const finished = thatDay.filter((entry) => entry.out_at);
  // After a clock-out, a note is about the shift just finished.
  const noted = open ?? finished.at(-1);

  /** Hands what was typed to its shift. With none yet, it waits for the next, whoever taps that. */
  const saveDraft = () => {
    const isNext = (entry) => entry === open || (entry.status !== 'rejected' && entry.out_at > draft.noted_at);
    const entry = entries.find(draft.entry_id ? ({ id }) => id === draft.entry_id : isNext);
    if (!entry) return draft.entry_id && plan.query.data && change({ entry_id: null });
    if (draft.note !== null && draft.note.trim() !== (entry.note ?? '')) clocking.writeNote(entry, draft.note);
    return clear();
  };

  return {
    plan,
    day,
    isDayOff: !thatDay.length && !open && (day.is_off || (!day.is_usual && !day.stops.length)),
    entries,
    open,
    forgotten: Boolean(open) && looksForgotten(open, plan.now),
    places,
    place,
    choose: (id) => change({ place_id: id }),
    note: draft.note ?? noted?.note ?? null,
    typeNote: (note) =>
      change({ note: note ?? '', noted_at: nowInstant(), entry_id: draft.entry_id ?? noted?.id ?? null }),
    noteIsFor: noted ? 'this shift' : 'your next shift, kept on this phone until then',
    breaksSoFar: sum(finished, (entry) => entry.break_minutes),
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
