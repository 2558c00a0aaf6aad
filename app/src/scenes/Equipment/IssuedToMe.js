import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { optionsFrom } from '../../utils/format';
import { IssueList } from './IssueList';

const TABS = optionsFrom(['issued', 'returned']);

export const IssuedToMe = () => {
  const me = useMe();
  const [tab, setTab] = useState('issued');
  return (
    <Screen list title="Issued to me" tabs={{ options: TABS, value: tab, onChange: setTab }}>
      <IssueList key={tab} userId={me.id} returned={tab === 'returned'} />
    </Screen>
  );
};
