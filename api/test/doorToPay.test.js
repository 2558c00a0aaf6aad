// Who may move whose pay, by whatever route.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IT_IS_CHANGED } from '../../rules/hours/decisions.js';
import { startApi } from './support/api.js';
import { asOf } from './support/clock.js';
import { approve, workShift } from './support/firm.js';
import { approvedDay, assertRefused, at, edit, FRIDAY, MONDAY, reread, TUESDAY } from './support/hours.js';
import {
  afterwards,
  dueTo,
  makeRun,
  NEXT_MONDAY,
  runningFirm,
  SATURDAY,
  SUNDAY,
  WEEK_39,
} from './support/workedWeek.js';

const server = await startApi();

const scenario = (name, rules, play) =>
  test(name, async () => {
    const firm = await runningFirm(server, rules);
    await afterwards(() => play(firm));
  });

const decide = (who, entry, action, more) =>
  who.try.post(`/clock-entries/${entry.id}/${action}`, { version: entry.version, reason: 'Checked', ...more });

scenario('a supervisor cannot lend herself out of an early allowance', { early_minutes: 30 }, async (firm) => {
  const sue = firm.supervisor;
  await approve(firm.admin, await workShift(sue, firm.job, at('07:00'), at('15:30')));
  const idle = await firm.admin.post('/gangs', { name: 'Idle', supervisor_id: firm.office.id, member_ids: [] });
  const loan = { user_id: sue.id, gang_id: idle.id, from: MONDAY, to: MONDAY };
  for (const who of [sue, firm.office]) await assertRefused(who.try.post('/loans', loan), 403, /Only an admin/);
  await assertRefused(firm.admin.try.post('/loans?confirmed=false', loan), 409, /£10.00 more/);
  assert.equal((await dueTo(firm, sue)).pay_pence, 16_000);
});

scenario(
  'only an admin pays the standard break on approved hours',
  { standard_break: { after_minutes: 360, minutes: 30 } },
  async (firm) => {
    const entry = await approvedDay(firm, MONDAY);
    await assertRefused(decide(firm.supervisor, entry, 'waive-break', { waived: true }), 403);
    assert.equal((await decide(firm.admin, entry, 'waive-break', { waived: true })).status, 200);
  },
);

scenario('nobody but an admin adds to their own pay or holiday', null, async (firm) => {
  const { supervisor: sue, office, admin } = firm;
  const week = { from: MONDAY, to: FRIDAY };
  await assertRefused(sue.try.post('/absences', { user_id: sue.id, kind: 'holiday', ...week }), 403, /your own/);
  await assertRefused(sue.try.post('/absences', { gang_id: firm.gang.id, kind: 'holiday', ...week }), 403, /your own/);
  const bonus = { date: MONDAY, description: 'Bonus', amount_pence: 450_000 };
  await assertRefused(office.try.post('/extras', { ...bonus, user_id: office.id }), 403, /your own/);
  await assertRefused(office.try.post('/extras/several', { ...bonus, user_ids: [sue.id, office.id] }), 403, /your own/);
  await sue.post('/absences', { user_id: sue.id, kind: 'sick', from: MONDAY, to: MONDAY });
  await sue.post('/absences', { gang_id: firm.gang.id, kind: 'weather', from: TUESDAY, to: TUESDAY });
  await admin.post('/extras', { ...bonus, user_id: admin.id });
});

scenario('a supervisor gives no day off on a date that a run has taken', null, async (firm) => {
  await approvedDay(firm, MONDAY);
  await makeRun(firm);
  const sick = { user_id: firm.worker.id, kind: 'sick', from: TUESDAY, to: TUESDAY };
  await assertRefused(firm.supervisor.try.post('/absences', sick), 403, /pay run/);
  await firm.office.post('/absences', sick);
});

scenario('after a transfer the old supervisor cannot lend the worker out', null, async (firm) => {
  await firm.admin.patch(`/gangs/${firm.second.gang.id}`, { member_ids: [firm.worker.id] });
  const loan = { user_id: firm.worker.id, gang_id: firm.gang.id, from: SUNDAY, to: '2025-12-01' };
  await assertRefused(firm.supervisor.try.post('/loans', loan), 403, /days on which/);
});

scenario('the office cannot delete a lead that set a paid day’s start', { early_minutes: 30 }, async (firm) => {
  const lead = await firm.addJob('Dock Road');
  const gang = await firm.admin.post('/gangs', { name: 'Early', supervisor_id: firm.admin.id, member_ids: [] });
  const visit = { gang_id: gang.id, from: MONDAY, to: MONDAY, start_time: '07:00' };
  await firm.admin.post(`/jobs/${lead.id}/assignments`, visit);
  await firm.admin.post(`/jobs/${firm.job.id}/assignments`, { ...visit, start_time: null, stop_order: 2 });
  await firm.admin.post('/loans', { user_id: firm.worker.id, gang_id: gang.id, from: MONDAY, to: MONDAY });
  await approve(firm.admin, await workShift(firm.worker, firm.job, at('07:00'), at('15:00')));
  await makeRun(firm);
  await assertRefused(firm.office.try.delete(`/jobs/${lead.id}`), 403, /£10.00 less/);
  await firm.office.post('/extras', {
    user_id: firm.worker.id,
    date: TUESDAY,
    description: 'Lodging',
    amount_pence: 4500,
  });
  assert.equal((await dueTo(firm, firm.worker)).pay_pence, 4500);
});

const subcontractor = (firm) =>
  asOf(at('10:00', '2025-01-06'), async () => {
    const person = await firm.addPerson('Sam Sub', 'worker', { cis_status: 'registered', utr: '1234567895' });
    await firm.admin.patch(`/gangs/${firm.gang.id}`, { member_ids: [firm.worker.id, person.id] });
    return person;
  });

const saturdayMorning = async (firm, person, date) =>
  approve(firm.admin, await workShift(person, firm.job, at('08:00', date), at('12:00', date)));

test('overtime follows a change of status on every date that it covers', async () => {
  const firm = await runningFirm(server, WEEK_39);
  const sam = await subcontractor(firm);
  await afterwards(async () => {
    await saturdayMorning(firm, sam, SATURDAY);
    assert.equal((await dueTo(firm, sam)).pay_pence, 8000);
    const change = { cis_status: 'none', cis_from: MONDAY };
    await assertRefused(firm.office.try.patch(`/users/${sam.id}`, change), 403, /£40.00 more/);
    await firm.admin.patch(`/users/${sam.id}`, change);
    assert.equal((await dueTo(firm, sam)).pay_pence, 12_000);
  });
});

test('a scheduled rise changes the rate and nothing else', async () => {
  const firm = await runningFirm(server, WEEK_39);
  const sam = await subcontractor(firm);
  await asOf(at('10:00', '2025-01-29'), async () => {
    await firm.admin.patch(`/users/${sam.id}`, { hourly_rate_pence: 2200, rate_from: MONDAY });
    await firm.admin.patch(`/users/${sam.id}`, { cis_status: 'none', cis_from: '2025-01-29' });
  });
  await afterwards(async () => {
    await saturdayMorning(firm, sam, SATURDAY);
    assert.equal((await dueTo(firm, sam, NEXT_MONDAY)).pay_pence, 13_200);
  });
});

scenario(
  'a query about approved hours is an admin’s, who cannot say that it is changed until it is',
  null,
  async (firm) => {
    const entry = await approvedDay(firm, MONDAY);
    const queried = await firm.worker.post(`/clock-entries/${entry.id}/query`, { reason: 'I finished later' });
    await assertRefused(decide(firm.supervisor, queried, 'answer'), 403);
    await assertRefused(
      decide(firm.admin, queried, 'answer', { reason: IT_IS_CHANGED }),
      422,
      /Nothing has been changed/,
    );
    const changed = await edit(firm.admin, queried, { out_at: at('17:00') });
    assert.equal((await decide(firm.admin, changed, 'answer', { reason: IT_IS_CHANGED })).status, 200);
  },
);

scenario('hours that an admin withdrew go back to an admin', null, async (firm) => {
  const entry = await approvedDay(firm, MONDAY);
  await decide(firm.admin, entry, 'withdraw');
  const again = await edit(firm.worker, await reread(firm.worker, entry), { out_at: at('15:00') });
  await assertRefused(decide(firm.supervisor, again, 'approve'), 403, /withdrew/);
  assert.equal((await approve(firm.admin, again)).status, 'approved');
});

scenario('an edit that moves approved pay gives the sum first', null, async (firm) => {
  const entry = await approvedDay(firm, MONDAY);
  const change = { version: entry.version, reason: 'Came later', in_at: at('01:00') };
  await assertRefused(firm.admin.try.patch(`/clock-entries/${entry.id}?confirmed=false`, change), 409, /£140.00 more/);
  assert.equal((await reread(firm.admin, entry)).minutes, 480);
});
