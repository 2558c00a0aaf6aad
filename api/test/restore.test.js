import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { digest } from '../src/services/plumbing/digest.js';
import { softPasskey } from './support/authenticator.js';
import { clientFor } from './support/client.js';
import { EMBEDDED_ONLY, NEEDS_POSTGRES, queryPostgres } from './support/database.js';
import { eventually } from './support/eventually.js';
import { freshInstall, killedAtRename, runCommand, spawnCommand } from './support/process.js';
import { readStored } from './support/stored.js';

const RELEASES = fileURLToPath(new URL('./fixtures/backups/', import.meta.url));
const MIGRATIONS = readdirSync(new URL('../src/db/migrations', import.meta.url)).map((file) => path.parse(file).name);

const header = { type: 'putlog-backup', format: 1, made_at: '2026-06-08T01:20:00.000Z', migrations: ['001-core'] };
const company = { type: 'rows', table: 'companies', columns: ['id', 'name'], rows: [[randomUUID(), 'Old Firm']] };
const end = { type: 'end' };
const pack = (...records) => gzipSync(records.map((record) => `${JSON.stringify(record)}\n`).join(''));

const restore = (install, bytes) => {
  writeFileSync(install.pathOf('given'), bytes);
  return install.run('restore', install.pathOf('given'));
};

const refuses = async (install, bytes, message) => {
  const { status, output } = await restore(install, bytes);
  assert.equal(status, 1, output);
  assert.match(output, message);
  assert.doesNotMatch(output, /^ +at /m);
};

// Made by scripts/make-backup-fixture.js. Once released, a file here is never remade.
for (const release of readdirSync(RELEASES))
  test(`the stored ${release} restores, and its firm can sign in and work`, async (t) => {
    const install = await freshInstall(t);
    const { status, output } = await install.restore(path.join(RELEASES, release));
    assert.equal(status, 0, output);
    const owner = await (await install.start()).signIn('owner@example.com');
    const [entry] = await owner.get('/clock-entries');
    assert.deepEqual(
      [entry.status, entry.minutes, entry.cost_pence, entry.note],
      ['approved', 510, 17_000, 'Łukasz on the top lift'],
    );
    assert.deepEqual((await owner.get(`/pay-runs/preview?to=${entry.work_date}`)).rows, []);
    const [log] = await owner.get(`/site-logs?job_id=${entry.job_id}`);
    assert.equal((await owner.get(`/attachments/${log.attachments[0].id}`)).length, 200);
  });

test('a backup from before the later migrations is brought forward, and is not restored twice', async (t) => {
  const install = await freshInstall(t);
  assert.equal((await restore(install, pack(header, company, end))).status, 0);
  await refuses(
    install,
    pack(header, { ...company, rows: [[randomUUID(), 'Another Firm']] }, end),
    /The database already holds data/,
  );
  await readStored(install.env, async (query) => {
    assert.deepEqual(await query('SELECT name FROM companies'), [{ name: 'Old Firm' }]);
    assert.deepEqual(
      (await query('SELECT name FROM migrations ORDER BY name')).map(({ name }) => name),
      MIGRATIONS,
    );
  });
});

test('passkeys and sessions stored by 0.2.0 open their true owners, and not those who were given the address', async (t) => {
  const [site, accounts, firm] = ['https://putlog.example.com', 'accounts@example.com', company.rows[0][0]];
  const [owner, leaver, starter, worker] = Array.from({ length: 4 }, () => randomUUID());
  const rowsOf = (table, rows) => ({
    type: 'rows',
    table,
    columns: Object.keys(rows[0]),
    rows: rows.map(Object.values),
  });
  const person = (id, email) => ({ id, company_id: firm, name: 'Someone', role: 'admin', email });
  const change = ([id, actor, before, after], index) => ({
    ...{ company_id: firm, entity: 'person', entity_id: id, actor_id: actor, action: 'changed', seq: index + 1 },
    ...{ at: '2026-03-01', before: before && { email: before }, after: { email: after } },
  });
  const passkeys = [
    ['old@example.com', '2026-02-01', owner],
    ['will@example.com', '2026-02-01', worker],
    [accounts, '2026-02-01', undefined],
    [accounts, '2026-04-01', starter],
  ].map(([email, made, opens]) => ({ email, made, opens, device: softPasskey(site) }));
  const session = (token, email, id) => ({ token_hash: digest(token), email, company_id: id && firm, user_id: id });
  const backup = pack(
    { ...header, migrations: MIGRATIONS.filter((name) => name < '039') },
    company,
    rowsOf('users', [
      person(owner, 'new@example.com'),
      person(leaver, null),
      person(starter, accounts),
      person(worker, 'will@example.com'),
    ]),
    rowsOf(
      'audit_events',
      [
        [leaver, owner, accounts, null],
        [starter, owner, null, accounts],
        [owner, owner, 'old@example.com', 'new@example.com'],
      ].map(change),
    ),
    rowsOf(
      'passkeys',
      passkeys.map(({ email, made, device }) => ({
        id: randomUUID(),
        email,
        name: 'Phone',
        counter: 0,
        created_at: made,
        ...device.stored,
      })),
    ),
    rowsOf('sessions', [
      session('leaver', accounts, null),
      session('starter', accounts, starter),
      session('worker', 'will@example.com', worker),
    ]),
    end,
  );
  const install = await freshInstall(t);
  writeFileSync(install.pathOf('given'), backup);
  const { status, output } = await install.restore(install.pathOf('given'));
  assert.equal(status, 0, output);
  const { url } = await install.start({ PUBLIC_URL: site });

  for (const { device, opens } of passkeys) {
    const passkey = device.get(await clientFor(url).post('/auth/challenge'));
    assert.equal((await clientFor(url).try.post('/auth/verify', { passkey })).data?.user.id, opens);
  }
  for (const [token, opens] of Object.entries({ leaver: undefined, starter, worker }))
    assert.equal((await clientFor(url, token).try.get('/auth/companies')).data?.[0].user_id, opens);
});

test('a damaged, foreign or newer file is refused before anything is made', EMBEDDED_ONLY, async (t) => {
  const install = await freshInstall(t);
  const whole = pack(header, company, end);
  const withBadChecksum = whole.map((byte, index) => (index === whole.length - 6 ? byte ^ 1 : byte));
  for (const bytes of [
    '',
    whole.subarray(0, -1),
    withBadChecksum,
    pack(header, company),
    pack(company, end),
    pack(header, { type: 'file', name: '../outside', content: '' }, end),
  ])
    await refuses(install, bytes, /is damaged, or is not a Putlog backup/);
  for (const newer of [{ format: 2 }, { migrations: ['001-core', '999-future'] }])
    await refuses(install, pack({ ...header, ...newer }, end), /was made by a newer Putlog/);
  assert.deepEqual(readdirSync(install.pathOf()), ['given']);
});

test('an older backup is refused by a database that already has newer tables', NEEDS_POSTGRES, async (t) => {
  const install = await freshInstall(t);
  await (await install.start()).stop();
  await refuses(install, pack(header, company, end), /already has newer tables/);
});

test('a restore that fails part-way leaves the database empty', async (t) => {
  const install = await freshInstall(t);
  const orphan = {
    type: 'rows',
    table: 'users',
    columns: ['id', 'company_id', 'name', 'role'],
    rows: [[randomUUID(), randomUUID(), 'Nobody', 'worker']],
  };
  await refuses(install, pack(header, company, orphan, end), /violates foreign key constraint/);
  assert.deepEqual(
    await readStored(install.env, (query) => query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)),
    [],
  );
});

test('--replace leaves the old database or the new one, wherever it stops', EMBEDDED_ONLY, async (t) => {
  const install = await freshInstall(t);
  const replacing = (...records) => {
    writeFileSync(install.pathOf('given'), pack(header, ...records, end));
    return ['restore', '--replace', install.pathOf('given')];
  };
  const namesIn = (query) => query('SELECT name FROM companies');
  const folders = () => readdirSync(install.pathOf()).filter((name) => name.startsWith('database'));
  const newFirm = { ...company, rows: [[randomUUID(), 'Restored Firm']] };
  assert.equal((await install.run(...replacing(company))).status, 0);

  assert.equal((await install.run(...replacing(company, company))).status, 1);
  assert.deepEqual(folders(), ['database']);
  const interrupted = spawnCommand(install.env, { args: replacing(newFirm) });
  await eventually(() => interrupted.output().includes('Restoring:'));
  assert.equal(await interrupted.stop('SIGINT'), 130);
  assert.deepEqual(await readStored(install.env, namesIn), [{ name: 'Old Firm' }]);

  // The old one has been moved aside, and the new one is not yet in its place.
  assert.equal((await runCommand({ ...install.env, ...killedAtRename(3) }, replacing(newFirm))).status, null);
  await (await install.startAsItIs()).stop();
  assert.deepEqual(await readStored(install.env, namesIn), [{ name: 'Restored Firm' }]);
  assert.match(folders().sort().join(), /^database,database\.replaced-[^,]+$/);
});

test('a backup made before an earlier restore was accounted for keeps that restore’s date', async (t) => {
  const install = await freshInstall(t);
  const firms = {
    ...company,
    columns: ['id', 'name', 'restored_from', 'restore_checked'],
    rows: [true, false].map((checked) => [randomUUID(), `Answered: ${checked}`, '2026-06-01T01:20:00Z', checked]),
  };
  assert.equal((await restore(install, pack({ ...header, migrations: MIGRATIONS }, firms, end))).status, 0);
  assert.deepEqual(
    await readStored(install.env, (query) =>
      query('SELECT name, restored_from::date::text, restore_checked FROM companies ORDER BY name'),
    ),
    [
      { name: 'Answered: false', restored_from: '2026-06-01', restore_checked: false },
      { name: 'Answered: true', restored_from: '2026-06-08', restore_checked: false },
    ],
  );
});

test('another program’s database is left alone', NEEDS_POSTGRES, async (t) => {
  const install = await freshInstall(t);
  await queryPostgres(install.env.DATABASE_URL, 'CREATE TABLE theirs AS SELECT 1 AS number');
  await refuses(install, pack(header, company, end), /The database already holds data/);
  assert.deepEqual(await queryPostgres(install.env.DATABASE_URL, 'SELECT * FROM theirs'), [{ number: 1 }]);
});
