import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { byId, pick, sortBy } from '../basics/collections.js';
import { changesFrom } from '../hours/changes.js';
import { isClean } from '../hours/flags.js';
import { finishEntry, startEntry } from '../hours/taps.js';

const RUNS = { seed: 20270105, numRuns: 500 };
const NOW = '2025-02-10T00:00:00.000Z';
const RATES = [{ from: null, rate_pence: 2000 }];

// Twenty-second steps in a short stretch, so that ties, touching ends and shared minutes are common.
const instant = (step) => new Date(Date.UTC(2025, 1, 3, 8) + step * 20_000).toISOString();

const shiftsTappedBy = (...people) => {
  const by = fc.constantFrom(...people);
  const aFinish = fc.record({
    by,
    length: fc.integer({ min: 1, max: 30 }),
    takesBreak: fc.boolean(),
    gangBreak: fc.constantFrom(0, 0, 2),
  });
  const aShift = fc.record({
    by,
    job: fc.constantFrom('mill', 'quay'),
    start: fc.nat(60),
    finishes: fc.array(aFinish, { maxLength: 3 }),
  });
  return fc.array(aShift, { minLength: 1, maxLength: 7 });
};
const [ownShifts, someShifts] = [shiftsTappedBy('worker'), shiftsTappedBy('worker', 'supervisor')];
const anOrder = fc.array(fc.nat(100), { minLength: 28, maxLength: 28 });

/** Delivers every tap, in the order that `order` picks. A clock-in always goes before its own clock-outs. */
const sync = (shifts, order) => {
  const ready = shifts.map((shift, index) => ({ id: `entry ${index}`, shift }));
  let entries = new Map();
  for (let turn = 0; ready.length; turn++) {
    const [{ id, shift, finish }] = ready.splice(order[turn] % ready.length, 1);
    const context = {
      actor: { id: (finish ?? shift).by, active: true },
      placement: { job: { id: shift.job }, gang_id: 'gang' },
      now: NOW,
    };
    if (!finish) ready.push(...shift.finishes.map((each) => ({ id, shift, finish: each })));
    const step = finish
      ? finishEntry(
          entries.get(id),
          {
            out_at: instant(shift.start + finish.length),
            break_minutes: Number(finish.takesBreak && finish.length > 3),
            day_break_minutes: finish.gangBreak,
          },
          context,
        )
      : startEntry({ id, user_id: 'worker', in_at: instant(shift.start) }, context);
    const changes = changesFrom(
      { entries: [...entries.values()], terms: RATES, dayOn: () => ({ absences: [] }) },
      step ? [step] : [],
    );
    entries = byId([...entries.values(), ...changes.map((change) => change.after)]);
  }
  return sortBy([...entries.values()], (entry) => entry.id);
};

const shownMinute = (time) => (time ? Math.floor(Date.parse(time) / 60_000) : Infinity);

test('times, statuses and flags do not depend on the order in which taps arrive', () => {
  const outcome = (entries) =>
    entries.map((entry) => pick(entry, ['id', 'in_at', 'out_at', 'break_minutes', 'minutes', 'status', 'flags']));
  fc.assert(
    fc.property(someShifts, anOrder, anOrder, (shifts, one, another) =>
      assert.deepEqual(outcome(sync(shifts, one)), outcome(sync(shifts, another))),
    ),
    RUNS,
  );
});

test('with one person tapping at different sites, every clock-in is kept, its earliest finish stands, and the earliest that is free is the one open entry', () => {
  const check = (shifts, order) => {
    const entries = sync(
      shifts.map((shift, job) => ({ ...shift, job })),
      order,
    );
    const earliest = ({ start, finishes }) =>
      finishes.length ? instant(start + Math.min(...finishes.map((finish) => finish.length))) : null;
    assert.deepEqual(
      entries.map((entry) => entry.out_at),
      shifts.map(earliest),
    );

    const isInside = (entry, other) =>
      other.out_at && (entry.in_at < other.in_at || shownMinute(entry.in_at) < shownMinute(other.out_at));
    const free = entries.filter((entry) => !entry.out_at && !entries.some((other) => isInside(entry, other)));
    const [open] = sortBy(free, (entry) => entry.in_at + entry.id);
    for (const entry of entries) {
      const unfinished = entry === open ? 'open' : 'rejected';
      assert.equal(entry.status, entry.out_at ? 'submitted' : unfinished);
      assert.equal(entry.flags.includes('duplicate'), entry.status === 'rejected');
    }
  };
  fc.assert(fc.property(ownShifts, anOrder, check), RUNS);
});

test('an entry is flagged as overlapping exactly when it shares a shown minute with another that stands', () => {
  const check = (shifts, order) => {
    const standing = sync(shifts, order).filter((entry) => entry.status !== 'rejected');
    const shares = (a, b) =>
      Math.max(shownMinute(a.in_at), shownMinute(b.in_at)) < Math.min(shownMinute(a.out_at), shownMinute(b.out_at));
    for (const entry of standing)
      assert.equal(
        entry.flags.includes('overlap'),
        standing.some((other) => other !== entry && shares(entry, other)),
      );
  };
  fc.assert(fc.property(someShifts, anOrder, check), RUNS);
});

test('every flag but no_location keeps an entry out of "approve all clean"', () => {
  const warnings = [
    'over_16h',
    'duplicate',
    'overlap',
    'clock_skew',
    'claimed',
    'unassigned',
    'second_finish',
    'far_from_site',
    'no_rate',
    'absent',
    'overnight',
    'job_closed',
    'queried',
  ];
  const clean = ['no_location', ...warnings].filter((flag) => isClean({ status: 'submitted', flags: [flag] }));
  assert.deepEqual(clean, ['no_location']);
});
