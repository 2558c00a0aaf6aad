// Which database this is. DATA_DIR remembers going with a PostgreSQL, as a shell or a cron job can lack DATABASE_URL.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { config } from '../config.js';
import { StartupError } from '../startupError.js';
import { syncPath } from '../syncPath.js';
import { listTables } from './catalogue.js';
import { isEmbedded } from './connection.js';
import { readServerState } from './serverState.js';

const NOTE = path.join(config.DATA_DIR, 'uses-postgresql');

/** In words, with no password. */
export const databaseName = () => {
  if (isEmbedded) return `the embedded database in ${config.DATA_DIR}`;
  const { host, pathname } = new URL(config.DATABASE_URL);
  return `the PostgreSQL database ${pathname.slice(1)} at ${host}`;
};

export const hasMovedToPostgres = () => existsSync(NOTE);

export const noteMoveToPostgres = () => {
  writeFileSync(NOTE, `${databaseName()}\n`, { flush: true });
  syncPath(config.DATA_DIR);
};

export const refuseIfMoved = () => {
  if (!isEmbedded || !hasMovedToPostgres()) return;
  throw new StartupError(
    `The data for ${config.DATA_DIR} has moved to ${readFileSync(NOTE, 'utf8').trim()}, and DATABASE_URL is not set. ` +
      'Set it. To leave PostgreSQL, restore a backup of it into a new DATA_DIR.',
  );
};

const RESTORED_NOTE = path.join(config.DATA_DIR, 'restored-into');

export const noteRestoredDatabase = async () => {
  const note = { id: (await readServerState()).database_id, name: databaseName() };
  writeFileSync(RESTORED_NOTE, JSON.stringify(note), { flush: true });
  syncPath(config.DATA_DIR);
};

/** After a restore into a new PostgreSQL database, the old one is still there, and would pay the same hours again. */
export const refuseIfReplaced = async () => {
  if (isEmbedded || !existsSync(RESTORED_NOTE)) return;
  const restored = JSON.parse(readFileSync(RESTORED_NOTE, 'utf8'));
  const hasState = (await listTables()).some((table) => table.name === 'server_state');
  if (hasState && (await readServerState()).database_id === restored.id) return;
  throw new StartupError(
    `The data for ${config.DATA_DIR} was restored into ${restored.name}, and DATABASE_URL names another. ` +
      `Set it. If the other is the one that you want, delete ${RESTORED_NOTE}.`,
  );
};
