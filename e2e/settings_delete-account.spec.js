import { clockOut, minutesFromNow } from '../api/test/support/hours.js';
import { button, openFromMenu, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test('an account is deleted only once its taps have arrived and it is clocked out, and the firm keeps them', async ({
  firm,
  open,
}) => {
  const phone = await open(firm.worker, { serviceWorkers: 'block' });
  await phone.route('**/clock-entries', (route) => route.abort());
  await tap(phone, 'Clock in');
  await openFromMenu(phone, 'Settings');
  await tap(phone, 'Delete account');
  await expect(text(phone, /Send or discard them first/)).toBeVisible();

  await phone.unroute('**/clock-entries');
  await expect.poll(() => firm.admin.get('/clock-entries')).toHaveLength(1);
  await phone.reload();
  await tap(phone, 'Delete account');
  await tap(phone, 'Delete my account');
  await expect(text(phone, /You are clocked in at .* Clock out first/)).toBeVisible();

  const [entry] = await firm.admin.get('/clock-entries');
  await clockOut(firm.worker, entry, minutesFromNow(1));
  await tap(phone, 'Delete account');
  await tap(phone, 'Delete my account');
  await expect(button(phone, 'Email me a code')).toBeVisible();
  expect((await firm.worker.try.get('/me')).status).toBe(401);
  expect(await firm.admin.get('/clock-entries')).toMatchObject([{ user_name: 'Will Work' }]);

  const office = await open(firm.office);
  await openFromMenu(office, 'Workforce');
  await tap(office, /Will Work/);
  await expect(text(office, /They deleted their account on/)).toBeVisible();
});
