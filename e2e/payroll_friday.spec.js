import { parse } from 'csv-parse/sync';
import { approve, emptyFirm, workShift } from '../api/test/support/firm.js';
import { labourOn } from '../api/test/support/hours.js';
import { chunks, pick, sum } from '../rules/basics/collections.js';
import { pounds } from '../rules/basics/money.js';
import { PAY_PRESETS } from '../rules/pay/presets.js';
import { button, choose, fill, goTo, tap, text } from './support/app.js';
import { downloaded } from './support/downloads.js';
import { expect, test } from './support/workingWeek.js';

const WIDE = { viewport: { width: 1280, height: 800 } };
const FINISHES = ['16:00', '18:00', '16:00', '16:00', '15:00'];

const TERMS = {
  hourly: { hourly_rate_pence: 2000 },
  day: { cis_status: 'registered', pay_basis: 'day', day_rate_pence: 18_000 },
  price: { cis_status: 'unregistered', pay_basis: 'price' },
};
const KINDS = [...Array(14).fill('hourly'), ...Array(10).fill('day'), ...Array(4).fill('price')];

/** Four gangs of seven work a week. The first person is off sick on Monday, and the last gang is rained off on Wednesday. */
const workAWeek = async (week) => {
  const { admin, addJob } = await emptyFirm(week.server);
  await admin.put('/pay-rules', {
    ...pick(PAY_PRESETS.week39, ['days', 'week']),
    standard_break: { after_minutes: 360, minutes: 30 },
  });
  await admin.put('/payroll-package', { payroll_package: 'brightpay' });
  const people = [];
  for (const [index, kind] of KINDS.entries())
    people.push(
      await admin.post('/users', {
        name: `Worker ${100 + index}`,
        role: index % 7 ? 'worker' : 'supervisor',
        payroll_number: String(100 + index),
        ...TERMS[kind],
      }),
    );

  const gangs = [];
  for (const [index, members] of chunks(people, 7).entries()) {
    const gang = await admin.post('/gangs', {
      name: `Gang ${index + 1}`,
      supervisor_id: members[0].id,
      member_ids: members.map(({ id }) => id),
    });
    gangs.push({ ...gang, members, job: await addJob(`Site ${index + 1}`, gang) });
  }
  const oneDay = (day) => ({ from: week.dateOf(day), to: week.dateOf(day) });
  await admin.post('/absences', { user_id: people[0].id, kind: 'sick', ...oneDay(0) });
  await admin.post('/absences', { gang_id: gangs[3].id, kind: 'weather', ...oneDay(2) });
  await admin.post('/extras/several', {
    user_ids: gangs[1].members.map(({ id }) => id),
    date: week.dateOf(1),
    description: 'Lodging',
    amount_pence: 4500,
  });
  await admin.post('/extras/several', {
    user_ids: people.slice(24).map(({ id }) => id),
    date: week.dateOf(4),
    description: 'Price work',
    amount_pence: 90_000,
  });

  await week.at('16:00', 4);
  for (const [day, finish] of FINISHES.entries())
    for (const gang of gangs.filter((each) => day !== 2 || each !== gangs[3]))
      for (const { id } of gang.members.filter((each) => day || each !== people[0]))
        await workShift(admin, gang.job, week.instantOf('07:30', day), week.instantOf(finish, day), { user_id: id });
  return admin;
};

test('a firm of 28 goes from a clean week to its payroll file and CIS payments in eight taps', async ({ week }) => {
  const admin = await workAWeek(week);
  const page = await week.phoneOf(admin, WIDE);

  await tap(page, /timesheet entries pending/);
  await tap(page, 'Approve all 132 clean entries');
  await expect(text(page, '132 entries approved')).toBeVisible();
  await tap(page, 'Pay run');
  await expect(text(page, /before tax/)).toBeVisible();
  await tap(page, 'Make pay run');
  await tap(page, 'Yes, make it');
  const file = parse(await downloaded(page, button(page, 'BrightPay file')), { bom: true, columns: true });
  await tap(page, 'Record CIS payments');
  await tap(page, 'Save');
  await expect(text(page, '14 CIS payments recorded')).toBeVisible();

  // Each day loses the 30-minute standard break: 39 basic hours, and 2 at time and a half on Tuesday.
  const fullWeek = 39 * 20 + 2 * 30;
  const employees = 14 * fullWeek - 8 * 20 + 7 * 45;
  const [dayRate, priceWork] = [(10 * 5 - 3) * 180, 4 * 900];
  const deducted = dayRate * 0.2 + priceWork * 0.3;

  const asBrightPayWould = (row) =>
    row['Rate per hour'] * (Number(row['Number of normal hours']) + 1.5 * row['Number of time and a half hours']) +
    Number(row.Amount);
  expect([file.length, sum(file, asBrightPayWould)]).toEqual([14, employees]);
  await expect(
    page.getByRole('group', { name: `BrightPay will work out, 14 employees, ${pounds(employees * 100)}` }),
  ).toBeVisible();
  expect(await admin.get('/pay-runs')).toMatchObject([
    { number: 1, pay_pence: (employees + dayRate + priceWork) * 100 },
  ]);
  const { totals } = await admin.get(`/cis/summary?date=${week.dateOf(4)}`);
  expect(totals).toMatchObject({ gross_pence: (dayRate + priceWork) * 100, deduction_pence: deducted * 100 });
});

test('a run is made only for the sum that was confirmed, and the worker sees where their pay has got to', async ({
  firm,
  week,
}) => {
  await week.at('17:00', 1);
  const workDay = (day) => workShift(firm.worker, firm.job, week.instantOf('08:00', day), week.instantOf('16:00', day));
  await approve(firm.supervisor, await workDay(0));
  const late = await workDay(1);
  const will = await week.phoneOf(firm.worker, { path: 'hours' });
  const line = (name) => will.getByRole('group', { name, exact: typeof name === 'string' });
  await expect(line('Approved, in the next run, £160.00')).toBeVisible();
  await expect(line('Waiting to be checked, £160.00')).toBeVisible();

  const office = await week.phoneOf(firm.office, { path: 'menu/new-pay-run' });
  await expect(button(office, /Will Work · week of.*1 not approved/)).toBeVisible();
  await tap(office, 'Make pay run');
  await expect(text(office, /^£160.00 up to/)).toBeVisible();
  await approve(firm.supervisor, late);
  await tap(office, 'Yes, make it');
  await expect(text(office, /^£320.00 up to/)).toBeVisible();
  expect(await firm.office.get('/pay-runs')).toEqual([]);
  await tap(office, 'Yes, make it');
  await expect(line(/^Run 1 · \d+ \w+, £320.00/)).toBeVisible();

  await button(will, /Mill Lane.*Approved/)
    .first()
    .click();
  await tap(will, 'Query this');
  await choose(will, 'I finished later');
  await tap(will, 'Send my question');
  // Only an admin can change approved hours, so the question goes to one.
  const admin = await week.phoneOf(firm.admin, { path: 'hours' });
  await tap(admin, /^Will Work · .*Mill Lane/);
  await tap(admin, 'Answer');
  await choose(admin, 'It is right as it stands');
  await tap(admin, 'Send the answer');
  await goTo(will, 'Home');
  await expect(button(will, /^Answered.*It is right as it stands/)).toBeVisible();
});

test('an admin chooses how the firm pays, sees what it moves, and is stopped by a mistyped finish', async ({
  firm,
  week,
}) => {
  await week.at('17:00', 2);
  const entry = await approve(
    firm.supervisor,
    await workShift(firm.worker, firm.job, week.instantOf('07:30'), week.instantOf('17:30')),
  );
  const page = await week.phoneOf(firm.admin);
  await tap(page, /^How do you pay/);
  const sample = page.getByRole('group', { name: 'Sample week' }).getByRole('group', { name: /^Before tax/ });
  await expect(sample).toContainText('£1,070.00');
  await choose(page, '39-hour week');
  await expect(sample).toContainText('£1,235.00');
  await tap(page, 'Save');
  await expect(text(page, /for 1 person: £20.00 more/)).toBeVisible();
  await tap(page, 'Yes, go ahead');
  await expect.poll(() => labourOn(firm.admin, firm.job)).toBe(22_000);
  await expect(button(page, /^How do you pay/)).toHaveCount(0);

  const form = await week.phoneOf(firm.admin, { path: `hours/entry-form?id=${entry.id}` });
  await fill(form, 'Finish', '3');
  await choose(form, 'Break not taken off');
  await tap(form, 'Save');
  await expect(text(form, /Will be: 07:30 – 03:00 next day · 19:30/)).toBeVisible();
  await tap(form, 'Cancel');
  expect(await labourOn(firm.admin, firm.job)).toBe(22_000);
});
