import { randomUUID } from 'node:crypto';
import { listDataTables, listSequences, quoted } from '../db/catalogue.js';
import { isEmbedded, sql, transaction } from '../db/connection.js';
import { appliedMigrations } from '../db/migrate.js';

export const FORMAT = 1;

const PAGE = 500;
// Values stay in PostgreSQL's own text form, which any version reads back exactly.
const AS_TEXT = { rowMode: 'array', types: { getTypeParser: () => String } };

const takeSnapshot = async () => {
  const migrations = await appliedMigrations();
  const tables = (await listDataTables()).map(({ name, columns }) => ({
    name,
    columns: columns.map((column) => column.name),
    cursor: quoted(randomUUID()),
  }));
  for (const { name, columns, cursor } of tables)
    await sql(
      `DECLARE ${cursor} NO SCROLL CURSOR ${isEmbedded ? 'WITH HOLD' : ''} FOR SELECT ${columns.map(quoted)} FROM ${quoted(name)}`,
    );
  return { migrations, tables, sequences: await listSequences() };
};

const writeSnapshot = async ({ migrations, tables, sequences }, write) => {
  await write({ type: 'putlog-backup', format: FORMAT, made_at: new Date().toISOString(), migrations });
  for (const { name, columns, cursor } of tables) {
    const nextPage = () => sql({ text: `FETCH ${PAGE} FROM ${cursor}`, ...AS_TEXT });
    for (let rows = await nextPage(); rows.length; rows = await nextPage())
      await write({ type: 'rows', table: name, columns, rows });
  }
  await write({ type: 'sequences', sequences });
};

/** Passes `write` the records of the whole database as it stood at one instant. The last is 'sequences'. */
export const dumpDatabase = async (write) => {
  if (!isEmbedded)
    return transaction(async () => writeSnapshot(await takeSnapshot(), write), { isolationLevel: 'REPEATABLE READ' });

  // An open transaction would keep the one session from everyone else. Held cursors outlive it, so requests run between pages.
  const snapshot = await transaction(takeSnapshot);
  const close = () => sql(snapshot.tables.map(({ cursor }) => `CLOSE ${cursor};`).join(''));
  return writeSnapshot(snapshot, write).finally(close);
};
