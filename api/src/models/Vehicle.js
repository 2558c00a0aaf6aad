import { invalid } from '../../../rules/basics/refusal.js';
import { BOOLEAN, DATEONLY, defineModel, INSTANT, TEXT } from './define.js';

export const Vehicle = defineModel(
  'vehicles',
  'vehicle',
  {
    reg: TEXT,
    make_model: TEXT,
    mot_expiry: DATEONLY,
    mot_given_at: INSTANT,
    insurance_expiry: DATEONLY,
    insurance_given_at: INSTANT,
    retired: BOOLEAN,
  },
  { one_vehicle_per_reg: () => invalid('Another vehicle already has that registration.', 'reg') },
);
