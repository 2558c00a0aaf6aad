import { useState } from 'react';
import { siteName } from '../../../../rules/jobs.js';
import { isOffice } from '../../../../rules/roles.js';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { useJob } from '../../queries/jobs';
import { optionsFrom } from '../../utils/format';
import { LogsTab } from '../SiteLogs/LogsTab';
import { GangTab } from './GangTab';
import { OverviewTab } from './OverviewTab';

const TABS = { overview: OverviewTab, gang: GangTab, logs: LogsTab };

export const Job = ({ navigation, route }) => {
  const { id } = route.params;
  const office = isOffice(useMe());
  const query = useJob(id);
  const [tab, setTab] = useState(route.params.tab ?? 'overview');
  const Tab = TABS[tab];
  return (
    <Screen
      title={query.data ? siteName(query.data.site_address) : 'Job'}
      action={office && { label: 'Edit', onPress: () => navigation.navigate('JobForm', { id }) }}
      tabs={{ options: optionsFrom(Object.keys(TABS)), value: tab, onChange: setTab }}
    >
      <Loaded query={query}>{(job) => <Tab job={job} />}</Loaded>
    </Screen>
  );
};
