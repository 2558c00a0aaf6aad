import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { runCommand } from './support/process.js';

const api = await startApi({ DATABASE_URL: '' });
const { prepared, sql, transaction } = await import('../src/db/connection.js');
const { writeInSteps } = await import('../src/services/plumbing/givingWay.js');
const tending = await import('../src/services/scheduled/tendEmbeddedDatabase.js');
const { DATA_DIR } = process.env;

test('a second process is refused the folder, and the first carries on', async () => {
  assert.deepEqual(await runCommand({}, []), {
    status: 1,
    output: `Another Putlog is using ${DATA_DIR}. Stop it, or set DATA_DIR to another folder.\n`,
  });
  assert.deepEqual(await api.anonymous.get('/healthz'), { ready: true });
});

test(
  'everything in the folder, the backup socket included, is closed to other users',
  { skip: process.platform === 'win32' },
  () => {
    const entries = readdirSync(DATA_DIR, { recursive: true });
    assert.ok(entries.includes('backup.sock') && entries.includes('database'));
    for (const entry of entries) assert.equal(statSync(path.join(DATA_DIR, entry)).mode & 0o077, 0, entry);
  },
);

test('tending vacuums a worn table and checkpoints', async () => {
  await sql('CREATE TABLE worn AS SELECT generate_series(1, 5000) AS number');
  await sql('DELETE FROM worn');
  const [{ written }] = await sql('SELECT pg_current_wal_lsn() AS written');
  await tending.run();
  assert.deepEqual(
    await sql(`SELECT pg_relation_size('worn') AS bytes, redo_lsn >= $1 AS checkpointed FROM pg_control_checkpoint()`, [
      written,
    ]),
    [{ bytes: 0, checkpointed: true }],
  );
});

test('long work checkpoints as it goes, and short work does not', async () => {
  const lastCheckpoint = async () => (await sql('SELECT redo_lsn FROM pg_control_checkpoint()'))[0].redo_lsn;
  const checkpointsWhileWriting = async (megabytes) => {
    const seen = new Set();
    let written = 0;
    await sql('CHECKPOINT');
    await writeInSteps(async () => {
      seen.add(await lastCheckpoint());
      await sql(`INSERT INTO bulky SELECT repeat('x', 950) FROM generate_series(1, 1000)`);
      return (written += 1) < megabytes;
    });
    return seen.size - 1;
  };
  await sql('CREATE TABLE bulky (content text)');
  assert.deepEqual([await checkpointsWhileWriting(3), await checkpointsWhileWriting(30)], [0, 2]);
});

test('a commit that fails leaves prepared statements working', async (t) => {
  t.mock.method(console, 'warn', () => {});
  const count = prepared('SELECT count(*) FROM once');
  await sql('CREATE TABLE once (number int UNIQUE DEFERRABLE INITIALLY DEFERRED)');
  await sql(count);
  await assert.rejects(
    transaction(() => sql('INSERT INTO once VALUES (1), (1)')),
    (error) => error.parent.code === '23505',
  );
  assert.deepEqual(await sql(count), [{ count: 0 }]);
});

test('a statement that crashes the engine fails, takes its transaction with it, and the engine comes back', async (t) => {
  t.mock.method(console, 'warn', () => {});
  await sql('CREATE TABLE kept AS SELECT 1 AS number');
  const overflowTheStack = () => sql(`SELECT (repeat('[', 500000) || repeat(']', 500000))::jsonb IS NULL`);
  await assert.rejects(
    transaction(() => sql('INSERT INTO kept VALUES (2)').then(overflowTheStack)),
    /The embedded database stopped/,
  );
  assert.deepEqual(await sql('SELECT number FROM kept'), [{ number: 1 }]);
});
