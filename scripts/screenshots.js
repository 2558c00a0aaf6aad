// Makes the pictures in the README from the demo firm, on the tests' clock, so that they show the middle of a working week.
import { chromium } from '@playwright/test';
import { spawnServer } from '../api/test/support/process.js';
import { shiftClock } from '../api/test/support/testClock.cjs';
import { button, signInAs } from '../e2e/support/app.js';
import { addDays, today } from '../rules/basics/time.js';
import { launchOptions } from './browser.js';

const PHONE = { width: 390, height: 844 };
const GAP = 20;
const DESK = { width: 3 * PHONE.width + 2 * GAP, height: 800 };

const server = await spawnServer({ PORT: '0' }, { args: ['demo'] });
const browser = await chromium.launch(launchOptions);

const capture = async (email, path, readyWhen, viewport = PHONE) => {
  const page = await browser.newPage({ viewport, deviceScaleFactor: 1.5 });
  await page.addInitScript(shiftClock, globalThis.clockAheadMs);
  await signInAs(page, await server.signIn(email), path);
  await button(page, readyWhen).first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}" style="width: ${viewport.width}px; border-radius: 22px">`;
};

try {
  const screens = [
    await capture('priya@example.com', 'hours', /^Approve all/, DESK),
    await capture('priya@example.com', 'plan', /^Gang A/, DESK),
    await capture('alex@example.com', 'home/where-now', /^Church Row/),
    await capture('tom@example.com', 'home', 'My week'),
    await capture('gaz@example.com', `hours?week=${addDays(today(), -14)}`, /Approved/),
  ];
  const sheet = await browser.newPage({
    viewport: { width: DESK.width + 2 * GAP, height: 2 * DESK.height + PHONE.height + 4 * GAP },
  });
  await sheet.setContent(
    `<body style="margin: ${GAP}px; display: flex; flex-wrap: wrap; gap: ${GAP}px; background: #d9dce3">${screens.join('')}</body>`,
  );
  await sheet.screenshot({ path: 'docs/screens.png' });
} finally {
  await browser.close();
  await server.stop();
}
