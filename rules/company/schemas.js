import * as z from 'zod';
import { name, optional, time, utr } from '../basics/fields.js';

export const newCompany = z.object({ name, utr: optional(utr), owner_name: optional(name) });

export const companyChange = z
  .object({
    name,
    utr: optional(utr),
    working_days: z.array(z.int().min(1).max(7)).max(7),
    start_time: time,
    activities_enabled: z.boolean(),
  })
  .partial();
