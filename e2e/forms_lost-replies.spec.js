import { button, fill, pickOption, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { weakSignal } from './support/forms/weakSignal.js';

const openWithWeakSignal = async (firm, open, path) => {
  let signal;
  const page = await open(firm.office, { path, prepare: async (blank) => (signal = await weakSignal(blank)) });
  return { page, signal };
};

test('after a lost reply the form says that it was saved, and the same entered afresh is a new record', async ({
  firm,
  open,
}) => {
  await firm.addPerson('Sid Sub', 'worker', { cis_status: 'registered' });
  const { page, signal } = await openWithWeakSignal(firm, open, 'menu/cis');
  const record = async () => {
    await tap(page, 'Record a payment');
    await pickOption(page, 'Subcontractor', 'Sid Sub');
    await fill(page, 'Gross', '1000');
    await tap(page, 'Save');
  };
  signal.loseNextReply();
  await record();
  await expect(text(page, 'Not confirmed yet')).toBeVisible();
  await tap(page, 'Back');
  await expect(text(page, 'Leave without knowing if it saved?')).toBeVisible();
  await tap(page, 'Keep editing');
  signal.restore();
  await expect(text(page, 'It was saved')).toBeVisible();
  await tap(page, 'Back');

  const [first] = await firm.office.get('/cis/payments');
  await firm.office.post(`/cis/payments/${first.id}/void`, { reason: 'Thought it had failed' });
  await record();
  await expect
    .poll(async () => (await firm.office.get('/cis/payments')).filter((each) => !each.void_reason))
    .toHaveLength(1);
});

test('a save that never arrived says so once there is signal, and keeps what was typed', async ({ firm, open }) => {
  const page = await open(firm.office, { path: 'menu/item-form' });
  await fill(page, 'Name', 'Spanner');
  await page.context().setOffline(true);
  await tap(page, 'Save');
  await expect(text(page, 'Not confirmed yet')).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, 'It did not reach the server')).toBeVisible();
  await tap(page, 'Save');
  await expect(button(page, 'Save')).toHaveCount(0);
  expect(await firm.office.get('/equipment/items')).toMatchObject([{ name: 'Spanner' }]);
});
