import { dayName } from '../rules/basics/dayNames.js';
import { goTo, readyForOffline, tap, text } from './support/app.js';
import { countTaps } from './support/taps.js';
import { expect, test } from './support/workingWeek.js';

const [TUE, WED, THU] = [1, 2, 3];

test('a wet morning takes at most six taps, shares no reasons, and reaches a worker with no signal', async ({
  firm,
  week,
}) => {
  const oneDay = (day) => ({ from: week.dateOf(day), to: week.dateOf(day) });
  const [standing] = await firm.admin.get(`/jobs/${firm.job.id}/assignments`);
  await firm.admin.delete(`/assignments/${standing.id}`);
  const book = (job, day) => firm.admin.post(`/jobs/${job.id}/assignments`, { gang_id: firm.gang.id, ...oneDay(day) });
  await book(firm.job, TUE);
  await book(await firm.addJob('Park View, Leeds'), WED);
  await firm.admin.post('/absences', { user_id: firm.supervisor.id, kind: 'sick', ...oneDay(WED) });
  await week.at('06:30', TUE);
  const will = await week.phoneOf(firm.worker);
  const office = await week.phoneOf(firm.office, {
    viewport: { width: 1440, height: 900 },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const taps = await countTaps(office);

  await goTo(office, 'Week');
  await tap(office, /^Gang A · led by/);
  await tap(office, 'Rained off');
  await expect(office.getByRole('dialog')).toHaveCount(0);
  await tap(office, 'Push back a day');
  await expect(office.getByRole('button', { name: /^Park View · Gang A · Thu/ })).toBeVisible();
  await tap(office, 'Share the plan');
  await tap(office, 'Share as text');
  await expect(text(office, /^Copied/)).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(6);

  const shared = await office.evaluate(() => navigator.clipboard.readText());
  const heading = (day) => dayName(week.dateOf(day), 'dddd D MMMM').toUpperCase();
  expect(shared.split('\n\n').slice(0, 3)).toEqual([
    `${heading(TUE)}\nGang A\n  Not working`,
    `${heading(WED)}\nGang A\n  07:30 Mill Lane, Leeds\n  Will`,
    `${heading(THU)}\nGang A\n  07:30 Park View, Leeds\n  Sue, Will`,
  ]);
  expect(shared).not.toMatch(/sick|rain|weather/i);

  await expect(text(will, /Tomorrow’s plan has changed/)).toBeVisible();
  await readyForOffline(will);
  await will.context().setOffline(true);
  await will.reload();
  await tap(will, 'My week');
  const day = (which) => will.getByRole('group', { name: dayName(week.dateOf(which), 'ddd D MMM') });
  await expect(day(TUE)).toContainText('Rained off');
  await expect(day(WED)).toContainText('Mill Lane');
  await expect(day(THU)).toContainText('Park View');
});
