import { approvedDay, FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY, workDay } from '../api/test/support/hours.js';
import { button, choose, fill, goTo, openFromMenu, openTab, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { tickedIn } from './support/forms/steps.js';

const group = (page, name) => page.getByRole('group', { name, exact: typeof name === 'string' });

const fillLine = async (page, number, [description, qty, price]) => {
  const line = group(page, `Line ${number}`);
  await fill(line, 'Description', description);
  await fill(line, 'Quantity', qty);
  await fill(line, 'Unit price', price);
};

test('Acceptance check 2: Quote acceptance', async ({ firm, open }) => {
  const page = await open(firm.office, { path: 'jobs' });
  await tap(page, 'New job');
  await fill(page, 'Client', 'Pennine Build');
  await fill(page, 'Site address', 'Quay Street, Hull');
  await tap(page, 'Save');
  await expect(text(page, /^Lead$/)).toBeVisible();

  await openTab(page, 'Quotes');
  await tap(page, 'Add a quote');
  await fillLine(page, 1, ['Tower', '0', '£150']);
  await tap(page, 'Add a line');
  await fillLine(page, 2, ['Typed by mistake', '1', '9']);
  await tap(page, 'Add a line');
  await fillLine(page, 3, ['Loading bay', '1', '300']);
  await tap(page, 'Remove line 2');
  await tap(page, 'Save');
  await expect(group(page, 'Line 1').getByRole('alert')).toHaveText('Use more than 0.');
  await fill(group(page, 'Line 1'), 'Quantity', '2');
  await tap(page, 'Save');

  await tap(page, 'Mark accepted');
  await tap(page, 'Accept');
  await expect(group(page, 'Quote 1')).toContainText('Accepted');
  await expect(group(page, 'Total, £600.00')).toBeVisible();
  await expect(text(page, /^Won$/)).toBeVisible();
  await expect(text(page, 'Agreed value £600.00')).toBeVisible();

  await tap(page, 'Revise');
  await fill(group(page, 'Line 2'), 'Unit price', '450');
  await tap(page, 'Save');
  await expect(group(page, 'Quote 2')).toContainText('£750.00');
  await expect(button(page, 'Mark accepted')).toHaveCount(0);
});

test('Acceptance check 7: Profitability', async ({ firm, open }) => {
  for (const date of [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY]) await approvedDay(firm, date);
  await firm.addJob('Quay Street, Hull');
  const page = await open(firm.office, { path: `jobs/job?id=${firm.job.id}&tab=costs` });
  await expect(group(page, 'Margin, —')).toBeVisible();
  await tap(page, 'Edit');
  await fill(page, 'Agreed value (optional)', '£10,000');
  await tap(page, 'Save');
  await tap(page, 'Add a cost');
  await fill(page, 'Description', 'Goods hoist');
  await fill(page, 'Amount', '100');
  await tap(page, 'Save');
  await tap(page, /Goods hoist/);
  await fill(page, 'Amount', '1,000');
  await tap(page, 'Save');
  await expect(group(page, 'Labour, 40:00 hours approved, £800.00')).toBeVisible();
  await expect(group(page, 'Profit, £8,200.00')).toBeVisible();
  await expect(group(page, 'Margin, 82%')).toBeVisible();

  await openFromMenu(page, 'Reports');
  await expect(button(page, /J-000/)).toHaveText([/Mill Lane.*£8,200.00\s*82%/, /Quay Street.*—/]);
  await choose(page, 'Choose dates');
  await fill(page, 'First day', '7/2/25');
  await fill(page, 'Last day', '28 Feb 2025');
  await tap(page, 'Show jobs');
  await expect(button(page, /J-000/)).toHaveText([/Mill Lane.*£8,200.00\s*82%/]);
});

test('approving hours in one browser changes the profit shown in another', async ({ firm, open }) => {
  await firm.office.patch(`/jobs/${firm.job.id}`, { agreed_value_pence: 100_000 });
  const entry = await workDay(firm.worker, firm.job);
  const office = await open(firm.office, { path: `jobs/job?id=${firm.job.id}&tab=costs` });
  await expect(group(office, 'Profit, £1,000.00')).toBeVisible();
  await expect(text(office, '8:00 hours not yet approved')).toBeVisible();

  const supervisor = await open(firm.supervisor, { path: `jobs/job?id=${firm.job.id}&tab=costs` });
  await expect(supervisor.getByRole('tab')).toHaveText(['Overview', 'Gang', 'Logs']);
  await expect(text(supervisor, 'Harbour Homes')).toBeVisible();
  await expect(text(supervisor, '£')).toHaveCount(0);
  await supervisor.goto(`${firm.supervisor.url}/app/hours/entry?id=${entry.id}`);
  await tap(supervisor, 'Approve');

  await expect(group(office, 'Profit, £840.00')).toBeVisible();
  await expect(text(office, 'not yet approved')).toHaveCount(0);
});

test('a job is moved on and back, archived, restored and deleted', async ({ firm, open }) => {
  await firm.addJob('Quay Street, Hull');
  const page = await open(firm.office, { path: `jobs/job?id=${firm.job.id}` });
  await tap(page, 'Mark quoted');
  await tap(page, 'Mark won');
  await expect(button(page, 'Mark in progress')).toBeVisible();
  await expect(button(page, 'Mark lost')).toHaveCount(0);
  await tap(page, 'Archive job');
  await tap(page, 'Archive');
  await expect(button(page, /J-000/)).toHaveText([/Quay Street/]);

  await choose(page, 'Archived');
  await tap(page, /Mill Lane/);
  await tap(page, 'Restore job');
  await tap(page, 'Move back');
  await choose(page.getByRole('dialog'), 'Lead');
  await fill(page, 'Reason (optional)', 'Wrong job');
  await tap(page, 'Move the job');
  await expect(text(page, 'Won to lead · Olive Office · Wrong job')).toBeVisible();
  await tap(page, 'Delete job');
  await tap(page, 'Delete');
  await expect(text(page, 'Job deleted')).toBeVisible();
  await goTo(page, 'Jobs');
  await choose(page, 'Lead');
  await expect(button(page, /J-000/)).toHaveText([/Quay Street/]);
});

test('closing the question about the agreed value leaves the quote as it was', async ({ firm, open }) => {
  const { office, job } = firm;
  await office.patch(`/jobs/${job.id}`, { agreed_value_pence: 60_000 });
  await office.post(`/jobs/${job.id}/quotes`, { lines: [{ description: 'Erect', qty: 1, unit_pence: 70_000 }] });
  const page = await open(office, { path: `jobs/job?id=${job.id}&tab=quotes` });
  await tap(page, 'Mark accepted');
  await tap(page, 'Accept');
  await tap(page.getByRole('dialog', { name: 'Update the agreed value?' }), 'Close');
  await tap(page, 'Mark sent');
  await expect(group(page, 'Quote 1')).toContainText('Sent');
  await tap(page, 'Mark accepted');
  await tap(page, 'Accept');
  await tap(page, 'Keep £600.00');
  await expect(group(page, 'Quote 1')).toContainText('Accepted');
});

test('a quote’s or a gang’s form does not save over a change that lands as it saves', async ({ firm, open }) => {
  const { admin, office, job, gang } = firm;
  const line = { description: 'Erect', qty: 1, unit_pence: 70_000 };
  const quote = await office.post(`/jobs/${job.id}/quotes`, { lines: [line] });
  const page = await open(office, { path: `jobs/quote-form?jobId=${job.id}&id=${quote.id}` });
  const saveJustAfter = async (method, path, theirs) => {
    await page.route(`**${path}*`, (route) => admin[method](path, theirs).then(() => route.continue()), { times: 1 });
    await tap(page, 'Save');
    await tap(page, 'Use theirs');
  };
  await fill(page, 'Quantity', '2');
  await saveJustAfter('put', `/quotes/${quote.id}`, { lines: [{ ...line, qty: 3 }] });
  expect(await office.get(`/jobs/${job.id}/quotes`)).toMatchObject([{ total_pence: 210_000 }]);

  await page.goto(`${office.url}/app/menu/gang-form?id=${gang.id}`);
  await tickedIn('Olive Office')(page, 'Members');
  await saveJustAfter('patch', `/gangs/${gang.id}`, { member_ids: [] });
  expect(await office.get('/gangs')).toMatchObject([{ member_ids: [] }]);
});
