import * as z from 'zod';
import { id, note, pence } from '../basics/fields.js';
import { LIMITS } from '../basics/limits.js';
import { pounds } from '../basics/money.js';
import { isExactQuantity, QUOTE_MOVES, quoteTotal } from './quotes.js';

export const linePrice = z.object({
  qty: z.number().positive().max(1_000_000).refine(isExactQuantity, 'Use at most four decimal places.'),
  unit_pence: pence,
});

const lines = z
  .array(linePrice.extend({ description: note }))
  .min(1, 'A quote needs at least one line.')
  .max(LIMITS.quoteLines, `A quote can have at most ${LIMITS.quoteLines} lines.`)
  .refine((given) => quoteTotal(given) <= LIMITS.pence, {
    error: `A quote cannot total more than ${pounds(LIMITS.pence)}.`,
    when: ({ issues }) => !issues.length,
  });

export const newQuote = z.object({ id: id.optional(), lines });

/** Each save gives the lines new ids, so `seen_line_ids` says which save was on screen. */
export const quoteChange = z.object({ lines, seen_line_ids: z.array(id).max(LIMITS.quoteLines).optional() });

export const quoteStatus = z.object({
  status: z.enum(Object.keys(QUOTE_MOVES)),
  total_pence: pence.optional(),
  replace_value: z.boolean().optional(),
});
