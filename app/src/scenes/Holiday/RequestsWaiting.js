import { useNavigation } from '@react-navigation/native';
import { describeDates } from '../../../../rules/holiday/words.js';
import { Banner } from '../../components/Banner';
import { useRequestsToDecide } from '../../queries/holiday';

/** For an approver: the requests for time off that are theirs to decide. */
export const RequestsWaiting = () => {
  const navigation = useNavigation();
  const { data: requests = [] } = useRequestsToDecide();
  if (!requests.length) return null;
  const [first] = requests;
  const words =
    requests.length === 1
      ? { title: `${first.name} asks for time off`, message: describeDates(first) }
      : { title: `${requests.length} requests for time off`, message: `First: ${first.name}, ${describeDates(first)}` };
  return <Banner {...words} action="Decide" onPress={() => navigation.navigate('HolidayRequests')} />;
};
