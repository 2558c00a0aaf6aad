import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, nowInstant, today, weekday, weekStart } from '../../rules/basics/time.js';
import { booking, changingFrom, replacingFrom, undoing } from '../../rules/planning/changes.js';
import { repeating } from '../../rules/planning/repeat.js';
import { readRota } from '../../rules/rota/rota.js';
import { startApi } from './support/api.js';
import { backdate, smallFirm } from './support/firm.js';
import {
  addSecondGang,
  assertRefused,
  at,
  FRIDAY,
  MONDAY,
  reread,
  tap,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
  workDay,
} from './support/hours.js';

const server = await startApi();

const oldFirm = async () => {
  const firm = await smallFirm(server);
  return backdate(server, { ...firm, other: await addSecondGang(firm) });
};

const off = (person, from, to, more) => ({ id: randomUUID(), user_id: person?.id, kind: 'holiday', from, to, ...more });
const missingFor = async (who, person) =>
  (await who.get(`/timesheets/exceptions?week=${MONDAY}`)).missing
    .filter((day) => day.user_id === person.id)
    .map((day) => day.date);
const rotaOf = async (who, week) => readRota(await who.get(`/rota?week=${week}`), nowInstant());
const NEXT_MONDAY = addDays(weekStart(today()), 7);

test('an absence counts working days, never overlaps another, and can lose one day', async () => {
  const { admin, supervisor, worker } = await oldFirm();
  const week = await supervisor.post('/absences', off(worker, MONDAY, addDays(FRIDAY, 2)));
  assert.deepEqual([week.days, await missingFor(admin, worker)], [5, []]);
  await assertRefused(admin.try.post('/absences', off(worker, TUESDAY, THURSDAY)), 422, /already marked off/);
  await assertRefused(admin.try.post('/absences', off(worker, '2025-12-25', '2025-12-28')), 422, /no working day/);
  await supervisor.delete(`/absences/${week.id}?date=${WEDNESDAY}`);
  assert.deepEqual(await missingFor(admin, worker), [WEDNESDAY]);

  const half = async (which) =>
    (await admin.post('/absences', off(worker, WEDNESDAY, WEDNESDAY, { half: which }))).days;
  assert.deepEqual([await half('am'), await missingFor(admin, worker)], [0.5, [WEDNESDAY]]);
  assert.deepEqual([await half('pm'), await missingFor(admin, worker)], [0.5, []]);
});

test('hours on a whole day’s absence are flagged whichever came first, but not on a day rained off', async () => {
  const { admin, worker, job, gang } = await oldFirm();
  const isAbsent = async (entry) => (await reread(admin, entry)).flags.includes('absent');
  const before = await workDay(worker, job, MONDAY);
  const absence = await admin.post('/absences', off(worker, MONDAY, TUESDAY, { kind: 'sick' }));
  await admin.post('/absences', off(null, WEDNESDAY, WEDNESDAY, { gang_id: gang.id, kind: 'weather' }));
  await admin.post('/absences', off(null, THURSDAY, THURSDAY, { gang_id: gang.id, kind: 'training' }));
  await admin.post('/absences', off(worker, FRIDAY, FRIDAY, { half: 'am' }));
  const entries = [before];
  for (const date of [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY]) entries.push(await workDay(worker, job, date));
  assert.deepEqual(await Promise.all(entries.map(isAbsent)), [true, true, false, true, false]);
  await admin.delete(`/absences/${absence.id}`);
  assert.equal(await isAbsent(before), false);
});

test('a loan gives its days to the other gang and its supervisor, and ends by itself', async () => {
  const { admin, supervisor, worker, job, other } = await oldFirm();
  const loan = { user_id: worker.id, gang_id: other.gang.id, from: TUESDAY, to: WEDNESDAY };
  await assertRefused(other.supervisor.try.post('/loans', loan), 403);
  await supervisor.post('/loans', loan);
  await assertRefused(admin.try.post('/loans', { ...loan, from: WEDNESDAY, to: THURSDAY }), 422, /already lent/);

  const entry = await workDay(other.supervisor, other.job, TUESDAY, { user_id: worker.id });
  await assertRefused(supervisor.try.post(`/clock-entries/${entry.id}/approve`, { version: entry.version }), 403);
  await other.supervisor.post(`/clock-entries/${entry.id}/approve`, { version: entry.version });
  await assertRefused(worker.try.post('/clock-entries', tap(job, at('08:00', WEDNESDAY))), 422, /not assigned/);
  await assertRefused(worker.try.post('/clock-entries', tap(other.job, at('08:00', THURSDAY))), 422, /not assigned/);
  assert.deepEqual(
    [await missingFor(other.supervisor, worker), await missingFor(supervisor, worker)],
    [[WEDNESDAY], [MONDAY, THURSDAY, FRIDAY]],
  );
  assert.equal((await worker.get(`/jobs/${other.job.id}`)).id, other.job.id);
});

test('a borrowing supervisor sees why someone is off only during the loan', async () => {
  const { admin, supervisor, worker, other } = await oldFirm();
  await admin.post('/loans', { user_id: worker.id, gang_id: other.gang.id, from: TUESDAY, to: TUESDAY });
  for (const date of [TUESDAY, THURSDAY]) await admin.post('/absences', off(worker, date, date, { kind: 'sick' }));
  const kindsFor = async (who) => (await who.get(`/rota?week=${MONDAY}`)).absences.map((absence) => absence.kind);
  assert.deepEqual(
    [await kindsFor(supervisor), await kindsFor(other.supervisor)],
    [
      ['sick', 'sick'],
      ['sick', null],
    ],
  );
});

test('a supervisor marks someone off only if they have them on every one of the days', async () => {
  const { admin, worker, other } = await oldFirm();
  await admin.post('/loans', { user_id: worker.id, gang_id: other.gang.id, from: TUESDAY, to: TUESDAY });
  await assertRefused(other.supervisor.try.post('/absences', off(worker, TUESDAY, WEDNESDAY)), 403);
  await other.supervisor.post('/absences', off(worker, TUESDAY, TUESDAY));
});

test('joining a gang leaves the old one, and a replaced supervisor stays in theirs', async () => {
  const { admin, supervisor, worker, gang, other } = await oldFirm();
  const gangsOf = async (person) => (await admin.get(`/users/${person.id}`)).gangs.map(({ name }) => name);
  await admin.patch(`/gangs/${other.gang.id}`, { member_ids: [other.worker.id, worker.id] });
  await admin.patch(`/gangs/${gang.id}`, { supervisor_id: other.supervisor.id });
  assert.deepEqual(await Promise.all([worker, supervisor, other.supervisor].map(gangsOf)), [
    ['Gang B'],
    ['Gang A'],
    ['Gang B'],
  ]);
  await assertRefused(admin.try.patch(`/gangs/${gang.id}`, { name: 'gang b' }), 422, /already has that name/);
  await admin.patch(`/users/${other.supervisor.id}`, { active: false });
  assert.equal((await admin.patch(`/gangs/${gang.id}`, { name: 'Red' })).name, 'Red');
});

test('someone who moves to a new gang stays in their old one on earlier days, even if the new one is booked then', async () => {
  const firm = await oldFirm();
  const { admin, supervisor, worker, gang, other } = firm;
  const starter = await firm.addPerson('Nora New', 'worker');
  await admin.delete(`/gangs/${other.gang.id}`);
  const people = [supervisor, worker, other.worker, starter];
  const formed = await admin.post('/gangs', {
    name: 'Gang C',
    supervisor_id: supervisor.id,
    member_ids: people.map((person) => person.id),
  });
  await firm.addJob('Dock Road, Goole', formed);

  const gangsOn = async (date) => {
    const rota = await rotaOf(admin, date);
    return people.map((person) => [rota.dayOf(person.id, date).gang_id].filter(Boolean));
  };
  assert.deepEqual(await gangsOn(MONDAY), [[gang.id], [gang.id], [other.gang.id], [formed.id]]);
  assert.deepEqual(await gangsOn(today()), [[gang.id], [formed.id], [formed.id], [formed.id]]);
});

test('a gang that is replaced on the day it was formed keeps the earlier days only of those who worked them', async () => {
  const firm = await smallFirm(server);
  const { admin, supervisor, worker, gang, job } = firm;
  await workDay(supervisor, job, MONDAY);
  await admin.delete(`/gangs/${gang.id}`);
  const formed = await admin.post('/gangs', { name: 'Gang C', supervisor_id: supervisor.id, member_ids: [worker.id] });
  const dockRoad = await firm.addJob('Dock Road, Goole', formed);

  const rota = await rotaOf(admin, MONDAY);
  assert.equal(rota.dayOf(supervisor.id, MONDAY).gang_id, gang.id);
  assert.equal(rota.dayOf(worker.id, MONDAY).gang_id, formed.id);
  assert.equal((await workDay(worker, dockRoad, MONDAY)).gang_id, formed.id);
});

test('a supervisor who is given two gangs while setting up can enter earlier days in the second', async () => {
  const firm = await smallFirm(server);
  const second = await firm.admin.post('/gangs', { name: 'Gang C', supervisor_id: firm.supervisor.id, member_ids: [] });
  const dockRoad = await firm.addJob('Dock Road, Goole', second);
  assert.equal((await workDay(firm.supervisor, dockRoad, MONDAY)).gang_id, second.id);
});

test('a disbanded gang keeps its past, and frees its name', async () => {
  const { admin, supervisor, worker, gang, job } = await oldFirm();
  await admin.delete(`/gangs/${gang.id}`);
  assert.deepEqual(
    (await admin.get('/gangs')).map(({ name }) => name),
    ['Gang B'],
  );
  assert.equal((await missingFor(admin, worker)).length, 5);
  assert.equal((await rotaOf(admin, today())).visitsOf(gang.id, addDays(today(), 1)).length, 0);
  await assertRefused(
    admin.try.post(`/jobs/${job.id}/assignments`, { gang_id: gang.id, from: today() }),
    422,
    /disbanded/,
  );
  await admin.post('/gangs', { name: 'Gang A', supervisor_id: supervisor.id, member_ids: [] });
});

test('a change to a running visit applies from the day chosen', async () => {
  const { admin, gang, job } = await oldFirm();
  const [visit] = await admin.get(`/jobs/${job.id}/assignments`);
  await admin.put(`/assignments/${visit.id}`, {
    from: visit.from,
    start_time: '09:00',
    task: 'strike',
    applies_from: WEDNESDAY,
  });
  const rota = await rotaOf(admin, MONDAY);
  const planOn = (date) => rota.visitsOf(gang.id, date).map((each) => [each.start_time, each.task]);
  assert.deepEqual([planOn(TUESDAY), planOn(WEDNESDAY)], [[[null, null]], [['09:00', 'strike']]]);
});

test('stops never share a place; a change can be undone, but not over a colleague’s', async () => {
  const { admin, gang, addJob } = await oldFirm();
  const book = async (site, more) =>
    admin.post(`/jobs/${(await addJob(site)).id}/assignments`, {
      gang_id: gang.id,
      from: NEXT_MONDAY,
      to: NEXT_MONDAY,
      ...more,
    });
  const stops = async () => {
    const rota = await rotaOf(admin, NEXT_MONDAY);
    return rota
      .visitsOf(gang.id, NEXT_MONDAY)
      .map((visit) => `${visit.stop_order} ${rota.jobs.get(visit.job_id).site_address[0]}`)
      .join();
  };
  const [alder] = await Promise.all([book('Alder', { stop_order: 2 }), book('Birch', { stop_order: 3 })]);
  const cedar = await book('Cedar', { stop_order: 2 });
  assert.equal(await stops(), '1 M,2 C,3 A,4 B');

  const done = await admin.post('/rota/changes', { changes: changingFrom(alder, today(), { stop_order: 1 }) });
  assert.equal(await stops(), '1 A,2 M,3 C,4 B');
  await admin.post('/rota/changes', { changes: undoing(done) });
  assert.equal(await stops(), '1 M,2 C,3 A,4 B');

  await admin.put(`/assignments/${cedar.id}`, { from: NEXT_MONDAY, to: NEXT_MONDAY, note: 'Gate code 4411' });
  const changes = [...replacingFrom(alder, today(), null), ...replacingFrom(cedar, today(), null)];
  await assertRefused(admin.try.post('/rota/changes', { changes }), 409, /just changed/);
  assert.equal(await stops(), '1 M,2 C,3 A,4 B');
});

test('repeating last week books what ended in it, and nothing twice', async () => {
  const { admin, gang, job } = await oldFirm();
  const [standing] = await admin.get(`/jobs/${job.id}/assignments`);
  await admin.delete(`/assignments/${standing.id}`);
  await admin.post(`/jobs/${job.id}/assignments`, { gang_id: gang.id, from: TUESDAY, to: THURSDAY, task: 'erect' });
  const monday = addDays(MONDAY, 7);
  const visitsIn = async (week) => (await admin.get(`/rota?week=${week}`)).assignments;
  const repeat = async () =>
    repeating(
      {
        lastWeek: await visitsIn(MONDAY),
        thisWeek: await visitsIn(monday),
        isWorkingDay: (date) => weekday(date) <= 5,
        monday,
        day: monday,
        isBookable: () => true,
      },
      randomUUID,
    );
  const [{ after }, ...more] = await admin.post('/rota/changes', { changes: await repeat() });
  assert.deepEqual(
    [after.job_id, after.from, after.to, after.task, more],
    [job.id, addDays(TUESDAY, 7), addDays(THURSDAY, 7), 'erect', []],
  );
  assert.deepEqual(await repeat(), []);
  const again = booking({ ...after, id: randomUUID(), from: after.to });
  await assertRefused(admin.try.post('/rota/changes', { changes: again }), 422, /already booked/);
});

test('bank holidays follow the nation, and the firm can add and remove them', async () => {
  const { admin } = await smallFirm(server);
  const august = async () =>
    (await admin.get('/bank-holidays?year=2030')).map(({ date }) => date).filter((date) => date.includes('-08-'));
  assert.deepEqual(await august(), ['2030-08-26']);
  await admin.patch('/company', { nation: 'scotland' });
  assert.deepEqual(
    (await admin.get('/bank-holidays?year=2028')).slice(0, 2).map(({ date, name }) => `${date} ${name}`),
    ['2028-01-03 New Year’s Day (substitute day)', '2028-01-04 January 2nd (substitute day)'],
  );
  await admin.put('/bank-holidays', { date: '2030-08-16', name: 'Trades day' });
  assert.deepEqual(await august(), ['2030-08-05', '2030-08-16']);
  await admin.put('/bank-holidays', { date: '2030-08-05', name: null });
  assert.deepEqual(await august(), ['2030-08-16']);
});

test('closed and archived jobs leave today’s rota, and come back when reopened', async () => {
  const { admin, gang, job, other } = await oldFirm();
  const stops = async () => {
    const rota = await rotaOf(admin, today());
    return [gang, other.gang].map(({ id }) => rota.visitsOf(id, today()).length);
  };
  await admin.post(`/jobs/${job.id}/stage`, { stage: 'lost' });
  await admin.post(`/jobs/${other.job.id}/stage`, { stage: 'quoted' });
  await admin.delete(`/jobs/${other.job.id}`);
  assert.deepEqual(await stops(), [0, 0]);
  await admin.post(`/jobs/${job.id}/stage`, { stage: 'lead' });
  await admin.post(`/jobs/${other.job.id}/restore`);
  assert.deepEqual(await stops(), [1, 1]);
});
