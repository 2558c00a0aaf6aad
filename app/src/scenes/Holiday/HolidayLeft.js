import { useNavigation } from '@react-navigation/native';
import { CalendarRange } from 'lucide-react-native';
import { ListRow } from '../../components/ListRow';
import { useHoliday } from '../../queries/holiday';
import { BalanceRow } from './BalanceRow';

/** What a person has left this year, which opens the year's days. */
export const HolidayLeft = ({ userId }) => {
  const navigation = useNavigation();
  const { data: balance } = useHoliday(userId);
  const open = () => navigation.navigate('Holiday', { userId });
  return balance ? (
    <BalanceRow balance={balance} onPress={open} />
  ) : (
    <ListRow title="Holiday" Icon={CalendarRange} onPress={open} />
  );
};
