import { launchOptions } from '../scripts/browser.js';
import { button, field, fill, goTo, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { addPhotos, cameraPhoto, keptFiles, recordFor } from './support/siteLogs.js';

// The whole browser, for its microphone.
test.use({ launchOptions });

const ALLOWED = { permissions: ['camera', 'microphone'] };

const startLog = async (firm, open) => {
  const page = await open(firm.worker, { path: `jobs/job?id=${firm.job.id}&tab=logs`, ...ALLOWED });
  const timeline = page.url();
  await tap(page, 'Add a site log');
  return { page, timeline, photo: await cameraPhoto(page, 'lift.jpg') };
};

/** Ends the page with no chance to tidy up, and opens the app afresh. */
const restart = async (page, address) => {
  const context = page.context();
  await page.close();
  const next = await context.newPage();
  await next.goto(address);
  return next;
};

const logsOf = ({ office, job }) => office.get(`/site-logs?job_id=${job.id}`);

test('a site log’s text, photo and voice note are there after the app closes', async ({ firm, open }) => {
  const { page, timeline, photo } = await startLog(firm, open);
  await fill(page, 'Progress', 'Second lift boarded');
  await addPhotos(page, 'Take photo', photo);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await recordFor(page, 1);

  const again = await restart(page, timeline);
  await tap(again, 'Carry on with your site log');
  await expect(field(again, 'Progress')).toHaveValue('Second lift boarded');
  await tap(again, 'Save');
  await expect
    .poll(() => logsOf(firm))
    .toMatchObject([{ progress: 'Second lift boarded', attachments: [{ type: 'photo' }, { type: 'voice' }] }]);
  await expect(button(again, 'Add a site log')).toBeVisible();
  await expect.poll(() => keptFiles(again)).toBe(0);
});

test('a draft that is thrown away takes its files with it', async ({ firm, open }) => {
  const { page, timeline, photo } = await startLog(firm, open);
  await addPhotos(page, 'Take photo', photo);
  await expect(button(page, 'Photo 1')).toBeVisible();
  const again = await restart(page, timeline);
  await tap(again, 'Carry on with your site log');
  expect(await keptFiles(again)).toBe(1);
  await tap(again, 'Back');
  await tap(again, 'Leave');
  await expect(button(again, 'Add a site log')).toBeVisible();
  await expect.poll(() => keptFiles(again)).toBe(0);
});

test('a log that is open under another tab is carried on there, and Home shows that it waits', async ({
  firm,
  open,
}) => {
  const { page, timeline } = await startLog(firm, open);
  await fill(page, 'Progress', 'Base lift up');
  await goTo(page, 'Home');
  await tap(page, 'Add a site log');
  await expect(field(page, 'Progress')).toHaveValue('Base lift up');
  await fill(page, 'Progress', 'Base lift up and boarded');

  const again = await restart(page, timeline);
  await goTo(again, 'Home');
  await tap(again, /^Your site log is not saved yet Mill Lane/);
  await expect(field(again, 'Progress')).toHaveValue('Base lift up and boarded');
  await tap(again, 'Save');
  await expect(button(again, 'Add a site log')).toBeVisible();
  await expect(text(again, 'not saved yet')).toHaveCount(0);
});

test('going back during a recording asks first, and one that the app’s closing cut off is owned up to', async ({
  firm,
  open,
}) => {
  const { page, timeline } = await startLog(firm, open);
  await tap(page, 'Record voice note');
  await expect(button(page, /^Stop recording/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect(button(page, /^Stop recording/)).toBeVisible();

  const again = await restart(page, timeline);
  await tap(again, 'Carry on with your site log');
  await expect(text(again, 'Your voice note was not kept')).toBeVisible();
  await recordFor(again, 1);
  await expect(text(again, 'Your voice note was not kept')).toHaveCount(0);
});

test('a photo removed while another is being added stays removed, and photos alone make a log', async ({
  firm,
  open,
}) => {
  const { page, photo } = await startLog(firm, open);
  await addPhotos(page, 'From gallery', photo);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await page.evaluate(() => {
    const read = Blob.prototype.arrayBuffer;
    const released = new Promise((resolve) => (window.release = resolve));
    Blob.prototype.arrayBuffer = function held() {
      return released.then(() => read.call(this));
    };
  });
  await addPhotos(page, 'From gallery', await cameraPhoto(page, 'other.jpg', [200, 100]));
  await tap(page, 'Photo 1');
  await tap(page, 'Remove photo');
  await expect(button(page, 'Photo 1')).toHaveCount(0);
  await page.evaluate(() => window.release());
  await expect(button(page, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 100);
  await expect(button(page, 'Photo 2')).toHaveCount(0);

  await page.route('**/attachments', (route) => route.abort());
  await tap(page, 'Save');
  const desk = await open(firm.office, { path: `jobs/job?id=${firm.job.id}&tab=logs` });
  await expect(text(desk, '1 file still to come')).toBeVisible();
  await page.unrouteAll();
  await expect(button(desk, 'Photo 1')).toBeVisible();
  await expect(text(desk, 'still to come')).toHaveCount(0);
});

test('a quote’s lines outlive the app, and a colleague’s change meanwhile is not overwritten unseen', async ({
  firm,
  open,
}) => {
  const line = { description: 'Erect', qty: 1, unit_pence: 50_000 };
  const quote = await firm.office.post(`/jobs/${firm.job.id}/quotes`, { lines: [line] });
  const page = await open(firm.office, { path: `jobs/quote-form?jobId=${firm.job.id}&id=${quote.id}` });
  await fill(page, 'Description', 'Erect and strike');
  const address = page.url();
  const context = page.context();
  await page.close();
  await firm.admin.put(`/quotes/${quote.id}`, { lines: [{ ...line, qty: 3 }] });

  const again = await context.newPage();
  await again.goto(address);
  await expect(field(again, 'Description')).toHaveValue('Erect and strike');
  await expect(text(again, 'They changed “Lines” to Erect (3 × £500.00).')).toBeVisible();
  await tap(again, 'Use theirs');
  await expect(field(again, 'Quantity')).toHaveValue('3');
});
