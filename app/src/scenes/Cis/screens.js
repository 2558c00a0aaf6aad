import { FileText, PoundSterling } from 'lucide-react-native';
import { EVERYONE, OFFICE } from '../../../../rules/basics/roles.js';
import { Cis } from './Cis';
import { MyStatements } from './MyStatements';
import { Payment } from './Payment';
import { PaymentForm } from './PaymentForm';
import { VoidForm } from './VoidForm';

export default {
  Cis: {
    component: Cis,
    menu: { label: 'CIS & Finance', Icon: PoundSterling, who: OFFICE },
  },
  MyStatements: {
    component: MyStatements,
    menu: { label: 'My CIS statements', Icon: FileText, who: EVERYONE, when: (me) => me.has_cis_statements },
  },
  CisPayment: { component: Payment },
  CisPaymentForm: { component: PaymentForm },
  CisVoidForm: { component: VoidForm },
};
