// Taps that the server has accepted, kept in case it is restored from an earlier backup.
// Each day has a document, so that a tap rewrites little, and takes the place of the day 15 before it.
import { sortBy } from '../../../../rules/basics/collections.js';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { DAY } from '../../../../rules/basics/time.js';

const DAYS = LIMITS.resendDays + 1;

export const openSentTaps = (storage, outboxKey) => {
  const keys = Array.from({ length: DAYS }, (_, place) => `sent/${outboxKey}/${place}`);
  const read = (key) => JSON.parse(storage.read(key) || 'null');

  return {
    /** `number` puts it in order among the others. */
    keep: (item, number) => {
      const day = Math.floor(Date.now() / DAY);
      const key = keys[day % DAYS];
      const earlier = read(key);
      const taps = [...(earlier?.day === day ? earlier.taps : []), { number, item }];
      try {
        storage.write(key, JSON.stringify({ day, taps }));
      } catch {
        // Storage is full. The server has the tap, and the next must not wait for room.
      }
    },

    /** Oldest first, each once. */
    all: () => {
      const taps = keys.flatMap((key) => read(key)?.taps ?? []);
      const inOrder = sortBy(taps, (tap) => tap.number).map(({ item }) => [item.id, item]);
      return [...new Map(inOrder).values()];
    },

    /** The outbox's own storage. When that is full, these give way to a tap that has not been sent. */
    givingWay: {
      read: (key) => storage.read(key),
      write: (key, text) => {
        try {
          storage.write(key, text);
        } catch {
          for (const each of keys.filter(read)) storage.write(each, '');
          storage.write(key, text);
        }
      },
    },
  };
};
