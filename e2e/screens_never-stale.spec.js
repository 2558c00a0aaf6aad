import { addVan, inDays } from '../api/test/support/fleet.js';
import { endOfDay, MINUTE, today, toMs } from '../rules/basics/time.js';
import { tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test('with no signal, the booking calendar does not call a van free', async ({ firm, open }) => {
  const van = await addVan(firm.office);
  const page = await open(firm.office, { path: `menu/vehicle?id=${van.id}` });
  await expect(text(page, 'Free all week')).toBeVisible();
  await page.context().setOffline(true);
  await expect(text(page, 'Showing what was last loaded')).toHaveCount(1);
  await expect(text(page, 'Free all week')).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(text(page, 'Free all week')).toBeVisible();
  await expect(text(page, 'Showing what was last loaded')).toHaveCount(0);
});

test('Reports shows no rows of the last filter while the next loads', async ({ firm, open }) => {
  const page = await open(firm.office, { path: 'menu/reports' });
  await expect(text(page, 'No approved hours or costs yet')).toBeVisible();
  await expect(text(page, 'Mill Lane')).toBeVisible();
  await page.route('**/reports/profitability?*from=*', () => {});
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(text(page, /^Jobs with hours or costs from/)).toBeVisible();
  await expect(text(page, 'Mill Lane')).toHaveCount(0);
});

test('badges and Home turn over at midnight', async ({ firm, open }) => {
  await addVan(firm.office, { mot_expiry: inDays(0) });
  for (const path of ['menu/vehicles', '']) {
    const page = await open(firm.office, { path });
    await expect(text(page, /^MOT expires today/)).toBeVisible();
    await page.clock.setSystemTime(toMs(endOfDay(today())) + MINUTE);
    await expect(text(page, /^MOT expired/)).toBeVisible();
  }
});

test('someone who is demoted loses the page that was open', async ({ firm, open }) => {
  await firm.admin.post(`/jobs/${firm.job.id}/costs`, {
    kind: 'hire',
    description: 'Hoist',
    amount_pence: 77_700,
    date: today(),
  });
  const pages = [
    [await open(firm.office, { path: `menu/person?id=${firm.worker.id}` }), /£20\.00/],
    [await open(firm.office, { path: 'menu/reports' }), /£777\.00/],
  ];
  for (const [page, money] of pages) await expect(text(page, money).first()).toBeVisible();
  await firm.admin.patch(`/users/${firm.office.id}`, { role: 'worker' });
  for (const [page, money] of pages) await expect(text(page, money)).toHaveCount(0);
});

test('on a slow signal, a job opens as its list shows it and says that it is updating', async ({ firm, open }) => {
  const page = await open(firm.office, { path: `jobs/job?id=${firm.job.id}` });
  await expect(text(page, /Harbour Homes/)).toBeVisible();
  await page.goto('about:blank');
  await firm.admin.patch(`/jobs/${firm.job.id}`, { client_name: 'Quay Builders' });

  const held = new Promise((resolve) => page.route(`**/jobs/${firm.job.id}`, resolve));
  await page.goto(`${firm.office.url}/app/jobs`);
  await tap(page, /Quay Builders/);
  await expect(page.getByRole('tab', { name: 'Quotes' })).toBeVisible();
  await expect.soft(text(page, /Quay Builders/)).toBeVisible();
  await expect(text(page, 'Updating…')).toBeVisible();
  await (await held).continue();
  await expect(text(page, 'Updating…')).toHaveCount(0);
});
