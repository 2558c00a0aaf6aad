import { useState } from 'react';
import { siteName } from '../../../../rules/basics/siteName.js';
import { logRedirection } from '../../../../rules/siteLogs/schemas.js';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { toast } from '../../components/prompts';
import { Screen } from '../../components/Screen';
import { useRefusedLog } from '../../queries/siteLogs';
import { LogCard } from '../SiteLogs/LogCard';
import { JobField } from './JobField';

/** A site log that the server turned down: all that it holds, and the way to send it to another job. */
export const RefusedLog = ({ route }) => {
  const { log, error, sendAgain } = useRefusedLog(route.params.id);
  const [job, setJob] = useState(null);
  if (!log)
    return (
      <Screen title="Site log">
        <EmptyState title="This log is no longer waiting" message="It has been sent or deleted." />
      </Screen>
    );

  const save = (change) => {
    sendAgain(change, siteName(job.site_address));
    toast('Log saved on this phone, pending upload.');
  };
  return (
    <FormScreen
      title="Site log"
      schema={logRedirection}
      initial={{ date: log.date }}
      onSave={save}
      submitLabel="Send the log"
    >
      <Banner tone="danger" title="Not accepted" message={error} />
      <LogCard log={log} />
      <JobField name="job_id" label="Send it to" onJob={setJob} />
      <Field name="date" label="Date" kind="date" />
    </FormScreen>
  );
};
