import { ChartColumn } from 'lucide-react-native';
import { OFFICE } from '../../../../rules/basics/roles.js';
import { AssignmentForm } from './AssignmentForm';
import { CostForm } from './CostForm';
import { Job } from './Job';
import { JobForm } from './JobForm';
import { QuoteForm } from './QuoteForm';
import { RefusedLog } from './RefusedLog';
import { Reports } from './Reports';

export default {
  Job: { component: Job },
  JobForm: { component: JobForm },
  AssignmentForm: { component: AssignmentForm },
  QuoteForm: { component: QuoteForm },
  CostForm: { component: CostForm },
  RefusedLog: { component: RefusedLog },
  Reports: { component: Reports, menu: { label: 'Reports', Icon: ChartColumn, who: OFFICE } },
};
