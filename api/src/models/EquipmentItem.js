import { invalid } from '../../../rules/basics/refusal.js';
import { defineModel, TEXT } from './define.js';

export const EquipmentItem = defineModel(
  'equipment_items',
  'item',
  { name: TEXT, category: TEXT, size: TEXT },
  { one_item_per_name_and_size: () => invalid('The catalogue already has an item of that name and size.', 'name') },
);
