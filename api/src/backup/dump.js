import { chunks } from '../../../rules/basics/collections.js';
import { nowInstant } from '../../../rules/basics/time.js';
import { listDataTables, listSequences, quoted } from '../db/catalogue.js';
import { sql, transaction } from '../db/connection.js';
import { takeSnapshot } from '../db/embedded/snapshot.js';
import { appliedMigrations } from '../db/migrate.js';
import { timeBeforeJump } from '../services/plumbing/clock.js';

export const FORMAT = 1;

const ROWS_PER_RECORD = 500;
// Values stay in PostgreSQL's own text form, which any version reads back exactly.
const AS_TEXT = { rowMode: 'array', types: { getTypeParser: () => String } };

const describeDatabase = async () => ({
  // Dated by a clock that is ahead, it would seem to hold pay runs that came after it.
  madeAt: timeBeforeJump() ?? nowInstant(),
  migrations: await appliedMigrations(),
  tables: (await listDataTables()).map(({ name, columns }) => ({ name, columns: columns.map((each) => each.name) })),
  sequences: await listSequences(),
});

const writeRecords = async ({ madeAt, migrations, tables, sequences }, batchesOf, write) => {
  await write({ type: 'putlog-backup', format: FORMAT, made_at: madeAt, migrations });
  for (const table of tables)
    for await (const rows of batchesOf(table))
      await write({ type: 'rows', table: table.name, columns: table.columns, rows });
  await write({ type: 'sequences', sequences });
};

async function* throughCursor({ name, columns }) {
  await sql(`DECLARE dump NO SCROLL CURSOR FOR SELECT ${columns.map(quoted)} FROM ${quoted(name)}`);
  const fetchBatch = () => sql({ text: `FETCH ${ROWS_PER_RECORD} FROM dump`, ...AS_TEXT });
  for (let rows = await fetchBatch(); rows.length; rows = await fetchBatch()) yield rows;
  await sql('CLOSE dump');
}

/** Passes `write` the records of the whole database as it stood at one instant. The last is 'sequences'. */
export const dumpDatabase = (write) =>
  transaction(async () => writeRecords(await describeDatabase(), throughCursor, write), {
    isolationLevel: 'REPEATABLE READ',
  });

/** The same, for an embedded database that is being served: it never keeps the one session for long. */
export const dumpBetweenRequests = async (write) => {
  const [database, snapshot] = await transaction(async () => {
    const described = await describeDatabase();
    return [described, await takeSnapshot(described.tables)];
  });
  async function* batchesOf(table) {
    for (const { text, values } of snapshot.statementsFor(table))
      yield* chunks(await sql({ text, ...AS_TEXT }, values), ROWS_PER_RECORD);
  }
  await writeRecords(database, batchesOf, write).finally(snapshot.release);
};
