import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { anEmail } from '../api/test/support/firm.js';
import { csvOf, JOBS, STAFF, workbookOf } from '../api/test/support/sheets.js';
import { button, choose, fill, goTo, openFromMenu, pickOption, signInThroughScreen, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const chooseFile = async (page, name, content) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose a file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
};

const FINISHED_JOB = ['0309', 'Calder Build', 'Old Hall', 'HX7 6AA', 'Invoiced', '£900', '01/06/2026'];

const tick = (page, name) => page.getByRole('checkbox', { name }).click();

// Screens behind this one stay in the page.
const expectAccessible = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .exclude('[aria-hidden="true"]')
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations.map((violation) => violation.id)).toEqual([]);
};

test('a new owner gets to a gang that can clock in, typing no person or job', async ({ page, server, open }) => {
  const workersEmail = anEmail('zoe');
  await page.goto(server.url);
  await signInThroughScreen(page, server, anEmail('owner'));
  await fill(page, 'Company name', 'Ridge Scaffolding');
  await tap(page, 'Create company');
  await expect(text(page, 'Fill this in.')).toBeVisible();
  await fill(page, 'Your name', 'Robin Ridge');
  await tap(page, 'Create company');

  await tap(page, 'Import people');
  await chooseFile(page, 'staff.csv', csvOf(STAFF).replace('zoe@example.com', workersEmail));
  await expect(text(page, '6 to add')).toBeVisible();
  await tick(page, /^Email invites/);
  await tap(page, 'Import 6 people');
  await server.printed(new RegExp(`Invite for ${workersEmail}`));
  await tap(page, 'Done');

  await tap(page, 'Import jobs');
  await chooseFile(page, 'jobs.xlsx', workbookOf({ Jobs: [JOBS[0], FINISHED_JOB, ...JOBS.slice(1)] }));
  await tap(page, 'Import 4 jobs');
  await expect(text(page, '4 jobs added, 0 changed and 0 left alone.')).toBeVisible();
  await tap(page, 'Done');

  await tap(page, /^Assign the gang/);
  const jobs = page.getByRole('dialog', { name: 'Which job?' });
  await expect(button(jobs, /Calder Build|D’Arcy/)).toHaveCount(3);
  await tap(jobs, /^Weir House, Block 2/);
  await pickOption(page, 'Gang', 'North');
  await fill(page, 'First day', 'today');
  await tap(page, 'Save');
  await expect(button(page, 'Import people')).toBeHidden();

  const phone = await open(await server.signIn(workersEmail));
  await expect(text(phone, /Block 2/).first()).toBeVisible();
  await tap(phone, 'Clock in');
  await expect(text(phone, 'Sent · the office has it')).toBeVisible();
});

test('pasted rows are matched by hand, a problem is left out, and a lost reply doubles nothing', async ({
  firm,
  open,
}) => {
  const page = await open(firm.admin);
  await openFromMenu(page, 'Workforce');
  await tap(page, 'Import from a spreadsheet');
  await fill(
    page,
    'Or paste rows',
    'Lad\tRole\tRate\tContact\nKit Lowe\tOffice\t18\nJo Bell\tWorker\t18,50\nWill Work\tErector\t21\tw@example.com',
  );
  await tap(page, 'Check these rows');
  await expect(text(page, /No column is matched to “Name”/)).toBeVisible();
  await tap(page, /^2 columns matched/);
  await tap(page, /^Lad/);
  await choose(page, /^Name$/);
  await tap(page, /^Contact/);
  await choose(page, /^Email$/);
  await tap(page, 'Done');
  await tick(page, /^These are workers/);
  await expect(text(page, /The Will Work in Putlog has another email/)).toBeVisible();
  await choose(page, 'Same person');
  await expect(text(page, '1 to add · 1 to change · 1 with a problem')).toBeVisible();
  await expect(text(page, /Rate “18,50”: A comma before the pence is unclear/)).toBeVisible();
  await expect(text(page, /£20.00 an hour → £21.00 an hour, from today/)).toBeVisible();
  await expectAccessible(page);

  await tick(page, 'Leave out 1 row with a problem');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(/\/imports\/people$/, loseReply, { times: 1 });
  for (const outcome of ['Not confirmed yet', '1 person added, 1 changed and 0 left alone.']) {
    await tap(page, 'Import 2 people');
    await expect(text(page, /Kit Lowe, office: no email/)).toBeVisible();
    await tap(page, 'Import');
    await expect(text(page, outcome)).toBeVisible();
  }
  await tap(page, 'Done');
  await expect(button(page, /^Kit Lowe/)).toHaveCount(1);
});

test('the office fills in the template, and is shown a preview again once it has gone stale', async ({
  firm,
  open,
}) => {
  const page = await open(firm.office);
  await goTo(page, 'Jobs');
  await tap(page, 'Import');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Get an empty template')]);
  const template = await readFile(await download.path(), 'utf8');
  await chooseFile(page, 'jobs.csv', template);
  await expect(text(page, /no rows under them/)).toBeVisible();
  await tap(page, 'Choose something else');

  await chooseFile(page, 'jobs.csv', `${template}77,Calder Build,9 Chapel Row,,,900,`);
  await expect(text(page, '1 to add')).toBeVisible();
  await firm.addJob('9 Chapel Row', null, { ref: '77' });
  await tap(page, 'Import 1 job');
  await expect(text(page, /changed these records since the preview/)).toBeVisible();
  await expect(text(page, '1 to change')).toBeVisible();
  await tap(page, 'Import 1 job');
  await expect(text(page, '0 jobs added, 1 changed and 0 left alone.')).toBeVisible();
});
