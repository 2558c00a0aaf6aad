import { clockIn, workShift } from '../api/test/support/firm.js';
import { dayName } from '../rules/basics/dayNames.js';
import { button, fill, goTo, readyForOffline, tap, text } from './support/app.js';
import { expect, test } from './support/workingWeek.js';

const writeNote = async (page, note) => {
  await tap(page, 'Add a note');
  await fill(page, 'Note', note);
  await tap(page, 'Done');
};

/** The worker's notes, earliest shift first. */
const expectNotes = (firm, expected) =>
  expect
    .poll(async () => (await firm.worker.get('/clock-entries')).map((entry) => entry.note).reverse())
    .toEqual(expected);

test('a double tap in Clock my gang leaves out whoever was unticked', async ({ firm, week }) => {
  await week.at('07:30');
  const sue = await week.phoneOf(firm.supervisor);
  await tap(sue, 'Clock my gang');
  const will = sue.getByRole('checkbox', { name: /Will Work/ });
  await will.click();
  await button(sue, 'Clock in 1 person').dblclick({ delay: 60 });
  await expect(text(sue, 'Sent · the office has it')).toBeVisible();
  await expect(will).not.toBeChecked();
  await expect(button(sue, 'Clock in 0 people')).toBeDisabled();
  expect(await firm.admin.get('/clock-entries')).toMatchObject([{ user_id: firm.supervisor.id }]);
});

test('Clock my gang does not tick someone whom the office has put on another job', async ({ firm, week }) => {
  await week.at('07:30');
  const [elsewhere, start] = [await firm.addJob('Far Field'), week.instantOf('07:30')];
  await clockIn(firm.supervisor, firm.job, start);
  await clockIn(firm.office, elsewhere, start, { user_id: firm.worker.id, reason: 'Call-out' });
  await week.at('16:00');
  const sue = await week.phoneOf(firm.supervisor);
  await tap(sue, 'Clock my gang');
  await sue.getByRole('tab', { name: 'Out' }).click();
  await expect(sue.getByRole('checkbox', { name: /Will Work.*Far Field/ })).not.toBeChecked();
  await expect(button(sue, 'Clock out 1 person')).toBeVisible();
});

test('a note written before the supervisor’s clock-in goes on that shift', async ({ firm, week }) => {
  await week.at('07:20');
  await writeNote(await week.phoneOf(firm.worker), 'Gate code 1234');
  await week.at('07:30');
  await clockIn(firm.supervisor, firm.job, week.instantOf('07:30'), { user_id: firm.worker.id });
  await expectNotes(firm, ['Gate code 1234']);
});

test('a note written with no signal after a clock-out outlives the next shift’s', async ({ firm, week }) => {
  await week.at('07:30');
  const will = await week.phoneOf(firm.worker, { path: 'clock' });
  await tap(will, 'Clock in');
  await week.at('16:00');
  await will.context().setOffline(true);
  await tap(will, 'Clock out');
  await writeNote(will, 'Gate left locked');
  await expect(text(will, 'Gate left locked')).toBeVisible();

  await week.at('07:30', 1);
  await tap(will, 'Clock in');
  await writeNote(will, 'Boards came late');
  await will.context().setOffline(false);
  await expectNotes(firm, ['Gate left locked', 'Boards came late']);
});

test('a night worker’s note at 05:05 stays with the night just worked', async ({ firm, week }) => {
  await week.at('20:00');
  const will = await week.phoneOf(firm.worker, { path: 'clock' });
  await tap(will, 'Clock in');
  await week.at('05:00', 1);
  await tap(will, 'Clock out');
  await week.at('05:05', 1);
  await writeNote(will, 'Line handed back late');
  await week.at('20:00', 1);
  await tap(will, 'Clock in');
  await expectNotes(firm, ['Line handed back late', null]);
});

test('Hours opens with no signal in a new week', async ({ firm, week }) => {
  await week.at('16:00', 4);
  await workShift(firm.worker, firm.job, week.instantOf('08:00', 4), week.instantOf('16:00', 4));
  const will = await week.phoneOf(firm.worker, { path: 'hours' });
  await expect(text(will, '8:00 paid')).toBeVisible();
  await goTo(will, 'Clock');
  await expect(button(will, 'Clock in')).toBeVisible();
  await readyForOffline(will);
  await will.context().setOffline(true);

  await will.clock.setSystemTime(week.instantOf('07:30', 7));
  await will.reload();
  await tap(will, 'Clock in');
  await goTo(will, 'Hours');
  await expect(button(will, /Mill Lane.*07:30/)).toBeVisible();
});

test('after four days with no signal, My week shows a booked holiday', async ({ firm, week }) => {
  await firm.admin.post('/absences', {
    user_id: firm.worker.id,
    kind: 'holiday',
    from: week.dateOf(9),
    to: week.dateOf(10),
  });
  const will = await week.phoneOf(firm.worker);
  await expect(button(will, 'My week')).toBeVisible();
  await readyForOffline(will);
  await will.context().setOffline(true);
  await week.at('07:00', 4);
  await will.reload();
  await tap(will, 'My week');
  const day = (which) => will.getByRole('group', { name: dayName(week.dateOf(which), 'ddd D MMM') });
  await expect(day(8)).toContainText('Mill Lane');
  for (const off of [9, 10]) await expect(day(off)).toContainText('Holiday');
});
