import { useLayoutEffect, useRef, useState } from 'react';
import { unique } from '../../../../rules/basics/collections.js';
import { changedBetween, reconcile, same } from './changes';

/**
 * Keeps a form level with a stored record, whose values arrive as `initial`. A field that the user has not touched follows it.
 * One that both have changed is in `clashes` until the user chooses. `base` is what is stored; in a new record, what it began as.
 */
export const useColleagues = ({ formik, initial, resume, follow, isOwnSave }) => {
  const [base, setBase] = useState(resume?.base ?? initial);
  const [clashed, setClashed] = useState([]);
  const takeFrom = (source, names) => names.forEach((name) => formik.setFieldValue(name, source[name] ?? null));

  const catchUp = useRef();
  catchUp.current = () => {
    const { take, clash } = reconcile({ before: base, theirs: initial, mine: formik.values, isOwnSave });
    takeFrom(initial, take);
    setClashed(unique([...clashed, ...clash]));
    setBase(initial);
  };
  const isBehind = follow && changedBetween(base, initial).length > 0;
  useLayoutEffect(() => {
    if (isBehind) catchUp.current();
  }, [isBehind, initial]);

  const clashes = clashed.filter((name) => !same(formik.values[name], base[name]));
  return {
    base,
    clashes,
    keepMine: () => setClashed([]),
    takeTheirs: () => {
      takeFrom(base, clashes);
      setClashed([]);
    },
  };
};
