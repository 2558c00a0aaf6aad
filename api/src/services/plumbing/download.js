import { stringify } from 'csv-stringify';
import { twoPlaces } from '../../../../rules/basics/money.js';

/** A file as a route's reply. `streams` are piped, in order, into the response. */
export class Download {
  constructor(name, type, ...streams) {
    Object.assign(this, { name, type, streams });
  }
}

/** A cell such as "-12.50", marked as a number so that its minus sign is not escaped as the start of a formula. */
export const figure = (value) => (value < 0 ? { digits: String(value) } : value);

export const amount = (pence) => (typeof pence === 'number' ? figure(twoPlaces(pence)) : null);

async function* cellsOf(rows, columns) {
  for await (const row of rows) yield columns.map((column) => column.value(row));
}

/** `columns` are { heading, value(row) }, and `rows` may be async. The byte-order mark makes Excel read it as UTF-8. */
export const csvDownload = (name, columns, rows, { bom = true } = {}) =>
  new Download(
    name,
    'text/csv; charset=utf-8',
    cellsOf(rows, columns),
    stringify({
      bom,
      header: true,
      columns: columns.map((column) => column.heading),
      record_delimiter: 'windows',
      quoted_match: /[\r\n;]/,
      escape_formulas: true,
      cast: { object: ({ digits }) => ({ value: digits, escape_formulas: false }) },
    }),
  );
