import { Button } from '../../components/Button';
import { Detail } from '../../components/Detail';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { usePerson } from '../../queries/workforce';
import { dotted, fullDate, inWords } from '../../utils/format';
import { gangsOf } from '../../utils/planWords';
import { HolidayLeft } from '../Holiday/HolidayLeft';
import { CIS_OPTIONS } from './cisOptions';
import { KitHeld } from './KitHeld';
import { PersonEmail } from './PersonEmail';
import { TermsHistory } from './TermsHistory';

const paidAs = ({ cis_status: status, earlier_cis: earlier }) =>
  dotted(
    CIS_OPTIONS.find((option) => option.value === status).label,
    earlier.length > 0 && `from ${fullDate(earlier[earlier.length - 1].until)}`,
  );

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
            {!person.active && <KitHeld userId={id} />}
            <PersonEmail person={person} />
            <Detail label="Phone" value={person.phone} />
            <Detail label="Gang" value={gangsOf(person) || 'None'} />
            <TermsHistory person={person} />
            <Detail label="Paid as" value={paidAs(person)} />
            <Detail label="UTR" value={person.utr} />
            <Detail label="Verification number" value={person.verification_number} />
            <Detail label="Payroll number" value={person.payroll_number} />
            <Detail label="Start date" value={person.started_on && fullDate(person.started_on)} />
            <HolidayLeft userId={id} />
            <Button
              label="See their hours"
              look="secondary"
              onPress={() => navigation.navigate('Week', { userId: id, name: person.name })}
            />
            {person.active && (
              <Button
                label="Mark time off"
                look="secondary"
                onPress={() => navigation.navigate('AbsenceForm', { userId: id })}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
};
