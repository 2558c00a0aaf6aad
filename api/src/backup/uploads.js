import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from '../db/connection.js';
import { FOLDER, isFolderMark } from '../services/plumbing/uploadsFolder.js';
import { StartupError } from '../startupError.js';
import { replaceFile } from './replaceFile.js';

/** Call it after the database is dumped: a file is stored before its row, so each row then has its file. */
export const dumpUploads = async (write) => {
  const entries = existsSync(FOLDER) ? await readdir(FOLDER, { recursive: true, withFileTypes: true }) : [];
  for (const entry of entries.filter((each) => each.isFile() && !isFolderMark(each.name))) {
    const file = path.join(entry.parentPath, entry.name);
    // It may have been removed since it was listed.
    const content = await readFile(file, 'base64').catch((error) =>
      error.code === 'ENOENT' ? null : Promise.reject(error),
    );
    if (content !== null)
      await write({ type: 'file', name: path.relative(FOLDER, file).replaceAll(path.sep, '/'), content });
  }
};

/** A function to show each record to. It throws at the end if the database lists uploads and the folder had none of them. */
export const watchForWrongFolder = () => {
  let listed = false;
  let found = false;
  return (record) => {
    listed ||= record.table === 'attachments';
    found ||= record.type === 'file';
    if (record.type === 'end' && listed && !found)
      throw new StartupError(
        `The database’s uploads are not in ${FOLDER}. Set DATA_DIR as it is set for the server. No file was written.`,
      );
  };
};

/** A vehicle's document that was removed while the backup ran has its row there and no file. */
export const dropRemovedDocuments = async () => {
  if (!existsSync(FOLDER)) return;
  const uploads = await sql('SELECT id, object_key FROM attachments WHERE vehicle_id IS NOT NULL');
  const removed = uploads.filter((upload) => !existsSync(path.join(FOLDER, upload.object_key))).map(({ id }) => id);
  await sql('DELETE FROM vehicle_documents WHERE id = ANY ($1)', [removed]);
  await sql('DELETE FROM attachments WHERE id = ANY ($1)', [removed]);
};

export const staysInside = (name) => path.resolve(FOLDER, name).startsWith(FOLDER + path.sep);

export const loadUpload = async ({ name, content }) => {
  const file = path.resolve(FOLDER, name);
  await mkdir(path.dirname(file), { recursive: true });
  await replaceFile(file, (draft) => writeFile(draft, content, { encoding: 'base64', flush: true }));
};
