import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { softPasskey } from './support/authenticator.js';
import { clientFor } from './support/client.js';
import { anEmail, approve, clockIn, emptyFirm, smallFirm, workShift } from './support/firm.js';
import { assertHas, assertRefused } from './support/hours.js';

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

test('an owner cannot leave the firm to an admin who has never signed in', async () => {
  const { admin } = await emptyFirm(api);
  const email = anEmail();
  await admin.post('/users', { name: 'Ann Admin', role: 'admin', email });
  await assertRefused(admin.try.patch(`/users/${admin.id}`, { email: null }), 422, /have them sign in/);
  await assertRefused(admin.try.delete('/me'), 422, /have them sign in/);
  await api.signIn(email);
  await admin.delete('/me');
});

test('someone who is clocked in, at any of their firms, clocks out before deleting their account', async () => {
  const { worker, job } = await smallFirm(api);
  const entry = await clockIn(worker, job, '2026-06-08T07:00:00Z');
  const noCompany = clientFor(api.url, (await worker.post('/auth/switch', { company_id: null })).token);
  for (const phone of [worker, noCompany])
    await assertRefused(phone.try.delete('/me'), 422, /clocked in at Northgate Scaffolding/);
  await worker.post(`/clock-entries/${entry.id}/clock-out`, { out_at: '2026-06-08T15:00:00Z' });
  await worker.delete('/me');
});

test('a deleted account is marked so, and an import does not put its details back', async () => {
  const { admin, worker } = await smallFirm(api);
  await worker.delete('/me');
  assert.ok((await admin.get(`/users/${worker.id}`)).account_deleted_at);

  const sheet = new FormData();
  sheet.set('change_roles_and_emails', 'true');
  sheet.set('file', new Blob([`Name,Phone,Email\nWill Work,07700 900123,${worker.email}`]), 'people.csv');
  const preview = await admin.post('/imports/people?preview=true', sheet);
  assertHas(preview, { added: 0, changed: 0, unchanged: 1 });
  assert.match(preview.rows[0].notes.join(), /deleted their account/);

  assertHas(await admin.patch(`/users/${worker.id}`, { email: worker.email }), { account_deleted_at: null });
});
