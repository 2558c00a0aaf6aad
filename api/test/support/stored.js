import assert from 'node:assert/strict';
import path from 'node:path';
import { openDurable } from '../../src/db/embedded/durable.js';
import { queryPostgres } from './database.js';

/** Gives `read` a function that queries the database of a server that is not running. */
export const readStored = async (env, read) => {
  if (env.DATABASE_URL)
    return read((statement) => queryPostgres(`${env.DATABASE_URL}?options=-c%20timezone=UTC`, statement));
  const database = await openDurable(path.join(env.DATA_DIR, 'database'), assert.fail);
  await database.exec('SET timezone = UTC');
  return read(async (statement) => (await database.query(statement)).rows).finally(() => database.close());
};

const ROW = `(to_jsonb(whole) - 'restored_from' - 'restore_checked')::text`;

/** A digest of every row, less the marks that a restore leaves, with the keys, triggers and sequences. It shares no code with the backup. */
export const fingerprint = async (query) => {
  const tables = {};
  for (const { tablename: name } of await query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'server_state'`,
  ))
    [tables[name]] = await query(
      `SELECT count(*)::int AS rows, md5(string_agg(${ROW}, '' ORDER BY ${ROW} COLLATE "C")) FROM ${name} whole`,
    );
  return {
    tables,
    keys: await query(`SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint WHERE contype = 'f' ORDER BY 1, 2`),
    triggers: await query(
      'SELECT tgrelid::regclass::text, tgname, tgenabled FROM pg_trigger WHERE NOT tgisinternal ORDER BY 1, 2',
    ),
    sequences: await query('SELECT sequencename, last_value::int FROM pg_sequences ORDER BY 1'),
  };
};
