// What the database holds, read from the database itself, so that a backup cannot miss a new table.
import { sql } from './connection.js';

const HERE = 'quote_ident(current_schema())::regnamespace';

export const quoted = (name) => `"${name.replaceAll('"', '""')}"`;

/** [{ name, columns: [{ name, type }] }], without generated columns, which the database fills in itself. */
export const listTables = () =>
  sql(`
    SELECT c.relname AS name, json_agg(json_build_object('name', a.attname, 'type', format_type(a.atttypid, a.atttypmod)) ORDER BY a.attnum) AS columns
    FROM pg_class c JOIN pg_attribute a ON a.attrelid = c.oid AND a.attnum > 0 AND NOT a.attisdropped AND a.attgenerated = ''
    WHERE c.relnamespace = ${HERE} AND c.relkind = 'r' GROUP BY c.relname ORDER BY c.relname`);

const ABOUT_THE_INSTALLATION = ['migrations', 'server_state'];

export const listDataTables = async () =>
  (await listTables()).filter(({ name }) => !ABOUT_THE_INSTALLATION.includes(name));

export const listSequences = () =>
  sql(
    'SELECT sequencename AS name, last_value::text AS value FROM pg_sequences WHERE schemaname = current_schema() AND last_value IS NOT NULL',
  );

export const listForeignKeys = () =>
  sql(`
    SELECT conrelid::regclass::text AS "table", conname AS name, pg_get_constraintdef(oid) AS definition
    FROM pg_constraint WHERE connamespace = ${HERE} AND contype = 'f'`);
