// Reads the embedded database as it stood at one instant, a few pages at a time, while it takes writes in between.
// It has one session, so it cannot leave a transaction open for that. Instead, rows written since the instant are
// passed over, and a trigger sets aside each older row that is changed or deleted, under its place in the table.
import { randomUUID } from 'node:crypto';
import { quoted } from '../catalogue.js';
import { sql } from '../connection.js';

const PREFIX = 'putlog_snapshot_';
const PAGES_AT_A_TIME = 16;

const dropSchema = (name) => sql(`DROP SCHEMA ${name} CASCADE`);

/** For those left by a server that was killed. */
export const dropOldSnapshots = async () => {
  for (const { name } of await sql('SELECT nspname AS name FROM pg_namespace WHERE starts_with(nspname, $1)', [PREFIX]))
    await dropSchema(name);
};

/** Call it in a transaction, and `release` afterwards. `statementsFor(table)` together select that table's rows. */
export const takeSnapshot = async (tables) => {
  const schema = PREFIX + randomUUID().replaceAll('-', '');
  const [{ instant }] = await sql('SELECT pg_current_xact_id()::xid::text AS instant');
  const isOlder = (row) => `age(${row}.xmin) > age('${instant}'::xid)`;

  await sql(`
    CREATE SCHEMA ${schema};
    CREATE TABLE ${schema}.set_aside (table_name name, place tid, content text, PRIMARY KEY (table_name, place));
    CREATE FUNCTION ${schema}.set_aside() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF ${isOlder('OLD')} THEN INSERT INTO ${schema}.set_aside VALUES (TG_TABLE_NAME, OLD.ctid, OLD::text); END IF;
      RETURN NULL;
    END $$`);
  const pageCounts = new Map();
  for (const { name } of tables) {
    await sql(
      `CREATE TRIGGER ${schema} AFTER UPDATE OR DELETE ON ${quoted(name)} FOR EACH ROW EXECUTE FUNCTION ${schema}.set_aside()`,
    );
    const [{ pages }] = await sql(`SELECT pg_relation_size($1) / current_setting('block_size')::int AS pages`, [
      quoted(name),
    ]);
    pageCounts.set(name, pages);
  }

  function* statementsFor({ name, columns }) {
    const [table, list] = [quoted(name), columns.map(quoted)];
    for (let page = 0; page < pageCounts.get(name); page += PAGES_AT_A_TIME) {
      const isHere = (place) => `${place} >= '(${page},0)' AND ${place} < '(${page + PAGES_AT_A_TIME},0)'`;
      yield {
        text: `
          SELECT ${list} FROM ${table} present WHERE ${isHere('ctid')} AND ${isOlder('present')}
          UNION ALL
          SELECT ${list} FROM (
            SELECT (content::${table}).* FROM ${schema}.set_aside WHERE table_name = $1 AND ${isHere('place')}
          ) former`,
        values: [name],
      };
    }
  }

  return { statementsFor, release: () => dropSchema(schema) };
};
