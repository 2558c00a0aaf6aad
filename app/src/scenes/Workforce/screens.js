import { Users } from 'lucide-react-native';
import { OFFICE } from '../../../../rules/basics/roles.js';
import { AbsenceForm } from './AbsenceForm';
import { GangForm } from './GangForm';
import { Person } from './Person';
import { PersonForm } from './PersonForm';
import { TermsForm } from './TermsForm';
import { Workforce } from './Workforce';

export default {
  Workforce: { component: Workforce, menu: { label: 'Workforce', Icon: Users, who: OFFICE } },
  Person: { component: Person },
  PersonForm: { component: PersonForm },
  GangForm: { component: GangForm },
  TermsForm: { component: TermsForm },
  AbsenceForm: { component: AbsenceForm },
};
