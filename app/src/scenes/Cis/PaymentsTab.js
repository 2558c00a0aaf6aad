import { useNavigation } from '@react-navigation/native';
import { pounds } from '../../../../rules/basics/money.js';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { useCisPayments } from '../../queries/cis';
import { dotted } from '../../utils/format';

export const PaymentsTab = ({ date }) => {
  const navigation = useNavigation();
  return (
    <PagedList
      list={useCisPayments(date)}
      empty={{ title: 'No payments in this tax month', message: 'Tap + to record one.' }}
      renderRow={(payment) => (
        <ListRow
          date={payment.paid_on}
          title={payment.name}
          detail={dotted(`${pounds(payment.gross_pence)} gross`, `${pounds(payment.net_pence)} net`)}
          end={payment.void_reason ? <Chip label="Void" tone="danger" /> : undefined}
          onPress={() => navigation.navigate('CisPayment', { id: payment.id })}
        />
      )}
    />
  );
};
