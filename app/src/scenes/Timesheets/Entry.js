import { useState } from 'react';
import { may } from '../../../../rules/hours/mayDecide.js';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { useEntry, useHistory } from '../../queries/entries';
import { optionsFrom } from '../../utils/format';
import { EntryDetails } from './EntryDetails';
import { History } from './History';

const TABS = optionsFrom(['entry', 'history']);

export const Entry = ({ navigation, route }) => {
  const { id } = route.params;
  const me = useMe();
  const query = useEntry(id);
  const history = useHistory(id);
  const [tab, setTab] = useState('entry');
  const editable = Boolean(query.data) && may('edit', me, query.data);

  return (
    <Screen
      title={query.data?.user_name ?? 'Entry'}
      action={editable && { label: 'Edit', onPress: () => navigation.navigate('EntryForm', { id }) }}
      tabs={{ options: TABS, value: tab, onChange: setTab }}
    >
      {tab === 'entry' ? (
        <Loaded query={query}>{(entry) => <EntryDetails entry={entry} events={history.rows} />}</Loaded>
      ) : (
        <Loaded query={history}>{() => <History events={history.rows} />}</Loaded>
      )}
    </Screen>
  );
};
