import { useNavigation } from '@react-navigation/native';
import { needsCorrecting, placeOf } from '../../../../rules/hours/shifts.js';
import { Banner } from '../../components/Banner';
import { dayName, dotted } from '../../utils/format';

export const Rejections = ({ entries }) => {
  const navigation = useNavigation();
  return entries
    .filter((entry) => needsCorrecting(entry) && !entry.pending)
    .map((entry) => (
      <Banner
        key={entry.id}
        tone={entry.out_at ? 'danger' : 'warn'}
        title={dotted(entry.out_at ? 'Rejected' : 'Clocked in twice', dayName(entry.work_date), placeOf(entry))}
        message={entry.rejected_reason}
        action={entry.out_at ? 'Correct' : 'Review'}
        onPress={() => navigation.navigate('Entry', { id: entry.id })}
      />
    ));
};
