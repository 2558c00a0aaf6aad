import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fields from '../basics/fields.js';
import {
  readCoordinates,
  readDate,
  readUpcomingDate,
  readFinish,
  readInstant,
  readMoney,
  readNumber,
  readTime,
  timeAsTyped,
} from '../basics/typed.js';

const assertReads = (read, expected, texts) => texts.forEach((text) => assert.deepEqual(read(text), expected, text));
const assertRefuses = (read, cause, texts) => texts.forEach((text) => assert.throws(() => read(text), cause, text));

test('money', () => {
  assertReads(readMoney, 125050, ['£1,250.50', '1250.5', ' £ 1250.50 ', '1 250.50', '1250.50 GBP']);
  assertReads(readMoney, 29, ['0.29', '.29']);
  assertRefuses(readMoney, /comma/, ['1.250,50', '12,5']);
  assertRefuses(readMoney, /more than two digits/, ['12.345']);
  assertRefuses(readMoney, /space/, ['12 50', '£1 25']);
  assertRefuses(readMoney, /negative/, ['-5', '-£5', '(5)']);
  assertRefuses(readMoney, /Type an amount/, ['', '£', 'ten', '1e3', '1,25,000']);
});

test('numbers', () => {
  assertReads(readNumber, 1250.5, ['1,250.5', ' 1250.50', '1 250.5']);
  assertRefuses(readNumber, /comma/, ['2,5']);
  assertRefuses(readNumber, /space/, ['2 5']);
  assertRefuses(readNumber, /Type a number/, ['', 'Infinity', '0x10']);
});

test('times of day', () => {
  assertReads(readTime, '07:30', ['7:30', '07.30', '730', '0730', ' 7 30 ', '7.30am', '7:30 A.M.', '07:30:00']);
  assertReads(readTime, '19:30', ['7.30pm', '730p', '1930', '19:30 hrs', '19:30pm']);
  assertReads(readTime, '00:00', ['12am', '24:00', '0']);
  assertReads(readTime, '12:00', ['12', '12pm']);
  assertRefuses(readTime, /two digits for the minutes/, ['7.5', '7:3pm']);
  assertRefuses(readTime, /Type a time/, ['', '25:00', '7:60', '24:01', '19:30am', '0:30pm', 'half seven']);
});

test('dates are day first', () => {
  const read = (text) => readDate(text, '2027-01-06');
  assertReads(read, '2027-01-05', [
    '5/1/27',
    '05.01.2027',
    '5-1',
    '5 Jan 2027',
    'Tue 5th January',
    '2027-01-05',
    'Yesterday',
  ]);
  assertRefuses(read, /no such date/, ['29/2/27', '1/13/27', '0/1/27']);
  assertRefuses(read, /Type a date/, ['', '5', 'soon']);
});

test('a date with no year is the nearest, and an expiry the next', () => {
  assertReads((text) => readDate(text, '2027-01-06'), '2026-12-28', ['28/12', '28 Dec']);
  assert.equal(readDate('3/1', '2026-12-28'), '2027-01-03');
  assert.equal(readDate('1 June', '2027-01-06'), '2027-06-01');
  assert.equal(readDate('29/2', '2028-03-10'), '2028-02-29');
  assert.equal(readUpcomingDate('28/12', '2027-01-06'), '2027-12-28');
  assert.equal(readUpcomingDate('6/1', '2027-01-06'), '2027-01-06');
  assert.equal(readUpcomingDate('5/1', '2027-01-06'), '2028-01-05');
  assert.equal(readUpcomingDate('5/1/27', '2027-01-06'), '2027-01-05');
});

test('a time in the skipped or the repeated hour names its cause, and reads back once its zone is given', () => {
  assert.throws(() => readInstant('2026-03-29', '1.30'), /clocks go forward/);
  assert.throws(() => readInstant('2025-10-26', '1.30'), /comes twice/);
  for (const instant of ['2025-10-26T00:30:00.000Z', '2025-10-26T01:30:00.000Z', '2025-10-26T02:30:00.000Z'])
    assert.equal(readInstant('2025-10-26', timeAsTyped(instant)), instant);
});

test('a finish is the next such time after the start', () => {
  assert.equal(readFinish('2026-06-08T06:30:00.000Z', '4.30pm'), '2026-06-08T15:30:00.000Z');
  assert.equal(readFinish('2025-10-25T21:00:00.000Z', '600'), '2025-10-26T06:00:00.000Z');
  assert.equal(readFinish('2025-10-26T00:45:00.000Z', '01:15 GMT'), '2025-10-26T01:15:00.000Z');
});

test('coordinates', () => {
  assertReads(readCoordinates, { lat: 53.4808, lng: -2.2426 }, [
    '53.4808, -2.2426',
    '(53.4808 −2.2426)',
    '53.4808° N, 2.2426° W',
  ]);
  assertRefuses(readCoordinates, /latitude then longitude/, ['53.4808', '91, 0']);
});

test('a UTR may have spaces or a K, and its check digit must be right', () => {
  assertReads(fields.utr.parse, '2234567890', ['2234567890', '22345 67890', '2234567890K', 'k 22345 67890']);
  assertReads(fields.utr.parse, '2108834503', ['2108834503']);
  assertRefuses(fields.utr.parse, /not a valid UTR/, ['1234567890', '123456789']);
});

test('an email may be in any case, with stray spaces', () => {
  assertReads(fields.email.parse, 'sam@example.com', [' Sam@Example.COM ', 'sam@example.com\n']);
  assertRefuses(fields.email.parse, /Type an email/, ['sam', 'sam@example', 'sam@example.com, jo@example.com']);
  assertRefuses(fields.email.parse, /hidden character/, ['sam\ud800@example.com']);
});

test('an instant needs an offset, and a date must exist', () => {
  assertReads(fields.instant.parse, '2026-06-08T06:30:00.000Z', ['2026-06-08T08:30+02:00', '2026-06-08T06:30:00Z']);
  assertRefuses(fields.instant.parse, /with its offset/, ['2026-06-08T06:30:00', '2026-02-30T06:30:00Z']);
  assertRefuses(fields.date.parse, /real date/, ['2027-02-29', '5/1/27']);
});
