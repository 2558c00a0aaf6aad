import * as z from 'zod';
import { unique } from '../basics/collections.js';
import { id, optional, pence, recordDate, yesOrNo } from '../basics/fields.js';
import { PACKAGES, SAGE_ELEMENTS } from './packages.js';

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

export const sageNumbers = z
  .object(Object.fromEntries(Object.keys(SAGE_ELEMENTS).map((element) => [element, z.int().min(1).max(99_999)])))
  .refine(
    (numbers) => unique(Object.values(numbers)).length === Object.keys(numbers).length,
    'Give each its own payment number.',
  );

export const packageChoice = z.object({ payroll_package: layout.nullable(), sage_numbers: sageNumbers.optional() });

export const runCisPayments = z.object({
  paid_on: recordDate,
  rows: z
    .array(z.object({ user_id: id, gross_pence: optional(pence), materials_pence: optional(pence) }))
    .max(5000)
    .default([]),
});
