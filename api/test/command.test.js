import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { NEEDS_POSTGRES, queryPostgres } from './support/database.js';
import { eventually } from './support/eventually.js';
import { emptyFirm } from './support/firm.js';
import { freshInstall, runCommand } from './support/process.js';

const refuses = async (env, message, args = []) => {
  const { status, output } = await runCommand(env, args);
  assert.equal(status, 1, output);
  assert.match(output, message);
  assert.doesNotMatch(output, /^ +at /m);
};

/** A port of this test's own, on which every connection is dropped. */
const takePort = async (t) => {
  const server = net.createServer((socket) => socket.resume().end()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  return server.address().port;
};

test('--help names every command and every setting', async () => {
  const { config } = await import('../src/config.js');
  const { status, output } = await runCommand({}, ['--help']);
  assert.equal(status, 0);
  for (const word of [
    'serve',
    'demo',
    'backup <file>',
    'restore [options] <file>',
    'DATABASE_URL',
    ...Object.keys(config),
  ])
    assert.ok(output.includes(word), word);
});

test('a start that fails says what to mend, without a stack trace', async (t) => {
  const { env, pathOf } = await freshInstall(t);
  const port = await takePort(t);
  writeFileSync(pathOf('a-file'), '');
  await refuses(env, /--help/, ['bakup']);
  await refuses({ ...env, PORT: 'eighty' }, /^PORT must be a number from 0 to 65535/);
  await refuses(
    { ...env, DATABASE_URL: 'mysql://127.0.0.1/putlog' },
    /^DATABASE_URL must be an address such as postgres:/,
  );
  await refuses({ ...env, DATA_DIR: pathOf('a-file') }, /^Cannot use DATA_DIR/);
  await refuses(
    { ...env, DATABASE_URL: `postgres://firm:secret@127.0.0.1:${port}/putlog` },
    /^Cannot reach the database at DATABASE_URL(?!.*secret)/s,
  );
  await refuses({ ...env, TRUST_PROXY: 'true' }, /^TRUST_PROXY must be the number of proxies/);
  await refuses({ ...env, PORT: String(port) }, /the port is in use/);
});

test('a database that Putlog cannot work in is refused', NEEDS_POSTGRES, async (t) => {
  const { env } = await freshInstall(t);
  await queryPostgres(env.DATABASE_URL, `CREATE TABLE migrations AS SELECT '999-future' AS name`);
  await refuses(env, /^This database was last used by a newer Putlog/);
  const name = new URL(env.DATABASE_URL).pathname.slice(1);
  await queryPostgres(env.DATABASE_URL, `DROP SCHEMA public CASCADE; ALTER DATABASE ${name} RESET search_path`);
  await refuses(env, /may not create tables/);
});

test('SIGTERM lets a request under way finish, answers a waiting app, and exits with 0', async (t) => {
  const install = await freshInstall(t);
  const server = await install.start();
  const { admin } = await emptyFirm(server);
  // "100 Continue" shows that the server has begun on the request.
  const begin = async (method, path) => {
    const headers = {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const request = http.request(server.url + path, { method, headers });
    const reply = once(request, 'response').then(([response]) => json(response));
    await once(request, 'continue');
    return { request, reply };
  };
  const waiting = await begin('GET', `/changes?cursor=${(await admin.get('/changes')).cursor}`);
  waiting.request.end();
  const saving = await begin('POST', '/jobs');

  const exit = server.stop();
  await eventually(() =>
    admin.try.get('/healthz').then(
      () => false,
      () => true,
    ),
  );
  saving.request.end(JSON.stringify({ client_name: 'Harbour Homes', site_address: 'Quay Street' }));
  assert.equal((await saving.reply).data.site_address, 'Quay Street');
  assert.equal((await waiting.reply).ok, true);
  assert.equal(await exit, 0);
  assert.equal(existsSync(install.pathOf('backup.sock')), false);
});

test('a start names its database and an address where passkeys work, and warns of a public server with no mail', async (t) => {
  const install = await freshInstall(t);
  const local = await install.start();
  assert.match(local.output(), /^\d{4}-\d\d-\d\dT\S+ Serving the (embedded database in|PostgreSQL database) \S+/m);
  assert.match(local.output(), /^Putlog is running at http:\/\/localhost:\d+\/app\/$/m);
  assert.doesNotMatch(local.output(), /Warning/);
  await local.stop();
  const server = await install.start({ PUBLIC_URL: 'https://putlog.example.com' });
  await eventually(() => /Warning: SMTP_URL is not set.*can sign in as anyone/.test(server.output()));
});
