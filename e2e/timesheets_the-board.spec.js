import { clockIn, workShift } from '../api/test/support/firm.js';
import { at, MONDAY, TUESDAY, WEDNESDAY, workDay } from '../api/test/support/hours.js';
import { button, choose, fill, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const DESK = { viewport: { width: 1440, height: 900 } };

test('at 1440 by 900 at least 16 of the demo firm are on the first screen', async ({ demo, open }) => {
  const page = await open(await demo.signIn('priya@example.com'), DESK);
  await tap(page, /timesheet entries pending/);
  await expect(button(page, /^Approve all/)).toBeVisible();
  await expect(button(page, /Review$|Finish time$/).first()).toBeVisible();
  const people = button(page, /^[^,]+, \d+:\d\d paid/);
  await expect(people.nth(15)).toBeInViewport({ ratio: 1 });
  await expect(people.first()).toBeInViewport({ ratio: 1 });
});

test('a forgotten clock-out makes one card, and once it is mended the next opens', async ({ firm, open }) => {
  await clockIn(firm.worker, firm.job, at('07:30', MONDAY));
  for (const date of [TUESDAY, WEDNESDAY]) await workDay(firm.supervisor, firm.job, date, { user_id: firm.worker.id });
  await workDay(firm.supervisor, firm.job, WEDNESDAY);
  await workShift(firm.supervisor, firm.job, at('12:00', WEDNESDAY), at('14:00', WEDNESDAY));
  const page = await open(firm.office, { ...DESK, path: `hours?week=${MONDAY}` });
  await expect(button(page, /^Sue Lead · /)).toHaveCount(1);
  await expect(button(page, /^Will Work · /)).toHaveCount(1);

  await tap(page, /^Will Work · .*Never clocked out of Mill Lane/);
  await fill(page, 'Finish', '16');
  await choose(page, 'Forgot to clock out');
  await tap(page, 'Save');
  await expect(text(page, /Overlaps Mill Lane · 12:00 – 14:00/)).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /^Sue Lead · /)).toHaveCount(1);
  await expect(button(page, /^Will Work · /)).toHaveCount(0);
});

test('a day is reached, read out and opened by keyboard', async ({ firm, open }) => {
  for (const date of [MONDAY, TUESDAY]) await workDay(firm.supervisor, firm.job, date, { user_id: firm.worker.id });
  const page = await open(firm.office, { ...DESK, path: `hours?week=${MONDAY}` });
  await button(page, /^Will Work, \d+:\d\d paid/).focus();
  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toHaveAccessibleName(/^Will Work, Mon.*8:00.*waiting/i);
  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toHaveAccessibleName(/^Will Work, Tue/);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Approve')).toBeVisible();
});
