import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { openDurable } from '../src/db/embedded/durable.js';
import { EMBEDDED_ONLY, emptyStorage } from './support/database.js';

// The sync rests on an undocumented hook in PGlite. This is the test that fails if an upgrade stops calling it.
test('the embedded database syncs a new folder, and then its log at each commit', EMBEDDED_ONLY, async (t) => {
  const storage = await emptyStorage();
  const folder = path.join(storage.env.DATA_DIR, 'database');
  const synced = [];
  const { fsyncSync } = fs;
  t.mock.method(fs, 'fsyncSync', (file) => {
    fsyncSync(file);
    synced.push(fs.fstatSync(file).ino);
  });
  const wasSynced = (...parts) => synced.includes(fs.statSync(path.join(folder, ...parts)).ino);

  const database = await openDurable(folder, assert.fail);
  t.after(() => database.close().then(storage.remove));
  for (const entry of ['..', '.', 'PG_VERSION', 'global/pg_control', 'base/1']) assert.ok(wasSynced(entry), entry);

  await database.exec('CREATE TABLE taps (number int)');
  for (let number = 0; number < 20; number += 1) {
    synced.length = 0;
    await database.query('INSERT INTO taps VALUES ($1)', [number]);
    const [{ log }] = (await database.query('SELECT pg_walfile_name(pg_current_wal_lsn()) AS log')).rows;
    assert.ok(wasSynced('pg_wal', log), `commit ${number}`);
  }
});
