import { addDays } from '../../../../rules/basics/time.js';
import { Stepper } from '../../components/Stepper';
import { dayName } from '../../utils/format';

export const WeekStepper = ({ week, onChange }) => (
  <Stepper
    unit="week"
    label={`Week of ${dayName(week, 'D MMM YYYY')}`}
    onStep={(direction) => onChange(addDays(week, 7 * direction))}
  />
);
