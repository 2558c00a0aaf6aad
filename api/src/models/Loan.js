import { DATEONLY, defineModel, INSTANT, UUID } from './define.js';

export const Loan = defineModel('loans', 'loan', {
  user_id: UUID,
  gang_id: UUID,
  from: DATEONLY,
  to: DATEONLY,
  created_at: INSTANT,
});
