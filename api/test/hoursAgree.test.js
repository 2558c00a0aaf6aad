// After any sequence of actions, every view of the hours agrees with figures worked out here from the times alone.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { pick, sum } from '../../rules/basics/collections.js';
import { weekGrid } from '../../rules/hours/timesheets.js';
import { startApi } from './support/api.js';
import { smallFirm } from './support/firm.js';
import { addSecondGang, assertHas, historyOf, MONDAY, readCsv, tap } from './support/hours.js';

const server = await startApi({ TZ: 'America/St_Johns' });

const SUNDAY = '2025-02-09';
const dateOn = (day) => `2025-02-0${3 + day}`;

const KINDS = {
  shift: 8,
  clockIn: 1,
  clockOut: 2,
  approve: 3,
  approveAll: 4,
  reject: 2,
  edit: 6,
  dismiss: 1,
  rate: 3,
  payRun: 4,
};

const anAction = fc.noBias(
  fc.record({
    kind: fc.constantFrom(...Object.entries(KINDS).flatMap(([kind, weight]) => Array(weight).fill(kind))),
    choice: fc.nat(999),
    day: fc.nat(6),
    startSecond: fc.nat(86_399),
    seconds: fc.integer({ min: 3600, max: 17 * 3600 }),
    break_minutes: fc.nat(45),
    rate: fc.integer({ min: 1001, max: 3999 }),
  }),
);

const act = async (
  { admin, office, supervisor, people, jobs, rates },
  { kind, choice, day, startSecond, seconds, ...action },
) => {
  const oneOf = (items, turn = 1) => items[Math.floor(choice / turn) % items.length];
  const start = Date.parse(dateOn(day)) + startSecond * 1000;
  const times = {
    in_at: new Date(start),
    out_at: new Date(start + seconds * 1000),
    break_minutes: action.break_minutes,
  };
  const [person, job, approver] = [oneOf(people), oneOf(jobs, 3), oneOf([admin, admin, office, supervisor], 7)];
  const entries = await admin.get('/clock-entries');
  const entry = oneOf(entries) ?? { id: randomUUID(), version: 1, in_at: times.in_at };
  const [path, decision] = [`/clock-entries/${entry.id}`, { version: entry.version, reason: 'Checked' }];
  const finish = {
    out_at: new Date(new Date(entry.in_at).getTime() + seconds * 1000),
    break_minutes: action.break_minutes,
  };

  const { status, error } = await {
    shift: () => person.try.post('/clock-entries', tap(job, times.in_at, { ...times, reason: 'No signal' })),
    clockIn: () => person.try.post('/clock-entries', tap(job, times.in_at)),
    clockOut: () => approver.try.post(`${path}/clock-out`, finish),
    approve: () => approver.try.post(`${path}/approve`, decision),
    approveAll: () =>
      approver.try.post('/timesheets/approve', { entries: entries.map((each) => pick(each, ['id', 'version'])) }),
    reject: () => approver.try.post(`${path}/reject`, decision),
    edit: () => approver.try.patch(path, { ...decision, ...oneOf([times, finish, { job_id: job.id }], 5) }),
    dismiss: () => approver.try.post(`${path}/dismiss`, decision),
    rate: () => {
      rates.get(person.id).fill(action.rate, day);
      return admin.try.patch(`/users/${person.id}`, { hourly_rate_pence: action.rate, rate_from: dateOn(day) });
    },
    payRun: () => office.try.post('/pay-runs', { id: randomUUID(), to: oneOf([dateOn(day), SUNDAY]) }),
  }[kind]();
  assert.ok(status < 500, error);
};

const shownMinute = (instant) => (instant ? Math.floor(Date.parse(instant) / 60_000) : Infinity);

const workOut = (entry, rates) => {
  const minutes = entry.out_at && shownMinute(entry.out_at) - shownMinute(entry.in_at) - entry.break_minutes;
  const rate = rates.get(entry.user_id)[Number(entry.in_at.slice(8, 10)) - 3];
  return { ...entry, minutes, pay_pence: entry.out_at && Math.floor((minutes * rate + 30) / 60) };
};

const totalOf = (rows) => ({ minutes: sum(rows, (row) => row.minutes), pay_pence: sum(rows, (row) => row.pay_pence) });
const csvPence = (row) => Number(row['Pay at basic rate'].replace('.', ''));

const checkPerson = async (person, entries, { board, summary, detail, runs, runDetail }) => {
  const own = entries.filter((entry) => entry.user_id === person.id);
  const { name } = await person.get('/me');
  const week = totalOf(own.filter((entry) => entry.status === 'submitted' || entry.status === 'approved'));
  assertHas(await person.get(`/timesheets?week=${MONDAY}&user_id=${person.id}`), week);
  const rows = board
    .flatMap((gang) => weekGrid(gang.entries, MONDAY, gang.people))
    .filter((row) => row.user_id === person.id);
  assert.equal(
    sum(rows, (row) => row.paid_minutes),
    week.minutes,
  );
  assert.equal(
    sum(
      rows.flatMap((row) => row.days),
      (day) => day.minutes,
    ),
    week.minutes,
  );

  const approved = totalOf(own.filter((entry) => entry.status === 'approved'));
  const row = summary.find((each) => each.Name === name) ?? { 'Approved hours': 0, 'Pay at basic rate': '0' };
  assert.deepEqual({ minutes: Math.round(row['Approved hours'] * 60), pay_pence: csvPence(row) }, approved);
  for (const lines of [detail, runDetail]) {
    const theirs = lines.filter((line) => line.Name === name);
    assert.deepEqual(
      totalOf(theirs.map((line) => ({ minutes: Number(line['Paid minutes']), pay_pence: csvPence(line) }))),
      approved,
    );
  }
  assert.deepEqual(totalOf(runs.flatMap((run) => run.rows).filter((each) => each.user_id === person.id)), approved);
};

const checkEntry = async (admin, entry, entries) => {
  const stands = (each) => each.status !== 'rejected' && each.user_id === entry.user_id;
  const shares = (other) =>
    Math.max(...[entry, other].map((each) => shownMinute(each.in_at))) <
    Math.min(...[entry, other].map((each) => shownMinute(each.out_at)));
  assert.equal(
    entry.flags.includes('overlap'),
    stands(entry) && entries.some((other) => other !== entry && stands(other) && shares(other)),
  );

  let [state, cost] = [null, null];
  const hoursIn = ({ rate_pence, cost_pence, ...hours }) => hours;
  for (const { action, before, after } of await historyOf(admin, entry)) {
    if (before?.cost_pence) assert.equal(before.cost_pence, cost);
    cost = 'cost_pence' in after ? after.cost_pence : cost;
    if (action === 'repriced') continue;
    assert.deepEqual(before && hoursIn(before), state);
    state = hoursIn(after);
  }
  // An open entry gains over_16h as time passes, with no event.
  const flags = entry.flags.filter((flag) => entry.out_at || flag !== 'over_16h');
  assertHas({ ...entry, flags }, state);
  assert.equal(cost, entry.status === 'approved' ? entry.pay_pence : null);
  assert.ok(['status', 'in_at', 'out_at', 'break_minutes', 'job_id', 'version'].every((field) => field in state));
};

const checkEverything = async ({ admin, people, jobs, rates }) => {
  const entries = (await admin.get('/clock-entries')).map((entry) => workOut(entry, rates));
  await admin.try.post('/pay-runs', { id: randomUUID(), to: SUNDAY });
  const runs = await Promise.all((await admin.get('/pay-runs')).map((run) => admin.get(`/pay-runs/${run.id}`)));
  const tabs = await Promise.all(
    ['pending', 'approved'].map((tab) => admin.get(`/timesheets/board?week=${MONDAY}&tab=${tab}`)),
  );
  const views = {
    board: [...new Map(tabs.flat().map((gang) => [gang.id, gang])).values()],
    summary: await readCsv(admin, `/timesheets/export?from=${MONDAY}&to=${SUNDAY}`),
    detail: await readCsv(admin, `/timesheets/export?from=${MONDAY}&to=${SUNDAY}&detail=true`),
    runs,
    runDetail: (await Promise.all(runs.map((run) => readCsv(admin, `/pay-runs/${run.id}/export?detail=true`)))).flat(),
  };
  for (const person of people) await checkPerson(person, entries, views);
  for (const entry of entries) await checkEntry(admin, entry, entries);
  for (const job of jobs) {
    const approved = totalOf(entries.filter((entry) => entry.job_id === job.id && entry.status === 'approved'));
    assertHas(await admin.get(`/jobs/${job.id}/profitability`), {
      approved_minutes: approved.minutes,
      labour_pence: approved.pay_pence,
    });
  }
  return views.runDetail;
};

test('the week, the grid, both exports, job labour, the pay runs and the audit trail agree', async () => {
  const paid = [];
  const play = async (actions) => {
    const firm = await smallFirm(server);
    const other = await addSecondGang(firm);
    await firm.admin.post('/loans', { user_id: firm.worker.id, gang_id: other.gang.id, from: dateOn(3), to: SUNDAY });
    const people = [firm.worker, firm.supervisor, other.worker];
    const world = {
      ...firm,
      people,
      jobs: [firm.job, other.job],
      rates: new Map(people.map((person) => [person.id, Array(7).fill(2000)])),
    };
    for (const action of actions) await act(world, action);
    paid.push(...(await checkEverything(world)));
  };
  await fc.assert(fc.asyncProperty(fc.array(anAction, { minLength: 45, maxLength: 60 }), play), {
    seed: 4,
    numRuns: 5,
    endOnFailure: true,
  });
  assert.ok(
    paid.filter((line) => line.Line === 'Correction').length > 5,
    'The actions must reach hours that were already paid.',
  );
});
