import { BIGINT, DATEONLY, defineModel, TEXT, UUID } from './define.js';

export const Extra = defineModel('extras', 'extra', {
  user_id: UUID,
  job_id: UUID,
  date: DATEONLY,
  description: TEXT,
  amount_pence: BIGINT,
});
