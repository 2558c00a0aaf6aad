import { addDays } from '../../../../rules/basics/time.js';
import { describeYear } from '../../../../rules/holiday/words.js';
import { Stepper } from '../../components/Stepper';

/** `year` is missing while it loads. `onChange` gets a date in the year before or after. */
export const YearStepper = ({ year, onChange }) => (
  <Stepper
    unit="year"
    label={year ? describeYear(year) : 'Holiday year'}
    onStep={(direction) => year && onChange(addDays(direction < 0 ? year.from : year.to, direction))}
  />
);
