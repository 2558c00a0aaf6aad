import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useEntries } from '../../queries/entries';
import { EntryRow } from './EntryRow';

export const JobHours = ({ route }) => (
  <Screen list title="Hours on this job">
    <PagedList
      list={useEntries({ job_id: route.params.jobId })}
      empty={{ title: 'Nobody has clocked in here yet' }}
      renderRow={(entry) => <EntryRow entry={entry} named />}
    />
  </Screen>
);
