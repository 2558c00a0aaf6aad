import { createWriteStream, existsSync, statSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { config } from '../config.js';
import { listTables } from '../db/catalogue.js';
import { isEmbedded } from '../db/connection.js';
import { EMBEDDED_FOLDER } from '../db/embedded/engine.js';
import { closeDatabase, connectDatabase } from '../db/open.js';
import { StartupError } from '../startupError.js';
import { dumpDatabase } from './dump.js';
import { writerTo } from './lines.js';
import { trackProgress } from './progress.js';
import { replaceFile } from './replaceFile.js';
import { dumpThroughServer } from './socket.js';
import { dumpUploads } from './uploads.js';

// It does not migrate, so a backup made before an upgrade's first start is of the old database.
const dumpDirectly = async (write) => {
  if (isEmbedded && !existsSync(EMBEDDED_FOLDER))
    throw new StartupError(
      `There is no Putlog database in ${config.DATA_DIR}. Set DATA_DIR or DATABASE_URL as it is set for the server.`,
    );
  await connectDatabase();
  try {
    if (!(await listTables()).some((table) => table.name === 'migrations'))
      throw new StartupError('That database holds no Putlog data.');
    await dumpDatabase(write);
  } finally {
    await closeDatabase();
  }
};

const dumpEverything = async (stream, progress) => {
  const write = (record) => {
    progress.add(record);
    return writerTo(stream)(record);
  };
  if (!(await dumpThroughServer(write))) await dumpDirectly(write);
  await dumpUploads(write);
  await write({ type: 'end' });
  stream.end();
};

export const backUp = async (file) => {
  if (existsSync(file) && !statSync(file).isFile())
    throw new StartupError(`${file} is not a file. Give a file’s name, such as putlog.backup.`);
  const progress = trackProgress('Backing up');
  await replaceFile(file, (draft) => {
    const gzip = createGzip({ level: 1 });
    return Promise.all([
      pipeline(gzip, createWriteStream(draft, { mode: 0o600, flush: true })),
      dumpEverything(gzip, progress),
    ]);
  });
  console.log(`Backed up ${progress.finish()} to ${file}.`);
};
