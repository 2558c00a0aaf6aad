// A restore into PostgreSQL, with a DATA_DIR that holds an embedded database, is a move from that database.
import { isEmbedded, sql } from '../db/connection.js';
import { EmbeddedClient } from '../db/embedded/client.js';
import { stopEngine } from '../db/embedded/engine.js';
import { hasEmbeddedDatabase, takeDataFolder } from '../db/embedded/folders.js';
import { hasMovedToPostgres } from '../db/whereabouts.js';

// Every change to a firm's records leaves an event with an id of its own.
const LAST_CHANGE = 'SELECT id FROM audit_events ORDER BY seq DESC LIMIT 1';

const lastEmbeddedChange = async () => {
  const client = new EmbeddedClient({ user: 'postgres', database: 'postgres' }).on('error', () => {});
  try {
    await client.connect();
    return (await client.query(LAST_CHANGE)).rows[0];
  } catch {
    // One that cannot be read may hold anything.
    return null;
  } finally {
    await client.end();
    await stopEngine();
  }
};

/** Null if this restore is no move. Otherwise it keeps the embedded database from being served until the command ends. */
export const beginMove = async () => {
  if (isEmbedded || !hasEmbeddedDatabase() || hasMovedToPostgres()) return null;
  takeDataFolder();
  const lastChange = await lastEmbeddedChange();
  return { losesNothing: async () => Boolean(lastChange) && lastChange.id === (await sql(LAST_CHANGE))[0]?.id };
};
