import { inTransaction } from '../../db/connection.js';

const LARGEST_BATCH = 200;

/**
 * Turns `runMany(items)`, which returns a result for each item, into a function of a key and one item.
 * A lone call runs at once. Calls with the same key that come while it runs go together next, so a rush costs
 * few trips to the database and nobody is given data from before they asked.
 */
export const inBatches = (runMany) => {
  const queues = new Map();

  const drain = async (key, queue) => {
    queues.set(key, queue);
    while (queue.length) {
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
