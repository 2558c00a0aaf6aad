import fs from 'node:fs';

/** Waits until a file, or a folder's list of names, is on disk. */
export const syncPath = (target) => {
  // Windows cannot open a folder, and does not need it synced.
  if (process.platform === 'win32' && fs.statSync(target).isDirectory()) return;
  const file = fs.openSync(target, process.platform === 'win32' ? 'r+' : 'r');
  try {
    fs.fsyncSync(file);
  } finally {
    fs.closeSync(file);
  }
};
