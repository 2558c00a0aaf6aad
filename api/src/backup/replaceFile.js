import { randomUUID } from 'node:crypto';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { syncPath } from '../syncPath.js';

/** `write` fills a draft beside `file`, which takes its place only once it is whole. */
export const replaceFile = async (file, write) => {
  const draft = `${file}.${randomUUID().slice(0, 8)}.part`;
  try {
    await write(draft);
    await rename(draft, file);
    syncPath(path.dirname(file));
  } finally {
    await rm(draft, { force: true });
  }
};
