import { readFile } from 'node:fs/promises';
import { addVan, inDays, PDF } from '../api/test/support/fleet.js';
import { button, fill, openFromMenu, openTab, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const [AMBER, RED] = ['rgb(254, 243, 199)', 'rgb(253, 232, 232)'];

const badge = (page, words) => text(page, words).and(page.locator(':not([role="alert"] *)')).locator('..');

const notice = (page) => page.getByRole('alert').filter({ hasText: 'renewing' });

const chooseFile = async (page, label, name, buffer) => {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, label);
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
};

test('Acceptance check 10: MOT warning', async ({ firm, open }) => {
  const page = await open(firm.office);
  await openFromMenu(page, 'Vehicles');
  await tap(page, 'Add your first vehicle');
  await fill(page, 'Registration', 'ab12 cde');
  await fill(page, 'Make and model', 'Ford Transit');
  await fill(page, 'MOT expiry (optional)', inDays(20).split('-').reverse().join('/'));
  await tap(page, 'Save');

  await expect(button(page, /^AB12 CDE Ford Transit MOT expires in 20 days Insurance unknown/)).toBeVisible();
  await expect(badge(page, 'MOT expires in 20 days')).toHaveCSS('background-color', AMBER);

  await addVan(firm.admin, { reg: 'XY70 ZZZ', mot_expiry: inDays(-1) });
  await expect(badge(page, /^MOT expired/)).toHaveCSS('background-color', RED);
});

test('an uploaded certificate renews the badge and opens again, and work is logged', async ({ firm, open }) => {
  const van = await addVan(firm.office, { mot_expiry: inDays(40) });
  const page = await open(firm.office, { path: `menu/vehicle?id=${van.id}` });
  await openTab(page, 'Documents');
  await tap(page, 'Add a document');
  await fill(page, 'Expiry (optional)', '1/3/2090');
  await chooseFile(page, 'Choose a file', 'huge.pdf', Buffer.alloc(15 * 1024 * 1024 + 1));
  await expect(text(page, 'That document is larger than 15 MB.')).toBeVisible();
  await chooseFile(page, /^(huge.pdf|Choose a file)$/, 'empty.pdf', Buffer.alloc(0));
  await expect(text(page, 'That document is an empty file.')).toBeVisible();
  await tap(page, 'Save');
  await expect(text(page, 'Check “File”.')).toBeVisible();
  await expect(text(page, 'That document is an empty file.')).toBeVisible();
  await chooseFile(page, 'empty.pdf', 'notes.pdf', Buffer.from('Not a PDF at all'));
  await tap(page, 'Save');
  await expect(text(page, /it is not a PDF or a picture/)).toBeVisible();
  await chooseFile(page, 'notes.pdf', 'mot.pdf', PDF);
  await tap(page, 'Save');
  await expect(text(page, 'MOT to 1 Mar 2090')).toBeVisible();

  const download = page.waitForEvent('download');
  await tap(page, 'Open MOT');
  expect((await download).suggestedFilename()).toBe('AB12 CDE MOT.pdf');
  expect(await readFile(await (await download).path())).toEqual(PDF);
  await tap(page, 'Remove MOT');
  await tap(page, 'Remove');
  await expect(text(page, 'No documents yet')).toBeVisible();

  await openTab(page, 'Maintenance');
  await tap(page, 'Log maintenance');
  await fill(page, 'Work done', 'Two tyres');
  await fill(page, 'Mileage (optional)', '61,200');
  await fill(page, 'Cost', '£310');
  await tap(page, 'Save');
  await tap(page, /^Two tyres .* 61,200 miles £310.00/);
  await tap(page, 'Remove record');
  await tap(page, 'Remove');
  await expect(text(page, 'No work logged')).toBeVisible();
});

test('an expiry is not moved earlier without asking', async ({ firm, open }) => {
  const van = await addVan(firm.office, { mot_expiry: '2090-03-01' });
  const page = await open(firm.office, { path: `menu/vehicle?id=${van.id}&tab=documents` });
  const file = async (expiry, answer) => {
    await tap(page, 'Add a document');
    await chooseFile(page, 'Choose a file', 'mot.pdf', PDF);
    await fill(page, 'Expiry (optional)', expiry);
    await tap(page, 'Save');
    await tap(page, answer);
  };
  await file('1/3/2088', 'Keep 1 Mar 2090');
  await expect(text(page, 'The date in force is 1 Mar 2090.')).toBeVisible();
  await file('1/3/2089', 'Change it to 1 Mar 2089');
  await expect(text(page, 'MOT to 1 Mar 2089')).toBeVisible();

  await tap(page, 'Edit');
  await fill(page, 'MOT expiry (optional)', '1/3/2087');
  await tap(page, 'Save');
  await tap(page, 'Change it to 1 Mar 2087');
  await expect(text(page, 'MOT to 1 Mar 2087')).toBeVisible();
});

test('a notice arrives live or when the app next opens, once, and only if its toggle is on', async ({ firm, open }) => {
  const page = await open(firm.office, { path: 'menu/notification-settings' });
  await page.getByRole('checkbox', { name: '30 days before' }).click();
  await expect.poll(() => firm.office.get('/notice-settings')).toEqual({ days_before: [7] });

  await addVan(firm.admin, { mot_expiry: inDays(20), insurance_expiry: inDays(5) });
  await expect(notice(page)).toHaveText('A vehicle document needs renewing AB12 CDE: Insurance expires in 5 days');
  await expect.poll(async () => (await firm.office.get('/notices'))[0].delivered_to).not.toBeNull();
  await page.goto(`${firm.office.url}/app/menu/notification-settings`);
  await expect(button(page, /^AB12 CDE: Insurance expires in 5 days/)).toBeVisible();
  expect(await notice(page).count()).toBe(0);

  await expect(notice(await open(firm.admin))).toContainText('2 vehicle documents need renewing');
});
