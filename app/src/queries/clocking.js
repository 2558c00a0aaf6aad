import { v4 as uuid } from 'uuid';
import { pick } from '../../../rules/basics/collections.js';
import { nowInstant } from '../../../rules/basics/time.js';
import { checkTimes } from '../../../rules/hours/shifts.js';
import { currentPosition } from '../services/location';
import { outboxOf } from '../services/outbox';
import { choiceItem, clockInItem, clockOutItem, positionFor } from '../services/outbox/clockItems.js';
import { useMe } from './core';

const labelFor = (person, place) => ({ ...place, user_id: person.id, user_name: person.name });

const inItem = (person, place, tap) =>
  clockInItem({ id: uuid(), ...pick(place, ['job_id', 'activity', 'place_words']), ...tap }, labelFor(person, place));

const outItem = (entry, tap) => {
  // A finish before the start means that the phone's clock was changed. That tap is still stored, and comes back as not accepted.
  if (tap.out_at > entry.in_at) checkTimes({ in_at: entry.in_at, break_minutes: 0, ...tap });
  return clockOutItem(entry, tap);
};

const ANSWER_WITHIN_MS = 15_000;

/** Resolves with 'sent', with 'pending' if there is no answer soon, or with the item that was not accepted. */
const outcomeOf = (outbox, items) =>
  new Promise((resolve) => {
    const finish = (outcome) => {
      clearTimeout(timer);
      stop();
      resolve(outcome);
    };
    const timer = setTimeout(finish, ANSWER_WITHIN_MS, 'pending');
    const stop = outbox.subscribe(() => {
      const left = outbox.getSnapshot().items.filter((item) => items.some(({ id }) => id === item.id));
      const refused = left.find((item) => item.state === 'refused');
      if (refused || !left.length) finish(refused ?? 'sent');
    });
  });

/**
 * Every clock write. Each is stored on the phone, with the time of the tap, before the call returns.
 * A clock-in, clock-out or missed shift returns a function that waits for its outcome.
 */
export const useClocking = () => {
  const me = useMe();
  const outbox = outboxOf(me.id);

  // The phone's position is only ever its holder's, and only for a tap made now.
  const storeTaps = (items) => {
    const isMine = (item) => item.label.user_id === me.id && !item.body.claimed;
    const locate = async () => {
      const position = await currentPosition();
      return (item) => positionFor(item, isMine(item) ? position : null);
    };
    outbox.add(items, items.some(isMine) ? locate() : null);
    return () => outcomeOf(outbox, items);
  };

  const refusedFinishesOf = (entry) =>
    outbox
      .getSnapshot()
      .items.filter((item) => item.entry_id === entry.id && item.kind === 'clock_out' && item.state === 'refused');

  // No earlier than the clock-in, which another phone's clock may have put a little ahead.
  const choose = (entry, kind, values) => {
    outbox.add([
      choiceItem({ user_name: me.name, ...entry }, kind, { ...values, at: [nowInstant(), entry.in_at].sort()[1] }),
    ]);
  };

  return {
    refusedFinishesOf,

    /** `typedAt` is an earlier time that was typed, which the approver then checks. */
    clockIn: (people, place, { typedAt, ...more } = {}) => {
      const time = typedAt ? { in_at: typedAt, claimed: true } : { in_at: nowInstant() };
      return storeTaps(people.map((person) => inItem(person, place, { ...time, ...more })));
    },

    /** With `nextPlace` it is a move: out and in again at one instant, stored together. */
    clockOut: (entries, { typedAt, nextPlace, ...more } = {}) => {
      const [at, claimed] = [typedAt ?? nowInstant(), typedAt && { claimed: true }];
      const moveOn = (entry) =>
        nextPlace ? [inItem({ id: entry.user_id, name: entry.user_name }, nextPlace, { in_at: at, ...claimed })] : [];
      return storeTaps(
        entries.flatMap((entry) => [outItem(entry, { out_at: at, ...claimed, ...more }), ...moveOn(entry)]),
      );
    },

    /** For a shift that has finished: the same finish again, now with the gang's break. */
    giveDayBreak: (entry, minutes) =>
      outbox.add([clockOutItem(entry, { out_at: entry.out_at, day_break_minutes: minutes })]),

    chooseBreak: (entry, minutes) => choose(entry, 'break', { break_minutes: minutes }),

    writeNote: (entry, note) => choose(entry, 'note', { note }),

    /** A finish that was typed. It takes the place of any clock-out of that entry that was not accepted. */
    claimFinish: (entry, tap) => {
      outbox.replace(
        refusedFinishesOf(entry).map((item) => item.id),
        [outItem(entry, { ...tap, claimed: true })],
      );
    },

    /** A missed shift for each of `people`. Given the id of a clock-in that was not accepted, the first takes its place. */
    claimShift: (people, place, { id, ...tap }) => {
      const items = people.map((person, index) => inItem(person, place, { ...tap, ...(index === 0 && { id }) }));
      outbox.replace([items[0].id], items);
      return () => outcomeOf(outbox, items);
    },
  };
};
