// Processes that share a PostgreSQL must share their uploads too, or each would hold, serve and back up only some of them.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { unavailable } from '../../../../rules/basics/refusal.js';
import { config } from '../../config.js';
import { isEmbedded, sql } from '../../db/connection.js';
import { readServerState } from '../../db/serverState.js';
import { logTrouble } from '../../log.js';
import { syncPath } from '../../syncPath.js';

export const FOLDER = path.join(config.DATA_DIR, 'files');

/** An empty file, by whose name the database knows the folder. */
export const isFolderMark = (name) => name.startsWith('folder-');

// The mark is made first, so that another process never finds the database naming one that is not there yet.
const claimFolder = async () => {
  const mark = `folder-${randomUUID()}`;
  await mkdir(FOLDER, { recursive: true, mode: 0o700 });
  await writeFile(path.join(FOLDER, mark), '', { mode: 0o600, flush: true });
  syncPath(FOLDER);
  syncPath(config.DATA_DIR);
  const [state] = await sql('UPDATE server_state SET uploads_mark = coalesce(uploads_mark, $1) RETURNING *', [mark]);
  return state.uploads_mark;
};

/** Refuses unless this process has the folder in which the database's uploads are kept. The first upload decides which that is. */
export const checkUploadsFolder = async ({ claims }) => {
  if (isEmbedded) return;
  const mark = (await readServerState()).uploads_mark ?? (claims && (await claimFolder()));
  if (!mark || existsSync(path.join(FOLDER, mark))) return;
  logTrouble(
    `This database’s uploads are not in ${FOLDER}. Set DATA_DIR as it is set for the other processes, and share that folder. ` +
      `If they are lost for good, make an empty file there named ${mark}.`,
  );
  throw unavailable('The server cannot reach its files just now. Tell whoever runs it.');
};
