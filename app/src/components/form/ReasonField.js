import { Choices } from '../Choices';
import { useFormState } from './context';
import { Field } from './Field';

/** A reason to type, with the common ones a tap away. */
export const ReasonField = ({ label, common }) => {
  const { values, change } = useFormState();
  const options = common.map((reason) => ({ value: reason, label: reason }));
  return (
    <>
      <Field name="reason" label={label} />
      <Choices
        label="Common reasons"
        options={options}
        value={values.reason}
        onChange={(reason) => change('reason', reason)}
      />
    </>
  );
};
