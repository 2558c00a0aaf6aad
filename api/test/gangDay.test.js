// One shift, whoever taps.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, londonInstant } from '../../rules/basics/time.js';
import { isException } from '../../rules/hours/flags.js';
import { startApi } from './support/api.js';
import { approve, clockIn, smallFirm, workShift } from './support/firm.js';
import {
  approvedDay,
  assertHas,
  assertRefused,
  at,
  clockOut,
  edit,
  FRIDAY,
  labourOn,
  minutesFromNow,
  MONDAY,
  reject,
  reread,
  tap,
  TUESDAY,
  workDay,
} from './support/hours.js';

const server = await startApi();
const firm = await smallFirm(server);
const { admin, supervisor, worker, job } = firm;
const next = await firm.addJob('Next Street', firm.gang);
await admin.patch('/company', { activities_enabled: true });

let daysUsed = 0;
const freeDay = () => addDays('2021-11-01', 3 * daysUsed++);

const entriesOn = async (date) =>
  (await admin.get(`/clock-entries?user_id=${worker.id}&from=${date}&to=${date}`)).reverse();
const shiftsOn = async (date) => (await entriesOn(date)).filter((entry) => entry.status !== 'rejected');
const flagsOn = async (date) =>
  (await entriesOn(date))
    .filter(isException)
    .flatMap((entry) => entry.flags)
    .filter((flag) => flag !== 'no_location');

function* interleavings(a, b) {
  if (!a.length || !b.length) return yield [...a, ...b];
  for (const rest of interleavings(a.slice(1), b)) yield [a[0], ...rest];
  for (const rest of interleavings(a, b.slice(1))) yield [b[0], ...rest];
}

/** Each phone's taps are [what, entry's name, time, more]. `check` runs after every order in which the two could sync. */
const inEveryOrder = async (own, gang, check) => {
  const orders = interleavings(
    own.map((step) => [worker, ...step]),
    gang.map((step) => [supervisor, ...step]),
  );
  const isPossible = (order) =>
    order.every(([, , name], index) => order.slice(0, index + 1).some((step) => step[1] === 'in' && step[2] === name));
  for (const order of [...orders].filter(isPossible)) {
    const [date, ids] = [freeDay(), {}];
    for (const [who, what, name, time, more] of order) {
      if (what === 'in')
        ids[name] = (await who.post('/clock-entries', tap(job, at(time, date), { user_id: worker.id, ...more }))).id;
      else if (what === 'out') await clockOut(who, { id: ids[name] }, at(time, date), more);
      else await who.post(`/clock-entries/${ids[name]}/${what}`, { at: at(time, date), ...more });
    }
    await check(await shiftsOn(date), await flagsOn(date), date);
  }
};

const times = (shifts) =>
  shifts.map((entry) => `${entry.in_at.slice(11, 16)}-${entry.out_at?.slice(11, 16)} ${entry.minutes}`);
const GANG_BREAK = { day_break_minutes: 30 };
const NEXT = { job_id: next.id };

test('a worker’s clock-in and the gang’s are one shift, from the earlier start', () =>
  inEveryOrder(
    [['in', 'own', '07:25']],
    [
      ['in', 'gang', '07:35'],
      ['out', 'gang', '16:00', GANG_BREAK],
    ],
    async (shifts, flags, date) => {
      assert.deepEqual([times(shifts), flags], [['07:25-16:00 485'], []]);
      const twin = (await entriesOn(date))[1];
      assert.deepEqual([twin.status, twin.flags.includes('duplicate'), twin.twin_of], ['rejected', true, shifts[0].id]);
    },
  ));

test('a worker’s break and note outlast the gang’s clock-out', () =>
  inEveryOrder(
    [
      ['in', 'own', '07:20'],
      ['break', 'own', '12:00', { break_minutes: 30 }],
      ['note', 'own', '12:01', { note: 'Short of boards' }],
    ],
    [['out', 'own', '16:00']],
    (shifts, flags) =>
      assert.deepEqual([times(shifts), shifts[0].note, flags], [['07:20-16:00 490'], 'Short of boards', []]),
  ));

test('a break taken before a move is not taken again, whichever site the gang’s phone last knew of', async () => {
  const own = [
    ['in', 'first', '07:20'],
    ['break', 'first', '12:00', { break_minutes: 30 }],
    ['out', 'first', '15:40'],
    ['in', 'second', '15:40', NEXT],
  ];
  for (const known of ['first', 'second'])
    await inEveryOrder(own, [['out', known, '16:15', GANG_BREAK]], (shifts, flags) =>
      assert.deepEqual([times(shifts), flags], [['07:20-15:40 470', '15:40-16:15 35'], []]),
    );
});

test('the gang’s break is taken once, however often it is sent', () =>
  inEveryOrder(
    [],
    [
      ['in', 'first', '07:30'],
      ['out', 'first', '12:00', GANG_BREAK],
      ['in', 'travel', '12:00', { job_id: null, activity: 'travel' }],
      ['out', 'travel', '12:40', GANG_BREAK],
      ['in', 'second', '12:40', NEXT],
      ['out', 'second', '16:00', GANG_BREAK],
    ],
    (shifts, flags) =>
      assert.deepEqual([times(shifts), flags], [['07:30-12:00 240', '12:00-12:40 40', '12:40-16:00 200'], []]),
  ));

test('a short last stint does not block the gang’s break', () =>
  inEveryOrder(
    [
      ['in', 'first', '07:30'],
      ['out', 'first', '15:40'],
      ['in', 'second', '15:40', NEXT],
    ],
    [['out', 'second', '16:00', GANG_BREAK]],
    (shifts, flags) => assert.deepEqual([times(shifts), flags], [['07:30-15:40 460', '15:40-16:00 20'], []]),
  ));

test('the gang’s break is flagged only for someone who chose a shorter one', async () => {
  for (const [own, minutes, expected] of [
    [15, 480, ['second_finish']],
    [30, 480, []],
    [45, 465, []],
  ])
    await inEveryOrder(
      [
        ['in', 'own', '07:30'],
        ['break', 'own', '12:00', { break_minutes: own }],
      ],
      [['out', 'own', '16:00', GANG_BREAK]],
      (shifts, flags) => assert.deepEqual([shifts[0].minutes, flags], [minutes, expected]),
    );
});

test('finishes far apart are flagged, unless both were moves to the same place', async () => {
  const own = [
    ['in', 'first', '07:30'],
    ['out', 'first', '12:00'],
    ['in', 'second', '12:00', NEXT],
  ];
  const movingTo = (place) => [
    ['out', 'first', '12:20'],
    ['in', 'onward', '12:20', place],
    ['out', 'onward', '16:00'],
  ];
  await inEveryOrder(own, movingTo(NEXT), (shifts, flags) =>
    assert.deepEqual([times(shifts), flags], [['07:30-12:00 270', '12:00-16:00 240'], []]),
  );
  await inEveryOrder(own, movingTo({ job_id: null, activity: 'yard' }), (shifts, flags) =>
    assert.deepEqual(flags, ['second_finish']),
  );
  await inEveryOrder(
    [
      ['in', 'own', '07:30'],
      ['out', 'own', '15:00'],
    ],
    [
      ['in', 'gang', '07:32'],
      ['out', 'gang', '16:00'],
    ],
    (shifts, flags) => assert.deepEqual([times(shifts), flags], [['07:30-15:00 450'], ['second_finish']]),
  );
});

test('clock-ins over two hours apart are not twins', () =>
  inEveryOrder(
    [
      ['in', 'own', '07:00'],
      ['out', 'own', '16:00'],
    ],
    [
      ['in', 'gang', '09:01'],
      ['out', 'gang', '16:00'],
    ],
    (shifts, flags) => assert.deepEqual(flags, ['overlap', 'overlap']),
  ));

test('approving one site of a day leaves the next with the finish that was passed on to it', () =>
  inEveryOrder(
    [
      ['in', 'first', '07:30'],
      ['out', 'first', '16:00'],
    ],
    [
      ['out', 'first', '12:00'],
      ['in', 'second', '12:00', NEXT],
    ],
    async (shifts, flags, date) => {
      await approve(admin, shifts[0]);
      assert.deepEqual(
        [times(await shiftsOn(date)), await flagsOn(date)],
        [['07:30-12:00 270', '12:00-16:00 240'], []],
      );
    },
  ));

test('taps that reach an approved shift change nothing, and are pointed out only if they disagree', async () => {
  for (const [start, finish, late] of [
    ['07:33', '16:02', false],
    ['07:00', '16:00', true],
    ['07:33', '17:00', true],
  ]) {
    const date = freeDay();
    const shift = await approve(
      admin,
      await workShift(supervisor, job, at('07:30', date), at('16:00', date), { user_id: worker.id }),
    );
    await workShift(worker, job, at(start, date), at(finish, date));
    assert.deepEqual(times(await shiftsOn(date)), ['07:30-16:00 510']);
    assertHas(await reread(admin, shift), { status: 'approved', late_tap: late });
  }
});

test('a shift keeps its twin when it is rejected or edited, even while it is open', async () => {
  const [date, another] = [freeDay(), freeDay()];
  const clockBoth = async (day) => [
    await clockIn(supervisor, job, at('07:30', day), { user_id: worker.id }),
    await clockIn(worker, job, at('08:30', day)),
  ];
  const [shift, twin] = await clockBoth(date);
  await clockOut(worker, twin, at('16:00', date));
  await reject(admin, await reread(admin, shift));
  assert.deepEqual(await shiftsOn(date), []);

  const [mistake, real] = await clockBoth(another);
  assertHas(await reject(supervisor, await reread(admin, mistake), 'Not here yet'), {
    status: 'rejected',
    dismissed: true,
    flags: ['no_location'],
  });
  await clockOut(worker, real, at('16:00', another));
  assert.deepEqual(await shiftsOn(another), []);
  assert.ok(isException(await reread(admin, mistake)), 'The clock-out that came after it is pointed out.');

  const third = freeDay();
  const [early, second] = await clockBoth(third);
  await edit(admin, await reread(admin, early), { in_at: at('09:00', third) });
  await clockOut(worker, second, at('16:00', third));
  assert.deepEqual(times(await shiftsOn(third)), ['09:00-16:00 420']);
});

test('a missed shift never stops the running one', async () => {
  const date = freeDay();
  const running = await clockIn(worker, job, at('10:02', date));
  const missed = await worker.post(
    '/clock-entries',
    tap(job, at('07:30', date), { out_at: at('10:15', date), reason: 'Forgot' }),
  );
  const after = await reread(worker, running);
  assert.deepEqual(
    [after.status, after.flags.includes('overlap'), missed.flags.includes('overlap')],
    ['open', true, true],
  );
  await clockOut(worker, running, at('16:00', date));
});

test('past midnight is flagged, unless the visit was planned for the night', async () => {
  const flagsOfNight = async (site, finish = '07:25') => {
    const date = freeDay();
    await workShift(worker, site, at('19:45', date), londonInstant(addDays(date, 1), finish));
    return flagsOn(date);
  };
  assert.deepEqual([await flagsOfNight(job), await flagsOfNight(job, '00:00')], [['overnight'], []]);
  const nights = await firm.addJob('Station Approach');
  await admin.post(`/jobs/${nights.id}/assignments`, {
    gang_id: firm.gang.id,
    from: '2020-01-01',
    start_time: '20:00',
  });
  assert.deepEqual(await flagsOfNight(nights), []);
});

test('a gang’s offline day arrives after its supervisor is changed, but no later tap of theirs does', async () => {
  const other = await smallFirm(server);
  const [forWorker, successor] = [{ user_id: other.worker.id }, await other.addPerson('Bea Boss', 'supervisor')];
  const own = await clockIn(other.worker, other.job, at('07:30'));
  await other.admin.patch(`/gangs/${other.gang.id}`, { supervisor_id: successor.id });
  await clockOut(other.supervisor, own, at('16:00'));
  const entry = await workShift(other.supervisor, other.job, at('07:30', TUESDAY), at('16:00', TUESDAY), forWorker);
  assertHas(entry, { status: 'submitted', gang_id: other.gang.id, flags: ['no_location'] });
  await assertRefused(other.supervisor.try.post('/clock-entries', tap(other.job, minutesFromNow(1), forWorker)), 403);
  await assertRefused(other.supervisor.try.post(`/clock-entries/${entry.id}/approve`, { version: entry.version }), 403);
});

test('a tap on a closed job is flagged, but not one made before it closed', async () => {
  const other = await smallFirm(server);
  await other.admin.post(`/jobs/${other.job.id}/stage`, { stage: 'lost' });
  assert.deepEqual((await workDay(other.worker, other.job)).flags, ['no_location']);
  assert.deepEqual((await clockIn(other.worker, other.job, minutesFromNow(1))).flags, ['job_closed', 'no_location']);
});

test('a typed time for the gang is claimed, and a place in words waits for the office to choose its job', async () => {
  const [date, another] = [freeDay(), freeDay()];
  await workDay(supervisor, job, date, { user_id: worker.id, claimed: true });
  assert.deepEqual(await flagsOn(date), ['claimed']);
  const words = {
    user_id: worker.id,
    place_words: 'Chimney on Albert Road',
    out_at: at('16:00', another),
    reason: 'Call-out',
  };
  const entry = await supervisor.post('/clock-entries', tap(null, at('08:00', another), words));
  assertHas(entry, {
    job_id: null,
    place_words: 'Chimney on Albert Road',
    flags: ['claimed', 'no_location', 'unassigned'],
  });
  assert.equal(
    (await admin.post(`/clock-entries/${entry.id}/approve`, { version: entry.version, job_id: next.id })).job_id,
    next.id,
  );
});

test('hours still to come, or over a day long, cannot be approved', async () => {
  const other = await smallFirm(server);
  const claim = (from, to) =>
    other.worker.post('/clock-entries', tap(other.job, from, { out_at: to, reason: 'Forgot' }));
  const tryApprove = (entry) => other.admin.try.post(`/clock-entries/${entry.id}/approve`, { version: entry.version });
  await assertRefused(
    tryApprove(await claim(minutesFromNow(20_000), minutesFromNow(20_480))),
    422,
    /cannot be approved yet/,
  );
  await assertRefused(tryApprove(await claim(at('07:00'), at('07:01', TUESDAY))), 422, /over 24 hours/);
});

test('withdrawing paid hours takes them back in the next run', async () => {
  const other = await smallFirm(server);
  const entry = await approvedDay(other, MONDAY);
  const run = () => other.admin.post('/pay-runs', { id: randomUUID(), to: FRIDAY });
  await run();
  const withdrawn = await other.admin.post(`/clock-entries/${entry.id}/withdraw`, {
    version: entry.version,
    reason: 'Not on site',
  });
  assertHas(withdrawn, { status: 'rejected', dismissed: true, cost_pence: null });
  assertHas(await run(), { minutes: -480, pay_pence: -16_000 });
  assert.equal(await labourOn(other.admin, other.job), 0);
});

test('an edit can be previewed, and can choose the Yard', async () => {
  const date = freeDay();
  const entry = await approvedDay(firm, date);
  const change = { version: entry.version, reason: 'Checked', out_at: at('03:00', addDays(date, 1)) };
  assertHas(await admin.post(`/clock-entries/${entry.id}/preview`, change), {
    minutes: 1140,
    cost_pence: 38_000,
    flags: ['no_location', 'over_16h', 'overnight'],
  });
  assertHas(await edit(admin, entry, { activity: 'yard' }), {
    minutes: 480,
    job_id: null,
    activity: 'yard',
    flags: ['no_location'],
  });
});

test('a query joins the exceptions, even once approved, until it is answered', async () => {
  const other = await smallFirm(server);
  const entry = await approvedDay(other, MONDAY);
  const exceptions = async () => (await other.supervisor.get('/timesheets/exceptions')).entries.map(({ id }) => id);
  const queried = await other.worker.post(`/clock-entries/${entry.id}/query`, { reason: 'I stayed till five' });
  assert.deepEqual([queried.status, await exceptions()], ['approved', [entry.id]]);
  await other.supervisor.post(`/clock-entries/${entry.id}/answer`, {
    version: queried.version,
    reason: 'The van left at four',
  });
  assert.deepEqual([(await reread(other.worker, entry)).answer, await exceptions()], ['The van left at four', []]);
});

test('a break or a note sent again never undoes a later one, and clock-outs are bounded', async () => {
  const date = freeDay();
  const entry = await clockIn(worker, job, at('07:30', date), { note: 'Frist draft' });
  const say = (what, time, more) => worker.post(`/clock-entries/${entry.id}/${what}`, { at: at(time, date), ...more });
  for (const [time, minutes] of [
    ['10:00', 15],
    ['12:00', 45],
    ['10:00', 15],
  ])
    await say('break', time, { break_minutes: minutes });
  assertHas(await say('note', '13:00', { note: 'Second draft' }), {
    break_minutes: 45,
    note: 'Second draft',
    version: 4,
  });
  for (let minute = 10; minute < 20; minute++) await clockOut(worker, entry, at(`16:${minute}`, date));
  await assertRefused(
    worker.try.post(`/clock-entries/${entry.id}/clock-out`, { out_at: at('17:00', date) }),
    422,
    /10 times/,
  );
});

test('a night has one break, and its stops can still be clocked after midnight', async () => {
  const date = freeDay();
  const morning = addDays(date, 1);
  const [first, second] = [await firm.addJob('Night one'), await firm.addJob('Night two')];
  for (const [stop, startTime] of [
    [first, '20:00'],
    [second, null],
  ])
    await admin.post(`/jobs/${stop.id}/assignments`, {
      gang_id: firm.gang.id,
      from: date,
      to: date,
      start_time: startTime,
    });
  const clock = async (stop, from, to) =>
    clockOut(supervisor, await clockIn(supervisor, stop, from, { user_id: worker.id }), to, GANG_BREAK);
  await clock(first, at('20:00', date), at('00:30', morning));
  await clock(second, at('00:30', morning), at('05:00', morning));
  assert.deepEqual(times([...(await shiftsOn(date)), ...(await shiftsOn(morning))]), [
    '20:00-00:30 240',
    '00:30-05:00 270',
  ]);
});

test('the day’s break chosen at two stops is flagged, and hours sent again after a withdrawal are never clean', async () => {
  const date = freeDay();
  await clockOut(worker, await clockIn(worker, job, at('07:30', date)), at('14:00', date), { break_minutes: 30 });
  const afternoon = await clockIn(worker, next, at('14:00', date));
  await worker.post(`/clock-entries/${afternoon.id}/break`, { break_minutes: 30, at: at('15:00', date) });
  await clockOut(supervisor, afternoon, at('16:00', date), GANG_BREAK);
  assert.deepEqual(await flagsOn(date), ['second_finish']);

  const paid = await approve(admin, await workDay(worker, job, freeDay()));
  const withdrawn = await admin.post(`/clock-entries/${paid.id}/withdraw`, {
    version: paid.version,
    reason: 'Not on site',
  });
  assertHas(await edit(supervisor, withdrawn, {}), { status: 'submitted', flags: ['claimed', 'no_location'] });
});
