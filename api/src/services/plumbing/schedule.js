import { Cron } from 'croner';
import { importFolder } from '../../importFolder.js';
import { reportFault } from './faults.js';

/** Each file in scheduled/ exports `when` (a cron pattern, in London time) and `run`. It also runs at start, to catch up. */
export const startSchedule = async () => {
  const tasks = await importFolder(new URL('../scheduled/', import.meta.url));
  const running = new Set();
  const start = (task) => {
    const run = task.run().catch((error) => reportFault(error, `Scheduled task ${task.name}`));
    running.add(run);
    return run.finally(() => running.delete(run));
  };
  const timers = tasks.map(
    (task) => new Cron(task.when, { timezone: 'Europe/London', protect: true }, () => start(task)),
  );
  tasks.forEach(start);
  return async () => {
    timers.forEach((timer) => timer.stop());
    await Promise.all(running);
  };
};
