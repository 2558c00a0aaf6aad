import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { writerTo } from './lines.js';
import { replaceFile } from './replaceFile.js';
import { dumpUploads } from './uploads.js';

/** `dump(write)` gives the database's records. `onRecord` sees each record first, and stops the backup by throwing. */
export const writeBackup = (file, dump, onRecord) =>
  replaceFile(file, async (draft) => {
    const output = createWriteStream(draft, { mode: 0o600, flush: true });
    await once(output, 'open');
    const gzip = createGzip({ level: 1 });
    const write = async (record) => {
      await onRecord(record);
      await writerTo(gzip)(record);
    };
    const fill = async () => {
      await dump(write);
      await dumpUploads(write);
      await write({ type: 'end' });
      gzip.end();
    };
    await Promise.all([pipeline(gzip, output), fill().catch((error) => gzip.destroy(error))]);
  });
