import { existsSync, statSync } from 'node:fs';
import { config } from '../config.js';
import { listTables } from '../db/catalogue.js';
import { isEmbedded } from '../db/connection.js';
import { hasEmbeddedDatabase } from '../db/embedded/folders.js';
import { closeDatabase, connectDatabase } from '../db/open.js';
import { databaseName, refuseIfMoved, refuseIfReplaced } from '../db/whereabouts.js';
import { StartupError } from '../startupError.js';
import { dumpDatabase } from './dump.js';
import { trackProgress } from './progress.js';
import { dumpThroughServer } from './socket.js';
import { watchForWrongFolder } from './uploads.js';
import { writeBackup } from './write.js';

// It does not migrate, so a backup made before an upgrade's first start is of the old database.
const dumpDirectly = async (write) => {
  if (isEmbedded && !hasEmbeddedDatabase())
    throw new StartupError(
      `There is no Putlog database in ${config.DATA_DIR}. Set DATA_DIR or DATABASE_URL as it is set for the server.`,
    );
  await connectDatabase();
  try {
    await refuseIfReplaced();
    if (!(await listTables()).some((table) => table.name === 'migrations'))
      throw new StartupError('That database holds no Putlog data.');
    await dumpDatabase(write);
  } finally {
    await closeDatabase();
  }
};

const dump = async (write) => (await dumpThroughServer(write)) || dumpDirectly(write);

export const backUp = async (file) => {
  if (existsSync(file) && !statSync(file).isFile())
    throw new StartupError(`${file} is not a file. Give a file’s name, such as putlog.backup.`);
  refuseIfMoved();
  const progress = trackProgress('Backing up');
  const checkFolder = watchForWrongFolder();
  await writeBackup(file, dump, (record) => {
    checkFolder(record);
    progress.add(record);
  });
  console.log(`Backed up ${progress.finish()} to ${file}, from ${databaseName()}.`);
};
