import { dayName } from '../rules/basics/dayNames.js';
import { button, choose, field, fill, goTo, openFromMenu, tap, text } from './support/app.js';
import { downloaded } from './support/downloads.js';
import { expect, test } from './support/fixtures.js';

// The tests' clock starts on Thursday 7 January 2027, a year with 8 bank holidays.
const WEEK = { from: '2027-01-18', to: '2027-01-22' };
const DESK = { width: 1440, height: 900 };

const countTaps = (page) =>
  page.addInitScript(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
const tapsOn = (page) => page.evaluate(() => window.taps);

test('asking takes 4 taps and the dates, approving takes 2, and the answer is on Home', async ({ firm, open }) => {
  await firm.admin.post('/absences', { user_id: firm.supervisor.id, kind: 'holiday', from: WEEK.to, to: WEEK.to });
  const will = await open(firm.worker, { prepare: countTaps });
  const sue = await open(firm.supervisor, { prepare: countTaps });
  await goTo(will, 'Hours');
  await expect(text(will, 'Holiday: 20 days left')).toBeVisible();
  await tap(will, 'Ask for time off');
  await tap(will, 'First day: calendar');
  for (const date of [WEEK.from, WEEK.to]) await tap(will, dayName(date, 'dddd D MMMM YYYY'));
  await tap(will, 'Send request');
  await expect(text(will, 'Waiting for an answer')).toBeVisible();
  expect(await tapsOn(will)).toBe(4 + 2);

  await tap(sue, /^Will Work asks for time off/);
  await expect(text(sue, '5 days, which would leave 15 days in 2027')).toBeVisible();
  await expect(text(sue, 'Sue Lead is off Fri 22 Jan')).toBeVisible();
  await tap(sue, 'Approve');
  await expect(text(sue, 'Nothing to decide')).toBeVisible();
  expect(await tapsOn(sue)).toBe(2);

  await expect(text(will, 'Of 28: 0 taken · 5 booked · 8 bank holidays')).toBeVisible();
  await goTo(will, 'Home');
  await tap(will, /^Time off approved.*by Sue Lead/);
  await expect(text(will, 'Holiday: 15 days left')).toBeVisible();
  await will.goBack();
  await expect(text(will, /^Hello, Will/)).toBeVisible();
  await expect(text(will, 'Time off approved')).toHaveCount(0);
});

test('with no signal the form says so and keeps the dates, and a request can be taken back', async ({ firm, open }) => {
  const will = await open(firm.worker);
  await goTo(will, 'Hours');
  await tap(will, 'Ask for time off');
  await fill(will, 'First day', '16/1');
  await tap(will, 'Send request');
  await expect(text(will, /not due to work on any of those days/)).toBeVisible();

  await will.context().setOffline(true);
  await fill(will, 'First day', '27/8');
  await choose(will, 'Morning');
  await tap(will, 'Send request');
  await expect(text(will, /^No signal$/)).toBeVisible();
  await expect(field(will, 'First day')).toHaveValue('Fri 27 Aug 2027');
  await will.context().setOffline(false);
  await tap(will, 'Send request');
  await tap(will, 'Take back Fri 27 Aug 2027, morning');
  await tap(will, 'Take it back');
  await expect(text(will, 'Waiting for an answer')).toHaveCount(0);
  expect(await firm.admin.get('/holiday-requests/waiting')).toEqual([]);
});

test('from Week, the office is asked before going past the allowance, and declines', async ({ firm, open }) => {
  await firm.worker.post('/holiday-requests', { from: '2027-02-01', to: '2027-03-02', note: 'Australia' });
  const olive = await open(firm.office, { path: 'menu/where-now?view=week', viewport: DESK });
  await tap(olive, /^Will Work asks for time off/);
  await tap(olive, 'Approve');
  await expect(text(olive, 'This takes Will Work 2 days past the allowance for 2027.')).toBeVisible();
  await tap(olive, 'Cancel');
  await tap(olive, 'Decline');
  await choose(olive, 'Not enough days left');
  await tap(olive, 'Send the answer');
  const will = await open(firm.worker);
  await expect(button(will, /^Time off declined.*Not enough days left/)).toBeVisible();
});

test('the office lists, adjusts and exports the year, and sees what a leaver has overtaken', async ({ firm, open }) => {
  await firm.admin.post('/absences', {
    user_id: firm.worker.id,
    kind: 'holiday',
    from: '2027-01-04',
    to: '2027-01-05',
  });
  const alex = await open(firm.admin, { viewport: DESK });
  await openFromMenu(alex, 'Workforce');
  await tap(alex, 'Holiday left');
  expect(await downloaded(alex, button(alex, 'Export dates and pay'))).toContain('Will Work,,2027-01-04,Holiday,1,');
  await tap(alex, /^Will Work · 18 days left/);
  await tap(alex, 'Adjust this year');
  await fill(alex, 'Days', '1.5');
  await choose(alex, 'Carried over');
  await tap(alex, 'Save');
  await expect(text(alex, 'Holiday: 19.5 days left')).toBeVisible();
  await tap(alex, 'Next year');
  await expect(text(alex, 'Holiday: 20 days left')).toBeVisible();
  await tap(alex, 'Previous year');
  await tap(alex, 'Remove 1.5 days added');
  await tap(alex, 'Remove');
  await expect(text(alex, 'Holiday: 18 days left')).toBeVisible();

  await alex.goto(`${firm.admin.url}/app/menu/person?id=${firm.worker.id}`);
  await expect(button(alex, /^Holiday: 18 days left/)).toBeVisible();
  await tap(alex, 'Edit');
  await alex.getByRole('checkbox', { name: /Still works here/ }).click();
  await expect(text(alex, 'They have taken 2.46 days more holiday than they earned')).toBeVisible();
});
