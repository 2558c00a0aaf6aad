// The building blocks of every request's schema. Forms and the API validate with the same schemas.
import isEmail from 'validator/lib/isEmail.js';
import * as z from 'zod';
import { LIMITS } from './limits.js';
import { pounds } from './money.js';
import { addDays, today, toInstant } from './time.js';
import { isUtr, tidyUtr } from './utr.js';

const EXPECTED = {
  number: 'a number',
  int: 'a whole number',
  string: 'text',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

const sentenceFor = (issue) => {
  if (issue.input === undefined || issue.input === null) return 'Fill this in.';
  const unit = { string: ' characters', array: ' items' }[issue.origin] ?? '';
  if (issue.code === 'too_big') return `Use at most ${issue.maximum}${unit}.`;
  if (issue.code === 'too_small' && unit && Number(issue.minimum) === 1)
    return issue.origin === 'string' ? 'Fill this in.' : 'Add at least one.';
  if (issue.code === 'too_small') return `Use ${issue.inclusive ? 'at least' : 'more than'} ${issue.minimum}${unit}.`;
  if (issue.code === 'invalid_value') return `Choose one of: ${issue.values.join(', ')}.`;
  if (issue.code === 'invalid_type') return `This must be ${EXPECTED[issue.expected] ?? issue.expected}.`;
  return 'This is not in the expected form.';
};

// `jitless` because the browser build's content policy forbids eval.
z.config({ customError: sentenceFor, jitless: true });

/** A failed parse as { 'lines.0.qty': sentence }, keeping each field's first problem. */
export const problemsIn = (error) =>
  Object.fromEntries(error.issues.map((issue) => [issue.path.join('.'), issue.message]).reverse());

const unlessMissing = (message) => ({
  error: (issue) => (issue.input === undefined || issue.input === null ? undefined : message),
});

// PostgreSQL cannot store a NUL or half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const text = (max) =>
  z
    .string()
    .trim()
    .min(1)
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), { error: 'Remove the hidden character from this text.', abort: true });

/** Left out, null or blank. Blank becomes null. */
export const optional = (schema) =>
  z.preprocess((value) => (typeof value === 'string' && !value.trim() ? null : value), schema.nullish()).optional();

export const name = text(LIMITS.name);
export const note = text(LIMITS.note);
export const id = z.guid(unlessMissing('This must be a UUID.')).toLowerCase();

const inOurCentury = (value) => value >= '2000' && value < '2100';
const CENTURY = 'Use a date between 2000 and 2099.';

export const date = z.iso.date(unlessMissing('Use a real date, written as YYYY-MM-DD.')).refine(inOurCentury, CENTURY);

const DAYS_AHEAD = 31;

/** The date of something done or paid. One far ahead is a mistyped year, and would miss its return or its report. */
export const recordDate = date.refine(
  (value) => value <= addDays(today(), DAYS_AHEAD),
  `That is more than ${DAYS_AHEAD} days ahead. Check the date and its year.`,
);
export const dateSoFar = date.refine(
  (value) => value <= today(),
  'That day has not come yet. Check the date and its year.',
);

export const time = z.iso.time({ precision: -1, ...unlessMissing('Use a time written as HH:MM.') });

const INSTANT = unlessMissing('Use a real date and time with its offset, such as 2027-01-05T07:30:00Z.');
export const anyInstant = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], INSTANT)
  .pipe(z.transform(toInstant));
export const instant = anyInstant.refine(inOurCentury, CENTURY);

export const pence = z
  .int()
  .min(0, 'The amount cannot be negative.')
  .max(LIMITS.pence, `The amount cannot be more than ${pounds(LIMITS.pence)}.`);

export const email = text(254).toLowerCase().refine(isEmail, 'Type an email address, such as sam@example.com.');
export const phone = text(30).regex(/^\+?[\d\s().-]{7,}$/, 'Type a phone number, such as 07700 900123.');
export const utr = text(30).overwrite(tidyUtr).refine(isUtr, 'That is not a valid UTR. Check its ten digits.');

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** For a query string, where everything is text. */
export const yesOrNo = z.stringbool();

export const paging = {
  limit: z.coerce.number().int().min(1).max(LIMITS.page).default(LIMITS.page),
  cursor: optional(text(2000)),
};

/** A check for schemas with `from` and `to` dates: `schema.refine(...datesInOrder)`. */
export const datesInOrder = [
  ({ from, to }) => !from || !to || from <= to,
  { path: ['to'], error: 'The last day cannot be before the first.' },
];

/** The query of a write that may answer `unconfirmed`. */
export const confirming = z.object({ confirmed: yesOrNo.optional() });
