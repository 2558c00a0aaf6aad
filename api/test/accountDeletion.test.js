import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { softPasskey } from './support/authenticator.js';
import { anEmail, approve, emptyFirm, smallFirm, workShift } from './support/firm.js';

const SITE = 'https://putlog.example.com';
const api = await startApi({ PUBLIC_URL: SITE });

test('deleting an account ends every way in, in every firm, and keeps the wage records', async () => {
  const { admin, worker, job } = await smallFirm(api);
  const other = await emptyFirm(api);
  const secondPhone = await api.signIn(worker.email);
  const elsewhere = await other.admin.post('/users', { name: 'Will Work', role: 'worker', email: worker.email });
  await admin.patch(`/users/${worker.id}`, { phone: '07700 900123' });
  const passkey = softPasskey(SITE).create(await worker.post('/passkeys/challenge'));
  await worker.post('/passkeys', { name: 'Phone', passkey });
  const entry = await approve(admin, await workShift(worker, job, '2026-06-08T07:00:00Z', '2026-06-08T15:00:00Z'));

  await worker.delete('/me');

  for (const phone of [worker, secondPhone]) assert.equal((await phone.try.get('/me')).status, 401);
  const again = await api.signIn(worker.email);
  assert.deepEqual([again.id, await again.get('/auth/companies'), await again.get('/passkeys')], [null, [], []]);
  const { name, email, phone } = await admin.get(`/users/${worker.id}`);
  assert.deepEqual([name, email, phone], ['Will Work', null, null]);
  assert.equal((await other.admin.get(`/users/${elsewhere.id}`)).email, null);
  const kept = await admin.get(`/clock-entries/${entry.id}`);
  assert.deepEqual([kept.status, kept.minutes, kept.cost_pence], ['approved', 480, 16000]);
  assert.equal((await admin.get(`/audit-events?entity_id=${worker.id}`)).at(-1).action, 'account_deleted');
});

test('of two admins who leave at once, one stays for the staff', async () => {
  const { admin, addPerson } = await smallFirm(api);
  const admins = [admin, await addPerson('Ann Admin', 'admin')];
  const replies = await Promise.all(admins.map((each) => each.try.delete('/me')));
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 422]);
  const refused = replies.findIndex((reply) => reply.status === 422);
  assert.match(replies[refused].error, /only admin of Northgate Scaffolding/);
  assert.equal((await admins[refused].get('/me')).email, admins[refused].email);
});

test('an address that was about to replace the deleted one opens nothing', async () => {
  const { admin } = await emptyFirm(api);
  const email = anEmail();
  await admin.patch(`/users/${admin.id}`, { email });
  await admin.delete('/me');
  assert.deepEqual(await (await api.signIn(email)).get('/auth/companies'), []);
});

test('an owner with no staff to sign in can delete their account', async () => {
  const { admin } = await emptyFirm(api);
  await admin.delete('/me');
  assert.equal((await admin.try.get('/me')).status, 401);
});
