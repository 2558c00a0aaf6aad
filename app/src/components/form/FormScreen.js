import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { getIn } from 'formik';
import { useEffect, useRef } from 'react';
import { warnBeforeUnload } from '../../services/device/leaving';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ask } from '../prompts';
import { Screen } from '../Screen';
import { FormContext } from './context';
import { useForm } from './useForm';

const DISCARD = {
  title: 'Leave without saving?',
  message: 'What you typed will be lost.',
  yes: 'Leave',
  no: 'Keep editing',
  danger: true,
};

/**
 * A screen that is one form (see `useForm`). Save is in the header, unless `submitLabel` names a big button instead.
 * After `onSave`, it goes back, or calls `onSaved` with the result.
 */
export const FormScreen = ({ title, submitLabel, onSave, onSaved, footer, children, ...options }) => {
  const navigation = useNavigation();
  const saved = useRef(false);
  const form = useForm({
    ...options,
    onSave: async (...values) => {
      const result = await onSave(...values);
      saved.current = true;
      (onSaved ?? (() => navigation.goBack()))(result);
    },
  });
  usePreventRemove(form.isChanged, async ({ data }) => {
    if (saved.current || (await ask(DISCARD))) navigation.dispatch(data.action);
  });
  useEffect(() => (form.isChanged ? warnBeforeUnload() : undefined), [form.isChanged]);

  // A wrong field may be scrolled out of sight, so it is also named at the top.
  const wrong = [...form.fields].filter(([name]) => getIn(form.errors, name)).map(([, field]) => `“${field.label}”`);
  const complaint = form.failure ?? (wrong.length > 0 && `Check ${wrong.join(', ')}.`);

  return (
    <FormContext.Provider value={form}>
      <Screen
        title={title}
        action={!submitLabel && { label: 'Save', onPress: form.submit }}
        pinned={complaint && <Banner role="alert" tone="danger" title="Not saved" message={complaint} />}
      >
        {typeof children === 'function' ? children(form) : children}
        {Boolean(submitLabel) && <Button label={submitLabel} onPress={form.submit} />}
        {footer}
      </Screen>
    </FormContext.Provider>
  );
};
