import * as z from 'zod';
import { date, paging, yesOrNo } from '../../../rules/basics/fields.js';
import { OFFICE } from '../../../rules/basics/roles.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { newPayRun } from '../../../rules/hours/schemas.js';
import { route } from '../middleware/route.js';
import { downloadPayRun, getPayRun, listPayRuns, makePayRun, previewPayRun } from '../services/payroll/payRuns.js';

export default [
  route(
    'GET /pay-runs',
    { who: OFFICE, query: z.object(paging), summary: 'List pay runs, newest first' },
    ({ store, query }) => listPayRuns(store, query),
  ),
  route(
    'GET /pay-runs/preview',
    { who: OFFICE, query: z.object({ to: date }), summary: 'What a run would take and leave' },
    ({ store, query }) => previewPayRun(store, query.to),
  ),
  route(
    'POST /pay-runs',
    { who: OFFICE, body: newPayRun, changes: [TOPIC.payRuns], summary: 'Make a pay run' },
    ({ store, body }) => makePayRun(store, body),
  ),
  route('GET /pay-runs/:id', { who: OFFICE, summary: 'A pay run' }, ({ store, params }) => getPayRun(store, params.id)),
  route(
    'GET /pay-runs/:id/export',
    { who: OFFICE, query: z.object({ detail: yesOrNo.optional() }), summary: 'A pay run as CSV' },
    ({ store, params, query }) => downloadPayRun(store, params.id, query),
  ),
];
