import { BIGINT, BOOLEAN, DATEONLY, defineModel, INSTANT, INTEGER, JSON_TEXT, UUID } from './define.js';

export const PayRun = defineModel('pay_runs', 'pay run', {
  number: INTEGER,
  format: INTEGER,
  already_paid: BOOLEAN,
  to: DATEONLY,
  made_by: UUID,
  minutes: BIGINT,
  pay_pence: BIGINT,
  rows: JSON_TEXT,
  people: INTEGER,
  created_at: INSTANT,
});
