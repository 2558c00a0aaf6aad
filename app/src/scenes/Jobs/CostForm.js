import { COST_KINDS, costChange } from '../../../../rules/jobs/costSchemas.js';
import { today } from '../../../../rules/basics/time.js';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { ask } from '../../components/prompts';
import { useCostActions, useCosts } from '../../queries/costs';
import { optionsFrom } from '../../utils/format';

const REMOVE = {
  title: 'Remove this cost?',
  message: 'The job’s profit will no longer count it.',
  yes: 'Remove',
  danger: true,
};

export const CostForm = ({ navigation, route }) => {
  const { jobId, id } = route.params;
  const { save, remove } = useCostActions(jobId);
  const confirmRemove = async () => (await ask(REMOVE)) && remove(id).then(navigation.goBack);
  return (
    <EditOrCreate query={useCosts(jobId)} id={id} find>
      {(cost) => (
        <FormScreen
          title={cost ? 'Edit cost' : 'New cost'}
          schema={costChange}
          initial={cost ?? { kind: 'hire', date: today() }}
          onSave={(values) => save(id, values)}
          footer={cost && <Button label="Remove cost" look="danger" onPress={confirmRemove} />}
        >
          <ChoiceField name="kind" label="Kind" options={optionsFrom(COST_KINDS)} />
          <Field name="description" label="Description" />
          <Field name="amount_pence" label="Amount" kind="money" hint="Without VAT." />
          <Field name="date" label="Date" kind="date" />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
