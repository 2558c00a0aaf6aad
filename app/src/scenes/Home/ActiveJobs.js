import { useNavigation } from '@react-navigation/native';
import { byId } from '../../../../rules/basics/collections.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { CLOSED_STAGES } from '../../../../rules/jobs/jobs.js';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Heading } from '../../components/Type';
import { useMe } from '../../queries/core';
import { useJobs } from '../../queries/jobs';
import { JobRow } from '../Jobs/JobRow';

const SHOWN = 6;

/** Jobs in progress first, then the newest that are still open. */
export const ActiveJobs = () => {
  const navigation = useNavigation();
  const office = isOffice(useMe());
  const inProgress = useJobs({ stage: 'in_progress' });
  const newest = useJobs();
  const active = [
    ...byId([...inProgress.rows, ...newest.rows.filter((job) => !CLOSED_STAGES.includes(job.stage))]).values(),
  ];
  const none = newest.rows.length
    ? { title: 'No active jobs' }
    : {
        title: 'No jobs yet',
        action: office && { label: 'Add your first lead', onPress: () => navigation.navigate('JobForm') },
      };

  return (
    <Column $gap={8}>
      <Heading>Active jobs</Heading>
      <Loaded query={newest}>
        {() =>
          active.length ? (
            active.slice(0, SHOWN).map((job) => <JobRow key={job.id} job={job} />)
          ) : (
            <EmptyState {...none} />
          )
        }
      </Loaded>
      {active.length > SHOWN && (
        <Button look="quiet" label="See all jobs" onPress={() => navigation.navigate('JobsTab')} />
      )}
    </Column>
  );
};
