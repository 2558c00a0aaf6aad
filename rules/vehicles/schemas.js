import * as z from 'zod';
import { date, id, instant, name, note, optional, pence, recordDate, text } from '../basics/fields.js';
import { DOCUMENT_KINDS, NOTICE_DAYS, tidyReg } from './vehicles.js';

const reg = text(20)
  .overwrite(tidyReg)
  .regex(/^[A-Z\d ]+$/, 'Use only letters and numbers, such as AB12 CDE.');

const vehicleFields = z.object({ reg, make_model: name, mot_expiry: optional(date), insurance_expiry: optional(date) });

export const newVehicle = vehicleFields.extend({ id: id.optional() });

export const vehicleChange = vehicleFields.extend({ retired: z.boolean() }).partial();

const bookingFields = z.object({ driver_id: id, job_id: optional(id), starts_at: instant, ends_at: instant });

const endsAfterStart = [
  (booking) => booking.starts_at < booking.ends_at,
  { path: ['ends_at'], error: 'The booking must end after it starts.' },
];

export const newBooking = bookingFields.extend({ id: id.optional() }).refine(...endsAfterStart);

export const bookingChange = bookingFields.refine(...endsAfterStart);

/** `id` is that of the uploaded file. An `expiry` before the one in force counts only with `replaces_expiry`. */
export const newDocument = z
  .object({
    id,
    kind: z.enum(DOCUMENT_KINDS),
    name: optional(name),
    expiry: optional(date),
    replaces_expiry: z.boolean().optional(),
  })
  .refine((document) => document.kind !== 'other' || document.name, {
    path: ['name'],
    error: 'Say what it is, such as Road tax.',
  });

export const maintenanceChange = z.object({
  date: recordDate,
  work: note,
  mileage: optional(z.int().min(0).max(9_999_999)),
  cost_pence: pence,
});

export const newMaintenance = maintenanceChange.extend({ id: id.optional() });

export const noticeSettings = z.object({ days_before: z.array(z.literal(NOTICE_DAYS)).max(NOTICE_DAYS.length) });
