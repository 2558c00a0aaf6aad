import { emptyStorage, POSTGRES_URL } from '../api/test/support/database.js';
import { clockIn, smallFirm } from '../api/test/support/firm.js';
import { spawnServer } from '../api/test/support/process.js';
import { daysBetween, today } from '../rules/basics/time.js';
import { button, choose, fill, openTab, readyForOffline, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const PATH = 'home/where-now';
const count = (page, name) => page.getByRole('checkbox', { name, exact: true });

/** So that the gang is due, whatever day the test runs on. */
const workToday = async ({ admin }) => {
  await admin.patch('/company', { working_days: [1, 2, 3, 4, 5, 6, 7] });
  await admin.put('/bank-holidays', { date: today(), name: null });
};

const seeClockIn = async (watcher, worker) => {
  await expect(button(watcher, /^Will Work, Not seen/)).toBeVisible();
  await tap(worker, 'Clock in');
  await expect(button(watcher, /^Will Work, In at Mill Lane since/)).toBeVisible();
  await expect(count(watcher, '1 in')).toBeVisible();
};

test('a clock-in shows in another browser’s drawing with no refresh', async ({ firm, open }) => {
  await workToday(firm);
  await seeClockIn(await open(firm.office, { path: PATH }), await open(firm.worker));
});

test('it does so across two API processes on one PostgreSQL', async ({ open }) => {
  test.skip(!POSTGRES_URL, 'Needs TEST_DATABASE_URL');
  const storage = await emptyStorage();
  const servers = await Promise.all([spawnServer(storage.env), spawnServer(storage.env)]);
  try {
    const firm = await smallFirm(servers[0]);
    await workToday(firm);
    await seeClockIn(await open(firm.office, { path: PATH }), await open(await servers[1].signIn(firm.worker.email)));
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
    await storage.remove();
  }
});

test('a supervisor sees only their gang, marks someone off, and clocks someone in offline', async ({ firm, open }) => {
  await workToday(firm);
  const [lead, other] = [
    await firm.addPerson('Other Lead', 'supervisor'),
    await firm.addPerson('Other Hand', 'worker'),
  ];
  const gang = await firm.admin.post('/gangs', { name: 'Gang B', supervisor_id: lead.id, member_ids: [other.id] });
  await clockIn(other, await firm.addJob('Far Field', gang), new Date().toISOString());
  const page = await open(firm.supervisor, { path: PATH });
  await expect(count(page, '2 not seen')).toBeVisible();
  await expect(text(page, /Other|Far Field/)).toHaveCount(0);

  await tap(page, /^Will Work/);
  await tap(page, 'Sick');
  await tap(page, 'Will Work, Sick');
  await tap(page, 'Undo today');
  await expect(count(page, '2 not seen')).toBeVisible();

  await readyForOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(text(page, /This is how it stood at/)).toBeVisible();
  await tap(page, /^Will Work/);
  await tap(page, 'Clock in at Mill Lane');
  await expect(button(page, /^Will Work, In at Mill Lane.*pending on this phone$/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, /^Will Work, In at Mill Lane since [\d:]+$/)).toBeVisible();
  await expect(text(page, /This is how it stood at/)).toHaveCount(0);
});

test('the demo firm: problems first, counts as filters, search, the day and the list', async ({ demo, open }) => {
  const alex = await demo.signIn('alex@example.com');
  const page = await open(alex, { viewport: { width: 1280, height: 800 } });
  await tap(page, /^Where now: 15 in, 5 not seen, \d to check/);
  await expect(button(page, / · \d+\/\d+ in · /).first()).toHaveAccessibleName(/^Church Row · 0\/3 in/);
  await expect(button(page, /^Gaz Whitley, In at Yard/)).toBeVisible();

  await count(page, '5 not seen').click();
  await expect(button(page, /, In at /)).toHaveCount(0);
  await expect(button(page, /, Not seen/)).toHaveCount(5);
  await count(page, '5 not seen').click();

  await tap(page, 'Search and filter');
  await fill(page, 'Search person or site', 'lukasz');
  await expect(button(page, /, In at /)).toHaveCount(1);
  await fill(page, 'Search person or site', '');
  await choose(page, 'Gang E');
  await openTab(page, 'List');
  await expect(button(page, /In since/)).toHaveCount(3);

  await openTab(page, 'Day');
  const [col] = await alex.get('/users?search=Col Sutton');
  const [worked] = await alex.get(`/clock-entries?user_id=${col.id}&status=approved`);
  for (let day = 0; day < daysBetween(worked.work_date, today()); day++) await tap(page, 'Previous day');
  await expect(button(page, /^Col Sutton.*14 Elm Road 07:\d\d – 11:\d\d, Park View/)).toBeVisible();

  await openTab(page, 'Sites');
  await tap(page, /^14 Elm Road · /);
  await expect(text(page, 'Elmwood Roofing')).toBeVisible();
  await openTab(page, 'Gang');
  await tap(page, 'Hours on this job');
  await expect(button(page, /Col Sutton · 14 Elm Road.*Open/)).toBeVisible();
});
