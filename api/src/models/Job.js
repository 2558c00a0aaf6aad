import { invalid } from '../../../rules/basics/refusal.js';
import { BIGINT, BOOLEAN, DATEONLY, defineModel, DOUBLE, INSTANT, JSONB, TEXT } from './define.js';

export const Job = defineModel(
  'jobs',
  'job',
  {
    ref: TEXT,
    client_name: TEXT,
    site_address: TEXT,
    site_lat: DOUBLE,
    site_lng: DOUBLE,
    stage: TEXT,
    agreed_value_pence: BIGINT,
    start_date: DATEONLY,
    archived: BOOLEAN,
    closures: JSONB,
    created_at: INSTANT,
    updated_at: INSTANT,
  },
  { one_job_per_ref: () => invalid('Another job already has that reference.', 'ref') },
);
