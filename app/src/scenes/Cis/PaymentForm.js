import { isSubcontractor } from '../../../../rules/cis/cis.js';
import { newCisPayment } from '../../../../rules/cis/schemas.js';
import { today } from '../../../../rules/basics/time.js';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useCisActions } from '../../queries/cis';
import { JobField } from '../Jobs/JobField';
import { PersonField } from '../Workforce/PersonField';
import { DeductionPreview } from './DeductionPreview';

export const PaymentForm = ({ navigation }) => (
  <FormScreen
    title="Record a payment"
    schema={newCisPayment}
    initial={{ paid_on: today() }}
    onSave={useCisActions().record}
    onSaved={(payment) => navigation.popTo('Cis', { date: payment.paid_on })}
  >
    <PersonField
      name="user_id"
      label="Subcontractor"
      only={isSubcontractor}
      emptyMessage="Give someone a CIS status in Workforce first."
    />
    <Field name="paid_on" label="Paid on" kind="date" />
    <Field name="gross_pence" label="Gross" kind="money" hint="Labour and materials, without VAT." />
    <Field
      name="materials_pence"
      label="Materials"
      kind="money"
      hint="The part of the gross that paid for materials, if any."
    />
    <DeductionPreview />
    <JobField optional name="job_id" label="Job (optional)" />
  </FormScreen>
);
