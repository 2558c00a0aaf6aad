import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { softPasskey } from './support/authenticator.js';
import { clientFor } from './support/client.js';
import { anEmail, emptyFirm } from './support/firm.js';

const SITE = 'https://putlog.example.com';
const FINGERPRINT = Array(32).fill('AB').join(':');

const api = await startApi({
  PUBLIC_URL: SITE,
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
});

const challenge = () => api.anonymous.post('/auth/challenge');
const verify = (passkey) => api.anonymous.try.post('/auth/verify', { passkey });

const withPasskey = async () => {
  const { admin } = await emptyFirm(api);
  const device = softPasskey(SITE);
  const added = await admin.post('/passkeys', {
    name: 'iPhone',
    passkey: device.create(await admin.post('/passkeys/challenge')),
  });
  return { admin, device, added };
};

test('a passkey signs its email in, from a browser or the Android app, to the company last used', async () => {
  const { admin, device } = await withPasskey();
  assert.equal((await verify(device.get(await challenge()))).data.user.id, admin.id);

  const other = await emptyFirm(api);
  await other.admin.post('/users', { name: 'Alex Owner', role: 'worker', email: admin.email });
  await admin.post('/auth/switch', { company_id: other.company.id });
  const android = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;
  const { user } = (await verify(device.get(await challenge(), { at: android }))).data;
  assert.deepEqual([user.company_id, user.role], [other.company.id, 'worker']);
});

test('a challenge works once, also when two answers arrive together, and not after it expires', async () => {
  const { device } = await withPasskey();
  const answer = device.get(await challenge());
  assert.deepEqual(
    (await Promise.all([verify(answer), verify(answer)])).map((reply) => reply.status).sort(),
    [200, 422],
  );

  const late = device.get(await challenge());
  await api.sql(`UPDATE passkey_challenges SET expires_at = expires_at - interval '6 minutes'`);
  assert.equal((await verify(late)).status, 422);
});

test('an answer is refused from another site, another key, a locked device or a challenge not meant for it', async () => {
  const { admin, device } = await withPasskey();
  const genuine = device.get(await challenge());
  for (const answer of [
    device.get(await challenge(), { at: 'https://other.example.com' }),
    { ...genuine, response: softPasskey(SITE).get(await challenge()).response },
    device.get(await challenge(), { unlocked: false }),
    device.get({ ...(await challenge()), challenge: (await admin.post('/passkeys/challenge')).challenge }),
    { ...genuine, response: { ...genuine.response, clientDataJSON: 'AAAA' } },
    { id: genuine.id },
  ])
    assert.equal((await verify(answer)).status, 422);
  assert.equal((await verify(genuine)).status, 200);
});

test('only its owner sees, adds or removes a passkey, and a removed one no longer signs in', async () => {
  const { admin, device, added } = await withPasskey();
  const { admin: stranger } = await emptyFirm(api);
  assert.deepEqual(await stranger.get('/passkeys'), []);
  assert.equal((await stranger.try.delete(`/passkeys/${added.id}`)).status, 404);
  for (const passkey of [
    softPasskey(SITE).create(await admin.post('/passkeys/challenge')),
    device.create(await stranger.post('/passkeys/challenge')),
  ])
    assert.equal((await stranger.try.post('/passkeys', { name: 'Not mine', passkey })).status, 422);

  assert.deepEqual(await admin.get('/passkeys'), [added]);
  await admin.delete(`/passkeys/${added.id}`);
  assert.match((await verify(device.get(await challenge()))).error, /has been removed/);
});

const addPasskey = async (who) => {
  const device = softPasskey(SITE);
  await who.post('/passkeys', { name: 'Laptop', passkey: device.create(await who.post('/passkeys/challenge')) });
  return device;
};

/** The caller that a reply from signing in gives, or null if it was refused. */
const callerFrom = ({ data }) => (data ? Object.assign(clientFor(api.url, data.token), { id: data.user.id }) : null);
const openWith = async (device) => callerFrom(await verify(device.get(await challenge())));
const peopleOpenTo = async (who) => (await who.get('/auth/companies')).map((each) => each.user_id).sort();

for (const [how, takeAway] of Object.entries({
  cleared: (admin, leaver) => admin.patch(`/users/${leaver.id}`, { email: null, active: false }),
  changed: (admin, leaver) => admin.patch(`/users/${leaver.id}`, { email: anEmail() }),
  'deleted with their account': (admin, leaver) => leaver.delete('/me'),
}))
  test(`no passkey, session or code passes with an address that is ${how}`, async () => {
    const { admin, addPerson } = await emptyFirm(api);
    const leaver = await addPerson('Lee Leaver', 'office');
    const { email } = leaver;
    const device = await addPasskey(leaver);
    const noCompany = callerFrom(await leaver.try.post('/auth/switch', { company_id: null }));
    const code = await api.newCode(email);
    await takeAway(admin, leaver);
    assert.equal((await api.anonymous.try.post('/auth/verify', { email, code })).status, 422);
    // The mailbox's password has not been changed yet.
    const meanwhile = await api.signIn(email);
    const laterDevice = await addPasskey(meanwhile);

    const starter = await admin.post('/users', { name: 'Sam Starter', role: 'office', email });
    assert.deepEqual([await openWith(device), await openWith(laterDevice)], [null, null]);
    for (const old of [leaver, noCompany, meanwhile]) assert.equal((await old.try.get('/auth/companies')).status, 401);
    const successor = await api.signIn(email);
    assert.deepEqual([successor.id, await successor.get('/passkeys')], [starter.id, []]);
    assert.equal((await openWith(await addPasskey(successor))).id, starter.id);
  });

test('a leaver keeps their other company, and from it can neither open nor delete their successor', async () => {
  const [firm, other] = [await emptyFirm(api), await emptyFirm(api)];
  const leaver = await firm.addPerson('Lee Leaver', 'office');
  const { email } = leaver;
  const elsewhere = await other.admin.post('/users', { name: 'Lee Leaver', role: 'worker', email });
  const device = await addPasskey(leaver);
  const code = await api.newCode(email);
  await firm.admin.patch(`/users/${leaver.id}`, { email: null });
  const starter = await firm.admin.post('/users', { name: 'Sam Starter', role: 'office' });
  await firm.admin.patch(`/users/${starter.id}`, { email });

  const byCode = callerFrom(await api.anonymous.try.post('/auth/verify', { email, code }));
  const byNewPasskey = await openWith(await addPasskey(byCode));
  for (const old of [byCode, byNewPasskey, await openWith(device)]) {
    assert.deepEqual(await peopleOpenTo(old), [elsewhere.id]);
    assert.equal((await old.try.post('/auth/switch', { company_id: firm.company.id })).status, 404);
  }
  await byCode.delete('/me');
  assert.equal((await firm.admin.get(`/users/${starter.id}`)).email, email);
});

for (const [how, prove] of Object.entries({
  'in the app': async (admin, email) => admin.post('/me/email', { email, code: await api.newCode(email) }),
  'by signing in': async (admin, email, { id }) => (await api.signIn(email)).post('/auth/switch', { company_id: id }),
}))
  test(`a passkey follows its owner’s new email, proved ${how}, and opens nobody else at either address`, async () => {
    const { admin, device, added } = await withPasskey();
    const { company } = await admin.get('/me');
    const email = anEmail();
    await (await emptyFirm(api)).admin.post('/users', { name: 'Sam Stranger', role: 'admin', email });
    await admin.patch(`/users/${admin.id}`, { email });
    await prove(admin, email, company);

    const owner = await openWith(device);
    assert.equal((await owner.get('/me')).email, email);
    await owner.post('/users', { name: 'Sam Starter', role: 'office', email: admin.email });
    assert.deepEqual(await peopleOpenTo(await openWith(device)), [admin.id]);
    await (await api.signIn(email)).delete(`/passkeys/${added.id}`);
    assert.equal(await openWith(device), null);
  });

test('signing in needs a code or a passkey', async () => {
  assert.deepEqual((await api.anonymous.try.post('/auth/verify', { email: 'sam@example.com' })).fields, {
    code: 'Fill this in.',
  });
  assert.deepEqual((await api.anonymous.try.post('/auth/verify', { code: '123456' })).fields, {
    email: 'Fill this in.',
  });
});

test('the association files name the phone apps, as bare JSON', async () => {
  const read = async (name) => {
    const response = await fetch(`${api.url}/.well-known/${name}`);
    assert.match(response.headers.get('content-type'), /^application\/json/);
    return response.json();
  };
  assert.deepEqual(await read('apple-app-site-association'), {
    webcredentials: { apps: ['ABCDE12345.uk.putlog.app'] },
  });
  assert.deepEqual(
    (await read('assetlinks.json')).map((link) => link.target),
    [{ namespace: 'android_app', package_name: 'uk.putlog.app', sha256_cert_fingerprints: [FINGERPRINT] }],
  );
});

test('one network cannot pile up unanswered challenges', async () => {
  await api.sql('DELETE FROM passkey_challenges');
  await challenge();
  await api.sql(
    `INSERT INTO passkey_challenges SELECT n::text, null, address, expires_at FROM passkey_challenges, generate_series(1, 299) n`,
  );
  assert.equal((await api.anonymous.try.post('/auth/challenge')).status, 429);
});
