import * as z from 'zod';
import { date, id, optional, paging, yesOrNo } from '../../../rules/basics/fields.js';
import { ADMIN, APPROVERS, EVERYONE } from '../../../rules/basics/roles.js';
import {
  approval,
  breakTap,
  breakWaiver,
  clockInTap,
  clockOutTap,
  dismissal,
  entryEdit,
  noteTap,
  question,
  reasoned,
} from '../../../rules/hours/schemas.js';
import { STATUSES } from '../../../rules/hours/shifts.js';
import { route } from '../middleware/route.js';
import {
  answerEntry,
  approveEntry,
  dismissEntry,
  editEntry,
  previewEdit,
  queryEntry,
  rejectEntry,
  waiveBreakOn,
  withdrawEntry,
} from '../services/hours/approvals.js';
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
  route(
    'GET /clock-entries',
    { who: EVERYONE, query: filters, summary: 'List entries, newest first' },
    ({ store, query }) => listEntries(store, query),
  ),
  route(
    'GET /clock-entries/:id',
    { who: EVERYONE, summary: 'An entry, with those that it overlaps' },
    forEntry(getEntryWithOverlaps),
  ),
  route(
    'PATCH /clock-entries/:id',
    { who: EVERYONE, body: entryEdit, summary: 'Edit an entry, or correct your own rejected one' },
    forEntry(editEntry),
  ),
  route(
    'POST /clock-entries/:id/approve',
    { who: APPROVERS, body: approval, summary: 'Approve an entry' },
    forEntry(approveEntry),
  ),
  route(
    'POST /clock-entries/:id/reject',
    { who: APPROVERS, body: reasoned, summary: 'Reject an entry' },
    forEntry(rejectEntry),
  ),
  route(
    'POST /clock-entries/:id/dismiss',
    { who: EVERYONE, body: dismissal, summary: 'Set aside a rejection or a late tap' },
    forEntry(dismissEntry),
  ),
  route(
    'POST /clock-entries/:id/preview',
    { who: ADMIN, body: entryEdit, replay: 'never', summary: 'What an edit would make of an entry' },
    forEntry(previewEdit),
  ),
  route(
    'POST /clock-entries/:id/withdraw',
    { who: ADMIN, body: reasoned, summary: 'Take back an approval' },
    forEntry(withdrawEntry),
  ),
  route(
    'POST /clock-entries/:id/waive-break',
    { who: APPROVERS, body: breakWaiver, summary: 'Waive the standard break on an entry’s day' },
    forEntry(waiveBreakOn),
  ),
  route(
    'POST /clock-entries/:id/query',
    { who: EVERYONE, body: question, summary: 'Ask about one of your own entries' },
    forEntry(queryEntry),
  ),
  route(
    'POST /clock-entries/:id/answer',
    { who: APPROVERS, body: reasoned, summary: 'Answer a worker’s query' },
    forEntry(answerEntry),
  ),
  route(
    'GET /clock-plan',
    {
      who: EVERYONE,
      query: z.object({ whole_company: yesOrNo.optional() }),
      summary: 'What a phone needs to clock for a week offline',
    },
    ({ store, query }) => loadClockPlan(store, { wholeCompany: query.whole_company }),
  ),
];
