import { approve, workShift } from '../api/test/support/firm.js';
import { fill, tap, text } from './support/app.js';
import { expect, test } from './support/workingWeek.js';

const TUE = 1;

test('Start “1” on approved hours shows the sum before it saves', async ({ firm, week }) => {
  await week.at('17:00');
  const shift = await workShift(firm.worker, firm.job, week.instantOf('07:30'), week.instantOf('15:30'));
  const entry = await approve(firm.admin, shift);
  const page = await week.phoneOf(firm.admin, { path: `hours/entry-form?id=${entry.id}` });
  await fill(page, 'Start', '1');
  await fill(page, 'Reason for the change', 'Came at one');
  await tap(page, 'Save');
  await expect(text(page, /Will be: 01:00 – 15:30[^]*£/)).toBeVisible();
  expect(await firm.admin.get(`/clock-entries/${entry.id}`)).toMatchObject({ minutes: 480 });
});

test('a price is not shared by the hours of the dates that it had before', async ({ firm, week }) => {
  await week.at('17:00', TUE);
  for (const [who, finish, day] of [
    [firm.supervisor, '16:00', 0],
    [firm.worker, '12:00', 0],
    [firm.worker, '16:00', TUE],
  ])
    await workShift(who, firm.job, week.instantOf('08:00', day), week.instantOf(finish, day));
  const page = await week.phoneOf(firm.office, { path: 'hours', serviceWorkers: 'block' });
  await tap(page, 'Price or extra for Gang A');
  await tap(page, /^Add a price at Mill Lane/);
  await fill(page, 'Price', '1000');
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await page.route(/prices\/draft/, (route) => held.then(() => route.continue()));
  await tap(page, 'Last day: a day earlier');
  await tap(page, 'Save price');
  await expect(text(page, /Check the shares when they have/)).toBeVisible();

  letThrough();
  await expect(text(page, /£333\.33/)).toBeVisible();
  await tap(page, 'Save price');
  await expect(text(page, '£1,000.00 booked')).toBeVisible();
  const scope = `job_id=${firm.job.id}&gang_id=${firm.gang.id}&from=${week.monday}&to=${week.monday}`;
  const { last_shares: shares } = await firm.admin.get(`/prices/draft?${scope}`);
  expect(shares.find((share) => share.user_id === firm.worker.id).amount_pence).toBe(33_333);
});
