import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { optionsFrom } from '../../utils/format';
import { Catalogue } from './Catalogue';
import { IssueList } from './IssueList';

const TABS = optionsFrom(['issued', 'returned', 'catalogue']);

export const Equipment = ({ navigation }) => {
  const [tab, setTab] = useState('issued');
  const [search, setSearch] = useState('');
  const inCatalogue = tab === 'catalogue';
  const [label, form] = inCatalogue ? ['Add an item', 'ItemForm'] : ['Issue an item', 'IssueForm'];
  return (
    <Screen
      list
      title="Equipment"
      tabs={{ options: TABS, value: tab, onChange: setTab }}
      add={{ label, onPress: () => navigation.navigate(form) }}
      pinned={
        <SearchField
          label={inCatalogue ? 'Search items' : 'Search person or item'}
          value={search}
          onChange={setSearch}
        />
      }
    >
      {inCatalogue ? (
        <Catalogue search={search} />
      ) : (
        <IssueList key={tab} search={search} returned={tab === 'returned'} />
      )}
    </Screen>
  );
};
