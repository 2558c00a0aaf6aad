import { Choices } from '../../components/Choices';
import { Labelled } from '../../components/form/Labelled';

const BREAKS = [0, 15, 30, 45, 60].map((minutes) => ({ value: minutes, label: minutes ? String(minutes) : 'None' }));

export const BreakChoices = ({ label = 'Unpaid break, in minutes', hint, value, onChange }) => (
  <Labelled label={label} hint={hint}>
    <Choices
      label={label}
      options={BREAKS}
      value={value}
      onChange={(minutes) => minutes !== value && onChange(minutes)}
    />
  </Labelled>
);
