import { button, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test('an app whose rules are too old asks to be updated, and still sends its taps', async ({ firm, open }) => {
  const asOldApp = await firm.worker.get('/me', undefined, { 'Putlog-Rules': '1' });
  expect(asOldApp.outdated_rules).toBe(1);

  const page = await open(firm.worker, { serviceWorkers: 'block' });
  await expect(button(page, 'Clock in')).toBeVisible();
  await expect(text(page, 'Update Putlog')).toHaveCount(0);

  // A server with newer rules names this app's own.
  await page.route('**/me', (route) =>
    route.fulfill({
      json: { ok: true, data: { ...asOldApp, outdated_rules: Number(route.request().headers()['putlog-rules']) } },
    }),
  );
  await page.reload();
  await expect(text(page, 'Update Putlog')).toBeVisible();
  await tap(page, 'Clock in');
  await expect.poll(async () => (await firm.worker.get('/clock-entries')).length).toBe(1);
});
