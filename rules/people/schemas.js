import * as z from 'zod';
import { date, email, id, name, optional, phone, text, utr } from '../basics/fields.js';
import { LIMITS } from '../basics/limits.js';
import { EVERYONE } from '../basics/roles.js';
import { verificationNumber } from '../basics/taxReferences.js';
import { rate } from '../pay/schemas.js';
import { WAGE_BANDS } from '../pay/minimumWage.js';
import { PAY_BASES } from '../pay/terms.js';

const CIS_STATUSES = ['none', 'gross', 'registered', 'unregistered'];

export const newPerson = z.object({
  id: id.optional(),
  name,
  email: optional(email),
  phone: optional(phone),
  role: z.enum(EVERYONE),
  pay_basis: z.enum(Object.keys(PAY_BASES)).optional(),
  hourly_rate_pence: optional(rate),
  day_rate_pence: optional(rate),
  overtime: z.boolean().nullable().optional(),
  cis_status: z.enum(CIS_STATUSES).optional(),
  utr: optional(utr),
  verification_number: optional(verificationNumber),
  payroll_number: optional(text(40)),
  wage_band: z.enum(Object.keys(WAGE_BANDS)).optional(),
  started_on: optional(date),
  working_days: optional(z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day.').max(7)),
});

export const personChange = newPerson
  .omit({ id: true })
  .extend({
    active: z.boolean(),
    rate_from: optional(date),
    cis_from: optional(date),
    working_days_from: optional(date),
  })
  .partial();

export const newGang = z.object({
  id: id.optional(),
  name,
  supervisor_id: id,
  member_ids: z.array(id).max(LIMITS.gangMembers),
});

export const gangChange = newGang.omit({ id: true }).extend({ seen_member_ids: newGang.shape.member_ids }).partial();
