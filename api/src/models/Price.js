import { BIGINT, DATEONLY, defineModel, INSTANT, JSONB, TEXT, UUID } from './define.js';

export const Price = defineModel('prices', 'price', {
  job_id: UUID,
  gang_id: UUID,
  from: DATEONLY,
  to: DATEONLY,
  amount_pence: BIGINT,
  description: TEXT,
  shares: JSONB,
  created_at: INSTANT,
});
