import { defineModel, INSTANT, INTEGER, TEXT, UUID } from './define.js';

export const Gang = defineModel('gangs', 'gang', {
  name: TEXT,
  supervisor_id: UUID,
  colour: INTEGER,
  created_at: INSTANT,
});
