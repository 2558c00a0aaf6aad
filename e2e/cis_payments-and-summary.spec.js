import { readFile } from 'node:fs/promises';
import { button, choose, fill, openFromMenu, openTab, pickOption, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { weakSignal } from './support/forms/weakSignal.js';

const card = (page, name) => page.getByRole('group', { name, exact: true });

const hire = (firm, name) =>
  firm.admin.post('/users', { name, role: 'worker', cis_status: 'registered', utr: '2234567890' });

test('Acceptance check 8: CIS deduction', async ({ firm, open }) => {
  await hire(firm, 'Piotr Nowak');
  const page = await open(firm.office);
  await openFromMenu(page, 'CIS & Finance');
  await expect(text(page, 'Nil month')).toBeVisible();

  await tap(page, 'Record a payment');
  await pickOption(page, 'Subcontractor', 'Piotr Nowak');
  await fill(page, 'Paid on', '5/4/26');
  await fill(page, 'Gross', '£1,000');
  await fill(page, 'Materials', '2000');
  await tap(page, 'Save');
  await expect(page.getByRole('alert').filter({ hasText: 'Materials cannot be more than the gross' })).toBeVisible();
  await fill(page, 'Materials', '200');
  const figures = /Gross£1,000\.00Materials£200\.00Deduction at 20%£160\.00Net£840\.00/;
  await expect(card(page, 'To be recorded')).toContainText(figures);
  await tap(page, 'Save');

  await expect(text(page, '6 Mar to 5 Apr 2026')).toBeVisible();
  await expect(card(page, 'Piotr Nowak')).toContainText(figures);
  await expect(text(page, 'due by 19 Apr 2026')).toBeVisible();
  await tap(page, 'Next tax month');
  await expect(text(page, '6 Apr to 5 May 2026')).toBeVisible();
  await expect(text(page, 'Nil month')).toBeVisible();
});

test('a voided payment leaves the summary, the CSV and the printed page, where a name stays text', async ({
  firm,
  open,
}) => {
  const name = 'Łukasz <b>Ó Sé</b> & Co';
  const payment = { user_id: (await hire(firm, name)).id, paid_on: '2026-06-10', materials_pence: 36_799 };
  for (const gross of [256_799, 999_900]) await firm.office.post('/cis/payments', { ...payment, gross_pence: gross });
  const page = await open(firm.office, { path: 'menu/cis?date=2026-06-10' });
  await expect(card(page, 'Total')).toContainText('Gross£12,566.99');

  await openTab(page, 'Payments');
  await tap(page, /£9,999\.00 gross/);
  await tap(page, 'Void this payment');
  await fill(page, 'Reason', 'Wrong invoice');
  await tap(page, 'Void payment');
  await expect(text(page, 'Void, and left out of the summary')).toBeVisible();
  await expect(button(page, 'Void this payment')).toHaveCount(0);
  await tap(page, 'Back');
  await openTab(page, 'Summary');
  await expect(card(page, 'Total')).toContainText('Gross£2,567.99');

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export CSV')]);
  expect(download.suggestedFilename()).toBe('cis-2026-06-06-to-2026-07-05.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `${name},2234567890,20,2567.99,367.99,440.00,2127.99,2567.00,367.00`,
  );

  await page.evaluate(() => {
    window.print = () => (window.hasPrinted = true);
  });
  await tap(page, 'Print or PDF');
  await page.waitForFunction(() => window.hasPrinted);
  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('#root')).toBeHidden();
  await expect
    .poll(() => page.locator('td:visible').allTextContents())
    .toEqual([
      name,
      '20%',
      '£2,567.99',
      '£367.99',
      '£440.00',
      '£2,127.99',
      name,
      '2234567890',
      '',
      '£2,567',
      '£367',
      '£440.00',
    ]);
});

test('a former subcontractor is paid once, at the rate on screen, through lost replies', async ({ firm, open }) => {
  const person = await hire(firm, 'Piotr Nowak');
  await firm.admin.patch(`/users/${person.id}`, { cis_status: 'none', cis_from: '2026-06-01' });
  let signal;
  const page = await open(firm.office, {
    path: 'menu/cis-payment-form',
    serviceWorkers: 'block',
    prepare: async (blank) => (signal = await weakSignal(blank)),
  });
  const saveAndLoseReply = async () => {
    signal.loseNextReply();
    await tap(page, 'Save');
    await expect.poll(signal.isDown).toBe(true);
    await expect(text(page, 'Not confirmed yet')).toBeVisible();
    signal.restore();
  };
  await pickOption(page, 'Subcontractor', 'Piotr Nowak');
  await fill(page, 'Gross', '1000');
  await expect(card(page, 'To be recorded')).toContainText('Deduction at 20%£200.00');
  await saveAndLoseReply();
  await choose(page, '30%');
  await expect(card(page, 'To be recorded')).toContainText('Deduction at 30%£300.00');
  await saveAndLoseReply();
  await tap(page, 'Save');
  await expect(card(page, 'Piotr Nowak')).toContainText('Gross£1,000.00Materials£0.00Deduction at 30%£300.00');

  await page.evaluate(() => (window.print = () => null) && null);
  await tap(page, 'Their statement');
  await expect(page).toHaveTitle('cis-2027-01-06-to-2027-02-05-statement-Piotr-Nowak');
  await openTab(page, 'Payments');
  await tap(page, /£700\.00 net/);
  await expect(text(page, 'UTR when this was recorded')).toBeVisible();
});

test('a big firm’s summary draws only the subcontractors in view', async ({ firm, open }) => {
  for (let number = 1; number <= 30; number += 1) {
    const { id } = await hire(firm, `Sub ${number}`);
    await firm.office.post('/cis/payments', { user_id: id, paid_on: '2026-06-10', gross_pence: 100 });
  }
  const page = await open(firm.office, { path: 'menu/cis?date=2026-06-10' });
  await expect(card(page, 'Total')).toContainText('30 subcontractors');
  await expect(card(page, 'Sub 1')).toBeVisible();
  await expect(card(page, 'Sub 30')).toHaveCount(0);
  await card(page, 'Total').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(card(page, 'Sub 30')).toBeVisible({ timeout: 500 });
  }).toPass();
});
