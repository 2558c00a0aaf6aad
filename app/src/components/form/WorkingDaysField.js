import { useBinding } from './context';
import { Labelled } from './Labelled';
import { TickRow } from '../TickRow';
import { WEEKDAYS } from '../../utils/weekdays';

export const WorkingDaysField = ({ name, label, hint }) => {
  const { value: days, error, change } = useBinding(name, label);
  const set = (day, on) => change(on ? [...days, day].sort() : days.filter((other) => other !== day));
  return (
    <Labelled label={label} hint={hint} error={error}>
      {WEEKDAYS.map(({ day, name: title }) => (
        <TickRow key={day} title={title} ticked={days.includes(day)} onChange={(on) => set(day, on)} />
      ))}
    </Labelled>
  );
};
