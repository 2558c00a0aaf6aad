import * as z from 'zod';
import { id, note, optional, pence, recordDate } from '../basics/fields.js';
import { CIS_RATES } from './cis.js';

export const newCisPayment = z.object({
  id: id.optional(),
  user_id: id,
  job_id: optional(id),
  paid_on: recordDate,
  gross_pence: pence.min(1, 'A payment must be more than nothing.'),
  materials_pence: optional(pence),
  rate_pct: optional(z.literal(CIS_RATES, 'The rate must be 0%, 20% or 30%.')),
});

export const cisVoiding = z.object({ reason: note });

export const cisCorrection = newCisPayment.extend({ reason: note, use_present_rate: z.boolean().optional() });
