import { useNavigation } from '@react-navigation/native';
import { pick } from '../../../../rules/basics/collections.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { Banner } from '../../components/Banner';
import { useSeen } from '../../queries/seen';
import { dayName, dotted } from '../../utils/format';

/** Each answer to one of this person's queries, until they open it. */
export const Answers = ({ entries }) => {
  const navigation = useNavigation();
  const [seen, remember] = useSeen('answers');
  const answered = entries.filter((entry) => entry.answer);
  const wordsOf = (entry) => `${entry.query}\n${entry.answer}`;
  const open = (entry) => {
    remember({
      ...pick(
        seen,
        answered.map(({ id }) => id),
      ),
      [entry.id]: wordsOf(entry),
    });
    navigation.navigate('Entry', { id: entry.id });
  };
  return answered
    .filter((entry) => seen[entry.id] !== wordsOf(entry))
    .map((entry) => (
      <Banner
        key={entry.id}
        tone="good"
        title={dotted('Answered', dayName(entry.work_date), placeOf(entry))}
        message={entry.answer}
        action="Open"
        onPress={() => open(entry)}
      />
    ));
};
