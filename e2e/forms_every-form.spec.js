import { readdirSync, readFileSync } from 'node:fs';
import { dayName } from '../rules/basics/dayNames.js';
import { today } from '../rules/basics/time.js';
import { button, field, fill, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { FORMS } from './support/forms/index.js';
import { weakSignal } from './support/forms/weakSignal.js';

const SCENES = new URL('../app/src/scenes/', import.meta.url);
const YEAR = Number(today().slice(0, 4));

const DOUBT = 'Not confirmed yet';
const ANY_NOTICE = /Not confirmed yet|It was saved|not saved|has just changed/i;

test('the table has every form, with its dates and its edits', () => {
  const gaps = [];
  for (const file of readdirSync(SCENES, { recursive: true }).filter((name) => name.endsWith('.js'))) {
    const source = readFileSync(new URL(file, SCENES), 'utf8');
    const count = source.match(/<(FormScreen|InlineForm)\b/g)?.length ?? 0;
    if (!count) continue;
    const rows = FORMS.filter((row) => `${row.form}.js` === file);
    const lacks = (pattern, ...keys) => pattern.test(source) && !rows.some((row) => keys.some((key) => row[key]));
    if (rows.length < count) gaps.push(`${file} needs a row for each form`);
    if (lacks(/kind="(date|upcoming)"|<DateRangeFields/, 'dates', 'upcoming')) gaps.push(`${file} needs its dates`);
    if (lacks(/<EditOrCreate[^>]* id=\{(?!true)/, 'colleague')) gaps.push(`${file} needs a colleague`);
  }
  for (const row of FORMS)
    if (!row.storesNothing && !row.play && !row.queued && !row.change)
      gaps.push(`${row.form} needs a change: ${row.use}`);
  expect(gaps).toEqual([]);
});

const enter = async (page, steps) => {
  for (const [label, step] of Object.entries(steps))
    await (typeof step === 'string' ? fill(page, label, step) : step(page, label));
};

const openForm = async (row, { firm: plain, open, server }) => {
  const firm = { ...plain, ...(await row.setUp?.({ ...plain, server })) };
  let signal;
  const page = await open(firm[row.who ?? 'admin'], {
    path: row.path(firm),
    serviceWorkers: 'block',
    prepare: async (blank) => (signal = await weakSignal(blank)),
  });
  for (const step of row.taps ?? []) await (typeof step === 'function' ? step(page, firm) : tap(page, step));
  if (row.confirm) await page.addLocatorHandler(button(page.getByRole('dialog'), row.confirm), (yes) => yes.click());

  const save = () => tap(page, row.save ?? 'Save');
  return {
    firm,
    page,
    signal,
    save,
    saveAndLoseReply: async () => {
      signal.loseNextReply();
      await save();
      if (!row.queued) await expect(text(page, DOUBT)).toBeVisible();
      await expect.poll(signal.isDown).toBe(true);
      await expect.poll(() => row.stored(firm)).toHaveLength(1);
    },
    expectOneRecord: async (values) => {
      await expect(text(page, ANY_NOTICE)).toHaveCount(0);
      await expect.poll(() => row.stored(firm)).toMatchObject([values]);
    },
  };
};

/** Types "28/12" into each date on New Year's Day, and returns what must then be stored. */
const typeDatesWithNoYear = async (page, { dates = {}, upcoming = {} }) => {
  const meant = [
    ...Object.entries(dates).map((entry) => [...entry, `${YEAR - 1}-12-28`]),
    ...Object.entries(upcoming).map((entry) => [...entry, `${YEAR}-12-28`]),
  ];
  for (const [label, , date] of meant) {
    await field(page, label).waitFor();
    await page.clock.setSystemTime(`${YEAR}-01-01T12:00Z`);
    await fill(page, label, '28/12');
    await field(page, label).blur();
    await page.clock.setSystemTime(Date.now());
    await expect(field(page, label)).toHaveValue(dayName(date, 'ddd D MMM YYYY'));
  }
  return Object.fromEntries(meant.filter(([, key]) => key).map(([, key, date]) => [key, date]));
};

const outboxOf = (page) =>
  page.evaluate(() =>
    Object.entries(localStorage).flatMap(([key, kept]) => (key.startsWith('outbox/') ? JSON.parse(kept).items : [])),
  );

test.use({ serviceWorkers: 'block' });

for (const row of FORMS) {
  const title = (situation) => `${row.use}: ${situation}`;

  if (row.play) {
    for (const changed of [false, true])
      test(title(`a lost reply${changed ? ', then a change' : ''}`), async ({ firm, server, page }) =>
        row.play({ firm, server, page, changed, signal: await weakSignal(page) }),
      );
    continue;
  }

  if (row.storesNothing) {
    if (row.dates)
      test(title('a date with no year'), async ({ firm, open, server }) => {
        await typeDatesWithNoYear((await openForm(row, { firm, open, server })).page, row);
      });
    continue;
  }

  test(
    title(`${row.dates || row.upcoming ? 'a date with no year, and ' : ''}a lost reply`),
    async ({ firm, open, server }) => {
      const form = await openForm(row, { firm, open, server });
      const dates = await typeDatesWithNoYear(form.page, row);
      await enter(form.page, row.enter);
      await form.saveAndLoseReply();
      form.signal.restore();
      if (row.queued) await expect.poll(() => outboxOf(form.page)).toEqual([]);
      else if (!row.opensRecord) await form.save();
      await form.expectOneRecord({ ...row.saved, ...dates });
    },
  );

  if (row.change)
    test(title('a lost reply, then a change'), async ({ firm, open, server }) => {
      const form = await openForm(row, { firm, open, server });
      await enter(form.page, row.enter);
      await form.saveAndLoseReply();
      if (!row.opensRecord) form.signal.restore();
      if (row.change.reopen) await tap(form.page, row.change.reopen);
      await enter(form.page, row.change.enter);
      await (row.opensRecord ? form.signal.restore() : form.save());
      if (row.change.thenTap) await tap(form.page, row.change.thenTap).then(form.save);
      if (!row.change.refused) return form.expectOneRecord(row.change.saved);
      await expect(text(form.page, row.change.refused).first()).toBeVisible();
      return expect(await row.stored(form.firm)).toMatchObject([row.saved]);
    });

  if (row.colleague)
    test(title('a colleague’s edit'), async ({ firm, open, server }) => {
      const { other, kept, same, refused, keepMine = 'Keep mine' } = row.colleague;
      const form = await openForm(row, { firm, open, server });
      await enter(form.page, row.enter);
      await other?.(form.firm);
      await same(form.firm);
      const theirs = await row.stored(form.firm);
      await form.save();
      await expect(text(form.page, refused ?? /has just changed/).first()).toBeVisible();
      expect(await row.stored(form.firm)).toEqual(theirs);
      if (refused) return;
      await tap(form.page, keepMine);
      await form.save();
      await form.expectOneRecord({ ...row.saved, ...kept });
    });
}
