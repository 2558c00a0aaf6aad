import * as z from 'zod';
import { unique } from '../basics/collections.js';
import { id, optional, pence, recordDate, yesOrNo } from '../basics/fields.js';
import { PACKAGES } from './packages.js';
import { SAGE_ELEMENTS } from './sage.js';

const layout = z.enum(Object.keys(PACKAGES));

export const newPayRun = z.object({
  id,
  to: recordDate,
  expected_pence: optional(z.int()),
  already_paid: z.boolean().optional(),
  lost_pence: optional(z.int()),
});

export const runFile = z.object({
  detail: yesOrNo.optional(),
  group: optional(z.enum(['employees', 'cis'])),
  layout: optional(layout),
  leave_out: yesOrNo.optional(),
});

export const packageQuery = z.object({ layout });

const NOT_EVERY_FIRM_HAS = { prices: true, holiday: true, days_off: true };

const sageNumber = z.int().min(1).max(99_999);

export const sageNumbers = z
  .object(
    Object.fromEntries(
      Object.keys(SAGE_ELEMENTS).map((element) => [
        element,
        NOT_EVERY_FIRM_HAS[element] ? optional(sageNumber) : sageNumber,
      ]),
    ),
  )
  .refine(
    (numbers) =>
      unique(Object.values(numbers).filter(Boolean)).length === Object.values(numbers).filter(Boolean).length,
    'Give each its own payment number.',
  );

export const packageChoice = z.object({
  payroll_package: layout.nullable(),
  sage_numbers: sageNumbers.optional(),
  brightpay_items: z.literal([2, 5]).optional(),
});

export const runCisPayments = z.object({
  paid_on: recordDate,
  rows: z
    .array(z.object({ user_id: id, gross_pence: optional(pence), materials_pence: optional(pence) }))
    .max(5000)
    .default([]),
});
