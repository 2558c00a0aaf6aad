// Finds the table in a workbook: its sheet, its headings, what each column holds, and its rows.
import { groupBy, sortBy } from '../basics/collections.js';
import { invalid } from '../basics/refusal.js';
import { textOf } from './cells.js';
import { IMPORT_KINDS } from './fields.js';
import { IMPORT_LIMITS, sheetTooLarge, tooManyRows } from './limits.js';
import { keyOf, wordsOf } from './words.js';

const ROWS_BEFORE_HEADINGS = 30;
const LONGEST_HEADING = 80;
const SHORT_FORMS = new Map([
  ['number', 'no'],
  ['num', 'no'],
  ['reference', 'ref'],
  ['gbp', ''],
]);
const TOTAL = /^(grand|sub)?totals?$/;

// Headings that a cell of an ordinary row may hold too, as its role, its basis or its CIS status.
const ALSO_VALUES = /^(employee|operative|hourly(rate)?|dayrate|per(hour|day)|cis|price)$/;

const shownOf = (cell) => textOf(cell).slice(0, LONGEST_HEADING);

const headingKeyOf = (heading) =>
  wordsOf(heading.replace('#', ' no '))
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .join('');

/** A function from a cell to the { field, rank } that it is a heading for. A lower rank is a likelier name. */
const headingsOf = (fields) => {
  const known = new Map();
  for (const [field, { headings }] of Object.entries(fields))
    headings.forEach((heading, rank) => known.set(headingKeyOf(heading), { field, rank }));
  return (cell) => known.get(headingKeyOf(shownOf(cell)));
};

const filledRowsOf = (sheet) =>
  sheet.rows.flatMap((cells, place) => (cells.some(textOf) ? { row: place + 1, cells } : []));

/** How many fields a row names. "Operative" beside a name does not make that a row of headings. */
const scoreOf = (cells, meaningOf) => {
  const filled = cells.slice(0, IMPORT_LIMITS.columns).filter(textOf);
  const known = filled.filter(meaningOf);
  if (known.length < filled.length && known.every((cell) => ALSO_VALUES.test(keyOf(shownOf(cell))))) return 0;
  return new Set(known.map((cell) => meaningOf(cell).field)).size;
};

/** The row near the top that names the most fields, or else the first. */
const findHeadings = (rows, meaningOf) => {
  const nearTop = rows.slice(0, ROWS_BEFORE_HEADINGS);
  const scored = nearTop.map(({ cells }, place) => ({ place, score: scoreOf(cells, meaningOf) }));
  return sortBy(scored, (each) => -each.score)[0];
};

/** Each column's field, or null. Of two columns for one field, the likelier name wins; equals are `tied`, and neither does. */
const matchColumns = (headings, meaningOf) => {
  const named = headings.flatMap((heading, place) => (meaningOf(heading) ? { ...meaningOf(heading), place } : []));
  const [matched, tied] = [headings.map(() => null), []];
  for (const rivals of groupBy(named, (column) => column.field).values()) {
    const [best, next] = sortBy(rivals, (column) => column.rank);
    if (best.rank === next?.rank) tied.push(headings[best.place]);
    else matched[best.place] = best.field;
  }
  return { matched, tied };
};

const chooseSheet = (sheets, name, meaningOf) => {
  const filled = sheets.map((sheet) => ({ ...sheet, rows: filledRowsOf(sheet) })).filter((sheet) => sheet.rows.length);
  if (!filled.length) throw invalid('That file is empty.', 'file');
  const named = filled.filter((sheet) => !name || sheet.name === name);
  if (!named.length) throw invalid(`That file has no sheet called “${name}”.`, 'sheet');
  const [sheet] = sortBy(named, (each) => -findHeadings(each.rows, meaningOf).score);
  return { sheet, names: filled.flatMap((each) => each.name ?? []) };
};

const faultOf = (cells, { headings, usualWidth }) => {
  const spills = cells.length > usualWidth || cells.slice(headings.length).some(textOf);
  if (cells.length > headings.length && spills)
    return 'This row has more cells than there are headings. Put quotes around any text that holds a comma.';
  return TOTAL.test(keyOf(shownOf(cells.find(textOf)))) ? 'This looks like a row of totals.' : null;
};

const noHeadingsIn = ([first]) =>
  `No headings were found, so row ${first.row} is imported too. If it holds headings, say so where the columns are matched.`;

const byField = (cells, fieldNames) =>
  Object.fromEntries(fieldNames.flatMap((field, place) => (field ? [[field, cells[place]]] : [])));

/**
 * `sheets` are { name, rows }. Returns the `layout` that was found, with any `error` in it, `notes`, and the `records`,
 * which are { row, cells: { field: cell }, fault }. Rows are numbered as the spreadsheet shows them.
 */
export const findTable = (sheets, kind, choices) => {
  const { fields, needs } = IMPORT_KINDS[kind];
  const meaningOf = headingsOf(fields);
  const { sheet, names } = chooseSheet(sheets, choices.sheet, meaningOf);
  const likeliest = findHeadings(sheet.rows, meaningOf);
  const hasHeadings = choices.has_headings ?? likeliest.score > 0;
  const top = hasHeadings ? likeliest.place : -1;
  const isHeadingsAgain = ({ cells }) => String(cells) === String(sheet.rows[top]?.cells);
  const rows = sheet.rows.slice(top + 1).filter((row) => !isHeadingsAgain(row));
  if (rows.length > IMPORT_LIMITS.rows) throw tooManyRows();
  if (!rows.length) throw invalid('That file has headings, but no rows under them.', 'file');

  const usualWidth = sortBy(rows, (row) => row.cells.length)[Math.floor((rows.length - 1) / 2)].cells.length;
  const headings = sheet.rows[top]?.cells.map(shownOf) ?? Array(usualWidth).fill('');
  if (headings.length > IMPORT_LIMITS.columns) throw sheetTooLarge();
  const { matched, tied } = choices.columns
    ? { matched: headings.map((heading, place) => choices.columns[place] || null), tied: [] }
    : matchColumns(headings, meaningOf);

  const lacking = !needs.some((field) => matched.includes(field));
  const error = tied.length
    ? `Two columns are headed “${tied[0]}”. Choose which to use.`
    : lacking && `No column is matched to “${fields[needs[0]].label}”. Choose the one that holds it.`;
  const exampleAt = (place) => shownOf(rows.find(({ cells }) => textOf(cells[place]))?.cells[place]);
  return {
    layout: {
      sheets: names,
      sheet: sheet.name,
      heading_row: sheet.rows[top]?.row ?? null,
      columns: headings.map((heading, place) => ({ heading, example: exampleAt(place), field: matched[place] })),
      error: error || null,
    },
    notes: hasHeadings || choices.has_headings === false ? [] : [noHeadingsIn(rows)],
    records: rows.map(({ row, cells }) => ({
      row,
      cells: byField(cells, matched),
      fault: faultOf(cells, { headings, usualWidth }),
    })),
  };
};
