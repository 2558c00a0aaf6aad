import { AssignmentForm } from './AssignmentForm';
import { Job } from './Job';
import { JobForm } from './JobForm';

export default {
  Job: { component: Job },
  JobForm: { component: JobForm },
  AssignmentForm: { component: AssignmentForm },
};
