import { newHolidayRequest } from '../../../../rules/holiday/schemas.js';
import { askIfNeeded } from '../../components/askIfNeeded';
import { Banner } from '../../components/Banner';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateRangeFields } from '../../components/form/DateRangeFields';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { toast } from '../../components/prompts';
import { useOnline } from '../../queries/connection';
import { useMe } from '../../queries/core';
import { useHoliday, useRequestActions } from '../../queries/holiday';
import { PARTS_OF_DAY } from '../../utils/planWords';
import { BalanceRow } from './BalanceRow';

const BLANK = { from: null, to: null, half: null, note: null };

const withLastDay = (values) => ({ ...values, to: values.to ?? values.from });

export const HolidayRequestForm = () => {
  const { data: balance } = useHoliday(useMe().id);
  const { send } = useRequestActions();
  const online = useOnline();
  const save = async (values) => {
    await askIfNeeded(send(values));
    toast('Request sent. The answer will be on Home.');
  };
  return (
    <FormScreen
      title="Ask for time off"
      submitLabel="Send request"
      schema={newHolidayRequest}
      initial={BLANK}
      toRequest={withLastDay}
      onSave={save}
    >
      {({ values }) => (
        <>
          {!online && <Banner title="No signal" message="What you type stays here. Send it when you have signal." />}
          {balance && <BalanceRow balance={balance} />}
          <DateRangeFields kind="upcoming" toHint="Leave it empty for one day. Only working days are counted." />
          {Boolean(values.from) && withLastDay(values).to === values.from && (
            <ChoiceField name="half" label="How much of it" options={PARTS_OF_DAY} />
          )}
          <Field name="note" label="Note (optional)" />
        </>
      )}
    </FormScreen>
  );
};
