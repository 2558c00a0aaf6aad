import * as z from 'zod';
import { date, id, note, optional, pence } from '../basics/fields.js';

export const newCisPayment = z.object({
  id: id.optional(),
  user_id: id,
  job_id: optional(id),
  paid_on: date,
  gross_pence: pence,
  materials_pence: optional(pence),
});

export const cisVoiding = z.object({ reason: note });
