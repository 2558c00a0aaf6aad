import { today } from '../../../../rules/basics/time.js';
import { newSub } from '../../../../rules/pay/schemas.js';
import { askIfNeeded } from '../../components/askIfNeeded';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useSubActions } from '../../queries/pay';
import { PersonField } from '../Workforce/PersonField';

export const SubForm = ({ route }) => {
  const { add } = useSubActions();
  return (
    <FormScreen
      title="Add a sub"
      schema={newSub}
      initial={{ user_id: route.params?.userId, date: today() }}
      onSave={(values) => askIfNeeded(add(values))}
    >
      <PersonField name="user_id" label="For" only={(person) => person.active || person.id === route.params?.userId} />
      <Field
        name="amount_pence"
        label="Amount"
        kind="money"
        autoFocus
        hint="It comes off what the next run leaves to pay them."
      />
      <Field name="date" label="Handed over on" kind="date" />
    </FormScreen>
  );
};
