import { BOOLEAN, DATEONLY, defineModel, INTEGER, TEXT, UUID } from './define.js';

export const JobAssignment = defineModel('job_assignments', 'assignment', {
  job_id: UUID,
  activity: TEXT,
  gang_id: UUID,
  from: DATEONLY,
  to: DATEONLY,
  stop_order: INTEGER,
  start_time: TEXT,
  task: TEXT,
  note: TEXT,
  dismissed: BOOLEAN,
  part_of_longer: BOOLEAN,
});
