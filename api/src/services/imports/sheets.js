// A file's bytes as sheets of cells. What kind of file it is comes from its content, never from its name.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { unzipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/universal';
import { sortBy } from '../../../../rules/basics/collections.js';
import { invalid, Refusal } from '../../../../rules/basics/refusal.js';
import { IMPORT_LIMITS, sheetTooLarge } from '../../../../rules/imports/limits.js';
import { withCellsAsShown } from './asShown.js';

// The comma is last, so that it loses a tie: addresses and amounts hold commas whatever the separator.
const SEPARATORS = ['\t', ';', '|', ','];
const ROWS_SAMPLED = 100;

// Named one by one, since text can begin as other formats do: Excel's UTF-16 is taken for MP3.
const WORKBOOKS = ['xlsx', 'xlsm', 'zip'];
const NOT_SHEETS = ['cfb', 'ods', 'docx', 'pdf', 'jpg', 'png', 'heic'];

const unreadable = () => invalid('That file could not be read. Save it as xlsx or CSV, with no password.', 'file');

/** From the archive's own list, with nothing unpacked. No part is ever unpacked beyond the size listed for it. */
const unpackedSizeOf = (bytes) => {
  let total = 0;
  unzipSync(bytes, { filter: (part) => void (total += part.originalSize) });
  return total;
};

const readWorkbook = async (bytes) => {
  if (unpackedSizeOf(bytes) > IMPORT_LIMITS.unpackedBytes) throw sheetTooLarge();
  return (await readExcelFile(withCellsAsShown(bytes))).map(({ sheet, data }) => ({ name: sheet, rows: data }));
};

/** The one that leaves the fewest rows whole. Papa's own guess goes by averages, which a title, an empty row or a note upsets. */
const separatorIn = (text) => {
  const rowsOf = (delimiter) => Papa.parse(text, { delimiter, preview: ROWS_SAMPLED, skipEmptyLines: true }).data;
  return sortBy(SEPARATORS, (separator) => rowsOf(separator).filter((cells) => cells.length === 1).length)[0];
};

const readText = (bytes) => {
  // UTF-8, or the UTF-16 that a byte order mark names. A letter in any other encoding is marked as lost.
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse(text, { delimiter: separatorIn(text) });
  const unclosed = errors.find((error) => error.type === 'Quotes');
  if (unclosed) throw invalid(`Row ${unclosed.row + 1} has a quotation mark out of place. Take it out.`, 'file');
  return [{ name: null, rows: data }];
};

/** Resolves with [{ name, rows }]. A CSV is one sheet, with no name. */
export const sheetsIn = async (bytes) => {
  try {
    const format = await fileTypeFromBuffer(bytes);
    if (NOT_SHEETS.includes(format?.ext)) throw unreadable();
    return await (WORKBOOKS.includes(format?.ext) ? readWorkbook(bytes) : readText(bytes));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
};
