import { DATEONLY, defineModel, UUID } from './define.js';

/** A spell in a gang. Its supervisor has one too. */
export const GangMember = defineModel('gang_members', 'gang member', {
  gang_id: UUID,
  user_id: UUID,
  joined_on: DATEONLY,
  left_on: DATEONLY,
});
