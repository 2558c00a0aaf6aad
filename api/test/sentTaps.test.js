// What a phone keeps of the taps that the server has accepted. recovery.test.js sends them to a real restored server.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clockInItem } from '../../app/src/services/outbox/clockItems.js';
import { createOutbox } from '../../app/src/services/outbox/outbox.js';
import { DAY, nowInstant } from '../../rules/basics/time.js';

const aTap = () => clockInItem({ id: randomUUID(), in_at: nowInstant() }, { user_id: 'will' });

const phoneWithRoomFor = (characters) => {
  const stored = new Map();
  const write = (key, text) => {
    if ([...new Map(stored).set(key, text).values()].join('').length > characters) throw new Error('Storage is full');
    stored.set(key, text);
  };
  const phone = { sent: [], restoredAt: null };
  phone.outbox = createOutbox({
    storage: { read: (key) => stored.get(key), write },
    key: 'outbox',
    send: async (item) => void phone.sent.push(item.id),
    lastRestore: async () => phone.restoredAt,
  });
  return phone;
};

test('after a restore, today’s taps and those of the 14 days before go again, in order and once', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2026-12-20T08:00:00Z') });
  const phone = phoneWithRoomFor(Infinity);
  for (let day = 0; day < 20; day += 1) {
    t.mock.timers.tick(DAY);
    await phone.outbox.add([aTap(), aTap()]);
  }
  const before = phone.sent.splice(0);
  phone.restoredAt = nowInstant();
  await phone.outbox.retry();
  await phone.outbox.retry();
  assert.deepEqual(phone.sent, before.slice(-30));
});

test('they never take the room that a new tap needs', async () => {
  const phone = phoneWithRoomFor(3000);
  for (let count = 0; count < 50; count += 1) await phone.outbox.add([aTap()]);
  assert.deepEqual([phone.sent.length, phone.outbox.getSnapshot().items], [50, []]);
});
