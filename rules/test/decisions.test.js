import assert from 'node:assert/strict';
import { test } from 'node:test';
import { maySee } from '../hours/access.js';
import { may } from '../hours/mayDecide.js';

const person = (id, role, led = []) => ({ id, role, active: true, led_gang_ids: led });
const PEOPLE = [
  person('admin', 'admin'),
  person('office', 'office'),
  person('supervisor', 'supervisor', ['gang']),
  person('stranger', 'supervisor', ['another']),
  person('demoted', 'worker', ['gang']),
  person('worker', 'worker'),
];

const SHIFT = {
  user_id: 'worker',
  gang_id: 'gang',
  job_id: 'job',
  in_at: '2025-02-03T08:00:00.000Z',
  out_at: '2025-02-03T16:00:00.000Z',
  status: 'submitted',
  flags: [],
  version: 1,
};

const IN_CHARGE = 'admin office supervisor';

for (const [action, state, allowed] of [
  ['approve', {}, IN_CHARGE],
  ['approve', { user_id: 'supervisor' }, 'admin office'],
  ['approve', { user_id: 'office' }, 'admin supervisor'],
  ['approve', { user_id: 'admin' }, IN_CHARGE],
  ['approve', { gang_id: null }, 'admin office'],
  ['approve', { flags: ['unassigned'] }, 'admin office'],
  ['approve', { status: 'open', out_at: null }, ''],
  ['approve', { status: 'rejected' }, ''],
  ['reject', {}, IN_CHARGE],
  ['reject', { status: 'approved' }, ''],
  ['edit', {}, IN_CHARGE],
  ['edit', { status: 'rejected' }, `${IN_CHARGE} worker`],
  ['edit', { status: 'approved' }, 'admin'],
  ['withdraw', { status: 'approved' }, 'admin'],
  ['withdraw', {}, ''],
  ['query', { status: 'approved' }, 'worker'],
  ['answer', { flags: ['queried'] }, IN_CHARGE],
  ['waiveBreak', { status: 'approved' }, 'admin'],
  ['dismiss', {}, ''],
  ['dismiss', { status: 'rejected' }, `${IN_CHARGE} worker`],
  ['dismiss', { status: 'rejected', late_tap: true }, IN_CHARGE],
  ['dismiss', { status: 'approved', late_tap: true }, IN_CHARGE],
])
  test(`${action} ${JSON.stringify(state)}: ${allowed || 'nobody'}`, () => {
    const who = PEOPLE.filter((actor) => may(action, actor, { ...SHIFT, ...state }));
    assert.equal(who.map(({ id }) => id).join(' '), allowed);
  });

test('an entry is seen by its worker, the supervisor of its gang and the office', () =>
  assert.equal(
    PEOPLE.filter((actor) => maySee(actor, SHIFT))
      .map(({ id }) => id)
      .join(' '),
    `${IN_CHARGE} worker`,
  ));
