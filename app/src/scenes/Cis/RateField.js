import { CIS_RATES } from '../../../../rules/cis/cis.js';
import { cisRateOn, hasBeenSubcontractor } from '../../../../rules/cis/rates.js';
import { Choices } from '../../components/Choices';
import { useBinding, useFormState } from '../../components/form/context';
import { Labelled } from '../../components/form/Labelled';

const LABEL = 'Deduction rate';
const OPTIONS = CIS_RATES.map((value) => ({ value, label: `${value}%` }));

/** Shows `rate`, the one that will be recorded. The form's `rate_pct` is empty until the office chooses one. */
export const RateField = ({ person, rate }) => {
  const { paid_on: paidOn } = useFormState().values;
  const { error, change } = useBinding('rate_pct', LABEL);
  const hint = hasBeenSubcontractor(person) && `Their CIS status gives ${cisRateOn(person, paidOn)}% for that date.`;
  return (
    <Labelled label={LABEL} hint={hint} error={error}>
      <Choices label={LABEL} options={OPTIONS} value={rate} onChange={change} />
    </Labelled>
  );
};
