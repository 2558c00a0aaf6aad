import * as z from 'zod';
import { LIMITS } from '../basics/limits.js';
import { ACTIVITIES } from './shifts.js';
import { anyInstant, date, id, instant, latitude, longitude, note, optional } from '../basics/fields.js';

const breakMinutes = z.int().min(0).max(1_000_000);
const version = z.int().min(1);

export const clockInTap = z
  .object({
    id,
    user_id: optional(id),
    job_id: optional(id),
    activity: optional(z.enum(Object.keys(ACTIVITIES))),
    in_at: instant,
    out_at: optional(instant),
    break_minutes: optional(breakMinutes),
    in_lat: optional(latitude),
    in_lng: optional(longitude),
    in_accuracy_m: optional(z.number().min(0).max(40_000_000)),
    note: optional(note),
    reason: optional(note),
    sent_at: optional(anyInstant),
  })
  .refine((tap) => !(tap.job_id && tap.activity), {
    path: ['activity'],
    error: 'Choose a job or an activity, not both.',
  })
  .refine((tap) => tap.job_id || tap.activity, { path: ['job_id'], error: 'Choose where the hours were worked.' })
  .refine((tap) => !tap.out_at || tap.reason, { path: ['reason'], error: 'Say why this shift was not clocked.' });

export const clockOutTap = z.object({
  out_at: instant,
  out_lat: optional(latitude),
  out_lng: optional(longitude),
  break_minutes: optional(breakMinutes),
  note: optional(note),
  claimed: z.boolean().optional(),
  sent_at: optional(anyInstant),
});

export const entryEdit = z.object({
  version,
  reason: note,
  in_at: instant.optional(),
  out_at: instant.optional(),
  break_minutes: breakMinutes.optional(),
  job_id: id.optional(),
});

export const approval = z.object({ version, job_id: optional(id) });
export const rejection = z.object({ version, reason: note });
export const dismissal = z.object({ version });
export const bulkApproval = z.object({ entries: z.array(z.object({ id, version })).max(LIMITS.bulkApproval) });
export const newPayRun = z.object({ id, to: date });
