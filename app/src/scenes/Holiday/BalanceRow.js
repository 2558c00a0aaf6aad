import { ListRow } from '../../components/ListRow';
import { headlineOf, workingOf } from './wording';

export const BalanceRow = ({ balance, onPress }) => (
  <ListRow title={headlineOf(balance)} detail={workingOf(balance)} onPress={onPress} />
);
