import { clockIn, workShift } from '../api/test/support/firm.js';
import { addSecondGang } from '../api/test/support/hours.js';
import { button, choose, openTab, readyForOffline, tap, text } from './support/app.js';
import { expect, test } from './support/workingWeek.js';

const [TUE, WED, THU, FRI, SAT] = [1, 2, 3, 4, 5];
const SENT = 'Sent · the office has it';

const days = (week, from, to = from) => ({ from: week.dateOf(from), to: week.dateOf(to) });
const tickOf = (page, name) => page.getByRole('checkbox', { name });

const openGangClock = async (week, supervisor) => {
  const page = await week.phoneOf(supervisor, { path: 'clock' });
  await tap(page, 'Clock my gang');
  return page;
};

const lendWill = (firm, other, dates) =>
  firm.admin.post('/loans', { user_id: firm.worker.id, gang_id: other.gang.id, ...dates });

test('someone on holiday is not ticked on a booked Saturday', async ({ firm, week }) => {
  await firm.admin.post(`/jobs/${firm.job.id}/assignments`, { gang_id: firm.gang.id, ...days(week, SAT) });
  await firm.admin.post('/absences', { user_id: firm.worker.id, kind: 'holiday', ...days(week, THU, SAT) });
  await week.at('07:30', SAT);
  const sue = await openGangClock(week, firm.supervisor);
  await expect(tickOf(sue, /Will Work.*Holiday/)).not.toBeChecked();
  await expect(button(sue, 'Clock in 1 person')).toBeEnabled();
});

test('someone who is unticked stays so all day, and is ticked again the next', async ({ firm, week }) => {
  await week.at('07:30');
  const sue = await openGangClock(week, firm.supervisor);
  await tickOf(sue, /Will Work/).click();
  await tap(sue, 'Clock in 1 person');
  await week.at('16:00');
  await openTab(sue, 'Out');
  await tap(sue, 'Clock out 1 person');
  await openTab(sue, 'In');
  await expect(tickOf(sue, /Will Work/)).not.toBeChecked();
  await week.at('07:30', TUE);
  await sue.clock.fastForward('01:00');
  await expect(tickOf(sue, /Will Work/)).toBeChecked();
});

test('a night with no start time is clocked out together next morning, with no signal', async ({ firm, week }) => {
  await week.at('20:00');
  const sue = await openGangClock(week, firm.supervisor);
  await tap(sue, 'Clock in 2 people');
  await expect(text(sue, SENT)).toBeVisible();
  await readyForOffline(sue);
  await sue.context().setOffline(true);
  await week.at('05:30', TUE);
  await sue.reload();
  await openTab(sue, 'Out');
  await choose(sue, '30');
  await tap(sue, 'Clock out 2 people');
  await sue.context().setOffline(false);
  const night = { work_date: week.monday, minutes: 540, break_minutes: 30 };
  await expect.poll(() => firm.admin.get('/clock-entries')).toMatchObject([night, night]);
});

test('the gang’s break reaches someone who left an unbooked night just before', async ({ firm, week }) => {
  await week.at('05:30', TUE);
  await clockIn(firm.supervisor, firm.job, week.instantOf('20:00'));
  await workShift(firm.worker, firm.job, week.instantOf('20:00'), week.instantOf('05:25', TUE));
  const sue = await openGangClock(week, firm.supervisor);
  await openTab(sue, 'Out');
  await choose(sue, '30');
  await expect(tickOf(sue, /Will Work.*Finished at 05:25/)).toBeChecked();
});

test('someone on holiday for a night is not ticked after midnight', async ({ firm, week }) => {
  const [standing] = await firm.admin.get(`/jobs/${firm.job.id}/assignments`);
  await firm.admin.delete(`/assignments/${standing.id}`);
  const nights = { gang_id: firm.gang.id, ...days(week, 0, FRI), start_time: '23:45' };
  await firm.admin.post(`/jobs/${firm.job.id}/assignments`, nights);
  await firm.admin.post('/absences', { user_id: firm.worker.id, kind: 'holiday', ...days(week, 0) });
  await week.at('00:05', TUE);
  const sue = await openGangClock(week, firm.supervisor);
  await expect(tickOf(sue, /Will Work/)).not.toBeChecked();
});

test('a tap made with no signal stands when the loan is cancelled later that day', async ({ firm, week }) => {
  const other = await addSecondGang(firm);
  const loan = await lendWill(firm, other, days(week, 0, WED));
  await week.at('07:30');
  const bea = await openGangClock(week, other.supervisor);
  await expect(button(bea, 'Clock in 3 people')).toBeVisible();
  await bea.context().setOffline(true);
  await tap(bea, 'Clock in 3 people');
  await week.at('12:00');
  await firm.supervisor.delete(`/loans/${loan.id}`);
  await bea.context().setOffline(false);
  await expect.poll(() => firm.admin.get('/clock-entries')).toHaveLength(3);
});

test('whoever is still clocked in can be clocked out, after a loan is cancelled or they leave', async ({
  firm,
  week,
}) => {
  const other = await addSecondGang(firm);
  const loan = await lendWill(firm, other, days(week, 0, WED));
  await week.at('07:30');
  const [sue, bea] = [await openGangClock(week, firm.supervisor), await openGangClock(week, other.supervisor)];
  await expect(text(sue, 'Lent to Gang B')).toBeVisible();
  await tap(bea, 'Clock in 3 people');
  await week.at('12:00');
  await firm.supervisor.delete(`/loans/${loan.id}`);
  await firm.admin.patch(`/users/${other.worker.id}`, { active: false });
  await week.at('16:00');
  await bea.reload();
  await openTab(bea, 'Out');
  await expect(tickOf(bea, /Will Work/)).toBeChecked();
  await tap(bea, 'Clock out 3 people');
  await expect.poll(() => firm.admin.get('/clock-entries?status=submitted')).toHaveLength(3);
});

test('a disbanded gang is clocked out, and then leaves Clock my gang', async ({ firm, week }) => {
  await week.at('07:30');
  const sue = await openGangClock(week, firm.supervisor);
  await tap(sue, 'Clock in 2 people');
  await week.at('16:00');
  await firm.admin.delete(`/gangs/${firm.gang.id}`);
  await sue.reload();
  await openTab(sue, 'Out');
  await tap(sue, 'Clock out 2 people');
  await expect(text(sue, 'No gang to clock')).toBeVisible();
});
