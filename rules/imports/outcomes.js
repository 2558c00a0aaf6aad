// What an import would do with a row: { row, title, outcome, details, notes, question }, and the `step` that does it.
import { Refusal } from '../basics/refusal.js';

export const withError = (row, error) => ({ ...row, errors: [...row.errors, error] });

/** `plan` returns the rest of the row's outcome, or refuses. */
export const outcomeOf = ({ row, title, errors, question }, plan) => {
  const problem = (details) => ({ row, title, question, outcome: 'problem', details, notes: [] });
  if (errors.length) return problem(errors);
  try {
    return { row, title, question, details: [], notes: [], ...plan() };
  } catch (error) {
    if (error instanceof Refusal) return problem([error.message]);
    throw error;
  }
};

/** "Phone: 07700 900101 → 07700 900999", or "Phone: 07700 900999" where there was none. */
export const inPlaceOf = (label, before, after) => `${label}: ${before ? `${before} → ` : ''}${after}`;

/** Returns a function that remembers each key's first row, and gives that row's number when the key comes again. */
export const earlierRowFinder = () => {
  const firstRows = new Map();
  return (key, row) => {
    if (!key) return null;
    if (!firstRows.has(key)) firstRows.set(key, row);
    return firstRows.get(key) === row ? null : firstRows.get(key);
  };
};

export const problemsAmong = (rows) =>
  rows.filter((row) => row.outcome === 'problem').map(({ row, details }) => ({ row, error: details.join(' ') }));

export const countsOf = (rows) => {
  const count = (outcome) => rows.filter((row) => row.outcome === outcome).length;
  return { added: count('added'), changed: count('changed'), unchanged: count('unchanged') };
};
