import { getIn, setIn, useFormik } from 'formik';
import { useContext, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { pick } from '../../../../rules/basics/collections.js';
import { problemsIn } from '../../../../rules/basics/fields.js';
import { Refusal } from '../../../../rules/basics/refusal.js';
import { changedBetween, same } from './changes';
import { StoredRecord } from './context';
import { useColleagues } from './useColleagues';
import { useLostReply } from './useLostReply';

// A schema that fills in defaults describes a whole record, which a part would overwrite.
const takesAnyPart = (schema) => same(schema.safeParse({}).data, {});

/**
 * Formik, checked by the same zod schema as the route. Values are clean (pence, ISO dates); a field whose text cannot be read
 * says so in `fields`. `toRequest` reshapes the values before the schema, and may throw a Refusal that names a field.
 * `resume` is the { id, values, base } of an earlier sitting, to carry on from.
 *
 * - A schema with an `id` gets the form's own, so saving again after a lost reply cannot make a second record.
 * - A field that is no longer shown goes back to what it was.
 * - Inside `EditOrCreate`, the form follows the stored record. A partial schema is given only those that changed.
 */
export const useForm = ({ initial, resume, schema, toRequest = (values) => values, onSave }) => {
  const stored = useContext(StoredRecord);
  const [{ fields, everShown, sent }] = useState(() => ({ fields: new Map(), everShown: new Set(), sent: [] }));
  const [id, setId] = useState(() => resume?.id ?? uuid());
  const [failure, setFailure] = useState(null);
  const [opening] = useState(resume?.values ?? initial);
  const [problemCount, setProblemCount] = useState(0);
  const lostReply = useLostReply();

  const show = (problems, fallback) => {
    const beside = Object.entries(problems ?? {}).filter(([name]) => fields.has(name));
    const elsewhere = Object.entries(problems ?? {}).filter(([name]) => !fields.has(name));
    formik.setErrors(beside.reduce((errors, [name, message]) => setIn(errors, name, message), {}));
    setFailure(elsewhere[0]?.[1] ?? (beside.length ? null : fallback));
  };

  const withoutHidden = (values, base) => {
    const hidden = [...everShown].filter((name) => !fields.has(name) && name in values);
    return { ...values, ...Object.fromEntries(hidden.map((name) => [name, base[name]])) };
  };

  const requestFor = (values, base) => {
    const whole = toRequest(values);
    if (!stored || !takesAnyPart(schema)) return { ...whole, id: whole.id ?? id };
    // What an earlier attempt sent may yet be stored, so those fields are sent again even if they have been put back.
    const others = [toRequest(base), ...(lostReply.values ? [toRequest(lostReply.values)] : [])];
    return pick(
      whole,
      others.flatMap((other) => changedBetween(whole, other)),
    );
  };

  const save = async () => {
    const { base, clashes } = colleagues;
    if (clashes.length || stored?.removed) return show({}, null);
    const values = withoutHidden(formik.values, base);
    const parsed = schema.safeParse(requestFor(values, base));
    if (!parsed.success) return show(problemsIn(parsed.error));
    show({}, null);
    try {
      await onSave(parsed.data, values);
    } catch (error) {
      if (!error.findOut) throw error;
      sent.push({ values, request: parsed.data });
      return lostReply.begin(error.findOut, values);
    }
    lostReply.end();
    return setId(uuid());
  };

  const submit = async () => {
    const unreadable = [...fields].filter(([, field]) => field.problem).map(([name, field]) => [name, field.problem]);
    if (unreadable.length) return show(Object.fromEntries(unreadable));
    try {
      await stored?.refresh();
      return await latestSave.current();
    } catch (error) {
      if (error instanceof Refusal) return show(error.fields, error.message);
      // Failing to get through again says nothing about a save that is still in doubt.
      return show(null, lostReply.outcome === 'unknown' ? null : error.message);
    }
  };

  const formik = useFormik({
    initialValues: opening,
    onSubmit: submit,
    validateOnChange: false,
    validateOnBlur: false,
  });
  // Compared as a request too, since "6pm" comes back as "18:00".
  const isOwnSave = (name) =>
    sent.some(
      ({ values, request }) =>
        same(values[name], initial[name]) || (name in request && same(request[name], toRequest(initial)[name])),
    );
  const colleagues = useColleagues({ formik, initial, resume, follow: Boolean(stored), isOwnSave });
  // Saving first reads the stored record again, and must go on from what that brought.
  const latestSave = useRef();
  latestSave.current = save;

  const change = (name, value) => {
    formik.setFieldValue(name, value);
    if (getIn(formik.errors, name)) formik.setFieldError(name, undefined);
  };
  const lastSaved = lostReply.outcome === 'saved' && !stored ? lostReply.values : colleagues.base;
  const isChanged = changedBetween(formik.values, lastSaved).length > 0 || problemCount > 0;
  return {
    ...formik,
    ...colleagues,
    id,
    fields,
    everShown,
    setProblemCount,
    failure,
    lostReply: lostReply.outcome,
    removed: Boolean(stored?.removed),
    change,
    isChanged,
    submit: () => (formik.isSubmitting ? null : formik.submitForm()),
  };
};
