import { launchOptions } from '../scripts/browser.js';
import { button, fill, goTo, openFromMenu, readyForOffline, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { addPhotos, cameraPhoto, keptFiles, recordFor, sign } from './support/siteLogs.js';

// The whole browser, for its microphone.
test.use({ launchOptions });

const PROGRESS = 'Third lift boarded out & tied in <east side>';
const ALLOWED = { permissions: ['camera', 'microphone'] };

const timeline = (job) => ({ path: `jobs/job?id=${job.id}&tab=logs` });
const logsOf = ({ office, job }) => office.get(`/site-logs?job_id=${job.id}`);

const writeFullLog = async (page, seconds) => {
  await fill(page, 'Progress', PROGRESS);
  const photo = await cameraPhoto(page, 'lift.jpg');
  await addPhotos(page, 'Take photo', photo);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await addPhotos(page, 'From gallery', photo);
  await expect(button(page, 'Photo 2')).toBeVisible();
  await recordFor(page, seconds);
  await sign(page);
  await tap(page, 'Save');
  await expect(text(page, 'A signature needs the name of the person who signed.')).toBeVisible();
  await fill(page, 'Signed by', 'Siân O’Neill');
  await tap(page, 'Save');
  await expect(text(page, 'Log saved on this phone')).toBeVisible();
};

const expectFullLog = async (page) => {
  await expect(text(page, PROGRESS)).toBeVisible();
  for (const name of ['Photo 1', 'Photo 2'])
    await expect(button(page, name).locator('img')).toHaveJSProperty('naturalWidth', 300);
  await expect(page.getByRole('img', { name: 'Signature of Siân O’Neill' }).locator('path')).toHaveAttribute(
    'd',
    /^M\d+ \d+l0 1(L\d+ \d+){8,}$/,
  );
  await expect(button(page, /^Play voice note/)).toBeVisible();
};

test('Acceptance check 11: Site log with media', async ({ firm, open }) => {
  const desk = await open(firm.office, timeline(firm.job));
  await expect(text(desk, 'No site logs yet')).toBeVisible();
  const phone = await open(firm.worker, { ...timeline(firm.job), ...ALLOWED });
  await tap(phone, 'Add a site log');
  await writeFullLog(phone, 30);

  await expectFullLog(desk);
  await tap(desk, 'Photo 2');
  await expect(desk.getByRole('img', { name: 'Photo 2, enlarged' })).toBeVisible();
  await tap(desk, 'Close');
  await tap(desk, /^Play voice note · 0:3\d$/);
  await tap(desk, /^Stop voice note/);

  const [{ attachments }] = await logsOf(firm);
  const sound = await firm.office.get(`/attachments/${attachments.find(({ type }) => type === 'voice').id}`);
  const decode = async (bytes) =>
    (await new OfflineAudioContext(1, 1, 8000).decodeAudioData(Uint8Array.from(bytes).buffer)).duration;
  expect(await desk.evaluate(decode, [...sound])).toBeGreaterThan(25);
  await expectFullLog(phone);
  await expect.poll(() => keptFiles(phone)).toBe(0);
});

test('Acceptance check 11, starting offline on a job never opened, with a reload before sync', async ({
  firm,
  open,
}) => {
  const phone = await open(firm.worker, ALLOWED);
  await expect(button(phone, 'Add a site log')).toBeVisible();
  await readyForOffline(phone);
  await phone.context().setOffline(true);
  await tap(phone, 'Add a site log');
  await writeFullLog(phone, 2);
  await phone.reload();
  await openFromMenu(phone, /^Outbox/);
  await expect(text(phone, 'Pending')).toHaveCount(5);
  expect(await keptFiles(phone)).toBe(4);
  expect(await logsOf(firm)).toEqual([]);

  await phone.context().setOffline(false);
  const desk = await open(firm.office, timeline(firm.job));
  await expectFullLog(desk);
  await tap(desk, /^Play voice note/);
  await expect(button(desk, /^Stop voice note/)).toBeVisible();
  await expect(button(desk, /^Play voice note/)).toBeVisible();
  await expect(text(desk, 'cannot play')).toHaveCount(0);
});

test('Acceptance check 12: Camera permission denied', async ({ firm, open }) => {
  const phone = await open(firm.worker, { ...timeline(firm.job), permissions: [] });
  await tap(phone, 'Add a site log');
  await fill(phone, 'Progress', PROGRESS);
  await tap(phone, 'Take photo');
  await expect(text(phone, 'Putlog needs the camera to take site photos.')).toBeVisible();
  await tap(phone, /^Camera is not allowed.*Settings$/);
  await expect(text(phone, 'Set Camera to Allow')).toBeVisible();
  await tap(phone, 'Close');
  await tap(phone, 'Record voice note');
  await expect(button(phone, /^Microphone is not allowed.*Settings$/)).toBeVisible();

  await tap(phone, 'Save');
  await expect(text(phone, /^Received/)).toBeVisible();
  expect(await logsOf(firm)).toMatchObject([{ progress: PROGRESS, attachments: [] }]);
});

test('a 12-megapixel portrait photo arrives upright and within 2 MB, and bad files beside it cost nothing', async ({
  firm,
  open,
}) => {
  const phone = await open(firm.worker, timeline(firm.job));
  await tap(phone, 'Add a site log');
  await fill(phone, 'Progress', PROGRESS);
  const photo = await cameraPhoto(phone, 'portrait.jpg', [4032, 3024]);
  expect(photo.buffer.length).toBeGreaterThan(8_000_000);
  const bad = (name, content) => ({ name, mimeType: 'image/jpeg', buffer: Buffer.from(content) });
  await addPhotos(phone, 'From gallery', [bad('empty.jpg', ''), bad('page.jpg', '<html></html>'), photo]);
  await expect(text(phone, '“empty.jpg” is an empty file. “page.jpg” is not a picture')).toBeVisible();
  await tap(phone, 'Save');

  await expect.poll(() => logsOf(firm)).toMatchObject([{ progress: PROGRESS, attachments: [{ type: 'photo' }] }]);
  const stored = await firm.office.get(`/attachments/${(await logsOf(firm))[0].attachments[0].id}`);
  expect(stored.length).toBeLessThanOrEqual(2 * 1024 * 1024);
  const look = async (base64) => {
    const picture = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]));
    const context = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
    context.drawImage(picture, 0, 0);
    const isRed = (y) => context.getImageData(picture.width / 2, y, 1, 1).data[0] > 240;
    return { width: picture.width, height: picture.height, redTop: isRed(20), redFoot: isRed(picture.height - 20) };
  };
  expect(await phone.evaluate(look, stored.toString('base64'))).toEqual({
    width: 1440,
    height: 1920,
    redTop: true,
    redFoot: false,
  });
});

test('a refused log keeps its text and photo until it is sent again, and an unsent one can be deleted', async ({
  firm,
  open,
}) => {
  const { office, worker, gang, job } = firm;
  const phone = await open(worker, timeline(job));
  await expect(text(phone, 'No site logs yet')).toBeVisible();
  await phone.context().setOffline(true);
  for (const progress of ['Written by mistake', PROGRESS]) {
    await tap(phone, 'Add a site log');
    await fill(phone, 'Progress', progress);
    await addPhotos(phone, 'From gallery', await cameraPhoto(phone, 'lift.jpg'));
    await expect(text(phone, '1 of 20')).toBeVisible();
    await tap(phone, 'Save');
  }
  await expect(text(phone, 'It will go when there is signal')).toHaveCount(2);
  await button(phone, 'Delete log').last().click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Delete log' }).click();
  await expect.poll(() => keptFiles(phone)).toBe(1);

  const [assignment] = await office.get(`/jobs/${job.id}/assignments`);
  await office.delete(`/assignments/${assignment.id}`);
  await phone.context().setOffline(false);
  await openFromMenu(phone, /^Outbox/);
  await expect(text(phone, 'Not accepted')).toBeVisible();
  await expect(text(phone, 'Your gang is not assigned to that job.')).toBeVisible();
  await expect(text(phone, PROGRESS)).toBeVisible();

  await office.post(`/jobs/${job.id}/assignments`, { gang_id: gang.id, from: '2020-01-01' });
  await goTo(phone, 'Jobs');
  await tap(phone, 'Send again');
  await expect.poll(() => logsOf(firm)).toMatchObject([{ progress: PROGRESS, attachments: [{ type: 'photo' }] }]);
});

test('a log that has gone stays on the timeline when the list cannot be fetched again', async ({ firm, open }) => {
  const phone = await open(firm.worker, { ...timeline(firm.job), serviceWorkers: 'block' });
  await expect(text(phone, 'No site logs yet')).toBeVisible();
  await phone.route(/site-logs\?/, (route) => route.abort());
  await tap(phone, 'Add a site log');
  await fill(phone, 'Progress', PROGRESS);
  await tap(phone, 'Save');
  await expect(text(phone, 'Showing what was last loaded')).toBeVisible();
  await expect(text(phone, 'It will go when there is signal')).toHaveCount(0);
  await expect(text(phone, PROGRESS)).toBeVisible();
});

test('an upload that fails five times says so, and goes when tapped', async ({ firm, open }) => {
  const phone = await open(firm.worker, { ...timeline(firm.job), serviceWorkers: 'block' });
  await phone.route('**/attachments', (route) =>
    route.fulfill({ status: 200, contentType: 'text/html', body: 'Sign in to the site Wi-Fi' }),
  );
  await tap(phone, 'Add a site log');
  await fill(phone, 'Progress', PROGRESS);
  await addPhotos(phone, 'From gallery', await cameraPhoto(phone, 'lift.jpg'));
  await expect(text(phone, '1 of 20')).toBeVisible();
  await tap(phone, 'Save');
  await expect(button(phone, /^Failed, tap to retry/)).toBeVisible({ timeout: 60_000 });
  expect(await logsOf(firm)).toMatchObject([{ progress: PROGRESS, attachments: [] }]);

  await phone.unroute('**/attachments');
  await tap(phone, /^Failed, tap to retry/);
  await expect.poll(() => logsOf(firm)).toMatchObject([{ attachments: [{ type: 'photo' }] }]);
});
