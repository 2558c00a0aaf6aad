import { stringify } from 'csv-stringify';

/** A file as a route's reply. `streams` are piped, in order, into the response. */
export class Download {
  constructor(name, type, ...streams) {
    Object.assign(this, { name, type, streams });
  }
}

/** Marks a cell such as "-12.50" as a number, so that it is not escaped as text that looks like a formula. */
export const figure = (digits) => ({ digits });

/** `rows` is an iterable or async iterable of arrays. The byte-order mark makes Excel read it as UTF-8. */
export const csvDownload = (name, headings, rows) =>
  new Download(
    name,
    'text/csv; charset=utf-8',
    rows,
    stringify({
      bom: true,
      header: true,
      columns: headings,
      record_delimiter: 'windows',
      quoted_match: /[\r\n;]/,
      escape_formulas: true,
      cast: { object: ({ digits }) => ({ value: digits, escape_formulas: false }) },
    }),
  );
