import { londonDate, londonTime, nowInstant } from '../../../rules/basics/time.js';
import { config } from '../config.js';
import { listDataTables, listForeignKeys, quoted } from '../db/catalogue.js';
import { isEmbedded, lockName, sql, transaction } from '../db/connection.js';
import { appliedMigrations, migrate } from '../db/migrate.js';
import { closeDatabase, connectDatabase } from '../db/open.js';
import { updateServerState } from '../db/serverState.js';
import { databaseName, noteMoveToPostgres, noteRestoredDatabase, refuseIfMoved } from '../db/whereabouts.js';
import { StartupError } from '../startupError.js';
import { beginMove } from './move.js';
import { trackProgress } from './progress.js';
import { checkBackup, damaged, readBackup } from './read.js';
import { inPlaceOfEmbedded } from './replaceEmbedded.js';
import { dropRemovedDocuments, loadUpload } from './uploads.js';

const ELSEWHERE = `Nothing was restored. ${isEmbedded ? 'Add --replace to set it aside' : 'Set DATABASE_URL to a new database'}.`;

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

const noteLostWork = async (madeAt) => {
  // A backup of a firm that had not yet accounted for an earlier restore still lacks the runs which that one lost.
  await sql(
    `UPDATE companies SET restore_checked = false,
       restored_from = CASE WHEN restore_checked THEN $1 ELSE least(restored_from, $1) END`,
    [madeAt],
  );
  // Phones watch this, which differs even when one backup is restored twice.
  await updateServerState({ restored_at: nowInstant() });
};

/** Makes the tables as the backup had them, fills them and migrates them forward. Returns whether work may have been lost. */
const load = async (file, header, move, progress) => {
  await createTablesOf(header.migrations);
  const tables = await listDataTables();
  await withoutKeysOrTriggers(tables, () => loadRecords(file, tables, progress));
  await sql(`ANALYZE ${tables.map(({ name }) => quoted(name))}`);
  const isWhole = await move?.losesNothing();
  await migrate();
  await dropRemovedDocuments();
  if (!isWhole) await noteLostWork(header.made_at);
  if (!isEmbedded) {
    // In this order, as the first keeps the empty database from being served if the command is stopped here.
    await noteRestoredDatabase();
    noteMoveToPostgres();
  }
  return !isWhole;
};

const AFTER_A_LOSS =
  'Work done since then is not in it. Phones send their taps of the last 14 days again. ' +
  'Pay runs wait until an admin has opened Home and accounted for any that were made since.';

/** One transaction does it all, so a failure leaves no rows. */
export const restore = async (file, { replace }) => {
  refuseIfMoved();
  const checking = trackProgress('Checking');
  const header = await checkBackup(file, checking);
  checking.finish();
  const move = await beginMove();
  const progress = trackProgress('Restoring');
  const fill = () => transaction(() => load(file, header, move, progress));
  const mayHaveLost = await (replace
    ? inPlaceOfEmbedded(fill)
    : connectDatabase().then(() => fill().finally(closeDatabase)));

  console.log(`Restored ${progress.finish()} from ${file} into ${databaseName()}.`);
  console.log(`The backup was made on ${londonDate(header.made_at)} at ${londonTime(header.made_at)}, London time.`);
  console.log(mayHaveLost ? AFTER_A_LOSS : 'Nothing had changed since, so nothing is lost.');
  if (move) console.log(`The embedded database in ${config.DATA_DIR} will no longer be served or backed up.`);
};
