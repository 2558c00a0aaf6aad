import { pounds } from '../../../../rules/money.js';
import { Detail } from '../../components/Detail';
import { fullDate, inWords } from '../../utils/format';
import { SitePin } from './SitePin';

export const OverviewTab = ({ job }) => (
  <>
    <Detail label="Stage" value={inWords(job.stage)} />
    <Detail label="Reference" value={job.ref} />
    <Detail label="Client" value={job.client_name} />
    <Detail label="Site address" value={job.site_address} />
    <Detail label="Start date" value={job.start_date && fullDate(job.start_date)} />
    <Detail label="Agreed value" value={typeof job.agreed_value_pence === 'number' && pounds(job.agreed_value_pence)} />
    <SitePin job={job} />
  </>
);
