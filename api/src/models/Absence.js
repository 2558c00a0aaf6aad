import { BOOLEAN, DATEONLY, defineModel, INSTANT, TEXT, UUID } from './define.js';

export const Absence = defineModel('absences', 'absence', {
  user_id: UUID,
  gang_id: UUID,
  kind: TEXT,
  from: DATEONLY,
  to: DATEONLY,
  half: TEXT,
  before_runs: BOOLEAN,
  created_at: INSTANT,
});
