import { clockIn } from '../api/test/support/firm.js';
import { addDays, DAY, londonInstant, today } from '../rules/basics/time.js';
import {
  button,
  choose,
  fill,
  goTo,
  openFromMenu,
  openTab,
  pickOption,
  readyForOffline,
  signInThroughScreen,
  tap,
  text,
} from './support/app.js';
import { expect, test } from './support/fixtures.js';

const PENDING = 'Pending · saved on this phone';
const SENT = 'Sent · the office has it';
const ON_SITE = { permissions: ['geolocation'], geolocation: { latitude: 53.8, longitude: -1.55, accuracy: 10 } };

const entriesOf = async (who) => (await who.get(`/clock-entries?user_id=${who.id}`)).reverse();
const expectEntries = (who, show, expected) =>
  expect.poll(async () => (await entriesOf(who)).map(show), { timeout: 30_000 }).toEqual(expected);

const goOffline = async (page) => {
  await expect(button(page, 'Clock in')).toBeVisible();
  await readyForOffline(page);
  await page.context().setOffline(true);
};

const reopen = async (page) => {
  const [context, url] = [page.context(), page.url()];
  // The app tries its outbox as it closes, and Playwright no longer keeps a closing page offline.
  await page.evaluate(() => (window.fetch = () => Promise.reject(new TypeError('Failed to fetch'))) && null);
  await page.close();
  const again = await context.newPage();
  await again.goto(url);
  return again;
};

test('Acceptance check 3: Single open clock-in', async ({ firm, open }) => {
  const page = await open(firm.worker, ON_SITE);
  await button(page, 'Clock in').dblclick();
  await expect(text(page, SENT)).toBeVisible();
  await expect(button(page, 'Clock in')).toHaveCount(0);
  await expectEntries(firm.worker, (entry) => [entry.status, entry.in_lat, entry.flags], [['open', 53.8, []]]);

  await goTo(page, 'Clock');
  await tap(page, 'Add a note');
  await fill(page, 'Note', 'Waited for boards');
  await tap(page, 'Done');
  await tap(page, 'Clock out');
  await expect(button(page, /Mill Lane.*Submitted/)).toBeVisible();
  await expectEntries(firm.worker, (entry) => [entry.status, entry.note], [['submitted', 'Waited for boards']]);
});

test('Acceptance check 4: Offline clock-in', async ({ firm, open }) => {
  let page = await open(firm.worker, { path: 'clock' });
  await goOffline(page);
  await tap(page, 'Clock in');
  await expect(text(page, PENDING)).toBeVisible();

  page = await reopen(page);
  await tap(page, 'Clock out');
  await expect(button(page, /Mill Lane.*Pending/)).toBeVisible();
  expect(await entriesOf(firm.worker)).toEqual([]);

  await page.context().setOffline(false);
  await expect(text(page, SENT)).toBeVisible();
  await expectEntries(firm.worker, (entry) => [entry.status, entry.flags], [['submitted', ['no_location']]]);
});

test('unsent taps wait for their owner while someone else uses the phone', async ({ server, firm, open }) => {
  let page = await open(firm.worker);
  await goOffline(page);
  await tap(page, 'Clock in');
  page = await reopen(page);
  await tap(page, 'Clock out');
  await goTo(page, 'Menu');
  await tap(page, 'Sign out');
  await tap(page, 'Sign out anyway');
  await expect(button(page, 'Email me a code')).toBeVisible();

  await page.context().setOffline(false);
  await signInThroughScreen(page, server, firm.supervisor.email);
  await openFromMenu(page, 'Outbox');
  await expect(text(page, 'The office has everything')).toBeVisible();
  expect(await firm.admin.get('/clock-entries')).toEqual([]);

  await page.reload();
  await goTo(page, 'Menu');
  await tap(page, 'Sign out');
  await signInThroughScreen(page, server, firm.worker.email);
  await expectEntries(firm.worker, (entry) => [entry.status, entry.clocked_by], [['submitted', firm.worker.id]]);
});

test('clocking goes on after a 401, and is sent after signing in again', async ({ server, firm, open }) => {
  const page = await open(firm.worker);
  await goOffline(page);
  await firm.worker.post('/auth/sign-out');
  await tap(page, 'Clock in');
  await page.context().setOffline(false);
  await tap(page, 'Clock in or out as Will');
  await tap(page, 'Clock out');
  await expect(text(page, PENDING)).toBeVisible();
  await tap(page, 'Back');
  await signInThroughScreen(page, server, firm.worker.email);
  await expect
    .poll(async () => (await firm.admin.get('/clock-entries')).map((entry) => entry.status))
    .toEqual(['submitted']);
});

test('a refused clock-in keeps running, and goes to the office as a missed shift', async ({ firm, open }) => {
  const page = await open(firm.worker);
  await goOffline(page);
  const [assignment] = await firm.admin.get(`/jobs/${firm.job.id}/assignments`);
  await firm.admin.delete(`/assignments/${assignment.id}`);
  await tap(page, 'Clock in');
  await page.context().setOffline(false);

  await expect(button(page, /^Not accepted/)).toBeVisible();
  await tap(page, 'Clock out');
  await tap(page, /^Not accepted/);
  await expect(text(page, /was not assigned to that job/)).toBeVisible();
  await tap(page, 'Send as a missed shift');
  await expect(text(page, 'The office has everything')).toBeVisible();
  await expectEntries(firm.worker, (entry) => [entry.status, entry.flags], [
    ['submitted', ['claimed', 'no_location', 'unassigned']],
  ]);
});

test('a clock-out that a changed phone clock puts before the clock-in is kept, and mended by typing the finish', async ({
  firm,
  open,
}) => {
  const page = await open(firm.worker);
  await tap(page, 'Clock in');
  await expect(text(page, SENT)).toBeVisible();
  await page.clock.setFixedTime(Date.now() - 3_600_000);
  await tap(page, 'Clock out');
  await tap(page, /^Not accepted/);
  await expect(text(page, 'The finish must be later than the start.')).toBeVisible();
  await tap(page, 'Enter the finish time');
  await page.clock.setFixedTime(Date.now() + 2 * DAY);
  await tap(page, 'It lasted more than a day');
  await fill(page, 'Finish date', addDays(today(), 1));
  await fill(page, 'Finish', '6am');
  await tap(page, 'Send finish time');
  await expectEntries(firm.worker, (entry) => entry.out_at, [londonInstant(addDays(today(), 1), '06:00')]);
});

test('a forgotten clock-out is asked about first, then the worker moves between sites', async ({ firm, open }) => {
  const day = addDays(today(), -2);
  await firm.addJob('Park View, Leeds', firm.gang);
  await clockIn(firm.worker, firm.job, londonInstant(day, '07:30'));
  const page = await open(firm.worker, { path: 'clock' });
  await tap(page, 'When did you finish?');
  await fill(page, 'Finish', '4.30pm');
  await fill(page, 'Unpaid break, in minutes', '30');
  await expect(text(page, '07:30 – 16:30 · 8:30 worked')).toBeVisible();
  await tap(page, 'Send finish time');

  await tap(page, 'Clock in');
  await tap(page, 'Move to next site');
  await tap(page, 'Park View');
  await expect(page.getByRole('heading', { name: 'Park View' })).toBeVisible();
  await expectEntries(firm.worker, (entry) => [entry.site_address, entry.status, entry.flags.includes('claimed')], [
    ['Mill Lane, Leeds', 'submitted', true],
    ['Mill Lane, Leeds', 'submitted', false],
    ['Park View, Leeds', 'open', false],
  ]);
  const [forgotten, first, second] = await entriesOf(firm.worker);
  expect([forgotten.minutes, first.out_at]).toEqual([510, second.in_at]);
});

test('a supervisor clocks the gang offline, with someone who has no phone, and adds a missed night shift', async ({
  firm,
  open,
}) => {
  const mate = await firm.admin.post('/users', { name: 'Noel Phone', role: 'worker', hourly_rate_pence: 1800 });
  await firm.admin.patch(`/gangs/${firm.gang.id}`, { member_ids: [firm.worker.id, mate.id] });
  await firm.admin.patch('/company', { activities_enabled: true });
  const page = await open(firm.supervisor, ON_SITE);
  await goOffline(page);
  await tap(page, 'Clock my gang');
  await choose(page, 'Yard');
  await tap(page, 'Clock in 3 people');
  await openTab(page, 'Move');
  await tap(page, 'Move 3 people');
  await openTab(page, 'Out');
  await tap(page, 'Clock out 3 people');

  await goTo(page, 'Clock');
  await tap(page, 'Add a missed shift');
  await pickOption(page, 'Who', 'Will Work');
  await fill(page, 'Date', '25/10/25');
  await fill(page, 'Start', '2200');
  await fill(page, 'Finish', '6');
  await choose(page, 'Phone was flat');
  await tap(page, 'Send for approval');
  await page.context().setOffline(false);

  await expect(button(page, SENT)).toBeVisible();
  const entries = await firm.admin.get('/clock-entries?status=submitted');
  expect(entries.map((entry) => entry.clocked_by)).toEqual(Array(7).fill(firm.supervisor.id));
  expect(entries.filter((entry) => entry.in_lat).map((entry) => entry.user_id)).toEqual(
    Array(2).fill(firm.supervisor.id),
  );
  expect(entries.at(-1)).toMatchObject({
    user_id: firm.worker.id,
    minutes: 540,
    cost_pence: 18_000,
    reason: 'Phone was flat',
  });
});

test('office clocks someone in on an unassigned job, and a site pin flags a far clock-in', async ({ firm, open }) => {
  await firm.addJob('Canal Wharf, Leeds');
  const office = await open(firm.office, { path: `jobs/job?id=${firm.job.id}` });
  await tap(office, 'Type coordinates');
  await fill(office, 'Latitude, longitude', '53.81, -1.55');
  await tap(office, 'Save pin');
  await expect(text(office, '53.81000, -1.55000')).toBeVisible();

  await goTo(office, 'Clock');
  await tap(office, 'Clock in on any job');
  await pickOption(office, 'Who', 'Sue Lead');
  await pickOption(office, 'Where', 'Canal Wharf');
  await choose(office, 'Call-out');
  await tap(office, 'Clock in now');
  await expectEntries(firm.supervisor, (entry) => [entry.site_address, entry.reason], [
    ['Canal Wharf, Leeds', 'Call-out'],
  ]);

  await tap(await open(firm.worker, ON_SITE), 'Clock in');
  await expectEntries(firm.worker, (entry) => [entry.flags, entry.distance_m], [[['far_from_site'], 1112]]);
});

test('a full cache gives way to a clock-in', async ({ firm, open }) => {
  const page = await open(firm.worker);
  await goOffline(page);
  await page.evaluate(() => {
    for (let size = 1 << 22, count = 0; size >= 1; size >>= 1) {
      try {
        for (;;) localStorage.setItem(`cache/filler${count++}`, 'x'.repeat(size));
      } catch {
        // Full at this size; go on with smaller pieces.
      }
    }
  });
  await tap(page, 'Clock in');
  await expect(button(await reopen(page), 'Clock out')).toBeVisible();
});
