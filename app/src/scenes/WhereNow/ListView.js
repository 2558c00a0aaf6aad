import { useNavigation } from '@react-navigation/native';
import { Chip } from '../../components/Chip';
import { Across, Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Tap } from '../../components/Tap';
import { Heading, Small, Strong } from '../../components/Type';
import { dotted, recently } from '../../utils/format';
import { sizes } from '../../utils/theme';
import { cardsFor } from './cards';

const TARGET = { minHeight: sizes.target, justifyContent: 'center' };

/** Open clock-ins, by site. */
export const ListView = ({ view, people, onSelect }) => {
  const navigation = useNavigation();
  const clockedIn = people.filter((person) => person.state === 'in');
  const rows = cardsFor(view, clockedIn).flatMap((card) => [
    card,
    ...card.crews.flat().map((person) => ({ id: person.user_id, person })),
  ]);

  const siteRow = ({ title, jobId, crews }) => {
    const heading = (
      <Across $spread>
        <Heading>{title}</Heading>
        <Strong tone="good">{crews.flat().filter((person) => !person.left_on).length} in</Strong>
      </Across>
    );
    return jobId ? (
      <Tap style={TARGET} onPress={() => navigation.navigate('Job', { id: jobId })}>
        {heading}
      </Tap>
    ) : (
      <Column style={TARGET}>{heading}</Column>
    );
  };
  const personRow = (person) => (
    <ListRow
      title={person.name}
      detail={dotted(
        `${person.left_on ? 'Left on' : 'In'} since ${recently(person.in_at)}`,
        view.gangs.get(person.gang_id)?.name,
        person.leads && 'supervisor',
      )}
      end={person.pending ? <Chip label="Pending" tone="warn" /> : undefined}
      onPress={() => onSelect(person.user_id)}
    >
      {person.warnings.length > 0 && <Small tone="warn">{dotted(...person.warnings)}</Small>}
    </ListRow>
  );

  return (
    <PagedList
      list={{ data: view, rows }}
      getItemType={(row) => (row.person ? 'person' : 'site')}
      empty={{ title: 'Nobody is clocked in' }}
      renderRow={(row) => (row.person ? personRow(row.person) : siteRow(row))}
    />
  );
};
