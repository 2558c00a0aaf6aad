import { addDocument, addVan, inDays } from '../api/test/support/fleet.js';
import { endOfDay, londonInstant } from '../rules/basics/time.js';
import { button, fill, pickOption, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const DAY = inDays(10);

const book = (firm, van, driver) =>
  firm.office.post(`/vehicles/${van.id}/bookings`, {
    driver_id: driver.id,
    starts_at: londonInstant(DAY, '09:00'),
    ends_at: londonInstant(DAY, '19:00'),
  });

test('a booking to 24:00 is taken, after a warning about the MOT and the driver’s other van', async ({
  firm,
  open,
}) => {
  const van = await addVan(firm.office, { mot_expiry: inDays(9), insurance_expiry: DAY });
  await book(firm, await addVan(firm.office, { reg: 'XY70 ZZZ' }), firm.worker);
  const page = await open(firm.office, { path: `menu/booking-form?vehicleId=${van.id}&date=${DAY}` });
  await pickOption(page, 'Driver', 'Will Work');
  await fill(page, 'From', '18:00');
  await fill(page, 'Until', '24:00');
  await tap(page, 'Save');
  const question = page.getByRole('dialog');
  await expect(question).toContainText(/MOT is only valid to.*Will Work already has XY70 ZZZ, .* 09:00 to 19:00/s);
  await expect(question).not.toContainText('Insurance is only');
  await tap(page, 'Book it anyway');
  await expect.poll(() => firm.office.get(`/vehicles/${van.id}/bookings`)).toMatchObject([{ ends_at: endOfDay(DAY) }]);
});

test('retiring a van lists its bookings still to come', async ({ firm, open }) => {
  const van = await addVan(firm.office);
  await book(firm, van, firm.worker);
  const page = await open(firm.office, { path: `menu/vehicle-form?id=${van.id}` });
  await page.getByRole('checkbox', { name: /No longer in use/ }).click();
  await expect(text(page, '1 vehicle booking still to come')).toBeVisible();
  await expect(text(page, /Will Work · .* 09:00 to 19:00/)).toBeVisible();
});

test('a leaver’s booking is marked in the calendar’s list', async ({ firm, open }) => {
  const van = await addVan(firm.office);
  const [start, end] = ['09:00', '10:00'].map((time) => londonInstant(inDays(7), time));
  await firm.office.post(`/vehicles/${van.id}/bookings`, { driver_id: firm.worker.id, starts_at: start, ends_at: end });
  await firm.admin.patch(`/users/${firm.worker.id}`, { active: false });
  const page = await open(firm.office, { path: `menu/vehicle?id=${van.id}` });
  await tap(page, /^Next week/i);
  await expect(button(page, /^Will Work.*Driver has left/)).toBeVisible();
});

test('a renewal with no expiry says why the warning stays', async ({ firm, open }) => {
  const van = await addVan(firm.office, { mot_expiry: inDays(5) });
  await addDocument(firm.office, van, { kind: 'mot' });
  const page = await open(firm.office, { path: `menu/vehicle?id=${van.id}&tab=documents` });
  await expect(text(page, /^MOT expires in 5 days/)).toBeVisible();
  await expect(text(page, /It has no expiry, so warnings still go by/)).toBeVisible();
});

test('marking a leaver lists their bookings still to come and the kit that they hold', async ({ firm, open }) => {
  const item = await firm.office.post('/equipment/items', { name: 'Harness', category: 'ppe', size: 'L' });
  await firm.office.post('/equipment/issues', {
    item_id: item.id,
    user_id: firm.worker.id,
    qty: 2,
    issued_on: inDays(0),
  });
  await book(firm, await addVan(firm.office), firm.worker);
  const page = await open(firm.admin, { path: `menu/person-form?id=${firm.worker.id}` });
  await page.getByRole('checkbox', { name: /Still works here/ }).click();
  await expect(text(page, /AB12 CDE · .* 09:00 to 19:00/)).toBeVisible();
  await expect(text(page, '2 × Harness · size L')).toBeVisible();
});

test('a notice stays clear of the add button', async ({ firm, open }) => {
  await addVan(firm.office, { mot_expiry: inDays(5) });
  const page = await open(firm.office, { path: 'menu/vehicles' });
  const notice = await page.getByRole('alert').filter({ hasText: 'needs renewing' }).boundingBox();
  expect(notice.y + notice.height).toBeLessThanOrEqual((await button(page, 'New vehicle').boundingBox()).y);
});
