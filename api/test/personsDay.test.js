// One answer for a person's day: the gang, the date, the rest and the absence are the same to clocking, Where now and pay.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isException } from '../../rules/hours/flags.js';
import { totalMinutes } from '../../rules/hours/shifts.js';
import { readRota } from '../../rules/rota/rota.js';
import { placeEveryone } from '../../rules/whereNow/whereNow.js';
import { startApi } from './support/api.js';
import { asOf } from './support/clock.js';
import { approve, clockIn, workShift } from './support/firm.js';
import {
  approvedDay,
  at,
  clockOut,
  edit,
  FRIDAY,
  MONDAY,
  reject,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from './support/hours.js';
import { afterwards, approveAll, dueTo, entriesOf, runningFirm, SATURDAY } from './support/workedWeek.js';

const server = await startApi();

const GANG_BREAK = { day_break_minutes: 30 };

const scenario = (name, play) =>
  test(name, async () => {
    const firm = await runningFirm(server);
    await play(firm, firm.worker);
  });

const stateOf = (firm, person, now, date) =>
  asOf(now, async () => {
    const { roll } = await firm.admin.get(`/where-now${date ? `?date=${date}` : ''}`);
    return placeEveryone(roll, now).people.find((each) => each.user_id === person.id)?.state;
  });

const book = (firm, job, gang, date, more) =>
  firm.admin.post(`/jobs/${job.id}/assignments`, { gang_id: gang.id, from: date, to: date, ...more });

const missingDates = async (firm, person, week = MONDAY) =>
  (await firm.admin.get(`/timesheets/exceptions?week=${week}`)).missing
    .filter((day) => day.user_id === person.id)
    .map((day) => day.date);

/** The supervisor clocks the worker to 15:40, then to 16:00 at another site, and out with the gang's break. */
const dayWithShortEnd = async (firm) => {
  const [other, who] = [await firm.addJob('Dock Road', firm.gang), { user_id: firm.worker.id }];
  await workShift(firm.supervisor, firm.job, at('07:30'), at('15:40'), who);
  await clockOut(firm.supervisor, await clockIn(firm.supervisor, other, at('15:40'), who), at('16:00'), GANG_BREAK);
  return entriesOf(firm, firm.worker);
};

const standing = async (firm) => (await entriesOf(firm, firm.worker)).filter((entry) => entry.status !== 'rejected');

for (const [doing, decide] of Object.entries({
  approving: (firm, short) => approve(firm.admin, short),
  'changing the job of': (firm, short) => edit(firm.admin, short, { job_id: firm.second.job.id }),
}))
  scenario(`${doing} a day’s short last entry leaves the gang’s break taken once`, (firm) =>
    afterwards(async () => {
      await decide(firm, (await dayWithShortEnd(firm))[1]);
      assert.equal(totalMinutes(await standing(firm)), 480);
    }),
  );

scenario('rejecting a day’s short last entry leaves the gang’s break taken once', (firm) =>
  afterwards(async () => {
    await reject(firm.admin, (await dayWithShortEnd(firm))[1]);
    assert.equal(totalMinutes(await standing(firm)), 460);
  }),
);

scenario('approving the morning clears no flag on the afternoon', (firm, will) =>
  afterwards(async () => {
    await clockOut(will, await clockIn(will, firm.job, at('07:30')), at('12:00'), { break_minutes: 30 });
    const afternoon = await clockIn(will, firm.job, at('12:00'));
    await clockOut(will, afternoon, at('16:00'), { break_minutes: 30 });
    await clockOut(firm.supervisor, afternoon, at('16:00'), GANG_BREAK);
    const before = await standing(firm);
    assert.ok(isException(before[1]));
    await approve(firm.admin, before[0]);
    const after = await standing(firm);
    assert.deepEqual([after[1].flags, after[1].minutes], [before[1].flags, before[1].minutes]);
  }),
);

scenario('a gang’s break that arrives after the morning was approved is still taken', (firm, will) =>
  afterwards(async () => {
    const [other, who] = [await firm.addJob('Dock Road', firm.gang), { user_id: will.id }];
    const morning = await clockIn(firm.supervisor, firm.job, at('07:30'), who);
    const moved = await clockOut(will, morning, at('12:00'));
    await clockIn(will, other, at('12:00'));
    await approve(firm.admin, moved);
    await clockOut(firm.supervisor, morning, at('12:10'), GANG_BREAK);
    await clockOut(firm.supervisor, await clockIn(firm.supervisor, other, at('12:10'), who), at('16:00'));
    assert.equal(totalMinutes(await standing(firm)), 480);
  }),
);

scenario('clocking out for lunch is the day’s rest, so the gang’s break takes no more', (firm, will) =>
  afterwards(async () => {
    await workShift(will, firm.job, at('07:30'), at('12:00'));
    await clockOut(firm.supervisor, await clockIn(will, firm.job, at('12:30')), at('16:00'), GANG_BREAK);
    const entries = await standing(firm);
    assert.deepEqual([totalMinutes(entries), entries.some(isException)], [480, false]);
  }),
);

scenario('clock-ins at 05:45 and 07:30 for one shift are one shift, flagged', (firm, will) =>
  afterwards(async () => {
    await clockIn(will, firm.job, at('05:45'));
    await workShift(firm.supervisor, firm.job, at('07:30'), at('16:00'), { user_id: will.id });
    assert.deepEqual((await standing(firm)).map(isException), [true]);
  }),
);

scenario('a night on loan, with a move after midnight, is all Thursday’s', (firm, will) =>
  afterwards(async () => {
    const gang = await firm.admin.post('/gangs', { name: 'Nights', supervisor_id: firm.office.id, member_ids: [] });
    const stops = [await firm.addJob('Station'), await firm.addJob('Bridge')];
    await book(firm, stops[0], gang, THURSDAY, { start_time: '21:00' });
    await book(firm, stops[1], gang, THURSDAY, { stop_order: 2 });
    await firm.admin.post('/loans', { user_id: will.id, gang_id: gang.id, from: THURSDAY, to: THURSDAY });
    await workShift(will, stops[0], at('21:00', THURSDAY), at('01:00', FRIDAY));
    await clockOut(will, await clockIn(will, stops[1], at('01:00', FRIDAY)), at('05:00', FRIDAY), {
      break_minutes: 30,
    });
    const entries = await standing(firm);
    assert.equal(totalMinutes(entries), 450);
    assert.deepEqual(
      entries.map((entry) => [entry.work_date, entry.gang_id, isException(entry)]),
      Array(2).fill([THURSDAY, gang.id, false]),
    );
  }),
);

scenario('a night in two parts is one day at the day rate', (firm, will) =>
  afterwards(async () => {
    await firm.admin.patch(`/users/${will.id}`, { day_rate_pence: 20_000, rate_from: MONDAY });
    await workShift(will, firm.job, at('19:00'), at('00:30', TUESDAY));
    await workShift(will, await firm.addJob('Dock Road', firm.gang), at('00:30', TUESDAY), at('03:00', TUESDAY));
    for (const entry of await standing(firm)) await approve(firm.admin, entry);
    assert.equal((await dueTo(firm, will)).pay_pence, 20_000);
  }),
);

scenario('someone due at 20:00 who never comes is still not seen after midnight', async (firm) => {
  const night = await asOf(at('09:00'), async () => {
    const person = await firm.addPerson('Nat Night', 'supervisor');
    const gang = await firm.admin.post('/gangs', { name: 'Nights', supervisor_id: person.id, member_ids: [] });
    await book(firm, firm.job, gang, MONDAY, { start_time: '20:00' });
    return person;
  });
  assert.equal(await stateOf(firm, night, at('00:10', TUESDAY)), 'not_seen');
  assert.equal(await stateOf(firm, night, at('08:01', TUESDAY)), 'unassigned');
});

scenario('a holiday covers a booked Saturday, which uses none of it', async (firm, will) => {
  await asOf(at('09:00'), async () => {
    await book(firm, firm.second.job, firm.gang, SATURDAY);
    await firm.admin.post('/absences', { user_id: will.id, kind: 'holiday', from: FRIDAY, to: '2025-02-14' });
    const day = readRota(await will.get('/clock-plan'), at('09:00')).dayOf(will.id, SATURDAY);
    assert.deepEqual([day.is_off, day.stops], [true, []]);
  });
  assert.equal(await stateOf(firm, will, at('09:00', SATURDAY)), 'off');
  await afterwards(async () => {
    assert.deepEqual(await missingDates(firm, will), [MONDAY, TUESDAY, WEDNESDAY, THURSDAY]);
    assert.equal((await dueTo(firm, will, '2025-02-16')).daysOff('holiday'), 6);
  });
});

scenario('sickness on a booked Saturday is taken, and the day is not missing', (firm, will) =>
  afterwards(async () => {
    await book(firm, firm.second.job, firm.gang, SATURDAY);
    assert.ok((await missingDates(firm, will)).includes(SATURDAY));
    await firm.admin.post('/absences', { user_id: will.id, kind: 'sick', from: SATURDAY, to: SATURDAY });
    assert.ok(!(await missingDates(firm, will)).includes(SATURDAY));
  }),
);

scenario('a leaver is not rained off with their old gang', async (firm, will) => {
  await asOf(at('17:00'), () => firm.admin.patch(`/users/${will.id}`, { active: false }));
  await afterwards(async () => {
    await firm.admin.post('/absences', { gang_id: firm.gang.id, kind: 'weather', from: THURSDAY, to: THURSDAY });
    assert.deepEqual(
      [(await dueTo(firm, will)).daysOff('weather'), (await dueTo(firm, firm.supervisor)).daysOff('weather')],
      [0, 1],
    );
  });
});

scenario('a rain-off stays with someone who is moved that evening', async (firm, will) => {
  await asOf(at('07:00'), () =>
    firm.supervisor.post('/absences', { gang_id: firm.gang.id, kind: 'weather', from: MONDAY, to: MONDAY }),
  );
  await asOf(at('18:00'), () =>
    firm.admin.patch(`/gangs/${firm.second.gang.id}`, { member_ids: [firm.second.worker.id, will.id] }),
  );
  assert.equal(await stateOf(firm, will, at('18:30')), 'off');
  assert.equal(await stateOf(firm, will, at('09:00', TUESDAY), MONDAY), 'off');
  assert.equal((await afterwards(() => dueTo(firm, will))).daysOff('weather'), 1);
});

scenario('this morning’s clock-in is accepted after the gang is disbanded', async (firm, will) => {
  await asOf(at('15:00'), () => firm.admin.delete(`/gangs/${firm.gang.id}`));
  const entry = await asOf(at('16:00'), () => clockIn(will, firm.job, at('07:30')));
  assert.deepEqual([entry.status, entry.gang_id], ['open', firm.gang.id]);
});

scenario('a supervisor who covers a second gang and hands it back is in her own only', (firm) =>
  afterwards(async () => {
    const gangsOf = async (person) => (await firm.admin.get(`/users/${person.id}`)).gangs.map((gang) => gang.name);
    for (const supervisor of [firm.supervisor, firm.second.supervisor]) {
      const gang = await firm.admin.patch(`/gangs/${firm.second.gang.id}`, { supervisor_id: supervisor.id });
      assert.ok(gang.supervisor_name);
      assert.deepEqual(
        [await gangsOf(firm.supervisor), await gangsOf(firm.second.supervisor)],
        [['Gang A'], ['Gang B']],
      );
    }
  }),
);

scenario('approved hours come before a holiday, and the form is told first', (firm, will) =>
  afterwards(async () => {
    await approvedDay(firm, MONDAY);
    const holiday = { user_id: will.id, kind: 'holiday', from: MONDAY, to: FRIDAY };
    assert.match(
      (await firm.admin.try.post('/absences?confirmed=false', holiday)).error,
      /approved hours on Mon 3 Feb/,
    );
    await firm.admin.post('/absences', holiday);
    const due = await dueTo(firm, will);
    assert.deepEqual([due.minutes, due.daysOff('holiday')], [480, 4]);
  }),
);

scenario('a part-timer is due, missing and on holiday only on their own days', (firm, will) =>
  afterwards(async () => {
    await firm.admin.patch(`/users/${will.id}`, { working_days: [1, 4], working_days_from: TUESDAY });
    assert.deepEqual(await missingDates(firm, will), [MONDAY, THURSDAY]);
    await firm.admin.post('/absences', { user_id: will.id, kind: 'holiday', from: TUESDAY, to: FRIDAY });
    assert.equal((await dueTo(firm, will)).daysOff('holiday'), 1);
  }),
);

scenario('a typed finish from an offline supervisor does not replace the worker’s own tap', (firm, will) =>
  afterwards(async () => {
    const entry = await workShift(will, firm.job, at('07:30'), at('18:00'));
    await clockOut(firm.supervisor, entry, at('17:00'), { claimed: true });
    assert.deepEqual(
      (await standing(firm)).map((each) => [each.out_at, isException(each)]),
      [[at('18:00'), true]],
    );
  }),
);

scenario('a stale clock-in from a second phone does not stay open once the shift has finished', (firm, will) =>
  afterwards(async () => {
    await workShift(will, firm.job, at('10:00'), at('16:00'));
    await clockIn(firm.supervisor, firm.job, at('07:30'), { user_id: will.id });
    assert.deepEqual(
      (await standing(firm)).map((each) => [each.status, isException(each)]),
      [['submitted', true]],
    );
  }),
);

scenario('a worker is told of a clock-in that was rejected, and of approved hours that were changed', (firm, will) =>
  afterwards(async () => {
    await workShift(will, firm.job, at('08:00'), at('16:00'));
    await approveAll(firm, will);
    await edit(firm.admin, (await standing(firm))[0], { out_at: at('15:00') });
    await reject(firm.supervisor, await clockIn(will, firm.job, at('07:30', TUESDAY)), 'Not on site');
    const { entries } = await will.get('/clock-plan');
    assert.deepEqual(entries.map((entry) => entry.news.kind).sort(), ['changed', 'rejected']);
  }),
);
