import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { today } from '../../rules/basics/time.js';
import { startApi } from './support/api.js';
import { backdate, emptyFirm, smallFirm } from './support/firm.js';
import { approvedDay, assertHas, assertRefused, historyOf, labourOn, MONDAY } from './support/hours.js';
import { csvOf, formOf, JOBS, STAFF, workbookOf } from './support/sheets.js';

const server = await startApi();
const { storeFor } = await import('../src/models/store.js');
const { finishImports, recordImport } = await import('../src/services/imports/batches.js');
const { loadWorkforce } = await import('../src/services/imports/people.js');
const { planUpload } = await import('../src/services/imports/planner.js');

const tryImport = (who, path, file, fields, headers) => who.try.post(`/imports/${path}`, formOf(file, fields), headers);
const imported = (who, path, file, fields) => who.post(`/imports/${path}`, formOf(file, fields));

const counts = ({ added, changed, unchanged }) => [added, changed, unchanged];
const personCalled = async (who, name) => (await who.get('/users')).find((person) => person.name === name);
const jobWithRef = async (who, ref) => (await who.get('/jobs')).find((job) => job.ref === ref);
const rowsOf = (firm, table) => server.sql(`SELECT * FROM ${table} WHERE company_id = $1`, [firm.company.id]);

/** A firm's audit trail with names in place of ids, and no instants, so that two firms' can be compared. */
const trailOf = async (firm) => {
  const events = await rowsOf(firm, 'audit_events');
  const names = new Map(events.filter(({ after }) => after?.name).map((event) => [event.entity_id, event.after.name]));
  const withNames = (event) =>
    JSON.stringify([event.entity, event.actor_id, event.action, event.before, event.after])
      .replace(/[\da-f-]{36}/g, (id) => names.get(id) ?? 'id')
      .replace(/\d{4}-\d\d-\d\dT[\d:.]+Z|owner\.\w+@/g, '');
  return events.map(withNames).sort();
};

test('people and gangs get the same records and audit trail as from the forms', async () => {
  const [typed, fromSheet] = [await emptyFirm(server), await emptyFirm(server)];
  const add = (name, role, more) => typed.admin.post('/users', { name, role, ...more });
  const dot = await add('Dot', 'supervisor', { hourly_rate_pence: 2375, email: 'dot@example.com' });
  const imran = await add('Imran', 'supervisor');
  const zoe = await add('Zoe', 'worker', { day_rate_pence: 17_500, cis_status: 'registered' });
  const baz = await add('Baz', 'worker');
  await typed.admin.post('/gangs', { name: 'North', supervisor_id: dot.id, member_ids: [zoe.id] });
  const south = await typed.admin.post('/gangs', { name: 'South', supervisor_id: imran.id, member_ids: [] });
  await typed.admin.patch(`/users/${dot.id}`, { hourly_rate_pence: 2500, role: 'worker', email: 'd@example.com' });
  await typed.admin.patch(`/users/${zoe.id}`, { cis_status: 'none' });
  await typed.admin.patch(`/users/${baz.id}`, { pay_basis: 'price' });
  await typed.admin.patch(`/gangs/${south.id}`, { member_ids: [zoe.id] });

  const headings = 'Name,Role,Email,Rate,CIS,Gang\n';
  const first = 'Zoe,,,175/day,20%,North\nDot,Foreman,dot@example.com,23.75,,North\nImran,Supervisor,,,,South\nBaz';
  await imported(fromSheet.admin, 'people', headings + first);
  const second = 'Dot,Worker,d@example.com,25\nZoe,,,,None,South\nBaz,,,Price';
  await imported(fromSheet.admin, 'people', headings + second, { change_roles_and_emails: true, same_rows: '2' });
  assert.deepEqual(await trailOf(fromSheet), await trailOf(typed));
});

test('someone whom a sheet moves to a new gang joins it today', async () => {
  const firm = await backdate(server, await smallFirm(server));
  await imported(firm.admin, 'people', 'Name,Role,Gang\nWill Work,,South\nImran,Supervisor,South');
  const spells = (await rowsOf(firm, 'gang_members')).filter((spell) => spell.user_id === firm.worker.id);
  assert.equal(spells.find((spell) => spell.gang_id !== firm.gang.id).joined_on, today());
});

test('a foreman whose row was left out leads his gang once it is mended, but never one that someone was given', async () => {
  const { admin } = await emptyFirm(server);
  const gangs = async () => (await admin.get('/gangs')).map((gang) => [gang.supervisor_name, ...gang.member_names]);
  const sheet = (rate) => `Name,Role,Gang,Rate\nDot,Foreman,North,${rate}\nBaz,,North,15\nImran,Foreman,South,${rate}`;
  await admin.post('/gangs', { name: 'South', supervisor_id: admin.id, member_ids: [] });
  await imported(admin, 'people', sheet('ask'), { leave_out_problems: true });
  assert.deepEqual((await gangs())[0], ['Alex Owner', 'Baz']);
  await imported(admin, 'people', sheet('24'));
  assert.deepEqual(await gangs(), [
    ['Dot', 'Baz'],
    ['Alex Owner', 'Imran'],
  ]);
  await imported(admin, 'people', 'Name,Role,Gang\nKit,Foreman,North');
  assert.deepEqual((await gangs())[0], ['Dot', 'Baz', 'Kit']);
});

test('set-up is not done by a finished job, and a firm needs a working day', async () => {
  const { admin } = await emptyFirm(server);
  await imported(admin, 'jobs', 'Client,Site,Stage\nCal,Old Hall,Invoiced\nCal,Weir House,Won');
  const [finished, open] = await admin.get('/jobs');
  const gang = await admin.post('/gangs', { name: 'North', supervisor_id: admin.id, member_ids: [] });
  const assignTo = (job) => admin.post(`/jobs/${job.id}/assignments`, { gang_id: gang.id, from: today() });
  await assignTo(finished);
  assertHas(await admin.get('/company/set-up'), { job_id: open.id, assigned: false });
  await assignTo(open);
  assertHas(await admin.get('/company/set-up'), { assigned: true });
  await assertRefused(admin.try.patch('/company', { working_days: [] }), 422, /at least one working day/);
});

test('jobs get the same records and audit trail as from the forms', async () => {
  const [typed, fromSheet] = [await emptyFirm(server), await emptyFirm(server)];
  const job = await typed.admin.post('/jobs', { client_name: 'Cal', site_address: '9 Chapel Row' });
  await typed.admin.patch(`/jobs/${job.id}`, { agreed_value_pence: 90_000 });
  await typed.admin.post(`/jobs/${job.id}/stage`, { stage: 'lost' });

  await imported(fromSheet.admin, 'jobs', 'Client,Site\nCal,9 Chapel Row');
  await imported(fromSheet.admin, 'jobs', 'Client,Site,Value,Stage\nCAL,9 Chapel Row,900,Lost');
  assert.deepEqual(await trailOf(fromSheet), await trailOf(typed));
  assert.equal((await jobWithRef(fromSheet.admin, 'J-0001')).closures.length, 1);
  assert.equal((await fromSheet.addJob('Next')).ref, 'J-0002');
});

test('a preview stores nothing, and importing again changes only what differs', async () => {
  const firm = await emptyFirm(server);
  const { admin } = firm;
  const before = await trailOf(firm);
  assert.deepEqual(counts(await imported(admin, 'people?preview=true', csvOf(STAFF))), [6, 0, 0]);
  assert.deepEqual(await trailOf(firm), before);

  await imported(admin, 'people', workbookOf({ Staff: STAFF }));
  const gangs = (await admin.get('/gangs')).map((gang) => [gang.name, gang.supervisor_name, ...gang.member_names]);
  assert.deepEqual(gangs, [
    ['North', 'Dot Harker', 'Ciarán O’Dowd', 'Zoë Marsh'],
    ['South', 'Imran Shah', 'Baz Tull', 'Begoña Ruiz'],
  ]);

  // Excel has dropped the zeros, and Zoë's row is empty but for her number and forename.
  const zoe = await personCalled(admin, 'Zoë Marsh');
  const again = csvOf(STAFF)
    .replace('900022', '900999')
    .replace(/^0023.*/m, '0023,Zoë')
    .replace(/^00/gm, '');
  assert.deepEqual(counts(await imported(admin, 'people', again)), [0, 1, 5]);
  assertHas(await personCalled(admin, 'Ciarán O’Dowd'), { phone: '07700 900999', payroll_number: '0022' });
  assert.deepEqual(await personCalled(admin, 'Zoë Marsh'), zoe);
});

test('a changed rate starts today, and a first rate prices hours already worked', async () => {
  const firm = await smallFirm(server);
  const unpaid = await firm.addPerson('Nora New', 'worker', { hourly_rate_pence: null });
  await firm.admin.patch(`/gangs/${firm.gang.id}`, { member_ids: [firm.worker.id, unpaid.id] });
  await server.sql('UPDATE gang_members SET joined_on = NULL WHERE user_id = $1', [unpaid.id]);
  const { minutes } = await approvedDay(firm, MONDAY);
  await approvedDay(firm, MONDAY, unpaid);
  await imported(firm.admin, 'people', 'Name,Rate\nWill Work,£30\nNora New,£12');
  const { rates } = await personCalled(firm.admin, 'Will Work');
  assert.deepEqual(
    rates.map((rate) => `${rate.from} ${rate.rate_pence}`),
    ['null 2000', `${today()} 3000`],
  );
  assert.equal(await labourOn(firm.admin, firm.job), (minutes / 60) * (2000 + 1200));
});

test('roles and emails change only when asked, and never the importer’s own', async () => {
  const { admin, worker } = await smallFirm(server);
  const file = 'Name,Role,Email\nWill Work,Office,will@example.com\nAlex Owner,Worker,alex@example.com';
  await assertRefused(tryImport(admin, 'people', file), 422, /Row 2: .*Is this the same person/);
  assert.deepEqual(counts(await imported(admin, 'people', file, { same_rows: '2,3' })), [0, 0, 2]);
  assertHas(await worker.get('/me'), { role: 'worker', email: worker.email });

  const asked = { change_roles_and_emails: true, same_rows: '2,3' };
  const { offers } = await imported(admin, 'people?preview=true', file, asked);
  assert.deepEqual(offers.office, [{ name: 'Will Work', role: 'office', email: 'will@example.com' }]);
  await imported(admin, 'people', file, asked);
  assertHas(await personCalled(admin, 'Will Work'), { role: 'office', email: 'will@example.com' });
  await assertRefused(worker.try.get('/me'), 401);
  assertHas(await admin.get('/me'), { role: 'admin', email: admin.email });
});

test('invites go only when asked, and once', async () => {
  const firm = await emptyFirm(server);
  const invited = [];
  for (const invite of [false, true, true]) {
    await imported(firm.admin, 'people', csvOf(STAFF), { invite });
    invited.push((await rowsOf(firm, 'invites')).length);
  }
  assert.deepEqual(invited, [0, 5, 5]);
});

test('one problem stops every row, unless it is left out', async () => {
  const { admin } = await emptyFirm(server);
  const file = csvOf(STAFF).replace('zoe@example.com', 'zoe\0at home');
  await assertRefused(tryImport(admin, 'people', file), 422, /Nothing was imported. Row 4: Email “zoe at home”/);
  assert.equal((await admin.get('/users')).length, 1);
  const result = await imported(admin, 'people', file, { leave_out_problems: true });
  assert.deepEqual([result.added, result.problems.map(({ row }) => row)], [5, [4]]);
  assert.equal((await admin.get('/users')).length, 6);
});

test('jobs are matched by reference, keep what a row leaves empty, and follow the stages', async () => {
  const { office } = await smallFirm(server);
  await imported(office, 'jobs', csvOf(JOBS));
  const file = 'Job No,Site address,Postcode,Stage\n310,Weir House,,Invoiced\n311,,,Lost\n312,11 Chapel Row,,Lead';
  const { problems } = await imported(office, 'jobs', file, { leave_out_problems: true });
  assert.deepEqual(problems, [{ row: 3, error: 'Only a lead or a quoted job can be marked lost.' }]);
  assertHas(await jobWithRef(office, '0310'), {
    site_address: 'Weir House, Block 1, HX7 6AB',
    stage: 'invoiced',
    agreed_value_pence: 1_425_000,
    start_date: '2026-01-05',
  });
  const moved = await jobWithRef(office, '0312');
  assertHas(moved, { site_address: '11 Chapel Row', stage: 'lead' });
  assert.equal((await historyOf(office, moved)).at(-1).action, 'moved_back');
});

test('a preview that has gone stale is not imported', async () => {
  const firm = await emptyFirm(server);
  const { fingerprint } = await imported(firm.admin, 'people?preview=true', 'Name,Rate\nDot,25');
  await firm.addPerson('Dot', 'worker');
  await assertRefused(tryImport(firm.admin, 'people', 'Name,Rate\nDot,25', { expected: fingerprint }), 409);
  assert.equal((await personCalled(firm.admin, 'Dot')).hourly_rate_pence, 2000);
});

/** Plans 150 people, adds one with payroll number `taken` by hand, and then stores the plan. */
const importOvertaken = async (firm, taken) => {
  const store = storeFor({ id: firm.admin.id, company_id: firm.company.id });
  const rows = Array.from({ length: 150 }, (_, place) => [`Hand ${place + 1}`, place + 1]);
  const upload = { file: Buffer.from(csvOf([['Name', 'Works No'], ...rows])), has_headings: true };
  const plan = await planUpload(firm.company.id, 'people', upload, () => loadWorkforce(store));
  await firm.admin.post('/users', { name: 'Typed In', role: 'worker', payroll_number: taken });
  await recordImport(store, { ...plan, number: 1, kind: 'people', requestHash: '' });
  await finishImports(store);
};

test('a change by hand at the same moment stops the first batch whole, and later only its own row', async () => {
  const [early, late] = [await emptyFirm(server), await emptyFirm(server)];
  await assert.rejects(importOvertaken(early, '009'), /payroll number/);
  assert.deepEqual([(await rowsOf(early, 'users')).length, await rowsOf(early, 'import_batches')], [2, []]);

  await importOvertaken(late, '0140');
  assert.equal((await rowsOf(late, 'users')).length, 151);
  const [{ late_problems: problems }] = await rowsOf(late, 'imports');
  assert.deepEqual(
    problems.map(({ row }) => row),
    [141],
  );
});

test('a large import says how much of it is stored, and only to its own firm', async () => {
  const [{ admin, company }, other] = [await emptyFirm(server), await emptyFirm(server)];
  const store = storeFor({ id: admin.id, company_id: company.id });
  const file = Buffer.from(csvOf([['Name'], ...Array.from({ length: 80 }, (_, place) => [`Hand ${place}`])]));
  const plan = await planUpload(company.id, 'people', { file }, () => loadWorkforce(store));
  await recordImport(store, { ...plan, number: 1, kind: 'people', requestHash: '' });
  assert.deepEqual(await admin.get('/imports/progress'), { done: 0.25 });
  assert.deepEqual(await other.admin.get('/imports/progress'), { done: null });
  await finishImports(store);
  assert.deepEqual(await admin.get('/imports/progress'), { done: null });
});

test('one firm’s queue of workbooks does not hold up another firm’s preview', async () => {
  const [busy, other] = [await emptyFirm(server), await emptyFirm(server)];
  const rows = Array.from({ length: 1000 }, (_, place) => [`Hand ${place + 1}`, place + 1]);
  const workbook = workbookOf({ Staff: [['Name', 'Works No'], ...rows] });
  let unanswered = 5;
  const queue = Array.from({ length: unanswered }, () =>
    imported(busy.admin, 'people?preview=true', workbook).then(() => (unanswered -= 1)),
  );
  await Promise.race(queue);
  await imported(other.admin, 'people?preview=true', 'Name\nWill Work');
  const overtaken = unanswered;
  await Promise.all(queue);
  assert.ok(overtaken >= 2, `It overtook ${overtaken} of the four that were ahead of it.`);
});

test('an import that is sent twice acts once, and does not undo a later change', async () => {
  const { admin } = await emptyFirm(server);
  const key = { 'idempotency-key': randomUUID() };
  const send = (headers, file = 'Name,Rate\nDot,25') => tryImport(admin, 'people', file, {}, headers);
  const [first, twin] = await Promise.all([send(key), send(key)]);
  assert.deepEqual(
    [counts(first.data), counts(twin.data)],
    [
      [1, 0, 0],
      [1, 0, 0],
    ],
  );
  await admin.patch(`/users/${(await personCalled(admin, 'Dot')).id}`, { hourly_rate_pence: 2600 });
  assert.deepEqual((await send(key)).data, first.data);
  assert.equal((await personCalled(admin, 'Dot')).hourly_rate_pence, 2600);
  await assertRefused(send(key, 'Name\nBaz'), 409);

  await Promise.all([send({}, 'Name\nBaz'), send({}, 'Name\nBaz')]);
  assert.equal((await admin.get('/users')).length, 3);
});

test('a file that is too large, or is not a sheet, is refused with the cause', async () => {
  const { admin } = await emptyFirm(server);
  const refused = (file, ...refusal) => assertRefused(tryImport(admin, 'people?preview=true', file), ...refusal);
  await refused(Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), 413, /larger than 5 MB/);
  await refused(`Name\n${'Dot\n'.repeat(5001)}`, 413, /more than 5,000 rows/);
  await refused(workbookOf({ Staff: ' '.repeat(51 * 1024 * 1024) }), 413, /too much to read/);
  await refused(workbookOf({ Staff: '<row r="900000000"><c r="A900000000"><v>1</v></c></row>' }), 413, /too much/);
  await refused(workbookOf({ Staff: STAFF }).subarray(0, 900), 422, /could not be read/);
  await refused('Name,Gang\nDot,"North\nBaz,South', 422, /Row 2 has a quotation mark/);
});
