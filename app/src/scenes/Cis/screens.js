import { PoundSterling } from 'lucide-react-native';
import { OFFICE } from '../../../../rules/basics/roles.js';
import { Cis } from './Cis';
import { Payment } from './Payment';
import { PaymentForm } from './PaymentForm';
import { VoidForm } from './VoidForm';

export default {
  Cis: { component: Cis, menu: { label: 'CIS & Finance', Icon: PoundSterling, who: OFFICE } },
  CisPayment: { component: Payment },
  CisPaymentForm: { component: PaymentForm },
  CisVoidForm: { component: VoidForm },
};
