import { pick } from '../../../../rules/basics/collections.js';
import { holidayYear } from '../../../../rules/holiday/schemas.js';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useHolidayYear, useSaveHolidayYear } from '../../queries/holiday';

export const HolidayYearForm = () => {
  const save = useSaveHolidayYear();
  return (
    <EditOrCreate query={useHolidayYear()} id="present">
      {(year) => (
        <FormScreen
          title="Holiday allowance"
          schema={holidayYear}
          initial={pick(year, ['from', 'allowance_days'])}
          onSave={save}
        >
          <Field
            name="allowance_days"
            label="Days a year"
            kind="number"
            hint="For five days a week, with bank holidays included. The legal minimum is 28."
          />
          <Field
            name="from"
            label="This holiday year began on"
            kind="date"
            hint="Later years begin on the same date. Earlier years keep their allowance."
          />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
