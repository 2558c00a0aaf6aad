import { setImmediate as endOfTurn } from 'node:timers/promises';
import { inTransaction } from '../../db/connection.js';

const LARGEST_BATCH = 200;

/**
 * Turns `runMany(items)`, which returns a result for each item, into a function of a key and one item.
 * Calls with the same key go together if they come in one turn of the event loop, or while the last batch runs. So a rush
 * costs few trips to the database and nobody is given data from before they asked.
 */
export const inBatches = (runMany) => {
  const queues = new Map();

  const drain = async (key, queue) => {
    queues.set(key, queue);
    while (queue.length) {
      await endOfTurn();
      const batch = queue.splice(0, LARGEST_BATCH);
      await runMany(batch.map((call) => call.item)).then(
        (results) => batch.forEach((call, place) => call.resolve(results[place])),
        (error) => batch.forEach((call) => call.reject(error)),
      );
    }
    queues.delete(key);
  };

  return (key, item) => {
    // A transaction must see its own writes, and must not carry anyone else's.
    if (inTransaction()) return runMany([item]).then(([result]) => result);
    return new Promise((resolve, reject) => {
      if (queues.has(key)) queues.get(key).push({ item, resolve, reject });
      else drain(key, [{ item, resolve, reject }]);
    });
  };
};
