import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { startApi } from './support/api.js';
import { approve, clockIn, smallFirm, workShift } from './support/firm.js';
import {
  assertHas,
  assertRefused,
  at,
  clockOut,
  historyOf,
  MONDAY,
  reject,
  reread,
  TUESDAY,
  workDay,
} from './support/hours.js';

const server = await startApi({ TZ: 'America/Los_Angeles' });

describe('two clock-ins', () => {
  test('twenty at once leave one open entry, the earliest, and keep the rest as duplicates', async () => {
    const { worker, job } = await smallFirm(server);
    await Promise.all(Array.from({ length: 20 }, (_, index) => clockIn(worker, job, at(`08:${39 - index}`))));
    const entries = await worker.get('/clock-entries');
    assert.deepEqual(
      entries.filter((entry) => entry.status === 'open').map((entry) => entry.in_at),
      [at('08:20')],
    );
    assert.equal(
      entries.filter((entry) => entry.status === 'rejected' && entry.flags.includes('duplicate')).length,
      19,
    );
  });

  test('an earlier one that syncs later takes over, and the audit trail says so', async () => {
    const { supervisor, worker, job } = await smallFirm(server);
    const later = await clockIn(supervisor, job, at('08:05'), { user_id: worker.id });
    assertHas(await clockIn(worker, job, at('08:00')), { status: 'open' });
    assertHas(await reread(worker, later), { status: 'rejected', flags: ['duplicate', 'no_location'], version: 2 });
    const [, event] = await historyOf(worker, later);
    assert.deepEqual([event.before.status, event.after.status], ['open', 'rejected']);
  });
});

describe('overlaps', () => {
  test('both are kept and flagged, and only one can be approved', async () => {
    const { supervisor, worker, job } = await smallFirm(server);
    const day = await workDay(worker, job);
    const inside = await workShift(worker, job, at('12:00'), at('14:00'));
    assertHas(inside, { status: 'submitted', flags: ['no_location', 'overlap'] });
    const flagged = await reread(supervisor, day);
    assertHas(flagged, { flags: ['no_location', 'overlap'], version: day.version + 1 });
    assert.deepEqual(
      flagged.overlaps.map(({ id }) => id),
      [inside.id],
    );

    await approve(supervisor, flagged);
    await assertRefused(
      supervisor.try.post(`/clock-entries/${inside.id}/approve`, { version: inside.version }),
      422,
      /overlap/,
    );
    await reject(supervisor, inside);
    assertHas(await reread(worker, day), { status: 'approved', flags: ['no_location'] });
  });

  test('an old overlap keeps its flags when later shifts arrive', async () => {
    const { worker, job } = await smallFirm(server);
    const pair = [await workDay(worker, job), await workShift(worker, job, at('15:00'), at('17:00'))];
    await workDay(worker, job, TUESDAY);
    for (const entry of pair) assertHas(await reread(worker, entry), { flags: ['no_location', 'overlap'] });
  });
});

describe('two clock-outs', () => {
  for (const times of [
    ['16:00', '17:00'],
    ['17:00', '16:00'],
  ]) {
    test(`the earlier stands when ${times[0]} arrives first, and both are in the audit trail`, async () => {
      const { supervisor, worker, job } = await smallFirm(server);
      const entry = await workShift(worker, job, at('08:00'), at(times[0]));
      assertHas(await clockOut(supervisor, entry, at(times[1])), {
        out_at: at('16:00'),
        flags: ['no_location', 'second_finish'],
      });
      const [, ...finishes] = await historyOf(worker, entry);
      assert.deepEqual(
        finishes.map((event) => event.detail.out_at),
        times.map((time) => at(time)),
      );
    });
  }

  test('after approval a tap changes no time, and is an exception until the approver has seen it', async () => {
    const { supervisor, worker, job } = await smallFirm(server);
    const exceptions = async () =>
      (await supervisor.get(`/timesheets/exceptions?week=${MONDAY}`)).entries.map(({ id }) => id);
    const approved = await approve(supervisor, await workDay(supervisor, job, MONDAY, { user_id: worker.id }));
    const tapped = await clockOut(worker, approved, at('15:00'));
    assertHas(tapped, { status: 'approved', out_at: at('16:00'), minutes: 480 });
    assert.deepEqual(await exceptions(), [approved.id]);
    await assertRefused(worker.try.post(`/clock-entries/${tapped.id}/dismiss`, { version: tapped.version }), 403);
    assertHas(await supervisor.post(`/clock-entries/${tapped.id}/dismiss`, { version: tapped.version }), {
      status: 'approved',
    });
    assert.deepEqual(await exceptions(), []);
  });
});
