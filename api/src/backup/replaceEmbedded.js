import { isEmbedded, sequelize } from '../db/connection.js';
import { stopEmbedded, stopEngine } from '../db/embedded/engine.js';
import { adoptDraft, discardDraft, DRAFT_FOLDER } from '../db/embedded/folders.js';
import { connectDatabase } from '../db/open.js';
import { StartupError } from '../startupError.js';

/** `fill` runs on a new database, which takes the place of the embedded one only once that has succeeded. */
export const inPlaceOfEmbedded = async (fill) => {
  if (!isEmbedded) throw new StartupError('--replace is for the embedded database. On PostgreSQL, create a new one.');
  await connectDatabase({ folder: DRAFT_FOLDER });
  try {
    const result = await fill().finally(() => sequelize.close().then(stopEngine));
    adoptDraft();
    return result;
  } finally {
    discardDraft();
    await stopEmbedded();
  }
};
