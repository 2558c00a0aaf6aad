// Consecutive runs, played into stand-ins that keep and drop values as each package's own documentation says.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '../../rules/basics/collections.js';
import { addDays } from '../../rules/basics/time.js';
import { PAID_DAYS_OFF, TIME_AND_A_THIRD } from '../../rules/pay/payRules.js';
import { startApi } from './support/api.js';
import { asOf } from './support/clock.js';
import { approve, workShift } from './support/firm.js';
import { assertRefused, at, edit, MONDAY, readCsv } from './support/hours.js';
import { dueTo, entriesOf, makeRun, runningFirm, WEEK_39 } from './support/workedWeek.js';

const server = await startApi();

const pence = (quantity, rate, multiplier = 1) =>
  Math.round(Number(((quantity || 0) * (rate || 0) * multiplier * 100).toFixed(4)));

/** Sage keeps every value that a file does not mention. */
const newSage = () => {
  const held = new Map();
  return (rows) => {
    for (const row of rows)
      held.set(`${row['Employee Reference']} ${row['Payment Reference']}`, pence(row.Hours, row.Rate));
    return sum([...held.values()], (amount) => amount);
  };
};

const MULTIPLIERS = {
  normal: 1,
  'time and a quarter': 1.25,
  'time and a third': 4 / 3,
  'time and a half': 1.5,
  'double time': 2,
};

/** BrightPay, as it comes, maps two items of a kind and drops the rest. */
const brightPay = (rows) =>
  sum(rows, (row) =>
    sum(['', ' 2'], (nth) => {
      const hours = sum(Object.entries(MULTIPLIERS), ([name, times]) =>
        pence(row[`Number of ${name} hours${nth}`], row[`Rate per hour${nth}`], times),
      );
      return (
        hours + pence(row[`Number of normal days${nth}`], row[`Rate per day${nth}`]) + pence(1, row[`Amount${nth}`])
      );
    }),
  );

const scenario = (name, play) =>
  test(name, async () => {
    const firm = await runningFirm(server, {
      ...WEEK_39,
      paid_off: Object.keys(PAID_DAYS_OFF),
      nights: { from: '18:00', pct: TIME_AND_A_THIRD },
    });
    const on = (days) => addDays(MONDAY, days);
    const work = async (person, days, from = '08:00', to = '16:00') =>
      approve(firm.admin, await workShift(person, firm.job, at(from, on(days)), at(to, on(days + Number(to < from)))));
    await asOf(at('12:00', on(28)), async () => {
      for (const [place, { id }] of [firm.worker, firm.supervisor].entries())
        await firm.admin.patch(`/users/${id}`, { payroll_number: `${place + 1}` });
      await play(firm, { on, work });
    });
  });

scenario('each package pays each run’s total, whatever the run before held', async (firm, { on, work }) => {
  const { admin, worker: will, supervisor: sue } = firm;
  const extra = (description, days) =>
    admin.post('/extras', { user_id: will.id, date: on(days), description, amount_pence: 1000 });
  const share = (description, days) =>
    admin.post('/prices', {
      job_id: firm.job.id,
      from: on(days),
      to: on(days),
      description,
      amount_pence: 30_000,
      shares: [{ user_id: will.id, amount_pence: 30_000 }],
    });
  const WEEKS = [
    async () => {
      await Promise.all([work(will, 0, '06:00', '19:00'), work(sue, 0), work(sue, 6)]);
      for (const description of ['Lodging', 'Fares', 'Bonus', 'Tools']) await extra(description, 1);
    },
    async () => {
      await admin.patch(`/users/${sue.id}`, { active: false });
      await work(will, 7, '22:00', '04:00');
      await admin.post('/absences', { user_id: will.id, kind: 'holiday', from: on(9), to: on(9) });
      await admin.post('/subs', { user_id: will.id, date: on(9), amount_pence: 10_000 });
      await Promise.all([share('Plot 1', 10), share('Plot 2', 11)]);
    },
    async () => {
      await edit(admin, (await entriesOf(firm, will))[0], { out_at: at('18:00') });
      for (const [days, rate] of [
        [14, 2100],
        [15, 2200],
        [16, 2300],
      ]) {
        await admin.patch(`/users/${will.id}`, { hourly_rate_pence: rate, rate_from: on(days) });
        await work(will, days);
      }
    },
    () => work(will, 21),
  ];

  const sage = newSage();
  for (const [week, play] of WEEKS.entries()) {
    await play();
    const run = await makeRun(firm, on(7 * week + 6));
    const [forSage, forBrightPay] = await Promise.all(
      ['sage', 'brightpay'].map((layout) => readCsv(admin, `/pay-runs/${run.id}/export?layout=${layout}`)),
    );
    assert.deepEqual([sage(forSage), brightPay(forBrightPay)], [run.pay_pence, run.pay_pence], `week ${week + 1}`);
    assert.equal(
      sum(forBrightPay, (row) => pence(1, row['Deduction amount'])),
      sum(run.rows, (row) => row.subs_pence),
    );
  }
});

scenario(
  'a name of three words needs a payroll number, and Sage needs a number for each kind of pay',
  async (firm, { on, work }) => {
    const { admin, worker: will } = firm;
    await admin.patch(`/users/${will.id}`, { name: 'John Paul Reed', payroll_number: null });
    await work(will, 0);
    await admin.post('/absences', { user_id: firm.supervisor.id, kind: 'holiday', from: on(1), to: on(1) });
    const numbers = {
      basic: 1,
      time_and_half: 2,
      double_time: 3,
      other_overtime: 4,
      days: 5,
      extras: 9,
      corrections: 7,
    };
    await admin.put('/payroll-package', { payroll_package: 'sage', sage_numbers: numbers });
    const path = `/pay-runs/${(await makeRun(firm)).id}/export?layout=`;
    await assertRefused(admin.try.get(`${path}brightpay`), 422, /John Paul Reed needs a payroll number/);
    await assertRefused(admin.try.get(`${path}sage&leave_out=true`), 422, /payment number for Holiday pay/);
  },
);

scenario(
  'a week lists each run with what it took, and hours taken back are apart from back pay',
  async (firm, { on, work }) => {
    const { admin, worker: will } = firm;
    await admin.patch(`/users/${will.id}`, { hourly_rate_pence: 2400, rate_from: MONDAY });
    const entry = await work(will, 0);
    await makeRun(firm);
    await edit(admin, entry, { out_at: at('15:00') });
    await admin.patch(`/users/${will.id}`, { hourly_rate_pence: 2700, rate_from: MONDAY });
    assert.deepEqual(
      (await dueTo(firm, will)).parts.map((part) => [
        part.over ?? part.minutes,
        part.rise_pence ?? part.rate_pence,
        part.pence,
      ]),
      [
        [-60, 2400, -2400],
        [420, 300, 2100],
      ],
    );
    await makeRun(firm, on(6));
    assert.deepEqual(
      (await will.get(`/timesheets?week=${MONDAY}`)).runs.map((run) => [run.number, run.pence]),
      [
        [1, 19_200],
        [2, -300],
      ],
    );
  },
);
