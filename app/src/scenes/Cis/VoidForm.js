import { cisVoiding } from '../../../../rules/cis/schemas.js';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { Body } from '../../components/Type';
import { useCisActions } from '../../queries/cis';

export const VoidForm = ({ route }) => {
  const { voidPayment } = useCisActions();
  return (
    <FormScreen
      title="Void a payment"
      submitLabel="Void payment"
      schema={cisVoiding}
      initial={{}}
      onSave={(values) => voidPayment(route.params.id, values)}
    >
      <Body tone="muted">
        It stays on record, and leaves the summary. This cannot be undone. To change an amount, correct the payment
        instead.
      </Body>
      <Field name="reason" label="Reason" kind="long" />
    </FormScreen>
  );
};
