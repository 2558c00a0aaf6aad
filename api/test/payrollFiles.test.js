// From a pay run to the payroll package and CIS.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sum, unique } from '../../rules/basics/collections.js';
import { addDays, daysFrom } from '../../rules/basics/time.js';
import { PAY_PRESETS } from '../../rules/pay/presets.js';
import { USUAL_SAGE_NUMBERS } from '../../rules/payroll/sage.js';
import { isUnusual } from '../../rules/payroll/warnings.js';
import { startApi } from './support/api.js';
import { approve, backdate, smallFirm, workShift } from './support/firm.js';
import {
  approvedDay,
  assertHas,
  assertRefused,
  at,
  edit,
  FRIDAY,
  labourOn,
  MONDAY,
  readCsv,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
  workDay,
} from './support/hours.js';

const server = await startApi();

const payRun = (more) => ({ id: randomUUID(), to: FRIDAY, ...more });
const pence = (quantity, rate, multiplier = 1) =>
  Math.round(Number(((quantity || 0) * (rate || 0) * multiplier * 100).toFixed(4)));

// Each reads a row as the package's own documentation says that it does.
const MULTIPLY = {
  sage: (row) => pence(row.Hours, row.Rate),
  brightpay: (row) =>
    sum(['', ' 2', ' 3', ' 4', ' 5'], (nth) => {
      const hoursAt = (name, multiplier) =>
        pence(row[`Number of ${name} hours${nth}`], row[`Rate per hour${nth}`], multiplier);
      const days = pence(row[`Number of normal days${nth}`], row[`Rate per day${nth}`]);
      return (
        hoursAt('normal', 1) +
        hoursAt('time and a half', 1.5) +
        hoursAt('time and a quarter', 1.25) +
        hoursAt('double time', 2) +
        days +
        pence(1, row[`Amount${nth}`])
      );
    }),
};

const checkPackages = async (who, run, employeesPence) => {
  for (const layout of ['sage', 'brightpay']) {
    const shown = await who.get(`/pay-runs/${run.id}/package?layout=${layout}`);
    const rows = await readCsv(who, `/pay-runs/${run.id}/export?layout=${layout}`);
    assert.equal(sum(rows, MULTIPLY[layout]), shown.file_pence, layout);
    assert.equal(shown.file_pence - sum(shown.differences, (difference) => difference.pence), employeesPence);
    assert.ok(shown.differences.every((difference) => Math.abs(difference.pence) < 100));
    const keys = rows.map(
      (row) => `${row['Employee Reference'] ?? row['Employee works number']} ${row['Payment Reference']}`,
    );
    assert.deepEqual(keys, unique(keys));
  }
};

const numberedFirm = async () => {
  const firm = await smallFirm(server);
  for (const [index, { id }] of [firm.worker, firm.supervisor].entries())
    await firm.admin.patch(`/users/${id}`, { payroll_number: `004${index}` });
  return firm;
};

const withSubcontractor = async (status = 'registered') => {
  const firm = await numberedFirm();
  await firm.admin.patch(`/users/${firm.worker.id}`, { cis_status: status, utr: '2234567890' });
  return firm;
};

test('each package’s file comes to the total shown, with two rates, overtime, days, many extras and corrections', async () => {
  const firm = await numberedFirm();
  const { admin, worker, supervisor, job } = firm;
  await admin.put('/pay-rules', {
    from: MONDAY,
    days: { ...PAY_PRESETS.week39.days, tue: [{ after_minutes: 480, pct: 125 }] },
  });
  await admin.patch(`/users/${worker.id}`, { hourly_rate_pence: 2175, rate_from: WEDNESDAY });
  await admin.patch(`/users/${supervisor.id}`, { day_rate_pence: 18_333, rate_from: TUESDAY });
  const entries = [];
  for (const [day, date] of daysFrom(MONDAY, 5).entries())
    for (const who of [worker, supervisor])
      entries.push(
        await approve(admin, await workShift(who, job, at('06:31', date), at(`${[20, 17, 19, 10, 16][day]}:08`, date))),
      );
  for (const description of ['Lodging', 'Fares', '=Bonus', 'Tools', 'Parking', 'Meals'])
    await admin.post('/extras', { user_id: worker.id, date: MONDAY, description, amount_pence: 1234 });
  const first = await admin.post('/pay-runs', payRun());
  await checkPackages(admin, first, first.pay_pence);

  await admin.patch(`/users/${worker.id}`, { hourly_rate_pence: 2200, rate_from: MONDAY });
  await admin.post(`/clock-entries/${entries[1].id}/withdraw`, { version: entries[1].version, reason: 'Not there' });
  const second = await admin.post('/pay-runs', payRun());
  assert.deepEqual(
    second.rows.map((row) => [Math.sign(row.pay_pence), Math.sign(row.minutes)]),
    [
      [-1, -1],
      [1, 0],
    ],
  );
  await checkPackages(admin, second, second.pay_pence);
});

test('a run is made only for the sum confirmed, never for nothing, and once', async () => {
  const firm = await smallFirm(server);
  const { admin, office } = firm;
  await approvedDay(firm, MONDAY);
  await approvedDay(firm, TUESDAY);
  await assertRefused(office.try.post('/pay-runs', payRun({ expected_pence: 16_000 })), 409, /£320\.00/);
  const replies = await Promise.all(
    [admin, office].map((who) => who.try.post('/pay-runs', payRun({ expected_pence: 32_000 }))),
  );
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409]);
  await assertRefused(office.try.post('/pay-runs', payRun()), 422, /already in a pay run/);
});

test('runs are numbered as they are made, in their files’ names too, with the finish date and each group apart', async () => {
  const firm = await withSubcontractor();
  const { admin, job } = firm;
  const night = await approve(admin, await workShift(firm.worker, job, at('08:00'), at('06:00', TUESDAY)));
  await approvedDay(firm, MONDAY, firm.supervisor);
  const first = await admin.post('/pay-runs', payRun());
  await edit(admin, night, { out_at: at('06:30', TUESDAY) });
  const second = await admin.post('/pay-runs', payRun({ to: TUESDAY }));
  assert.deepEqual(
    (await admin.get('/pay-runs')).map((run) => run.number),
    [2, 1],
  );
  assert.match(
    (await admin.try.get(`/pay-runs/${second.id}/export`)).headers.get('content-disposition'),
    /pay-run-2-to-/,
  );

  const lines = (group) => readCsv(admin, `/pay-runs/${first.id}/export?detail=true&group=${group}`);
  assert.deepEqual(
    (await lines('cis')).map((line) => [line.Name, line.Date, line['Finish date']]),
    [['Will Work', MONDAY, TUESDAY]],
  );
  assert.deepEqual(
    (await lines('employees')).map((line) => line.Name),
    ['Sue Lead'],
  );
  await checkPackages(admin, first, 16_000);
});

test('a payroll number is one person’s; a clash or a missing number stops a file until it is mended', async () => {
  const firm = await numberedFirm();
  const { admin, worker, supervisor } = firm;
  await assertRefused(
    admin.try.post('/users', { name: 'Nat New', role: 'worker', payroll_number: '40' }),
    422,
    /Will Work already has/,
  );
  for (const who of [worker, supervisor]) await approvedDay(firm, MONDAY, who);
  const path = `/pay-runs/${(await admin.post('/pay-runs', payRun())).id}/export?layout=sage`;

  await server.sql(`UPDATE users SET payroll_number = '0040' WHERE id = $1`, [supervisor.id]);
  await admin.patch(`/users/${supervisor.id}`, { phone: '07700 900123', payroll_number: '0040' });
  await assertRefused(admin.try.get(`${path}&leave_out=true`), 422, /shares payroll number 0040/);
  await admin.patch(`/users/${supervisor.id}`, { payroll_number: null });
  await assertRefused(admin.try.get(path), 422, /Sue Lead needs/);
  await admin.put('/payroll-package', { payroll_package: 'sage', sage_numbers: { ...USUAL_SAGE_NUMBERS, basic: 21 } });
  assert.deepEqual((await readCsv(admin, `${path}&leave_out=true`)).map(Object.values), [
    ['0040', '21', '8.00', '20.00'],
  ]);
});

test('the preview names what is left behind, and who is far from their usual week', async () => {
  const firm = await smallFirm(server);
  const { admin, worker, job } = firm;
  for (const weeks of [-2, -1]) await approvedDay(firm, addDays(MONDAY, 7 * weeks));
  await admin.post('/pay-runs', payRun());
  for (const date of [MONDAY, TUESDAY]) await approvedDay(firm, date);
  await workDay(worker, job, WEDNESDAY);
  const { rows, left_behind: left } = await admin.get(`/pay-runs/preview?to=${FRIDAY}`);
  assert.deepEqual([rows[0].usual_pence, isUnusual(rows[0])], [16_000, true]);
  assert.deepEqual(left, [
    { user_id: worker.id, name: 'Will Work', week_start: MONDAY, open: 0, submitted: 1, rejected: 0 },
  ]);
});

test('after a restore, no run is made until an admin has made each lost one again and said so', async () => {
  const firm = await smallFirm(server);
  const entry = await approvedDay(firm, MONDAY);
  await assertRefused(firm.admin.try.post('/pay-runs', payRun({ already_paid: true })), 422, /restore/);
  await server.sql('UPDATE companies SET restored_from = now(), restore_checked = false WHERE id = $1', [
    firm.company.id,
  ]);
  await assertRefused(firm.admin.try.post('/pay-runs', payRun()), 422, /restored from a backup/);
  await assertRefused(firm.office.try.post('/pay-runs', payRun({ already_paid: true })), 403);
  const lostRun = (pence) => payRun({ already_paid: true, lost_pence: pence });
  await assertRefused(firm.admin.try.post('/pay-runs', lostRun()), 422, /what the lost run came to/);
  await assertRefused(firm.admin.try.post('/pay-runs', lostRun(15_000)), 422, /£10.00 less than Putlog has/);
  assertHas(await firm.admin.post('/pay-runs', lostRun(16_000)), {
    already_paid: true,
    pay_pence: 16_000,
  });
  await edit(firm.admin, await firm.admin.get(`/clock-entries/${entry.id}`), { out_at: at('15:00') });
  await assertRefused(firm.admin.try.post('/pay-runs', payRun()), 422, /restored from a backup/);
  assertHas(await firm.admin.post('/pay-runs', lostRun(-2000)), { pay_pence: -2000 });
  await firm.admin.post('/company/restore-checked');
  await approvedDay(firm, TUESDAY);
  assertHas(await firm.office.post('/pay-runs', payRun()), { already_paid: false, pay_pence: 16_000 });
});

test('pay goes through payroll or CIS by the day that it was earned, corrections too', async () => {
  const firm = await numberedFirm();
  const { admin, worker, supervisor } = firm;
  const monday = await approvedDay(firm, MONDAY);
  await approvedDay(firm, TUESDAY);
  await approvedDay(firm, WEDNESDAY);
  const sides = ({ rows }) => rows.map((row) => [row.cis_status, row.pay_pence]);
  const preview = () => admin.get(`/pay-runs/preview?to=${FRIDAY}`);

  await admin.patch(`/users/${worker.id}`, { cis_status: 'registered', cis_from: WEDNESDAY });
  const split = [
    ['none', 32_000],
    ['registered', 16_000],
  ];
  assert.deepEqual(sides(await preview()), split);
  const run = await admin.post('/pay-runs', payRun());
  assert.deepEqual(sides(run), split);
  const datesIn = async (group) =>
    (await readCsv(admin, `/pay-runs/${run.id}/export?detail=true&group=${group}`)).map((row) => row.Date);
  assert.deepEqual([await datesIn('employees'), await datesIn('cis')], [[MONDAY, TUESDAY], [WEDNESDAY]]);
  assert.equal((await readCsv(admin, `/pay-runs/${run.id}/export?layout=sage`))[0].Hours, '16.00');
  assertHas((await admin.post(`/pay-runs/${run.id}/cis-payments`, { paid_on: FRIDAY }))[0], { gross_pence: 16_000 });
  assert.equal('earlier_cis' in (await supervisor.get('/users?search=Will'))[0], false);

  const reported = await readCsv(admin, `/timesheets/export?from=${MONDAY}&to=${FRIDAY}&detail=true`);
  assert.deepEqual(
    reported.map((row) => row.Type),
    ['Employee', 'Employee', 'CIS'],
  );
  await assertRefused(admin.try.patch(`/users/${worker.id}`, { cis_status: 'none' }), 422, /first day/);

  await edit(admin, monday, { out_at: at('15:00') });
  assert.deepEqual(sides(await preview()), [['none', -2000]]);

  await approvedDay(firm, THURSDAY);
  await admin.patch(`/users/${worker.id}`, { cis_status: 'none', cis_from: TUESDAY });
  assert.deepEqual(sides(await preview()), [['none', 14_000]], 'A change from before a mistaken one replaces it.');
});

test('around a change to or from CIS, a run is what its preview showed, and a debt holds back no wages', async () => {
  const firm = await numberedFirm();
  const { admin, worker } = firm;
  const sides = (rows) => rows.map((row) => [row.cis_status, row.pay_pence]);
  const assertRun = async (taken, heldOver) => {
    const preview = await admin.get(`/pay-runs/preview?to=${FRIDAY}`);
    assert.deepEqual([sides(preview.rows), sides(preview.held_over)], [taken, heldOver]);
    assert.deepEqual(sides((await admin.post('/pay-runs', payRun())).rows), taken);
  };
  await admin.patch(`/users/${worker.id}`, { cis_status: 'registered', cis_from: WEDNESDAY });
  const [wednesday, thursday] = [await approvedDay(firm, WEDNESDAY), await approvedDay(firm, THURSDAY)];
  await assertRun([['registered', 32_000]], []);

  await edit(admin, wednesday, { in_at: at('08:00', TUESDAY), out_at: at('16:00', TUESDAY) });
  await edit(admin, thursday, { out_at: at('15:45', THURSDAY) });
  await approvedDay(firm, MONDAY);
  await assertRun([['none', 16_000]], [['registered', -500]]);

  await admin.patch(`/users/${worker.id}`, { cis_status: 'none', cis_from: FRIDAY });
  await approvedDay(firm, FRIDAY);
  await assertRun([['none', 16_000]], [['registered', -500]]);
  await admin.post('/extras', { user_id: worker.id, date: THURSDAY, description: 'Repaid', amount_pence: 500 });
  await assertRun([['registered', 0]], []);
});

test('each kind of day off has its own column', async () => {
  const { admin, worker } = await backdate(server, await smallFirm(server));
  const columns = { holiday: 'Holiday days', sick: 'Sick days', weather: 'Rained-off days', training: 'Training days' };
  for (const [place, kind] of Object.keys(columns).entries()) {
    const from = addDays(MONDAY, 7 * place);
    await admin.post('/absences', { user_id: worker.id, kind, from, to: addDays(from, place) });
  }
  const run = await admin.post('/pay-runs', payRun({ to: addDays(MONDAY, 28) }));
  const [row] = await readCsv(admin, `/pay-runs/${run.id}/export`);
  assert.deepEqual(
    [...Object.values(columns), 'Other days off'].map((column) => row[column]),
    ['1', '2', '3', '4', ''],
  );
});

test('a day off for a whole gang is in each person’s row of a run', async () => {
  const firm = await backdate(server, await smallFirm(server));
  await firm.admin.post('/absences', { gang_id: firm.gang.id, kind: 'weather', from: MONDAY, to: MONDAY });
  const run = await firm.admin.post('/pay-runs', payRun());
  const summary = await readCsv(firm.admin, `/pay-runs/${run.id}/export`);
  assert.deepEqual(
    summary.map((row) => [row.Name, row['Rained-off days']]),
    [
      ['Sue Lead', '1'],
      ['Will Work', '1'],
    ],
  );
});

test('a run’s subcontractor pay becomes CIS payments once, and each sees only their own statement', async () => {
  const firm = await withSubcontractor();
  const { admin, office, worker, supervisor } = firm;
  for (const who of [worker, supervisor]) await approvedDay(firm, MONDAY, who);
  const path = `/pay-runs/${(await admin.post('/pay-runs', payRun())).id}/cis-payments`;
  const body = { paid_on: FRIDAY, rows: [{ user_id: worker.id, materials_pence: 1000 }] };
  const replies = await Promise.all([admin, office].map((who) => who.try.post(path, body)));
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409]);

  await admin.patch('/company', { employer_reference: '123 / ab456' });
  const { contractor, rows } = await worker.get(`/cis/statement?date=${FRIDAY}`);
  assert.deepEqual([contractor.employer_reference, rows.length], ['123/AB456', 1]);
  assertHas(rows[0], {
    gross_pence: 16_000,
    materials_pence: 1000,
    deduction_pence: 3000,
    net_pence: 13_000,
    utr: '2234567890',
  });
  assert.deepEqual((await supervisor.get(`/cis/statement?date=${FRIDAY}`)).rows, []);
});

test('a corrected payment keeps its rate unless told otherwise, and the return has the present UTR', async () => {
  const { admin, worker } = await withSubcontractor('unregistered');
  const values = { user_id: worker.id, paid_on: THURSDAY, gross_pence: 55_555 };
  await assertRefused(admin.try.post('/cis/payments', { ...values, gross_pence: 0 }), 422, /more than nothing/);
  const correct = (payment, more) =>
    admin.post(`/cis/payments/${payment.id}/correct`, { ...values, paid_on: FRIDAY, reason: 'Wrong date', ...more });
  const first = await admin.post('/cis/payments', values);
  await admin.patch(`/users/${worker.id}`, { cis_status: 'none', utr: '2108834503' });
  const second = await correct(first);
  const summary = async () =>
    (await admin.get(`/cis/summary?date=${FRIDAY}`)).rows.map((row) => [row.deduction_pence, row.utr]);
  assert.deepEqual(await summary(), [[16_667, '2108834503']]);
  await admin.patch(`/users/${worker.id}`, { cis_status: 'registered' });
  await correct(second, { use_present_rate: true });
  assert.deepEqual(await summary(), [[11_111, '2108834503']]);
  await assertRefused(
    admin.try.post(`/cis/payments/${second.id}/correct`, { ...values, reason: 'Again' }),
    422,
    /already been voided/,
  );
});

test('a day-rate day that is approved in two halves, with a run between, is paid exactly in both packages', async () => {
  const { admin, addPerson, gang, job } = await smallFirm(server);
  const dan = await addPerson('Dan Day', 'worker', { pay_basis: 'day', day_rate_pence: 18_000, payroll_number: '7' });
  await admin.patch(`/gangs/${gang.id}`, { member_ids: [dan.id] });
  const half = (from, to, date) =>
    workShift(admin, job, at(from, date), at(to, date), { user_id: dan.id, reason: 'Cover' });
  const [morning, afternoon] = [await half('08:00', '12:00', MONDAY), await half('12:00', '16:00', MONDAY)];
  await approve(admin, morning);
  await admin.post('/pay-runs', payRun());
  await approve(admin, afternoon);
  await approve(admin, await half('08:00', '16:00', TUESDAY));
  const run = await admin.post('/pay-runs', payRun());
  for (const layout of Object.keys(MULTIPLY))
    assert.deepEqual(
      [run.pay_pence, sum(await readCsv(admin, `/pay-runs/${run.id}/export?layout=${layout}`), MULTIPLY[layout])],
      [27_000, 27_000],
    );
});

test('what a subcontractor owes back waits for a run in which they have earned it', async () => {
  const firm = await smallFirm(server);
  const { admin, worker } = firm;
  await admin.patch(`/users/${worker.id}`, { cis_status: 'registered' });
  const paid = await approvedDay(firm, MONDAY);
  await admin.post('/pay-runs', payRun());
  await admin.post(`/clock-entries/${paid.id}/withdraw`, { version: paid.version, reason: 'Not on site' });
  await approvedDay(firm, MONDAY, firm.supervisor);
  assertHas((await admin.get(`/pay-runs/preview?to=${FRIDAY}`)).held_over[0], {
    user_id: worker.id,
    pay_pence: -16_000,
  });
  assert.equal((await admin.post('/pay-runs', payRun())).pay_pence, 16_000);

  for (const date of [TUESDAY, WEDNESDAY, THURSDAY]) await approvedDay(firm, date);
  assert.equal((await admin.post('/pay-runs', payRun())).pay_pence, 32_000);
});

test('a repeated extra, and a change to a past visit that moves approved pay, each need confirming', async () => {
  const firm = await backdate(server, await smallFirm(server));
  const { admin, office, worker, job } = firm;
  const lodging = { user_id: worker.id, date: MONDAY, description: 'Lodging', amount_pence: 4500 };
  await office.post('/extras', lodging);
  await assertRefused(admin.try.post('/extras', lodging), 409, /Will Work already has Lodging of £45.00/);
  await admin.post('/extras?confirmed=true', lodging);

  await admin.put('/pay-rules', { from: MONDAY, early_minutes: 30 });
  await approve(admin, await workShift(worker, job, at('07:00'), at('15:30')));
  const [visit] = await admin.get(`/jobs/${job.id}/assignments`);
  await assertRefused(office.try.delete(`/assignments/${visit.id}?confirmed=true`), 403, /£10.00 (more|less)/);
  await assertRefused(admin.try.delete(`/assignments/${visit.id}`), 409, /approved pay for 1 person: £10.00 more/);
  assert.equal(await labourOn(admin, job), 16_000);
  await admin.delete(`/assignments/${visit.id}?confirmed=true`);
  assert.equal(await labourOn(admin, job), 17_000);
});

test('pay rules that are given a later Monday stop applying from the old one', async () => {
  const firm = await smallFirm(server);
  const rules = { days: { mon: [{ after_minutes: 0, pct: 200 }] } };
  await firm.admin.put('/pay-rules', { ...rules, from: MONDAY });
  await approvedDay(firm, MONDAY);
  const moved = { ...rules, from: addDays(MONDAY, 7), moved_from: MONDAY };
  await assertRefused(firm.admin.try.put('/pay-rules?confirmed=false', moved), 409, /£160.00 less/);
  await firm.admin.put('/pay-rules', moved);
  assert.deepEqual([(await firm.admin.get('/pay-rules')).length, await labourOn(firm.admin, firm.job)], [1, 16_000]);
});
