import * as z from 'zod';
import { date, datesInOrder, id, note, optional, text } from '../basics/fields.js';
import { today } from '../basics/time.js';
import { halfOfOneDay, withinAYear } from '../planning/schemas.js';
import { HALVES } from '../rota/absences.js';
import { toHundredths } from './allowance.js';
import { addMonths } from './years.js';

const MOST_DAYS = 100;

export const dayCount = z.number().min(0).max(MOST_DAYS).overwrite(toHundredths);

export const holidayYear = z.object({
  from: date.refine(
    (from) => from <= today() && addMonths(from, 12) > today(),
    'Enter the day on which the present holiday year began, within the last 12 months.',
  ),
  allowance_days: dayCount.min(1),
});

export const newHolidayRequest = z
  .object({
    id: id.optional(),
    from: date,
    to: date,
    half: optional(z.enum(Object.keys(HALVES))),
    note: optional(note),
  })
  .refine(...datesInOrder)
  .refine(...withinAYear)
  .refine(...halfOfOneDay);

export const holidayRefusal = z.object({ reason: optional(note) });

/** `date` is any in the year to adjust. */
export const newHolidayAdjustment = z.object({
  id: id.optional(),
  user_id: id,
  date,
  days: z.number().min(-MOST_DAYS).max(MOST_DAYS).overwrite(toHundredths).refine(Boolean, 'Enter more than 0 days.'),
  reason: text(200),
});
