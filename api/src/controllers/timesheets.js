import * as z from 'zod';
import { date, datesInOrder, id, optional, paging, yesOrNo } from '../../../rules/basics/fields.js';
import { APPROVERS, EVERYONE, OFFICE } from '../../../rules/basics/roles.js';
import { today } from '../../../rules/basics/time.js';
import { bulkApproval, clientHoursRange } from '../../../rules/hours/schemas.js';
import { route } from '../middleware/route.js';
import { approveEntries } from '../services/hours/approvals.js';
import { loadExceptions } from '../services/hours/exceptions.js';
import { loadWeek } from '../services/hours/personWeek.js';
import { loadBoard } from '../services/hours/board.js';
import { countPending } from '../services/hours/pending.js';
import { loadClientHours } from '../services/jobs/clientHours.js';
import { exportHours } from '../services/payroll/export.js';

const week = optional(date).transform((given) => given ?? today());
const boardQuery = z.object({
  ...paging,
  week,
  tab: z.enum(['all', 'pending', 'rejected', 'approved']).default('pending'),
});
const exportQuery = z.object({ from: date, to: date, detail: yesOrNo.optional() }).refine(...datesInOrder);

export default [
  route(
    'GET /timesheets',
    { who: EVERYONE, query: z.object({ week, user_id: optional(id) }), summary: 'A week’s entries and totals' },
    ({ store, query }) => loadWeek(store, query),
  ),
  route('GET /timesheets/pending', { who: APPROVERS, summary: 'Entries waiting for you, by week' }, ({ store }) =>
    countPending(store),
  ),
  route(
    'GET /timesheets/board',
    { who: APPROVERS, query: boardQuery, summary: 'A week’s entries, by gang' },
    ({ store, query }) => loadBoard(store, query),
  ),
  route(
    'GET /timesheets/exceptions',
    { who: APPROVERS, query: z.object({ week }), summary: 'Flagged entries and days with no hours' },
    ({ store, query }) => loadExceptions(store, query.week),
  ),
  route(
    'POST /timesheets/approve',
    { who: APPROVERS, body: bulkApproval, slow: true, movesPay: true, summary: 'Approve many entries' },
    ({ store, body }) => approveEntries(store, body.entries),
  ),
  route(
    'GET /jobs/:id/client-hours',
    { who: OFFICE, query: clientHoursRange, summary: 'Who was on a job between two dates, with no pay' },
    ({ store, params, query }) => loadClientHours(store, params.id, query),
  ),
  route(
    'GET /timesheets/export',
    { who: EVERYONE, query: exportQuery, summary: 'Approved hours as CSV' },
    ({ store, query }) => exportHours(store, query),
  ),
];
