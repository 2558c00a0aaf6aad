import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { startApi } from './support/api.js';
import { approve, clockIn, smallFirm, workShift } from './support/firm.js';
import {
  addSecondGang,
  assertHas,
  assertRefused,
  at,
  clockOut,
  historyOf,
  labourOn,
  minutesFromNow,
  reread,
  tap,
  workDay,
} from './support/hours.js';

const server = await startApi({ TZ: 'Pacific/Auckland' });

describe('London time, on a server in New Zealand', () => {
  test('the night the clocks go back is nine hours', async () => {
    assert.equal(new Date('2026-01-01T00:00Z').getHours(), 13);
    const { worker, job } = await smallFirm(server);
    const entry = await workShift(worker, job, '2025-10-25T22:00+01:00', '2025-10-26T06:00Z');
    assertHas(entry, { status: 'submitted', minutes: 540, cost_pence: 18000, work_date: '2025-10-25' });
  });

  test('the assignment is judged on the London date of the tap, its last day included', async () => {
    const { admin, worker, gang, addJob } = await smallFirm(server);
    const [starting, ended] = [await addJob('New Road'), await addJob('Old Road')];
    await admin.post(`/jobs/${starting.id}/assignments`, { gang_id: gang.id, from: '2026-06-08' });
    await admin.post(`/jobs/${ended.id}/assignments`, { gang_id: gang.id, from: '2026-06-01', to: '2026-06-05' });

    await assertRefused(worker.try.post('/clock-entries', tap(starting, '2026-06-07T22:59Z')), 422, /not assigned/);
    assertHas(await workShift(worker, starting, '2026-06-07T23:30Z', '2026-06-08T05:00Z'), { work_date: '2026-06-08' });
    assertHas(await worker.get('/timesheets?week=2026-06-14'), { week_start: '2026-06-08', minutes: 330 });
    assertHas(await worker.get('/timesheets?week=2026-06-07'), { week_start: '2026-06-01', minutes: 0 });

    await assertRefused(worker.try.post('/clock-entries', tap(ended, '2026-06-08T07:30+01:00')), 422, /not assigned/);
    assertHas(await clockIn(worker, ended, '2026-06-05T07:30+01:00'), { status: 'open', gang_id: gang.id });
  });

  test('a tap from a phone in another zone is the same instant', async () => {
    const { worker, job } = await smallFirm(server);
    assertHas(await clockIn(worker, job, '2026-06-08T08:30+02:00'), { in_at: '2026-06-08T06:30:00.000Z' });
  });
});

describe('clocking out', () => {
  test('times are cut to the minute, less the break, and priced once', async () => {
    const { admin, worker, job } = await smallFirm(server);
    await admin.patch(`/users/${worker.id}`, { hourly_rate_pence: 1850, rate_from: '2025-01-01' });
    const entry = await clockOut(worker, await clockIn(worker, job, at('07:30:59')), at('15:50:01'), {
      break_minutes: 30,
    });
    assertHas(entry, { minutes: 470, cost_pence: 14492 });
  });

  test('a finish before the start, or a break longer than the shift, is refused', async () => {
    const { worker, job } = await smallFirm(server);
    const entry = await clockIn(worker, job, at('08:00'));
    const attempt = (body) => worker.try.post(`/clock-entries/${entry.id}/clock-out`, body);
    await assertRefused(attempt({ out_at: at('08:00') }), 422, /later than the start/);
    await assertRefused(attempt({ out_at: at('08:20'), break_minutes: 21 }), 422, /break/);
    assertHas(await reread(worker, entry), { status: 'open', out_at: null });
  });

  test('a forgotten entry is flagged, never closed or capped', async () => {
    const { worker, job } = await smallFirm(server);
    const entry = await clockIn(worker, job, '2025-10-25T18:00+01:00');
    assertHas(await reread(worker, entry), { status: 'open', flags: ['no_location', 'over_16h'] });
    assertHas(await clockOut(worker, entry, '2025-10-27T07:00Z'), {
      minutes: 38 * 60,
      flags: ['no_location', 'over_16h', 'overnight'],
    });
    assertHas(await workShift(worker, job, at('06:00'), at('22:00')), { flags: ['no_location'] });
  });

  test('a finish that the worker typed is claimed', async () => {
    const { worker, job } = await smallFirm(server);
    assertHas(await clockOut(worker, await clockIn(worker, job, at('08:00')), at('16:00'), { claimed: true }), {
      flags: ['claimed', 'no_location'],
    });
  });
});

describe('flags', () => {
  test('a late upload keeps the time of the tap and is not skew', async () => {
    const { worker, job } = await smallFirm(server);
    const entry = await clockIn(worker, job, at('07:30'), { sent_at: minutesFromNow(0) });
    assertHas(await clockOut(worker, entry, at('16:00'), { sent_at: minutesFromNow(0) }), {
      minutes: 510,
      flags: ['no_location'],
    });
  });

  test('a wrong phone clock, or a time in the future, is skew', async () => {
    const { worker, supervisor, job } = await smallFirm(server);
    assertHas(await workDay(worker, job, undefined, { sent_at: minutesFromNow(-6) }), {
      flags: ['clock_skew', 'no_location'],
    });
    assertHas(await clockIn(worker, job, minutesFromNow(30)), { flags: ['clock_skew', 'no_location'] });
    assertHas(await clockIn(supervisor, job, minutesFromNow(4), { sent_at: minutesFromNow(4) }), {
      flags: ['no_location'],
    });
  });

  test('a fix is far from the pin beyond 300 m plus its own accuracy', async () => {
    const { worker, gang, addJob } = await smallFirm(server);
    const job = await addJob('Pinned Row', gang, { site_lat: 53.8, site_lng: -1.55 });
    const fix = { in_lat: 53.804, in_lng: -1.55 };
    assertHas(await workDay(worker, job, '2025-02-03', { ...fix, in_accuracy_m: 140 }), {
      distance_m: 445,
      flags: ['far_from_site'],
    });
    assertHas(await workDay(worker, job, '2025-02-04', { ...fix, in_accuracy_m: 150 }), { ...fix, flags: [] });
    assertHas(await workDay(worker, job, '2025-02-05'), { in_lat: null, flags: ['no_location'] });
  });

  test('an entry moved to another job is measured from that job’s pin', async () => {
    const { worker, office, gang, addJob } = await smallFirm(server);
    const [wrong, right] = [
      await addJob('Wrong', gang, { site_lat: 53.9, site_lng: -1.55 }),
      await addJob('Right', gang, { site_lat: 53.8, site_lng: -1.55 }),
    ];
    const { id, version, flags } = await workDay(worker, wrong, '2025-02-03', { in_lat: 53.8, in_lng: -1.55 });
    assert.deepEqual(flags, ['far_from_site']);
    assertHas(await office.patch(`/clock-entries/${id}`, { version, reason: 'Wrong job', job_id: right.id }), {
      distance_m: 0,
      flags: [],
    });
  });
});

describe('clocking for others', () => {
  test('a supervisor clocks their gang, and their position is not taken as the worker’s', async () => {
    const { supervisor, worker, job } = await smallFirm(server);
    const entry = await clockIn(supervisor, job, at('08:00'), { user_id: worker.id, in_lat: 53.8, in_lng: -1.55 });
    const finished = await clockOut(supervisor, entry, at('16:00'), { out_lat: 53.8, out_lng: -1.55 });
    assertHas(finished, {
      user_id: worker.id,
      clocked_by: supervisor.id,
      in_lat: null,
      out_lat: null,
      cost_pence: undefined,
    });
  });

  test('two clock-outs with different breaks are put before the approver', async () => {
    const { supervisor, worker, job } = await smallFirm(server);
    const entry = await clockIn(worker, job, at('08:00'));
    await clockOut(supervisor, entry, at('16:00'), { break_minutes: 0 });
    assertHas(await clockOut(worker, entry, at('16:02'), { break_minutes: 30 }), {
      minutes: 480,
      flags: ['no_location', 'second_finish'],
    });
  });

  test('nobody clocks outside their own gang', async () => {
    const firm = await smallFirm(server);
    const other = await addSecondGang(firm);
    await assertRefused(
      firm.worker.try.post('/clock-entries', tap(firm.job, at('08:00'), { user_id: firm.supervisor.id })),
      403,
    );
    await assertRefused(
      firm.supervisor.try.post('/clock-entries', tap(other.job, at('08:00'), { user_id: other.worker.id })),
      403,
    );
    const entry = await clockIn(other.worker, other.job, at('08:00'));
    for (const who of [firm.worker, firm.supervisor])
      await assertRefused(who.try.post(`/clock-entries/${entry.id}/clock-out`, { out_at: at('09:00') }), 403);
  });

  test('the office overrides an assignment only with a reason', async () => {
    const { office, supervisor, worker, addJob } = await smallFirm(server);
    const override = tap(await addJob('Call-out Close'), at('08:00'), { user_id: worker.id });
    await assertRefused(
      supervisor.try.post('/clock-entries', { ...override, reason: 'Call-out' }),
      422,
      /not assigned/,
    );
    await assertRefused(office.try.post('/clock-entries', override), 422, /reason/);
    const entry = await office.post('/clock-entries', { ...override, reason: 'Call-out' });
    assertHas((await historyOf(office, entry))[0], { actor_id: office.id, reason: 'Call-out' });
  });
});

describe('missed shifts, Yard and Travel', () => {
  const missed = (job) => tap(job, at('08:00'), { out_at: at('16:00'), reason: 'Flat battery' });

  test('a missed shift needs a reason and is claimed', async () => {
    const { worker, job } = await smallFirm(server);
    await assertRefused(worker.try.post('/clock-entries', { ...missed(job), reason: ' ' }), 422, /why/);
    assertHas(await worker.post('/clock-entries', missed(job)), {
      status: 'submitted',
      minutes: 480,
      flags: ['claimed', 'no_location'],
    });
  });

  test('on a job that was not assigned, only the office approves it', async () => {
    const { office, supervisor, worker, addJob } = await smallFirm(server);
    const entry = await worker.post('/clock-entries', missed(await addJob('Call-out Close')));
    assert.deepEqual(entry.flags, ['claimed', 'no_location', 'unassigned']);
    await assertRefused(
      supervisor.try.post(`/clock-entries/${entry.id}/approve`, { version: entry.version }),
      403,
      /office/,
    );
    assertHas(await approve(office, entry), { status: 'approved' });
  });

  test('a shift on a job deleted meanwhile is not lost: the office chooses its job', async () => {
    const { office, worker, gang, job, addJob } = await smallFirm(server);
    const gone = await addJob('Gone Grove', gang);
    await office.delete(`/jobs/${gone.id}`);
    await assertRefused(worker.try.post('/clock-entries', tap(gone, at('08:00'))), 404, /deleted/);
    const entry = await worker.post('/clock-entries', missed(gone));
    assertHas(entry, { job_id: null, flags: ['claimed', 'no_location', 'unassigned'] });
    const path = `/clock-entries/${entry.id}/approve`;
    await assertRefused(office.try.post(path, { version: entry.version }), 422, /Choose the job/);
    await office.post(path, { version: entry.version, job_id: job.id });
    assert.equal(await labourOn(office, job), 16000);
  });

  test('Yard time is off until the company turns it on, and then is paid with no job', async () => {
    const { admin, worker, gang } = await smallFirm(server);
    const yard = tap(null, at('07:00'), { activity: 'yard' });
    await assertRefused(worker.try.post('/clock-entries', yard), 422, /Yard and Travel/);
    await admin.patch('/company', { activities_enabled: true });
    const entry = await clockOut(worker, await worker.post('/clock-entries', yard), at('08:00'));
    assertHas(await approve(admin, entry), { job_id: null, activity: 'yard', gang_id: gang.id, cost_pence: 2000 });
  });

  test('the plan for offline clocking holds a worker’s own rota and a supervisor’s open crew', async () => {
    const firm = await smallFirm(server);
    const other = await addSecondGang(firm);
    const entry = await clockIn(firm.worker, firm.job, minutesFromNow(-5));
    await clockIn(other.worker, other.job, minutesFromNow(-5));
    for (const [who, people] of [
      [firm.worker, ['Will Work']],
      [firm.supervisor, ['Sue Lead', 'Will Work']],
    ]) {
      const plan = await who.get('/clock-plan?whole_company=true');
      assert.deepEqual(plan.people.map((person) => person.name).sort(), people);
      assert.deepEqual(
        [...plan.jobs, ...plan.entries].map(({ id }) => id),
        [firm.job.id, entry.id],
      );
    }
  });
});
