// A database that replaces another is made in a draft folder. Renaming the finished draft is the one step that decides
// between the two, and whichever process next takes the lock completes what an interrupted one began.
import { existsSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { config } from '../../config.js';
import { syncPath } from '../../syncPath.js';
import { lockFolder } from './lock.js';

export const EMBEDDED_FOLDER = path.join(config.DATA_DIR, 'database');
export const DRAFT_FOLDER = `${EMBEDDED_FOLDER}.draft`;
const FINISHED_DRAFT = `${EMBEDDED_FOLDER}.next`;

const rename = (from, to) => {
  renameSync(from, to);
  syncPath(config.DATA_DIR);
};

export const hasEmbeddedDatabase = () => existsSync(EMBEDDED_FOLDER) || existsSync(FINISHED_DRAFT);

const putFinishedDraftInPlace = () => {
  if (existsSync(EMBEDDED_FOLDER)) {
    const aside = `${EMBEDDED_FOLDER}.replaced-${new Date().toISOString().replace(/[:.]/g, '')}`;
    rename(EMBEDDED_FOLDER, aside);
    console.log(`The database that was here is kept in ${aside}.`);
  }
  rename(FINISHED_DRAFT, EMBEDDED_FOLDER);
};

export const discardDraft = () => rmSync(DRAFT_FOLDER, { recursive: true, force: true });

/** Call it with the lock held and the engine stopped. */
export const adoptDraft = () => {
  rename(DRAFT_FOLDER, FINISHED_DRAFT);
  putFinishedDraftInPlace();
};

/** Locks DATA_DIR, with the database in its usual place. Returns a function that unlocks it. */
export const takeDataFolder = () => {
  const unlock = lockFolder(config.DATA_DIR);
  discardDraft();
  if (existsSync(FINISHED_DRAFT)) putFinishedDraftInPlace();
  return unlock;
};
