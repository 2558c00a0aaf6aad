import { useFormState } from '../../components/form/context';
import { Field } from '../../components/form/Field';
import { WorkingDaysField } from '../../components/form/WorkingDaysField';
import { TickRow } from '../../components/TickRow';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** For a part-timer. With no days of their own, a person has the firm's. */
export const OwnWorkingDays = ({ person }) => {
  const { values, change } = useFormState();
  const days = values.working_days ?? null;
  return (
    <>
      <TickRow
        title="Has their own working days"
        ticked={Boolean(days)}
        onChange={(on) => change('working_days', on ? MONDAY_TO_FRIDAY : null)}
      />
      {days && <WorkingDaysField name="working_days" label="Usually works" />}
      {person && String(days) !== String(person.working_days) && (
        <Field name="working_days_from" label="These days start on" kind="date" hint="Leave it empty for today." />
      )}
    </>
  );
};
