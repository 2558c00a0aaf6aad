import { useNavigation } from '@react-navigation/native';
import { pick } from '../../../../rules/basics/collections.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { Banner } from '../../components/Banner';
import { useSeen } from '../../queries/seen';
import { dayName, dotted } from '../../utils/format';

const NEWS = {
  changed: 'Approved hours changed',
  withdrawn: 'Approved hours withdrawn',
  rejected: 'Clock-in rejected',
};

const answerOf = ({ id, query, answer }) =>
  answer && { key: id, words: `${query}\n${answer}`, tone: 'good', title: 'Answered', message: answer };

const newsOf = ({ id, news, minutes }) => {
  const hours = news?.kind === 'changed' && news.was_minutes !== minutes;
  const change = hours && `${hoursAndMinutes(news.was_minutes)} is now ${hoursAndMinutes(minutes)}`;
  return (
    news && {
      key: `${id} news`,
      words: news.at,
      tone: 'warn',
      title: NEWS[news.kind],
      message: dotted(change, news.reason),
    }
  );
};

/** Each answer to this person's queries, and each change to their hours that they did not make, until they open it. */
export const Answers = ({ entries }) => {
  const navigation = useNavigation();
  const [seen, remember] = useSeen('answers');
  const items = entries.flatMap((entry) =>
    [answerOf(entry), newsOf(entry)].filter(Boolean).map((item) => ({ ...item, entry })),
  );
  const open = ({ key, words, entry }) => {
    remember({
      ...pick(
        seen,
        items.map((item) => item.key),
      ),
      [key]: words,
    });
    navigation.navigate('Entry', { id: entry.id });
  };
  return items
    .filter(({ key, words }) => seen[key] !== words)
    .map((item) => (
      <Banner
        key={item.key}
        tone={item.tone}
        title={dotted(item.title, dayName(item.entry.work_date), placeOf(item.entry))}
        message={item.message}
        action="Open"
        onPress={() => open(item)}
      />
    ));
};
