import { Cron } from 'croner';
import { importFolder } from '../../importFolder.js';
import { isClockInDoubt } from './clock.js';
import { reportFault } from './faults.js';

const STOP_GRACE_MS = 5000;

/**
 * Each file in scheduled/, and each of `more`, has `when` (a cron pattern, in London time) and `run`. It also runs at start,
 * to catch up. None runs while the clock is in doubt, unless it has `whateverTheClock`. A long one heeds the
 * signal that `run` is given, which aborts soon after the server is told to stop.
 */
export const startSchedule = async (...more) => {
  const tasks = [...(await importFolder(new URL('../scheduled/', import.meta.url))), ...more];
  const running = new Set();
  const abandon = new AbortController();
  const start = async (task) => {
    if (isClockInDoubt() && !task.whateverTheClock) return;
    const run = task.run(abandon.signal).catch((error) => reportFault(error, `Scheduled task ${task.name}`));
    running.add(run);
    await run.finally(() => running.delete(run));
  };
  const timers = tasks.map(
    (task) => new Cron(task.when, { timezone: 'Europe/London', protect: true }, () => start(task)),
  );
  tasks.forEach(start);
  return async () => {
    timers.forEach((timer) => timer.stop());
    const grace = setTimeout(() => abandon.abort(), STOP_GRACE_MS);
    await Promise.all(running);
    clearTimeout(grace);
  };
};
