// A day's hours in Safari's engine. Run it with `npm run test:webkit`.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { smallFirm } from '../../api/test/support/firm.js';
import { freshInstall } from '../../api/test/support/process.js';
import { freePort, openWebKit, patiently } from './driver.js';

test('in WebKit', { timeout: 300_000 }, async (t) => {
  const install = await freshInstall(t);
  const settings = { PORT: String(await freePort()) };
  let server = await install.start(settings);
  const { worker, office } = await smallFirm(server);
  const browser = await openWebKit();
  t.after(browser.close);

  const signIn = async ({ email }) => {
    await browser.type(/^Email$/, email);
    await browser.type(/^Code$/, await server.codeFor(email, () => browser.tap(/^Email me a code$/)));
    await browser.tap(/^Sign in$/);
  };
  const untilEntriesAre = (...statuses) =>
    patiently(async () =>
      assert.deepEqual((await office.get('/clock-entries')).map((entry) => entry.status).sort(), statuses),
    );

  await t.test('a worker signs in with an emailed code', async () => {
    await browser.goTo(server.url);
    await signIn(worker);
    await browser.see(/^Hello, Will$/);
    assert.equal(await browser.run(() => document.getElementById('too-old').offsetHeight), 0);
  });

  await t.test('a clock-in reaches the office', async () => {
    await browser.tap(/^Clock in$/);
    await untilEntriesAre('open');
    await browser.see(/^Sent · the office has it$/);
  });

  await t.test('with the server gone, a clock-out survives a reload, and is sent when it is back', async () => {
    await patiently(async () => assert.ok(await browser.run(() => Boolean(navigator.serviceWorker.controller))));
    await server.stop();
    await browser.reload();
    await browser.tap(/^Clock out$/);
    await browser.see(/^Pending · saved on this phone$/);
    await browser.reload();
    await browser.see(/^Pending · saved on this phone$/);
    server = await install.start(settings);
    await untilEntriesAre('submitted');
  });

  await t.test('the office sees them in Where now', async () => {
    await browser.tap(/^Clock in$/);
    await untilEntriesAre('open', 'submitted');
    await browser.tap(/^Menu$/);
    await browser.tap(/^Sign out$/);
    await signIn(office);
    await browser.see(/^Hello, Olive$/);
    await browser.goTo(`${server.url}/app/menu/where-now`);
    await browser.see(/^Where now$/, 'h1');
    await browser.see(/^Will Work/, '[role="button"]:has(svg)');
  });

  await t.test('the office approves the hours', async () => {
    await browser.tap(/^Timesheets$/);
    await browser.tap(/^Approve 1 clean entry$/);
    await untilEntriesAre('approved', 'open');
  });
});
