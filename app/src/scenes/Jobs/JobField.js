import { useState } from 'react';
import { PickerField } from '../../components/form/PickerField';
import { useJobs } from '../../queries/jobs';
import { dotted } from '../../utils/format';

/** Picks from the jobs that the user may see. `onJob` gets the one chosen. */
export const JobField = ({ onJob, ...props }) => {
  const [search, setSearch] = useState('');
  const jobs = useJobs({ search });
  const options = jobs.rows.map((job) => ({
    id: job.id,
    title: job.site_address,
    detail: dotted(job.ref, job.client_name),
  }));
  return (
    <PickerField
      list={jobs}
      options={options}
      onSearch={setSearch}
      onPick={(id) => onJob?.(jobs.rows.find((job) => job.id === id))}
      {...props}
    />
  );
};
