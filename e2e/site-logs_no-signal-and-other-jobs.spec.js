import { button, fill, goTo, openFromMenu, openTab, pickOption, readyForOffline, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { addPhotos, cameraPhoto } from './support/siteLogs.js';

test('with no signal, a job that was never opened opens, and its log names the site', async ({ firm, open }) => {
  const phone = await open(firm.worker);
  await phone.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('/jobs-in-hand')));
  await readyForOffline(phone);
  await phone.context().setOffline(true);
  await phone.reload();
  await goTo(phone, 'Jobs');
  await tap(phone, /^Mill Lane/);
  await openTab(phone, 'Logs');
  await tap(phone, 'Add a site log');
  await expect(text(phone, 'Mill Lane, Leeds')).toBeVisible();
  await fill(phone, 'Progress', 'Base lift up');
  await tap(phone, 'Save');
  await expect(text(phone, /^Pending$/)).toBeVisible();
  await expect(text(phone, 'Base lift up')).toBeVisible();
  await openFromMenu(phone, /^Outbox/);
  await expect(text(phone, /^Site log · Mill Lane/)).toBeVisible();
});

test('a log whose job has gone is viewed, and sent to another job with its photo', async ({ firm, open }) => {
  const lead = await firm.addJob('Elm Road', firm.gang);
  const phone = await open(firm.worker, { path: `jobs/site-log-editor?jobId=${lead.id}` });
  await expect(text(phone, 'Elm Road')).toBeVisible();
  await fill(phone, 'Progress', 'Base lift up');
  await addPhotos(phone, 'From gallery', await cameraPhoto(phone, 'lift.jpg'));
  await expect(button(phone, 'Photo 1')).toBeVisible();
  await firm.office.delete(`/jobs/${lead.id}`);
  await tap(phone, 'Save');

  await openFromMenu(phone, /^Outbox/);
  await tap(phone, 'View and send');
  await expect(text(phone, 'Base lift up')).toBeVisible();
  await expect(button(phone, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 300);
  await pickOption(phone, 'Send it to', 'Mill Lane');
  await tap(phone, 'Send the log');
  await expect
    .poll(() => firm.office.get(`/site-logs?job_id=${firm.job.id}`))
    .toMatchObject([{ progress: 'Base lift up', attachments: [{ type: 'photo' }], files_to_come: 0 }]);
});

test('a touch above the signature sheet asks before it throws a signature away', async ({ firm, open }) => {
  const phone = await open(firm.worker, { path: `jobs/site-log-editor?jobId=${firm.job.id}` });
  await tap(phone, 'Add signature');
  await phone.getByRole('img', { name: 'Signature pad' }).click();
  await phone.mouse.click(200, 20);
  await tap(phone, 'Keep signing');
  await tap(phone, 'Done');
  await expect(phone.getByRole('img', { name: 'The signature' })).toBeVisible();
});

test('a job that is assigned while the app is open is in Jobs with no signal', async ({ firm, open }) => {
  const phone = await open(firm.worker, { path: 'jobs' });
  await expect(button(phone, /^Mill Lane/)).toBeVisible();
  await readyForOffline(phone);
  // The list is not refreshed while its tab is behind. This makes sure of it.
  await phone.route(/\/jobs\?/, (route) => route.abort());
  await firm.addJob('Elm Road', firm.gang);
  await phone.waitForFunction(() =>
    Object.entries(localStorage).some(([key, kept]) => key.endsWith('/jobs-in-hand') && kept.includes('Elm Road')),
  );
  await phone.context().setOffline(true);
  await phone.reload();
  await expect(button(phone, /J-000/)).toHaveText([/^Elm Road/, /^Mill Lane/]);
});
