import * as z from 'zod';
import { sortBy, unique } from '../basics/collections.js';
import { date, id, name, optional, pence, recordDate } from '../basics/fields.js';
import { LIMITS } from '../basics/limits.js';
import { weekday } from '../basics/time.js';
import { BASIC, DAY_KEYS, NO_PAY_RULES } from './payRules.js';
import { lacksRate, PAY_BASES } from './terms.js';

const MAX_RATE = 1_000_000;
const MINUTES_IN_A_DAY = 1440;

export const rate = pence.max(MAX_RATE, 'A rate cannot be more than £10,000.');

export const termsRow = z
  .object({
    from: date.nullable(),
    basis: z.enum(Object.keys(PAY_BASES)),
    rate_pence: optional(rate),
    overtime: z.boolean().nullable(),
    overtime_set: z.boolean().optional(),
  })
  .overwrite(({ overtime_set: isSet = true, ...row }) => ({
    ...row,
    overtime: isSet ? row.overtime : null,
    rate_pence: row.basis === 'price' ? null : (row.rate_pence ?? null),
  }));

const termsRows = z.array(termsRow).max(200);

const datedTerms = termsRows
  .refine(
    (rows) => unique(rows.map((row) => row.from)).length === rows.length,
    'Two sets of terms cannot start on the same day.',
  )
  .refine(
    (rows) => rows.some((row) => row.from === null),
    'The first terms have no start date, as they cover every earlier day.',
  )
  .refine((rows) => rows.length === 1 || !rows.some(lacksRate), 'Give a rate.');

/** `seen` are the rows that were on screen, so that a colleague's change is not overwritten. */
export const termsChange = z.object({ terms: datedTerms, seen: termsRows });

const minutesUpTo = (most) => z.int().min(0).max(most);

const band = (most) => z.object({ after_minutes: minutesUpTo(most), pct: z.int().min(BASIC).max(500) });

const risesInTurn = (bands) =>
  bands
    .slice(1)
    .every((each, index) => each.after_minutes > bands[index].after_minutes && each.pct >= bands[index].pct);

const dayBands = z
  .array(band(MINUTES_IN_A_DAY))
  .max(4)
  .overwrite((bands) => sortBy(bands, (each) => each.after_minutes))
  .refine(risesInTurn, 'Each band must start later than the one before, and pay at least as much.');

export const payRules = z.object({
  from: date
    .refine((day) => weekday(day) === 1, 'Pay rules start on a Monday, since a week is priced whole.')
    .optional(),
  days: z.partialRecord(z.enum([...DAY_KEYS, 'bank_holiday']), dayBands).default({}),
  week: band(7 * MINUTES_IN_A_DAY)
    .nullable()
    .default(null),
  standard_break: z
    .object({ after_minutes: minutesUpTo(MINUTES_IN_A_DAY), minutes: z.int().min(1).max(240) })
    .nullable()
    .default(null),
  early_minutes: minutesUpTo(240).default(NO_PAY_RULES.early_minutes),
  half_day_minutes: minutesUpTo(MINUTES_IN_A_DAY).default(NO_PAY_RULES.half_day_minutes),
});

/** With `moved_from`, they take the place of the rules that started on that Monday. */
export const payRulesChange = payRules.extend({ moved_from: date.optional() });

/** A null name says that the date is not a bank holiday. */
export const bankHolidayChange = z.object({ id: id.optional(), date, name: name.nullable() });

const extraFields = z.object({
  id: id.optional(),
  date: recordDate,
  description: name,
  amount_pence: pence.min(1, 'The amount must be more than nothing.'),
  job_id: optional(id),
});

export const newExtra = extraFields.extend({ user_id: id });

export const newExtras = extraFields.extend({
  user_ids: z.array(id).min(1, 'Choose at least one person.').max(LIMITS.gangMembers),
});
