import * as z from 'zod';
import { email, id, name, optional, text, time, utr } from './fields.js';

export const codeRequest = z.object({ email });

export const codeAnswer = z.object({
  email,
  code: text(20)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Type the six digits from the email.'),
});

export const companyChoice = z.object({ company_id: id.nullable() });

export const newCompany = z.object({ name, utr: optional(utr), owner_name: optional(name) });

export const companyChange = z
  .object({ name, utr: optional(utr), working_days: z.array(z.int().min(1).max(7)).max(7), start_time: time, activities_enabled: z.boolean() })
  .partial();
