import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { startApi } from './support/api.js';
import { asOf } from './support/clock.js';
import { approve, backdate, clockIn, smallFirm, workShift } from './support/firm.js';
import {
  addSecondGang,
  assertHas,
  assertRefused,
  at,
  edit,
  historyOf,
  labourOn,
  MONDAY,
  reject,
  reread,
  TUESDAY,
  workDay,
} from './support/hours.js';

const server = await startApi({ TZ: 'Asia/Kathmandu' });

const tryTo = (who, action, entry, more) =>
  who.try.post(`/clock-entries/${entry.id}/${action}`, { version: entry.version, ...more });
const tryEdit = (who, entry, change) =>
  who.try.patch(`/clock-entries/${entry.id}`, { version: entry.version, reason: 'Checked', ...change });
const approveAll = (who, entries) =>
  who.post('/timesheets/approve', { entries: entries.map(({ id, version }) => ({ id, version })) });
const daysOfMarch = (count) => Array.from({ length: count }, (_, index) => `2025-03-${index + 10}`);

describe('who decides', () => {
  test('a supervisor’s or office user’s own hours are refused singly, in bulk and as an edit', async () => {
    const { office, supervisor, job } = await smallFirm(server);
    for (const who of [supervisor, office]) {
      const own = await workDay(who, job, MONDAY, { reason: 'Covering' });
      await assertRefused(tryTo(who, 'approve', own), 403, /own hours/);
      await assertRefused(tryTo(who, 'reject', own, { reason: 'To change it' }), 403);
      await assertRefused(tryEdit(who, own, { out_at: at('18:00') }), 403);
      const { approved, refused } = await approveAll(who, [own]);
      assert.deepEqual(approved, []);
      assert.match(refused[0].error, /own hours/);
      assertHas(await reread(who, own), { status: 'submitted', version: own.version });
    }
  });

  test('an admin may approve their own, and the audit trail says so', async () => {
    const { admin, job } = await smallFirm(server);
    const own = await approve(admin, await workDay(admin, job, MONDAY, { reason: 'Covering' }));
    assertHas((await historyOf(admin, own)).at(-1), {
      action: 'approved',
      actor_id: admin.id,
      detail: { own_hours: true },
    });
  });

  test('it is the present supervisor of the gang that the hours were worked in', async () => {
    const firm = await backdate(server, await smallFirm(server));
    const other = await addSecondGang(firm, [firm.worker.id]);
    const entry = await workDay(firm.worker, firm.job);
    await assertRefused(tryTo(other.supervisor, 'approve', entry), 403);
    await firm.office.patch(`/gangs/${firm.gang.id}`, { supervisor_id: other.supervisor.id });
    await assertRefused(tryTo(firm.supervisor, 'approve', entry), 403);
    assertHas(await approve(other.supervisor, entry), { status: 'approved' });
  });
});

describe('rejecting and editing', () => {
  test('a worker sees the reason, and corrects only a rejected entry', async () => {
    const { supervisor, worker, job } = await smallFirm(server);
    const entry = await workDay(worker, job);
    await assertRefused(tryEdit(worker, entry, { out_at: at('17:00') }), 403);
    await assertRefused(tryTo(supervisor, 'reject', entry, { reason: ' ' }), 422);
    await reject(supervisor, entry, 'You left at three');
    const rejected = await reread(worker, entry);
    assertHas(rejected, { status: 'rejected', rejected_reason: 'You left at three' });
    const corrected = await edit(worker, rejected, { out_at: at('15:00') });
    assertHas(corrected, {
      status: 'submitted',
      minutes: 420,
      rejected_reason: null,
      flags: ['claimed', 'no_location'],
    });
  });

  test('hours sent again unchanged, or edited into the future, are not clean', async () => {
    const { supervisor, worker, job } = await smallFirm(server);
    const resent = await edit(worker, await reject(supervisor, await workDay(worker, job), 'You left at three'), {});
    assertHas(resent, { status: 'submitted', flags: ['claimed', 'no_location'] });
    await asOf(at('17:00'), async () => {
      const open = await clockIn(worker, job, at('17:00'));
      assertHas(await edit(supervisor, open, { out_at: at('18:00') }), { flags: ['clock_skew', 'no_location'] });
    });
  });

  test('the office’s edit submits a rejected entry again, and the history has both with before and after', async () => {
    const { office, supervisor, worker, job } = await smallFirm(server);
    const entry = await edit(office, await reject(supervisor, await workDay(worker, job), 'Left early'), {
      out_at: at('15:00'),
    });
    const [, , rejection, change] = await historyOf(worker, entry);
    assertHas(rejection, { action: 'rejected', actor_id: supervisor.id, reason: 'Left early' });
    assertHas(change, { action: 'edited', actor_id: office.id, reason: 'Checked on site' });
    assertHas(change.before, { status: 'rejected', out_at: at('16:00') });
    assertHas(change.after, { status: 'submitted', out_at: at('15:00') });
  });

  test('a duplicate needs a finish to be sent again, or can be dismissed for good', async () => {
    const { supervisor, worker, job } = await smallFirm(server);
    const first = await clockIn(worker, job, at('08:00'));
    const duplicate = await clockIn(worker, job, at('17:00'));
    await assertRefused(tryEdit(worker, duplicate, { in_at: at('17:30') }), 422, /finish/);
    assertHas((await tryTo(worker, 'dismiss', duplicate)).data, { status: 'rejected', dismissed: true });
    assertHas(await edit(supervisor, first, { out_at: at('16:00') }), { status: 'submitted' });
    assertHas(await reread(worker, duplicate), { status: 'rejected' });
    assert.deepEqual((await supervisor.get(`/timesheets/exceptions?week=${MONDAY}`)).entries, []);
  });

  test('editing the finish leaves a start in the repeated hour where it was', async () => {
    const { supervisor, worker, job } = await smallFirm(server);
    const entry = await workShift(worker, job, '2025-10-26T00:30Z', '2025-10-26T05:00Z');
    assertHas(await edit(supervisor, entry, { out_at: '2025-10-26T06:00Z' }), {
      in_at: '2025-10-26T00:30:00.000Z',
      minutes: 330,
    });
  });

  test('approved hours are locked to all but an admin, whose edit reprices them and cannot make an overlap', async () => {
    const { admin, office, supervisor, worker, job } = await smallFirm(server);
    const entry = await approve(supervisor, await workDay(worker, job));
    await approve(supervisor, await workShift(worker, job, at('18:00'), at('20:00')));
    for (const who of [worker, supervisor, office])
      await assertRefused(tryEdit(who, entry, { out_at: at('17:00') }), 403);
    await assertRefused(tryTo(office, 'reject', entry, { reason: 'Second thoughts' }), 422, /already approved/);
    await assertRefused(tryEdit(admin, entry, { out_at: at('17:00'), reason: '' }), 422);
    await assertRefused(tryEdit(admin, entry, { out_at: at('18:01') }), 422, /overlap/);
    assertHas(await edit(admin, entry, { out_at: at('17:00') }), { status: 'approved', cost_pence: 18000 });
  });
});

describe('at the same moment', () => {
  test('of two approvers, one succeeds and the other is told it has changed', async () => {
    const { office, supervisor, worker, job } = await smallFirm(server);
    for (const date of daysOfMarch(5)) {
      const entry = await workDay(worker, job, date);
      const replies = await Promise.all([office, supervisor].map((who) => tryTo(who, 'approve', entry)));
      assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409]);
    }
    assert.equal(await labourOn(office, job), 5 * 16000);
  });

  test('an approval racing an edit never approves hours that were not on screen', async () => {
    const { admin, supervisor, worker, job } = await smallFirm(server);
    for (const [round, date] of daysOfMarch(8).entries()) {
      const entry = await workDay(worker, job, date);
      const approving = () => (round < 4 ? tryTo(supervisor, 'approve', entry) : approveAll(supervisor, [entry]));
      const editing = () => tryEdit(admin, entry, { out_at: at('20:00', date) });
      await Promise.all(round % 2 ? [approving(), editing()] : [editing(), approving()]);
      const { status, minutes } = await reread(admin, entry);
      assert.match(`${status} ${minutes}`, /^(approved 480|submitted 720)$/);
    }
  });

  test('two approvers cannot each approve one of two overlapping entries', async () => {
    const { office, supervisor, worker, job } = await smallFirm(server);
    const day = await workDay(worker, job);
    const inside = await workShift(worker, job, at('12:00'), at('14:00'));
    const current = await reread(office, day);
    const replies = await Promise.all([tryTo(office, 'approve', current), tryTo(supervisor, 'approve', inside)]);
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 422]);
  });
});

test('bulk approval reports each refusal and approves the rest', async () => {
  const firm = await smallFirm(server);
  const { office, supervisor, worker, job } = firm;
  const other = await addSecondGang(firm);
  const [clean, stale] = [await workDay(worker, job), await workDay(worker, job, TUESDAY)];
  await edit(office, stale, { break_minutes: 30 });
  const twins = [await workDay(worker, job, '2025-02-05'), await workDay(worker, job, '2025-02-05')];
  const overlapping = await Promise.all(twins.map((entry) => reread(worker, entry)));
  const refusals = [
    [stale, /changed/],
    [await clockIn(worker, job, at('08:00', '2025-02-06')), /no finish/],
    [await workDay(supervisor, job), /own hours/],
    [await workDay(other.worker, other.job), /supervisor or the office/],
    [{ id: randomUUID(), version: 1 }, /could not be found/],
  ];

  const { approved, refused } = await approveAll(supervisor, [
    clean,
    ...overlapping,
    ...refusals.map(([entry]) => entry),
  ]);
  const errorOf = (entry) => refused.find(({ id }) => id === entry.id)?.error;
  for (const [entry, message] of refusals) assert.match(errorOf(entry), message);
  assert.match(overlapping.map(errorOf).join(''), /^These hours overlap[^.]*\.[^.]*\.$/);
  assert.deepEqual([approved.length, refused.length, approved.includes(clean.id)], [2, 6, true]);
  assert.deepEqual((await office.get('/clock-entries?status=approved')).map(({ id }) => id).sort(), approved.sort());
});
