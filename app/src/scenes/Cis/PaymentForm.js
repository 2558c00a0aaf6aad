import { useRef } from 'react';
import { pick } from '../../../../rules/basics/collections.js';
import { today } from '../../../../rules/basics/time.js';
import { hasBeenSubcontractor, usualRateOf } from '../../../../rules/cis/rates.js';
import { cisCorrection, newCisPayment } from '../../../../rules/cis/schemas.js';
import { useFormState } from '../../components/form/context';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { ReasonField } from '../../components/form/ReasonField';
import { useCisActions, useCisPayment } from '../../queries/cis';
import { usePeople } from '../../queries/workforce';
import { JobField } from '../Jobs/JobField';
import { PersonField } from '../Workforce/PersonField';
import { DeductionPreview } from './DeductionPreview';
import { RateField } from './RateField';
import { checkNotRepeated, isRepeatOf } from './repeats';

const FIELDS = ['user_id', 'paid_on', 'gross_pence', 'materials_pence', 'job_id'];
const REASONS = ['Wrong amount', 'Wrong date', 'Materials left out', 'Wrong person'];

const canBePaid = (person, old) => hasBeenSubcontractor(person) || person.id === old?.user_id;

/** Who is paid, and at what rate. The preview and the request both come from this, so they cannot differ. */
const termsOf = (values, people, old) => {
  const person = people.find((each) => each.id === values.user_id && canBePaid(each, old));
  return { person, rate: person && (values.rate_pct ?? usualRateOf(person, values.paid_on, { corrected: old })) };
};

const Fields = ({ people, old }) => {
  const { values, change } = useFormState();
  const { person, rate } = termsOf(values, people, old);
  return (
    <>
      <PersonField
        name="user_id"
        label="Subcontractor"
        only={(each) => canBePaid(each, old)}
        onPick={() => change('rate_pct', null)}
        emptyMessage="Give someone a CIS status in Workforce first."
      />
      <Field name="paid_on" label="Paid on" kind="date" />
      <Field name="gross_pence" label="Gross" kind="money" hint="Labour, materials, travel and lodging, without VAT." />
      <Field
        name="materials_pence"
        label="Materials"
        kind="money"
        hint="Only materials that the subcontractor bought. Not travel or lodging."
      />
      {person && <RateField person={person} rate={rate} />}
      <DeductionPreview person={person} rate={rate} />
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
  const people = usePeople().rows;
  // After a lost reply the server may hold any of these, and the next save replaces it.
  const sent = useRef([]).current;
  const save = async (values) => {
    if (!sent.some((earlier) => isRepeatOf(earlier, values))) await checkNotRepeated([values], [id]);
    sent.push(values);
    return id ? correct(id, values) : record(values);
  };
  return (
    <EditOrCreate id={Boolean(id)} query={query}>
      {(old) => (
        <FormScreen
          title={old ? 'Correct a payment' : 'Record a payment'}
          schema={old ? cisCorrection : newCisPayment}
          initial={old ? pick(old, FIELDS) : { paid_on: today() }}
          toRequest={(values) => ({ ...values, rate_pct: termsOf(values, people, old).rate })}
          onSave={save}
          onSaved={(payment) => navigation.popTo('Cis', { date: payment.paid_on })}
        >
          <Fields people={people} old={old} />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
