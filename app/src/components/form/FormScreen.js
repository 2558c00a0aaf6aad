import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { warnBeforeUnload } from '../../services/device/leaving';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ask } from '../prompts';
import { Screen } from '../Screen';
import { FormContext } from './context';
import { noticeFor } from './notices';
import { useForm } from './useForm';
import { useKeptDraft } from './useKeptDraft';

const LEAVE = { yes: 'Leave', no: 'Keep editing', danger: true };
const DISCARD = { ...LEAVE, title: 'Leave without saving?', message: 'What you typed will be lost.' };
const LEAVE_IN_DOUBT = {
  ...LEAVE,
  title: 'Leave without knowing if it saved?',
  message: 'When you have signal, look for it before you enter it again.',
};
const RESUMED = { title: 'Your draft was kept', message: 'Save it, or go back to throw it away.' };

/**
 * A screen that is one form (see `useForm`). Save is in the header, unless `submitLabel` names a big button instead.
 * After `onSave`, it goes back, or calls `onSaved` with the result.
 * `remove` is { label, question, onRemove }: a button that asks, removes the record and goes back.
 * `draft`, from `useDraft`, keeps what is typed if the app closes.
 */
export const FormScreen = ({ title, submitLabel, onSave, onSaved, remove, draft, footer, children, ...options }) => {
  const navigation = useNavigation();
  const finished = useRef(false);
  const [removing, setRemoving] = useState(false);
  const form = useForm({
    ...options,
    resume: draft?.saved,
    onSave: async (...values) => {
      const result = await onSave(...values);
      finish();
      (onSaved ?? (() => navigation.goBack()))(result);
    },
  });

  const endDraft = useKeptDraft(draft, form);
  const finish = () => {
    finished.current = true;
    endDraft();
  };

  const confirmRemove = async () => {
    if (!(await ask({ yes: 'Remove', danger: true, ...remove.question }))) return;
    setRemoving(true);
    await remove.onRemove().catch((error) => {
      setRemoving(false);
      throw error;
    });
    finish();
    navigation.goBack();
  };

  const isInDoubt = form.lostReply === 'unknown';
  const hasUnsaved = (form.isChanged || isInDoubt) && !form.removed;
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (!finished.current && !(await ask(isInDoubt ? LEAVE_IN_DOUBT : DISCARD))) return;
    finish();
    navigation.dispatch(data.action);
  });
  useEffect(() => (hasUnsaved ? warnBeforeUnload() : undefined), [hasUnsaved]);

  return (
    <FormContext.Provider value={form}>
      <Screen
        title={title}
        action={!submitLabel && { label: 'Save', onPress: form.submit }}
        pinned={!removing && noticeFor(form, { nameFields: true })}
      >
        {Boolean(draft?.saved) && <Banner tone="good" {...RESUMED} />}
        {typeof children === 'function' ? children(form) : children}
        {Boolean(submitLabel) && <Button label={submitLabel} onPress={form.submit} />}
        {Boolean(remove) && !form.removed && <Button label={remove.label} look="danger" onPress={confirmRemove} />}
        {footer}
      </Screen>
    </FormContext.Provider>
  );
};
