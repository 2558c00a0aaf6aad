import { useNavigation } from '@react-navigation/native';
import { pick } from '../../../../rules/basics/collections.js';
import { describeDates } from '../../../../rules/holiday/words.js';
import { Banner } from '../../components/Banner';
import { useMyHolidayRequests } from '../../queries/holiday';
import { useSeen } from '../../queries/seen';
import { dotted } from '../../utils/format';
import { answerOf, STATUSES } from './wording';

/** Each answer to this person's requests for time off, until they open it. */
export const HolidayAnswers = () => {
  const navigation = useNavigation();
  const { data: requests = [] } = useMyHolidayRequests();
  const [seen, remember] = useSeen('holiday');
  const open = ({ id, status, from }) => {
    const current = requests.map((request) => request.id);
    remember({ ...pick(seen, current), [id]: status });
    navigation.navigate('Holiday', { date: from });
  };
  return requests
    .filter(({ id, status }) => status !== 'waiting' && seen[id] !== status)
    .map((request) => (
      <Banner
        key={request.id}
        tone={STATUSES[request.status].tone}
        title={STATUSES[request.status].label}
        message={dotted(describeDates(request), answerOf(request))}
        action="Open"
        onPress={() => open(request)}
      />
    ));
};
