import { parse } from 'csv-parse/sync';
import { clockIn, workShift } from '../api/test/support/firm.js';
import { sum } from '../rules/basics/collections.js';
import { addDays, londonInstant, today, weekStart } from '../rules/basics/time.js';
import { APPROVALS_AT_A_TIME } from '../rules/hours/timesheets.js';
import { button, choose, fill, goTo, openFromMenu, openTab, tap, text } from './support/app.js';
import { downloaded } from './support/downloads.js';
import { expect, test } from './support/fixtures.js';

const MONDAY = addDays(weekStart(today()), -7);
const at = (time, day = 0) => londonInstant(addDays(MONDAY, day), time);

test('Acceptance check 5: Rejection and edit', async ({ firm, open }) => {
  await workShift(firm.worker, firm.job, at('07:30'), at('16:00'));
  const worker = await open(firm.worker);
  const supervisor = await open(firm.supervisor);
  await tap(supervisor, /1 timesheet entry pending/);
  await tap(supervisor, /^Will Work, 8:30 paid/);
  await tap(supervisor, /Mill Lane.*07:30 – 16:00/);
  await tap(supervisor, 'Reject');
  await tap(supervisor, 'Send back');
  await expect(text(supervisor, 'Fill this in.')).toBeVisible();
  await fill(supervisor, 'Reason', 'You left at three');
  await tap(supervisor, 'Send back');
  await expect(button(worker, /Rejected.*You left at three/)).toBeVisible();

  const office = await open(firm.office, { path: `hours?week=${MONDAY}` });
  await openTab(office, 'Rejected');
  await tap(office, /^Will Work, /);
  await tap(office, /Mill Lane.*Rejected/);
  await tap(office, 'Edit');
  await fill(office, 'Finish', '3pm');
  await fill(office, 'Reason for the change', 'Agreed with Sue');
  await tap(office, 'Save');
  await expect(text(office, /^Originally .* 07:30 – 16:00/)).toBeVisible();
  await openTab(office, 'History');
  for (const line of ['Sue Lead rejected the hours.', 'Reason: You left at three', 'Status: submitted → rejected'])
    await expect(text(office, line)).toBeVisible();
  for (const line of [
    'Olive Office edited the hours.',
    'Reason: Agreed with Sue',
    /Finish: .*16:00 → .*15:00/,
    'Status: rejected → submitted',
  ])
    await expect(text(office, line)).toBeVisible();
  await expect(button(worker, /Rejected/)).toHaveCount(0);
});

test('Acceptance check 6: Self-approval blocked', async ({ firm, open }) => {
  await workShift(firm.supervisor, firm.job, at('07:30'), at('16:00'));
  await workShift(firm.worker, firm.job, at('07:30'), at('16:00'));
  const page = await open(firm.supervisor, { path: `hours?week=${MONDAY}` });
  await tap(page, 'Approve 1 clean entry');
  await expect(button(page, /^Approve/)).toHaveCount(0);
  await tap(page, /^Sue Lead, 8:30 paid/);
  await tap(page, /Mill Lane.*Submitted/);
  await expect(text(page, 'Waiting for someone else to check it.')).toBeVisible();
  await expect(button(page, /^(Approve|Reject|Edit)/)).toHaveCount(0);
});

test('a worker corrects a rejection from Home, and sees London times from another zone', async ({ firm, open }) => {
  const entry = await workShift(firm.worker, firm.job, '2026-06-08T08:30:20+02:00', '2026-06-08T17:00:00+02:00');
  await firm.supervisor.post(`/clock-entries/${entry.id}/reject`, {
    version: entry.version,
    reason: 'Break not taken off',
  });
  const page = await open(firm.worker);
  await tap(page, /Rejected/);
  await expect(page.getByRole('heading', { name: '07:30 – 16:00' })).toBeVisible();
  await tap(page, 'Correct and resubmit');
  await tap(page, 'Unpaid break, in minutes: a quarter of an hour more');
  await choose(page, 'Break added');
  await tap(page, 'Save');
  await expect(text(page, /£165.00\s+8:15 at £20.00/)).toBeVisible();
  expect(await firm.worker.get(`/clock-entries/${entry.id}`)).toMatchObject({
    status: 'submitted',
    in_at: entry.in_at,
    minutes: 495,
  });
});

test('exceptions come first: an overlap, a forgotten entry and an edit that raced another', async ({ firm, open }) => {
  await workShift(firm.worker, firm.job, at('08:00'), at('16:00'));
  await workShift(firm.worker, firm.job, at('12:00'), at('14:00'));
  const forgotten = await clockIn(firm.worker, firm.job, at('22:00', 1));
  const page = await open(firm.office, { path: `hours?week=${MONDAY}`, viewport: { width: 1280, height: 800 } });
  await expect(button(page, /Overlaps another entry/)).toHaveCount(1);
  await expect(button(page, /^Approve/)).toHaveCount(0);

  await tap(page, /Never clocked out of Mill Lane/);
  await fill(page, 'Finish', '6');
  await choose(page, 'Forgot to clock out');
  await firm.admin.patch(`/clock-entries/${forgotten.id}`, {
    version: forgotten.version,
    reason: 'Gate log',
    in_at: at('22:30', 1),
    out_at: at('05:00', 2),
  });
  await tap(page, 'Save');
  await expect(text(page, /has changed since you opened it/)).toBeVisible();
  await tap(page, /This entry has just changed.*05:00/);
  await tap(page, 'Save');
  await expect(button(page, /Ran past midnight/)).toBeVisible();
  expect(await firm.office.get(`/clock-entries/${forgotten.id}`)).toMatchObject({
    in_at: at('22:30', 1),
    out_at: at('06:00', 2),
  });

  await tap(page, /Overlaps another entry/);
  await tap(page, 'Approve');
  await tap(page, /Overlaps Mill Lane · 12:00 – 14:00/);
  await tap(page, 'Approve');
  await expect(text(page, /overlap hours that are already approved/)).toBeVisible();
});

test('on the demo firm, a week goes from Home to a downloaded pay run in six taps', async ({ demo, open }) => {
  const office = await demo.signIn('priya@example.com');
  const page = await open(office);
  const { weeks } = await office.get('/timesheets/pending');

  await tap(page, /timesheet entries pending/);
  await tap(page, /^Approve all \d+ clean entries$/);
  await expect(text(page, /\d+ entries approved/)).toBeVisible();
  await tap(page, 'Pay run');
  await expect(button(page, 'Make pay run')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await tap(page, 'Make pay run');
  await tap(page, 'Yes, make it');
  const files = [];
  for (const place of [0, 1]) files.push(await downloaded(page, button(page, 'Summary CSV').nth(place)));

  const [run] = await office.get('/pay-runs');
  const [employees, subcontractors] = files.map((csv) => parse(csv, { bom: true, columns: true }));
  expect(files[0][0]).toBe('\ufeff');
  expect(subcontractors.map((row) => row.Name)).toEqual(['Łukasz Wrona', 'Marcus Lyle', 'Piotr Nowak']);
  expect(sum([...employees, ...subcontractors], (row) => Math.round(row['Total pay'] * 100))).toBe(run.pay_pence);
  const left = await office.get(`/clock-entries?status=submitted&to=${addDays(weeks[0].week_start, 6)}`);
  expect(left.filter((entry) => entry.flags.every((flag) => flag === 'no_location'))).toEqual([]);

  await goTo(page, 'Home');
  await openFromMenu(page, 'Hours report');
  await fill(page, 'First day', weeks[0].week_start);
  await choose(page, 'Each entry');
  expect(parse(await downloaded(page, button(page, 'Export CSV')), { bom: true, columns: true })[0]).toMatchObject({
    Line: 'Shift',
    Type: 'Employee',
  });
});

test('an approval that is cut off part-way says how many went through', async ({ firm, open }) => {
  for (let shift = 0; shift < APPROVALS_AT_A_TIME + 2; shift += 1) {
    const [day, hour] = [shift % 7, 10 + Math.floor(shift / 7)];
    await workShift(firm.worker, firm.job, at(`${hour}:00`, day), at(`${hour}:45`, day));
  }
  const page = await open(firm.office, { path: `hours?week=${MONDAY}` });
  await page.route('**/timesheets/approve', (route) => route.abort());
  await page.route('**/timesheets/approve', (route) => route.continue(), { times: 1 });
  await tap(page, `Approve ${APPROVALS_AT_A_TIME + 2} clean entries`);
  await expect(text(page, `Stopped after approving ${APPROVALS_AT_A_TIME} entries. No connection`)).toBeVisible();
  await expect(button(page, 'Approve 2 clean entries')).toBeVisible();
});
