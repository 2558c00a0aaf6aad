import { Settings as Cog } from 'lucide-react-native';
import { EVERYONE } from '../../../../rules/basics/roles.js';
import { BankHolidays } from './BankHolidays';
import { Company } from './Company';
import { CompanyForm } from './CompanyForm';
import { Passkeys } from './Passkeys';
import { PayRules } from './PayRules';
import { PayRulesForm } from './PayRulesForm';
import { Settings } from './Settings';

export default {
  Settings: { component: Settings, menu: { label: 'Settings', Icon: Cog, who: EVERYONE } },
  Company: { component: Company },
  CompanyForm: { component: CompanyForm },
  PayRules: { component: PayRules },
  PayRulesForm: { component: PayRulesForm },
  BankHolidays: { component: BankHolidays },
  Passkeys: { component: Passkeys },
};
