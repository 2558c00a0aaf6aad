import * as z from 'zod';
import { OFFICE } from '../../../rules/basics/roles.js';
import { costChange, newCost, reportDates } from '../../../rules/jobs/costSchemas.js';
import { paging } from '../../../rules/basics/fields.js';
import { route } from '../middleware/route.js';
import { CostEntry } from '../models/CostEntry.js';
import { getJob } from '../services/jobs/jobs.js';
import { profitOfJob, profitReport } from '../services/jobs/profit.js';

const WRITE = { who: OFFICE, changes: ['costs'] };

const takeCost = (store, id) => store(CostEntry).get(id, { lock: true });

export default [
  route(
    'GET /jobs/:id/costs',
    { who: OFFICE, query: z.object(paging), summary: 'A job’s costs, latest first' },
    async ({ store, params, query }) =>
      store(CostEntry).page({ job_id: (await getJob(store, params.id)).id }, query, { by: ['date'], descending: true }),
  ),
  route('POST /jobs/:id/costs', { ...WRITE, body: newCost, summary: 'Add a cost' }, async ({ store, params, body }) =>
    store(CostEntry).create({ ...body, job_id: (await getJob(store, params.id)).id }),
  ),
  route('PUT /costs/:id', { ...WRITE, body: costChange, summary: 'Correct a cost' }, async ({ store, params, body }) =>
    store(CostEntry).update(await takeCost(store, params.id), body),
  ),
  route('DELETE /costs/:id', { ...WRITE, summary: 'Remove a cost' }, async ({ store, params }) =>
    store(CostEntry).remove(await takeCost(store, params.id)),
  ),
  route(
    'GET /jobs/:id/profitability',
    { who: OFFICE, summary: 'A job’s costs, profit and margin' },
    ({ store, params }) => profitOfJob(store, params.id),
  ),
  route(
    'GET /reports/profitability',
    { who: OFFICE, query: reportDates.safeExtend(paging), summary: 'Jobs by margin, best first' },
    ({ store, query }) => profitReport(store, query),
  ),
];
