import { create } from 'zustand';

const SLOW_MS = 700;

const useSlowReads = create(() => 0);

export const useIsReadSlow = () => useSlowReads((count) => count > 0);

/** Gives back `reading`, a promise, and counts it for as long as it is overdue. */
export const watchIfSlow = (reading) => {
  const timer = setTimeout(async () => {
    useSlowReads.setState((count) => count + 1);
    await Promise.allSettled([reading]);
    useSlowReads.setState((count) => count - 1);
  }, SLOW_MS);
  return reading.finally(() => clearTimeout(timer));
};
