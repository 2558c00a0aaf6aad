import { DATEONLY, defineModel, INTEGER, UUID } from './define.js';

export const Rate = defineModel('rates', 'rate', { user_id: UUID, from: DATEONLY, rate_pence: INTEGER });
