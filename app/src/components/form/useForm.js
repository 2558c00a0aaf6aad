import { getIn, setIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { Refusal } from '../../../../rules/basics/refusal.js';
import { problemsIn } from '../../../../rules/basics/fields.js';

/**
 * Formik, checked by the same zod schema as the route. Values are clean (pence, ISO dates); a field whose text cannot be read
 * says so in `fields`. `toRequest` reshapes the values before the schema, and may throw a Refusal that names a field.
 */
export const useForm = ({ initial, schema, toRequest = (values) => values, onSave }) => {
  const fields = useRef(new Map()).current;
  const [failure, setFailure] = useState(null);

  const show = (problems, fallback) => {
    const beside = Object.entries(problems ?? {}).filter(([name]) => fields.has(name));
    const elsewhere = Object.entries(problems ?? {}).filter(([name]) => !fields.has(name));
    formik.setErrors(beside.reduce((errors, [name, message]) => setIn(errors, name, message), {}));
    setFailure(elsewhere[0]?.[1] ?? (beside.length ? null : fallback));
  };

  const submit = async (values) => {
    try {
      const unreadable = [...fields].filter(([, field]) => field.problem).map(([name, field]) => [name, field.problem]);
      if (unreadable.length) return show(Object.fromEntries(unreadable));
      const parsed = schema.safeParse(toRequest(values));
      if (!parsed.success) return show(problemsIn(parsed.error));
      show({}, null);
      return await onSave(parsed.data, values);
    } catch (error) {
      return show(error instanceof Refusal ? error.fields : null, error.message);
    }
  };

  const formik = useFormik({
    initialValues: initial,
    onSubmit: submit,
    validateOnChange: false,
    validateOnBlur: false,
  });
  const change = (name, value) => {
    formik.setFieldValue(name, value);
    if (getIn(formik.errors, name)) formik.setFieldError(name, undefined);
  };
  const isChanged = formik.dirty || [...fields.values()].some((field) => field.problem);
  return {
    ...formik,
    fields,
    failure,
    change,
    isChanged,
    submit: () => (formik.isSubmitting ? null : formik.submitForm()),
  };
};
