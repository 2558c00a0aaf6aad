// What someone with no more than an email address can do to a server and to the people on it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { LIMITS } from '../../rules/basics/limits.js';
import { startApi } from './support/api.js';
import { clientFor } from './support/client.js';
import { anEmail, emptyFirm } from './support/firm.js';
import { assertHas, assertRefused } from './support/hours.js';
import { pdf, uploadOf } from './support/uploads.js';

const api = await startApi({ TRUST_PROXY: '1', FILES_GB_PER_PERSON: '0.001' });
const { config } = await import('../src/config.js');
const { issueCode } = await import('../src/services/signIn/signInCodes.js');

const from = (address) => ({ 'x-forwarded-for': address });
const verify = (address, email, code) => api.anonymous.try.post('/auth/verify', { email, code }, from(address));
const askFrom = (address, email) => api.anonymous.try.post('/auth/code', { email }, from(address));
const codeFrom = async (address, email) => (await issueCode(email, address)).code;
const invite = (admin, email) => admin.post('/users', { name: 'Nat New', role: 'worker', email });
const inviteStateOf = async (admin, person) => (await admin.get(`/users/${person.id}/email`)).invite.state;

/** Guesses until refused for another reason, and returns how many guesses were looked at. */
const guessAway = async (address, email, codes) => {
  const wrong = ['000000', '111111', '222222'].find((guess) => !codes.includes(guess));
  let count = 0;
  while (/not right/.test((await verify(address, email, wrong)).error)) count += 1;
  return count;
};

describe('using up a colleague’s codes and guesses', () => {
  const [PEST, OWNER] = ['192.0.2.1', '192.0.2.2'];
  const pester = async (email, known = []) => {
    const codes = [];
    for (let round = 0; round < LIMITS.codesPerEmail; round += 1) {
      codes.push(await codeFrom(PEST, email));
      await guessAway(PEST, email, [...known, ...codes]);
    }
    await assertRefused(askFrom(PEST, email), 429, /Use the last one/);
  };

  test('does not stop them asking for another from their own connection', async () => {
    const email = anEmail();
    await pester(email);
    assert.equal((await askFrom(OWNER, email)).status, 200);
    const code = await codeFrom(OWNER, email);
    await guessAway(PEST, email, [code]);
    assert.equal((await verify(OWNER, email, code)).status, 200);
  });

  test('does not spoil the code that they already have', async () => {
    const email = anEmail();
    const code = await codeFrom(OWNER, email);
    await guessAway(PEST, email, [code]);
    await pester(email, [code]);
    assert.equal((await verify(OWNER, email, code)).status, 200);
  });

  test('from any number of addresses gets 25 guesses and 15 emails', async () => {
    const email = anEmail();
    let guesses = 0;
    for (let host = 1; host <= 15; host += 1)
      guesses += await guessAway(`198.51.100.${host}`, email, [await codeFrom(`198.51.100.${host}`, email)]);
    assert.equal(guesses, 25);
    await assertRefused(askFrom(OWNER, email), 429);
  });

  test('from one IPv6 connection counts as from one address', async () => {
    const email = anEmail();
    for (let host = 1; host <= 5; host += 1) await askFrom(`2001:db8::${host}`, email);
    await assertRefused(askFrom('2001:0db8:0:0:1:2:3:4', email), 429);
    assert.equal((await askFrom('2001:db8:0:1::1', email)).status, 200);
  });
});

describe('a newcomer’s firm', () => {
  test('that adds an email which a real firm has invited is not opened unasked', async () => {
    const [real, newcomer, email] = [await emptyFirm(api), await emptyFirm(api), anEmail()];
    await invite(real.admin, email);
    await invite(newcomer.admin, email);

    const person = await api.signIn(email);
    assertHas(await person.get('/me'), { company_id: null });
    assert.deepEqual(
      (await person.get('/auth/companies')).map((company) => company.invited_by),
      [real.admin.email, newcomer.admin.email],
    );
    await person.post('/auth/switch', { company_id: real.company.id });
    assertHas(await (await api.signIn(email)).get('/me'), { company_id: real.company.id });
  });

  test('has a day’s allowance of invites, past which people are still added', async () => {
    const { admin, company } = await emptyFirm(api);
    await api.sql(
      `INSERT INTO invites (company_id, user_id, email, state) SELECT $1, $2, n, 'sent' FROM generate_series(2, $3) n`,
      [company.id, admin.id, LIMITS.invitesPerDay],
    );
    assert.equal(await inviteStateOf(admin, await invite(admin, anEmail())), 'printed');
    const late = await invite(admin, anEmail());
    assert.equal(await inviteStateOf(admin, late), 'over_allowance');
    await assertRefused(admin.try.post(`/users/${late.id}/invite`), 429, /too many invites/);
    assert.equal((await api.signIn(late.email)).id, late.id);

    await api.sql(`UPDATE invites SET created_at = created_at - interval '25 hours' WHERE company_id = $1`, [
      company.id,
    ]);
    for (let again = 0; again < LIMITS.invitesPerEmail; again += 1) await admin.post(`/users/${late.id}/invite`);
    await assertRefused(admin.try.post(`/users/${late.id}/invite`), 429);
  });

  test('has room for files that grows with the people who sign in', async () => {
    const firm = await emptyFirm(api);
    const van = await firm.admin.post('/vehicles', { reg: 'AB12 CDE', make_model: 'Transit' });
    const upload = (id = randomUUID()) =>
      firm.admin.try.post('/attachments', uploadOf(pdf(700_000), { id, type: 'document', vehicle_id: van.id }));
    const { data: first } = await upload();
    await assertRefused(upload(), 429, /all its room for files/);
    assert.equal((await upload(first.id)).status, 200);
    await firm.addPerson('Will Work', 'worker');
    assert.equal((await upload()).status, 200);
  });

  test('cannot be started over and over by one email', async () => {
    const { admin } = await emptyFirm(api);
    const startAnother = async () => {
      const { token } = await admin.post('/auth/switch', { company_id: null });
      return clientFor(api.url, token).try.post('/companies', { name: 'Another' });
    };
    for (let count = 1; count < LIMITS.companiesPerDay; count += 1) assert.equal((await startAnother()).status, 200);
    await assertRefused(startAnother(), 429);
  });

  test('cannot be started when sign-up is closed, while invited people still get in', async (t) => {
    const firm = await emptyFirm(api);
    config.SIGN_UP = 'closed';
    t.after(() => (config.SIGN_UP = 'open'));
    const visitor = await api.signIn(anEmail());
    assertHas(await visitor.get('/me'), { may_create_company: false });
    await assertRefused(visitor.try.post('/companies', { name: 'Newcomer' }), 403, /not taking new companies/);
    assertHas(await (await firm.addPerson('Will Work', 'worker')).get('/me'), { company_id: firm.company.id });
  });
});

describe('changing your own email', () => {
  test('keeps the session that proves it, through a lost reply, and ends the others', async () => {
    const { admin } = await emptyFirm(api);
    const [otherPhone, email] = [await api.signIn(admin.email), anEmail()];
    await admin.patch(`/users/${admin.id}`, { email });
    const proof = { email, code: await api.newCode(email), attempt: crypto.randomUUID() };
    await admin.post('/me/email', proof);
    await admin.post('/me/email', proof);
    assertHas(await admin.get('/me'), { email });
    await assertRefused(otherPhone.try.get('/me'), 401);
  });

  test('to a mistyped one locks nobody out, and lapses', async () => {
    const { admin } = await emptyFirm(api);
    const slip = anEmail();
    assertHas(await admin.patch(`/users/${admin.id}`, { name: 'Al', email: slip }), { name: 'Al', email: admin.email });
    assertHas(await admin.get(`/users/${admin.id}/email`), { unproved_email: slip });
    assert.equal((await api.signIn(admin.email)).id, admin.id);

    await api.sql(`UPDATE unproved_emails SET created_at = now() - interval '61 minutes' WHERE email = $1`, [slip]);
    assert.equal((await api.signIn(slip)).id, null);
  });

  test('takes effect on signing in with the new one, and ends the old sessions', async () => {
    const { admin } = await emptyFirm(api);
    const email = anEmail();
    await admin.patch(`/users/${admin.id}`, { email });
    assertHas(await (await api.signIn(email)).get('/me'), { id: admin.id, email, role: 'admin' });
    await assertRefused(admin.try.get('/me'), 401);
    assert.equal((await api.signIn(admin.email)).id, null);
  });

  test('to someone else’s does not move them out of their own firm, and can be given up', async () => {
    const [{ admin }, other] = [await emptyFirm(api), await emptyFirm(api)];
    await admin.patch(`/users/${admin.id}`, { email: other.admin.email });
    assert.equal((await api.signIn(other.admin.email)).id, other.admin.id);
    await admin.delete('/me/unproved-email');
    assert.equal((await other.admin.get('/auth/companies')).length, 1);
  });
});
