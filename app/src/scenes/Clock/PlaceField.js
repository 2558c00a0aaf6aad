import { useState } from 'react';
import { byId } from '../../../../rules/basics/collections.js';
import { matcherFor } from '../../../../rules/basics/search.js';
import { ACTIVITIES } from '../../../../rules/hours/shifts.js';
import { PickerField } from '../../components/form/PickerField';
import { useMe } from '../../queries/core';
import { useJobs } from '../../queries/jobs';

/** Picks a job, or Yard or Travel. The jobs in the clock plan are offered with no signal too. `onPlace` gets the whole place. */
export const PlaceField = ({ plan, onPlace, ...props }) => {
  const { company } = useMe();
  const [search, setSearch] = useState('');
  const jobs = useJobs({ search });
  const inHand = plan.jobs.filter((job) => matcherFor(search)(job.site_address, job.ref));
  const options = [
    ...[...byId([...inHand, ...jobs.rows]).values()].map((job) => ({
      id: job.id,
      title: job.site_address,
      detail: job.ref,
      place: { job_id: job.id, site_address: job.site_address },
    })),
    ...Object.entries(company.activities_enabled && !search ? ACTIVITIES : {}).map(([activity, title]) => ({
      id: activity,
      title,
      place: { activity },
    })),
  ];
  return (
    <PickerField
      name="job_id"
      label="Where"
      list={{ ...jobs, error: null, data: jobs.data ?? plan }}
      options={options}
      onSearch={setSearch}
      onPick={(id) => onPlace(options.find((option) => option.id === id).place)}
      emptyMessage="Your gang has no jobs yet. Ask the office."
      {...props}
    />
  );
};
