import * as z from 'zod';
import { date, optional, paging } from '../../../rules/basics/fields.js';
import { EVERYONE, OFFICE } from '../../../rules/basics/roles.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { cisCorrection, cisVoiding, newCisPayment } from '../../../rules/cis/schemas.js';
import { route } from '../middleware/route.js';
import { getPayment, listPayments, recordPayment, replacePayment, voidPayment } from '../services/cis/payments.js';
import { myStatement, summariseMonth, summaryAsCsv } from '../services/cis/summary.js';

const taxMonth = z.object({ date });
const filters = z.object({ ...paging, date: optional(date) });

const amend = ({ store, params, body, earlier }) =>
  replacePayment(store, earlier.id, { reason: 'Changed as it was being saved', ...body, id: undefined }, params.id);

export default [
  route(
    'GET /cis/payments',
    { who: OFFICE, query: filters, summary: 'List CIS payments, or those of one tax month' },
    ({ store, query }) => listPayments(store, query),
  ),
  route('GET /cis/payments/:id', { who: OFFICE, summary: 'A CIS payment' }, ({ store, params }) =>
    getPayment(store, params.id),
  ),
  route(
    'POST /cis/payments',
    { who: OFFICE, body: newCisPayment, amend, changes: [TOPIC.cis], summary: 'Record a CIS payment' },
    ({ store, body }) => recordPayment(store, body),
  ),
  route(
    'POST /cis/payments/:id/void',
    { who: OFFICE, body: cisVoiding, changes: [TOPIC.cis], summary: 'Void a CIS payment' },
    ({ store, params, body }) => voidPayment(store, params.id, body.reason),
  ),
  route(
    'GET /cis/summary',
    { who: OFFICE, query: taxMonth, summary: 'A tax month, by subcontractor' },
    ({ store, query }) => summariseMonth(store, query.date),
  ),
  route(
    'GET /cis/summary/export',
    { who: OFFICE, query: taxMonth, summary: 'A tax month’s summary as CSV' },
    async ({ store, query }) => summaryAsCsv(await summariseMonth(store, query.date)),
  ),
  route(
    'POST /cis/payments/:id/correct',
    { who: OFFICE, body: cisCorrection, amend, summary: 'Void a CIS payment and record another in its place' },
    ({ store, params, body }) => replacePayment(store, params.id, body, params.id),
  ),
  route(
    'GET /cis/statement',
    { who: EVERYONE, query: taxMonth, summary: 'Your own payment and deduction statement' },
    ({ store, query }) => myStatement(store, query.date),
  ),
];
