import { useState } from 'react';
import { entryEdit } from '../../../../rules/hours/schemas.js';
import { placeOf, workedMinutes } from '../../../../rules/hours/shifts.js';
import { askIfNeeded } from '../../components/askIfNeeded';
import { Banner } from '../../components/Banner';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { FormScreen } from '../../components/form/FormScreen';
import { ReasonField } from '../../components/form/ReasonField';
import { useDecisions, useEntry } from '../../queries/entries';
import { statusOf, timesAndHours } from '../../utils/entryWords';
import { dotted } from '../../utils/format';
import { EntryPlaceField } from './EntryPlaceField';
import { ShiftFields } from './ShiftFields';
import { readShift, shiftAsTyped } from './shiftTimes';

const REASONS = ['Forgot to clock out', 'Clocked in late', 'Break not taken off', 'Wrong job'];

const valuesOf = (entry) => ({ ...shiftAsTyped(entry), job_id: entry.job_id, activity: entry.activity });

const describeEdit = (entry, change) => {
  const edited = { ...entry, ...change };
  return `Was: ${timesAndHours(entry)}\nWill be: ${timesAndHours({ ...edited, minutes: workedMinutes(edited) })}`;
};

export const EntryForm = ({ route }) => {
  const query = useEntry(route.params.id);
  const { edit } = useDecisions();
  // The version that the user has seen. If the entry changes while they type, they are shown it before they can save over it.
  const [seen, setSeen] = useState(null);
  if (query.data && !seen) setSeen(query.data);

  // Fields that the user has not touched take the newer values, so that saving does not undo the other change.
  const catchUp = ({ values, setValues }) => {
    const before = valuesOf(seen);
    setValues({
      ...valuesOf(query.data),
      ...Object.fromEntries(Object.entries(values).filter(([field, value]) => value !== before[field])),
    });
    setSeen(query.data);
  };

  const toRequest = (values) => ({
    version: seen.version,
    reason: values.reason,
    ...(values.activity ? { activity: values.activity } : { job_id: values.job_id ?? undefined }),
    ...readShift(values, seen, { mayStayOpen: seen.status === 'open' }),
  });

  return (
    <EditOrCreate id query={query}>
      {(entry) => (
        <FormScreen
          title="Edit hours"
          schema={entryEdit}
          initial={valuesOf(entry)}
          toRequest={toRequest}
          onSave={(change) => askIfNeeded(edit(entry, change), describeEdit(entry, change))}
        >
          {(form) => (
            <>
              {entry.version > seen?.version && !form.isSubmitting && (
                <Banner
                  title="This entry has just changed"
                  message={dotted(placeOf(entry), timesAndHours(entry), statusOf(entry).label)}
                  action="Edit anyway"
                  onPress={() => catchUp(form)}
                />
              )}
              {entry.status === 'rejected' && (
                <Banner
                  tone="danger"
                  title="Rejected"
                  message={`${entry.rejected_reason}\nSaving sends it for approval again.`}
                />
              )}
              {entry.status === 'approved' && (
                <Banner message="These hours stay approved. If they have been paid, the next pay run takes the difference." />
              )}
              <ShiftFields entry={seen} />
              <EntryPlaceField entry={entry} />
              <ReasonField
                label="Reason for the change"
                common={
                  entry.status === 'rejected' ? ['Times corrected', 'Break added', 'It was right as it was'] : REASONS
                }
              />
            </>
          )}
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
