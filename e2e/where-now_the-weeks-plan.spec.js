import { addSecondGang } from '../api/test/support/hours.js';
import { byId } from '../rules/basics/collections.js';
import { daysBetween } from '../rules/basics/time.js';
import { button, choose, readyForOffline, tap, text } from './support/app.js';
import { expect, test } from './support/workingWeek.js';
const WIDE = { viewport: { width: 1280, height: 800 }, path: 'where?view=week' };

/** Two gangs with nothing booked, and a won job. */
const twoGangs = async (firm) => {
  const other = await addSecondGang(firm);
  for (const job of [firm.job, other.job]) {
    const [visit] = await firm.admin.get(`/jobs/${job.id}/assignments`);
    await firm.admin.delete(`/assignments/${visit.id}`);
  }
  return other;
};

const visitsOf = async (firm, week, date = week.monday) => {
  const { assignments, gangs } = await firm.admin.get(`/rota?week=${date}`);
  const describe = (visit) => [
    byId(gangs).get(visit.gang_id).name,
    daysBetween(week.monday, visit.from),
    daysBetween(week.monday, visit.to),
  ];
  return assignments.map(describe).sort();
};

const drag = async (page, handle, dx, dy) => {
  const { x, y, width, height } = await handle.boundingBox();
  const [startX, startY] = [x + Math.min(width / 2, 40), y + height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + dx, startY + dy, { steps: 6 });
  await page.mouse.up();
};

test('booking takes three taps, lending three and raining off three, and a worker’s phone follows each', async ({
  firm,
  week,
}) => {
  const other = await twoGangs(firm);
  await firm.admin.post(`/jobs/${other.job.id}/assignments`, {
    gang_id: other.gang.id,
    from: week.dateOf(1),
    to: week.dateOf(1),
    note: 'Park behind the bank.',
  });
  const [office, will] = [await week.phoneOf(firm.office, WIDE), await week.phoneOf(firm.worker)];
  await expect(text(will, 'Nothing planned yet')).toBeVisible();
  await expect(text(office, '9 gang days not planned')).toBeVisible();

  await tap(office, /^Book a visit: Gang A, Tue/);
  await choose(office, 'Strike');
  await tap(office, /^Mill Lane/);
  await expect(text(will, 'Strike · 07:30')).toBeVisible();
  await tap(will, /Tomorrow’s plan has changed.*Mill Lane/);

  await tap(office, /^Will Work, Tue/);
  await tap(office, 'Lend to another gang');
  await tap(office, 'Gang B');
  await expect(text(will, '07:30 · with Gang B')).toBeVisible();
  await expect(text(office, 'Will → B')).toBeVisible();

  await readyForOffline(will);
  await will.context().setOffline(true);
  await will.reload();
  await tap(will, 'My week');
  await expect(text(will, 'Park behind the bank.')).toBeVisible();
  await will.context().setOffline(false);

  await tap(office, /^Gang B · led by Bea/);
  await choose(office, /^Tue/);
  await tap(office, 'Rained off');
  await expect(text(will, 'Rained off')).toBeVisible();
  await expect(button(office, /^Gang B, Tue.*Rained off/)).toBeVisible();
});

test('a visit is dragged, stretched, undone and repeated, and the days that have passed stay put', async ({
  firm,
  week,
}) => {
  await twoGangs(firm);
  await firm.admin.post(`/jobs/${firm.job.id}/assignments`, {
    gang_id: firm.gang.id,
    from: week.monday,
    to: week.dateOf(2),
  });
  await week.at('06:30', 1);
  const office = await week.phoneOf(firm.office, WIDE);
  const expectVisits = (...expected) => expect.poll(() => visitsOf(firm, week)).toEqual(expected);

  await drag(office, office.getByTestId('stretch Mill Lane'), 170, 0);
  await expectVisits(['Gang A', 0, 3]);
  await expect(button(office, /^Mill Lane.*Monday to Thursday/)).toBeVisible();
  const undoBar = office.locator('[aria-live]', { has: button(office, 'Undo') });
  const stretched = await undoBar.textContent();
  await drag(office, button(office, /^Mill Lane · Gang A/), 170, 120);
  await expectVisits(['Gang A', 0, 0], ['Gang B', 2, 4]);
  await expect(office.getByRole('dialog')).toHaveCount(0);
  await expect(undoBar).not.toHaveText(stretched);
  await tap(office, 'Undo');
  await expectVisits(['Gang A', 0, 3]);

  await tap(office, 'Next week');
  await tap(office, 'Repeat last week');
  await expect.poll(() => visitsOf(firm, week, week.dateOf(7))).toEqual([['Gang A', 7, 10]]);
});

const openWeekWithLostJob = async (firm, week) => {
  await twoGangs(firm);
  const closed = await firm.addJob('Old Brewery, Wigan');
  await firm.admin.post(`/jobs/${closed.id}/stage`, { stage: 'lost' });
  const office = await week.phoneOf(firm.office, { path: 'where?view=week' });
  return { closed, office };
};

test('on a phone and by keyboard, stops are reordered and moved, and a closed job is reopened to be booked', async ({
  firm,
  week,
}) => {
  const { closed, office } = await openWeekWithLostJob(firm, week);
  const press = async (name) => {
    await button(office, name).focus();
    await office.keyboard.press('Enter');
  };
  await press(/^Book a visit: Gang A/);
  await press(/^Mill Lane/);
  await expect(office.getByRole('dialog')).toHaveCount(0);
  await press(/^Book a visit: Gang A/);
  await press(/^Old Brewery.*Lost/);
  await press('Reopen and book it');
  await expect(office.getByRole('dialog')).toHaveCount(0);
  await press(/^Old Brewery 2nd/);
  await press('Earlier in the day');
  await expect(button(office, /^Mill Lane 2nd/)).toBeVisible();
  expect((await firm.admin.get(`/jobs/${closed.id}`)).stage).toBe('quoted');

  await press(/^Mill Lane 2nd/);
  await choose(office, 'Gang B');
  await expect
    .poll(() => visitsOf(firm, week))
    .toEqual([
      ['Gang A', 0, 0],
      ['Gang B', 0, 0],
    ]);

  const sue = await week.phoneOf(firm.supervisor, { path: 'where?view=week' });
  await expect(button(sue, /^Old Brewery/)).toBeVisible();
  await expect(button(sue, /Book a visit|Gang B|Repeat/)).toHaveCount(0);
});

test('reopening a job to book it says that it stays open, and Undo takes back only the booking', async ({
  firm,
  week,
}) => {
  const { closed, office } = await openWeekWithLostJob(firm, week);
  await tap(office, /^Book a visit: Gang A/);
  await tap(office, /^Old Brewery.*Lost/);
  await expect(text(office, /It then stays open, even if the booking is undone/)).toBeVisible();
  await tap(office, 'Reopen and book it');
  await expect(text(office, 'Old Brewery is open again')).toBeVisible();
  await tap(office, 'Undo');
  await expect(text(office, 'Undone')).toBeVisible();
  expect(await visitsOf(firm, week)).toEqual([]);
  expect((await firm.admin.get(`/jobs/${closed.id}`)).stage).toBe('quoted');
});
