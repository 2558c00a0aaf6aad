import { useNavigation } from '@react-navigation/native';
import { CalendarCheck } from 'lucide-react-native';
import { ListRow } from '../../components/ListRow';
import { usePendingCount } from '../../queries/entries';
import { counted, dayName } from '../../utils/format';

export const PendingTimesheets = () => {
  const navigation = useNavigation();
  const { data } = usePendingCount();
  if (!data) return null;
  const week = data.weeks[0]?.week_start;
  return (
    <ListRow
      Icon={CalendarCheck}
      title={
        data.count ? `${counted(data.count, 'timesheet entry', 'timesheet entries')} pending` : 'No timesheets pending'
      }
      detail={week && `From the week of ${dayName(week, 'D MMM')}`}
      onPress={() => navigation.navigate('HoursTab', { screen: 'Hours', params: week && { week }, pop: true })}
    />
  );
};
