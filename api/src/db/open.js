import { mkdir } from 'node:fs/promises';
import { ConnectionError } from 'sequelize';
import { config } from '../config.js';
import { StartupError } from '../startupError.js';
import { isEmbedded, sequelize } from './connection.js';
import { startEmbedded, stopEmbedded } from './embedded/client.js';
import { migrate } from './migrate.js';

export const openDatabase = async () => {
  process.umask(0o077);
  await mkdir(config.DATA_DIR, { recursive: true }).catch((error) => {
    throw new StartupError(`Cannot use DATA_DIR ${config.DATA_DIR}: ${error.message}.`);
  });
  if (isEmbedded) await startEmbedded(config.DATA_DIR);
  await migrate().catch((error) => {
    throw error instanceof ConnectionError
      ? new StartupError(`Cannot reach the database at DATABASE_URL: ${error.message || error.parent.code}.`)
      : error;
  });
};

export const closeDatabase = async () => {
  await sequelize.close();
  if (isEmbedded) await stopEmbedded();
};
