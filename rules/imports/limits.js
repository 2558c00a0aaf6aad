import { tooLarge } from '../basics/refusal.js';

const MB = 1024 * 1024;

export const IMPORT_LIMITS = { rows: 5000, columns: 500, fileBytes: 5 * MB, unpackedBytes: 50 * MB };

export const checkSheetSize = (bytes) => {
  if (bytes > IMPORT_LIMITS.fileBytes)
    throw tooLarge('That file is larger than 5 MB. Copy the columns that you need into a new one.');
};

export const sheetTooLarge = () =>
  tooLarge('That file holds too much to read. Copy the rows and columns that you need into a new one.');

export const tooManyRows = () => tooLarge('That sheet has more than 5,000 rows. Split it, and import each part.');
