import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { byId, sum } from '../../rules/basics/collections.js';
import { addDays, daysFrom, MINUTE, today, toInstant, toMs } from '../../rules/basics/time.js';
import { addUp, totalPence } from '../../rules/pay/lines.js';
import { DAY_KEYS, NO_PAY_RULES } from '../../rules/pay/payRules.js';
import { PAY_PRESETS } from '../../rules/pay/presets.js';
import { priceWeek } from '../../rules/pay/priceWeek.js';
import { startApi } from './support/api.js';
import { approve, clockIn, smallFirm } from './support/firm.js';
import {
  assertHas,
  assertRefused,
  at,
  edit,
  FRIDAY,
  labourOn,
  MONDAY,
  reread,
  TUESDAY,
  WEDNESDAY,
  workDay,
} from './support/hours.js';

const server = await startApi();

const [SATURDAY, SUNDAY] = [addDays(FRIDAY, 1), addDays(FRIDAY, 2)];
const OVER_EIGHT = Object.fromEntries(DAY_KEYS.map((day) => [day, [{ after_minutes: 480, pct: 150 }]]));
const OVER_FORTY = { week: { after_minutes: 2400, pct: 150 } };
const HALF_HOUR = { standard_break: { after_minutes: 360, minutes: 30 } };

const firmWith = async (rules) => {
  const firm = await smallFirm(server);
  const { admin, worker } = firm;
  if (rules) await admin.put('/pay-rules', { from: '2024-12-30', ...rules });
  const submit = async (date, start, minutes, { job = firm.job, ...more } = {}) => {
    const finish = toInstant(toMs(at(start, date)) + minutes * MINUTE);
    return worker.post(`/clock-entries/${(await clockIn(worker, job, at(start, date))).id}/clock-out`, {
      out_at: finish,
      ...more,
    });
  };
  return {
    ...firm,
    submit,
    work: async (...shift) => approve(admin, await submit(...shift)),
    week: (date = MONDAY) => worker.get(`/timesheets?week=${date}`),
    run: () => admin.post('/pay-runs', { id: randomUUID(), to: SUNDAY }),
  };
};

const hoursByPct = ({ lines }) =>
  Object.fromEntries(addUp(lines, ['pct']).map((line) => [line.pct, line.minutes / 60]));

test('the 39-hour week: 13, 9, 6 and 3 hours on Monday, Friday, Saturday and Sunday', async () => {
  const { work, week, run, admin, job } = await firmWith(PAY_PRESETS.week39);
  for (const [date, hours] of [
    [MONDAY, 13],
    [FRIDAY, 9],
    [SATURDAY, 6],
    [SUNDAY, 3],
  ])
    await work(date, '07:30', hours * 60);
  assert.deepEqual(hoursByPct(await week()), { 100: 15, 150: 10, 200: 6 });
  assertHas(await run(), { minutes: 31 * 60, pay_pence: 84_000 });
  assertHas(await admin.get(`/jobs/${job.id}/profitability`), { labour_pence: 84_000, premium_pence: 22_000 });
});

test('a bank holiday has its own bands, and removing it reprices the day after saying by how much', async () => {
  const { work, admin, job } = await firmWith(PAY_PRESETS.week39);
  assert.equal((await work('2025-01-01', '07:30', 600)).cost_pence, 40_000);
  const change = { date: '2025-01-01', name: null };
  await assertRefused(admin.try.put('/bank-holidays?confirmed=false', change), 409, /1 person: £180.00 less/);
  assert.equal(await labourOn(admin, job), 40_000);
  await admin.put('/bank-holidays', change);
  assert.equal(await labourOn(admin, job), 22_000);
});

test('a day approved late makes overtime of a day already paid, and stales no approval', async () => {
  const { work, submit, run, week, admin } = await firmWith(OVER_FORTY);
  const monday = await submit(MONDAY, '08:00', 480);
  const paid = [];
  for (const date of daysFrom(TUESDAY, 5)) paid.push(await work(date, '08:00', 480));
  await run();
  assert.deepEqual((await week()).pay, { waiting_pence: 24_000, due_pence: 0, in_runs_pence: 80_000 });
  await approve(admin, monday);
  assert.deepEqual((await week()).pay, { waiting_pence: 0, due_pence: 24_000, in_runs_pence: 80_000 });
  assertHas(await reread(admin, paid[4]), { cost_pence: 24_000, version: paid[4].version });
  assertHas((await run()).rows[0], { minutes: 480, pay_pence: 24_000, corrections_pence: 8000 });
});

test('the standard break comes off the pay and not the entry, and can be waived', async () => {
  const { work, week, admin } = await firmWith(HALF_HOUR);
  const entry = await work(MONDAY, '07:30', 400);
  const paid = async () => (await week()).lines.map((line) => line.minutes);
  assert.deepEqual([await paid(), entry.minutes], [[370], 400]);
  await admin.post(`/clock-entries/${entry.id}/waive-break`, { version: entry.version, reason: 'Worked through' });
  assert.deepEqual([await paid(), (await reread(admin, entry)).break_waived], [[400], true]);
});

test('an early arrival within the allowance is paid from the time due, unless an approver set the start', async () => {
  const { work, admin, job } = await firmWith({ early_minutes: 60 });
  const [early, veryEarly] = [await work(MONDAY, '07:02', 508), await work(TUESDAY, '06:00', 570)];
  assert.deepEqual([early.cost_pence, veryEarly.cost_pence], [16_000, 19_000]);
  const [visit] = await admin.get(`/jobs/${job.id}/assignments`);
  await admin.put(`/assignments/${visit.id}?confirmed=true`, {
    from: visit.from,
    start_time: '06:30',
    applies_from: TUESDAY,
  });
  assert.equal(await labourOn(admin, job), 16_000 + 18_000);
  assert.equal((await edit(admin, early, { in_at: at('07:00') })).cost_pence, 17_000);
});

test('a day rate is shared among the day’s jobs to the penny, and price work costs nothing', async () => {
  const firm = await firmWith(PAY_PRESETS.week39);
  const { admin, worker, work } = firm;
  await admin.patch(`/users/${worker.id}`, { pay_basis: 'day', day_rate_pence: 18_000, rate_from: MONDAY });
  const jobs = [firm.job, await firm.addJob('Second', firm.gang), await firm.addJob('Third', firm.gang)];
  for (const [index, [start, minutes]] of [
    ['07:00', 173],
    ['10:00', 211],
    ['14:00', 217],
  ].entries())
    await work(MONDAY, start, minutes, { job: jobs[index] });
  assert.deepEqual(await Promise.all(jobs.map((job) => labourOn(admin, job))), [5181, 6320, 6499]);

  await admin.patch(`/users/${worker.id}`, { pay_basis: 'price', rate_from: WEDNESDAY });
  assertHas(await work(WEDNESDAY, '08:00', 600), { cost_pence: 0, flags: ['no_location'] });
});

test('subcontractors have no overtime unless their terms say so, and a change of status leaves the past alone', async () => {
  const firm = await firmWith({ days: OVER_EIGHT });
  const subbie = await firm.addPerson('Sam Subbie', 'worker', { cis_status: 'registered' });
  assert.equal((await subbie.get('/me')).overtime, false);
  const entry = await firm.work(MONDAY, '07:30', 600);
  assert.equal((await firm.office.patch(`/users/${firm.worker.id}`, { cis_status: 'gross' })).overtime, false);
  assert.equal((await reread(firm.admin, entry)).cost_pence, 22_000);
});

test('extras and absence days go in one run, and removing them makes corrections', async () => {
  const { admin, office, worker, job, run } = await firmWith();
  const extra = await office.post('/extras', {
    user_id: worker.id,
    date: TUESDAY,
    description: 'Lodging',
    amount_pence: 4500,
    job_id: job.id,
  });
  const absence = await office.post('/absences', {
    user_id: worker.id,
    kind: 'holiday',
    from: FRIDAY,
    to: addDays(SUNDAY, 1),
  });
  const partsIn = async () =>
    (await run()).rows[0].parts.map((part) => [part.description, part.pence, part.half_days, part.correction]);
  assert.deepEqual(
    [await partsIn(), await labourOn(admin, job)],
    [
      [
        ['Lodging', 4500, 0, false],
        ['holiday', 0, 2, false],
      ],
      4500,
    ],
  );
  await office.delete(`/extras/${extra.id}`);
  await office.delete(`/absences/${absence.id}`);
  assert.deepEqual(
    [await partsIn(), await labourOn(admin, job)],
    [
      [
        ['Lodging', -4500, 0, true],
        ['holiday', 0, -2, true],
      ],
      0,
    ],
  );
});

test('a dated row of terms can be back-dated or cancelled, after saying what that moves, but not over a colleague’s change', async () => {
  const { admin, worker, job, work } = await firmWith();
  await work(MONDAY, '08:00', 480);
  await admin.patch(`/users/${worker.id}`, { hourly_rate_pence: 2200, rate_from: addDays(today(), 80) });
  const { rates: seen } = await admin.patch(`/users/${worker.id}`, { hourly_rate_pence: 2500 });
  const terms = [seen[0], { ...seen[1], from: MONDAY }];
  await assertRefused(admin.try.put(`/users/${worker.id}/terms?confirmed=false`, { terms, seen }), 409, /£40.00 more/);
  assert.deepEqual(
    [(await admin.put(`/users/${worker.id}/terms`, { terms, seen })).rates, await labourOn(admin, job)],
    [terms, 20_000],
  );
  await assertRefused(admin.try.put(`/users/${worker.id}/terms`, { terms: seen, seen }), 409);
});

test('rules start on a Monday and govern only their own weeks', async () => {
  const { admin, job, work } = await firmWith();
  for (const date of [MONDAY, addDays(MONDAY, 7)]) await work(date, '07:30', 600);
  await assertRefused(admin.try.put('/pay-rules', { from: TUESDAY }), 422, /Monday/);
  const rules = { from: addDays(MONDAY, 7), days: OVER_EIGHT };
  await assertRefused(admin.try.put('/pay-rules?confirmed=false', rules), 409, /1 person: £20.00 more/);
  const { id } = await admin.put('/pay-rules', rules);
  assert.equal(await labourOn(admin, job), 42_000);
  await admin.delete(`/pay-rules/${id}`);
  assert.equal(await labourOn(admin, job), 40_000);
});

test('hours with no rate are unpriced, and a supervisor sees hours and hints but no money', async () => {
  const firm = await firmWith({ days: OVER_EIGHT });
  await firm.work(MONDAY, '08:00', 840);
  await firm.work(TUESDAY, '06:00', 480);
  await firm.office.post('/extras', {
    user_id: firm.worker.id,
    date: MONDAY,
    description: 'Bonus',
    amount_pence: 5000,
  });
  const [gang] = await firm.supervisor.get(`/timesheets/board?week=${MONDAY}&tab=approved`);
  assertHas(byId(gang.people).get(firm.worker.id), {
    basic_minutes: 960,
    overtime_minutes: 360,
    hints: [{ kind: 'short_rest', date: TUESDAY, minutes: 480 }],
  });
  assert.doesNotMatch(
    JSON.stringify(
      [gang, await firm.supervisor.get(`/timesheets?week=${MONDAY}&user_id=${firm.worker.id}`)].flatMap((each) => [
        each.lines,
        each.people?.filter(({ id }) => id === firm.worker.id),
        each.entries,
      ]),
    ),
    /pence|Bonus/,
  );

  const unrated = await firm.addPerson('Nat New', 'worker', { hourly_rate_pence: null });
  await approve(firm.admin, await workDay(firm.admin, firm.job, MONDAY, { user_id: unrated.id, reason: 'Covering' }));
  assert.equal((await firm.admin.get(`/jobs/${firm.job.id}/profitability`)).unpriced_minutes, 480);
});

test('any order of approvals, edits, withdrawals and runs sums to the price of the final week', async () => {
  const anAction = fc.record({
    kind: fc.constantFrom('approve', 'approve', 'approve', 'edit', 'redate', 'withdraw', 'run', 'run'),
    choice: fc.nat(999),
  });
  const play = async (rules, actions) => {
    const firm = await firmWith(rules);
    const { admin, worker } = firm;
    const jobs = [firm.job, await firm.addJob('Second', firm.gang)];
    for (const [day, date] of daysFrom(MONDAY, 6).entries())
      await firm.submit(date, '07:10', 400 + 67 * day, { job: jobs[day % 2] });
    for (const { kind, choice } of [...actions, { kind: 'run', choice: 6 }]) {
      const entry = (await admin.get('/clock-entries'))[choice % 6];
      const [path, decision] = [`/clock-entries/${entry.id}`, { version: entry.version, reason: 'Checked' }];
      const { status } = await {
        approve: () => admin.try.post(`${path}/approve`, decision),
        edit: () =>
          admin.try.patch(path, {
            ...decision,
            out_at: toInstant(toMs(entry.in_at) + (100 + (choice % 700)) * MINUTE),
            job_id: jobs[choice % 2].id,
          }),
        redate: () => admin.try.patch(path, { ...decision, in_at: at('08:00', SUNDAY), out_at: at('13:00', SUNDAY) }),
        withdraw: () => admin.try.post(`${path}/withdraw`, decision),
        run: () => admin.try.post('/pay-runs', { id: randomUUID(), to: addDays(MONDAY, choice % 7) }),
      }[kind]();
      assert.ok(status < 500);
    }
    const entries = await admin.get('/clock-entries?status=approved');
    const { lines } = priceWeek({
      entries,
      terms: (await worker.get('/me')).rates,
      rules: { ...NO_PAY_RULES, ...rules },
    });
    assert.equal(
      sum(await admin.get('/pay-runs'), (run) => run.pay_pence),
      totalPence(lines),
    );
    for (const job of jobs)
      assert.equal(await labourOn(admin, job), totalPence(lines.filter((line) => line.job_id === job.id)));
  };
  const someRules = fc.constantFrom(
    { ...PAY_PRESETS.week39, ...HALF_HOUR },
    { days: OVER_EIGHT, week: { after_minutes: 900, pct: 125 } },
  );
  await fc.assert(fc.asyncProperty(someRules, fc.noBias(fc.array(anAction, { minLength: 25, maxLength: 30 })), play), {
    seed: 15,
    numRuns: 6,
    endOnFailure: true,
  });
});
