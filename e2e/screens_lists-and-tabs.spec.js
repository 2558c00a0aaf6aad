import { button, goTo, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const JOBS = 70;

test('a long list is drawn a windowful at a time, to its end, and Back finds it where it was left', async ({
  firm,
  open,
}) => {
  for (let number = 1; number <= JOBS; number += 1) await firm.addJob(`${number} Elm Road`);
  const page = await open(firm.office, { path: 'jobs' });
  const drawnRows = () => page.getByText(/^\d+ Elm Road$/).count();
  const oldest = text(page, /^1 Elm Road$/);

  await text(page, `${JOBS} Elm Road`).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await oldest.click();
  await expect(page.getByRole('tab', { name: 'Quotes' })).toBeVisible();
  expect(await drawnRows()).toBeLessThan(JOBS / 3);

  await tap(page, 'Back');
  await expect(button(page, /^1 Elm Road/)).toBeInViewport();
  expect(await drawnRows()).toBeLessThan(JOBS / 3);
});

test('the keyboard reaches nothing in the tabs that are behind', async ({ firm, open }) => {
  const page = await open(firm.worker, { path: 'clock' });
  await expect(button(page, 'Clock in')).toBeVisible();
  await goTo(page, 'Jobs');
  await expect(button(page, /^Mill Lane/)).toBeVisible();

  const reached = [];
  while (reached.length < 30) {
    await page.keyboard.press('Tab');
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain('Search site or client');
  expect(reached).not.toContain('Clock in');
});

test('a tab that was drawn ahead shows what has changed since', async ({ firm, open }) => {
  const page = await open(firm.office);
  await expect(page.locator('[inert]').getByText(firm.job.ref).first()).toBeAttached();
  await firm.addJob('9 Elm Road');
  await goTo(page, 'Jobs');
  await expect(button(page, /^9 Elm Road/)).toBeVisible();
});
