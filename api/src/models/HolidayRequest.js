import { DATEONLY, defineModel, INSTANT, TEXT, UUID } from './define.js';

export const HolidayRequest = defineModel('holiday_requests', 'holiday request', {
  user_id: UUID,
  from: DATEONLY,
  to: DATEONLY,
  half: TEXT,
  note: TEXT,
  status: TEXT,
  decided_by: UUID,
  decided_at: INSTANT,
  reason: TEXT,
  absence_id: UUID,
  created_at: INSTANT,
});
