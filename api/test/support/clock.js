import { mock } from 'node:test';

/** Runs `work` with this process's clock, and so the clock of a server from `startApi`, set to `instant`. */
export const asOf = async (instant, work) => {
  mock.timers.enable({ apis: ['Date'], now: new Date(instant) });
  try {
    return await work();
  } finally {
    mock.timers.reset();
  }
};
