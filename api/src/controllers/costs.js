import * as z from 'zod';
import { paging } from '../../../rules/basics/fields.js';
import { OFFICE } from '../../../rules/basics/roles.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { costChange, newCost, reportDates } from '../../../rules/jobs/costSchemas.js';
import { route } from '../middleware/route.js';
import { addCost, changeCost, listCosts, removeCost } from '../services/jobs/costs.js';
import { profitOfJob, profitReport } from '../services/jobs/profit.js';

const WRITE = { who: OFFICE, changes: [TOPIC.costs] };

const amend = ({ store, body }) => changeCost(store, body.id, body);

export default [
  route(
    'GET /jobs/:id/costs',
    { who: OFFICE, query: z.object(paging), summary: 'A job’s costs, latest first' },
    ({ store, params, query }) => listCosts(store, params.id, query),
  ),
  route('POST /jobs/:id/costs', { ...WRITE, body: newCost, amend, summary: 'Add a cost' }, ({ store, params, body }) =>
    addCost(store, params.id, body),
  ),
  route('PUT /costs/:id', { ...WRITE, body: costChange, summary: 'Correct a cost' }, ({ store, params, body }) =>
    changeCost(store, params.id, body),
  ),
  route('DELETE /costs/:id', { ...WRITE, summary: 'Remove a cost' }, ({ store, params }) =>
    removeCost(store, params.id),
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
