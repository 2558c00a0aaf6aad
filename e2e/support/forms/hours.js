import { expect } from '@playwright/test';
import { clockIn } from '../../../api/test/support/firm.js';
import { at, edit, MONDAY, reread, workDay } from '../../../api/test/support/hours.js';
import { addDays, londonInstant, londonTime, MINUTE, minuteOf, today, toInstant } from '../../../rules/basics/time.js';
import { tap } from '../app.js';
import { chosen, picked } from './steps.js';

const YESTERDAY = addDays(today(), -1);

const EARLIER = toInstant((minuteOf(Date.now()) - 5) * MINUTE);

const entries = ({ admin }) => admin.get('/clock-entries');
const withShift = async ({ worker, job }) => ({ entry: await workDay(worker, job) });
const theEntry = ({ entry }) => `hours/entry?id=${entry.id}`;
const editAsOffice = async ({ office, entry }, change) => edit(office, await reread(office, entry), change);

export default [
  {
    form: 'Clock/MissedShift',
    use: 'send a missed shift',
    who: 'worker',
    queued: true,
    path: () => 'clock/missed-shift',
    enter: { Where: picked('Mill Lane'), Start: '8', Finish: '16', 'Why was it not clocked?': 'Phone was flat' },
    save: 'Send for approval',
    stored: entries,
    saved: { minutes: 480 },
    dates: { Date: 'work_date' },
  },
  {
    form: 'Clock/FinishForm',
    use: 'type a finish',
    who: 'worker',
    queued: true,
    setUp: async ({ worker, job }) => ({ entry: await clockIn(worker, job, londonInstant(YESTERDAY, '08:00')) }),
    path: ({ entry }) => `clock/finish-form?id=${entry.id}`,
    enter: { Finish: '16' },
    save: 'Send finish time',
    stored: entries,
    saved: { minutes: 480 },
  },
  {
    form: 'Clock/OverrideForm',
    use: 'clock someone in on any job',
    queued: true,
    path: ({ worker }) => `clock/override-form?userId=${worker.id}`,
    enter: { Where: picked('Mill Lane'), Reason: 'Call-out' },
    save: 'Clock in now',
    stored: entries,
    saved: { status: 'open' },
  },
  {
    form: 'Clock/NoteButton',
    use: 'add a note to a shift',
    who: 'worker',
    queued: true,
    setUp: ({ worker, job }) => clockIn(worker, job, new Date().toISOString()).then(() => ({})),
    path: () => 'clock',
    taps: ['Add a note'],
    enter: { Note: 'Gate code 1234' },
    save: 'Done',
    stored: entries,
    saved: { note: 'Gate code 1234' },
    change: { reopen: /note/i, enter: { Note: 'Gate code 4321' }, saved: { note: 'Gate code 4321' } },
  },
  {
    form: 'Clock/EarlierTime',
    use: 'clock the gang in at an earlier time',
    who: 'supervisor',
    queued: true,
    path: () => 'clock/gang-clock',
    taps: [(page) => page.getByRole('checkbox', { name: /Sue Lead/ }).click(), 'It was earlier'],
    enter: { Time: londonTime(EARLIER), 'Use this time': tap },
    save: /^Clock in/,
    stored: entries,
    saved: { in_at: EARLIER, flags: expect.arrayContaining(['claimed']) },
  },
  {
    form: 'Timesheets/EntryForm',
    use: 'edit hours',
    setUp: withShift,
    path: ({ entry }) => `hours/entry-form?id=${entry.id}`,
    enter: { Finish: '17:00', 'Reason for the change': 'Stayed on' },
    stored: entries,
    saved: { out_at: at('17:00') },
    change: { enter: { Finish: '17:30' }, thenTap: /Edit anyway/, saved: { out_at: at('17:30') } },
    colleague: {
      other: (firm) => editAsOffice(firm, { break_minutes: 30 }),
      kept: { break_minutes: 30 },
      same: (firm) => editAsOffice(firm, { out_at: at('15:00') }),
      keepMine: /Edit anyway/,
    },
  },
  {
    form: 'Timesheets/ReasonSheet',
    use: 'reject hours',
    setUp: withShift,
    path: theEntry,
    taps: ['Reject'],
    enter: { Reason: 'Wrong job' },
    save: 'Send back',
    stored: entries,
    saved: { rejected_reason: 'Wrong job' },
    change: { enter: { Reason: 'Not on site' }, refused: /changed|rejected/i },
  },
  {
    form: 'Timesheets/DayCountSheet',
    use: 'count a day',
    setUp: async (firm) => {
      await firm.admin.patch(`/users/${firm.worker.id}`, { day_rate_pence: 18_000, rate_from: MONDAY });
      return withShift(firm);
    },
    path: theEntry,
    taps: ['Count the day'],
    enter: { 'At the day rate': chosen('1½ days'), Reason: 'Job and finish' },
    save: 'Count it',
    stored: entries,
    saved: { day_count: { half_days: 3 } },
    change: { enter: { 'At the day rate': chosen('2 days') }, refused: /has changed/ },
  },
  {
    form: 'Timesheets/ClientHours',
    use: 'choose the dates of a client’s hours',
    storesNothing: 'It is a filter',
    path: ({ job }) => `jobs/client-hours?jobId=${job.id}`,
    dates: { 'First day': null, 'Last day': null },
  },
  {
    form: 'Timesheets/EntryActions',
    use: 'approve hours that need a job',
    setUp: async ({ supervisor, worker, addJob }) => {
      await addJob('Elm Road');
      const shift = { in_at: at('08:00', MONDAY), out_at: at('16:00', MONDAY), reason: 'Call-out', place_words: 'Elm' };
      return {
        entry: await supervisor.post('/clock-entries', { id: crypto.randomUUID(), user_id: worker.id, ...shift }),
      };
    },
    path: theEntry,
    enter: { Job: picked('Elm Road') },
    save: 'Approve',
    stored: entries,
    saved: { status: 'approved', site_address: 'Elm Road' },
    change: { enter: { Job: picked('Mill Lane') }, refused: /changed|approved/i },
  },
];
