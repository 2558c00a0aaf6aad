import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { knowsMigrations } from '../db/migrate.js';
import { StartupError } from '../startupError.js';
import { FORMAT } from './dump.js';
import { recordsFrom } from './lines.js';
import { staysInside } from './uploads.js';

export const damaged = (file) =>
  new StartupError(`${file} is damaged, or is not a Putlog backup. Nothing was restored.`);

/** A backup's records. It throws, at the latest in place of ending, unless the file is whole: gzip's checksum covers every byte. */
export async function* readBackup(file) {
  let last;
  try {
    // A failure of either stream reaches the loop.
    for await (last of recordsFrom(pipeline(createReadStream(file), createGunzip(), () => {}))) yield last;
  } catch (error) {
    throw error.syscall ? error : damaged(file);
  }
  if (last?.type !== 'end') throw damaged(file);
}

/** Reads the whole file before anything is changed. Returns its first record. */
export const checkBackup = async (file, progress) => {
  let header;
  for await (const record of readBackup(file)) {
    header ??= record;
    if (header?.type !== 'putlog-backup') throw damaged(file);
    if (header.format !== FORMAT || !knowsMigrations(header.migrations))
      throw new StartupError(`${file} was made by a newer Putlog. Install that version or a later one.`);
    if (!Date.parse(header.made_at)) throw damaged(file);
    if (record.type === 'file' && !staysInside(record.name)) throw damaged(file);
    progress.add(record);
  }
  return header;
};
