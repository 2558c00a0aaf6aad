import { v4 as uuid } from 'uuid';
import { pick } from '../../../rules/basics/collections.js';
import { nowInstant } from '../../../rules/basics/time.js';
import { checkTimes } from '../../../rules/hours/shifts.js';
import { currentFix } from '../services/location';
import { outboxOf } from '../services/outbox';
import { clockInItem, clockOutItem, fixFor } from '../services/outbox/clockItems.js';
import { useMe } from './core';

const labelFor = (person, place) => ({ ...place, user_id: person.id, user_name: person.name });

const inItem = (person, place, tap) =>
  clockInItem({ id: uuid(), ...pick(place, ['job_id', 'activity']), ...tap }, labelFor(person, place));

const outItem = (entry, tap) => {
  // A finish before the start means that the phone's clock was changed. That tap is still stored, and comes back as not accepted.
  if (tap.out_at > entry.in_at) checkTimes({ ...entry, break_minutes: 0, ...tap });
  return clockOutItem(entry, tap);
};

/** Every clock write. Each is stored on the phone, with the time of the tap, before the call returns. */
export const useClocking = () => {
  const me = useMe();
  const outbox = outboxOf(me.id);

  // The phone's position is only ever its holder's.
  const storeTaps = (items) => {
    const isMine = (item) => item.label.user_id === me.id;
    const locate = async () => {
      const fix = await currentFix();
      return (item) => fixFor(item, isMine(item) ? fix : null);
    };
    outbox.add(items, items.some(isMine) ? locate() : null);
  };

  const refusedFinishesOf = (entry) =>
    outbox
      .getSnapshot()
      .items.filter((item) => item.entry_id === entry.id && item.kind === 'clock_out' && item.state === 'refused');

  return {
    refusedFinishesOf,

    clockIn: (people, place, more) => {
      const now = nowInstant();
      storeTaps(people.map((person) => inItem(person, place, { in_at: now, ...more })));
    },

    /** With `nextPlace` it is a move: out and in again at one instant, stored together. */
    clockOut: (entries, more, nextPlace) => {
      const now = nowInstant();
      const moveOn = (entry) =>
        nextPlace ? [inItem({ id: entry.user_id, name: entry.user_name }, nextPlace, { in_at: now })] : [];
      storeTaps(entries.flatMap((entry) => [outItem(entry, { out_at: now, ...more }), ...moveOn(entry)]));
    },

    /** A finish that was typed. It takes the place of any clock-out of that entry that was not accepted. */
    claimFinish: (entry, tap) => {
      outbox.replace(
        refusedFinishesOf(entry).map((item) => item.id),
        [outItem(entry, { ...tap, claimed: true })],
      );
    },

    /** A missed shift. Given the id of a clock-in that was not accepted, it takes that one's place. */
    claimShift: (person, place, tap) => {
      const item = inItem(person, place, tap);
      outbox.replace([item.id], [item]);
    },
  };
};
