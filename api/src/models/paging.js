import { sortBy, sortByName } from '../../../rules/basics/collections.js';
import { invalid } from '../../../rules/basics/refusal.js';

export class Page {
  constructor(rows, nextCursor = null) {
    this.rows = rows;
    this.nextCursor = nextCursor;
  }

  withRows(rows) {
    return new Page(rows, this.nextCursor);
  }
}

/** `rows` were fetched with `limit + 1`; `keys` are the columns that they are ordered by. */
export const pageOf = (rows, limit, keys) => {
  if (rows.length <= limit) return new Page(rows);
  return new Page(
    rows.slice(0, limit),
    Buffer.from(JSON.stringify(keys.map((key) => String(rows[limit - 1][key])))).toString('base64url'),
  );
};

/** The values of `keys` in the last row of the previous page. */
export const readCursor = (cursor, keys) => {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    if (Array.isArray(values) && values.length === keys.length && values.every((value) => typeof value === 'string'))
      return values;
  } catch {
    // Refused below, like any other cursor that is not ours.
  }
  throw invalid('That cursor did not come from this list.', 'cursor');
};

const NAME_KEYS = ['name', 'id'];

/** One page of all these { id, name } rows. */
export const pageInNameOrder = (rows, { limit, cursor }) => {
  const [name, id] = cursor ? readCursor(cursor, NAME_KEYS) : [];
  // The last row given may since have gone or been renamed, so a stand-in marks its place.
  const mark = cursor ? [{ id, name }] : [];
  const inOrder = sortByName(sortBy([...rows, ...mark], (row) => row.id));
  const start = inOrder.indexOf(mark[0]) + 1;
  return pageOf(inOrder.slice(start, start + limit + 1), limit, NAME_KEYS);
};
