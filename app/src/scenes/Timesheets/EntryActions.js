import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { may } from '../../../../rules/hours/decisions.js';
import { approval, reasoned } from '../../../../rules/hours/schemas.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { InlineForm } from '../../components/form/InlineForm';
import { ReasonField } from '../../components/form/ReasonField';
import { Across } from '../../components/Layout';
import { ask, toast } from '../../components/prompts';
import { Small } from '../../components/Type';
import { useMe } from '../../queries/core';
import { useDecisions } from '../../queries/entries';
import { JobField } from '../Jobs/JobField';

const REASONS = ['Wrong start time', 'Wrong finish time', 'Break not taken off', 'Wrong job', 'Not on site'];
const DISMISS = {
  title: 'Dismiss this entry?',
  message: 'It stays rejected and is not paid.',
  yes: 'Dismiss',
  danger: true,
};

/** Only what the server would accept from this user is offered. */
export const EntryActions = ({ entry }) => {
  const navigation = useNavigation();
  const me = useMe();
  const { approve, reject, dismiss } = useDecisions();
  const [rejecting, setRejecting] = useState(false);
  const allowed = (action) => may(action, me, entry);
  const done = (message) => () => {
    setRejecting(false);
    toast(message);
  };
  const needsJob = !entry.job_id && !entry.activity;
  const openForm = () => navigation.navigate('EntryForm', { id: entry.id });

  return (
    <>
      {allowed('approve') && needsJob && (
        <InlineForm
          schema={approval.omit({ version: true })}
          initial={{}}
          onSave={(values) => approve(entry, values).then(done('Approved'))}
          submitLabel="Approve"
        >
          <JobField name="job_id" label="Job" />
        </InlineForm>
      )}
      <Across $wrap>
        {allowed('approve') && !needsJob && (
          <Button grow label="Approve" onPress={() => approve(entry).then(done('Approved'))} />
        )}
        {allowed('reject') && <Button grow look="danger" label="Reject" onPress={() => setRejecting(true)} />}
        {allowed('edit') && entry.status === 'open' && <Button grow label="Enter the finish" onPress={openForm} />}
        {allowed('edit') && entry.status === 'rejected' && (
          <Button grow label="Correct and resubmit" onPress={openForm} />
        )}
        {allowed('dismiss') && entry.late_tap && (
          <Button grow look="secondary" label="Mark as seen" onPress={() => dismiss(entry)} />
        )}
        {allowed('dismiss') && !entry.late_tap && (
          <Button grow look="secondary" label="Dismiss" onPress={async () => (await ask(DISMISS)) && dismiss(entry)} />
        )}
      </Across>
      {entry.status === 'submitted' && entry.user_id === me.id && !allowed('approve') && (
        <Small>Waiting for someone else to check it.</Small>
      )}
      {rejecting && (
        <BottomSheet title="Reject these hours" onClose={() => setRejecting(false)}>
          <InlineForm
            schema={reasoned}
            initial={{ version: entry.version }}
            onSave={(values) => reject(entry, values).then(done('Sent back to be corrected'))}
            submitLabel="Send back"
          >
            <ReasonField label="Reason" common={REASONS} />
          </InlineForm>
        </BottomSheet>
      )}
    </>
  );
};
