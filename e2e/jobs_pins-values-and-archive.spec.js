import { button, openTab, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const LEEDS = { latitude: 53.8, longitude: -1.55 };

test('a rough fix is refused as a pin, and moving a pin asks first', async ({ firm, open }) => {
  await firm.admin.put(`/jobs/${firm.job.id}/pin`, { site_lat: 53.81, site_lng: -1.55 });
  const pinned = async () => (await firm.admin.get(`/jobs/${firm.job.id}`)).site_lat;
  const page = await open(firm.supervisor, {
    path: `jobs/job?id=${firm.job.id}`,
    permissions: ['geolocation'],
    geolocation: { ...LEEDS, accuracy: 3000 },
  });
  await tap(page, 'Pin where I stand');
  // It first waits 20 seconds for a better one.
  await expect(text(page, 'only known to 3.0 km')).toBeVisible({ timeout: 45_000 });

  await page.context().setGeolocation({ ...LEEDS, accuracy: 10 });
  await tap(page, 'Pin where I stand');
  await expect(text(page, 'You are 1.1 km from the present one')).toBeVisible();
  expect(await pinned()).toBe(53.81);
  await tap(page, 'Move the pin');
  await expect.poll(pinned).toBe(53.8);
});

test('accepting a revised quote offers its total as the agreed value, and History shows it', async ({ firm, open }) => {
  const job = await firm.addJob('Quay Street', null, { agreed_value_pence: 60_000 });
  await firm.office.post(`/jobs/${job.id}/quotes`, { lines: [{ description: 'Erect', qty: 1, unit_pence: 75_000 }] });
  const page = await open(firm.office, { path: `jobs/job?id=${job.id}&tab=quotes` });
  await tap(page, 'Mark accepted');
  await tap(page, 'Accept');
  await expect(button(page, 'Keep £600.00')).toBeVisible();
  await tap(page, 'Change it to £750.00');
  await openTab(page, 'Overview');
  await expect(text(page, /Lead to won · Agreed value £600\.00 to £750\.00/)).toBeVisible();
});

test('an archived job’s row is marked', async ({ firm, open }) => {
  for (const stage of ['quoted', 'won']) await firm.office.post(`/jobs/${firm.job.id}/stage`, { stage });
  await firm.office.delete(`/jobs/${firm.job.id}`);
  const page = await open(firm.office, { path: 'jobs' });
  await page.getByRole('radio', { name: 'Archived' }).click();
  await expect(button(page, /^Mill Lane.*Won\s*Archived$/)).toBeVisible();
});
