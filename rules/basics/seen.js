import { stale } from './refusal.js';

const inOrder = (ids) => [...ids].sort().join();

/** A list is saved whole, so one that has changed since its sender saw it would lose that change. `seenIds` may be left out. */
export const checkAsSeen = (seenIds, presentIds, what) => {
  if (seenIds && inOrder(seenIds) !== inOrder(presentIds))
    throw stale(`Someone else has just changed ${what}. Check them and save again.`);
};
