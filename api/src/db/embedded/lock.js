import { closeSync, openSync } from 'node:fs';
import path from 'node:path';
// Held at 1.4: release 1.6 crashes Node 20.
import { tryLock } from 'fs-native-extensions';
import { StartupError } from '../../startupError.js';

/** Two processes on one folder would lose rows. The operating system drops this lock however the process ends. */
export const lockFolder = (dataDir) => {
  const file = openSync(path.join(dataDir, 'lock'), 'a+');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new StartupError(`Another Putlog is using ${dataDir}. Stop it, or set DATA_DIR to another folder.`);
};
