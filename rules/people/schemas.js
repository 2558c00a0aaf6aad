import * as z from 'zod';
import { LIMITS } from '../basics/limits.js';
import { EVERYONE } from '../basics/roles.js';
import { date, email, id, name, optional, pence, phone, text, utr } from '../basics/fields.js';

const CIS_STATUSES = ['none', 'gross', 'registered', 'unregistered'];

const MAX_RATE = 1_000_000;

export const newPerson = z.object({
  id: id.optional(),
  name,
  email: optional(email),
  phone: optional(phone),
  role: z.enum(EVERYONE),
  hourly_rate_pence: optional(pence.max(MAX_RATE, 'An hourly rate cannot be more than £10,000.')),
  cis_status: z.enum(CIS_STATUSES).optional(),
  utr: optional(utr),
  payroll_number: optional(text(40)),
});

export const personChange = newPerson
  .omit({ id: true })
  .extend({ active: z.boolean(), rate_from: optional(date) })
  .partial();

export const newGang = z.object({
  id: id.optional(),
  name,
  supervisor_id: id,
  member_ids: z.array(id).max(LIMITS.gangMembers),
});

export const gangChange = newGang.omit({ id: true }).partial();

export const dayOff = z.object({ date, off: z.boolean() });
