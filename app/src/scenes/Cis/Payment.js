import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Detail } from '../../components/Detail';
import { Card } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useCisPayment } from '../../queries/cis';
import { fullDate } from '../../utils/format';
import { Figures } from './Figures';

export const Payment = ({ navigation, route }) => {
  const { id } = route.params;
  return (
    <Screen title="CIS payment">
      <Loaded query={useCisPayment(id)}>
        {(payment) => (
          <>
            {Boolean(payment.void_reason) && (
              <Banner tone="danger" title="Void, and left out of the summary" message={payment.void_reason} />
            )}
            <Detail label="Subcontractor" value={payment.name} />
            <Detail label="UTR when this was recorded" value={payment.utr ?? 'None'} />
            <Detail label="Paid on" value={fullDate(payment.paid_on)} />
            <Detail label="Job" value={payment.site_address} />
            <Card>
              <Figures of={payment} rate={`${payment.rate_pct}%`} />
            </Card>
            {!payment.void_reason && (
              <Button label="Correct this payment" onPress={() => navigation.navigate('CisPaymentForm', { id })} />
            )}
            {!payment.void_reason && (
              <Button
                label="Void this payment"
                look="danger"
                onPress={() => navigation.navigate('CisVoidForm', { id })}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
};
