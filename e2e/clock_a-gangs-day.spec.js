import { clockIn } from '../api/test/support/firm.js';
import { addSecondGang } from '../api/test/support/hours.js';
import { isClean, isException } from '../rules/hours/flags.js';
import { button, choose, fill, goTo, openTab, tap, text } from './support/app.js';
import { expect, test } from './support/workingWeek.js';
const SENT = 'Sent · the office has it';

const addMates = async (firm, ...names) => {
  const mates = [];
  for (const name of names)
    mates.push(await firm.admin.post('/users', { name, role: 'worker', hourly_rate_pence: 1800 }));
  await firm.admin.patch(`/gangs/${firm.gang.id}`, { member_ids: [firm.worker.id, ...mates.map(({ id }) => id)] });
  return mates;
};

/** A person's shifts, as [minutes, break, whether it is clean]. */
const expectShifts = (firm, person, expected) =>
  expect
    .poll(async () => {
      const entries = (await firm.admin.get(`/clock-entries?user_id=${person.id}`)).reverse();
      expect(entries.filter((entry) => entry.twin_of && isException(entry))).toEqual([]);
      return entries
        .filter((entry) => !entry.twin_of)
        .map((entry) => [entry.minutes, entry.break_minutes, isClean(entry)]);
    })
    .toEqual(expected);

const openGangClock = async (week, firm) => {
  const page = await week.phoneOf(firm.supervisor);
  await tap(page, 'Clock my gang');
  return page;
};

test('a worker’s break and note stay on their shift when the supervisor clocks the gang out', async ({
  firm,
  week,
}) => {
  const [will, sue] = [await week.phoneOf(firm.worker), await openGangClock(week, firm)];
  await week.at('07:20');
  await tap(sue, 'Clock in 2 people');
  await week.at('12:00');
  await choose(will, '30');
  await tap(will, 'Add a note');
  await fill(will, 'Note', 'Waited for boards');
  await tap(will, 'Done');
  await goTo(sue, 'Clock');
  await choose(sue, '45');
  await expect(text(will, SENT)).toBeVisible();

  await week.at('16:00');
  await goTo(sue, 'Home');
  await openTab(sue, 'Out');
  await tap(sue, 'Clock out 2 people');
  await expectShifts(firm, firm.worker, [[490, 30, true]]);
  await expectShifts(firm, firm.supervisor, [[475, 45, true]]);

  await week.at('07:30', 1);
  await tap(will, 'Clock in');
  const notes = async () => (await firm.worker.get('/clock-entries')).map((entry) => [entry.note, entry.break_minutes]);
  await expect.poll(notes).toEqual([
    [null, 0],
    ['Waited for boards', 30],
  ]);
});

test('a worker’s own clock-in and an offline supervisor’s day make one shift', async ({ firm, week }) => {
  const [will, sue] = [await week.phoneOf(firm.worker), await openGangClock(week, firm)];
  await expect(button(sue, 'Clock in 2 people')).toBeVisible();
  await sue.context().setOffline(true);
  await week.at('07:25');
  await tap(will, 'Clock in');
  await expect(text(will, SENT)).toBeVisible();
  await week.at('07:35');
  await tap(sue, 'Clock in 2 people');
  await week.at('16:00');
  await openTab(sue, 'Out');
  await tap(sue, 'Clock out 2 people');

  await week.at('17:00');
  await sue.context().setOffline(false);
  await expectShifts(firm, firm.worker, [[515, 0, true]]);
  await expect(button(will, 'Clock in')).toBeVisible();
  await goTo(will, 'Hours');
  await expect(text(will, '8:35 paid')).toBeVisible();
});

test('the gang’s break is taken once, whoever took theirs at a move, and a short stint never blocks it', async ({
  firm,
  week,
}) => {
  const [late] = await addMates(firm, 'Lee Late');
  await firm.addJob('Park View, Leeds', firm.gang);
  const [will, sue] = [await week.phoneOf(firm.worker, { path: 'clock' }), await openGangClock(week, firm)];
  await week.at('07:30');
  await tap(sue, 'Clock in 3 people');
  await week.at('12:00');
  await choose(will, '30');
  await tap(will, 'Move to next site');
  await tap(will, 'Park View');
  await expect(text(sue, /In at Park View/)).toBeVisible();

  await openTab(sue, 'Move');
  await choose(sue, 'Park View');
  await choose(sue, '30');
  await sue.getByRole('checkbox', { name: /Lee Late/ }).click();
  await tap(sue, 'Move 1 person');
  await expect(sue.getByRole('radio', { name: 'None' })).toBeChecked();
  await week.at('15:40');
  await sue.getByRole('checkbox', { name: /Lee Late/ }).click();
  await tap(sue, 'Move 1 person');

  await week.at('16:00');
  await openTab(sue, 'Out');
  await choose(sue, '30');
  await tap(sue, 'Clock out 3 people');
  for (const person of [firm.worker, firm.supervisor])
    await expectShifts(firm, person, [
      [240, 30, true],
      [240, 0, true],
    ]);
  await expectShifts(firm, late, [
    [460, 30, true],
    [20, 0, true],
  ]);
});

test('a missed shift names what it overlaps, and never stops the running one', async ({ firm, week }) => {
  const [will, sue] = [await week.phoneOf(firm.worker, { path: 'clock' }), await openGangClock(week, firm)];
  await week.at('09:47');
  await tap(sue, 'Clock in 2 people');
  await expect(button(will, 'Clock out')).toBeVisible();
  await week.at('11:00');

  const typeShift = async () => {
    await tap(will, 'Add a missed shift');
    await fill(will, 'Start', '7:15');
    await fill(will, 'Finish', '10');
    await choose(will, 'Phone was flat');
  };
  await typeShift();
  await expect(text(will, /Mill Lane · 09:47 – now/).first()).toBeVisible();
  await tap(will, 'End it at 09:47');
  await tap(will, 'Send for approval');
  await expectShifts(firm, firm.worker, [
    [152, 0, false],
    [null, 0, false],
  ]);

  await typeShift();
  await tap(will, 'Send for approval');
  await expect(text(will, /It overlaps .*07:15 – 09:47/)).toBeVisible();
  await tap(will, 'Send it');
  await expect
    .poll(async () => (await firm.worker.get('/clock-entries')).map((entry) => entry.status))
    .toEqual(['open', 'submitted', 'submitted']);
  await expect(button(will, 'Clock out')).toBeVisible();
});

test('the gang’s list ticks only those who are due, says how the rest stand, and keeps its button in view', async ({
  firm,
  week,
}) => {
  const [sick, visiting] = await addMates(firm, 'Sid Sick', 'Val Visit', 'Ann Able', 'Bob Able');
  const other = await addSecondGang(firm);
  await firm.addJob('Park View, Leeds', firm.gang);
  await firm.admin.post('/absences', { user_id: sick.id, kind: 'sick', from: week.monday, to: week.monday });
  const loan = await firm.admin.post('/loans', {
    user_id: visiting.id,
    gang_id: other.gang.id,
    from: week.monday,
    to: week.monday,
  });
  await clockIn(other.supervisor, other.job, week.instantOf('06:00'), { user_id: visiting.id });
  await firm.admin.delete(`/loans/${loan.id}`);

  const will = await week.phoneOf(firm.worker);
  await tap(will, 'Clock in');
  await week.at('09:00');
  await tap(will, 'Clock out');
  const sue = await openGangClock(week, firm);
  await expect(sue.getByRole('checkbox', { name: /Will Work.*Finished at 09:00/ })).not.toBeChecked();
  await expect(sue.getByRole('checkbox', { name: /Sid Sick.*Sick/ })).not.toBeChecked();
  await expect(text(sue, 'Clocked in with another gang')).toBeVisible();
  await tap(sue, 'Clock in 3 people');

  await week.at('16:00');
  await openTab(sue, 'Move');
  await expect(button(sue, 'Move 3 people')).toBeInViewport({ ratio: 1 });
  await openTab(sue, 'Out');
  await tap(sue, 'Clock out 3 people');
  await expect(text(sue, /^Finished at 16:00/)).toHaveCount(3);
  await expect(text(sue, /Not clocked in/)).toHaveCount(0);
  await expectShifts(firm, sick, []);
});

test('Home and Clock share the chosen site, sites in one court stay apart, and last night’s slip is asked about', async ({
  firm,
  week,
}) => {
  await firm.addJob('Riverside Court, Block A, Eccles', firm.gang);
  const blockB = await firm.addJob('Riverside Court, Block B, Eccles', firm.gang);
  await week.at('19:45');
  const will = await week.phoneOf(firm.worker);
  await choose(will, 'Riverside Court, Block B');
  await goTo(will, 'Clock');
  await tap(will, 'Clock in');
  await expect.poll(() => firm.worker.get('/clock-entries')).toMatchObject([{ job_id: blockB.id }]);

  await week.at('07:25', 1);
  await will.reload();
  await expect(button(will, 'When did you finish?')).toBeVisible();
});

test('someone who taps out just before the supervisor still has the gang’s break, and their late note', async ({
  firm,
  week,
}) => {
  const [will, sue] = [await week.phoneOf(firm.worker), await openGangClock(week, firm)];
  await week.at('07:30');
  await tap(sue, 'Clock in 2 people');
  await week.at('15:58');
  await tap(will, 'Clock out');
  await tap(will, 'Add a note');
  await fill(will, 'Note', 'Gate left locked');
  await tap(will, 'Done');
  await week.at('16:00');
  await openTab(sue, 'Out');
  await choose(sue, '30');
  await expect(sue.getByRole('checkbox', { name: /Will Work.*Finished at 15:58/ })).toBeChecked();
  await tap(sue, 'Clock out 1 person');
  await expectShifts(firm, firm.worker, [[478, 30, true]]);
  expect(await firm.worker.get('/clock-entries')).toMatchObject([{ note: 'Gate left locked' }]);
});

test('a long shift that is finishing now keeps the break and the note chosen during it', async ({ firm, week }) => {
  await clockIn(firm.worker, firm.job, week.instantOf('06:00'));
  await week.at('17:00');
  const page = await week.phoneOf(firm.worker, { path: 'clock' });
  await choose(page, '60');
  await tap(page, 'Add a note');
  await fill(page, 'Note', 'Night possession');
  await tap(page, 'Done');
  await tap(page, 'I finished earlier');
  await page.getByRole('checkbox', { name: /Finishing now/ }).click();
  await tap(page, 'Send finish time');
  await expect
    .poll(() => firm.worker.get('/clock-entries'))
    .toMatchObject([{ status: 'submitted', break_minutes: 60, note: 'Night possession', flags: ['no_location'] }]);
});
