import { randomUUID } from 'node:crypto';
import { jpeg, uploadOf } from '../uploads.js';
import { IN_CHARGE, OFFICE, ON_THE_JOB, STAFF } from './who.js';

const DATE = '2025-02-03';
const page = { limit: 200, cursor: '' };
const pin = { site_lat: 53.8, site_lng: -1.55 };

const jobFields = () => ({
  client_name: 'Harbour Homes',
  site_address: 'Spare Street',
  ref: randomUUID().slice(0, 8),
  agreed_value_pence: 500_000,
  start_date: DATE,
  ...pin,
});
const assignment = { from: DATE, to: DATE, start_time: '08:00', stop_order: 2 };
const quote = { lines: [{ description: 'Erect', qty: 2.5, unit_pence: 15000 }] };
const cost = { kind: 'hire', description: 'Hoist', amount_pence: 10000, date: DATE };
const siteLog = ({ job }) => ({ id: randomUUID(), job_id: job.id, date: DATE, progress: 'Second lift up' });
const payment = ({ colleague, job }) => ({
  id: randomUUID(),
  user_id: colleague.id,
  job_id: job.id,
  paid_on: DATE,
  gross_pence: 9000,
  materials_pence: 100,
});

const theJob = (more) => (firm) => ({ id: firm.job.id, ...more });
const spareJob = (more) => async (firm) => ({ id: (await firm.addJob('Spare Street')).id, ...more });

/** A request about a new record of `kind` on a spare job. */
const spare = (kind, values, more) => async (firm) => {
  const job = await firm.addJob('Spare Street');
  return { id: (await firm.admin.post(`/jobs/${job.id}/${kind}`, { gang_id: firm.gang.id, ...values })).id, ...more };
};

const madePayment = (more) => async (firm) => ({
  id: (await firm.admin.post('/cis/payments', payment(firm))).id,
  ...more,
});

export default {
  'GET /jobs': [STAFF, () => ({ query: { ...page, stage: 'lead', search: 'Mill', archived: false } })],
  'GET /jobs-in-hand': [STAFF],
  'GET /jobs/:id': [ON_THE_JOB, theJob()],
  'POST /jobs': [OFFICE, () => ({ body: { id: randomUUID(), ...jobFields() } })],
  'PATCH /jobs/:id': [OFFICE, (firm) => spareJob({ body: jobFields() })(firm)],
  'PUT /jobs/:id/pin': [IN_CHARGE, theJob({ body: pin })],
  'POST /jobs/:id/stage': [OFFICE, spareJob({ body: { stage: 'quoted', from: 'lead', reason: 'Priced by phone' } })],
  'DELETE /jobs/:id': [OFFICE, spareJob()],
  'POST /jobs/:id/restore': [OFFICE, spareJob()],

  'GET /jobs/:id/assignments': [ON_THE_JOB, theJob({ query: page })],
  'POST /jobs/:id/assignments': [
    OFFICE,
    (firm) => spareJob({ body: { id: randomUUID(), gang_id: firm.gang.id, ...assignment } })(firm),
  ],
  'PUT /assignments/:id': [
    OFFICE,
    (firm) => spare('assignments', assignment, { body: { ...assignment, gang_id: firm.gang.id } })(firm),
  ],
  'DELETE /assignments/:id': [OFFICE, spare('assignments', assignment)],

  'GET /jobs/:id/quotes': [OFFICE, theJob({ query: page })],
  'POST /jobs/:id/quotes': [OFFICE, (firm) => spareJob({ body: { id: randomUUID(), ...quote } })(firm)],
  'PUT /quotes/:id': [OFFICE, spare('quotes', quote, { body: quote })],
  'POST /quotes/:id/status': [OFFICE, spare('quotes', quote, { body: { status: 'accepted', total_pence: 37500 } })],

  'GET /jobs/:id/costs': [OFFICE, theJob({ query: page })],
  'POST /jobs/:id/costs': [OFFICE, ({ job }) => ({ id: job.id, body: { id: randomUUID(), ...cost } })],
  'PUT /costs/:id': [OFFICE, spare('costs', cost, { body: cost })],
  'DELETE /costs/:id': [OFFICE, spare('costs', cost)],
  'GET /jobs/:id/profitability': [OFFICE, theJob()],
  'GET /reports/profitability': [OFFICE, () => ({ query: { ...page, from: DATE, to: DATE } })],

  'GET /site-logs': [ON_THE_JOB, ({ job }) => ({ query: { ...page, job_id: job.id } })],
  'POST /site-logs': [ON_THE_JOB, (firm) => ({ body: siteLog(firm) })],
  'POST /attachments': [
    ON_THE_JOB,
    async (firm) => {
      const log = await firm.caller.post('/site-logs', siteLog(firm));
      return {
        body: { id: randomUUID(), type: 'photo', site_log_id: log.id, vehicle_id: '', signer_name: '', duration_s: '' },
        file: jpeg(),
      };
    },
  ],
  'GET /attachments/:id': [
    ON_THE_JOB,
    async (firm) => {
      const log = await firm.colleague.post('/site-logs', siteLog(firm));
      return {
        id: (await firm.colleague.post('/attachments', uploadOf(jpeg(), { type: 'photo', site_log_id: log.id }))).id,
      };
    },
  ],

  'GET /cis/payments': [OFFICE, () => ({ query: { ...page, date: DATE } })],
  'GET /cis/payments/:id': [OFFICE, madePayment()],
  'POST /cis/payments': [OFFICE, (firm) => ({ body: payment(firm) })],
  'POST /cis/payments/:id/void': [OFFICE, madePayment({ body: { reason: 'Entered twice' } })],
  'GET /cis/summary': [OFFICE, () => ({ query: { date: DATE } })],
  'GET /cis/summary/export': [OFFICE, () => ({ query: { date: DATE } })],
};
