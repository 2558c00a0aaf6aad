import { pounds } from '../../../../rules/basics/money.js';
import { Button } from '../../components/Button';
import { Detail } from '../../components/Detail';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { usePerson } from '../../queries/workforce';
import { fullDate, inWords } from '../../utils/format';
import { CIS_OPTIONS } from './cisOptions';
import { PersonEmail } from './PersonEmail';

const rateHistory = (rates) =>
  [...rates]
    .reverse()
    .map((rate) => `${pounds(rate.rate_pence)} an hour from ${rate.from ? fullDate(rate.from) : 'the start'}`)
    .join('\n');

export const Person = ({ navigation, route }) => {
  const { id } = route.params;
  const query = usePerson(id);
  return (
    <Screen
      title={query.data?.name ?? 'Person'}
      action={query.data && { label: 'Edit', onPress: () => navigation.navigate('PersonForm', { id }) }}
    >
      <Loaded query={query}>
        {(person) => (
          <>
            <Detail label="Role" value={inWords(person.role) + (person.active ? '' : ' (has left)')} />
            <PersonEmail person={person} />
            <Detail label="Phone" value={person.phone} />
            <Detail
              label="Rate"
              value={rateHistory(person.rates) || 'None yet. Their hours are flagged until one is set.'}
            />
            <Detail label="Paid as" value={CIS_OPTIONS.find((option) => option.value === person.cis_status).label} />
            <Detail label="UTR" value={person.utr} />
            <Detail label="Payroll number" value={person.payroll_number} />
            <Button
              label="See their hours"
              look="secondary"
              onPress={() => navigation.navigate('Week', { userId: id, name: person.name })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
};
