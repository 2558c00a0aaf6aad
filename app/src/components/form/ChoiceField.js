import { Choices } from '../Choices';
import { useBinding } from './context';
import { Labelled } from './Labelled';

export const ChoiceField = ({ name, label, hint, options }) => {
  const describe = (chosen) => options.find((option) => option.value === chosen)?.label ?? chosen;
  const { value, error, change } = useBinding(name, label, null, describe);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Choices label={label} options={options} value={value} onChange={change} />
    </Labelled>
  );
};
