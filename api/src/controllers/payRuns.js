import * as z from 'zod';
import { date, paging } from '../../../rules/basics/fields.js';
import { OFFICE } from '../../../rules/basics/roles.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { newPayRun, packageChoice, packageQuery, runCisPayments, runFile } from '../../../rules/payroll/schemas.js';
import { route } from '../middleware/route.js';
import { changeCompany } from '../services/company/companies.js';
import {
  describePackageOfRun,
  downloadPayRun,
  getPayRun,
  listPayRuns,
  makePayRun,
} from '../services/payroll/payRuns.js';
import { previewPayRun } from '../services/payroll/preview.js';
import { recordCisOfRun, runsToRecord } from '../services/payroll/runCis.js';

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
    'GET /pay-runs/to-record',
    { who: OFFICE, summary: 'Recent runs with subcontractors still to record' },
    ({ store }) => runsToRecord(store),
  ),
  route(
    'POST /pay-runs',
    { who: OFFICE, body: newPayRun, changes: [TOPIC.payRuns], movesPay: { isRun: true }, summary: 'Make a pay run' },
    ({ store, body }) => makePayRun(store, body),
  ),
  route('GET /pay-runs/:id', { who: OFFICE, summary: 'A pay run' }, ({ store, params }) => getPayRun(store, params.id)),
  route(
    'GET /pay-runs/:id/export',
    { who: OFFICE, query: runFile, summary: 'A pay run as CSV' },
    ({ store, params, query }) => downloadPayRun(store, params.id, query),
  ),
  route(
    'GET /pay-runs/:id/package',
    { who: OFFICE, query: packageQuery, summary: 'What a payroll package will make of a run’s file' },
    ({ store, params, query }) => describePackageOfRun(store, params.id, query.layout),
  ),
  route(
    'PUT /payroll-package',
    { who: OFFICE, body: packageChoice, summary: 'Remember the firm’s payroll package' },
    ({ store, body }) => changeCompany(store, body),
  ),
  route(
    'POST /pay-runs/:id/cis-payments',
    {
      who: OFFICE,
      body: runCisPayments,
      changes: [TOPIC.cis],
      movesPay: true,
      summary: 'Record a run’s subcontractor pay under CIS',
    },
    ({ store, params, body }) => recordCisOfRun(store, params.id, body),
  ),
];
