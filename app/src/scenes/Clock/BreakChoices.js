import { Choices } from '../../components/Choices';
import { Labelled } from '../../components/form/Labelled';

const BREAKS = [0, 15, 30, 45, 60].map((minutes) => ({ value: minutes, label: minutes ? String(minutes) : 'None' }));

export const BreakChoices = (props) => (
  <Labelled label="Unpaid break, in minutes">
    <Choices label="Unpaid break, in minutes" options={BREAKS} {...props} />
  </Labelled>
);
