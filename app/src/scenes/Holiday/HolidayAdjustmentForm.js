import { invalid } from '../../../../rules/basics/refusal.js';
import { newHolidayAdjustment } from '../../../../rules/holiday/schemas.js';
import { describeYear } from '../../../../rules/holiday/words.js';
import { Detail } from '../../components/Detail';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { ReasonField } from '../../components/form/ReasonField';
import { useAdjustmentActions, useHoliday } from '../../queries/holiday';
import { dotted } from '../../utils/format';

// A phone's number pad has no minus sign.
const SIGNS = [
  { value: 1, label: 'Add days' },
  { value: -1, label: 'Take days off' },
];

const withSign = ({ sign, days, ...values }) => {
  if (days < 0) throw invalid('Leave out the minus sign, and choose “Take days off”.', 'days');
  return { ...values, days: days && days * sign };
};

/** Params: `userId`, and a `date` in the year to adjust. */
export const HolidayAdjustmentForm = ({ route }) => {
  const { userId, date } = route.params;
  const { data: balance } = useHoliday(userId, { date });
  return (
    <FormScreen
      title="Adjust holiday"
      schema={newHolidayAdjustment}
      initial={{ user_id: userId, date, sign: 1 }}
      toRequest={withSign}
      onSave={useAdjustmentActions().add}
    >
      <Detail label="For" value={balance && dotted(balance.name, describeYear(balance))} />
      <ChoiceField name="sign" label="Which way" options={SIGNS} />
      <Field name="days" label="Days" kind="number" />
      <ReasonField label="Reason" common={['Carried over', 'Taken before Putlog']} />
    </FormScreen>
  );
};
