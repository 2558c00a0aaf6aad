import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Small } from '../../components/Type';
import { describeItem } from './describeItem';

export const WaitingRow = ({ item, progress, onRetry }) => {
  const { title, detail } = describeItem(item);
  const failed = item.state === 'failed';
  const status = failed
    ? { label: 'failed, tap to retry', tone: 'danger' }
    : { label: progress ? `${Math.round(progress * 100)}%` : 'Pending', tone: 'warn' };
  return (
    <ListRow title={title} detail={detail} end={<Chip {...status} />} onPress={failed ? () => onRetry() : undefined}>
      {failed && <Small tone="danger">{item.error}</Small>}
    </ListRow>
  );
};
