import { addVan } from '../api/test/support/fleet.js';
import { addDays, londonInstant, today, weekStart } from '../rules/basics/time.js';
import { button, fill, pickOption, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const [MONDAY, TUESDAY, WEDNESDAY, FRIDAY] = [0, 1, 2, 4];

const at = (day, time) => londonInstant(addDays(weekStart(today()), day), time);

const openCalendar = async (firm, open, options) => {
  const van = await addVan(firm.office);
  const page = await open(firm.office, { path: `menu/vehicle?id=${van.id}`, ...options });
  const booked = async () =>
    (await firm.office.get(`/vehicles/${van.id}/bookings`)).map((booking) => [booking.starts_at, booking.ends_at]);
  return { page, booked };
};

/** The calendar has seven rows, and runs across from 06:00 to 20:00. */
const pointAt = async (page, [day, hour]) => {
  const hours = page.getByTestId('calendar-hours');
  await expect(hours).toBeVisible();
  const { x, y, width, height } = await hours.boundingBox();
  return { x: x + (width * (hour - 6)) / 14, y: y + (height * (day + 0.5)) / 7 };
};

const dragMouse = async (page, from, to) => {
  await page.getByTestId('calendar-hours').hover();
  const [start, end] = [await pointAt(page, from), await pointAt(page, to)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 8 });
  await page.mouse.up();
};

const dragFinger = async (page, ...stops) => {
  const points = await Promise.all(stops.map((stop) => pointAt(page, stop)));
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries())
    await session.send('Input.dispatchTouchEvent', { type: index ? 'touchMove' : 'touchStart', touchPoints: [point] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
};

const saveWithDriver = async (page, driver) => {
  await pickOption(page, 'Driver', driver);
  await tap(page, 'Save');
};

test('Acceptance check 9: Booking overlap', async ({ firm, open }) => {
  const { page, booked } = await openCalendar(firm, open);
  await dragMouse(page, [MONDAY, 9], [MONDAY, 17]);
  await saveWithDriver(page, 'Will Work');
  await expect(button(page, /^Will Work Mon .* 09:00 to 17:00/)).toBeVisible();

  await dragMouse(page, [MONDAY, 12], [MONDAY, 14]);
  await expect(page.getByRole('textbox', { name: 'From' })).toHaveValue('12:00');
  await expect(page.getByRole('textbox', { name: 'Until' })).toHaveValue('14:00');
  await saveWithDriver(page, 'Sue Lead');
  await expect(text(page, /^Vehicle already booked by Will Work, Mon .* 09:00 to 17:00/)).toBeVisible();
  expect(await booked()).toEqual([[at(MONDAY, '09:00'), at(MONDAY, '17:00')]]);

  await fill(page, 'From', '5pm');
  await fill(page, 'Until', '7');
  await tap(page, 'Save');
  await expect(text(page, 'The booking must end after it starts.')).toBeVisible();
  await fill(page, 'Until', '1900');
  await tap(page, 'Save');
  await expect(button(page, /^Sue Lead Mon .* 17:00 to 19:00/)).toBeVisible();
});

test('a finger books by dragging sideways, opens a booking by tapping, and scrolls by dragging up', async ({
  firm,
  open,
}) => {
  const { page, booked } = await openCalendar(firm, open, {
    hasTouch: true,
    isMobile: true,
    viewport: { width: 360, height: 700 },
  });
  await dragFinger(page, [MONDAY, 8], [MONDAY, 10], [MONDAY, 12], [TUESDAY, 14], [WEDNESDAY, 16]);
  await saveWithDriver(page, 'Will Work');
  await expect(button(page, /^Will Work Mon .* 08:00 to Wed .* 16:00/)).toBeVisible();
  expect(await booked()).toEqual([[at(MONDAY, '08:00'), at(WEDNESDAY, '16:00')]]);

  await page.getByTestId('calendar-hours').tap({ position: { x: 150, y: 70 } });
  await tap(page, 'Cancel booking');
  await tap(page, 'Yes, cancel it');
  await expect(text(page, 'Free all week.')).toBeVisible();

  const before = await pointAt(page, [MONDAY, 12]);
  await dragFinger(page, [FRIDAY, 12], [WEDNESDAY, 12], [TUESDAY, 12], [MONDAY, 12]);
  await expect.poll(async () => (await pointAt(page, [MONDAY, 12])).y).toBeLessThan(before.y - 40);
  await expect(page.getByRole('heading', { name: 'New booking' })).toHaveCount(0);
});

test('a booking is typed in, and then moved', async ({ firm, open }) => {
  const { page, booked } = await openCalendar(firm, open);
  await tap(page, 'Book by typing the times');
  await fill(page, 'From', '730');
  await fill(page, 'Until', 'teatime');
  await pickOption(page, 'Job (optional)', 'Mill Lane');
  await saveWithDriver(page, 'Will Work');
  await expect(text(page, /^Type a time such as/)).toBeVisible();
  await fill(page, 'Until', '4.30pm');
  await tap(page, 'Save');

  await tap(page, /^Will Work · Mill Lane/);
  await tap(page, 'Day: a day later');
  await tap(page, 'Save');
  await expect.poll(booked).toEqual([['07:30', '16:30'].map((time) => londonInstant(addDays(today(), 1), time))]);
});

test('a booking with no year is for the next such day, ends at the midnight meant, and is then shown', async ({
  firm,
  open,
}) => {
  const { page, booked } = await openCalendar(firm, open);
  await tap(page, 'Book by typing the times');
  await fill(page, 'Day', '18/8');
  await fill(page, 'From', '18:00');
  await fill(page, 'Until', '00:00');
  await fill(page, 'Back on (optional)', '19/8');
  await expect(text(page, 'AB12 CDE · Ford Transit')).toBeVisible();
  await saveWithDriver(page, 'Will Work');
  await expect(button(page, /^Will Work Wed 18 Aug 18:00 to 24:00/)).toBeVisible();
  expect(await booked()).toEqual([['2027-08-18T17:00:00.000Z', '2027-08-18T23:00:00.000Z']]);
});
