// Many writers on the same few people at once. Any fault that the server logs fails the file (see `startApi`).
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { byId, chunks, pick, sum } from '../../rules/basics/collections.js';
import { addDays } from '../../rules/basics/time.js';
import { changesFrom } from '../../rules/hours/changes.js';
import { startApi } from './support/api.js';
import { approve, smallFirm } from './support/firm.js';
import {
  at,
  clockOut,
  edit,
  historyOf,
  labourOn,
  minutesFromNow,
  MONDAY,
  reread,
  tap,
  workDay,
} from './support/hours.js';

const server = await startApi();

const WRITERS = 6;
const dateOn = (day) => addDays(MONDAY, day);

const KINDS = { shift: 6, secondClockOut: 3, approve: 5, approveAll: 2, edit: 4, rate: 2, payRun: 2 };

const anAction = fc.noBias(
  fc.record({
    kind: fc.constantFrom(...Object.entries(KINDS).flatMap(([kind, weight]) => Array(weight).fill(kind))),
    choice: fc.nat(999),
    day: fc.nat(20),
    rate: fc.integer({ min: 1001, max: 3999 }),
  }),
);

const act = async ({ admin, office, worker, supervisor, jobs }, { kind, choice, day, rate }) => {
  const oneOf = (items) => items[choice % items.length];
  const person = choice % 5 ? worker : supervisor;
  const entries = await admin.get('/clock-entries');
  const entry = oneOf(entries) ?? { id: randomUUID(), version: 1, work_date: MONDAY };
  const path = `/clock-entries/${entry.id}`;
  const finish = at(`${12 + (choice % 8)}:${10 + (choice % 50)}`, entry.work_date);
  const workShift = async () => {
    const started = await person.try.post('/clock-entries', tap(oneOf(jobs), at('07:30', dateOn(day))));
    return started.ok
      ? person.try.post(`/clock-entries/${started.data.id}/clock-out`, { out_at: at('17:00', dateOn(day)) })
      : started;
  };
  const { status, error } = await {
    shift: workShift,
    secondClockOut: () => office.try.post(`${path}/clock-out`, { out_at: finish }),
    approve: () => office.try.post(`${path}/approve`, { version: entry.version }),
    approveAll: () =>
      admin.try.post('/timesheets/approve', { entries: entries.map((each) => pick(each, ['id', 'version'])) }),
    edit: () =>
      admin.try.patch(path, { version: entry.version, reason: 'Checked', out_at: finish, job_id: oneOf(jobs).id }),
    rate: () => admin.try.patch(`/users/${person.id}`, { hourly_rate_pence: rate, rate_from: dateOn(day) }),
    payRun: () => office.try.post('/pay-runs', { id: randomUUID(), to: dateOn(day) }),
  }[kind]();
  assert.ok(status < 500, `${kind}: ${error}`);
};

test('taps, edits, approvals, back-dated rates and pay runs at once leave every total and every version accounted for', async () => {
  const firm = await smallFirm(server);
  const { admin } = firm;
  const jobs = [firm.job, await firm.addJob('Quay Street, Hull', firm.gang)];
  const actions = fc.sample(anAction, { seed: Number(process.env.SEED ?? 12), numRuns: 240 });
  await Promise.all(
    chunks(actions, actions.length / WRITERS).map(async (own) => {
      for (const action of own) await act({ ...firm, jobs }, action);
    }),
  );
  await admin.try.post('/pay-runs', { id: randomUUID(), to: dateOn(30) });

  const entries = await admin.get('/clock-entries');
  const people = byId(await admin.get('/users'));
  const rateOf = (entry) =>
    people.get(entry.user_id).rates.findLast((rate) => !(rate.from > entry.work_date)).rate_pence;
  const payFor = (some) =>
    sum(
      some.filter((entry) => entry.status === 'approved'),
      (entry) => Math.floor((entry.minutes * rateOf(entry) + 30) / 60),
    );
  const runs = await admin.get('/pay-runs');
  assert.ok(runs.length > 5 && payFor(entries) > 200_000, 'The actions must reach approved and paid hours.');
  assert.equal(
    sum(runs, (run) => run.pay_pence),
    payFor(entries),
  );
  for (const job of jobs) {
    const [lines] = await server.sql('SELECT sum(pence) AS pence FROM pay_lines WHERE job_id = $1', [job.id]);
    const expected = payFor(entries.filter((entry) => entry.job_id === job.id));
    assert.deepEqual([await labourOn(admin, job), lines.pence], [expected, expected]);
  }
  for (const entry of entries) {
    const versions = (await historyOf(admin, entry)).map((event) => event.after.version).filter(Boolean);
    assert.deepEqual(
      versions,
      Array.from({ length: entry.version }, (_, index) => index + 1),
    );
  }
});

test('an approval that was acknowledged survives a second clock-out that races it', async () => {
  const { admin, supervisor, worker, job } = await smallFirm(server);
  let approvals = 0;
  for (let round = 0; round < 60; round++) {
    const entry = await workDay(worker, job, dateOn(round));
    const clockOutAgain = async () => {
      await new Promise((resolve) => setTimeout(resolve, round % 6));
      return clockOut(supervisor, entry, at('15:58', dateOn(round)));
    };
    const [approval] = await Promise.all([
      admin.try.post(`/clock-entries/${entry.id}/approve`, { version: entry.version }),
      clockOutAgain(),
    ]);
    assert.equal((await reread(admin, entry)).status, approval.ok ? 'approved' : 'submitted');
    approvals += Number(approval.ok);
  }
  assert.ok(approvals > 0);
});

test('a tap is not stored over a ledger that has moved since it was read', async () => {
  const { storeFor } = await import('../src/models/store.js');
  const { loadLedgers } = await import('../src/services/hours/ledger/load.js');
  const { saveChanges } = await import('../src/services/hours/ledger/save.js');
  const { admin, worker, job, company } = await smallFirm(server);
  const entry = await workDay(worker, job);
  const store = storeFor({ id: worker.id, company_id: company.id });
  const [{ person }] = await loadLedgers([{ store, target: { entryId: entry.id } }]);
  await approve(admin, entry);
  const [change] = changesFrom(person, [{ entry: person.entries[0], action: 'clocked_out_again' }]);
  assert.equal(await saveChanges([{ ...change, company_id: company.id, actor_id: worker.id }], [person]), false);
  assert.equal((await reread(admin, entry)).status, 'approved');
});

test('a lone tap is stored without locking its person first', async () => {
  const { worker, job } = await smallFirm(server);
  const { sequelize } = await import('../src/db/connection.js');
  const transactions = test.mock.method(sequelize, 'transaction');
  await workDay(worker, job);
  transactions.mock.restore();
  assert.equal(transactions.mock.callCount(), 0);
});

test('an old overlap stays flagged through later taps, and clears with an edit of the later half', async () => {
  const { admin, worker, job } = await smallFirm(server);
  const claim = (from, to) => worker.post('/clock-entries', tap(job, at(from), { out_at: at(to), reason: 'Forgot' }));
  const [first, second] = [await claim('07:00', '10:00'), await claim('09:00', '13:00')];
  // Of these three, only the last two end after this one starts.
  await claim('12:00', '14:00').then(async (third) => edit(admin, await reread(admin, third), { in_at: at('13:00') }));
  const overlaps = async (entry) => (await reread(admin, entry)).flags.includes('overlap');
  assert.deepEqual([await overlaps(first), await overlaps(second)], [true, true]);
  await edit(admin, await reread(admin, second), { in_at: at('10:00') });
  assert.deepEqual([await overlaps(first), await overlaps(second)], [false, false]);
});

test('taps of several firms that arrive together each stay in their own firm, and one’s refusal is its own', async () => {
  const firms = await Promise.all([1, 2, 3].map(() => smallFirm(server)));
  const [first, second] = firms;
  const clockInNow = (who, job, more) => who.try.post('/clock-entries', tap(job, minutesFromNow(-5), more));
  const replies = await Promise.all([
    ...firms.flatMap((firm) => [clockInNow(firm.worker, firm.job), clockInNow(firm.supervisor, firm.job)]),
    clockInNow(first.admin, first.job, { user_id: second.office.id, reason: 'Covering' }),
    clockInNow(first.office, second.job, { reason: 'Covering' }),
  ]);
  assert.deepEqual(
    replies.map((reply) => reply.status),
    [...Array(6).fill(200), 404, 404],
  );
  for (const firm of firms) {
    const entries = await firm.admin.get('/clock-entries');
    assert.deepEqual(entries.map((entry) => entry.user_id).sort(), [firm.worker.id, firm.supervisor.id].sort());
    for (const entry of entries) assert.equal((await historyOf(firm.admin, entry)).length, 1);
  }
});
