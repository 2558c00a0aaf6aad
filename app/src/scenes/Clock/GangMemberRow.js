import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { TickRow } from '../../components/TickRow';
import { Small } from '../../components/Type';
import { describeMember } from './gangMembers';

export const GangMemberRow = ({ person, mayTap, ticked, onChange }) => {
  const navigation = useNavigation();
  const row = { title: person.name, detail: describeMember(person) };
  if (mayTap) return <TickRow {...row} ticked={ticked} onChange={onChange} />;
  if (person.forgotten)
    return (
      <Banner
        title={row.title}
        message={row.detail}
        action="Finish time"
        onPress={() => navigation.navigate('FinishForm', { id: person.open.id })}
      />
    );

  const isUnaccountedFor =
    !person.open && !person.finished && !person.isLent && !person.isElsewhere && !person.day.away.length;
  if (!isUnaccountedFor) return <ListRow {...row} />;
  return (
    <ListRow
      {...row}
      end={
        <Small bold tone="good">
          Missed shift
        </Small>
      }
      onPress={() => navigation.navigate('MissedShift', { userId: person.id })}
    />
  );
};
