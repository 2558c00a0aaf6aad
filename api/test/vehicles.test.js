import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { emptyFirm, smallFirm } from './support/firm.js';
import { addDocument, addVan, inDays, PDF, uploadFor } from './support/fleet.js';

const api = await startApi();

test('a registration is tidied, and belongs to one vehicle in a company', async () => {
  const { admin } = await emptyFirm(api);
  assert.equal((await addVan(admin, { reg: 'ab12cde' })).reg, 'AB12 CDE');
  await addVan(admin, { reg: 'P123 ABC' });
  assert.match(
    (await admin.try.post('/vehicles', { reg: 'p123abc', make_model: 'Iveco' })).fields.reg,
    /already has that registration/,
  );
  assert.match(
    (await admin.try.post('/vehicles', { reg: 'AB12/CDE', make_model: 'Iveco' })).fields.reg,
    /letters and numbers/,
  );
  await addVan((await emptyFirm(api)).admin, { reg: 'AB12 CDE' });
});

test('the list pages with retired vehicles last', async () => {
  const { admin } = await emptyFirm(api);
  await admin.patch(`/vehicles/${(await addVan(admin, { reg: 'A1' })).id}`, { retired: true });
  await addVan(admin, { reg: 'B2' });
  const first = await admin.try.get('/vehicles?limit=1');
  const second = await admin.try.get(`/vehicles?limit=1&cursor=${first.next_cursor}`);
  assert.deepEqual([first.data[0].reg, second.data[0].reg, second.next_cursor], ['B2', 'A1', null]);
});

test('an expiry moves earlier only when it is typed, or a document is told to replace it', async () => {
  const { admin } = await emptyFirm(api);
  const van = await addVan(admin, { mot_expiry: inDays(280) });
  const shown = async () => (await admin.get(`/vehicles/${van.id}`)).mot_expiry;
  await addDocument(admin, van, { kind: 'mot', expiry: inDays(-85) });
  await addDocument(admin, van, { kind: 'mot', expiry: inDays(20) });
  assert.deepEqual([await shown(), await admin.get('/notices')], [inDays(280), []]);
  await addDocument(admin, van, { kind: 'mot', expiry: inDays(14), replaces_expiry: true });
  assert.equal(await shown(), inDays(14));
  assert.deepEqual(
    (await admin.get('/expiring-documents')).map((row) => row.expiry),
    [inDays(14)],
  );
  await admin.patch(`/vehicles/${van.id}`, { mot_expiry: inDays(280) });
  assert.equal(await shown(), inDays(280));
  await addDocument(admin, van, { kind: 'mot' });
  assert.deepEqual(
    (await admin.get(`/vehicles/${van.id}/documents`)).map((row) => [row.expiry, row.expiry_in_force]),
    [
      [null, inDays(280)],
      [inDays(14), inDays(280)],
      [inDays(20), inDays(280)],
      [inDays(-85), inDays(280)],
    ],
  );
  await admin.patch(`/vehicles/${van.id}`, { mot_expiry: inDays(5) });
  assert.equal(await shown(), inDays(5));
});

test('another document that is named MOT does not pass for the MOT, even on the same date', async () => {
  const { admin } = await emptyFirm(api);
  const van = await addVan(admin, { mot_expiry: inDays(20) });
  await addDocument(admin, van, { kind: 'other', name: 'MOT', expiry: inDays(20) });
  for (const path of ['/expiring-documents', '/notices'])
    assert.deepEqual((await admin.get(path)).map((row) => row.name).sort(), ['MOT', 'Other document “MOT”']);
});

test('a cost, maintenance or kit record is at most 31 days ahead', async () => {
  const { office, worker, job } = await smallFirm(api);
  const van = await addVan(office);
  const item = await office.post('/equipment/items', { name: 'Harness', category: 'ppe' });
  const kit = { item_id: item.id, user_id: worker.id, qty: 1 };
  const issue = await office.post('/equipment/issues', { ...kit, issued_on: inDays(0) });
  for (const [path, field, body] of [
    [`/jobs/${job.id}/costs`, 'date', { kind: 'hire', description: 'Hoist', amount_pence: 1 }],
    [`/vehicles/${van.id}/maintenance`, 'date', { work: 'Tyres', cost_pence: 1 }],
    ['/equipment/issues', 'issued_on', kit],
    [`/equipment/issues/${issue.id}/return`, 'returned_on', {}],
  ]) {
    assert.match((await office.try.post(path, { ...body, [field]: inDays(32) })).fields[field], /31 days ahead/);
    await office.post(path, { ...body, [field]: inDays(31) });
  }
});

test('an expired certificate, filed after its renewal, does not count', async () => {
  const { admin } = await emptyFirm(api);
  const van = await addVan(admin, { mot_expiry: '2027-02-01' });
  const renewal = await addDocument(admin, van, { kind: 'mot', expiry: '2028-02-01' });
  await addDocument(admin, van, { kind: 'mot', expiry: '2026-02-01' });
  const [listed] = await admin.get('/vehicles');
  assert.deepEqual([listed.mot_expiry, listed.insurance_expiry], ['2028-02-01', null]);
  assert.deepEqual(await admin.get(`/attachments/${renewal.id}`), PDF);
});

test('removing a document with a wrong date removes its file and its effect, even after the vehicle was edited', async () => {
  const { admin } = await emptyFirm(api);
  const van = await addVan(admin, { mot_expiry: '2027-02-01' });
  const wrong = await addDocument(admin, van, { kind: 'mot', expiry: '2082-02-01' });
  await admin.patch(`/vehicles/${van.id}`, { ...(await admin.get(`/vehicles/${van.id}`)), make_model: 'Iveco Daily' });
  assert.match(
    (await admin.try.patch(`/vehicles/${van.id}`, { mot_expiry: null })).fields.mot_expiry,
    /Remove that document/,
  );

  await admin.delete(`/vehicle-documents/${wrong.id}`);
  assert.equal((await admin.get(`/vehicles/${van.id}`)).mot_expiry, '2027-02-01');
  assert.deepEqual(await admin.get(`/vehicles/${van.id}/documents`), []);
  assert.equal((await admin.try.get(`/attachments/${wrong.id}`)).status, 404);
});

test('a document needs a file uploaded for that vehicle, and a name if it is of another kind', async () => {
  const { admin } = await emptyFirm(api);
  const [van, lorry] = [await addVan(admin), await addVan(admin, { reg: 'XY70 ZZZ' })];
  const { id } = await uploadFor(admin, van);
  assert.match(
    (await admin.try.post(`/vehicles/${lorry.id}/documents`, { id, kind: 'mot' })).error,
    /not uploaded for this vehicle/,
  );
  assert.match(
    (await admin.try.post(`/vehicles/${van.id}/documents`, { id, kind: 'other' })).fields.name,
    /Say what it is/,
  );
});

test('expiring documents are listed soonest first, without renewed ones, retired vehicles or other companies', async () => {
  const { office, supervisor, worker } = await smallFirm(api);
  const van = await addVan(office, { mot_expiry: inDays(20), insurance_expiry: inDays(40) });
  await addDocument(office, van, { kind: 'other', name: 'Road tax', expiry: inDays(-2) });
  await addDocument(office, van, { kind: 'other', name: 'Crane test', expiry: inDays(3) });
  await addDocument(office, van, { kind: 'other', name: 'crane test', expiry: inDays(368) });
  await office.patch(`/vehicles/${(await addVan(office, { reg: 'OLD 1', mot_expiry: inDays(-100) })).id}`, {
    retired: true,
  });

  const expiring = await supervisor.get('/expiring-documents');
  assert.deepEqual(
    expiring.map(({ reg, name }) => `${reg} ${name}`),
    ['AB12 CDE Road tax', 'AB12 CDE MOT'],
  );
  assert.equal((await worker.try.get('/expiring-documents')).status, 403);
  assert.deepEqual(await (await emptyFirm(api)).admin.get('/expiring-documents'), []);
});

test('the office keeps the maintenance log, latest first', async () => {
  const { office, supervisor } = await smallFirm(api);
  const path = `/vehicles/${(await addVan(office)).id}/maintenance`;
  const service = { date: '2026-11-02', work: 'Service', cost_pence: 24_000 };
  const tyres = await office.post(path, { date: '2026-12-01', work: 'Tyres', mileage: 61_200, cost_pence: 31_000 });
  const first = await office.post(path, { ...service, mileage: 1 });
  await office.put(`/maintenance/${first.id}`, service);
  const log = async () => (await office.get(path)).map(({ work, mileage }) => `${work} ${mileage}`);
  assert.deepEqual(await log(), ['Tyres 61200', 'Service null']);
  await office.delete(`/maintenance/${tyres.id}`);
  assert.deepEqual(await log(), ['Service null']);

  assert.equal((await supervisor.try.get(path)).status, 403);
  assert.equal((await (await emptyFirm(api)).admin.try.post(path, service)).status, 404);
});
