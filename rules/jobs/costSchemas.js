import * as z from 'zod';
import { date, datesInOrder, id, note, optional, pence, recordDate } from '../basics/fields.js';

export const COST_KINDS = ['hire', 'accommodation', 'other'];

export const costChange = z.object({
  kind: z.enum(COST_KINDS),
  description: note,
  amount_pence: pence,
  date: recordDate,
});

export const newCost = costChange.extend({ id: id.optional() });

export const reportDates = z.object({ from: optional(date), to: optional(date) }).refine(...datesInOrder);
