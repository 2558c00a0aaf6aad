import { contentOf, unique } from '../../../../rules/basics/collections.js';

// The order in which ids or days were ticked means nothing, and a row's id is only its key on screen.
const essence = (value) => {
  if (!Array.isArray(value)) return value;
  return typeof value[0] === 'object' ? value.map((row) => ({ ...row, id: null })) : [...value].sort();
};

export const same = (one, other) => contentOf(essence(one)) === contentOf(essence(other));

export const changedBetween = (one, other) =>
  unique([...Object.keys(one), ...Object.keys(other)]).filter((name) => !same(one[name], other[name]));

/**
 * The stored record went from `before` to `theirs` while the form held `mine`. Returns the fields to `take` from it, and those
 * that `clash`. What this form has itself saved, unconfirmed, is no colleague's change.
 */
export const reconcile = ({ before, theirs, mine, isOwnSave }) => {
  const differing = changedBetween(before, theirs).filter(
    (name) => !same(mine[name], theirs[name]) && !isOwnSave(name),
  );
  const isUntouched = (name) => same(mine[name], before[name]);
  return { take: differing.filter(isUntouched), clash: differing.filter((name) => !isUntouched(name)) };
};
