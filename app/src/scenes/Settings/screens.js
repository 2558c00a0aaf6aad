import { Settings as Cog } from 'lucide-react-native';
import { EVERYONE } from '../../../../rules/basics/roles.js';
import { Company } from './Company';
import { CompanyForm } from './CompanyForm';
import { Passkeys } from './Passkeys';
import { Settings } from './Settings';

export default {
  Settings: { component: Settings, menu: { label: 'Settings', Icon: Cog, who: EVERYONE } },
  Company: { component: Company },
  CompanyForm: { component: CompanyForm },
  Passkeys: { component: Passkeys },
};
