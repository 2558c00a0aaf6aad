import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { syncPath } from '../syncPath.js';

/** `write` fills a draft beside `file`, which takes its place only once it is whole. */
export const replaceFile = async (file, write) => {
  const draft = `${file}.${randomUUID().slice(0, 8)}.part`;
  const discard = () => rmSync(draft, { force: true });
  process.on('exit', discard);
  try {
    await write(draft);
    await rename(draft, file);
    syncPath(path.dirname(file));
  } finally {
    process.off('exit', discard);
    discard();
  }
};
