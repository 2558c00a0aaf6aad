import { ACTIVITIES, placeOf } from '../../../../rules/hours/shifts.js';
import { Choices } from '../../components/Choices';
import { useFormState } from '../../components/form/context';
import { Labelled } from '../../components/form/Labelled';
import { useMe } from '../../queries/core';
import { JobField } from '../Jobs/JobField';

/** An entry's job, or Yard or Travel. The value is a job's id or an activity. */
export const EntryPlaceField = ({ entry }) => {
  const { values, change } = useFormState();
  const activities = Object.entries(ACTIVITIES).map(([value, label]) => ({ value, label }));
  const offersActivities = useMe().company.activities_enabled || Boolean(entry.activity);
  return (
    <>
      {offersActivities && (
        <Labelled label="Where">
          <Choices
            label="Where"
            options={[{ value: null, label: 'On a job' }, ...activities]}
            value={values.activity}
            onChange={(activity) => change('activity', activity)}
          />
        </Labelled>
      )}
      {!values.activity && <JobField name="job_id" label="Job" initialTitle={entry.job_id && placeOf(entry)} />}
    </>
  );
};
