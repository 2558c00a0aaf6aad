// Makes the pictures in the README from the demo firm.
import { chromium } from '@playwright/test';
import { spawnServer } from '../api/test/support/process.js';
import { button, signInAs } from '../e2e/support/app.js';
import { launchOptions } from './browser.js';

const PHONE = { width: 390, height: 844 };

const server = await spawnServer({ PORT: '0' }, { args: ['demo'] });
const browser = await chromium.launch(launchOptions);

const capture = async (email, path, readyWhen) => {
  const page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: 1.5 });
  await signInAs(page, await server.signIn(email), path);
  await button(page, readyWhen).first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}" style="width: ${PHONE.width}px; border-radius: 22px">`;
};

try {
  const screens = [
    await capture('alex@example.com', 'home/where-now', /^Church Row/),
    await capture('mick@example.com', 'clock', 'Clock out'),
    await capture('priya@example.com', 'hours', /Review/),
  ];
  const sheet = await browser.newPage({
    viewport: { width: 3 * PHONE.width + 80, height: PHONE.height + 40 },
    deviceScaleFactor: 1.5,
  });
  await sheet.setContent(
    `<body style="margin: 20px; display: flex; gap: 20px; background: #d9dce3">${screens.join('')}</body>`,
  );
  await sheet.screenshot({ path: 'docs/screens.png' });
} finally {
  await browser.close();
  await server.stop();
}
