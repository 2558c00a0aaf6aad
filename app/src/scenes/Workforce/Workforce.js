import { useState } from 'react';
import { isAdmin, isOffice } from '../../../../rules/basics/roles.js';
import { today } from '../../../../rules/basics/time.js';
import { termsOn } from '../../../../rules/pay/terms.js';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Across } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useMe } from '../../queries/core';
import { useGangs, usePeople } from '../../queries/workforce';
import { dotted, inWords, optionsFrom } from '../../utils/format';
import { describeTerms } from '../../utils/payWords';
import { gangsOf } from '../../utils/planWords';

const TABS = optionsFrom(['people', 'gangs']);

export const Workforce = ({ navigation }) => {
  const me = useMe();
  const [tab, setTab] = useState('people');
  const [search, setSearch] = useState('');
  const people = usePeople(search);
  const gangs = useGangs();
  const addPerson = isAdmin(me) && { label: 'Add a person', onPress: () => navigation.navigate('PersonForm') };
  const addGang = { label: 'Form a gang', onPress: () => navigation.navigate('GangForm') };

  return (
    <Screen
      list
      title="Workforce"
      tabs={{ options: TABS, value: tab, onChange: setTab }}
      action={{ label: 'Where now', onPress: () => navigation.navigate('WhereNow') }}
      add={tab === 'people' ? addPerson : addGang}
      pinned={tab === 'people' && <SearchField label="Search people" value={search} onChange={setSearch} />}
    >
      {tab === 'people' ? (
        <PagedList
          key="people"
          list={people}
          header={
            <Across $wrap>
              <Button
                grow
                label="Holiday left"
                look="secondary"
                onPress={() => navigation.navigate('EveryonesHoliday')}
              />
              {isAdmin(me) && (
                <Button
                  grow
                  label="Import from a spreadsheet"
                  look="secondary"
                  onPress={() => navigation.navigate('ImportPeople')}
                />
              )}
            </Across>
          }
          empty={{ title: 'Nobody by that name' }}
          renderRow={(person) => (
            <ListRow
              title={person.name}
              detail={dotted(
                inWords(person.role),
                gangsOf(person),
                ...(isOffice(me)
                  ? [describeTerms(termsOn(person.rates, today())), person.cis_status !== 'none' && 'CIS']
                  : []),
              )}
              end={person.active ? undefined : <Chip label="Left" tone="warn" />}
              onPress={() => navigation.navigate('Person', { id: person.id })}
            />
          )}
        />
      ) : (
        <PagedList
          key="gangs"
          list={gangs}
          empty={{ title: 'No gangs yet', message: 'A gang is a supervisor and the people who work with them.' }}
          renderRow={(gang) => (
            <ListRow
              title={gang.name}
              detail={dotted(
                gang.supervisor_name ? `Led by ${gang.supervisor_name}` : 'Needs a supervisor',
                gang.member_names.join(', '),
              )}
              onPress={() => navigation.navigate('GangForm', { id: gang.id })}
            />
          )}
        />
      )}
    </Screen>
  );
};
