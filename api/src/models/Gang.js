import { DATEONLY, defineModel, INSTANT, INTEGER, JSONB, TEXT, UUID } from './define.js';

export const Gang = defineModel('gangs', 'gang', {
  name: TEXT,
  supervisor_id: UUID,
  leads: JSONB,
  colour: INTEGER,
  disbanded_on: DATEONLY,
  created_at: INSTANT,
});
