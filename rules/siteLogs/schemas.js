import * as z from 'zod';
import { dateSoFar, id, name, optional, text } from '../basics/fields.js';
import { LIMITS } from '../basics/limits.js';
import { ATTACHMENT_TYPES } from './attachments.js';

const MOST_FILES = LIMITS.photosPerLog + 2;

/** `file_count` is how many attachments will follow. A log with some needs no text. */
export const newSiteLog = z
  .object({
    id,
    job_id: id,
    date: dateSoFar,
    progress: optional(text(LIMITS.progress)),
    file_count: z.int().min(0).max(MOST_FILES).optional(),
  })
  .refine((log) => log.progress || log.file_count, {
    path: ['progress'],
    error: 'Fill this in, or add a photo or a voice note.',
  });

export const logRedirection = z.object({ job_id: id, date: dateSoFar });

const SIGNER_NEEDED = { path: ['signer_name'], error: 'A signature needs the name of the person who signed.' };

/** The editor's form: the log, and the signature that will follow it as an attachment. */
export const signedSiteLog = newSiteLog
  .safeExtend({ signature: z.string().nullable(), signer_name: optional(name) })
  .refine((log) => !log.signature || log.signer_name, SIGNER_NEEDED);

// Multipart fields are all text.
const seconds = z.coerce
  .number()
  .min(0)
  .max(LIMITS.voiceSeconds, 'A voice note can last at most 5 minutes.')
  .overwrite(Math.round);

const hasOneParent = ({ type, site_log_id: logId, vehicle_id: vehicleId }) =>
  type === 'document' ? vehicleId && !logId : logId && !vehicleId;

export const newAttachment = z
  .object({
    id,
    type: z.enum(Object.keys(ATTACHMENT_TYPES)),
    site_log_id: optional(id),
    vehicle_id: optional(id),
    signer_name: optional(name),
    duration_s: optional(seconds),
    file: z
      .instanceof(Uint8Array, { error: 'Send one file, in the field named file.' })
      .meta({ type: 'string', format: 'binary' }),
  })
  .refine(hasOneParent, 'A document belongs to one vehicle, and any other file to one site log.')
  .refine((attachment) => attachment.type !== 'signature' || attachment.signer_name, SIGNER_NEEDED);
