import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { startApi } from './support/api.js';
import { asOf } from './support/clock.js';
import { approvedDay, assertHas, assertRefused, at, FRIDAY, MONDAY, readCsv, TUESDAY } from './support/hours.js';
import { formOf } from './support/sheets.js';
import { dueTo, makeRun, NEXT_MONDAY, runningFirm, SATURDAY, SUNDAY } from './support/workedWeek.js';

const server = await startApi();

/** Played on the evening of Monday 10 February 2025. England has 8 bank holidays that year, all on weekdays. */
const scenario = (name, play) =>
  test(name, async () => {
    const firm = await runningFirm(server);
    await asOf(at('18:00', NEXT_MONDAY), () => play(firm));
  });

const MARCH = { from: '2025-03-03', to: '2025-03-07' };
const oneDay = (date, more) => ({ from: date, to: date, ...more });

const balanceOf = (firm, person = firm.worker, query = '') => firm.admin.get(`/users/${person.id}/holiday?${query}`);
const ask = (who, dates) => who.post('/holiday-requests', { id: randomUUID(), ...dates });
const act = (who, verb, request, body = {}) => who.try.post(`/holiday-requests/${request.id}/${verb}`, body);
const approve = (who, request) => who.post(`/holiday-requests/${request.id}/approve`);
const waitingFor = async (who) => (await who.get('/holiday-requests/waiting')).map((request) => request.name);
const statusesOf = async (who) => (await who.get('/holiday-requests')).map((request) => request.status);
const markOff = (firm, dates, more) =>
  firm.admin.post('/absences', { user_id: firm.worker.id, kind: 'holiday', ...dates, ...more });
const adjust = (who, person, days, more) =>
  who.try.post('/holiday-adjustments', { user_id: person.id, date: MONDAY, days, reason: 'Carried over', ...more });

describe('what is left', () => {
  scenario('28 days; 16.8 on three days a week; 16.5 from 10 June; none under CIS', async (firm) => {
    const add = async (more) =>
      balanceOf(firm, await firm.admin.post('/users', { name: 'Nat', role: 'worker', ...more }));
    assertHas(await balanceOf(firm), { allowance_days: 28, bank_holiday_days: 8, left_days: 20 });
    assertHas(await add({ working_days: [2, 3, 4] }), { allowance_days: 16.8, bank_holiday_days: 2, left_days: 14.8 });
    assertHas(await add({ working_days: [1, 2, 3, 4, 5, 6] }), { allowance_days: 28 });
    assertHas(await add({ started_on: '2025-06-10' }), { allowance_days: 16.5, bank_holiday_days: 3, left_days: 13.5 });
    assertHas(await add({ cis_status: 'registered' }), { allowance_days: null, left_days: null });
  });

  scenario('a change of working days, or of CIS status, counts from its date', async (firm) => {
    await firm.admin.patch(`/users/${firm.worker.id}`, { working_days: [1, 2, 3], working_days_from: '2025-07-01' });
    assertHas(await balanceOf(firm), { allowance_days: 22.35, bank_holiday_days: 6 });
    await firm.admin.patch(`/users/${firm.supervisor.id}`, { cis_status: 'gross', cis_from: '2025-02-11' });
    assertHas(await balanceOf(firm, firm.supervisor), { allowance_days: 3.15, bank_holiday_days: 1 });
  });

  scenario('taken, booked, half days and a gang’s shutdown count, and sickness does not', async (firm) => {
    await markOff(firm, { from: FRIDAY, to: NEXT_MONDAY });
    await markOff(firm, oneDay('2025-03-03', { half: 'pm' }));
    await markOff(firm, oneDay('2025-03-04'), { kind: 'sick' });
    await markOff(firm, { from: '2025-12-22', to: '2025-12-31' }, { user_id: null, gang_id: firm.gang.id });
    assertHas(await balanceOf(firm), { taken_days: 2, booked_days: 6.5, bank_holiday_days: 8, left_days: 11.5 });
  });

  scenario('approved hours give back a day of holiday, and a bank holiday', async (firm) => {
    await markOff(firm, oneDay(MONDAY));
    await firm.admin.put('/bank-holidays', { date: TUESDAY, name: 'Trades day' });
    assertHas(await balanceOf(firm), { left_days: 18 });
    for (const date of [MONDAY, TUESDAY]) await approvedDay(firm, date);
    assertHas(await balanceOf(firm), { taken_days: 0, bank_holiday_days: 8, left_days: 20 });
  });

  scenario('a leaver’s figure is the same before they are marked as after', async (firm) => {
    await markOff(firm, { from: MONDAY, to: FRIDAY });
    await markOff(firm, MARCH);
    const expected = { allowance_days: 3.15, taken_days: 5, booked_days: 0, bank_holiday_days: 1, left_days: -2.85 };
    assertHas(await balanceOf(firm, firm.worker, 'leaving=true'), expected);
    assertHas(await balanceOf(firm), { left_days: 10 });
    await firm.admin.patch(`/users/${firm.worker.id}`, { active: false });
    assertHas(await balanceOf(firm), expected);
    const listed = async (date) =>
      (await firm.office.get(`/holiday?date=${date}`)).find(({ id }) => id === firm.worker.id);
    assertHas(await listed(MONDAY), expected);
    assert.equal(await listed('2026-01-01'), undefined);
  });

  scenario('a new allowance or start leaves earlier years as they were, and a slip can be mended', async (firm) => {
    await firm.admin.put('/holiday-year', { from: '2024-04-01', allowance_days: 31 });
    await firm.admin.put('/holiday-year', { from: '2024-04-06', allowance_days: 30 });
    const yearOf = (date) => balanceOf(firm, firm.worker, `date=${date}`);
    assertHas(await yearOf('2025-04-06'), { from: '2025-04-06', to: '2026-04-05', allowance_days: 30 });
    assertHas(await yearOf('2024-04-03'), { from: '2024-01-01', to: '2024-04-05', allowance_days: 7.34 });
    assertHas(await yearOf('2023-06-01'), { from: '2023-01-01', allowance_days: 28 });
    await assertRefused(firm.admin.try.put('/holiday-year', { from: '2025-04-01', allowance_days: 28 }), 422, /began/);
  });

  scenario('an adjustment moves one year, and only an admin adds to their own', async (firm) => {
    const { admin, office, worker } = firm;
    const { data: carried } = await adjust(office, worker, 2.5);
    assertHas(await balanceOf(firm), { allowance_days: 28, adjusted_days: 2.5, left_days: 22.5 });
    assertHas(await balanceOf(firm, worker, 'date=2026-01-01'), { adjusted_days: 0 });
    await office.delete(`/holiday-adjustments/${carried.id}`);
    assertHas(await balanceOf(firm), { left_days: 20 });
    await assertRefused(adjust(office, worker, 1, { reason: ' ' }), 422);
    await assertRefused(adjust(office, worker, 0), 422, /more than 0/);
    await assertRefused(adjust(office, office, 1), 403, /your own holiday/);
    const { data: docked } = await adjust(admin, office, -1);
    await assertRefused(office.try.delete(`/holiday-adjustments/${docked.id}`), 403, /your own holiday/);
    await admin.patch(`/users/${office.id}`, { started_on: '2025-02-03' });
    await assertRefused(office.try.patch(`/users/${office.id}`, { started_on: null }), 403, /your own holiday/);
    await admin.patch(`/users/${office.id}`, { working_days: [2, 3, 4] });
    await assertRefused(office.try.patch(`/users/${office.id}`, { working_days: null }), 403, /only an admin/);
  });
});

describe('asking', () => {
  scenario('a request changes nothing until it is approved, and then reaches the plan and pay', async (firm) => {
    const request = await ask(firm.worker, MARCH);
    const planned = async () => (await firm.admin.get(`/rota?week=${MARCH.from}`)).absences;
    assert.deepEqual([await planned(), (await balanceOf(firm)).left_days], [[], 20]);
    await approve(firm.supervisor, request);
    assertHas((await planned())[0], { user_id: firm.worker.id, kind: 'holiday', ...MARCH });
    assert.equal((await dueTo(firm, firm.worker, MARCH.to)).daysOff('holiday'), 5);
    assertHas((await firm.worker.get('/holiday-requests'))[0], { status: 'approved', decided_by_name: 'Sue Lead' });
  });

  scenario('an overlap, or dates with no working day, are refused with the reason', async (firm) => {
    const tryAsking = (dates) => firm.worker.try.post('/holiday-requests', dates);
    await markOff(firm, oneDay('2025-03-05', { half: 'am' }), { kind: 'training' });
    await assertRefused(tryAsking(MARCH), 422, /already marked off on Wed 5 Mar: Training/);
    await ask(firm.worker, oneDay('2025-03-05', { half: 'pm' }));
    await assertRefused(tryAsking(oneDay('2025-03-05', { half: 'pm' })), 422, /already asked for Wed 5 Mar/);
    await assertRefused(tryAsking({ from: SATURDAY, to: SUNDAY }), 422, /not due to work/);
    await assertRefused(tryAsking({ from: '2025-04-18', to: '2025-04-21' }), 422, /not due to work/);
    await assertRefused(tryAsking({ ...MARCH, half: 'am' }), 422, /single day/);
    const twins = await Promise.all([1, 2].map(() => tryAsking(oneDay('2025-06-02'))));
    assert.deepEqual(twins.map((reply) => reply.status).sort(), [200, 422]);
  });

  scenario('a booked Saturday can be asked for, and uses no holiday', async (firm) => {
    const saturday = oneDay('2025-03-08');
    const job = await firm.addJob('Elm Road');
    await firm.admin.post(`/jobs/${job.id}/assignments`, { gang_id: firm.gang.id, ...saturday });
    await approve(firm.supervisor, await ask(firm.worker, saturday));
    assertHas(await balanceOf(firm), { booked_days: 0, left_days: 20 });
  });

  scenario('one across the new year counts in each year', async (firm) => {
    const request = await ask(firm.worker, { from: '2025-12-29', to: '2026-01-06' });
    const { years } = await firm.supervisor.get(`/holiday-requests/${request.id}`);
    assert.deepEqual(
      years.map((year) => [year.days, year.left_days]),
      [
        [3, 17],
        [3, 17],
      ],
    );
    await approve(firm.supervisor, request);
    for (const date of ['2025-06-01', '2026-06-01'])
      assertHas(await balanceOf(firm, firm.worker, `date=${date}`), { booked_days: 3, left_days: 17 });
  });

  scenario('going past the allowance asks first, however the days are booked', async (firm) => {
    await adjust(firm.admin, firm.worker, -18);
    const over = /takes Will Work 3 days past the allowance for 2025/;
    await assertRefused(firm.worker.try.post('/holiday-requests?confirmed=false', MARCH), 409, /takes you 3 days past/);
    for (const who of [{ user_id: firm.worker.id }, { gang_id: firm.gang.id }])
      await assertRefused(
        firm.office.try.post('/absences?confirmed=false', { ...who, kind: 'holiday', ...MARCH }),
        409,
        over,
      );
    const request = await ask(firm.worker, MARCH);
    await assertRefused(act(firm.supervisor, 'approve?confirmed=false', request), 409, over);
    assertHas(await balanceOf(firm), { left_days: 2 });
    assertHas(await act(firm.supervisor, 'approve?confirmed=true', request), { status: 200 });
    assertHas(await balanceOf(firm), { left_days: -3 });
  });

  scenario('a later change to approved days is told to the person', async (firm) => {
    const { absence_id: id } = await approve(firm.supervisor, await ask(firm.worker, MARCH));
    await firm.office.delete(`/absences/${id}?date=${MARCH.to}`);
    assert.deepEqual(await statusesOf(firm.worker), ['changed']);
    await firm.office.delete(`/absences/${id}`);
    assert.deepEqual(await statusesOf(firm.worker), ['cancelled']);
    assertHas(await balanceOf(firm), { left_days: 20 });
  });
});

describe('deciding', () => {
  scenario('nobody but an admin decides their own', async ({ admin, office, supervisor }) => {
    for (const who of [supervisor, office]) {
      const request = await ask(who, MARCH);
      for (const verb of ['approve', 'decline']) await assertRefused(act(who, verb, request), 403, /their own/);
    }
    assert.deepEqual([await waitingFor(supervisor), await waitingFor(office)], [[], ['Sue Lead']]);
    assertHas(await approve(admin, await ask(admin, MARCH)), { status: 'approved' });
  });

  scenario('the decider sees who else in that gang is off or has asked, and not why', async (firm) => {
    await markOff(firm, oneDay('2025-03-04'), { user_id: firm.supervisor.id, kind: 'sick' });
    await markOff(firm, MARCH, { user_id: firm.second.worker.id });
    await ask(firm.supervisor, { from: '2025-03-07', to: '2025-03-10' });
    const weighed = await firm.office.get(`/holiday-requests/${(await ask(firm.worker, MARCH)).id}`);
    assert.deepEqual(weighed.others_off, [
      { user_id: firm.supervisor.id, name: 'Sue Lead', is_waiting: false, dates: ['2025-03-04'] },
      { user_id: firm.supervisor.id, name: 'Sue Lead', is_waiting: true, dates: ['2025-03-07'] },
    ]);
  });

  scenario('a borrowing supervisor decides only days within the loan', async (firm) => {
    const borrower = firm.second.supervisor;
    await firm.admin.post('/loans', { user_id: firm.worker.id, gang_id: firm.second.gang.id, ...MARCH });
    const within = await ask(firm.worker, oneDay(MARCH.from));
    const beyond = await ask(firm.worker, { from: MARCH.to, to: '2025-03-10' });
    assert.deepEqual([(await waitingFor(borrower)).length, (await waitingFor(firm.supervisor)).length], [1, 2]);
    await assertRefused(act(borrower, 'approve', beyond), 403, /all of those days/);
    assertHas(await approve(borrower, within), { status: 'approved' });
  });

  scenario('of an approval, a refusal and a taking back at once, one stands', async (firm) => {
    const request = await ask(firm.worker, MARCH);
    const replies = await Promise.all([
      act(firm.supervisor, 'approve', request),
      act(firm.office, 'decline', request),
      act(firm.worker, 'withdraw', request),
    ]);
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409, 409]);
    assertHas(await balanceOf(firm), { booked_days: replies[0].status === 200 ? 5 : 0 });
  });

  scenario('an approval sent again books nothing more, and anyone else is told who answered', async (firm) => {
    const request = await ask(firm.worker, MARCH);
    assert.deepEqual(await approve(firm.supervisor, request), await approve(firm.supervisor, request));
    await assertRefused(act(firm.office, 'approve', request), 409, /Sue Lead has already approved/);
    await assertRefused(act(firm.worker, 'withdraw', request), 409, /Sue Lead has already approved/);
    assertHas(await balanceOf(firm), { booked_days: 5 });
  });

  scenario('a leaver’s request goes from the list, and cannot be approved', async (firm) => {
    const request = await ask(firm.worker, MARCH);
    await firm.admin.patch(`/users/${firm.worker.id}`, { active: false });
    assert.deepEqual(await waitingFor(firm.office), []);
    await assertRefused(act(firm.office, 'approve', request), 409, /Will Work has left/);
  });

  scenario('days that a pay run has taken are for the office', async (firm) => {
    await approvedDay(firm, MONDAY);
    await makeRun(firm);
    const request = await ask(firm.worker, oneDay(TUESDAY));
    await assertRefused(act(firm.supervisor, 'approve', request), 403, /Ask the office/);
    assertHas(await approve(firm.office, request), { status: 'approved' });
  });
});

scenario('the record has each day with its pay, and keeps a reason as text', async (firm) => {
  await firm.admin.put('/pay-rules', { from: MONDAY, days: {}, paid_off: ['holiday'] });
  await markOff(firm, oneDay(MONDAY, { half: 'am' }));
  await adjust(firm.office, firm.worker, -2, { date: TUESDAY, reason: '=1+1' });
  await firm.admin.post('/extras', {
    user_id: firm.worker.id,
    date: MONDAY,
    description: 'holiday',
    amount_pence: 999,
  });
  const rows = (await readCsv(firm.office, '/holiday/export')).filter((row) => row.Name === 'Will Work');
  assert.equal(rows.length, 10);
  assertHas(rows[0], { Date: '2025-01-01', Type: 'Bank holiday', 'Days off': '1' });
  assertHas(rows[1], { Date: MONDAY, Type: 'Holiday', 'Days off': '0.5', 'Holiday pay': '80.00' });
  assertHas(rows[2], { Type: 'Adjustment', 'Days added': '-2', Note: "'=1+1" });
});

scenario('an import takes a start date and days already taken, and takes none twice', async (firm) => {
  const send = (row, path = 'people') =>
    firm.admin.post(`/imports/${path}`, formOf(`Name,Start date,Days taken\n${row}`));
  assertHas(await send('Kit Lowe,3/2/25,2.5 days'), { added: 1 });
  const [kit] = await firm.admin.get('/users?search=Kit');
  assertHas(await balanceOf(firm, kit), { allowance_days: 26, adjusted_days: -2.5 });
  assertHas(await send('Kit Lowe,3/2/25,2.5'), { unchanged: 1 });
  await adjust(firm.office, kit, 1);
  assertHas(await send('Kit Lowe,3/2/25,4'), { changed: 1 });
  assertHas(await balanceOf(firm, kit), { adjusted_days: -3 });
  assertHas(await send('Kit Lowe,,0'), { changed: 1 });
  assertHas(await balanceOf(firm, kit), { allowance_days: 26, adjusted_days: 1 });
  const { problems } = await send('Kit Lowe,3 Feb,-1', 'people?preview=true');
  assert.match(problems[0].error, /Start date .*Give the year.*Holiday taken .*at least 0/);
});
