import { today } from '../../../rules/basics/time.js';
import { chosen, one, picked } from './steps.js';

const COST = { kind: 'hire', description: 'Hoist', amount_pence: 10_000, date: today() };
const LINE = { description: 'Erect', qty: 1, unit_pence: 50_000 };

const theJob = ({ admin, job }) => one(admin, `/jobs/${job.id}`);
const costs = ({ admin, job }) => admin.get(`/jobs/${job.id}/costs`);
const quotes = ({ admin, job }) => admin.get(`/jobs/${job.id}/quotes`);
const logs = ({ admin, job }) => admin.get(`/site-logs?job_id=${job.id}`);

/** Puts a refused log in the outbox, as a phone would have it. */
const plantRefusedLog = (page, { worker, logId }) =>
  page.evaluate(
    ([userId, id, date]) => {
      const body = { id, job_id: id, date, progress: 'Base lift up' };
      const item = { id: `log ${id}`, kind: 'site_log', lane: 'site logs', path: '/site-logs', body, label: {} };
      const items = [{ ...item, state: 'refused', error: 'That job could not be found.', attempts: 0 }];
      localStorage.setItem(`outbox/${userId}`, JSON.stringify({ format: 1, sent: 0, items, receipts: [] }));
    },
    [worker.id, logId, today()],
  );

export default [
  {
    form: 'Jobs/JobForm',
    use: 'add a job',
    path: () => 'jobs/job-form',
    enter: { Client: 'Acme', 'Site address': 'Elm Road' },
    stored: ({ admin }) => admin.get('/jobs?search=Acme'),
    saved: { site_address: 'Elm Road' },
    change: { enter: { 'Site address': 'Oak Road' }, saved: { site_address: 'Oak Road', ref: 'J-0002' } },
    dates: { 'Start date (optional)': 'start_date' },
  },
  {
    form: 'Jobs/JobForm',
    use: 'edit a job',
    path: ({ job }) => `jobs/job-form?id=${job.id}`,
    enter: { Client: 'Acme' },
    stored: theJob,
    saved: { client_name: 'Acme' },
    change: { enter: { Client: 'Harbour Homes' }, saved: { client_name: 'Harbour Homes' } },
    colleague: {
      other: ({ office, job }) => office.patch(`/jobs/${job.id}`, { agreed_value_pence: 500 }),
      kept: { agreed_value_pence: 500 },
      same: ({ office, job }) => office.patch(`/jobs/${job.id}`, { client_name: 'Theirs' }),
    },
  },
  {
    form: 'Planning/BookSheet',
    use: 'add a job while booking it',
    path: () => 'where?view=week',
    taps: [/^Book a visit: Gang A/, 'New job'],
    enter: { 'Site address': 'Elm Road', Client: 'Acme' },
    save: 'Add and book it',
    stored: ({ admin }) => admin.get('/jobs?search=Acme'),
    saved: { site_address: 'Elm Road' },
    change: { enter: { 'Site address': 'Oak Road' }, saved: { site_address: 'Oak Road', ref: 'J-0002' } },
  },
  {
    form: 'Jobs/StageButtons',
    use: 'move a job back',
    setUp: async ({ admin, job }) => {
      for (const stage of ['quoted', 'won']) await admin.post(`/jobs/${job.id}/stage`, { stage });
    },
    path: ({ job }) => `jobs/job?id=${job.id}`,
    taps: ['Move back'],
    enter: { 'Reason (optional)': 'New price' },
    save: 'Move the job',
    stored: theJob,
    saved: { stage: 'quoted' },
    change: { enter: { 'Back to': chosen('Lead') }, saved: { stage: 'lead' } },
  },
  {
    form: 'Jobs/SitePin',
    use: 'type a pin',
    path: ({ job }) => `jobs/job?id=${job.id}`,
    taps: ['Type coordinates'],
    enter: { 'Latitude, longitude': '53.8, -1.5' },
    save: 'Save pin',
    stored: theJob,
    saved: { site_lat: 53.8 },
    change: { enter: { 'Latitude, longitude': '54, -1.5' }, saved: { site_lat: 54 } },
  },
  {
    form: 'Jobs/QuoteForm',
    use: 'draft a quote',
    path: ({ job }) => `jobs/quote-form?jobId=${job.id}`,
    enter: { Description: 'Erect', 'Unit price': '500' },
    stored: quotes,
    saved: { total_pence: 50_000 },
    change: { enter: { Quantity: '2' }, saved: { total_pence: 100_000, version: 1 } },
  },
  {
    form: 'Jobs/QuoteForm',
    use: 'edit a draft',
    setUp: async ({ admin, job }) => ({ quote: await admin.post(`/jobs/${job.id}/quotes`, { lines: [LINE] }) }),
    path: ({ job, quote }) => `jobs/quote-form?jobId=${job.id}&id=${quote.id}`,
    enter: { Quantity: '2' },
    stored: quotes,
    saved: { total_pence: 100_000 },
    change: { enter: { Quantity: '3' }, saved: { total_pence: 150_000 } },
    colleague: { same: ({ office, quote }) => office.put(`/quotes/${quote.id}`, { lines: [LINE, LINE, LINE] }) },
  },
  {
    form: 'Jobs/CostForm',
    use: 'add a cost',
    path: ({ job }) => `jobs/cost-form?jobId=${job.id}`,
    enter: { Description: 'Hoist', Amount: '100' },
    stored: costs,
    saved: { amount_pence: 10_000 },
    change: { enter: { Amount: '120' }, saved: { amount_pence: 12_000 } },
    dates: { Date: 'date' },
  },
  {
    form: 'Jobs/CostForm',
    use: 'edit a cost',
    setUp: async ({ admin, job }) => ({ cost: await admin.post(`/jobs/${job.id}/costs`, COST) }),
    path: ({ job, cost }) => `jobs/cost-form?jobId=${job.id}&id=${cost.id}`,
    enter: { Amount: '110' },
    stored: costs,
    saved: { amount_pence: 11_000 },
    change: { enter: { Amount: '100' }, saved: { amount_pence: 10_000 } },
    colleague: {
      other: ({ office, cost }) => office.put(`/costs/${cost.id}`, { ...COST, description: 'Crane' }),
      kept: { description: 'Crane' },
      same: ({ office, cost }) => office.put(`/costs/${cost.id}`, { ...COST, description: 'Crane', amount_pence: 1 }),
    },
  },
  {
    form: 'Jobs/ReportDates',
    use: 'choose a report’s dates',
    storesNothing: 'It is a filter',
    path: () => 'menu/reports',
    taps: [chosen('Choose dates')],
    dates: { 'First day': null, 'Last day': null },
  },
  {
    form: 'SiteLogs/SiteLogEditor',
    use: 'write a site log',
    who: 'worker',
    queued: true,
    path: ({ job }) => `jobs/site-log-editor?jobId=${job.id}`,
    enter: { Progress: 'Base lift up' },
    stored: logs,
    saved: { progress: 'Base lift up' },
    dates: { Date: 'date' },
  },
  {
    form: 'Jobs/RefusedLog',
    use: 'send a refused log to another job',
    who: 'worker',
    queued: true,
    setUp: () => ({ logId: crypto.randomUUID() }),
    path: ({ logId }) => `jobs/refused-log?id=${logId}`,
    taps: [(page, firm) => plantRefusedLog(page, firm).then(() => page.reload())],
    enter: { 'Send it to': picked('Mill Lane') },
    save: 'Send the log',
    stored: logs,
    saved: { progress: 'Base lift up' },
    dates: { Date: 'date' },
  },
];
