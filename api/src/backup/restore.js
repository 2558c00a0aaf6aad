import { listDataTables, listForeignKeys, quoted } from '../db/catalogue.js';
import { lockName, sql, transaction } from '../db/connection.js';
import { appliedMigrations, migrate } from '../db/migrate.js';
import { closeDatabase, connectDatabase } from '../db/open.js';
import { StartupError } from '../startupError.js';
import { trackProgress } from './progress.js';
import { checkBackup, damaged, readBackup } from './read.js';
import { loadUpload } from './uploads.js';

const ELSEWHERE = 'Nothing was restored. Set DATA_DIR to a new folder, or DATABASE_URL to a new database.';

const createTablesOf = async (migrations) => {
  await lockName('migrations');
  for (const { name } of await listDataTables())
    if ((await sql(`SELECT FROM ${quoted(name)} LIMIT 1`)).length)
      throw new StartupError(`The database already holds data. ${ELSEWHERE}`);
  await migrate(migrations);
  if ((await appliedMigrations()).length > migrations.length)
    throw new StartupError(
      `The backup is from an older Putlog, and this database already has newer tables. ${ELSEWHERE}`,
    );
};

/** Rows come in any order, and already hold what triggers once did. Putting the foreign keys back checks every row. */
const withoutKeysOrTriggers = async (tables, load) => {
  const keys = await listForeignKeys();
  await sql('SET CONSTRAINTS ALL IMMEDIATE');
  for (const key of keys) await sql(`ALTER TABLE ${key.table} DROP CONSTRAINT ${quoted(key.name)}`);
  for (const { name } of tables) await sql(`ALTER TABLE ${quoted(name)} DISABLE TRIGGER USER`);
  await load();
  for (const { name } of tables) await sql(`ALTER TABLE ${quoted(name)} ENABLE TRIGGER USER`);
  for (const key of keys) await sql(`ALTER TABLE ${key.table} ADD CONSTRAINT ${quoted(key.name)} ${key.definition}`);
};

const loadRows = ({ name, columns }, rows) =>
  sql(
    `INSERT INTO ${quoted(name)} (${columns.map((column) => quoted(column.name))}) OVERRIDING SYSTEM VALUE
     SELECT ${columns.map((column, index) => `(value ->> ${index})::${column.type}`)} FROM jsonb_array_elements($1)`,
    [JSON.stringify(rows)],
  );

const loadRecords = async (file, tables, progress) => {
  for await (const record of readBackup(file)) {
    if (record.type === 'rows') {
      const table = tables.find(({ name }) => name === record.table);
      const columns = record.columns.map((name) => table?.columns.find((column) => column.name === name));
      if (columns.includes(undefined)) throw damaged(file);
      await loadRows({ name: table.name, columns }, record.rows);
    }
    if (record.type === 'sequences')
      for (const { name, value } of record.sequences) await sql('SELECT setval($1, $2)', [quoted(name), value]);
    if (record.type === 'file') await loadUpload(record);
    progress.add(record);
  }
};

/** One transaction makes the tables as the backup had them, fills them and migrates them forward, so a failure leaves no rows. */
export const restore = async (file) => {
  const checking = trackProgress('Checking');
  const migrations = await checkBackup(file, checking);
  checking.finish();
  const progress = trackProgress('Restoring');
  await connectDatabase();
  try {
    await transaction(async () => {
      await createTablesOf(migrations);
      const tables = await listDataTables();
      await withoutKeysOrTriggers(tables, () => loadRecords(file, tables, progress));
      await sql(`ANALYZE ${tables.map(({ name }) => quoted(name))}`);
      await migrate();
    });
  } finally {
    await closeDatabase();
  }
  console.log(`Restored ${progress.finish()} from ${file}.`);
};
