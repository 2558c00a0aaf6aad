import { Banknote, Download } from 'lucide-react-native';
import { APPROVERS, OFFICE } from '../../../../rules/basics/roles.js';
import { ExportHours } from './ExportHours';
import { NewPayRun } from './NewPayRun';
import { PayRun } from './PayRun';
import { PayRuns } from './PayRuns';

export default {
  PayRuns: { component: PayRuns, menu: { label: 'Pay runs', Icon: Banknote, who: OFFICE } },
  NewPayRun: { component: NewPayRun },
  PayRun: { component: PayRun },
  ExportHours: { component: ExportHours, menu: { label: 'Export hours', Icon: Download, who: APPROVERS } },
};
