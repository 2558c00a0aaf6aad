import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, today } from '../../rules/basics/time.js';
import { startApi } from './support/api.js';
import { approve, smallFirm, workShift } from './support/firm.js';
import { approvedDay, FRIDAY, historyOf, labourOn, MONDAY, reread, TUESDAY, workDay } from './support/hours.js';

const server = await startApi();

const setRate = (firm, pence, from) =>
  firm.admin.patch(`/users/${firm.worker.id}`, { hourly_rate_pence: pence, rate_from: from });
const ratesIn = (person) => person.rates.map((rate) => [rate.from, rate.rate_pence]);

test('back-dating a rate keeps one that is scheduled', async () => {
  const firm = await smallFirm(server);
  const nextMonth = addDays(today(), 30);
  await setRate(firm, 2600, nextMonth);
  assert.deepEqual(ratesIn(await setRate(firm, 2200, MONDAY)), [
    [null, 2000],
    [MONDAY, 2200],
    [nextMonth, 2600],
  ]);
});

test('a back-dated rate reprices its first day from midnight, in summer too, and no earlier', async () => {
  const firm = await smallFirm(server);
  const { admin, worker, job } = firm;
  const work = async (from, to) => approve(admin, await workShift(worker, job, `${from}+01:00`, `${to}+01:00`));
  const entries = [
    await work('2025-06-01T20:00', '2025-06-01T21:00'),
    await work('2025-06-02T00:00', '2025-06-02T01:00'),
  ];
  await setRate(firm, 3000, '2025-06-02');
  assert.deepEqual(
    await Promise.all(entries.map(async (entry) => (await reread(admin, entry)).cost_pence)),
    [2000, 3000],
  );
  assert.equal(await labourOn(admin, job), 5000);
});

test('repricing is in the history, and makes no approval stale', async () => {
  const firm = await smallFirm(server);
  const [approved, waiting] = [await approvedDay(firm, MONDAY), await workDay(firm.worker, firm.job, TUESDAY)];
  await setRate(firm, 2200, MONDAY);
  const { action, before, after, actor_id: actorId } = (await historyOf(firm.admin, approved)).at(-1);
  assert.deepEqual([action, before.cost_pence, after.cost_pence, actorId], ['repriced', 16_000, 17_600, firm.admin.id]);
  assert.equal((await approve(firm.admin, waiting)).cost_pence, 17_600);
});

test('weeks left unreviewed by a process that stopped are reviewed before a run takes them', async () => {
  const firm = await smallFirm(server);
  await approvedDay(firm, MONDAY);
  await server.sql('UPDATE rates SET rate_pence = 2500 WHERE user_id = $1', [firm.worker.id]);
  await server.sql('INSERT INTO weeks_to_review VALUES ($1, $2, $3, $3)', [firm.company.id, MONDAY, firm.worker.id]);
  assert.equal((await firm.admin.post('/pay-runs', { id: randomUUID(), to: FRIDAY })).pay_pence, 20_000);
});
