import { DATEONLY, defineModel, INTEGER, JSONB } from './define.js';

export const PayRules = defineModel('pay_rules', 'pay rules', {
  from: DATEONLY,
  days: JSONB,
  week: JSONB,
  nights: JSONB,
  paid_off: JSONB,
  normal_minutes: JSONB,
  standard_break: JSONB,
  early_minutes: INTEGER,
  half_day_minutes: INTEGER,
});
