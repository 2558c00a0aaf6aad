import { invalid } from '../../../rules/basics/refusal.js';
import { BOOLEAN, DATEONLY, defineModel, INSTANT, JSONB, TEXT } from './define.js';

export const User = defineModel(
  'users',
  'person',
  {
    name: TEXT,
    email: TEXT,
    auth_subject: TEXT,
    phone: TEXT,
    role: TEXT,
    cis_status: TEXT,
    earlier_cis: JSONB,
    utr: TEXT,
    verification_number: TEXT,
    payroll_number: TEXT,
    wage_band: TEXT,
    started_on: DATEONLY,
    working_weeks: JSONB,
    active: BOOLEAN,
    left_at: INSTANT,
    leavings: JSONB,
    signed_in_at: INSTANT,
    account_deleted_at: INSTANT,
    created_at: INSTANT,
  },
  { one_person_per_email: () => invalid('Someone in your company already has that email.', 'email') },
);
