// For tests that live through a working day or week, whatever the real time is.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { emptyStorage } from '../../api/test/support/database.js';
import { smallFirm } from '../../api/test/support/firm.js';
import { skipFirstStart } from '../../api/test/support/firstStart.js';
import { spawnServer } from '../../api/test/support/process.js';
import { addDays, londonInstant } from '../../rules/basics/time.js';
import { expect, test as base } from './fixtures.js';

// With no bank holiday for the next ten weeks.
const FIRST_MONDAY = '2038-10-04';
// The database's own clock is not moved, so after 90 days a new sign-in would already have lapsed.
const WEEKS_A_SERVER = 10;

const isAtRest = () =>
  !navigator.onLine ||
  Object.keys(localStorage).every((key) => !key.startsWith('outbox/') || !JSON.parse(localStorage[key]).items.length);

export { expect };

const startMovableServer = async () => {
  const storage = await emptyStorage({ embedded: true });
  await skipFirstStart(storage.env);
  const clockFile = path.join(storage.env.DATA_DIR, 'clock');
  await writeFile(clockFile, FIRST_MONDAY);
  const server = await spawnServer({ ...storage.env, CLOCK_FILE: clockFile });
  const moveTo = async (instant) => {
    const from = server.output().length;
    await writeFile(clockFile, instant);
    process.kill(server.pid, 'SIGUSR2');
    await server.printed(/Clock moved/, from);
  };
  return { ...server, moveTo, weeksUsed: 0, remove: () => server.stop().then(() => storage.remove()) };
};

export const test = base.extend({
  /** `takeWeek()` gives a server, and a Monday that no test has used on it. */
  takeWeek: [
    async ({}, use) => {
      let server = await startMovableServer();
      await use(async () => {
        if (server.weeksUsed === WEEKS_A_SERVER) server = await server.remove().then(startMovableServer);
        return { server, monday: addDays(FIRST_MONDAY, 7 * server.weeksUsed++) };
      });
      await server.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** A week of its own, from early on Monday. `at(time, day)` moves the server and every phone; `phoneOf` opens one. */
  week: async ({ takeWeek, open }, use) => {
    const { server, monday } = await takeWeek();
    const pages = [];
    const instantOf = (time, day = 0) => londonInstant(addDays(monday, day), time);
    let now;
    const at = async (time, day) => {
      // A tap that is on its way while the clocks jump would look like one from a wrong clock.
      for (const page of pages) await expect.poll(() => page.evaluate(isAtRest)).toBe(true);
      now = instantOf(time, day);
      await server.moveTo(now);
      for (const page of pages) await page.clock.setSystemTime(now);
    };
    const phoneOf = async (who, options) => {
      pages.push(await open(who, { ...options, now }));
      return pages.at(-1);
    };
    await at('06:00');
    await use({ server, monday, dateOf: (day) => addDays(monday, day), instantOf, at, phoneOf });
  },

  firm: async ({ week }, use) => use(await smallFirm(week.server)),
});
