// One shift, whoever taps. `will` and `sue` are what each one's phone sends, in any order. `then` follows, in its own order.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, everyOrder, exceptionsIn, play, shiftsIn } from './support/ledger.js';

const GANG_BREAK = { day_break_minutes: 30 };
const QUAY = { job_id: 'quay' };
const taking = (minutes) => ({ break_minutes: minutes });
const doing = (activity) => ({ job_id: null, activity });

const shift = (id, from, to, start, finish) => [
  ['in', id, from, start],
  ['out', id, to, finish],
];
const by = (who, acts) => acts.map((act) => [who, ...act]);
const moved = (time) => [...shift('first', '07:30', time), ['in', 'second', time, QUAY]];
const movedOnTo = (place) => [['out', 'first', '12:20'], ...shift('onward', '12:20', '16:00', place)];
const approvedGangShift = [...by('sue', shift('gang', '07:30', '16:00')), ['owner', 'approve', 'gang']];
const clockedByBoth = [
  ['sue', 'in', 'gang', '07:30'],
  ['will', 'in', 'own', '07:50'],
];

const TWINS = {
  'a worker’s clock-in and the gang’s are one shift, from the earlier start': {
    will: [['in', 'own', '07:25']],
    sue: shift('gang', '07:35', '16:00', {}, GANG_BREAK),
    shifts: ['07:25-16:00 485'],
  },
  'clock-ins at different sites are two shifts': {
    will: shift('own', '07:25', '16:00'),
    sue: shift('gang', '07:35', '16:00', QUAY),
    shifts: ['07:25-16:00 515', '07:35-16:00 505'],
    flags: ['overlap', 'overlap'],
  },
  'clock-ins hours apart for one shift are still one, and are flagged': {
    will: shift('own', '07:00', '16:00'),
    sue: shift('gang', '09:01', '16:00'),
    shifts: ['07:00-16:00 540'],
    flags: ['second_start'],
  },
  'two moves to the same place, twenty minutes apart, are one': {
    will: moved('12:00'),
    sue: movedOnTo(QUAY),
    shifts: ['07:30-12:00 270', '12:00-16:00 240'],
  },
  'two moves to different places are flagged': {
    will: moved('12:00'),
    sue: movedOnTo(doing('yard')),
    shifts: ['07:30-12:00 270', '12:00-12:20 20', '12:20-16:00 220'],
    flags: ['second_finish'],
  },
  'finishes an hour apart are flagged, and the earlier stands': {
    will: shift('own', '07:30', '15:00'),
    sue: shift('gang', '07:32', '16:00'),
    shifts: ['07:30-15:00 450'],
    flags: ['second_finish'],
  },
  'finishes five minutes apart are not': {
    will: shift('own', '08:00', '16:00'),
    sue: [['out', 'own', '15:55']],
    shifts: ['08:00-15:55 475'],
  },
  'approving one site of a day leaves the next with the finish that was passed on to it': {
    will: shift('first', '07:30', '16:00'),
    sue: moved('12:00').slice(1),
    then: [['owner', 'approve', 'first']],
    shifts: ['07:30-12:00 270', '12:00-16:00 240'],
  },
  'a rejected shift takes its twin with it': {
    then: [...clockedByBoth, ['will', 'out', 'own', '16:00'], ['owner', 'reject', 'gang']],
    shifts: [],
  },
  'a clock-out after an open shift was rejected is pointed out': {
    then: [...clockedByBoth, ['sue', 'reject', 'gang'], ['will', 'out', 'own', '16:00']],
    shifts: [],
    flags: ['late_tap'],
  },
  'a shift whose start is edited keeps its twin': {
    then: [...clockedByBoth, ['owner', 'edit', 'gang', null, { in_at: at('09:00') }], ['will', 'out', 'own', '16:00']],
    shifts: ['09:00-16:00 420'],
  },
};

const BREAKS = {
  'a worker’s break outlasts the gang’s clock-out': {
    will: [
      ['in', 'own', '07:20'],
      ['break', 'own', '12:00', taking(30)],
    ],
    sue: [['out', 'own', '16:00']],
    shifts: ['07:20-16:00 490'],
  },
  ...Object.fromEntries(
    ['first', 'second'].map((known) => [
      `a break before a move is not taken again, if the gang’s phone last knew of the ${known} site`,
      {
        will: [['in', 'first', '07:20'], ['break', 'first', '12:00', taking(30)], ...moved('15:40').slice(1)],
        sue: [['out', known, '16:15', GANG_BREAK]],
        shifts: ['07:20-15:40 470', '15:40-16:15 35'],
      },
    ]),
  ),
  'the gang’s break is taken once, however often it is sent': {
    sue: [
      ...shift('first', '07:30', '12:00', {}, GANG_BREAK),
      ...shift('travel', '12:00', '12:40', doing('travel'), GANG_BREAK),
      ...shift('second', '12:40', '16:00', QUAY, GANG_BREAK),
    ],
    shifts: ['07:30-12:00 240', '12:00-12:40 40', '12:40-16:00 200'],
  },
  'a short last entry does not block the gang’s break': {
    will: moved('15:40'),
    sue: [['out', 'second', '16:00', GANG_BREAK]],
    shifts: ['07:30-15:40 460', '15:40-16:00 20'],
  },
  'the gang’s break counts one that has already been approved': {
    will: [...shift('first', '07:30', '12:00', {}, taking(30)), ['in', 'second', '12:00', QUAY]],
    then: [
      ['owner', 'approve', 'first'],
      ['sue', 'out', 'second', '16:00', GANG_BREAK],
    ],
    shifts: ['07:30-12:00 240', '12:00-16:00 240'],
  },
  ...Object.fromEntries(
    [
      [15, 480, ['second_finish']],
      [30, 480, []],
      [45, 465, []],
    ].map(([chosen, minutes, flags]) => [
      `a chosen break of ${chosen} against the gang’s 30 leaves ${minutes} minutes`,
      {
        will: [
          ['in', 'own', '07:30'],
          ['break', 'own', '12:00', taking(chosen)],
        ],
        sue: [['out', 'own', '16:00', GANG_BREAK]],
        shifts: [`07:30-16:00 ${minutes}`],
        flags,
      },
    ]),
  ),
  'the day’s break chosen at two stops is flagged': {
    will: [
      ...shift('first', '07:30', '14:00', {}, taking(30)),
      ['in', 'second', '14:00', QUAY],
      ['break', 'second', '15:00', taking(30)],
    ],
    sue: [['out', 'second', '16:00', GANG_BREAK]],
    shifts: ['07:30-14:00 360', '14:00-16:00 90'],
    flags: ['second_finish'],
  },
  'an open entry that an approver edited takes its finish and keeps the edit': {
    then: [
      ['will', 'in', 'own', '08:20'],
      ['sue', 'edit', 'own', null, { in_at: at('08:00'), break_minutes: 30 }],
      ['will', 'out', 'own', '16:00'],
    ],
    shifts: ['08:00-16:00 450'],
  },
};

const CLASHES = {
  'a duplicate is open again when its cause goes': {
    will: [
      ['in', 'monday', '08:00'],
      ['in', 'tuesday', '08:00+1'],
      ['out', 'monday', '16:00'],
    ],
    shifts: ['08:00-16:00 480', '08:00-open'],
  },
  'a clock-in inside a finished shift is a duplicate': {
    will: [...shift('day', '08:00', '16:00'), ['in', 'inside', '12:00']],
    shifts: ['08:00-16:00 480'],
    flags: ['duplicate'],
  },
  'it is open once that shift is rejected': {
    will: [...shift('day', '08:00', '16:00'), ['in', 'inside', '12:00']],
    then: [['sue', 'reject', 'day']],
    shifts: ['12:00-open'],
  },
  'moving to the next site, even within the minute, is no overlap': {
    will: [...shift('first', '08:00', '12:00:40'), ...shift('second', '12:00:10', '16:00')],
    then: [
      ['sue', 'approve', 'first'],
      ['sue', 'approve', 'second'],
    ],
    shifts: ['08:00-12:00 240', '12:00-16:00 240'],
  },
  'a missed shift never stops the running one': {
    will: [
      ['in', 'running', '10:02'],
      ['in', 'missed', '07:30', { out_at: at('10:15'), reason: 'Forgot' }],
    ],
    shifts: ['07:30-10:15 165', '10:02-open'],
    flags: ['claimed', 'overlap', 'overlap'],
  },
};

const LATE_TAPS = {
  'taps that agree with an approved shift raise nothing': {
    then: [...approvedGangShift, ...by('will', shift('own', '07:33', '16:02'))],
    shifts: ['07:30-16:00 510'],
  },
  'an earlier start changes nothing, and is pointed out': {
    then: [...approvedGangShift, ...by('will', shift('own', '07:00', '16:00'))],
    shifts: ['07:30-16:00 510'],
    flags: ['late_tap'],
  },
  'so is a later finish': {
    then: [...approvedGangShift, ...by('will', shift('own', '07:33', '17:00'))],
    shifts: ['07:30-16:00 510'],
    flags: ['second_finish', 'late_tap'],
  },
  'so is another break': {
    then: [...approvedGangShift, ['will', 'out', 'gang', '16:00', taking(60)]],
    shifts: ['07:30-16:00 510'],
    flags: ['late_tap'],
  },
};

for (const [name, { will = [], sue = [], then = [], shifts, flags = [] }] of Object.entries({
  ...TWINS,
  ...BREAKS,
  ...CLASHES,
  ...LATE_TAPS,
}))
  test(name, () => {
    for (const order of everyOrder(will, sue)) {
      const entries = play([...order, ...then]);
      assert.deepEqual([shiftsIn(entries), exceptionsIn(entries)], [shifts, flags], JSON.stringify(order));
    }
  });
