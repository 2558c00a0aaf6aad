import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '../../rules/basics/time.js';
import { startApi } from './support/api.js';
import { smallFirm } from './support/firm.js';
import { addDocument, addVan, inDays } from './support/fleet.js';

const api = await startApi();
const { storeFor } = await import('../src/models/store.js');
const { sendDueNotices } = await import('../src/services/vehicles/expiryNotices.js');

const EXPIRY = inDays(100);

const setUp = async () => {
  const firm = await smallFirm(api);
  const van = await addVan(firm.office, { mot_expiry: EXPIRY });
  const runWithDaysLeft = (days) => sendDueNotices(storeFor({ company_id: firm.company.id }), addDays(EXPIRY, -days));
  return { ...firm, van, runWithDaysLeft };
};

/** Does what the app does, and returns which notices were waiting. */
const collect = async (who) => {
  const waiting = (await who.get('/notices')).filter((notice) => !notice.delivered_to);
  await who.post('/notices/delivered', { ids: waiting.map((notice) => notice.id), device: randomUUID() });
  return waiting.map((notice) => notice.days_before);
};

test('office staff get one notice 30 days before and one 7 days before, and nobody else gets any', async () => {
  const { office, admin, supervisor, company, runWithDaysLeft } = await setUp();
  const received = [];
  for (let left = 32; left >= -2; left--) {
    await Promise.all([runWithDaysLeft(left), runWithDaysLeft(left)]);
    if ((await collect(office)).length) received.push(left);
  }
  assert.deepEqual(received, [30, 7]);
  const recipients = await api.sql('SELECT user_id FROM notices WHERE company_id = $1', [company.id]);
  assert.deepEqual(recipients.map((row) => row.user_id).sort(), [office.id, office.id, admin.id, admin.id].sort());
  assert.equal((await supervisor.try.get('/notices')).status, 403);
});

test('someone who was away for both notices gets only the later', async () => {
  const { admin, runWithDaysLeft } = await setUp();
  await runWithDaysLeft(30);
  await runWithDaysLeft(7);
  assert.deepEqual([await collect(admin), await collect(admin)], [[7], []]);
});

test('a toggle stops that notice for that person only', async () => {
  const { office, admin, runWithDaysLeft } = await setUp();
  assert.deepEqual(await office.get('/notice-settings'), { days_before: [30, 7] });
  await office.put('/notice-settings', { days_before: [7] });
  await runWithDaysLeft(30);
  assert.deepEqual([await collect(office), await collect(admin)], [[], [30]]);
  await runWithDaysLeft(7);
  await admin.put('/notice-settings', { days_before: [] });
  await runWithDaysLeft(7);
  assert.deepEqual([await collect(office), await collect(admin)], [[7], []]);
});

test('a notice is withdrawn when its document is renewed, and the renewal gets its own', async () => {
  const { office, van, runWithDaysLeft } = await setUp();
  await runWithDaysLeft(30);
  await addDocument(office, van, { kind: 'mot', expiry: addDays(EXPIRY, 365) });
  await runWithDaysLeft(7);
  assert.deepEqual(await collect(office), []);
  await runWithDaysLeft(30 - 365);
  assert.deepEqual(await collect(office), [30]);
});

test('a notice stays waiting until its own recipient confirms it', async () => {
  const { office, admin, runWithDaysLeft } = await setUp();
  await runWithDaysLeft(30);
  const [{ id }] = await office.get('/notices');
  await admin.post('/notices/delivered', { ids: [id], device: randomUUID() });
  assert.deepEqual(await collect(office), [30]);
});
