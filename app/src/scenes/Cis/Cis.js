import { useState } from 'react';
import { date } from '../../../../rules/basics/fields.js';
import { today } from '../../../../rules/basics/time.js';
import { taxMonthOf } from '../../../../rules/cis/cis.js';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { optionsFrom } from '../../utils/format';
import { PaymentsTab } from './PaymentsTab';
import { SummaryTab } from './SummaryTab';
import { dayBeside, monthName } from './wording';

const TABS = optionsFrom(['summary', 'payments']);

export const Cis = ({ navigation, route }) => {
  const [tab, setTab] = useState('summary');
  const month = taxMonthOf(date.safeParse(route.params?.date).data ?? today());
  const step = (direction) => navigation.setParams({ date: dayBeside(month, direction) });
  return (
    <Screen
      title="CIS & Finance"
      list
      tabs={{ options: TABS, value: tab, onChange: setTab }}
      pinned={<Stepper label={monthName(month)} unit="tax month" onStep={step} />}
      add={{ label: 'Record a payment', onPress: () => navigation.navigate('CisPaymentForm') }}
    >
      {tab === 'summary' ? <SummaryTab date={month.from} /> : <PaymentsTab date={month.from} />}
    </Screen>
  );
};
