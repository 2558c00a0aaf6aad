// The plan forgets nothing: Saturdays, the yard, missed visits and scaffolds that are still up.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRota } from '../../rules/rota/rota.js';
import { placeEveryone } from '../../rules/whereNow/whereNow.js';
import { startApi } from './support/api.js';
import { asOf } from './support/clock.js';
import { approve, workShift } from './support/firm.js';
import { assertRefused, at, MONDAY, THURSDAY, TUESDAY, workDay } from './support/hours.js';
import { afterwards, dueTo, NEXT_MONDAY, runningFirm, SATURDAY } from './support/workedWeek.js';

const server = await startApi();

const scenario = (name, play) =>
  test(name, async () => {
    const firm = await runningFirm(server);
    const job = await firm.addJob('Dock Road');
    const book = (from, more) =>
      firm.admin.post('/assignments', { gang_id: firm.gang.id, job_id: job.id, from, to: from, ...more });
    const shelves = async () => {
      const tray = await firm.office.get('/rota/tray');
      return Object.keys(tray).filter((shelf) => tray[shelf].some((item) => item.job_id === job.id));
    };
    await afterwards(() => play(firm, { job, book, shelves }));
  });

scenario('a Saturday can be booked inside a visit that runs across the weekend', async (firm, { job, book }) => {
  await book(THURSDAY, { to: NEXT_MONDAY });
  await book(SATURDAY);
  const rota = readRota(await firm.admin.get(`/rota?week=${MONDAY}`), at('12:00'));
  assert.deepEqual(
    rota.dayOf(firm.worker.id, SATURDAY).stops.map((stop) => stop.job_id),
    [job.id],
  );
  for (const date of [SATURDAY, THURSDAY]) await assert.rejects(book(date), /already booked/);
  const again = { gang_id: firm.gang.id, from: THURSDAY, to: THURSDAY };
  await assertRefused(firm.admin.try.post(`/jobs/${job.id}/assignments?confirmed=false`, again), 409, /already booked/);
});

scenario(
  'a tap that was on its phone while the wet day was pushed back is still taken',
  async (firm, { job, book }) => {
    await book(TUESDAY);
    await firm.admin.post('/absences', { gang_id: firm.gang.id, kind: 'weather', from: MONDAY, to: MONDAY });
    assert.ok((await workDay(firm.worker, job, MONDAY)).flags.includes('unassigned'));
  },
);

scenario('a missed visit stays in the tray until it is booked again or dismissed', async (firm, { book, shelves }) => {
  await book(MONDAY, { task: 'adapt' });
  await book('2025-02-12', { task: 'inspect' });
  assert.deepEqual(await shelves(), ['missed']);
  const again = await book('2025-02-11', { task: 'adapt' });
  assert.deepEqual(await shelves(), []);
  await firm.admin.delete(`/assignments/${again.id}`);
  await firm.office.post(`/assignments/${(await firm.office.get('/rota/tray')).missed[0].visit_id}/dismiss`);
  assert.deepEqual(await shelves(), []);
});

scenario(
  'a scaffold is up from a worked erect until a strike is booked or worked',
  async (firm, { job, book, shelves }) => {
    await book(MONDAY, { task: 'erect' });
    await workDay(firm.worker, job, MONDAY);
    assert.deepEqual(await shelves(), ['up']);
    const strike = await book('2025-02-12', { task: 'strike' });
    assert.deepEqual(await shelves(), []);
    await firm.admin.delete(`/assignments/${strike.id}`);
    await book(TUESDAY, { task: 'strike' });
    assert.deepEqual(await shelves(), ['missed', 'up']);
    await workDay(firm.worker, job, TUESDAY);
    assert.deepEqual(await shelves(), []);
  },
);

test('the yard gang is due, paid from its start time, and missed like any other', async () => {
  const firm = await runningFirm(server, { early_minutes: 30 });
  const [barry, ian] = await asOf(at('09:00', '2025-01-31'), async () => {
    const people = [await firm.addPerson('Barry Hall', 'supervisor'), await firm.addPerson('Ian Moss', 'worker')];
    const gang = await firm.admin.post('/gangs', {
      name: 'Yard',
      supervisor_id: people[0].id,
      member_ids: [people[1].id],
    });
    await firm.office.post('/assignments', { gang_id: gang.id, activity: 'yard', from: MONDAY });
    return people;
  });
  await asOf(at('17:00'), async () => {
    await approve(firm.admin, await workShift(barry, {}, at('07:18'), at('15:30'), { activity: 'yard' }));
    const { people } = placeEveryone((await firm.admin.get('/where-now')).roll, at('17:00'));
    assert.equal(people.find((person) => person.user_id === ian.id).state, 'not_seen');
    assert.equal((await dueTo(firm, barry)).minutes, 480);
  });
  const { missing } = await asOf(at('09:00', TUESDAY), () => firm.admin.get('/timesheets/exceptions'));
  assert.deepEqual(
    missing.filter((day) => day.activity).map((day) => [day.user_id, day.date]),
    [[ian.id, MONDAY]],
  );
});
