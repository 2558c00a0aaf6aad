import { Button } from '../Button';
import { Banner } from '../Banner';
import { FormContext } from './context';
import { useForm } from './useForm';

/** A short form inside a screen or a sheet (see `useForm`), with its own button. */
export const InlineForm = ({ submitLabel, children, ...options }) => {
  const form = useForm(options);
  return (
    <FormContext.Provider value={form}>
      {typeof children === 'function' ? children(form) : children}
      {Boolean(form.failure) && <Banner role="alert" tone="danger" message={form.failure} />}
      <Button label={submitLabel} onPress={form.submit} />
    </FormContext.Provider>
  );
};
