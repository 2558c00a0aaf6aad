import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeEveryone } from '../../rules/whereNow/whereNow.js';
import { startApi } from './support/api.js';
import { asOf } from './support/clock.js';
import { backdate, clockIn, smallFirm, workShift } from './support/firm.js';
import { addSecondGang, assertRefused, at, minutesFromNow, MONDAY, TUESDAY, workDay } from './support/hours.js';

const server = await startApi({ TZ: 'Australia/Sydney' });

/** `expected` lists [job, person, state] in any order. */
const assertPlaces = async (who, date, expected) => {
  const { sites } = await who.get(`/where-now?date=${date}`);
  assert.deepEqual(
    sites.flatMap((site) => site.people.map((person) => `${site.job_id} ${person.user_id} ${person.state}`)).sort(),
    expected.map(([job, person, state]) => `${job.id} ${person.id} ${state}`).sort(),
  );
};

test('with no date it is today, and gives the time of each open clock-in', async () => {
  const { office, worker, job } = await backdate(server, await smallFirm(server));
  const entry = await clockIn(worker, job, minutesFromNow(-1));
  const { as_of: asOf, sites } = await office.get('/where-now');
  assert.ok(asOf >= entry.in_at);
  assert.deepEqual(
    sites[0].people.find((person) => person.user_id === worker.id),
    { user_id: worker.id, state: 'in', in_at: entry.in_at },
  );
});

test('the office sees everyone, a supervisor their gangs and a worker only themself', async () => {
  const firm = await backdate(server, await smallFirm(server));
  const { office, supervisor, worker, job } = firm;
  const other = await addSecondGang(firm);
  await backdate(server, firm);
  await clockIn(worker, job, at('07:30'));
  await workDay(other.worker, other.job);
  const gangA = [
    [job, worker, 'in'],
    [job, supervisor, 'not_seen'],
  ];
  await assertPlaces(office, MONDAY, [
    ...gangA,
    [other.job, other.worker, 'finished'],
    [other.job, other.supervisor, 'not_seen'],
  ]);
  await assertPlaces(supervisor, MONDAY, gangA);
  await assertPlaces(worker, MONDAY, [[job, worker, 'in']]);
  for (const who of [supervisor, worker]) {
    const reply = JSON.stringify(await who.get(`/where-now?date=${MONDAY}`));
    for (const { id } of [other.worker, other.job]) assert.ok(!reply.includes(id));
  }
});

test('each person appears once, and those not seen are at the stop where most of their gang is', async () => {
  const firm = await backdate(server, await smallFirm(server));
  const { office, supervisor, worker, job } = firm;
  const second = await firm.addJob('Second Street', firm.gang);
  await assertPlaces(office, MONDAY, [
    [job, worker, 'not_seen'],
    [job, supervisor, 'not_seen'],
  ]);
  await workShift(worker, job, at('07:30'), at('10:00'));
  await clockIn(worker, second, at('10:00'));
  await clockIn(worker, job, at('10:05'));
  await assertPlaces(office, MONDAY, [
    [second, worker, 'in'],
    [second, supervisor, 'not_seen'],
  ]);
});

test('a clock-in left open on an earlier day still shows', async () => {
  const { worker, job } = await backdate(server, await smallFirm(server));
  await clockIn(worker, job, at('07:30', '2025-01-20'));
  await assertPlaces(worker, TUESDAY, [[job, worker, 'in']]);
});

test('not seen is a warning only on a working day, after the start time', async () => {
  const { admin, worker, job } = await backdate(server, await smallFirm(server));
  const isLate = async (date, time) =>
    placeEveryone((await worker.get(`/where-now?date=${date}`)).roll, at(time, date)).people[0].late;
  assert.deepEqual(
    [await isLate(MONDAY, '07:29'), await isLate(MONDAY, '07:31'), await isLate('2025-02-08', '12:00')],
    [false, true, false],
  );

  await asOf(at('05:00'), () => admin.patch('/company', { working_days: [1, 6], start_time: '08:00' }));
  assert.deepEqual(
    [await isLate(MONDAY, '07:31'), await isLate(TUESDAY, '12:00'), await isLate('2025-02-08', '12:00')],
    [false, false, true],
  );

  const [assignment] = await admin.get(`/jobs/${job.id}/assignments`);
  await admin.put(`/assignments/${assignment.id}`, { from: MONDAY, start_time: '10:00' });
  assert.deepEqual([await isLate(MONDAY, '09:59'), await isLate(MONDAY, '10:01')], [false, true]);
  await admin.delete(`/assignments/${assignment.id}`);
  await assertPlaces(worker, MONDAY, []);
});

test('a supervisor marks one of their own gang off for a day, and back on', async () => {
  const firm = await backdate(server, await smallFirm(server));
  const { supervisor, worker, job } = firm;
  const other = await addSecondGang(firm);
  const dayOff = { kind: 'other', from: MONDAY, to: MONDAY };
  await assertRefused(supervisor.try.post('/absences', { ...dayOff, user_id: other.worker.id }), 403);
  const absence = await supervisor.post('/absences', { ...dayOff, user_id: worker.id });
  await assertPlaces(worker, MONDAY, []);
  await assertPlaces(worker, TUESDAY, [[job, worker, 'not_seen']]);
  await supervisor.delete(`/absences/${absence.id}`);
  await assertPlaces(worker, MONDAY, [[job, worker, 'not_seen']]);
});
