import * as z from 'zod';
import { date, id, optional, paging, yesOrNo } from '../../../rules/basics/fields.js';
import { ADMIN, APPROVERS, EVERYONE } from '../../../rules/basics/roles.js';
import {
  answer,
  approve,
  countDay,
  dismiss,
  query,
  reject,
  waiveBreak,
  withdraw,
} from '../../../rules/hours/decisions.js';
import { edit } from '../../../rules/hours/edit.js';
import {
  approval,
  breakTap,
  breakWaiver,
  clockInTap,
  clockOutTap,
  dayCount,
  dismissal,
  entryEdit,
  noteTap,
  question,
  reasoned,
} from '../../../rules/hours/schemas.js';
import { STATUSES } from '../../../rules/hours/shifts.js';
import { route } from '../middleware/route.js';
import { decideEntry } from '../services/hours/approvals.js';
import { takeBreak, takeClockIn, takeClockOut, takeNote } from '../services/hours/clocking.js';
import { loadClockPlan } from '../services/hours/clockPlan.js';
import { getEntryWithOverlaps, listEntries } from '../services/hours/entries.js';

const filters = z.object({
  ...paging,
  user_id: optional(id),
  job_id: optional(id),
  gang_id: optional(id),
  status: optional(z.enum(STATUSES)),
  from: optional(date),
  to: optional(date),
});

const TAP = { who: EVERYONE, leavers: true, replay: 'natural' };

const forEntry =
  (change) =>
  ({ store, params, body }) =>
    change(store, params.id, body);

const decision = (signature, rule, options) =>
  route(signature, { ...options, movesPay: true }, ({ store, params, body }) =>
    decideEntry(store, params.id, body, rule),
  );

export default [
  route(
    'POST /clock-entries',
    { ...TAP, body: clockInTap, summary: 'Clock in; with out_at and reason, a missed shift' },
    ({ store, body }) => takeClockIn(store, body),
  ),
  route(
    'POST /clock-entries/:id/clock-out',
    { ...TAP, body: clockOutTap, summary: 'Clock out' },
    forEntry(takeClockOut),
  ),
  route(
    'POST /clock-entries/:id/break',
    { ...TAP, body: breakTap, summary: 'Choose a shift’s unpaid break' },
    forEntry(takeBreak),
  ),
  route(
    'POST /clock-entries/:id/note',
    { ...TAP, body: noteTap, summary: 'Write your note on a shift' },
    forEntry(takeNote),
  ),
  route('GET /clock-entries', { who: EVERYONE, query: filters, summary: 'List entries, newest first' }, (call) =>
    listEntries(call.store, call.query),
  ),
  route(
    'GET /clock-entries/:id',
    { who: EVERYONE, summary: 'An entry, with those that it overlaps' },
    forEntry(getEntryWithOverlaps),
  ),
  decision('PATCH /clock-entries/:id', edit, {
    who: EVERYONE,
    body: entryEdit,
    summary: 'Edit an entry, or correct your own rejected one',
  }),
  decision('POST /clock-entries/:id/approve', approve, { who: APPROVERS, body: approval, summary: 'Approve an entry' }),
  decision('POST /clock-entries/:id/reject', reject, { who: APPROVERS, body: reasoned, summary: 'Reject an entry' }),
  decision('POST /clock-entries/:id/dismiss', dismiss, {
    who: EVERYONE,
    body: dismissal,
    summary: 'Set aside a rejection or a late tap',
  }),
  decision('POST /clock-entries/:id/withdraw', withdraw, {
    who: ADMIN,
    body: reasoned,
    summary: 'Take back an approval',
  }),
  decision('POST /clock-entries/:id/waive-break', waiveBreak, {
    who: APPROVERS,
    body: breakWaiver,
    summary: 'Waive the standard break on an entry’s day',
  }),
  decision('POST /clock-entries/:id/day-count', countDay, {
    who: APPROVERS,
    body: dayCount,
    summary: 'Count an entry’s day as 0 to 2 days at the day rate',
  }),
  decision('POST /clock-entries/:id/query', query, {
    who: EVERYONE,
    body: question,
    summary: 'Ask about one of your own entries',
  }),
  decision('POST /clock-entries/:id/answer', answer, {
    who: APPROVERS,
    body: reasoned,
    summary: 'Answer a worker’s query',
  }),
  route(
    'GET /clock-plan',
    {
      who: EVERYONE,
      query: z.object({ whole_company: yesOrNo.optional() }),
      summary: 'What a phone needs to clock for a week offline',
    },
    (call) => loadClockPlan(call.store, { wholeCompany: call.query.whole_company }),
  ),
];
