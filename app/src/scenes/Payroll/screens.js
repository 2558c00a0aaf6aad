import { Banknote, Download } from 'lucide-react-native';
import { APPROVERS, OFFICE } from '../../../../rules/basics/roles.js';
import { ExportHours } from './ExportHours';
import { MinimumWageForm } from './MinimumWageForm';
import { NewPayRun } from './NewPayRun';
import { PayRun } from './PayRun';
import { PayRuns } from './PayRuns';
import { RunCisForm } from './RunCisForm';
import { SageNumbersForm } from './SageNumbersForm';

export default {
  PayRuns: { component: PayRuns, menu: { label: 'Pay runs', Icon: Banknote, who: OFFICE } },
  NewPayRun: { component: NewPayRun },
  PayRun: { component: PayRun },
  MinimumWageForm: { component: MinimumWageForm },
  RunCisForm: { component: RunCisForm },
  SageNumbersForm: { component: SageNumbersForm },
  ExportHours: { component: ExportHours, menu: { label: 'Hours report', Icon: Download, who: APPROVERS } },
};
