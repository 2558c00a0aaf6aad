// When what identifies a row disagrees with the record that it points to, the user says which is meant.
import { withError } from './outcomes.js';

/** The row as `ifSame` or `ifOther`, by the user's answer. With none, the question is its problem. */
export const asking = (row, question, { same_rows: same, other_rows: other }, { ifSame, ifOther }) => {
  if (same?.includes(row.row)) return { ...ifSame, question };
  if (other?.includes(row.row)) return { ...ifOther, question };
  return { ...withError(row, question), question };
};
