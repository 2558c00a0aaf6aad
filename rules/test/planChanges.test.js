import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, daysBetween, weekday } from '../basics/time.js';
import { moving, stretching } from '../planning/changes.js';
import { pushingBack } from '../planning/pushBack.js';
import { repeating } from '../planning/repeat.js';

const MONDAY = '2025-02-03';
const day = (index) => addDays(MONDAY, index);
const isWorkingDay = (date) => weekday(date) <= 5;
const visit = (from, to, more) => ({
  id: 'old',
  gang_id: 'a',
  job_id: 'mill',
  from: day(from),
  to: day(to),
  stop_order: 1,
  ...more,
});
const daysAfter = (changes) =>
  changes.map(({ after }) => [after.from, after.to].map((date) => daysBetween(MONDAY, date)));
const newId = () => 'new';

test('a visit that is moved over a weekend keeps its number of working days', () => {
  assert.deepEqual(daysAfter(moving(visit(3, 4), day(3), { gangId: 'a', days: 1, isWorkingDay }, newId)), [[4, 7]]);
  assert.deepEqual(daysAfter(moving(visit(4, 4), day(4), { gangId: 'a', days: 1, isWorkingDay }, newId)), [[5, 5]]);
});

test('a rest day that is stretched on to, or from, stays a day on which the gang is expected', () => {
  const stretched = (from, to, last) =>
    daysAfter(stretching(visit(from, to), MONDAY, { to: day(last), isWorkingDay }, newId));
  assert.deepEqual(stretched(2, 3, 5), [
    [2, 4],
    [5, 5],
  ]);
  assert.deepEqual(stretched(5, 5, 7), [[7, 7]]);
  assert.deepEqual(stretched(0, 4, 2), [[0, 2]]);
});

test('repeating last week fills only the gaps', () => {
  const week = {
    lastWeek: [visit(-9, -1)],
    thisWeek: [visit(1, 2, { job_id: 'park' }), visit(0, 4, { gang_id: 'b' })],
  };
  assert.deepEqual(
    daysAfter(repeating({ ...week, monday: MONDAY, day: MONDAY, isBookable: () => true, isWorkingDay }, newId)),
    [
      [0, 0],
      [3, 4],
    ],
  );
});

test('a longer visit that is dropped or stretched on to a Saturday is due on that Saturday', () => {
  assert.deepEqual(daysAfter(moving(visit(3, 4), day(3), { gangId: 'a', days: 2, isWorkingDay }, newId)), [
    [5, 5],
    [7, 7],
  ]);
  assert.deepEqual(daysAfter(stretching(visit(2, 6), MONDAY, { to: day(5), isWorkingDay }, newId)), [[5, 5]]);
});

const pushed = (visits, date, wet = []) =>
  pushingBack(visits, day(date), { isWorkingDay, isOff: (each) => wet.map(day).includes(each) }, newId);

for (const [name, visits, date, expected, wet] of [
  ['up to the next free day', [visit(1, 1), visit(2, 2), visit(4, 4)], 1, '2,2,3,3'],
  ['over a weekend, leaving a booked Saturday', [visit(4, 4), visit(5, 5), visit(7, 8)], 4, '7,7,8,9'],
  ['from the middle of a visit, which leaves the wet day empty', [visit(0, 2), visit(3, 3)], 1, '0,0,2,3,4,4'],
  ['from a booked Saturday', [visit(5, 5)], 5, '7,7'],
  ['over two wet days, keeping a visit’s length', [visit(1, 2)], 1, '3,4', [2]],
  ['over two wet days, keeping the order', [visit(1, 1), visit(2, 2)], 1, '3,3,4,4', [2]],
])
  test(`pushing back ${name}`, () => assert.equal(String(daysAfter(pushed(visits, date, wet).changes)), expected));

test('pushing back says when a fortnight has no free day', () => {
  const { changes, hasFreeDay } = pushed([visit(1, 38)], 1);
  assert.deepEqual([hasFreeDay, daysAfter(changes)], [false, [[2, 39]]]);
});

test('repeating last week books no bank holiday or Saturday, and fills a day that a closed job has freed', () => {
  const lastWeek = [visit(-3, -3), visit(-2, -2), visit(-6, -6, { job_id: 'park' })];
  const week = { lastWeek, thisWeek: [visit(1, 1, { job_id: 'closed' })], monday: MONDAY, day: MONDAY };
  const facts = {
    isBookable: (each) => each.job_id !== 'closed',
    isWorkingDay: (date) => isWorkingDay(date) && date !== day(4),
  };
  assert.deepEqual(daysAfter(repeating({ ...week, ...facts }, newId)), [[1, 1]]);
});
