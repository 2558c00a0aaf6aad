import { getIn } from 'formik';
import { createContext, useContext, useEffect, useRef } from 'react';

export const FormContext = createContext(null);

/** Set by `EditOrCreate` around the form of a stored record: { refresh, removed }. */
export const StoredRecord = createContext(null);

/** The enclosing form: `values`, `change(name, value)`, `submit()` and the rest of Formik. */
export const useFormState = () => useContext(FormContext);

/**
 * Ties a control to the form's value at `name`. A `problem` stops the form from being saved.
 * `describe(value)` puts a colleague's value into words.
 */
export const useBinding = (name, label, problem, describe) => {
  const form = useFormState();
  const { fields, everShown, setProblemCount } = form;
  const describer = useRef();
  describer.current = describe;
  useEffect(() => {
    fields.set(name, { label, problem, describe: (value) => describer.current?.(value) });
    everShown.add(name);
    return () => fields.delete(name);
  }, [fields, everShown, name, label, problem]);
  // Text that cannot be read, or a recording under way, is unsaved work too.
  const hasProblem = Boolean(problem);
  useEffect(() => {
    if (!hasProblem) return undefined;
    setProblemCount((count) => count + 1);
    return () => setProblemCount((count) => count - 1);
  }, [hasProblem, setProblemCount]);
  const error = getIn(form.errors, name);
  return {
    value: getIn(form.values, name),
    error: typeof error === 'string' ? error : null,
    change: (value) => form.change(name, value),
  };
};
