import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { clientFor } from './support/client.js';
import { startClockingLoad } from './support/clockingLoad.js';
import { EMBEDDED_ONLY, NEEDS_POSTGRES } from './support/database.js';
import { approve, smallFirm, workShift } from './support/firm.js';
import { freshInstall, runCommand } from './support/process.js';
import { fingerprint, readStored } from './support/stored.js';

const AWKWARD = 'Łukasz’s "tower" \\N, {NULL}\tline\nbreak \u2028 🏗';
const SNAPSHOTS = `SELECT FROM pg_namespace WHERE nspname LIKE 'putlog%'`;
const PHOTO = randomBytes(300_000);

const api = await startApi();
await (await import('../src/demo/seed.js')).seedDemo();
const firm = await smallFirm(api);
const entry = await workShift(firm.worker, firm.job, '2026-06-08T07:30:00.123Z', '2026-06-08T16:00:00Z', {
  note: AWKWARD,
  in_lat: 53.1 / 3,
  in_lng: -1e-7,
});
const inDataDir = (...parts) => path.join(process.env.DATA_DIR, ...parts);
mkdirSync(inDataDir('files', 'nested'), { recursive: true });
writeFileSync(inDataDir('files', 'nested', 'photo'), PHOTO);

const succeeds = ({ status, output }, pattern) => {
  assert.equal(status, 0, output);
  assert.match(output, pattern);
};

const restored = async (t, file, options) => {
  const target = await freshInstall(t, options);
  succeeds(await target.restore(file), /Restored [\d,]+ rows and \d+ files? from/);
  return target;
};

const backUp = async (name) => {
  succeeds(
    await runCommand({}, ['backup', inDataDir(name)]),
    /^Backing up: .*Backed up [\d,]+ rows and \d+ files? to/s,
  );
  return inDataDir(name);
};

test('a backup of a running server restores every row and file, and the firm carries on from it', async (t) => {
  const original = await fingerprint(api.sql);
  assert.ok(original.tables.clock_entries.rows > 500);
  const file = await backUp('running.backup');
  assert.equal(statSync(file).mode & 0o077, 0);

  let target = await restored(t, file, { embedded: true });
  assert.deepEqual(await readStored(target.env, fingerprint), original);

  await t.test('also after moving up from a stopped embedded database to PostgreSQL', NEEDS_POSTGRES, async () => {
    succeeds(await target.run('backup', inDataDir('stopped.backup')), /Backed up/);
    target = await restored(t, inDataDir('stopped.backup'));
    assert.deepEqual(await readStored(target.env, fingerprint), original);
  });

  assert.deepEqual(readFileSync(target.pathOf('files', 'nested', 'photo')), PHOTO);
  const supervisor = clientFor((await target.start()).url, firm.supervisor.token);
  assert.equal((await approve(supervisor, entry)).note, AWKWARD);
  assert.deepEqual(
    (await supervisor.get(`/audit-events?entity_id=${entry.id}`)).map((event) => event.after.status),
    ['open', 'submitted', 'approved'],
  );
});

test('a backup made under clocking load is of one instant', async (t) => {
  const load = await startClockingLoad(t, api, () => api.url);
  await load.writes(30);
  const file = await backUp('busy.backup');
  await load.finishAndCheck();

  const [counts] = await readStored((await restored(t, file)).env, (query) =>
    query(`SELECT
      (SELECT count(*) FROM clock_entries e
       WHERE status IS DISTINCT FROM (SELECT after ->> 'status' FROM audit_events WHERE entity_id = e.id AND action <> 'repriced' ORDER BY seq DESC LIMIT 1))::int AS unaudited,
      ((SELECT sum(approved_minutes) FROM job_totals)
        - (SELECT sum(minutes) FROM clock_entries WHERE status = 'approved' AND job_id IS NOT NULL))::int AS minutes_adrift`),
  );
  assert.deepEqual(counts, { unaudited: 0, minutes_adrift: 0 });
});

test('a stalled or abandoned backup holds up no request', EMBEDDED_ONLY, async (t) => {
  const fault = t.mock.method(console, 'error', () => {});
  const [stalled, abandoned] = [net.connect(inDataDir('backup.sock')), net.connect(inDataDir('backup.sock'))];
  await Promise.all([once(stalled, 'readable'), once(abandoned, 'readable')]);
  abandoned.destroy();

  const job = await firm.addJob('Added meanwhile');
  const records = await text(stalled);
  assert.deepEqual([records.includes(firm.job.id), records.includes(job.id)], [true, false]);
  assert.match(fault.mock.calls[0].arguments[0], /^\S+Z Making a backup/);
  assert.deepEqual(await api.sql(SNAPSHOTS), []);
});

test('rows changed, deleted or vacuumed during a backup are in it once, as they were', EMBEDDED_ONLY, async (t) => {
  const { dumpBetweenRequests, dumpDatabase } = await import('../src/backup/dump.js');
  await api.sql(
    `CREATE TABLE busy AS SELECT n, repeat(md5(n::text), 5) || $1 AS words FROM generate_series(1, 5000) n`,
    [AWKWARD],
  );
  t.after(() => api.sql('DROP TABLE busy'));
  const rowsFrom = async (dump, meanwhile) => {
    const rows = [];
    await dump(async (record) => {
      rows.push(...(record.rows ?? []).map((row) => JSON.stringify([record.table, row])));
      await meanwhile?.(record);
    });
    return rows.sort();
  };
  let round = 0;
  const stir = async ({ type, table }) => {
    if (type !== 'putlog-backup' && table !== 'busy') return;
    round += 1;
    await api.sql(`UPDATE busy SET words = 'changed' WHERE n % 7 = $1`, [round % 7]);
    await api.sql('DELETE FROM busy WHERE n % 31 = $1', [round]);
    await api.sql('VACUUM busy');
    await api.sql(`INSERT INTO busy SELECT n, 'added' FROM generate_series(1, 200) n`);
    await api.sql(`UPDATE clock_entries SET note = 'changed' WHERE version % 2 = $1`, [round % 2]);
  };
  const before = await rowsFrom(dumpDatabase);
  assert.deepEqual(await rowsFrom(dumpBetweenRequests, stir), before);
  assert.ok(round > 5);
});

test('a server whose DATA_DIR is too deep for a socket’s address is still backed up', EMBEDDED_ONLY, async (t) => {
  const install = await freshInstall(t);
  const env = { ...install.env, DATA_DIR: install.pathOf('deep'.repeat(30)) };
  await install.start(env);
  succeeds(await runCommand(env, ['backup', install.pathOf('deep.backup')]), /Backed up/);
});

test('a backup that cannot be made says why, and leaves the earlier file as it was', async (t) => {
  const empty = await freshInstall(t);
  writeFileSync(empty.pathOf('earlier.backup'), 'earlier');
  for (const [env, file, message] of [
    [empty.env, empty.pathOf('earlier.backup'), /^(There is no Putlog database in|That database holds no Putlog data)/],
    [{}, empty.pathOf(), /is not a file/],
    [{}, empty.pathOf('missing', 'new.backup'), /no such file or directory/],
  ]) {
    const { status, output } = await runCommand(env, ['backup', file]);
    assert.equal(status, 1);
    assert.match(output, message);
    assert.doesNotMatch(output, /^ +at /m);
  }
  assert.equal(readFileSync(empty.pathOf('earlier.backup'), 'utf8'), 'earlier');
});
