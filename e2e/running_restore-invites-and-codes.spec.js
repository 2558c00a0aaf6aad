import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { anEmail, emptyFirm, smallFirm } from '../api/test/support/firm.js';
import { approvedDay, MONDAY } from '../api/test/support/hours.js';
import { callersAt } from '../api/test/support/process.js';
import { button, fill, openFromMenu, signInThroughScreen, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test('after a restore an open phone sends its taps again, and Home asks the admin about pay runs', async ({
  open,
  install,
}) => {
  const [lost, fresh] = [await install(), await install()];
  let server = await lost.start();
  const firm = await smallFirm(server);
  const file = lost.pathOf('night.backup');
  await lost.run('backup', file);
  const phone = await open(firm.worker);
  await tap(phone, /^Clock in/);
  const entryIds = async (who) => (await who.get('/clock-entries')).map((entry) => entry.id);
  await expect.poll(() => entryIds(firm.admin)).toHaveLength(1);
  const before = await entryIds(firm.admin);

  await server.stop();
  await fresh.restore(file);
  server = await fresh.start({ PORT: new URL(server.url).port });
  const [admin, office] = callersAt(server, firm.admin, firm.office);
  await expect.poll(() => entryIds(admin)).toEqual(before);

  const [adminsHome, officeHome] = [await open(admin), await open(office)];
  await expect(text(officeHome, /Restored from the backup of \d+ \w+ \d{4} at \d\d:\d\d/)).toBeVisible();
  await expect(text(officeHome, /check leavers, roles and approvals/)).toBeVisible();
  await expect(button(officeHome, 'No run was made')).toHaveCount(0);
  await tap(adminsHome, 'No run was made');
  await tap(adminsHome, 'None was made');
  await expect(text(officeHome, /Restored from the backup/)).toHaveCount(0);

  await openFromMenu(adminsHome, 'Settings');
  await expect(text(adminsHome, /The last was made/)).toBeVisible();
});

test('a lost run is made again only for the sum that it paid, and Home then asks about later ones', async ({
  open,
  install,
}) => {
  const [lost, fresh] = [await install(), await install()];
  let server = await lost.start();
  const firm = await smallFirm(server);
  await approvedDay(firm, MONDAY);
  const file = lost.pathOf('night.backup');
  await lost.run('backup', file);
  await server.stop();
  await fresh.restore(file);
  server = await fresh.start();
  const [admin] = callersAt(server, firm.admin);

  const page = await open(admin, { path: 'menu/new-pay-run' });
  await expect(text(page, '£160.00 before tax')).toBeVisible();
  await page.getByRole('checkbox', { name: /Already paid/ }).click();
  await fill(page, 'What the lost run came to', '-20');
  await tap(page, 'Make pay run');
  await expect(text(page, /£180.00 less than Putlog has/)).toBeVisible();
  await fill(page, 'What the lost run came to', '320');
  await tap(page, 'Make pay run');
  await expect(text(page, /£160.00 more than Putlog has/)).toBeVisible();
  await fill(page, 'What the lost run came to', '160');
  await tap(page, 'Make pay run');
  await tap(page, 'Yes, make it');
  await expect.poll(() => admin.get('/pay-runs')).toMatchObject([{ already_paid: true, pay_pence: 16_000 }]);

  await page.goto(`${server.url}/app/`);
  await expect(text(page, /The last pay run here is run 1, for £160.00/)).toBeVisible();
  await tap(page, 'No later run');
  await tap(page, 'None was made');
  await expect(text(page, /Restored from the backup/)).toHaveCount(0);
});

test('the code step outlives the page and a sixth request, and two invites are chosen between', async ({
  page,
  server,
}) => {
  const [real, newcomer, email] = [await emptyFirm(server), await emptyFirm(server), anEmail()];
  for (const { admin } of [real, newcomer]) await admin.post('/users', { name: 'Nat New', role: 'worker', email });
  let code;
  for (let count = 0; count < 5; count += 1)
    code = await server.codeFor(email, () => real.admin.post('/auth/code', { email }));

  await page.goto(`${server.url}/app/`);
  await fill(page, 'Email', email);
  await tap(page, 'Email me a code');
  await expect(text(page, /Use the last one/)).toBeVisible();
  await page.reload();
  await fill(page, 'Code', code);
  await tap(page, 'Sign in');

  await expect(text(page, 'Choose your firm')).toBeVisible();
  await tap(page, new RegExp(`Run by ${real.admin.email}`));
  await expect(text(page, 'Hello, Nat')).toBeVisible();
  const hasOpened = async ({ admin }) => Boolean((await admin.get('/users?search=Nat'))[0].signed_in_at);
  expect([await hasOpened(real), await hasOpened(newcomer)]).toEqual([true, false]);
});

test('an admin’s new email waits for its code', async ({ page, server }) => {
  const { admin } = await emptyFirm(server);
  const email = anEmail();
  await admin.post('/users', { name: 'Nat New', role: 'worker', email: anEmail() });
  await page.goto(`${server.url}/app/`);
  await signInThroughScreen(page, server, admin.email);
  await openFromMenu(page, 'Workforce');
  await tap(page, /Nat New/);
  await expect(text(page, 'This server sends no mail. Their code is in its log.')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, /Alex Owner/);
  await tap(page, 'Edit');
  await fill(page, 'Email', email);
  await tap(page, 'Save');
  await expect(text(page, 'Your new email needs a code')).toBeVisible();
  expect((await admin.get('/me')).email).toBe(admin.email);
  await fill(page, 'Code', await server.codeFor(email, () => tap(page, 'Email me a code')));
  await tap(page, 'Change my email');
  await expect(text(page, 'Your email has been changed.')).toBeVisible();
  await page.goto(`${server.url}/app/menu/settings`);
  await expect(text(page, email)).toBeVisible();
  expect((await server.signIn(email)).id).toBe(admin.id);
});

test('an import’s result says when its invites are held up', async ({ open, install }) => {
  const mailServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: (address, session, done) => done(Object.assign(new Error('Too fast'), { responseCode: 451 })),
  });
  await once(mailServer.listen(0, '127.0.0.1'), 'listening');
  mailServer.server.unref();
  const storage = await install();
  const withoutMail = await storage.start();
  const firm = await emptyFirm(withoutMail);
  await withoutMail.stop();
  const server = await storage.start({ SMTP_URL: `smtp://127.0.0.1:${mailServer.server.address().port}` });

  const page = await open(callersAt(server, firm.admin)[0]);
  await tap(page, 'Import people');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose a file')]);
  const buffer = Buffer.from(`Name,Email\nAnn Able,${anEmail()}\nBob Baker,${anEmail()}`);
  await chooser.setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('checkbox', { name: /^Email invites/ }).click();
  await tap(page, 'Import 2 people');
  await expect(text(page, '2 invites held up')).toBeVisible();
});
