import { useState } from 'react';
import { isOffice } from '../../../../rules/basics/roles.js';
import { STAGES } from '../../../../rules/jobs/jobs.js';
import { Choices } from '../../components/Choices';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useMe } from '../../queries/core';
import { useJobs } from '../../queries/jobs';
import { optionsFrom } from '../../utils/format';
import { JobRow } from './JobRow';

const CREW_FILTERS = optionsFrom(['all', 'won', 'in_progress', 'completed']);
const OFFICE_FILTERS = optionsFrom(['all', ...STAGES, 'archived']);

const queryFor = (filter) => ({ all: {}, archived: { archived: true } })[filter] ?? { stage: filter };

export const Jobs = ({ navigation }) => {
  const office = isOffice(useMe());
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('all');
  const jobs = useJobs({ search, ...queryFor(filter) });
  const newJob = () => navigation.navigate('JobForm');
  const none = office
    ? { title: 'No jobs yet', action: { label: 'Add your first lead', onPress: newJob } }
    : { title: 'No jobs yet', message: 'Jobs appear here when your gang is assigned to them.' };
  const noMatch = {
    title: 'No job matches',
    message: office ? 'Try other words, another stage, or Archived.' : 'Try other words or another stage.',
  };

  return (
    <Screen
      list
      title="Jobs"
      action={office && { label: 'Import', onPress: () => navigation.navigate('ImportJobs') }}
      add={office && { label: 'New job', onPress: newJob }}
      pinned={
        <>
          <SearchField label="Search site or client" value={search} onChange={setSearch} />
          <Choices
            scrolls
            label="Stage"
            options={office ? OFFICE_FILTERS : CREW_FILTERS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <PagedList
        key={filter}
        list={jobs}
        renderRow={(job) => <JobRow job={job} />}
        empty={search || filter !== 'all' ? noMatch : none}
      />
    </Screen>
  );
};
