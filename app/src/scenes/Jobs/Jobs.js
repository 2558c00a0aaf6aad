import { useState } from 'react';
import { isOffice } from '../../../../rules/roles.js';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useMe } from '../../queries/core';
import { useJobs } from '../../queries/jobs';
import { JobRow } from './JobRow';

export const Jobs = ({ navigation }) => {
  const office = isOffice(useMe());
  const [search, setSearch] = useState('');
  const jobs = useJobs({ search });
  const newJob = () => navigation.navigate('JobForm');
  const none = office
    ? { title: 'No jobs yet', action: { label: 'Add your first lead', onPress: newJob } }
    : { title: 'No jobs yet', message: 'Jobs appear here when your gang is assigned to them.' };

  return (
    <Screen
      list
      title="Jobs"
      add={office && { label: 'New job', onPress: newJob }}
      pinned={<SearchField label="Search site or client" value={search} onChange={setSearch} />}
    >
      <PagedList list={jobs} renderRow={(job) => <JobRow job={job} />} empty={search ? { title: 'No job matches' } : none} />
    </Screen>
  );
};
