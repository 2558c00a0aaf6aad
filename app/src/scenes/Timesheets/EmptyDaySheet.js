import { useNavigation } from '@react-navigation/native';
import { today } from '../../../../rules/basics/time.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { dayName, dotted } from '../../utils/format';
import { AbsenceActions } from '../Workforce/AbsenceActions';

/** A person's day with no hours: add the shift, say why they were off, or undo that. `day` is { user_id, name, date, absences }. */
export const EmptyDaySheet = ({ day, onClose }) => {
  const navigation = useNavigation();
  const addShift = () => {
    onClose();
    navigation.navigate('MissedShift', { userId: day.user_id, date: day.date });
  };
  return (
    <BottomSheet title={dotted(day.name, dayName(day.date))} onClose={onClose}>
      {day.date <= today() && <Button label="They worked: add the shift" onPress={addShift} />}
      <AbsenceActions userId={day.user_id} date={day.date} absences={day.absences ?? []} onDone={onClose} />
    </BottomSheet>
  );
};
