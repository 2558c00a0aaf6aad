// The longest browser tests. Files run in name order, so this name starts them first.
import AxeBuilder from '@axe-core/playwright';
import { enterDemo, VISITS } from '../app/test/support/everyScreen.js';
import { chunks } from '../rules/basics/collections.js';
import { expect, test } from './support/fixtures.js';

const SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];
// Tabs that are drawn ahead cannot be seen, but axe would weigh each of their elements.
const WITHOUT_TABS_BEHIND = '[inert] { display: none !important }';
// The side bar opens these, and their pill tabs are checked under the screens' own names.
const SHORT_CUTS = ['Where', 'People'];
const VISITS_IN_A_TEST = 20;
const TABS = ['Home', 'Where', 'Plan', 'Jobs', 'Clock', 'Hours', 'Runs', 'People', 'Menu'];

const pathOf = (name, params) => {
  const slug = name.replace(/\B[A-Z]/g, '-$&').toLowerCase();
  return TABS.includes(name) ? slug : `menu/${slug}?${new URLSearchParams(params)}`;
};

// Runs in the page. What is past the edge inside a sideways scroller can be reached, so it does not count.
const pastTheEdge = () => {
  const scrollsSideways = (element) =>
    element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('body *:not(svg *, [aria-hidden="true"], [aria-hidden="true"] *)')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(element.parentElement);
    })
    .map((element) => element.ariaLabel ?? element.textContent.slice(0, 60));
};

const seriousViolations = async (page) => {
  // axe takes longer to load than to run, so it is sent to each page only once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // What lies under a sheet has a visit of its own.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .include((await page.getByRole('dialog').count()) ? '[role="dialog"]' : 'html')
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
};

// Soft, so that one run lists every fault.
const checkAtEachSize = async (page, where) => {
  const isAtSmallest = page.viewportSize().width === SIZES[0].width;
  for (const size of isAtSmallest ? SIZES : SIZES.toReversed()) {
    const message = `${where} at ${size.width} px`;
    await page.setViewportSize(size);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    // A larger phone has the small one's elements, so axe would find nothing new there.
    if (size.width !== 390) expect.soft(await seriousViolations(page), message).toEqual([]);
    // Polled, because a list lays its rows out again a moment after the window changes.
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(pastTheEdge), { message })
      .toEqual([]);
  }
};

test.describe.configure({ timeout: 600_000 });

const TOURS = Object.entries(VISITS).flatMap(([who, visits]) =>
  chunks(visits, VISITS_IN_A_TEST).map((some) => [who, some]),
);

for (const [who, visits] of TOURS) {
  test(`Each of ${who}'s screens from ${visits[0][0]} to ${visits.at(-1)[0]} is accessible and fits at 320, 390 and 1280 px`, async ({
    demo,
    open,
  }) => {
    const { clients, records } = await enterDemo(demo);
    const page = await open(clients[who], { viewport: SIZES[0], serviceWorkers: 'block' });
    for (const [name, params, taps = []] of visits) {
      const path = pathOf(name, params?.(records));
      await page.setViewportSize(SIZES[0]);
      await page.goto(`${demo.url}/app/${path}`);
      await page.addStyleTag({ content: WITHOUT_TABS_BEHIND });
      for (const tap of taps) await page.getByRole('button', { name: tap }).first().click();
      await checkAtEachSize(page, [name, ...taps].join(', '));
      expect(page.url()).toContain(path.split('?')[0]);
      for (const tab of taps.length || SHORT_CUTS.includes(name)
        ? []
        : await page.getByRole('tab', { selected: false }).allTextContents()) {
        await page.getByRole('tab', { name: tab, exact: true }).click();
        await checkAtEachSize(page, `${name}, ${tab}`);
      }
    }
  });
}
