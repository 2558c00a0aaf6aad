// A gang's day through the API. The rules for two phones are in rules/test/taps.test.js.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, londonInstant } from '../../rules/basics/time.js';
import { isException } from '../../rules/hours/flags.js';
import { startApi } from './support/api.js';
import { approve, clockIn, smallFirm, workShift } from './support/firm.js';
import {
  approvedDay,
  assertHas,
  assertRefused,
  at,
  clockOut,
  edit,
  FRIDAY,
  labourOn,
  minutesFromNow,
  MONDAY,
  reread,
  tap,
  TUESDAY,
  workDay,
} from './support/hours.js';

const server = await startApi();
const firm = await smallFirm(server);
const { admin, supervisor, worker, job } = firm;
const next = await firm.addJob('Next Street', firm.gang);
await admin.patch('/company', { activities_enabled: true });

let daysUsed = 0;
const freeDay = () => addDays('2021-11-01', 3 * daysUsed++);

const entriesOn = async (date) =>
  (await admin.get(`/clock-entries?user_id=${worker.id}&from=${date}&to=${date}`)).reverse();
const shiftsOn = async (date) => (await entriesOn(date)).filter((entry) => entry.status !== 'rejected');
const flagsOn = async (date) =>
  (await entriesOn(date))
    .filter(isException)
    .flatMap((entry) => entry.flags)
    .filter((flag) => flag !== 'no_location');

const times = (shifts) =>
  shifts.map((entry) => `${entry.in_at.slice(11, 16)}-${entry.out_at?.slice(11, 16)} ${entry.minutes}`);
const GANG_BREAK = { day_break_minutes: 30 };

test('a worker’s clock-in and the gang’s are one shift, which keeps the worker’s break and note', async () => {
  const date = freeDay();
  const twin = await clockIn(supervisor, job, at('07:35', date), { user_id: worker.id });
  const own = await clockIn(worker, job, at('07:25', date));
  await worker.post(`/clock-entries/${own.id}/break`, { at: at('12:00', date), break_minutes: 30 });
  await worker.post(`/clock-entries/${own.id}/note`, { at: at('12:01', date), note: 'Short of boards' });
  await clockOut(supervisor, twin, at('16:00', date));
  const shifts = await shiftsOn(date);
  assert.deepEqual([times(shifts), shifts[0].note, await flagsOn(date)], [['07:25-16:00 485'], 'Short of boards', []]);
  assertHas(await reread(admin, twin), { status: 'rejected', flags: ['duplicate', 'no_location'], twin_of: own.id });
});

test('the gang’s clock-out of a site that the worker has left ends the next, with the day’s one break', async () => {
  const date = freeDay();
  const first = await workShift(worker, job, at('07:30', date), at('15:40', date));
  await clockIn(worker, next, at('15:40', date));
  await clockOut(supervisor, first, at('16:15', date), { day_break_minutes: 45 });
  assert.deepEqual([times(await shiftsOn(date)), await flagsOn(date)], [['07:30-15:40 445', '15:40-16:15 35'], []]);
});

test('past midnight is flagged, unless the visit was planned for the night', async () => {
  const flagsOfNight = async (site, finish = '07:25') => {
    const date = freeDay();
    await workShift(worker, site, at('19:45', date), londonInstant(addDays(date, 1), finish));
    return flagsOn(date);
  };
  assert.deepEqual([await flagsOfNight(job), await flagsOfNight(job, '00:00')], [['overnight'], []]);
  const nights = await firm.addJob('Station Approach');
  await admin.post(`/jobs/${nights.id}/assignments`, {
    gang_id: firm.gang.id,
    from: '2020-01-01',
    start_time: '20:00',
  });
  assert.deepEqual(await flagsOfNight(nights), []);
});

test('a gang’s offline day arrives after its supervisor is changed, but no later tap of theirs does', async () => {
  const other = await smallFirm(server);
  const [forWorker, successor] = [{ user_id: other.worker.id }, await other.addPerson('Bea Boss', 'supervisor')];
  const own = await clockIn(other.worker, other.job, at('07:30'));
  await other.admin.patch(`/gangs/${other.gang.id}`, { supervisor_id: successor.id });
  await clockOut(other.supervisor, own, at('16:00'));
  const entry = await workShift(other.supervisor, other.job, at('07:30', TUESDAY), at('16:00', TUESDAY), forWorker);
  assertHas(entry, { status: 'submitted', gang_id: other.gang.id, flags: ['no_location'] });
  await assertRefused(other.supervisor.try.post('/clock-entries', tap(other.job, minutesFromNow(1), forWorker)), 403);
  await assertRefused(other.supervisor.try.post(`/clock-entries/${entry.id}/approve`, { version: entry.version }), 403);
});

test('a tap on a closed job is flagged, but not one made before it closed', async () => {
  const other = await smallFirm(server);
  await other.admin.post(`/jobs/${other.job.id}/stage`, { stage: 'lost' });
  assert.deepEqual((await workDay(other.worker, other.job)).flags, ['no_location']);
  assert.deepEqual((await clockIn(other.worker, other.job, minutesFromNow(1))).flags, ['job_closed', 'no_location']);
});

test('a typed time for the gang is claimed, and a place in words waits for the office to choose its job', async () => {
  const [date, another] = [freeDay(), freeDay()];
  await workDay(supervisor, job, date, { user_id: worker.id, claimed: true });
  assert.deepEqual(await flagsOn(date), ['claimed']);
  const words = {
    user_id: worker.id,
    place_words: 'Chimney on Albert Road',
    out_at: at('16:00', another),
    reason: 'Call-out',
  };
  const entry = await supervisor.post('/clock-entries', tap(null, at('08:00', another), words));
  assertHas(entry, {
    job_id: null,
    place_words: 'Chimney on Albert Road',
    flags: ['claimed', 'no_location', 'unassigned'],
  });
  assert.equal(
    (await admin.post(`/clock-entries/${entry.id}/approve`, { version: entry.version, job_id: next.id })).job_id,
    next.id,
  );
});

test('hours still to come, or over a day long, cannot be approved', async () => {
  const other = await smallFirm(server);
  const claim = (from, to) =>
    other.worker.post('/clock-entries', tap(other.job, from, { out_at: to, reason: 'Forgot' }));
  const tryApprove = (entry) => other.admin.try.post(`/clock-entries/${entry.id}/approve`, { version: entry.version });
  await assertRefused(
    tryApprove(await claim(minutesFromNow(20_000), minutesFromNow(20_480))),
    422,
    /cannot be approved yet/,
  );
  await assertRefused(tryApprove(await claim(at('07:00'), at('07:01', TUESDAY))), 422, /over 24 hours/);
});

test('withdrawing paid hours takes them back in the next run', async () => {
  const other = await smallFirm(server);
  const entry = await approvedDay(other, MONDAY);
  const run = () => other.admin.post('/pay-runs', { id: randomUUID(), to: FRIDAY });
  await run();
  const withdrawn = await other.admin.post(`/clock-entries/${entry.id}/withdraw`, {
    version: entry.version,
    reason: 'Not on site',
  });
  assertHas(withdrawn, { status: 'rejected', dismissed: true, cost_pence: null });
  assertHas(await run(), { minutes: -480, pay_pence: -16_000 });
  assert.equal(await labourOn(other.admin, other.job), 0);
});

test('an edit can be previewed, and can choose the Yard', async () => {
  const date = freeDay();
  const entry = await approvedDay(firm, date);
  const change = { version: entry.version, reason: 'Checked', out_at: at('03:00', addDays(date, 1)) };
  await assertRefused(admin.try.patch(`/clock-entries/${entry.id}?confirmed=false`, change), 409, /£220.00 more/);
  assertHas(await edit(admin, entry, { activity: 'yard' }), {
    minutes: 480,
    job_id: null,
    activity: 'yard',
    flags: ['no_location'],
  });
});

test('a query joins the exceptions, even once approved, until it is answered', async () => {
  const other = await smallFirm(server);
  const entry = await approvedDay(other, MONDAY);
  const exceptions = async () => (await other.admin.get('/timesheets/exceptions')).entries.map(({ id }) => id);
  const queried = await other.worker.post(`/clock-entries/${entry.id}/query`, { reason: 'I stayed till five' });
  assert.deepEqual([queried.status, await exceptions()], ['approved', [entry.id]]);
  await other.admin.post(`/clock-entries/${entry.id}/answer`, {
    version: queried.version,
    reason: 'The van left at four',
  });
  assert.deepEqual([(await reread(other.worker, entry)).answer, await exceptions()], ['The van left at four', []]);
});

test('a break or a note sent again never undoes a later one, and clock-outs are bounded', async () => {
  const date = freeDay();
  const entry = await clockIn(worker, job, at('07:30', date), { note: 'Frist draft' });
  const say = (what, time, more) => worker.post(`/clock-entries/${entry.id}/${what}`, { at: at(time, date), ...more });
  for (const [time, minutes] of [
    ['10:00', 15],
    ['12:00', 45],
    ['10:00', 15],
  ])
    await say('break', time, { break_minutes: minutes });
  assertHas(await say('note', '13:00', { note: 'Second draft' }), {
    break_minutes: 45,
    note: 'Second draft',
    version: 4,
  });
  for (let minute = 10; minute < 20; minute++) await clockOut(worker, entry, at(`16:${minute}`, date));
  await assertRefused(
    worker.try.post(`/clock-entries/${entry.id}/clock-out`, { out_at: at('17:00', date) }),
    422,
    /10 times/,
  );
});

test('a night has one break, and its stops can still be clocked after midnight', async () => {
  const date = freeDay();
  const morning = addDays(date, 1);
  const [first, second] = [await firm.addJob('Night one'), await firm.addJob('Night two')];
  for (const [stop, startTime] of [
    [first, '20:00'],
    [second, null],
  ])
    await admin.post(`/jobs/${stop.id}/assignments`, {
      gang_id: firm.gang.id,
      from: date,
      to: date,
      start_time: startTime,
    });
  const clock = async (stop, from, to) =>
    clockOut(supervisor, await clockIn(supervisor, stop, from, { user_id: worker.id }), to, GANG_BREAK);
  await clock(first, at('20:00', date), at('00:30', morning));
  await clock(second, at('00:30', morning), at('05:00', morning));
  assert.deepEqual(times([...(await shiftsOn(date)), ...(await shiftsOn(morning))]), [
    '20:00-00:30 240',
    '00:30-05:00 270',
  ]);
});

test('hours sent again after a withdrawal are never clean', async () => {
  const paid = await approve(admin, await workDay(worker, job, freeDay()));
  const withdrawn = await admin.post(`/clock-entries/${paid.id}/withdraw`, {
    version: paid.version,
    reason: 'Not on site',
  });
  assertHas(await edit(supervisor, withdrawn, {}), {
    status: 'submitted',
    flags: ['claimed', 'no_location', 'withdrawn'],
  });
});
