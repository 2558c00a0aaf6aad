import { invalid } from '../../../rules/basics/refusal.js';
import { BIGINT, defineModel, INSTANT, INTEGER, TEXT, UUID } from './define.js';

export const Quote = defineModel(
  'quotes',
  'quote',
  { job_id: UUID, version: INTEGER, status: TEXT, total_pence: BIGINT, sent_at: INSTANT },
  { one_accepted_quote: () => invalid('This job already has an accepted quote. Mark that one rejected first.') },
);
