import * as z from 'zod';
import { OFFICE } from '../../../rules/basics/roles.js';
import { newPayRun } from '../../../rules/hours/schemas.js';
import { date, paging, yesOrNo } from '../../../rules/basics/fields.js';
import { route } from '../middleware/route.js';
import { PayRun } from '../models/PayRun.js';
import { downloadPayRun, makePayRun, previewPayRun } from '../services/payroll/payRuns.js';

export default [
  route(
    'GET /pay-runs',
    { who: OFFICE, query: z.object(paging), summary: 'List pay runs, newest first' },
    ({ store, query }) =>
      store(PayRun).page({}, query, { by: ['to', 'created_at'], descending: true, without: ['rows'] }),
  ),
  route(
    'GET /pay-runs/preview',
    { who: OFFICE, query: z.object({ to: date }), summary: 'What a run would take and leave' },
    ({ store, query }) => previewPayRun(store, query.to),
  ),
  route(
    'POST /pay-runs',
    { who: OFFICE, body: newPayRun, changes: ['pay_runs'], summary: 'Make a pay run' },
    ({ store, body }) => makePayRun(store, body),
  ),
  route('GET /pay-runs/:id', { who: OFFICE, summary: 'A pay run' }, ({ store, params }) =>
    store(PayRun).get(params.id),
  ),
  route(
    'GET /pay-runs/:id/export',
    { who: OFFICE, query: z.object({ detail: yesOrNo.optional() }), summary: 'A pay run as CSV' },
    ({ store, params, query }) => downloadPayRun(store, params.id, query),
  ),
];
