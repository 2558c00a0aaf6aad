import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { approve, clockIn, smallFirm, workShift } from './support/firm.js';
import {
  addSecondGang,
  approvedDay,
  assertHas,
  assertRefused,
  at,
  FRIDAY,
  labourOn,
  MONDAY,
  readCsv,
  reject,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
  workDay,
} from './support/hours.js';

const server = await startApi({ TZ: 'Pacific/Honolulu' });

const minutesIn = (entries) => entries.reduce((total, entry) => total + entry.minutes, 0);

test('a week counts submitted and approved hours, and job labour only the approved', async () => {
  const firm = await smallFirm(server);
  const { supervisor, worker, job } = firm;
  await approvedDay(firm, MONDAY);
  await reject(supervisor, await workDay(worker, job, TUESDAY));
  await workDay(worker, job, '2025-02-09');
  await clockIn(worker, job, at('00:00', '2025-02-10'));

  const week = await worker.get(`/timesheets?week=${WEDNESDAY}`);
  assertHas(week, { week_start: MONDAY, minutes: 960, pay_pence: 32000 });
  assert.deepEqual(
    week.entries.map((entry) => entry.status),
    ['approved', 'rejected', 'submitted'],
  );
  assert.equal(await labourOn(firm.office, job), 16000);
  await assertRefused(worker.try.get(`/timesheets?user_id=${supervisor.id}`), 403);
});

test('a supervisor sees their gang’s 8 hours, not another’s 5, in every view, total and export', async () => {
  const firm = await smallFirm(server);
  const { office, supervisor, worker } = firm;
  const other = await addSecondGang(firm);
  await approvedDay(firm, MONDAY);
  await office.post('/loans', { user_id: worker.id, gang_id: other.gang.id, from: MONDAY, to: MONDAY });
  const unseen = await approve(office, await workShift(worker, other.job, at('17:00'), at('22:00')));
  const range = `from=${MONDAY}&to=${FRIDAY}`;

  for (const [who, minutes, hours] of [
    [supervisor, 480, '8.00'],
    [office, 780, '13.00'],
  ]) {
    assert.equal(minutesIn(await who.get(`/clock-entries?user_id=${worker.id}`)), minutes);
    assert.equal((await who.get(`/timesheets?week=${MONDAY}`)).minutes, minutes);
    assert.equal((await who.get(`/timesheets?week=${MONDAY}&user_id=${worker.id}`)).minutes, minutes);
    assert.equal(
      minutesIn((await who.get(`/timesheets/board?week=${MONDAY}&tab=approved`)).flatMap((gang) => gang.entries)),
      minutes,
    );
    assert.equal(minutesIn((await who.get(`/where-now?date=${MONDAY}`)).roll.entries), minutes);
    assert.deepEqual(
      (await readCsv(who, `/timesheets/export?${range}`)).map((row) => row['Approved hours']),
      [hours],
    );
    assert.equal(
      minutesIn(
        (await readCsv(who, `/timesheets/export?${range}&detail=true`)).map((row) => ({
          minutes: Number(row['Paid minutes']),
        })),
      ),
      minutes,
    );
  }
  assert.deepEqual(await supervisor.get(`/clock-entries?gang_id=${other.gang.id}`), []);
  await assertRefused(supervisor.try.get(`/clock-entries/${unseen.id}`), 403);
  await assertRefused(supervisor.try.get(`/audit-events?entity_id=${unseen.id}`), 403);
});

test('entries are filtered by job, status and London dates, both ends included', async () => {
  const firm = await smallFirm(server);
  const { office, worker, job } = firm;
  const second = await firm.addJob('Second Street', firm.gang);
  const june = await approve(office, await workShift(worker, job, '2026-06-30T22:00+01:00', '2026-07-01T00:10+01:00'));
  const july = await workShift(worker, second, '2026-07-01T02:30+01:00', '2026-07-01T06:00+01:00');
  const listed = async (query) => (await office.get(`/clock-entries?${query}`)).map(({ id }) => id);
  assert.deepEqual(await listed('from=2026-06-30&to=2026-06-30'), [june.id]);
  assert.deepEqual(await listed('from=2026-07-01'), [july.id]);
  assert.deepEqual(await listed(`job_id=${second.id}`), [july.id]);
  assert.deepEqual(await listed('status=approved'), [june.id]);
});

test('the pending count names every week with hours waiting, and leaves out the approver’s own', async () => {
  const firm = await smallFirm(server);
  const { office, supervisor, worker, job } = firm;
  for (const date of ['2024-11-05', MONDAY, TUESDAY]) await workDay(worker, job, date);
  await approvedDay(firm, WEDNESDAY);
  await workDay(supervisor, job);
  const weeks = [
    { week_start: '2024-11-04', count: 1 },
    { week_start: MONDAY, count: 2 },
  ];
  assertHas(await supervisor.get('/timesheets/pending'), { count: 3, weeks });
  assertHas(await office.get('/timesheets/pending'), { count: 4 });
});

test('the board groups by gang under each tab, with hours outside a gang for the office', async () => {
  const firm = await smallFirm(server);
  const { admin, office, supervisor, worker, job } = firm;
  const other = await addSecondGang(firm);
  await workDay(worker, job);
  await reject(office, await workDay(other.worker, other.job));
  await workDay(office, job, MONDAY, { reason: 'Covering' });
  const gangsIn = async (who, tab) =>
    (await who.get(`/timesheets/board?week=${MONDAY}&tab=${tab}`)).map((gang) => [gang.name, gang.entries.length]);
  assert.deepEqual(await gangsIn(admin, 'pending'), [
    ['Gang A', 1],
    ['No gang', 1],
  ]);
  assert.deepEqual(await gangsIn(admin, 'rejected'), [['Gang B', 1]]);
  assert.deepEqual(await gangsIn(admin, 'approved'), []);
  assert.deepEqual(await gangsIn(supervisor, 'pending'), [['Gang A', 1]]);
});

test('exceptions are flagged entries, forgotten clock-outs of any week, and working days with no hours', async () => {
  const { company, supervisor, worker, job } = await smallFirm(server);
  await server.sql(`UPDATE users SET created_at = '2025-01-01' WHERE company_id = $1`, [company.id]);
  await workDay(worker, job, MONDAY);
  const long = await workShift(worker, job, at('05:00', TUESDAY), at('22:00', TUESDAY));
  await supervisor.post('/absences', { user_id: worker.id, kind: 'other', from: WEDNESDAY, to: WEDNESDAY });
  const forgotten = await clockIn(worker, job, at('08:00', '2025-03-03'));

  const { entries, missing } = await supervisor.get(`/timesheets/exceptions?week=${MONDAY}`);
  assert.deepEqual(
    entries.map(({ id }) => id),
    [long.id, forgotten.id],
  );
  assert.deepEqual(
    missing.filter((day) => day.user_id === worker.id).map((day) => day.date),
    [THURSDAY, FRIDAY],
  );
});

test('the board pages its gangs in the order that people count, with Gang 2 before Gang 10', async () => {
  const { admin, addPerson } = await smallFirm(server);
  for (const name of ['Gang 10', 'Gang 2', 'Gang 1']) {
    const { id } = await addPerson(`Lead of ${name}`, 'supervisor');
    await admin.post('/gangs', { name, supervisor_id: id, member_ids: [id] });
  }
  const names = async (limit) => (await admin.get(`/timesheets/board?tab=all&limit=${limit}`)).map((gang) => gang.name);
  assert.deepEqual(await names(2), ['Gang 1', 'Gang 2']);
  assert.deepEqual(await names(10), ['Gang 1', 'Gang 2', 'Gang 10', 'Gang A']);
});
