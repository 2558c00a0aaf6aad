import * as z from 'zod';
import { id, name, optional, recordDate, text } from '../basics/fields.js';

export const CATEGORIES = ['tool', 'ppe', 'workwear'];

const size = optional(text(40));

export const itemChange = z.object({ name, category: z.enum(CATEGORIES), size });

export const newItem = itemChange.extend({ id: id.optional() });

export const newIssue = z.object({
  id: id.optional(),
  item_id: id,
  user_id: id,
  qty: z.int().min(1).max(10_000),
  size,
  issued_on: recordDate,
});

export const issueReturn = z.object({ id: id.optional(), returned_on: recordDate });
