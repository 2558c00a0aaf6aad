import { BIGINT, DATEONLY, defineModel, INSTANT, JSONB, UUID } from './define.js';

export const Price = defineModel('prices', 'price', {
  job_id: UUID,
  gang_id: UUID,
  from: DATEONLY,
  to: DATEONLY,
  amount_pence: BIGINT,
  shares: JSONB,
  created_at: INSTANT,
});
