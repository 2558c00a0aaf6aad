import { randomUUID } from 'node:crypto';
import { rename, rm } from 'node:fs/promises';

/** `write` fills a draft beside `file`, which takes its place only once it is whole. */
export const replaceFile = async (file, write) => {
  const draft = `${file}.${randomUUID().slice(0, 8)}.part`;
  try {
    await write(draft);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
};
