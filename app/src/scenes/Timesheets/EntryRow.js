import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { isException } from '../../../../rules/hours/flags.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Small } from '../../components/Type';
import { deductionsOf, statusOf, timesAndHours, warningWords } from '../../utils/entryWords';
import { dotted } from '../../utils/format';

/** `named` leads with whose it is; `undated` is for rows under a day's heading. */
const Row = ({ entry, named, undated }) => {
  const navigation = useNavigation();
  const problem = entry.status === 'rejected' ? entry.rejected_reason : isException(entry) && warningWords(entry);
  return (
    <ListRow
      date={!undated && entry.work_date}
      title={dotted(named && entry.user_name, placeOf(entry))}
      end={<Chip {...statusOf(entry)} />}
      onPress={() =>
        entry.pending || entry.not_accepted
          ? navigation.navigate('Outbox')
          : navigation.navigate('Entry', { id: entry.id })
      }
    >
      <Small tone="good">{dotted(timesAndHours(entry), entry.edited && 'changed')}</Small>
      {Boolean(deductionsOf(entry)) && <Small>{deductionsOf(entry)}</Small>}
      {Boolean(problem) && <Small tone={entry.status === 'rejected' ? 'danger' : 'warn'}>{problem}</Small>}
    </ListRow>
  );
};

// Every tap makes the week's entries afresh, though it changes only one of them.
export const EntryRow = memo(Row, (before, after) => JSON.stringify(before) === JSON.stringify(after));
