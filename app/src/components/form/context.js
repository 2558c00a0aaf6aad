import { getIn } from 'formik';
import { createContext, useContext, useEffect } from 'react';

export const FormContext = createContext(null);

/** The enclosing form: `values`, `change(name, value)`, `submit()` and the rest of Formik. */
export const useFormState = () => useContext(FormContext);

/** Ties a control to the form's value at `name`. A `problem` stops the form from being saved. */
export const useBinding = (name, label, problem) => {
  const form = useFormState();
  const { fields } = form;
  useEffect(() => {
    fields.set(name, { label, problem });
    return () => fields.delete(name);
  }, [fields, name, label, problem]);
  const error = getIn(form.errors, name);
  return {
    value: getIn(form.values, name),
    error: typeof error === 'string' ? error : null,
    change: (value) => form.change(name, value),
  };
};
