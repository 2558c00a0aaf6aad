// The phone's real outbox against the real API. SCHEDULES and SEED change how many schedules run, and which.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { chunks, sortBy } from '../../rules/basics/collections.js';
import { addDays, MINUTE, toInstant, toMs } from '../../rules/basics/time.js';
import { startApi } from './support/api.js';
import { firmWithGangOfThree } from './support/firm.js';
import { NETWORK, SimulatedPhone } from './support/simulatedPhone.js';

const SCHEDULES = Number(process.env.SCHEDULES ?? 20);
const SEED = Number(process.env.SEED ?? 1);
// A fresh firm this often keeps each person under the limit on calls.
const PER_FIRM = 25;

const api = await startApi();

const phone = fc.nat(2);
const often = (weight, arbitrary) => ({ weight, arbitrary });
const oneIn = (count) => fc.nat(count - 1).map((number) => number === count - 1);

const step = fc.oneof(
  often(
    8,
    fc.record({
      kind: fc.constant('tap'),
      phone,
      forMate: oneIn(4),
      job: fc.constantFrom('first', 'first', 'second', 'second', 'unassigned'),
      minutesLater: fc.constantFrom(0, 1, 4, 20, 45, 90),
      breakMinutes: fc.constantFrom(0, 0, 0, 15),
      moves: oneIn(3),
      dies: oneIn(6),
    }),
  ),
  often(
    4,
    fc.record({
      kind: fc.constant('sync'),
      phone,
      faults: fc.array(fc.constantFrom('fine', 'fine', ...Object.keys(NETWORK)), { maxLength: 8 }),
    }),
  ),
  often(3, fc.record({ kind: fc.constant('refresh'), phone })),
  often(1, fc.record({ kind: fc.constant('restart'), phone })),
  often(1, fc.record({ kind: fc.constant('setClock'), phone, skew: fc.constantFrom(-60, -7, 0, 3, 60) })),
);

const schedule = fc.record({
  steps: fc.array(step, { minLength: 8, maxLength: 22, size: 'max' }),
  otherOrder: fc.array(phone, { minLength: 44, maxLength: 44 }),
});

const newWorld = async () => {
  const { firm, mate, gang } = await firmWithGangOfThree(api);
  const jobs = {
    first: await firm.addJob('First', gang),
    second: await firm.addJob('Second', gang),
    unassigned: await firm.addJob('Not theirs'),
  };
  let day = '2025-09-01';
  // Each schedule has days to itself, on either side of the October clock change.
  return { ...firm, mate, jobs, nextDay: () => (day = addDays(day, 3)) };
};

const play = async (world, steps, day) => {
  const phones = [world.worker, world.supervisor, world.worker].map((owner) => new SimulatedPhone(owner));
  let now = toMs(`${day}T05:00Z`);
  for (const each of steps) {
    const device = phones[each.phone];
    const person = each.forMate && device.owner === world.supervisor ? world.mate : world.worker;
    if (each.kind === 'tap')
      await device.tap(person, world.jobs[each.job], (now += each.minutesLater * MINUTE + 7000), each);
    if (each.kind === 'sync') await device.sync(each.faults);
    if (each.kind === 'refresh') await device.refresh();
    if (each.kind === 'restart') device.restart();
    if (each.kind === 'setClock') device.skew = each.skew;
  }
  await Promise.all(phones.map((device) => device.sync()));
  return phones;
};

/** The entries from `day`, after which any left unfinished are closed so that they do not reach into the next schedule. */
const harvest = async ({ admin }, day) => {
  const entries = await admin.get(`/clock-entries?from=${day}&to=${addDays(day, 2)}`);
  const events = await api.sql('SELECT entity_id, action, detail FROM audit_events WHERE entity_id = ANY ($1)', [
    entries.map((entry) => entry.id),
  ]);
  for (const entry of entries.filter((each) => !each.out_at))
    await admin.post(`/clock-entries/${entry.id}/clock-out`, { out_at: toInstant(toMs(entry.in_at) + 1) });
  return { entries, events };
};

const checkNothingLostOrDoubled = (phones, { entries, events }) => {
  let clockIns = 0;
  for (const device of phones) {
    assert.deepEqual(
      device.items.filter((item) => item.state !== 'refused'),
      [],
    );
    for (const tap of device.taps) {
      const isThisTap = (event) =>
        event.entity_id === tap.entry_id &&
        (tap.kind === 'clock_in' ? event.action === 'clocked_in' : event.detail?.out_at === tap.body.out_at);
      const notAccepted = device.items.filter((item) => item.id === tap.id);
      assert.equal(
        events.filter(isThisTap).length + notAccepted.length,
        1,
        `${tap.id} must be recorded or not accepted, once`,
      );
      if (tap.kind !== 'clock_in' || notAccepted.length) continue;
      assert.equal(entries.find((entry) => entry.id === tap.entry_id).in_at, tap.body.in_at);
      clockIns += 1;
    }
  }
  assert.equal(entries.length, clockIns);
  const openFor = entries.filter((entry) => entry.status === 'open').map((entry) => entry.user_id);
  assert.equal(new Set(openFor).size, openFor.length, 'nobody has two open entries');
};

/** Sends the same taps, moved on by `shift`, with the phones taking their turns in `order`. */
const replay = async (phones, order, shift) => {
  const queues = phones.map((device) => [...device.taps]);
  const newIds = new Map();
  const move = (instant) => instant && toInstant(toMs(instant) + shift);
  const canGo = (index) =>
    queues[index].length && (queues[index][0].kind === 'clock_in' || newIds.has(queues[index][0].entry_id));
  for (let turn = 0; queues.some((queue) => queue.length); turn++) {
    const index = [order[turn], 0, 1, 2].find(canGo);
    const { kind, entry_id: entryId, body } = queues[index].shift();
    if (kind === 'clock_in') newIds.set(entryId, randomUUID());
    const id = newIds.get(entryId);
    await (kind === 'clock_in'
      ? phones[index].owner.try.post('/clock-entries', { ...body, id, in_at: move(body.in_at) })
      : phones[index].owner.try.post(`/clock-entries/${id}/clock-out`, { ...body, out_at: move(body.out_at) }));
  }
};

const outcome = (entries, day) =>
  sortBy(entries, (entry) => entry.in_at + entry.user_id).map((entry) => {
    const sinceMidnight = (instant) => instant && toMs(instant) - toMs(day);
    return [entry.user_id, sinceMidnight(entry.in_at), sinceMidnight(entry.out_at), entry.break_minutes, entry.status];
  });

describe(`${SCHEDULES} schedules of taps, faults and restarts`, { concurrency: 3 }, () => {
  for (const [batch, runs] of chunks(Array.from({ length: SCHEDULES }), PER_FIRM).entries()) {
    const seed = SEED * 100_000 + batch;
    test(`no tap is lost or doubled, and the order of sync changes nothing (seed ${seed})`, async () => {
      const world = await newWorld();
      const reached = new Set();
      const property = fc.asyncProperty(schedule, async ({ steps, otherOrder }) => {
        const [day, otherDay] = [world.nextDay(), world.nextDay()];
        const phones = await play(world, steps, day);
        const first = await harvest(world, day);
        checkNothingLostOrDoubled(phones, first);
        await replay(phones, otherOrder, toMs(otherDay) - toMs(day));
        assert.deepEqual(outcome((await harvest(world, otherDay)).entries, otherDay), outcome(first.entries, day));
        for (const entry of first.entries) reached.add(entry.status);
      });
      await fc.assert(property, { seed, numRuns: runs.length });
      assert.deepEqual([...reached].sort(), ['open', 'rejected', 'submitted'], 'the schedules reach duplicates too');
    });
  }
});
