import { emptyFirm } from '../api/test/support/firm.js';
import { button, fill, goTo, openFromMenu, signInAs, tap, text } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const tick = (page, name) => page.getByRole('checkbox', { name }).click();

test('an admin changes the company’s details, which the office can only read', async ({ firm, open }) => {
  const office = await open(firm.office, { path: 'menu/company' });
  await expect(text(office, 'Only an admin can change these')).toBeVisible();
  await expect(button(office, 'Edit')).toHaveCount(0);

  const page = await open(firm.admin);
  await openFromMenu(page, 'Settings');
  await tap(page, /^Company details/);
  await tap(page, 'Edit');
  await fill(page, 'Company UTR (optional)', '1234567890');
  await fill(page, 'Start time', '645');
  for (const name of ['Saturday', 'Monday', 'Yard and Travel time']) await tick(page, name);
  await tap(page, 'Save');
  await expect(text(page, 'That is not a valid UTR')).toBeVisible();
  await fill(page, 'Company UTR (optional)', '21088 34503');
  await tap(page, 'Save');

  for (const each of [page, office])
    await expect(text(each, 'Tuesday, Wednesday, Thursday, Friday, Saturday')).toBeVisible();
  expect(await firm.admin.get('/company')).toMatchObject({
    utr: '2108834503',
    start_time: '06:45',
    activities_enabled: true,
  });
});

const openSettingsFromHome = async (page) => {
  await expect(page.getByRole('heading', { name: /^Hello/ })).toBeVisible();
  await openFromMenu(page, 'Settings');
};

test('someone switches company, which ends the old session, and starts another', async ({ server, firm, open }) => {
  const other = await emptyFirm(server);
  await other.admin.patch('/company', { name: 'Southside Access' });
  await other.admin.post('/users', { name: 'Will Work', role: 'office', email: firm.worker.email });

  const page = await open(firm.worker, { path: 'menu/settings' });
  await expect(text(page, 'Worker · Northgate Scaffolding')).toBeVisible();
  await tap(page, 'Switch to Southside Access');
  await openSettingsFromHome(page);
  await expect(text(page, 'Office · Southside Access')).toBeVisible();
  await expect.poll(async () => (await firm.worker.try.get('/me')).status).toBe(401);

  await tap(page, 'Start another company');
  await expect(button(page, 'Switch to Northgate Scaffolding')).toBeVisible();
  await fill(page, 'Company name', 'Work & Sons');
  await fill(page, 'Your name', 'Will Work');
  await tap(page, 'Create company');
  await openSettingsFromHome(page);
  await expect(text(page, 'Admin · Work & Sons')).toBeVisible();
  await expect(button(page, /^Switch to/)).toHaveCount(2);
});

test('switching warns of an unsent clock-in, which is sent on switching back', async ({ firm, open }) => {
  const page = await open(firm.worker, { path: 'menu/settings', serviceWorkers: 'block' });
  await page.route('**/clock-entries', (route) => route.abort());
  await goTo(page, 'Clock');
  await tap(page, /^Clock in/);
  await expect(button(page, /Clock out/)).toBeVisible();
  await goTo(page, 'Menu');
  await tap(page, 'Start another company');
  await expect(text(page, '1 thing not sent yet')).toBeVisible();
  await tap(page, 'Switch anyway');
  await expect(button(page, 'Create company')).toBeVisible();

  await page.unrouteAll();
  await tap(page, 'Switch to Northgate Scaffolding');
  await expect
    .poll(async () => (await firm.admin.get('/clock-entries')).map((entry) => entry.user_id))
    .toEqual([firm.worker.id]);
});

test('a leaver can go on to another company', async ({ server, firm, open }) => {
  const other = await emptyFirm(server);
  await other.admin.patch('/company', { name: 'Southside Access' });
  await other.admin.post('/users', { name: 'Will Work', role: 'worker', email: firm.worker.email });
  const page = await open(firm.worker);
  await firm.admin.patch(`/users/${firm.worker.id}`, { active: false });
  await expect(text(page, 'You no longer work for Northgate Scaffolding')).toBeVisible();
  await tap(page, 'Switch to Southside Access');
  await openFromMenu(page, 'Settings');
  await expect(text(page, 'Worker · Southside Access')).toBeVisible();
});

test('a passkey is added, signs in, and stops working once removed', async ({ server, firm, page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const signOutThenUsePasskey = async () => {
    await tap(page, 'Back');
    await tap(page, 'Sign out');
    await tap(page, 'Use a passkey');
  };

  await signInAs(page, firm.worker, 'menu/passkeys');
  await tap(page, 'Add a passkey');
  await expect(text(page, 'Passkeys work only when Putlog is opened at localhost')).toBeVisible();

  await signInAs(page, { ...firm.worker, url: server.url.replace('127.0.0.1', 'localhost') }, 'menu/passkeys');
  await tap(page, 'Add a passkey');
  await expect(text(page, 'Not used yet')).toBeVisible();
  await tap(page, 'Add a passkey');
  await expect(text(page, 'This device already has a passkey')).toBeVisible();

  await signOutThenUsePasskey();
  await openFromMenu(page, 'Settings');
  await expect(text(page, firm.worker.email)).toBeVisible();
  await tap(page, /^Passkeys/);
  await expect(text(page, 'Last used')).toBeVisible();
  await tap(page, 'Remove');
  await tap(page, 'Remove passkey');
  await expect(text(page, 'No passkeys yet')).toBeVisible();

  await signOutThenUsePasskey();
  await expect(text(page, 'That passkey has been removed')).toBeVisible();
});
