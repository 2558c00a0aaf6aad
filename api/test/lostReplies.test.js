// The app's own writer against the real server, over a line that loses requests and replies.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { callApi, NoSignal } from '../../app/src/services/http.js';
import { createWriter } from '../../app/src/services/writer.js';
import { startApi } from './support/api.js';
import { smallFirm } from './support/firm.js';
import { assertRefused } from './support/hours.js';

const server = await startApi();

/** Each call takes the next of `faults`: 'request' is lost on the way, 'reply' on the way back, and null gets through. */
const weakLine = (who, ...faults) => {
  const held = [];
  const request = async (path, options) => {
    const fault = faults.shift();
    const deliver = () => callApi(server.url + path, { ...options, token: who.token });
    if (!fault) return deliver();
    if (fault === 'reply') await deliver().catch(() => {});
    else held.push(deliver);
    throw new NoSignal();
  };
  return { write: createWriter(request), held };
};

const aCost = async () => {
  const { office, admin, job } = await smallFirm(server);
  const path = `/jobs/${job.id}/costs`;
  const cost = { id: randomUUID(), kind: 'hire', description: 'Hoist', amount_pence: 10_000, date: '2026-06-01' };
  const amounts = async () => (await office.get(path)).map((each) => each.amount_pence);
  return { office, admin, path, cost, amounts };
};

test('a known id is refused with other content, and amended only by its sender, when asked', async () => {
  const { office, admin, path, cost, amounts } = await aCost();
  const changed = { ...cost, amount_pence: 12_000 };
  await office.post(path, cost);
  await assertRefused(office.try.post(path, changed), 409, /already been saved/);
  await assertRefused(admin.try.post(`${path}?amend=true`, changed), 422, /already in use/);
  assert.deepEqual(await amounts(), [10_000]);
  await office.post(`${path}?amend=true`, changed);
  await assertRefused(office.try.post(path, cost), 409);
  assert.deepEqual(await amounts(), [12_000]);
});

test('a create that release 0.1.0 stored can still be repeated', async () => {
  const { office, path, cost, amounts } = await aCost();
  await office.post(path, cost);
  await server.sql(`UPDATE replays SET request_hash = '' WHERE reply ->> 'id' = $1`, [cost.id]);
  await office.post(path, cost);
  assert.deepEqual(await amounts(), [10_000]);
});

test('a lost reply is found out at once', async () => {
  const { office, path, cost, amounts } = await aCost();
  assert.equal((await weakLine(office, 'reply').write('POST', path, cost)).id, cost.id);
  assert.deepEqual(await amounts(), [10_000]);
});

test('a write that was said not to be saved is not saved by arriving late', async () => {
  const { office, path, cost, amounts } = await aCost();
  const { write, held } = weakLine(office, 'request');
  await assert.rejects(write('POST', path, cost), (error) => error instanceof NoSignal && !error.findOut);
  await assert.rejects(held[0]());
  assert.deepEqual(await amounts(), []);
});

test('only its sender can find out about a write', async () => {
  const { office, admin, path, cost } = await aCost();
  const key = randomUUID();
  await office.post(path, cost, { 'idempotency-key': key });
  assert.deepEqual(await admin.post('/writes/settle', { key }), { done: false });
  assert.equal((await office.post('/writes/settle', { key })).reply.id, cost.id);
});

test('whatever is lost in five calls, saving on leaves one record with the latest values', async () => {
  const { office, path, cost } = await aCost();
  const kinds = [null, 'request', 'reply'];
  for (let schedule = 0; schedule < 3 ** 5; schedule += 2) {
    const faults = [...schedule.toString(3).padStart(5, '0')].map((digit) => kinds[digit]);
    const { write, held } = weakLine(office, ...faults);
    const form = { ...cost, id: randomUUID(), description: `Schedule ${schedule}`, amount_pence: 0 };
    let saved;
    while (!saved) saved = await write('POST', path, { ...form, amount_pence: ++form.amount_pence }).catch(() => null);
    for (const deliver of held) await deliver().catch(() => {});
    const stored = await server.sql('SELECT amount_pence FROM cost_entries WHERE description = $1', [form.description]);
    assert.deepEqual(stored, [{ amount_pence: form.amount_pence }], faults.join());
  }
});
