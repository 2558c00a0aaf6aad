import { isOffice } from '../../../../rules/basics/roles.js';
import { Banner } from '../../components/Banner';
import { Detail } from '../../components/Detail';
import { useMe } from '../../queries/core';
import { fullDate } from '../../utils/format';
import { JobStage } from './JobStage';
import { RemoveOrRestore } from './RemoveOrRestore';
import { SitePin } from './SitePin';
import { StageButtons } from './StageButtons';
import { StageHistory } from './StageHistory';

export const OverviewTab = ({ job }) => {
  const office = isOffice(useMe());
  return (
    <>
      {job.archived && (
        <Banner title="Archived" message="It is off the jobs list and the rota. Its hours and costs still count." />
      )}
      <JobStage job={job} />
      {office && !job.archived && <StageButtons job={job} />}
      <Detail label="Reference" value={job.ref} />
      <Detail label="Client" value={job.client_name} />
      <Detail label="Site address" value={job.site_address} />
      <Detail label="Start date" value={job.start_date && fullDate(job.start_date)} />
      <SitePin job={job} />
      {office && <StageHistory job={job} />}
      {office && <RemoveOrRestore job={job} />}
    </>
  );
};
