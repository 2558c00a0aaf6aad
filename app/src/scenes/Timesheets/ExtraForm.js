import { invalid } from '../../../../rules/basics/refusal.js';
import { useMe } from '../../queries/core';
import { today } from '../../../../rules/basics/time.js';
import { newExtra, newExtras } from '../../../../rules/pay/schemas.js';
import { Choices } from '../../components/Choices';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { KINDS } from '../../components/form/kinds';
import { useExtraActions } from '../../queries/pay';
import { JobField } from '../Jobs/JobField';
import { askIfNeeded } from '../../components/askIfNeeded';
import { PersonField } from '../Workforce/PersonField';

const LODGING = 'Lodging';
const COMMON = [LODGING, 'Fares', 'Bonus'].map((value) => ({ value, label: value }));

const NIGHTS = {
  ...KINDS.number,
  step: { unit: 'night', words: ['less', 'more'], by: (nights, direction) => Math.max(1, (nights ?? 0) + direction) },
};

/** Lodging is typed as nights at a rate. */
const toRequest = ({ night_pence: rate, nights, ...values }) => {
  if (values.description !== LODGING) return values;
  if (!Number.isInteger(nights) || nights < 1) throw invalid('Enter a whole number of nights.', 'nights');
  if (!rate) throw invalid('Enter the rate for a night.', 'night_pence');
  return { ...values, nights, amount_pence: nights * rate };
};

/** Params: `date`, and `userId` or, for a gang's people, `userIds` with commas between. */
export const ExtraForm = ({ route }) => {
  const { userId, userIds, date = today() } = route.params;
  const { add } = useExtraActions();
  const { company } = useMe();
  const forSeveral = userIds !== undefined;
  return (
    <FormScreen
      title="Add an extra"
      schema={forSeveral ? newExtras : newExtra}
      toRequest={toRequest}
      initial={{
        date,
        nights: 1,
        night_pence: company.lodging_pence,
        ...(forSeveral ? { user_ids: userIds.split(',').filter(Boolean) } : { user_id: userId }),
      }}
      onSave={(values) => askIfNeeded(add(values))}
    >
      {({ values, change }) => (
        <>
          <PersonField
            many={forSeveral}
            name={forSeveral ? 'user_ids' : 'user_id'}
            label="For"
            only={(person) => person.active || person.id === userId}
          />
          <Field name="description" label="What it is for" />
          <Choices
            label="Common extras"
            options={COMMON}
            value={values.description}
            onChange={(value) => change('description', value)}
          />
          {values.description === LODGING ? (
            <>
              <Field name="nights" label="Nights" kind={NIGHTS} />
              <Field name="night_pence" label="For each night" kind="money" hint="It is remembered for next time." />
            </>
          ) : (
            <Field name="amount_pence" label={forSeveral ? 'Amount for each person' : 'Amount'} kind="money" />
          )}
          <Field name="date" label="Date" kind="date" />
          <JobField optional name="job_id" label="Job (optional)" hint="It counts towards that job’s labour." />
        </>
      )}
    </FormScreen>
  );
};
