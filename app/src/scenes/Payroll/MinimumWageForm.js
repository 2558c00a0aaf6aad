import { today } from '../../../../rules/basics/time.js';
import { WAGE_BANDS } from '../../../../rules/pay/minimumWage.js';
import { minimumWages } from '../../../../rules/pay/schemas.js';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { Body } from '../../components/Type';
import { useSetMinimumWages } from '../../queries/pay';

export const MinimumWageForm = ({ route }) => (
  <FormScreen
    title="Minimum wage"
    schema={minimumWages}
    initial={{ year: Number(route.params?.year ?? today().slice(0, 4)) }}
    onSave={useSetMinimumWages()}
  >
    <Body tone="muted">
      Enter the hourly rates from gov.uk. A pay run warns of any employee whose week comes to less.
    </Body>
    <Field name="year" label="From 1 April in the year" kind="number" />
    {Object.entries(WAGE_BANDS).map(([name, label]) => (
      <Field key={name} name={name} label={label} kind="money" />
    ))}
  </FormScreen>
);
