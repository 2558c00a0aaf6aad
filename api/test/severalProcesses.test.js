import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { LIMITS } from '../../rules/basics/limits.js';
import { clientFor } from './support/client.js';
import { startClockingLoad } from './support/clockingLoad.js';
import { NEEDS_POSTGRES, queryPostgres } from './support/database.js';
import { eventually } from './support/eventually.js';
import { anEmail, clockIn, smallFirm } from './support/firm.js';
import { freshInstall } from './support/process.js';

const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('three API processes on one PostgreSQL', NEEDS_POSTGRES, async (t) => {
  const install = await freshInstall(t);
  const servers = await Promise.all([install.start(), install.start(), install.start()]);
  const firm = await smallFirm(servers[0]);
  const on = (index, who) => clientFor(servers[index % 3].url, who?.token);
  const atOnce = (count, who, call) => Promise.all(Array.from({ length: count }, (_, index) => call(on(index, who))));

  await t.test('started together, they run each migration once', async () => {
    const applied = await queryPostgres(install.env.DATABASE_URL, 'SELECT name FROM migrations ORDER BY name');
    assert.deepEqual(
      applied.map(({ name }) => `${name}.js`),
      readdirSync(new URL('../src/db/migrations', import.meta.url)),
    );
  });

  await t.test(
    'a code from one signs in at another, and signing out at the third ends the session at all',
    async () => {
      const { email } = firm.office;
      const code = await servers[0].codeFor(email, () => on(0).post('/auth/code', { email }));
      const session = await on(1).post('/auth/verify', { email, code });
      assert.equal(countOf(await atOnce(3, session, (client) => client.try.get('/me')), 200), 3);
      await on(2, session).post('/auth/sign-out');
      assert.equal(countOf(await atOnce(3, session, (client) => client.try.get('/me')), 401), 3);
    },
  );

  await t.test('the limits on codes and on guesses are shared', async () => {
    const [asker, guesser] = [anEmail(), anEmail()];
    const asked = await atOnce(12, null, (client) => client.try.post('/auth/code', { email: asker }));
    assert.deepEqual([countOf(asked, 200), countOf(asked, 429)], [LIMITS.codesPerEmail, 12 - LIMITS.codesPerEmail]);

    const code = await servers[0].codeFor(guesser, () => on(0).post('/auth/code', { email: guesser }));
    const wrong = code === '000000' ? '000001' : '000000';
    await atOnce(LIMITS.codeGuesses, null, (client) =>
      client.try.post('/auth/verify', { email: guesser, code: wrong }),
    );
    assert.equal((await on(2).try.post('/auth/verify', { email: guesser, code })).status, 422);
  });

  await t.test('a write sent to all three at once acts once', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    const jobs = await atOnce(6, firm.office, (client) =>
      client.post('/jobs', { client_name: 'Only Once', site_address: 'Quay Street' }, headers),
    );
    const stored = await firm.office.get('/jobs?search=Only Once');
    assert.equal(stored.length, 1);
    assert.deepEqual(new Set(jobs.map((job) => job.id)), new Set([stored[0].id]));
  });

  await t.test('different clock-ins by one person at all three leave one open entry', async () => {
    await atOnce(21, firm.supervisor, (client) => clockIn(client, firm.job, new Date()));
    const entries = await firm.office.get(`/clock-entries?user_id=${firm.supervisor.id}`);
    assert.deepEqual([entries.length, entries.filter((entry) => entry.status === 'open').length], [21, 1]);
  });

  await t.test('a change at one is heard at another, with a cursor from the third', async () => {
    const quiet = await smallFirm(servers[0]);
    const { cursor } = await on(0, quiet.office).get('/changes');
    const heard = eventually(async () =>
      (await on(1, quiet.office).get(`/changes?cursor=${cursor}`)).topics.includes('entries'),
    );
    await clockIn(on(2, quiet.worker), quiet.job, new Date());
    await heard;
  });

  await t.test('killing one under load loses nothing', async (each) => {
    let turn = 0;
    const load = await startClockingLoad(each, servers[0], () => servers[turn++ % 3].url);
    await load.writes(60);
    await servers[1].stop('SIGKILL');
    await load.writes(60);
    assert.deepEqual([...load.outages], ['No answer']);
    servers[1] = await install.start();
    await load.writes(60);
    await load.finishAndCheck();
  });
});
