import { invalid } from '../../../../rules/basics/refusal.js';
import { addDays, dateWithin, today } from '../../../../rules/basics/time.js';
import { assignmentChange, newAssignment } from '../../../../rules/planning/schemas.js';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateRangeFields } from '../../components/form/DateRangeFields';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { PickerField } from '../../components/form/PickerField';
import { ask } from '../../components/prompts';
import { useMe } from '../../queries/core';
import { useAssignmentActions, useAssignments } from '../../queries/jobs';
import { useGangs } from '../../queries/workforce';
import { TASK_OPTIONS } from '../../utils/planWords';
import { askIfNeeded } from '../../components/askIfNeeded';

const KEEPS_NO_PAST =
  'Those days will no longer show the gang as due, and hours for them that are still on phones will not be accepted.';

const removalOf = (visit) =>
  visit.from < today()
    ? {
        title: 'Remove its past days too?',
        message: `${KEEPS_NO_PAST} To stop it from now, give it a last day instead.`,
        yes: 'Remove it all',
      }
    : { title: 'Remove this assignment?' };

const checkPastKept = async (visit, values) => {
  const yesterday = addDays(today(), -1);
  const lastPast = [visit.to ?? yesterday, yesterday].sort()[0];
  const losesDays = visit.from <= yesterday && (values.from > visit.from || values.to < lastPast);
  if (
    losesDays &&
    !(await ask({
      title: 'Take away days that have passed?',
      message: KEEPS_NO_PAST,
      yes: 'Yes, they were wrong',
      danger: true,
    }))
  )
    throw invalid('Put the dates back. To move the rest of a visit, use Week in Where now.', 'from');
};

/** Params: `jobId`; and to change a visit, its `id` and the `date` from which the change applies. */
export const AssignmentForm = ({ route }) => {
  const { jobId, id, date } = route.params;
  const { company } = useMe();
  const gangs = useGangs();
  const { save, remove } = useAssignmentActions(jobId);
  const options = gangs.rows.map((gang) => ({ id: gang.id, title: gang.name, detail: gang.supervisor_name }));
  const appliesFrom = [date ?? '', today()].sort()[1];

  return (
    <EditOrCreate query={useAssignments(jobId)} id={id} find>
      {(assignment) => (
        <FormScreen
          title={assignment?.gang_name ?? 'Assign a gang'}
          schema={assignment ? assignmentChange : newAssignment}
          initial={assignment ? { ...assignment, applies_from: appliesFrom } : { from: today() }}
          onSave={async (values) => {
            if (assignment) await checkPastKept(assignment, values);
            return askIfNeeded(save(id, values));
          }}
          remove={
            assignment && {
              label: 'Remove assignment',
              question: removalOf(assignment),
              onRemove: () => askIfNeeded(remove(id)),
            }
          }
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
          <DateRangeFields toLabel="Last day (optional)" />
          <ChoiceField name="task" label="Task (optional)" options={TASK_OPTIONS} />
          <Field name="start_time" label="Start time (optional)" kind="time" hint={`${company.start_time} if empty.`} />
          <Field name="note" label="Note for the gang (optional)" kind="long" />
          <Field
            name="stop_order"
            label="Stop number (optional)"
            kind="number"
            hint="Its place in the gang’s day, when they have several jobs."
          />
          {assignment?.from < appliesFrom && dateWithin(appliesFrom, assignment.from, assignment.to) && (
            <Field name="applies_from" label="Changes apply from" kind="date" hint="Earlier days stay as they were." />
          )}
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
