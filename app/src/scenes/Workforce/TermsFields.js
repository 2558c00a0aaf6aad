import { invalid } from '../../../../rules/basics/refusal.js';
import { fromPersonFields, PAY_BASES, termsOn } from '../../../../rules/pay/terms.js';
import { ChoiceField } from '../../components/form/ChoiceField';
import { useFormState } from '../../components/form/context';
import { Field } from '../../components/form/Field';
import { TickField } from '../../components/form/TickField';
import { ask } from '../../components/prompts';
import { describeTerms } from '../../utils/payWords';

const BASES = Object.entries(PAY_BASES).map(([value, label]) => ({ value, label }));

const SURPRISING = { hour: 20_000, day: 100_000 };

/** Asks about a rate that looks as if its full stop was left out. */
export const checkRate = async (values) => {
  const { basis, rate_pence: rate } = fromPersonFields(values, termsOn([]));
  const field = basis === 'day' ? 'day_rate_pence' : 'hourly_rate_pence';
  const title = `${describeTerms({ basis, rate_pence: rate, overtime: true })}?`;
  if (rate > SURPRISING[basis] && !(await ask({ title, yes: 'Yes, that is right', no: 'Change it' })))
    throw invalid('Type pounds and pence, as in 18.50.', field);
};

export const TermsFields = () => {
  const { pay_basis: basis } = useFormState().values;
  return (
    <>
      <ChoiceField
        name="pay_basis"
        label="Paid"
        options={BASES}
        hint={basis === 'price' && 'Their hours are recorded, and paid only by their shares of prices.'}
      />
      {basis === 'hour' && <Field name="hourly_rate_pence" label="Hourly rate" kind="money" />}
      {basis === 'hour' && (
        <TickField name="overtime" label="Gets overtime" hint="At the firm’s rates, if it has any." />
      )}
      {basis === 'day' && <Field name="day_rate_pence" label="Day rate" kind="money" />}
    </>
  );
};
