import { clockIn } from '../api/test/support/firm.js';
import { nowInstant } from '../rules/basics/time.js';
import { button, fill, goTo, openTab, tap } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const JOBS = 70;

const addJobs = async (firm) => {
  for (let number = 1; number <= JOBS; number += 1) await firm.addJob(`${number} Elm Road`);
};

const scrollDownTo = (page, wanted) =>
  expect(async () => {
    await page.mouse.move(200, 600);
    await page.mouse.wheel(0, 3000);
    await expect(wanted).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 15_000 });

const oldestJob = (page) => button(page, /^1 Elm Road/);
const quotesTab = (page) => page.getByRole('tab', { name: 'Quotes' });

test('a long list is drawn a windowful at a time, and ten minutes later Back finds it where it was left', async ({
  firm,
  open,
}) => {
  await addJobs(firm);
  const page = await open(firm.office, { path: 'jobs', prepare: (tab) => tab.clock.install({ time: Date.now() }) });
  const drawnRows = () => page.getByText(/^\d+ Elm Road$/).count();

  await scrollDownTo(page, oldestJob(page));
  await oldestJob(page).click();
  await expect(quotesTab(page)).toBeVisible();
  expect(await drawnRows()).toBeLessThan(JOBS / 3);

  await page.clock.fastForward('00:02');
  await openTab(page, 'Quotes');
  await page.clock.fastForward('10:00');
  await tap(page, 'Back');
  await page.clock.runFor(1000);
  await expect(oldestJob(page)).toBeInViewport();
  expect(await drawnRows()).toBeLessThan(JOBS / 3);
});

test('a list that is left while it is still moving has its rows after Back', async ({ firm, open }) => {
  await addJobs(firm);
  const page = await open(firm.office, { path: 'jobs' });
  await scrollDownTo(page, oldestJob(page));
  await oldestJob(page).evaluate((row) =>
    document.addEventListener('scroll', () => row.click(), { capture: true, once: true }),
  );
  await page.mouse.wheel(0, -20);
  await openTab(page, 'Quotes');
  await page.waitForTimeout(300);
  await tap(page, 'Back');
  await expect(oldestJob(page)).toBeInViewport();
});

test('a list whose next page was lost says so at its end, and goes on from there', async ({ firm, open }) => {
  await addJobs(firm);
  const prepare = (tab) => tab.route('**/jobs?*cursor=*', (route) => route.fulfill({ status: 502 }), { times: 1 });
  const page = await open(firm.office, { path: 'jobs', prepare });
  await scrollDownTo(page, button(page, /^The rest could not be loaded/));
  await tap(page, /^The rest could not be loaded/);
  await scrollDownTo(page, oldestJob(page));
});

test('a search in Where now starts from its first match', async ({ firm, open }) => {
  for (let number = 10; number < 50; number += 1) {
    const { id } = await firm.admin.post('/users', { name: `Hand ${number}`, role: 'worker' });
    await clockIn(firm.office, firm.job, nowInstant(), { user_id: id, reason: 'Agency hand' });
  }
  const page = await open(firm.office, { path: 'menu/where-now?view=list' });
  await tap(page, 'Search and filter');
  await scrollDownTo(page, button(page, /^Hand 49/));
  await fill(page, 'Search person or site', 'hand');
  await expect(button(page, /^Hand 10/)).toBeInViewport();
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

// Runs in the page. React's background work goes on by messages to itself, and these stop once it has begun a tab.
const starveBackgroundDrawing = () =>
  new MutationObserver(() => {
    const tabs = document.querySelector('[role="navigation"]')?.previousElementSibling;
    if (!(tabs?.childElementCount > 1)) return;
    MessagePort.prototype.postMessage = () => {};
    window.isStarved = true;
  }).observe(document, { childList: true, subtree: true });

test('a tab that is tapped while it is being drawn ahead does not wait its turn', async ({ firm, open }) => {
  const page = await open(firm.worker, { prepare: (blank) => blank.addInitScript(starveBackgroundDrawing) });
  await page.waitForFunction(() => window.isStarved);
  await goTo(page, 'Clock');
  await expect(button(page, 'Add a missed shift')).toBeVisible();
});
