import pLimit from 'p-limit';

const inTurn = pLimit(4);

/** Waits for one of a few turns, which is held until `over` resolves. */
export const takeTurn = (over) =>
  new Promise((begin) => {
    inTurn(() => {
      begin();
      return over;
    });
  });
