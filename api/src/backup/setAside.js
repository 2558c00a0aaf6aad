import { existsSync, renameSync, rmSync } from 'node:fs';
import { config } from '../config.js';
import { isEmbedded } from '../db/connection.js';
import { EMBEDDED_FOLDER } from '../db/embedded/engine.js';
import { lockFolder } from '../db/embedded/lock.js';
import { StartupError } from '../startupError.js';
import { syncPath } from '../syncPath.js';

const whileLocked = (change) => {
  const unlock = lockFolder(config.DATA_DIR);
  change();
  syncPath(config.DATA_DIR);
  unlock();
};

/** Runs `restore` with the embedded database moved out of its way, and moves it back if that fails. */
export const inPlaceOfEmbedded = async (restore) => {
  if (!isEmbedded) throw new StartupError('--replace is for the embedded database. On PostgreSQL, create a new one.');
  if (!existsSync(EMBEDDED_FOLDER)) return restore();
  const aside = `${EMBEDDED_FOLDER}.replaced-${new Date().toISOString().replace(/[:.]/g, '')}`;
  whileLocked(() => renameSync(EMBEDDED_FOLDER, aside));
  console.log(`The database that was here is kept in ${aside}.`);
  return restore().catch((error) => {
    whileLocked(() => {
      rmSync(EMBEDDED_FOLDER, { recursive: true, force: true });
      renameSync(aside, EMBEDDED_FOLDER);
    });
    console.log('It has been put back.');
    throw error;
  });
};
