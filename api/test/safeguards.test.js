// What the database refuses by itself, whatever the code above it does.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { approve, clockIn, smallFirm, workShift } from './support/firm.js';
import {
  approvedDay,
  assertHas,
  assertRefused,
  at,
  historyOf,
  MONDAY,
  reread,
  TUESDAY,
  workDay,
} from './support/hours.js';

const server = await startApi();
const { sql } = server;
const firm = await smallFirm(server);
const { admin, worker, job } = firm;

const change = (entry, values) => sql(`UPDATE clock_entries SET ${values} WHERE id = $1`, [entry.id]);

test('entries are never deleted, and audit events and pay runs never change', async () => {
  await approvedDay(firm, MONDAY);
  await admin.post('/pay-runs', { id: randomUUID(), to: MONDAY });
  for (const table of ['clock_entries', 'audit_events', 'pay_runs', 'pay_run_lines']) {
    await assert.rejects(sql(`DELETE FROM ${table}`), /not allowed/);
    await assert.rejects(sql(`TRUNCATE ${table} CASCADE`), /not allowed/);
  }
  for (const table of ['audit_events', 'pay_runs', 'pay_run_lines'])
    await assert.rejects(sql(`UPDATE ${table} SET company_id = company_id`), /not allowed/);
});

test('one person’s approved entries cannot share a shown minute', async () => {
  await approve(admin, await workShift(worker, job, at('08:00', TUESDAY), at('12:00:50', TUESDAY)));
  const next = await approve(admin, await workShift(worker, job, at('12:00:10', TUESDAY), at('16:00', TUESDAY)));
  await assert.rejects(change(next, `in_at = '${at('11:59:59', TUESDAY)}'`), /approved_hours_never_overlap/);
  await assert.rejects(change(next, 'out_at = in_at'), /check constraint/);
});

test('a person cannot have two open entries', async () => {
  await clockIn(worker, job, at('08:00', '2025-06-02'));
  await assert.rejects(
    change(await clockIn(worker, job, at('09:00', '2025-06-02')), `status = 'open'`),
    /one_open_entry/,
  );
});

test('a row cannot point into another company', async () => {
  const other = await smallFirm(server);
  await assert.rejects(change(await workDay(other.worker, other.job), `job_id = '${job.id}'`), /foreign key/);
  const crossing = await sql(`
    SELECT conname FROM pg_constraint c
    WHERE contype = 'f' AND confrelid <> 'companies'::regclass AND pg_get_constraintdef(c.oid) NOT LIKE 'FOREIGN KEY (company_id, %'
      AND EXISTS (SELECT FROM pg_attribute WHERE attrelid = confrelid AND attname = 'company_id')`);
  assert.deepEqual(crossing, []);
});

test('a change whose audit event cannot be written does not happen', async (context) => {
  const entry = await workDay(worker, job, '2025-02-05');
  context.mock.method(console, 'error', () => {});
  await sql(`ALTER TABLE audit_events ADD CONSTRAINT blocked CHECK (false) NOT VALID`);
  await assertRefused(admin.try.post(`/clock-entries/${entry.id}/approve`, { version: entry.version }), 500);
  await assertRefused(
    worker.try.post(`/clock-entries/${entry.id}/clock-out`, { out_at: at('12:00', '2025-02-05') }),
    500,
  );
  await assertRefused(admin.try.patch(`/users/${worker.id}`, { name: 'Renamed' }), 500);
  await sql('ALTER TABLE audit_events DROP CONSTRAINT blocked');
  assertHas(await reread(admin, entry), { status: 'submitted', minutes: 480, user_name: 'Will Work' });
});

test('an entry that shares its id with another record shows only its own history', async () => {
  const entry = await workDay(worker, job, '2025-02-06');
  await admin.post('/users', { id: entry.id, name: 'Sam Sub', role: 'worker', utr: '2234567890' });
  assert.deepEqual(
    (await historyOf(worker, entry)).map((event) => event.action),
    ['clocked_in', 'clocked_out'],
  );
  const sharing = await workDay(worker, job, '2025-02-07', { id: admin.id });
  assert.deepEqual(
    (await historyOf(worker, sharing)).map((event) => event.action),
    ['clocked_in', 'clocked_out'],
  );
});
