const AT_ONCE = 4;

const waiting = [];
let taken = 0;

const passOn = () => (waiting.length ? waiting.shift()() : (taken -= 1));

/** Waits for one of a few turns, which is held until `over` resolves. */
export const takeTurn = async (over) => {
  if (taken < AT_ONCE) taken += 1;
  else await new Promise((resolve) => waiting.push(resolve));
  over.then(passOn);
};
