import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { FOLDER } from '../services/plumbing/fileStore.js';
import { replaceFile } from './replaceFile.js';

/** Call it after the database is dumped: a file is stored before its row, so each row then has its file. */
export const dumpUploads = async (write) => {
  const entries = existsSync(FOLDER) ? await readdir(FOLDER, { recursive: true, withFileTypes: true }) : [];
  for (const entry of entries.filter((each) => each.isFile())) {
    const file = path.join(entry.parentPath, entry.name);
    // It may have been removed since it was listed.
    const content = await readFile(file, 'base64').catch((error) =>
      error.code === 'ENOENT' ? null : Promise.reject(error),
    );
    if (content !== null)
      await write({ type: 'file', name: path.relative(FOLDER, file).replaceAll(path.sep, '/'), content });
  }
};

export const staysInside = (name) => path.resolve(FOLDER, name).startsWith(FOLDER + path.sep);

export const loadUpload = async ({ name, content }) => {
  const file = path.resolve(FOLDER, name);
  await mkdir(path.dirname(file), { recursive: true });
  await replaceFile(file, (draft) => writeFile(draft, content, { encoding: 'base64', flush: true }));
};
