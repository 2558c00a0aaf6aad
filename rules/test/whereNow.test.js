import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeEveryone } from '../whereNow/whereNow.js';

const [YESTERDAY, DATE] = ['2025-02-03', '2025-02-04'];
const at = (time, date = DATE) => `${date}T${time}:00.000Z`;

const placed = (time, { due = '07:30', entries = [], absences }) => {
  const shift = (entry) => ({
    user_id: 'will',
    job_id: 'mill',
    gang_id: 'a',
    flags: [],
    status: entry.out_at ? 'submitted' : 'open',
    work_date: entry.in_at.slice(0, 10),
    ...entry,
  });
  const roll = {
    date: DATE,
    people: [
      { id: 'will', name: 'Will', gang_id: 'a', stops: ['mill'], due_at: at(absences ? '13:00' : due), absences },
    ],
    gangs: [{ id: 'a', stops: [{ job_id: 'mill', start_time: due, due: true }] }],
    jobs: [{ id: 'mill', site_address: 'Mill Lane' }],
    entries: entries.map(shift),
  };
  const {
    people: [will],
    sites: [site],
  } = placeEveryone(roll, at(time));
  return [will.state, will.late, site?.deserted];
};

const lastNight = (finish) => [{ in_at: at('20:00', YESTERDAY), out_at: at(finish) }];

test('last night’s shift does not stand in for today’s, nor hide tonight’s site', () => {
  assert.deepEqual(placed('09:00', { entries: lastNight('00:30') }), ['not_seen', true, true]);
  assert.deepEqual(placed('09:00', { entries: lastNight('05:00'), due: '22:00' }), ['not_seen', false, false]);
  assert.deepEqual(placed('09:00', { entries: [{ in_at: at('06:00'), out_at: at('07:00') }] }), [
    'finished',
    false,
    false,
  ]);
});

test('a clock-in left on from yesterday does not man a site', () => {
  assert.deepEqual(placed('09:00', { entries: [{ in_at: at('07:30', YESTERDAY) }] }), ['in', false, true]);
  assert.deepEqual(placed('03:00', { entries: [{ in_at: at('20:00', YESTERDAY), night_visit: true }] }), [
    'in',
    false,
    false,
  ]);
});

test('closing yesterday’s forgotten shift this morning is not finishing for the day', () => {
  const entries = [{ in_at: at('07:30', YESTERDAY), out_at: at('07:34') }];
  assert.deepEqual(placed('09:00', { entries }), ['not_seen', true, true]);
});

test('someone with the morning off is due after lunch', () => {
  const absences = [{ kind: 'holiday', half: 'am' }];
  assert.deepEqual(
    ['09:00', '12:30', '13:00'].map((time) => placed(time, { absences }).slice(0, 2)),
    [
      ['off', false],
      ['not_seen', false],
      ['not_seen', true],
    ],
  );
});
