import * as z from 'zod';
import { date, datesInOrder, id, note, optional, time } from '../basics/fields.js';
import { daysBetween } from '../basics/time.js';
import { ACTIVITIES } from '../hours/shifts.js';
import { ABSENCE_KINDS, HALVES } from '../rota/absences.js';
import { TASKS } from '../rota/visits.js';

const LONGEST_DAYS = 366;
const MOST_CHANGES = 600;

const visitFields = z.object({
  from: date,
  to: optional(date),
  start_time: optional(time),
  stop_order: optional(z.int().min(1).max(100_000)),
  task: optional(z.enum(TASKS)),
  note: optional(note),
});

export const newAssignment = visitFields.extend({ id: id.optional(), gang_id: id }).refine(...datesInOrder);

/** A change to a running visit applies from `applies_from`, or today. */
export const assignmentChange = visitFields
  .extend({ gang_id: id.optional(), applies_from: optional(date) })
  .refine(...datesInOrder);

const place = { job_id: optional(id), activity: optional(z.enum(Object.keys(ACTIVITIES))) };

const hasOnePlace = [
  (visit) => Boolean(visit.job_id) !== Boolean(visit.activity),
  { path: ['job_id'], error: 'Choose a job, the Yard or Travel.' },
];

export const newVisit = newAssignment.safeExtend(place).refine(...hasOnePlace);

const wholeVisit = visitFields
  .extend({ id, gang_id: id, ...place, part_of_longer: z.boolean().optional() })
  .refine(...hasOnePlace)
  .refine(...datesInOrder);

const visitChange = z
  .object({ before: wholeVisit.nullable(), after: wholeVisit.nullable() })
  .refine(
    ({ before, after }) => (before && after ? before.id === after.id : before || after),
    'A change needs one visit, before or after.',
  );

export const planChanges = z.object({ changes: z.array(visitChange).min(1).max(MOST_CHANGES) });

/** By date, a fingerprint of the day's plan as a phone showed it. */
export const seenPlan = z.object({ days: z.array(z.object({ date, mark: id })).max(2) });

export const withinAYear = [
  ({ from, to }) => !(daysBetween(from, to) >= LONGEST_DAYS),
  { path: ['to'], error: 'Enter at most a year at a time.' },
];

export const halfOfOneDay = [
  ({ half, from, to }) => !half || from === to,
  { path: ['half'], error: 'Only a single day can be a morning or an afternoon.' },
];

export const newLoan = z
  .object({ id: id.optional(), user_id: id, gang_id: id, from: date, to: date })
  .refine(...datesInOrder)
  .refine(...withinAYear);

export const newAbsence = z
  .object({
    id: id.optional(),
    user_id: optional(id),
    gang_id: optional(id),
    kind: z.enum(Object.keys(ABSENCE_KINDS)),
    from: date,
    to: date,
    half: optional(z.enum(Object.keys(HALVES))),
  })
  .refine((absence) => Boolean(absence.user_id) !== Boolean(absence.gang_id), {
    path: ['user_id'],
    error: 'Choose a person or a gang.',
  })
  .refine(...datesInOrder)
  .refine(...withinAYear)
  .refine(...halfOfOneDay);
