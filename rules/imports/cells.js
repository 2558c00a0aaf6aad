// A cell is text or, from an xlsx, a number, a boolean or a Date. Readers return the clean value or refuse with the cause.
import { problemsIn } from '../basics/fields.js';
import { invalid, refusalOf } from '../basics/refusal.js';
import { readMoney } from '../basics/typed.js';
import { keyOf } from './words.js';

const EXCEL_DIGITS = 15;
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const KEPT_AS_TEXT = /^="(.*)"$|^'([\d+=-].*)$/;
const NOTHING = /^([-–—?/ ]+|n\/a|tb[ac])$/i;
const EXCEL_ERROR = /^#(#+|[A-Z/0]+[!?]?)$/;
// Excel's plain CSV saves Łukasz as ?ukasz, and its accents and pound signs arrive as the mark for a lost letter.
const LOST_LETTER = /\ufffd|\?\p{L}/u;
const LOST_POUND_SIGN = /^\s*\ufffd(?= ?\d)/;

export const textOf = (cell) => {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '####';
  if (typeof cell === 'number') return String(Number(cell.toPrecision(EXCEL_DIGITS)));
  return String(cell ?? '')
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(LOST_POUND_SIGN, '£')
    .trim()
    .replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '))
    .replace(KEPT_AS_TEXT, '$1$2');
};

export const isEmpty = (text) => !text || NOTHING.test(text);

const checkLegible = (text) => {
  if (EXCEL_ERROR.test(text)) throw invalid('This is an error from the spreadsheet.');
  if (LOST_LETTER.test(text)) throw invalid('A letter here has been lost. Save the file as xlsx or as “CSV UTF-8”.');
  if (/\p{Cc}/u.test(text.replace(/\n/g, ''))) throw invalid('Remove the hidden character from this text.');
};

const quoted = (text) => {
  const start = text.slice(0, 40).replace(/[\p{Cc}\p{Surrogate}]/gu, ' ');
  return `“${start}${text.length > 40 ? '…' : ''}”`;
};

/**
 * Reads a row's cells, each with the reader of its field, into { values, errors }. An empty cell gives no value.
 * A reader is given the cell's text, and the cell itself.
 */
export const readCells = (cells, readers, fields) => {
  const [values, errors] = [{}, []];
  for (const [field, read] of Object.entries(readers)) {
    const text = textOf(cells[field]);
    if (isEmpty(text)) continue;
    const refusal = refusalOf(() => {
      checkLegible(text);
      values[field] = read(text, cells[field]);
    });
    if (refusal) errors.push(`${fields[field].label} ${quoted(text)}: ${refusal.message}`);
  }
  return { values, errors };
};

/** `value` as the form's schema has it. */
export const checked = (schema, value) => {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw invalid(Object.values(problemsIn(parsed.error))[0]);
  return parsed.data;
};

export const oneLine = (text) => text.replace(/\n/g, ' ');

/** A payroll number or a reference, which a spreadsheet may have taken for something else. */
export const readCode = (text, cell) => {
  if (cell instanceof Date || /^\d(\.\d+)?e\+\d+$/i.test(text))
    throw invalid('The spreadsheet has turned this into a date or a rounded number. Format the column as text.');
  return oneLine(text);
};

/** To the nearest penny, since a formula leaves more places. Three places in text stay unclear: 12.500 may be twelve thousand. */
export const readAmount = (text, cell) => {
  const [, toThePenny, beyond] = /^(.*\.\d\d)(\d+)$/.exec(text) ?? [];
  if (!beyond || (beyond.length === 1 && typeof cell !== 'number')) return readMoney(text);
  return readMoney(toThePenny) + Number(beyond[0] >= '5');
};

/** Turns { value: 'one spelling, another' } into a function from any spelling to its value. */
export const spellings = (lists) => {
  const pairs = Object.entries(lists).flatMap(([value, list]) => list.split(',').map((each) => [keyOf(each), value]));
  const values = new Map(pairs);
  return (text) => values.get(keyOf(text));
};
