import { anEmail } from '../api/test/support/firm.js';
import { button, fill, goTo, pickOption, signInThroughScreen, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const startCompany = async (page, server) => {
  await page.goto(server.url);
  await signInThroughScreen(page, server, ` ${anEmail('New').toUpperCase()} `);
  await fill(page, 'Company name', 'Ridge Scaffolding');
  await fill(page, 'Your name', 'Robin Ridge');
  await tap(page, 'Create company');
};

test('Acceptance check 1: First sign-in', async ({ page, server }) => {
  await startCompany(page, server);
  await expect(page.getByRole('heading', { name: 'Hello, Robin' })).toBeVisible();
  await expect(text(page, 'No jobs yet')).toBeVisible();
  await expect(button(page, 'Add your first lead')).toBeVisible();
});

test('a newcomer gets from a new email to an approved timesheet, and bad input loses nothing', async ({
  page,
  server,
}) => {
  const email = anEmail('kit');
  await startCompany(page, server);

  await tap(page, /^Add people/);
  await fill(page, 'Name', 'Kit Lowe');
  await fill(page, 'Email', email);
  await fill(page, 'Hourly rate', '18,50');
  await tap(page, 'Save');
  await expect(text(page, /A comma before the pence is unclear/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Hourly rate' })).toHaveValue('18,50');
  await fill(page, 'Hourly rate', '£18.50');
  await tap(page, 'Save');

  await tap(page, /^Form a gang/);
  await fill(page, 'Gang name', 'Gang A');
  await pickOption(page, 'Supervisor', 'Robin Ridge');
  await tap(page, /^Members/);
  await page.getByRole('checkbox', { name: 'Kit Lowe' }).click();
  await tap(page, 'Done');
  await tap(page, 'Save');

  await tap(page, /^Add a job/);
  await fill(page, 'Client', 'Harbour Homes');
  await fill(page, 'Site address', 'Mill Lane, Leeds');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Mill Lane' })).toBeVisible();
  await tap(page, 'Back');
  await tap(page, /^Assign the gang/);
  await tap(page.getByRole('dialog', { name: 'Which job?' }), /^Mill Lane/);
  await pickOption(page, 'Gang', 'Gang A');
  await fill(page, 'First day', '1/1/26');
  await tap(page, 'Save');
  await expect(button(page, 'Clock in')).toBeVisible();

  await tap(page, 'Clock my gang');
  await tap(page, 'Clock in 2 people');
  await expect(text(page, 'Sent · the office has it')).toBeVisible();
  await page.getByRole('tab', { name: 'Out' }).click();
  await page.getByRole('checkbox', { name: /Robin/ }).click();

  await tap(page, 'Clock out 1 person');

  await goTo(page, 'Hours');
  await tap(page, 'Approve 1 clean entry');
  await expect(text(page, '1 entry approved')).toBeVisible();

  await goTo(page, 'Menu');
  await tap(page, 'Sign out');
  await signInThroughScreen(page, server, email);
  await goTo(page, 'Hours');
  await expect(button(page, /Mill Lane.*Approved/)).toBeVisible();
});

test('the demo’s printed link signs in once', async ({ page, browser, install }) => {
  const storage = await install();
  const demo = await storage.start({}, { args: ['demo', storage.env.DATA_DIR] });
  const [, link] = await demo.printed(/worker\s+(\S+)\n/);
  await page.goto(link);
  await expect(page.getByRole('heading', { name: 'Hello, Tom' })).toBeVisible();
  const second = await browser.newPage();
  await second.goto(link);
  await expect(text(second, /no longer works/)).toBeVisible();
  await second.close();
});
