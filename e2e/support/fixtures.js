import { expect, test as base } from '@playwright/test';
import { emptyStorage } from '../../api/test/support/database.js';
import { smallFirm } from '../../api/test/support/firm.js';
import { skipFirstStart } from '../../api/test/support/firstStart.js';
import { clockOutBy, freshInstall, spawnServer } from '../../api/test/support/process.js';
import { DAY, londonInstant, today, toMs } from '../../rules/basics/time.js';
import { signInAs } from './app.js';

export { expect };

export const test = base.extend({
  /** The real server, in another time zone. Tests share it, each with a company of its own. */
  server: [
    async ({}, use) => {
      const storage = await emptyStorage();
      await skipFirstStart(storage.env);
      const server = await spawnServer({ ...storage.env, TZ: 'Asia/Tokyo', TRUST_PROXY: '1' });
      await use(server);
      await server.stop();
      await storage.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** The time today at which the demo starts, for tests that count who is due. Null is the real time. */
  demoTime: [null, { option: true }],

  /** A server of its own with the demo firm. `now()` reads its clock. */
  demo: async ({ demoTime }, use) => {
    const outByMs = demoTime ? toMs(londonInstant(today(), demoTime)) - Date.now() : 0;
    const server = await spawnServer({ PORT: '0', ...clockOutBy(outByMs / DAY) }, { args: ['demo'] });
    await use({ ...server, now: () => Date.now() + outByMs });
    await server.stop();
  },

  /** `install()` gives storage of the test's own, on which to start servers and run commands. */
  install: async ({}, use) => {
    const cleanUps = [];
    await use(() => freshInstall({ after: (cleanUp) => cleanUps.push(cleanUp) }));
    for (const cleanUp of cleanUps) await cleanUp();
  },

  firm: async ({ server }, use) => use(await smallFirm(server)),

  /** `open(who)` gives a page on a phone of its own, signed in as one of the API clients. An uncaught error fails the test. */
  open: async ({ browser }, use) => {
    const contexts = [];
    const errors = [];
    await use(async (who, { path = '', now, prepare, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (error) => errors.push(error.error().stack));
      if (now) await context.clock.setSystemTime(now);
      const page = await context.newPage();
      await prepare?.(page);
      await signInAs(page, who, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
