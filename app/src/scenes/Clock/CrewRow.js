import { useNavigation } from '@react-navigation/native';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { TickRow } from '../../components/TickRow';
import { Small } from '../../components/Type';
import { dotted, recently } from '../../utils/format';

export const CrewRow = ({ person, applies, ticked, onChange }) => {
  const navigation = useNavigation();
  const { name, open } = person;
  const detail = open
    ? dotted(
        `In at ${placeOf(open)} since ${recently(open.in_at)}`,
        open.pending && 'pending',
        open.not_accepted && 'not accepted',
      )
    : 'Not clocked in';

  if (applies) return <TickRow title={name} detail={detail} ticked={ticked} onChange={onChange} />;
  if (person.forgotten)
    return (
      <Banner
        title={name}
        message={detail}
        action="Finish time"
        onPress={() => navigation.navigate('FinishForm', { id: open.id })}
      />
    );
  if (open) return <ListRow title={name} detail={detail} />;
  return (
    <ListRow
      title={name}
      detail={detail}
      end={
        <Small bold tone="good">
          Missed shift
        </Small>
      }
      onPress={() => navigation.navigate('MissedShift', { userId: person.id })}
    />
  );
};
