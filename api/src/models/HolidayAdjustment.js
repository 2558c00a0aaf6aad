import { BOOLEAN, DATEONLY, defineModel, DOUBLE, INSTANT, TEXT, UUID } from './define.js';

export const HolidayAdjustment = defineModel('holiday_adjustments', 'holiday adjustment', {
  user_id: UUID,
  date: DATEONLY,
  days: DOUBLE,
  reason: TEXT,
  imported: BOOLEAN,
  created_at: INSTANT,
});
