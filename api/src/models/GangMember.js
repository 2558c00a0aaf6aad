import { DATEONLY, defineModel, INSTANT, UUID } from './define.js';

/** A person's time in a gang. They have one at a time. */
export const GangMember = defineModel('gang_members', 'gang member', {
  gang_id: UUID,
  user_id: UUID,
  joined_on: DATEONLY,
  left_on: DATEONLY,
  left_at: INSTANT,
});
