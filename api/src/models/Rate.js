import { BOOLEAN, DATEONLY, defineModel, INTEGER, TEXT, UUID } from './define.js';

export const Rate = defineModel('rates', 'rate', {
  user_id: UUID,
  from: DATEONLY,
  basis: TEXT,
  rate_pence: INTEGER,
  overtime: BOOLEAN,
});
