import { CIS_OPTIONS } from '../app/src/scenes/Workforce/cisOptions.js';
import { dayName } from '../rules/basics/dayNames.js';
import { addDays, today } from '../rules/basics/time.js';
import { button, field, fill, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const dayButton = (date) => new RegExp(`^${dayName(date, 'dddd D MMMM YYYY')}`);
const inFull = (date) => dayName(date, 'ddd D MMM YYYY');
const thisMonth = (day) => `${today().slice(0, 8)}${day}`;

const openCost = async (firm, open) => {
  const path = `/jobs/${firm.job.id}/costs`;
  const cost = await firm.office.post(path, { kind: 'hire', description: 'Hoist', amount_pence: 100, date: today() });
  const page = await open(firm.office, { path: `jobs/job?id=${firm.job.id}&tab=costs` });
  await tap(page, /Hoist/);
  await expect(field(page, 'Description')).toHaveValue('Hoist');
  return { page, cost, costs: () => firm.office.get(path) };
};

test('a date is picked from a calendar, which is fetched only then', async ({ firm, open }) => {
  const { page, costs } = await openCost(firm, open);
  const fetched = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map((entry) => entry.name)
        .join(),
    );
  expect(await fetched()).not.toContain('MonthCalendar');
  const endOfLastMonth = addDays(thisMonth('01'), -1);
  await tap(page, 'Date: calendar');
  await tap(page, 'Previous month');
  await tap(page, dayButton(endOfLastMonth));
  expect(await fetched()).toContain('MonthCalendar');
  await expect(field(page, 'Date')).toHaveValue(inFull(endOfLastMonth));
  await tap(page, 'Save');
  await expect.poll(costs).toMatchObject([{ date: endOfLastMonth }]);
});

test('a range is two taps, and a tap before its start begins again', async ({ firm, open }) => {
  const page = await open(firm.office, { path: 'menu/reports' });
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await tap(page, 'First day: calendar');
  for (const day of ['12', '10', '14']) await tap(page, dayButton(thisMonth(day)));
  await expect(field(page, 'First day')).toHaveValue(inFull(thisMonth('10')));
  await expect(field(page, 'Last day')).toHaveValue(inFull(thisMonth('14')));
  await expect(page.getByRole('group', { name: 'Calendar' })).toHaveCount(0);
});

test('removing an edited record does not ask about saving it', async ({ firm, open }) => {
  const { page, costs } = await openCost(firm, open);
  await fill(page, 'Description', 'Changed my mind');
  await tap(page, 'Remove cost');
  await tap(page, 'Remove');
  await expect(button(page, 'Add a cost')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await costs()).toEqual([]);
});

test('a record that a colleague removes says so, and keeps what was typed', async ({ firm, open }) => {
  const { page, cost } = await openCost(firm, open);
  await fill(page, 'Description', 'Hoist, second week');
  await firm.admin.delete(`/costs/${cost.id}`);
  await expect(text(page, 'This has been removed')).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('Hoist, second week');
  await page.reload();
  await expect(text(page, 'There is nothing left to edit.')).toBeVisible();
});

test('a field that is hidden again is not sent', async ({ firm, open }) => {
  const page = await open(firm.admin, { path: `menu/person-form?id=${firm.worker.id}` });
  await page.getByRole('radio', { name: CIS_OPTIONS.at(-1).label }).click();
  await fill(page, 'UTR', 'not a UTR');
  await page.getByRole('radio', { name: CIS_OPTIONS[0].label }).click();
  await fill(page, 'Phone', '07700 900123');
  await tap(page, 'Save');
  await expect
    .poll(() => firm.admin.get(`/users/${firm.worker.id}`))
    .toMatchObject({ phone: '07700 900123', utr: null });
});

test('a picker searches as the server does, and tells namesakes apart', async ({ firm, open }) => {
  for (const size of ['M', 'XL'])
    await firm.office.post('/equipment/items', { name: 'Harness', category: 'ppe', size });
  await firm.admin.post('/users', { name: 'Łukasz O’Brien', role: 'worker' });
  const page = await open(firm.office, { path: 'menu/issue-form' });
  await tap(page, /^Worker: /);
  await fill(page, 'Search', "o'brien lukasz");
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  await page.getByRole('radio', { name: /Łukasz/ }).click();
  await tap(page, /^Item: /);
  await page.getByRole('radio', { name: /XL/ }).click();
  await expect(button(page, /^Item: Harness \(.*XL\)$/)).toBeVisible();
});

test('a new search starts at the top of the list', async ({ firm, open }) => {
  for (let number = 1; number <= 40; number += 1) await firm.addJob(`${number} Elm Road`);
  const page = await open(firm.office, { path: 'jobs' });
  await text(page, '40 Elm Road').hover();
  await page.mouse.wheel(0, 1500);
  await expect(text(page, '40 Elm Road')).not.toBeInViewport();
  await fill(page, 'Search site or client', 'elm');
  await expect(text(page, '40 Elm Road')).toBeInViewport();
});

test('a missed shift on a day to come blames the date, not the start', async ({ firm, open }) => {
  const page = await open(firm.worker, { path: 'clock/missed-shift' });
  await fill(page, 'Date', addDays(today(), 14));
  await fill(page, 'Start', '8');
  await fill(page, 'Finish', '16');
  await tap(page, 'Send for approval');
  await expect(text(page, 'Check “Date”.')).toBeVisible();
});
