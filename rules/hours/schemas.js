import * as z from 'zod';
import {
  date,
  datesInOrder,
  anyInstant,
  id,
  instant,
  latitude,
  longitude,
  name,
  note,
  optional,
  yesOrNo,
} from '../basics/fields.js';
import { daysBetween } from '../basics/time.js';
import { LIMITS } from '../basics/limits.js';
import { ACTIVITIES } from './shifts.js';

export const breakMinutes = z.int().min(0).max(1_000_000);
const dayBreakMinutes = z.int().min(0).max(720);
const activity = z.enum(Object.keys(ACTIVITIES));
const version = z.int().min(1);

export const clockInTap = z
  .object({
    id,
    user_id: optional(id),
    job_id: optional(id),
    activity: optional(activity),
    place_words: optional(name),
    in_at: instant,
    out_at: optional(instant),
    break_minutes: optional(breakMinutes),
    in_lat: optional(latitude),
    in_lng: optional(longitude),
    in_accuracy_m: optional(z.number().min(0).max(40_000_000)),
    note: optional(note),
    reason: optional(note),
    claimed: z.boolean().optional(),
    sent_at: optional(anyInstant),
  })
  .refine((tap) => !(tap.job_id && tap.activity), {
    path: ['activity'],
    error: 'Choose a job or an activity, not both.',
  })
  .refine((tap) => tap.job_id || tap.activity || (tap.out_at && tap.place_words), {
    path: ['job_id'],
    error: 'Choose where the hours were worked.',
  })
  .refine((tap) => !tap.out_at || tap.reason, { path: ['reason'], error: 'Say why this shift was not clocked.' });

export const clockOutTap = z.object({
  out_at: instant,
  out_lat: optional(latitude),
  out_lng: optional(longitude),
  break_minutes: optional(breakMinutes),
  day_break_minutes: optional(dayBreakMinutes),
  note: optional(note),
  claimed: z.boolean().optional(),
  sent_at: optional(anyInstant),
});

export const breakTap = z.object({ break_minutes: dayBreakMinutes, at: optional(instant) });

/** A null or empty note takes the sender's away. */
export const noteTap = z.object({ note: optional(note), at: optional(instant) });

export const entryEdit = z
  .object({
    version,
    reason: note,
    in_at: instant.optional(),
    out_at: instant.optional(),
    break_minutes: breakMinutes.optional(),
    job_id: id.optional(),
    activity: activity.optional(),
  })
  .refine((change) => !(change.job_id && change.activity), {
    path: ['activity'],
    error: 'Choose a job or an activity, not both.',
  });

export const approval = z.object({ version, job_id: optional(id) });
export const reasoned = z.object({ version, reason: note });
export const breakWaiver = reasoned.extend({ waived: z.boolean().default(true) });
export const dayCount = reasoned.extend({ half_days: z.int().min(0).max(4) });
export const question = z.object({ reason: note });
export const dismissal = z.object({ version });
export const bulkApproval = z.object({ entries: z.array(z.object({ id, version })).max(LIMITS.bulkApproval) });

export const clientHoursRange = z
  .object({ from: date, to: date, csv: yesOrNo.optional() })
  .refine(...datesInOrder)
  .refine(({ from, to }) => daysBetween(from, to) < 92, { path: ['to'], error: 'Choose at most three months.' });
