import { DATEONLY, defineModel, UUID } from './define.js';

export const DayOff = defineModel('days_off', 'day off', { user_id: UUID, date: DATEONLY });
