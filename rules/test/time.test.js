import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDays,
  endOfDay,
  HOUR,
  hoursAndMinutes,
  londonDate,
  londonInstant,
  londonTime,
  startOfDay,
  toMs,
  weekStart,
} from '../basics/time.js';

process.env.TZ = 'America/Los_Angeles';

const london = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/London', dateStyle: 'short', timeStyle: 'short' });

test('London dates and times match Intl through every clock change from 2000 to 2060', () => {
  for (let year = 2000; year <= 2060; year++) {
    const lastDays = [2, 9].flatMap((month) =>
      Array.from({ length: 9 * 24 }, (_, hour) => Date.UTC(year, month, 24, hour)),
    );
    const midnights = Array.from({ length: 12 }, (_, month) => Date.UTC(year, month, 1));
    for (const ms of [...lastDays, ...midnights].flatMap((instant) => [instant - 1, instant]))
      assert.equal(`${londonDate(ms)} ${londonTime(ms)}`, london.format(ms));
  }
});

test('a day is 23, 24 or 25 hours long', () => {
  const hoursIn = (date) => (toMs(endOfDay(date)) - toMs(startOfDay(date))) / HOUR;
  assert.deepEqual(['2026-03-29', '2026-06-08', '2025-10-26'].map(hoursIn), [23, 24, 25]);
  assert.equal(startOfDay('2026-06-08'), '2026-06-07T23:00:00.000Z');
});

test('a skipped or repeated time is refused with its cause', () => {
  assert.throws(() => londonInstant('2026-03-29', '01:30'), /clocks go forward/);
  assert.throws(() => londonInstant('2025-10-26', '01:30'), /comes twice/);
  assert.equal(londonInstant('2025-10-26', '01:30', 'BST'), '2025-10-26T00:30:00.000Z');
  assert.equal(londonInstant('2025-10-26', '01:30', 'GMT'), '2025-10-26T01:30:00.000Z');
});

test('weeks start on Monday, across a new year and a clock change', () => {
  assert.deepEqual(['2026-06-07', '2026-06-08', '2027-01-01', '2026-03-29'].map(weekStart), [
    '2026-06-01',
    '2026-06-08',
    '2026-12-28',
    '2026-03-23',
  ]);
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
});

test('totals do not wrap at a day', () => {
  assert.deepEqual([11_686, 0, 5, -90].map(hoursAndMinutes), ['194:46', '0:00', '0:05', '-1:30']);
});
