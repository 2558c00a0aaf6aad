import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysFrom } from '../basics/time.js';
import { NO_RECORDS, readRota } from '../rota/rota.js';

const [MON, TUE, WED, THU, FRI, SAT] = daysFrom('2025-02-03', 6);
const NOW = `${THU}T12:00:00.000Z`;
const at = (date, time) => `${date}T${time}:00.000Z`;

const visit = (job, more) => ({ id: job, gang_id: 'red', job_id: job, from: MON, to: null, stop_order: 1, ...more });

const rotaWith = (records) =>
  readRota(
    {
      ...NO_RECORDS,
      calendars: [{ from: null, working_days: [1, 2, 3, 4, 5], start_time: '07:30' }],
      people: [{ id: 'tom', added_on: MON, leavings: [] }],
      memberships: [{ user_id: 'tom', gang_id: 'red' }],
      assignments: [visit('mill')],
      ...records,
    },
    NOW,
  );

const eachDay = (answer) => [MON, TUE, WED, THU, FRI, SAT].map((date) => answer(date) ?? '-').join(' ');
const whereDue = (records) => eachDay((date) => rotaWith(records).dayOf('tom', date).stops[0]?.job_id);

test('a longer visit is due on working days, and a single date whatever the day', () => {
  const bankHoliday = { bank_holidays: [{ date: TUE, name: 'Feast' }] };
  assert.equal(whereDue(bankHoliday), 'mill - mill mill mill -');
  assert.equal(whereDue({ assignments: [visit('quay', { from: SAT, to: SAT })] }), '- - - - - quay');
  assert.equal(whereDue({ assignments: [visit('quay', { from: SAT, to: SAT, part_of_longer: true })] }), '- - - - - -');
  assert.equal(rotaWith(bankHoliday).visitsOf('red', TUE).length, 1);
});

test('a closed job goes from today at once, and stays on the days that had begun', () => {
  const closed = (from, to) => whereDue({ jobs: [{ id: 'mill', closures: [{ from, to }] }] });
  assert.equal(closed(at(THU, '11:00')), 'mill mill mill - - -');
  assert.equal(closed(at(TUE, '15:00')), 'mill mill - - - -');
  assert.equal(closed(at(TUE, '06:00')), 'mill - - - - -');
  assert.equal(closed(at(MON, '15:00'), at(WED, '09:00')), 'mill - mill mill mill -');
});

test('someone is on the books from the day that they were added to the day that they left', () => {
  const rota = rotaWith({ people: [{ id: 'tom', added_on: TUE, leavings: [{ from: at(WED, '17:00') }] }] });
  assert.equal(
    eachDay((date) => Number(rota.dayOf('tom', date).on_books)),
    '0 1 1 0 0 0',
  );
});

test('a transfer counts from its day, and a loan ends by itself', () => {
  const rota = rotaWith({
    memberships: [
      { user_id: 'tom', gang_id: 'red', left_on: THU },
      { user_id: 'tom', gang_id: 'blue', joined_on: THU },
    ],
    loans: [{ user_id: 'tom', gang_id: 'green', from: TUE, to: TUE }],
  });
  assert.equal(
    eachDay((date) => rota.dayOf('tom', date).gang_id),
    'red green red blue blue blue',
  );
});

test('working days, the start time and the supervisor are those of the date', () => {
  const rota = rotaWith({
    calendars: [
      { from: null, working_days: [1, 2, 3], start_time: '07:30' },
      { from: WED, working_days: [1, 4, 6], start_time: '08:00' },
    ],
    gangs: [
      {
        id: 'red',
        leads: [
          { user_id: 'sue', to: at(WED, '10:00') },
          { user_id: 'bea', from: at(WED, '10:00') },
        ],
      },
    ],
  });
  assert.equal(
    eachDay((date) => rota.dayOf('tom', date).stops[0]?.start_time),
    '07:30 07:30 - 08:00 - 08:00',
  );
  assert.equal(
    eachDay((date) => rota.leaderOf('red', date)),
    'sue sue bea bea bea bea',
  );
});

test('a person’s own absence comes before their gang’s, and neither counts on a day that is not worked', () => {
  const rota = rotaWith({
    absences: [
      { user_id: 'tom', kind: 'sick', from: TUE, to: TUE, half: 'am' },
      { user_id: 'tom', kind: 'holiday', from: WED, to: SAT },
      { gang_id: 'red', kind: 'weather', from: TUE, to: WED },
    ],
  });
  const said = (date) =>
    rota
      .dayOf('tom', date)
      .absences.map(({ kind, half }) => kind + (half ? `:${half}` : ''))
      .join('+') || null;
  assert.equal(eachDay(said), '- sick:am+weather:pm holiday holiday holiday -');
});

test('a tap on the morning of a transfer or a loan may still be in the old gang', () => {
  const rota = rotaWith({
    memberships: [
      { user_id: 'tom', gang_id: 'red', left_on: TUE },
      { user_id: 'tom', gang_id: 'blue', joined_on: TUE },
    ],
    loans: [{ user_id: 'tom', gang_id: 'green', from: WED, to: THU, created_at: at(WED, '10:00') }],
  });
  const gangs = (date, time) => rota.gangsToClockIn('tom', date, at(date, time)).join();
  assert.deepEqual(
    [gangs(TUE, '08:00'), gangs(WED, '08:00'), gangs(WED, '11:00'), gangs(THU, '08:00')],
    ['blue,red', 'green,blue', 'green', 'green'],
  );
});

test('a leaver has no absence after their last day, their own or their gang’s', () => {
  const rota = rotaWith({
    people: [{ id: 'tom', added_on: MON, leavings: [{ from: at(MON, '17:00') }] }],
    absences: [
      { user_id: 'tom', kind: 'holiday', from: MON, to: TUE },
      { gang_id: 'red', kind: 'weather', from: WED, to: WED },
    ],
  });
  assert.equal(
    eachDay((date) => rota.dayOf('tom', date).absences[0]?.kind),
    'holiday - - - - -',
  );
});
