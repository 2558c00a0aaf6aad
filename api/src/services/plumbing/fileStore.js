import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { unavailable } from '../../../../rules/basics/refusal.js';
import { config } from '../../config.js';
import { roomIn } from '../../diskRoom.js';
import { checkUploadsFolder, FOLDER } from './uploadsFolder.js';

const syncFolder = async (folder) => {
  // Windows cannot open a folder, and does not need it synced.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};

/** Files stop before the disk is full, so that taps never do. */
export const checkDiskRoom = async (folder, bytes = 0) => {
  if ((await roomIn(folder)) < bytes)
    throw unavailable('The server’s disk is too full to take files. Try again when space has been freed.');
};

export const removeFile = (key) => rm(path.join(FOLDER, key), { force: true });

/** Resolves with the new file's key once it is on disk. Every call makes a file of its own, so none is ever overwritten. */
export const saveFile = async (bytes, extension) => {
  await checkUploadsFolder({ claims: true });
  const key = `${randomUUID()}.${extension}`;
  if (await mkdir(FOLDER, { recursive: true, mode: 0o700 })) await syncFolder(config.DATA_DIR);
  await checkDiskRoom(FOLDER, bytes.length);
  try {
    await writeFile(path.join(FOLDER, key), bytes, { mode: 0o600, flush: true });
    await syncFolder(FOLDER);
  } catch (error) {
    await removeFile(key);
    throw error;
  }
  return key;
};

/** Opens the file first, so that a missing one fails before a reply has begun. */
export const streamFile = async (key) => (await open(path.join(FOLDER, key))).createReadStream();
