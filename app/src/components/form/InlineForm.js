import { Button } from '../Button';
import { FormContext } from './context';
import { noticeFor } from './notices';
import { useForm } from './useForm';

/** A short form inside a screen or a sheet (see `useForm`), with its own button. */
export const InlineForm = ({ submitLabel, children, ...options }) => {
  const form = useForm(options);
  return (
    <FormContext.Provider value={form}>
      {typeof children === 'function' ? children(form) : children}
      {noticeFor(form)}
      <Button label={submitLabel} onPress={form.submit} />
    </FormContext.Provider>
  );
};
