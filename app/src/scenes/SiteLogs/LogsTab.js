import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { OutOfDate } from '../../components/OutOfDate';
import { useJobsWithLogDrafts, useSiteLogs } from '../../queries/siteLogs';
import { LogCard } from './LogCard';

export const LogsTab = ({ job }) => {
  const navigation = useNavigation();
  const logs = useSiteLogs(job.id);
  const hasDraft = useJobsWithLogDrafts().includes(job.id);
  return (
    <>
      <Button
        label={hasDraft ? 'Carry on with your site log' : 'Add a site log'}
        onPress={() => navigation.navigate('SiteLogEditor', { jobId: job.id })}
      />
      <OutOfDate query={logs} />
      {logs.rows.map((log) => (
        <LogCard key={log.id} log={log} />
      ))}
      <Loaded tellsAge query={logs}>
        {() =>
          !logs.rows.length && (
            <EmptyState
              title="No site logs yet"
              message="Record the day’s progress, with photos, a voice note or a signature."
            />
          )
        }
      </Loaded>
      {logs.hasNextPage && <Button look="secondary" label="Show older logs" onPress={logs.fetchNextPage} />}
    </>
  );
};
