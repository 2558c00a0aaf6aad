import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { startApi } from './support/api.js';
import { approve, clockIn, smallFirm } from './support/firm.js';
import {
  approvedDay,
  assertHas,
  assertRefused,
  at,
  clockOut,
  edit,
  historyOf,
  MONDAY,
  reread,
  tap,
  TUESDAY,
  workDay,
} from './support/hours.js';

const server = await startApi();
const { routes } = await import('../src/app.js');

const fiveAtOnce = (send) => Promise.all(Array.from({ length: 5 }, send));
const aKey = () => ({ 'idempotency-key': randomUUID() });

describe('a write sent twice acts once', () => {
  test('a tap, also at the same moment, and for its first sender only', async () => {
    const { office, supervisor, worker, job } = await smallFirm(server);
    const clockedIn = tap(job, at('08:00'), { user_id: worker.id });
    await fiveAtOnce(() => worker.post('/clock-entries', clockedIn));
    await fiveAtOnce(() => clockOut(worker, clockedIn, at('16:00')));
    assert.deepEqual(
      (await historyOf(worker, clockedIn)).map((event) => event.action),
      ['clocked_in', 'clocked_out'],
    );
    await assertRefused(supervisor.try.post('/clock-entries', clockedIn), 403);
    await assertRefused(
      supervisor.try.post('/clock-entries', { ...clockedIn, user_id: undefined }),
      422,
      /already in use/,
    );
    assert.equal((await office.get('/clock-entries')).length, 1);
  });

  test('a repeated tap does not undo a later edit', async () => {
    const { supervisor, worker, job } = await smallFirm(server);
    const clockedIn = tap(job, at('08:00'));
    const entry = await clockOut(worker, await worker.post('/clock-entries', clockedIn), at('16:00'));
    const approved = await approve(
      supervisor,
      await edit(supervisor, entry, { in_at: at('07:00'), out_at: at('17:00') }),
    );
    await worker.post('/clock-entries', clockedIn);
    await clockOut(worker, entry, at('16:00'));
    assertHas(await reread(worker, entry), {
      status: 'approved',
      minutes: 600,
      version: approved.version,
      late_tap: false,
    });
  });

  test('a create with an id, also at the same moment, and for its first sender only', async () => {
    const firm = await smallFirm(server);
    await approvedDay(firm, MONDAY);
    const run = { id: randomUUID(), to: MONDAY };
    for (const reply of await fiveAtOnce(() => firm.office.post('/pay-runs', run)))
      assertHas(reply, { id: run.id, minutes: 480 });
    await approvedDay(firm, TUESDAY);
    await assertRefused(firm.admin.try.post('/pay-runs', { ...run, to: TUESDAY }), 422, /already in use/);
    assert.equal((await firm.office.get('/pay-runs')).length, 1);
  });

  test('any other write with an Idempotency-Key, also at the same moment', async () => {
    const { admin, supervisor, worker, job } = await smallFirm(server);
    const entry = await workDay(worker, job);
    const [path, body, key] = [`/clock-entries/${entry.id}/approve`, { version: entry.version }, aKey()];
    await fiveAtOnce(() => supervisor.post(path, body, key));
    assert.equal((await historyOf(worker, entry)).filter((event) => event.action === 'approved').length, 1);
    await assertRefused(admin.try.post(path, body, key), 409);
    await assertRefused(supervisor.try.post(path, { version: 99 }, key), 422, /different request/);
  });

  test('a repeated key does not undo a later change, and a refusal does not use it up', async () => {
    const { admin, worker } = await smallFirm(server);
    const [path, key] = [`/users/${worker.id}`, aKey()];
    await assertRefused(admin.try.patch(path, { email: admin.email }, key), 422);
    await admin.patch(path, { name: 'First' }, key);
    await admin.patch(path, { name: 'Second' });
    await admin.patch(path, { name: 'First' }, key);
    assertHas(await admin.get(path), { name: 'Second' });
  });
});

describe('lists', () => {
  const walk = async (who, path, cursor = '') => {
    const { data, next_cursor: next } = await who.try.get(`${path}&limit=2&cursor=${cursor}`);
    assert.ok(data.length && data.length <= 2);
    return next === null ? data : [...data, ...(await walk(who, path, next))];
  };

  test('pages give every row once and in order, through ties and awkward names', async () => {
    const { admin, worker, job } = await smallFirm(server);
    for (const name of ['Sam', 'Sam', 'Sam', 'O’Neil', "O'Neil $1 \\", 'Łukasz'])
      await admin.post('/users', { name, role: 'worker' });
    const [entry] = await fiveAtOnce(() => clockIn(worker, job, at('08:00')));
    for (const time of ['12:00', '11:00', '10:00']) await clockOut(worker, entry, at(time));
    for (const path of ['/users?', '/clock-entries?', `/audit-events?entity_id=${entry.id}`])
      assert.deepEqual(await walk(admin, path), await admin.get(path));
  });

  test('a page over 200, or a cursor that is not ours, is refused', async () => {
    const { admin } = await smallFirm(server);
    await assertRefused(admin.try.get('/users?limit=201'), 422, /at most 200/);
    await assertRefused(admin.try.get('/users?cursor=nonsense'), 422, /cursor/);
  });
});

describe('refusals', () => {
  test('bad input names each field', async () => {
    const { admin } = await smallFirm(server);
    const { status, code, fields } = await admin.try.post('/users', {
      name: 'x'.repeat(201),
      email: 'sam',
      hourly_rate_pence: 18.5,
    });
    assert.deepEqual(
      [status, code, Object.keys(fields).sort()],
      [422, 'invalid', ['email', 'hourly_rate_pence', 'name', 'role']],
    );
  });

  test('limits hold at their edge', async () => {
    const { admin, worker, job } = await smallFirm(server);
    const entries = (length) => ({ entries: Array.from({ length }, () => ({ id: randomUUID(), version: 1 })) });
    assert.equal((await admin.post('/timesheets/approve', entries(1000))).refused.length, 1000);
    await assertRefused(admin.try.post('/timesheets/approve', entries(1001)), 422, /at most 1000/);
    await clockIn(worker, job, at('08:00'), { note: 'x'.repeat(2000) });
    await assertRefused(
      worker.try.post('/clock-entries', tap(job, at('08:00'), { note: 'x'.repeat(2001) })),
      422,
      /at most 2000/,
    );
    await admin.patch(`/jobs/${job.id}`, { agreed_value_pence: 2_000_000_000 });
    await assertRefused(admin.try.patch(`/jobs/${job.id}`, { agreed_value_pence: 2_000_000_001 }), 422, /£20,000,000/);
    await assertRefused(admin.try.post('/users', { name: 'x'.repeat(256 * 1024) }), 413);
  });

  test('an unknown address is refused in the same form', () =>
    assertRefused(server.anonymous.try.get('/nothing-here'), 404));
});

test('/openapi.json describes every route from its schemas', async () => {
  const { paths } = await server.anonymous.try.get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  assert.deepEqual(described.sort(), routes.map((route) => route.signature).sort());
  const { required, properties } = paths['/clock-entries'].post.requestBody.content['application/json'].schema;
  assert.deepEqual(required, ['id', 'in_at']);
  assert.match(JSON.stringify(properties.note), /"maxLength":2000/);
  assert.match(JSON.stringify(properties.in_at), /date-time/);
});
