import { pick } from '../../../../rules/basics/collections.js';
import { today } from '../../../../rules/basics/time.js';
import { cisRateOf, isSubcontractor } from '../../../../rules/cis/cis.js';
import { cisCorrection, newCisPayment } from '../../../../rules/cis/schemas.js';
import { useFormState } from '../../components/form/context';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { ReasonField } from '../../components/form/ReasonField';
import { TickField } from '../../components/form/TickField';
import { useCisActions, useCisPayment } from '../../queries/cis';
import { usePeople } from '../../queries/workforce';
import { JobField } from '../Jobs/JobField';
import { PersonField } from '../Workforce/PersonField';
import { DeductionPreview } from './DeductionPreview';
import { checkNotRepeated } from './repeats';

const FIELDS = ['user_id', 'paid_on', 'gross_pence', 'materials_pence', 'job_id'];
const REASONS = ['Wrong amount', 'Wrong date', 'Materials left out', 'Wrong person'];

const Fields = ({ old }) => {
  const { values } = useFormState();
  const person = usePeople().rows.find((each) => each.id === values.user_id);
  const isSamePerson = Boolean(old) && old.user_id === person?.id;
  const hasOtherRate = isSamePerson && isSubcontractor(person) && cisRateOf(person) !== old.rate_pct;
  return (
    <>
      <PersonField
        name="user_id"
        label="Subcontractor"
        only={(each) => isSubcontractor(each) || each.id === old?.user_id}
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
      {hasOtherRate && (
        <TickField
          name="use_present_rate"
          label={`Use their present rate, ${cisRateOf(person)}%`}
          hint={`It was recorded at ${old.rate_pct}%.`}
        />
      )}
      <DeductionPreview person={person} rate={isSamePerson && !values.use_present_rate ? old.rate_pct : undefined} />
      <JobField optional name="job_id" label="Job (optional)" initialTitle={old?.site_address} />
      {old && <ReasonField label="Reason for the correction" common={REASONS} />}
    </>
  );
};

/** With an `id` param it corrects that payment: the old one is voided as the new one is recorded. */
export const PaymentForm = ({ navigation, route }) => {
  const { id } = route.params;
  const { record, correct } = useCisActions();
  const query = useCisPayment(id);
  const save = async (values) => {
    await checkNotRepeated([values], [id, values.id]);
    return id ? correct(id, values) : record(values);
  };
  return (
    <EditOrCreate id={Boolean(id)} query={query}>
      {(old) => (
        <FormScreen
          title={old ? 'Correct a payment' : 'Record a payment'}
          schema={old ? cisCorrection : newCisPayment}
          initial={old ? pick(old, FIELDS) : { paid_on: today() }}
          onSave={save}
          onSaved={(payment) => navigation.popTo('Cis', { date: payment.paid_on })}
        >
          <Fields old={old} />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
