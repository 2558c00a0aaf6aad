import * as z from 'zod';
import { id, name, optional, time, utr } from '../basics/fields.js';
import { employerReference } from '../basics/taxReferences.js';
import { NATIONS } from '../rota/calendar.js';

export const newCompany = z.object({ id: id.optional(), name, utr: optional(utr), owner_name: optional(name) });

/** The form asks for the owner's name. A request without one names them after their email. */
export const newCompanyForm = newCompany.extend({ owner_name: name });

export const companyChange = z
  .object({
    name,
    utr: optional(utr),
    working_days: z.array(z.int().min(1).max(7)).min(1, 'Tick at least one working day.').max(7),
    start_time: time,
    nation: z.enum(Object.keys(NATIONS)),
    employer_reference: optional(employerReference),
    activities_enabled: z.boolean(),
  })
  .partial();
