import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Heading, Small } from '../../components/Type';
import { counted } from '../../utils/format';
import { InviteProgress } from './InviteProgress';
import { resultOf, WORDING } from './wording';

const MOST_LISTED = 100;

export const Imported = ({ kind, result }) => {
  const navigation = useNavigation();
  const { problems } = result;
  return (
    <Screen title={WORDING[kind].title}>
      <Banner role="status" tone="good" title="Imported" message={resultOf(kind, result)} />
      {kind === 'people' && <InviteProgress />}
      <Button label="Done" onPress={() => navigation.goBack()} />
      {problems.length > 0 && <Heading>{counted(problems.length, 'row was', 'rows were')} left out</Heading>}
      {problems.slice(0, MOST_LISTED).map(({ row, error }) => (
        <Small key={row}>
          Row {row}: {error}
        </Small>
      ))}
      {problems.length > MOST_LISTED && <Small>Choose the file again to see the rest.</Small>}
    </Screen>
  );
};
