import { emptyStorage } from '../api/test/support/database.js';
import { smallFirm } from '../api/test/support/firm.js';
import { spawnServer } from '../api/test/support/process.js';
import { startSentry } from '../api/test/support/sentry.js';
import { openFromMenu, readyForOffline, signInAs, tap, text } from './support/app.js';
import { expect, test as base } from './support/fixtures.js';

const test = base.extend({
  reporting: async ({}, use) => {
    const [sentry, storage] = [await startSentry(), await emptyStorage()];
    const server = await spawnServer({ ...storage.env, SENTRY_DSN: sentry.dsn });
    await use({ sentry, ...(await smallFirm(server)) });
    sentry.stop();
    await server.stop();
    await storage.remove();
  },
});

const crash = (page, message) =>
  page.evaluate((words) => {
    setTimeout(() => {
      throw new TypeError(words);
    });
  }, message);

test('with no DSN, Sentry is neither loaded nor cached', async ({ firm, open }) => {
  const page = await open(firm.worker);
  await readyForOffline(page);
  const fetched = await page.evaluate(async () => {
    const cached = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return [
      ...cached.flat().map((request) => request.url),
      ...performance.getEntriesByType('resource').map((entry) => entry.name),
    ].join('\n');
  });
  expect(fetched).toMatch(/assets\/index/);
  expect(fetched).not.toMatch(/sentry/i);
});

test('an unhandled error is reported with nothing personal, and the app carries on when Sentry is down', async ({
  reporting,
  page,
}) => {
  const { sentry, admin, worker } = reporting;
  await signInAs(page, admin, `menu/person?id=${worker.id}`);
  await page.waitForFunction(() => window.__SENTRY__);
  await expect(text(page, worker.email)).toBeVisible();
  await tap(page, 'Edit');
  await crash(page, `Will Work <${worker.email}> is at 53.48081, -2.24261`);

  const [event] = await sentry.events(1);
  expect(event.exception.values).toMatchObject([
    { type: 'TypeError', value: 'Unhandled error', mechanism: { handled: false } },
  ]);
  for (const secret of ['Will Work', '53.48081', worker.email, worker.id, admin.email, admin.token])
    expect(sentry.received()).not.toContain(secret);

  sentry.stop();
  await crash(page, 'Again');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await openFromMenu(page, 'Settings');
  await expect(text(page, admin.email)).toBeVisible();
});
