import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, londonDate, londonInstant, londonTime, MINUTE, toInstant, toMs } from '../basics/time.js';
import { DEFAULT_SETTINGS, remindersFor, stillOnSiteAt } from '../reminders/reminders.js';
import { NO_RECORDS, readRota } from '../rota/rota.js';

const MONDAY = '2026-06-08';
const at = (time, date = MONDAY) => londonInstant(date, time);
const openSince = (time, date) => ({ work_date: date ?? MONDAY, in_at: at(time, date), out_at: null, status: 'open' });
const worked = (from, to) => ({ work_date: MONDAY, in_at: at(from), out_at: at(to), status: 'submitted' });
const offOn = (date, half = null) => ({ user_id: 'tom', kind: 'holiday', from: date, to: date, half });

const RECORDS = {
  ...NO_RECORDS,
  calendars: [{ from: null, working_days: [1, 2, 3, 4, 5], start_time: '07:30' }],
  people: [{ id: 'tom', added_on: '2020-01-01', leavings: [] }],
  gangs: [{ id: 'gang', leads: [], formed_on: '2020-01-01' }],
  memberships: [{ user_id: 'tom', gang_id: 'gang', joined_on: null, left_on: null }],
  assignments: [{ id: 'visit', gang_id: 'gang', job_id: 'job', from: '2020-01-01', to: null, stop_order: 1 }],
  jobs: [{ id: 'job', site_address: 'Mill Lane, Leeds', closures: [] }],
};

const timesOf = (kind, { entries = [], settings, now = at('06:00'), ...records } = {}) => {
  const person = {
    userId: 'tom',
    rota: readRota({ ...RECORDS, ...records }, now),
    entries,
    open: entries.find((entry) => entry.status === 'open'),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
  return remindersFor(person, now)
    .filter((reminder) => reminder.kind === kind)
    .map((reminder) => `${londonDate(reminder.at).slice(5)} ${londonTime(reminder.at)}`);
};

const askedAt = (...entries) => timesOf('still_on_site', { entries }).join();
const firstLate = (facts) => timesOf('not_clocked_in', facts)[0];

test('a day shift is asked at the firm’s time, however late its last move', () => {
  assert.equal(askedAt(openSince('07:30')), '06-08 17:30');
  assert.equal(askedAt(worked('07:30', '12:00'), worked('12:30', '16:50'), openSince('16:50')), '06-08 17:30');
  assert.equal(askedAt(worked('07:30', '16:00')), '');
});

test('a night shift is asked after ten hours, even when it follows a day’s work', () => {
  assert.equal(askedAt(openSince('17:00')), '06-09 03:00');
  assert.equal(askedAt(openSince('22:00')), '06-09 08:00');
  assert.equal(askedAt(openSince('00:30')), '06-08 10:30');
  assert.equal(askedAt(worked('07:30', '17:15'), openSince('18:00')), '06-09 04:00');
});

test('whatever the firm’s time, a new shift is asked between 1 and 24 hours after it starts', () => {
  const minuteOfYear = fc.integer({ min: 0, max: 366 * 24 * 60 });
  const clockTime = fc.integer({ min: 0, max: 24 * 60 - 1 }).map((minute) => toInstant(minute * MINUTE).slice(11, 16));
  const property = fc.property(minuteOfYear, clockTime, (minute, time) => {
    const start = toMs('2026-01-01') + minute * MINUTE;
    const wait = toMs(stillOnSiteAt({ in_at: toInstant(start) }, [], time)) - start;
    return wait >= HOUR && wait < 24 * HOUR;
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a week of starts is planned, without weekends or bank holidays, and across the new year', () => {
  const newYear = { now: at('06:00', '2026-12-30'), bank_holidays: [{ date: '2027-01-01', name: 'New Year’s Day' }] };
  assert.deepEqual(timesOf('not_clocked_in', newYear), ['12-30 07:45', '12-31 07:45', '01-04 07:45', '01-05 07:45']);
  assert.equal(firstLate({ assignments: [{ ...RECORDS.assignments[0], start_time: '20:00' }] }), '06-08 20:15');
  assert.equal(firstLate({ assignments: [] }), undefined);
});

test('a clock-in ends that day’s reminder, and a forgotten clock-out does not hide the next', () => {
  assert.equal(firstLate({ entries: [worked('06:00', '07:00')] }), '06-09 07:45');
  assert.equal(firstLate({ entries: [openSince('07:20')] }), '06-09 07:45');
  assert.equal(firstLate({ entries: [openSince('23:00', '2026-06-07')] }), '06-09 07:45');
  assert.equal(firstLate({ entries: [{ ...worked('06:00', '07:00'), status: 'rejected' }] }), '06-08 07:45');
});

test('a whole day’s absence has no reminder, and a half day has one', () => {
  const entries = [openSince('07:30')];
  assert.equal(firstLate({ absences: [offOn(MONDAY)] }), '06-09 07:45');
  assert.deepEqual(timesOf('still_on_site', { entries, absences: [offOn(MONDAY)] }), []);
  assert.equal(firstLate({ absences: [offOn(MONDAY, 'pm')] }), '06-08 07:45');
  assert.equal(firstLate({ absences: [offOn(MONDAY, 'am')] }), '06-08 13:15');
  assert.deepEqual(timesOf('still_on_site', { entries, absences: [offOn(MONDAY, 'pm')] }), ['06-08 17:30']);
});

test('each can be turned off by itself', () => {
  const entries = [openSince('07:30')];
  for (const [off, on] of [
    ['still_on_site', 'not_clocked_in'],
    ['not_clocked_in', 'still_on_site'],
  ]) {
    assert.deepEqual(timesOf(off, { entries, settings: { [off]: false } }), []);
    assert.notDeepEqual(timesOf(on, { entries, settings: { [off]: false } }), []);
  }
});
