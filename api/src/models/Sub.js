import { BIGINT, DATEONLY, defineModel, UUID } from './define.js';

export const Sub = defineModel('subs', 'sub', {
  user_id: UUID,
  date: DATEONLY,
  amount_pence: BIGINT,
  taken_pence: BIGINT,
});
