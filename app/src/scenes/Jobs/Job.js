import { isOffice } from '../../../../rules/basics/roles.js';
import { siteName } from '../../../../rules/basics/siteName.js';
import { EmptyState } from '../../components/EmptyState';
import { isWithdrawn, Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { useJob } from '../../queries/jobs';
import { optionsFrom } from '../../utils/format';
import { LogsTab } from '../SiteLogs/LogsTab';
import { CostsTab } from './CostsTab';
import { GangTab } from './GangTab';
import { OverviewTab } from './OverviewTab';
import { QuotesTab } from './QuotesTab';

const CREW_TABS = { overview: OverviewTab, gang: GangTab, logs: LogsTab };
const OFFICE_TABS = { overview: OverviewTab, quotes: QuotesTab, gang: GangTab, logs: LogsTab, costs: CostsTab };

export const Job = ({ navigation, route }) => {
  const { id } = route.params;
  const office = isOffice(useMe());
  const query = useJob(id);
  const tabs = office ? OFFICE_TABS : CREW_TABS;
  const tab = Object.keys(tabs).includes(route.params.tab) ? route.params.tab : 'overview';
  const Tab = tabs[tab];
  // Without this, the copy kept for working offline would go on showing a job that is deleted, or no longer theirs.
  const gone = isWithdrawn(query);
  return (
    <Screen
      title={query.data ? siteName(query.data.site_address) : 'Job'}
      action={office && !gone && { label: 'Edit', onPress: () => navigation.navigate('JobForm', { id }) }}
      tabs={{
        options: optionsFrom(Object.keys(tabs)),
        value: tab,
        onChange: (next) => navigation.setParams({ tab: next }),
      }}
    >
      {gone ? <EmptyState title={query.error.message} /> : <Loaded query={query}>{(job) => <Tab job={job} />}</Loaded>}
    </Screen>
  );
};
