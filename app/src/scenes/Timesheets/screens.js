import { CalendarCheck } from 'lucide-react-native';
import { APPROVERS } from '../../../../rules/basics/roles.js';
import { ClientHours } from './ClientHours';
import { PriceForm } from './PriceForm';
import { SubForm } from './SubForm';
import { Entry } from './Entry';
import { EntryForm } from './EntryForm';
import { ExtraForm } from './ExtraForm';
import { JobHours } from './JobHours';
import { Week } from './PersonWeek';

export default {
  Week: { component: Week, menu: { label: 'My hours', Icon: CalendarCheck, who: APPROVERS } },
  Entry: { component: Entry },
  JobHours: { component: JobHours },
  EntryForm: { component: EntryForm },
  ExtraForm: { component: ExtraForm },
  PriceForm: { component: PriceForm },
  SubForm: { component: SubForm },
  ClientHours: { component: ClientHours },
};
