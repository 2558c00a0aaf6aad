import { today } from '../../../../rules/basics/time.js';
import { COST_KINDS, costChange, newCost } from '../../../../rules/jobs/costSchemas.js';
import { ChoiceField } from '../../components/form/ChoiceField';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useCostActions, useCosts } from '../../queries/costs';
import { optionsFrom } from '../../utils/format';

const REMOVE = {
  title: 'Remove this cost?',
  message: 'The job’s profit will no longer count it.',
};

export const CostForm = ({ route }) => {
  const { jobId, id } = route.params;
  const { save, remove } = useCostActions(jobId);
  return (
    <EditOrCreate query={useCosts(jobId)} id={id} find>
      {(cost) => (
        <FormScreen
          title={cost ? 'Edit cost' : 'New cost'}
          schema={cost ? costChange : newCost}
          initial={cost ?? { kind: 'hire', date: today() }}
          onSave={(values) => save(id, values)}
          remove={cost && { label: 'Remove cost', question: REMOVE, onRemove: () => remove(id) }}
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
