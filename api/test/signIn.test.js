import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { startApi } from './support/api.js';
import { clientFor } from './support/client.js';
import { anEmail, emptyFirm } from './support/firm.js';
import { assertHas, assertRefused } from './support/hours.js';

const server = await startApi();
const { anonymous, sql } = server;
const { issueCode } = await import('../src/services/signIn/signInCodes.js');
const { admit } = await import('../src/middleware/access.js');

const codeFor = async (email) => (await issueCode(email, randomUUID())).code;
const verify = (email, code) => anonymous.try.post('/auth/verify', { email, code });
const wrong = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, '0');
const statusesOf = async (replies) => (await Promise.all(replies)).map((reply) => reply.status).sort();
const ageCodes = (email, by) =>
  sql('UPDATE sign_in_codes SET created_at = created_at - $2::interval WHERE email = $1', [email, by]);

describe('codes', () => {
  test('the reply is the same for known and unknown emails, and holds no code', async () => {
    const { admin } = await emptyFirm(server);
    for (const email of [admin.email, anEmail()])
      assert.deepEqual(await anonymous.post('/auth/code', { email }), { sent: true });
  });

  test('a code works once, also when sent twice at the same moment, and however it is typed', async () => {
    const email = anEmail();
    const code = await codeFor(email);
    await assertRefused(verify(anEmail(), code), 422);
    const typed = [` ${email.toUpperCase()} `, `${code.slice(0, 3)} ${code.slice(3)}`];
    assert.deepEqual(await statusesOf([verify(...typed), verify(...typed)]), [200, 422]);
  });

  test('a code lasts ten minutes', async () => {
    for (const [age, status] of [
      ['9 minutes', 200],
      ['10 minutes', 422],
    ]) {
      const email = anEmail();
      const code = await codeFor(email);
      await ageCodes(email, age);
      assert.equal((await verify(email, code)).status, status);
    }
  });

  test('a code takes five guesses', async () => {
    for (const [misses, status] of [
      [4, 200],
      [5, 422],
    ]) {
      const email = anEmail();
      const code = await codeFor(email);
      await Promise.all(
        Array.from({ length: misses }, () => assertRefused(verify(email, wrong(code)), 422, /not right/)),
      );
      assert.equal((await verify(email, code)).status, status);
    }
  });

  test('an email gets five codes in 15 minutes', async () => {
    const email = anEmail();
    const ask = () => anonymous.try.post('/auth/code', { email });
    assert.deepEqual(await statusesOf(Array.from({ length: 7 }, ask)), [200, 200, 200, 200, 200, 429, 429]);
    await ageCodes(email, '14 minutes');
    await assertRefused(ask(), 429, /wait 15 minutes/);
    await ageCodes(email, '1 minute');
    assert.equal((await ask()).status, 200);
  });

  test('an address gets 300 codes in an hour, whatever it says it forwards for', async () => {
    await sql('DELETE FROM sign_in_codes');
    await sql(
      `INSERT INTO sign_in_codes (id, email, address, code_hash, holder_id)
       SELECT gen_random_uuid(), n, '127.0.0.1', '', (SELECT id FROM email_holders LIMIT 1) FROM generate_series(1, 299) n`,
    );
    const ask = (headers) => anonymous.try.post('/auth/code', { email: anEmail() }, headers);
    assert.equal((await ask()).status, 200);
    await assertRefused(ask({ 'x-forwarded-for': '192.0.2.7' }), 429, /this network/);
    await sql(`UPDATE sign_in_codes SET created_at = created_at - interval '1 hour'`);
    assert.equal((await ask()).status, 200);
  });
});

describe('sessions', () => {
  test('a new email has no company, and the same token becomes the admin of the one it creates', async () => {
    const owner = await server.signIn(anEmail());
    assertHas(await owner.get('/me'), { company_id: null });
    await assertRefused(owner.try.get('/jobs'), 403, /company first/);
    await assertRefused(owner.try.post('/companies', { name: 'Northgate', utr: '1234567890' }), 422, /UTR/);
    const replies = [1, 2].map(() => owner.try.post('/companies', { name: 'Northgate', utr: '22345 67890' }));
    assert.deepEqual(await statusesOf(replies), [200, 422]);
    assertHas(await owner.get('/me'), { role: 'admin' });
    assertHas(await owner.get('/company'), { name: 'Northgate', utr: '2234567890' });
    assert.equal((await owner.get('/auth/companies')).length, 1);
  });

  test('a token is stored hashed, and sign-out ends only that session', async () => {
    const { admin } = await emptyFirm(server);
    const otherPhone = await server.signIn(admin.email);
    assert.ok(!JSON.stringify(await sql('SELECT * FROM sessions')).includes(admin.token));
    await admin.post('/auth/sign-out');
    await assertRefused(admin.try.get('/me'), 401);
    assertHas(await otherPhone.get('/me'), { id: admin.id });
  });

  test('a session lasts 90 days from its last use', async () => {
    const { admin } = await emptyFirm(server);
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [91, 401],
    ]) {
      await sql('UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1', [
        admin.id,
        days,
      ]);
      assert.equal((await admin.try.get('/me')).status, status);
    }
  });

  test('a person gets 6,000 calls a minute, and others are not held up', async (context) => {
    const [busy, other] = [await server.signIn(anEmail()), await server.signIn(anEmail())];
    context.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    for (let call = 1; call < 6000; call++)
      await admit({ who: 'signed-in' }, { headers: { authorization: `Bearer ${busy.token}` } });
    await busy.get('/me');
    await assertRefused(busy.try.get('/me'), 429, /Wait a minute/);
    await other.get('/me');
  });
});

test('one email in two companies: sign-in opens the last used, and switching gives another token', async () => {
  const [first, second, third] = [await emptyFirm(server), await emptyFirm(server), await emptyFirm(server)];
  const subbie = await first.addPerson('Sam Sub', 'worker');
  const invited = await second.admin.post('/users', { name: 'S. Sub', role: 'supervisor', email: subbie.email });
  assertHas(invited, { signed_in_at: null, hourly_rate_pence: null });
  assertHas(await (await server.signIn(subbie.email)).get('/me'), { company_id: first.company.id });

  const { token } = await subbie.post('/auth/switch', { company_id: second.company.id });
  assertHas(await clientFor(server.url, token).get('/me'), { id: invited.id, role: 'supervisor' });
  assertHas(await subbie.get('/me'), { company_id: first.company.id, role: 'worker' });
  assertHas(await (await server.signIn(subbie.email)).get('/me'), { company_id: second.company.id });
  await assertRefused(subbie.try.post('/auth/switch', { company_id: third.company.id }), 404);

  await second.admin.patch(`/users/${invited.id}`, { email: anEmail() });
  await assertRefused(clientFor(server.url, token).try.get('/me'), 401);
  assertHas(await subbie.get('/me'), { company_id: first.company.id });
});
