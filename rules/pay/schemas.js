import * as z from 'zod';
import { sortBy, sum, unique } from '../basics/collections.js';
import { date, dateSoFar, datesInOrder, id, name, optional, pence, recordDate, time } from '../basics/fields.js';
import { LIMITS } from '../basics/limits.js';
import { pounds } from '../basics/money.js';
import { daysBetween, weekday } from '../basics/time.js';
import { BAND_DAYS, BASIC, DAY_KEYS, NO_PAY_RULES, PAID_DAYS_OFF, TIME_AND_A_THIRD } from './payRules.js';
import { WAGE_BANDS } from './minimumWage.js';
import { LONGEST_PRICE_DAYS } from './prices.js';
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

const isMultiplier = (pct) => pct === TIME_AND_A_THIRD || (Number.isInteger(pct) && pct >= BASIC && pct <= 500);

const multiplier = (whose) => {
  const message = `For ${whose}, use a whole percent from 100 to 500.`;
  return z.number(message).refine(isMultiplier, message);
};

const band = (most, whose) => z.object({ after_minutes: minutesUpTo(most), pct: multiplier(whose) });

const night = z.object({
  from: time.refine((from) => from >= '12:00', 'A night starts after noon, such as at 18:00.'),
  pct: multiplier('nights'),
});

const normalDay = z
  .int()
  .min(0)
  .max(16 * 60, 'A normal day cannot be more than 16 hours.');

const risesInTurn = (bands) =>
  bands
    .slice(1)
    .every((each, index) => each.after_minutes > bands[index].after_minutes && each.pct >= bands[index].pct);

const dayBands = (day) =>
  z
    .array(band(MINUTES_IN_A_DAY, day))
    .max(4)
    .overwrite((bands) => sortBy(bands, (each) => each.after_minutes))
    .refine(risesInTurn, `For ${day}, each band must start later than the one before, and pay at least as much.`);

export const payRules = z.object({
  from: date
    .refine((day) => weekday(day) === 1, 'Pay rules start on a Monday, since a week is priced whole.')
    .optional(),
  days: z
    .strictObject(Object.fromEntries(Object.entries(BAND_DAYS).map(([key, day]) => [key, dayBands(day).optional()])))
    .default({}),
  week: band(7 * MINUTES_IN_A_DAY, 'the week')
    .nullable()
    .default(null),
  nights: night.nullable().default(null),
  paid_off: z
    .array(z.enum(Object.keys(PAID_DAYS_OFF)))
    .max(4)
    .default([]),
  normal_minutes: z.partialRecord(z.enum(DAY_KEYS), normalDay.nullish()).default(NO_PAY_RULES.normal_minutes),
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

const amount = pence.min(1, 'The amount must be more than nothing.');

const extraFields = z.object({
  id: id.optional(),
  date: recordDate,
  description: name,
  amount_pence: amount,
  nights: optional(z.int().min(1).max(31)),
  job_id: optional(id),
});

export const newExtra = extraFields.extend({ user_id: id });

export const newExtras = extraFields.extend({
  user_ids: z.array(id).min(1, 'Choose at least one person.').max(LIMITS.gangMembers),
});

export const priceScope = z
  .object({ job_id: id, gang_id: optional(id), from: recordDate, to: recordDate })
  .refine(...datesInOrder)
  .refine(({ from, to }) => daysBetween(from, to) < LONGEST_PRICE_DAYS, {
    path: ['to'],
    error: 'A price covers at most three months. Book a long job a part at a time.',
  });

const checkShares = ({ shares, amount_pence: whole }, context) => {
  const total = sum(shares, (share) => share.amount_pence);
  const refuse = (message) => context.addIssue({ code: 'custom', path: ['shares'], message });
  if (unique(shares.map((share) => share.user_id)).length < shares.length) refuse('Name each person once.');
  if (total !== whole) refuse(`The shares come to ${pounds(total)}, and the price is ${pounds(whole)}.`);
};

export const newPrice = priceScope
  .safeExtend({
    id: id.optional(),
    amount_pence: amount,
    description: optional(name),
    shares: z
      .array(z.object({ user_id: id, amount_pence: pence.min(1, 'Give them a share, or leave them out.') }))
      .min(1, 'Choose at least one person.')
      .max(LIMITS.gangMembers),
  })
  .superRefine(checkShares);

export const newSub = z.object({ id: id.optional(), user_id: id, date: dateSoFar, amount_pence: amount });

export const minimumWages = z.object({
  year: z.int().min(2025).max(2099),
  ...Object.fromEntries(Object.keys(WAGE_BANDS).map((name) => [name, pence.min(100).max(10_000)])),
});
