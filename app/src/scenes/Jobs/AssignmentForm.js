import { today } from '../../../../rules/basics/time.js';
import { assignmentChange, newAssignment } from '../../../../rules/planning/schemas.js';
import { Button } from '../../components/Button';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { PickerField } from '../../components/form/PickerField';
import { ask } from '../../components/prompts';
import { useMe } from '../../queries/core';
import { useAssignmentActions, useAssignments } from '../../queries/jobs';
import { useGangs } from '../../queries/workforce';

const REMOVE = {
  title: 'Remove this assignment?',
  message: 'If the gang has worked here, give it a last day instead, so that hours still on their phones are accepted.',
  yes: 'Remove',
  danger: true,
};

export const AssignmentForm = ({ navigation, route }) => {
  const { jobId, id } = route.params;
  const { company } = useMe();
  const gangs = useGangs();
  const { save, remove } = useAssignmentActions(jobId);
  const options = gangs.rows.map((gang) => ({ id: gang.id, title: gang.name, detail: gang.supervisor_name }));
  const confirmRemove = async () => (await ask(REMOVE)) && remove(id).then(navigation.goBack);

  return (
    <EditOrCreate query={useAssignments(jobId)} id={id} find>
      {(assignment) => (
        <FormScreen
          title={assignment?.gang_name ?? 'Assign a gang'}
          schema={assignment ? assignmentChange : newAssignment}
          initial={assignment ?? { from: today() }}
          onSave={(values) => save(id, values)}
          footer={assignment && <Button label="Remove assignment" look="danger" onPress={confirmRemove} />}
        >
          {!assignment && (
            <PickerField
              name="gang_id"
              label="Gang"
              list={gangs}
              options={options}
              emptyMessage="Form a gang in Workforce first."
            />
          )}
          <Field name="from" label="First day" kind="date" />
          <Field name="to" label="Last day (optional)" kind="date" />
          <Field name="start_time" label="Start time (optional)" kind="time" hint={`${company.start_time} if empty.`} />
          <Field
            name="stop_order"
            label="Stop number (optional)"
            kind="number"
            hint="Its place in the gang’s day, when they have several jobs."
          />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
