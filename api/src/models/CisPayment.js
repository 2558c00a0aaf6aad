import { BIGINT, DATEONLY, defineModel, INSTANT, INTEGER, TEXT, UUID } from './define.js';

export const CisPayment = defineModel('cis_payments', 'payment', {
  user_id: UUID,
  job_id: UUID,
  paid_on: DATEONLY,
  gross_pence: BIGINT,
  materials_pence: BIGINT,
  rate_pct: INTEGER,
  deduction_pence: BIGINT,
  net_pence: BIGINT,
  utr: TEXT,
  void_reason: TEXT,
  pay_run_id: UUID,
  replaces_id: UUID,
  created_at: INSTANT,
});
