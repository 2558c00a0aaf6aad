import { CalendarCheck } from 'lucide-react-native';
import { APPROVERS } from '../../../../rules/basics/roles.js';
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
};
