import { BIGINT, DATEONLY, defineModel, TEXT, UUID } from './define.js';

export const CostEntry = defineModel('cost_entries', 'cost', {
  job_id: UUID,
  kind: TEXT,
  description: TEXT,
  amount_pence: BIGINT,
  date: DATEONLY,
});
