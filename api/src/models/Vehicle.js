import { invalid } from '../../../rules/basics/refusal.js';
import { BOOLEAN, DATEONLY, defineModel, TEXT } from './define.js';

export const Vehicle = defineModel(
  'vehicles',
  'vehicle',
  { reg: TEXT, make_model: TEXT, mot_expiry: DATEONLY, insurance_expiry: DATEONLY, retired: BOOLEAN },
  { one_vehicle_per_reg: () => invalid('Another vehicle already has that registration.', 'reg') },
);
