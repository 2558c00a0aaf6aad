import { DATEONLY, defineModel, INTEGER, TEXT, UUID } from './define.js';

export const EquipmentIssue = defineModel('equipment_issues', 'issue', {
  item_id: UUID,
  user_id: UUID,
  qty: INTEGER,
  size: TEXT,
  issued_on: DATEONLY,
  returned_on: DATEONLY,
});
