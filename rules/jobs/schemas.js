import * as z from 'zod';
import { date, id, latitude, longitude, name, note, optional, pence, text } from '../basics/fields.js';
import { STAGES } from './jobs.js';

const pin = { site_lat: optional(latitude), site_lng: optional(longitude) };

const wholePin = [
  (job) => (typeof job.site_lat === 'number') === (typeof job.site_lng === 'number'),
  { path: ['site_lat'], error: 'A site pin needs both a latitude and a longitude.' },
];

const jobFields = z.object({
  client_name: name,
  site_address: text(500),
  ref: optional(text(40)),
  agreed_value_pence: optional(pence),
  start_date: optional(date),
  ...pin,
});

export const newJob = jobFields.extend({ id: id.optional() }).refine(...wholePin);

export const jobChange = jobFields.partial().refine(...wholePin);

export const stageMove = z.object({
  id: id.optional(),
  stage: z.enum(STAGES),
  from: z.enum(STAGES).optional(),
  reason: optional(note),
});

export const sitePin = z.object({ site_lat: latitude.nullable(), site_lng: longitude.nullable() }).refine(...wholePin);
