import { expect, test as base } from '@playwright/test';
import { emptyStorage } from '../../api/test/support/database.js';
import { smallFirm } from '../../api/test/support/firm.js';
import { skipFirstStart } from '../../api/test/support/firstStart.js';
import { freshInstall, spawnDemo, spawnServer } from '../../api/test/support/process.js';
import { shiftClock } from '../../api/test/support/testClock.cjs';
import { signInAs } from './app.js';

export { expect };

const shareTestClock = (context) => context.addInitScript(shiftClock, globalThis.clockAheadMs);

export const test = base.extend({
  context: async ({ context }, use) => {
    await shareTestClock(context);
    await use(context);
  },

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

  /** A server of its own with the demo firm. */
  demo: async ({}, use) => {
    const server = await spawnDemo();
    await use(server);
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
      await shareTestClock(context);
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
