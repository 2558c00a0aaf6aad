import { randomUUID } from 'node:crypto';
import { addDays, today } from '../../../../rules/basics/time.js';
import { USUAL_SAGE_NUMBERS } from '../../../../rules/payroll/sage.js';
import { ADMIN, APPROVERS, IN_CHARGE, OFFICE, STAFF } from './who.js';

let weeks = 0;
// Tuesdays that are never bank holidays, and that no other row of the table uses.
const freeTuesday = () => addDays('2010-01-05', 7 * weeks++);

const made = async (admin, path, body) => ({ id: (await admin.post(path, body)).id });

const payRun = async ({ admin, colleague, job }) => {
  const date = addDays('2020-01-06', weeks++ % 300);
  await admin.post('/extras', {
    user_id: colleague.id,
    date,
    description: 'Lodging',
    amount_pence: 4500,
    job_id: job.id,
  });
  return { id: randomUUID(), to: date };
};
const madeRun = async (firm) => made(firm.admin, '/pay-runs', await payRun(firm));

const oneDay = (date = addDays('2040-01-03', 7 * weeks++)) => ({ from: date, to: date });
const loan = async ({ admin, colleague }) => {
  const gangs = await admin.get('/gangs');
  return {
    id: randomUUID(),
    user_id: colleague.id,
    gang_id: gangs.find(({ name }) => name === 'Gang B').id,
    ...oneDay(),
  };
};
const visit = async ({ admin, gang }) => ({
  ...{ id: randomUUID(), gang_id: gang.id, ...oneDay() },
  job_id: (await made(admin, '/jobs', { client_name: 'Harbour Homes', site_address: 'Park View' })).id,
});
const absence = ({ colleague }) => ({
  id: randomUUID(),
  user_id: colleague.id,
  gang_id: null,
  kind: 'sick',
  half: 'am',
  ...oneDay(),
});
const extra = ({ job }) => ({
  id: randomUUID(),
  date: freeTuesday(),
  description: 'Lodging',
  amount_pence: 4500,
  job_id: job.id,
});

const price = ({ job, gang, colleague }) => ({
  ...{ id: randomUUID(), job_id: job.id, gang_id: gang.id, ...oneDay(freeTuesday()), description: 'Erect' },
  amount_pence: 50_000,
  shares: [{ user_id: colleague.id, amount_pence: 50_000 }],
});
const sub = ({ colleague }) => ({ id: randomUUID(), user_id: colleague.id, date: freeTuesday(), amount_pence: 1 });

const dayToCount = async ({ admin, gang, job }) => {
  const person = await admin.post('/users', { name: 'Dan Days', role: 'worker', day_rate_pence: 18_000 });
  const date = addDays(today(), -1);
  await admin.post('/loans', { user_id: person.id, gang_id: gang.id, ...oneDay(date) });
  const shift = { in_at: `${date}T08:00:00Z`, out_at: `${date}T16:00:00Z`, reason: 'No phone' };
  const entry = await admin.post('/clock-entries', { id: randomUUID(), user_id: person.id, job_id: job.id, ...shift });
  return { id: entry.id, body: { version: entry.version, half_days: 3, reason: 'A long day' } };
};

const band = { after_minutes: 480, pct: 150 };
const rules = () => ({
  from: '2090-01-02',
  days: { mon: [band] },
  week: band,
  standard_break: { after_minutes: 360, minutes: 30 },
  early_minutes: 0,
  nights: { from: '18:00', pct: 150 },
  paid_off: ['holiday'],
  normal_minutes: { mon: 480 },
});
const terms = [{ from: null, basis: 'hour', rate_pence: 1900, overtime: true }];

export default {
  'GET /rota': [APPROVERS, () => ({ query: { week: today() } })],
  'POST /rota/changes': [
    OFFICE,
    async (firm) => ({ body: { changes: [{ before: null, after: { ...(await visit(firm)), task: 'erect' } }] } }),
  ],
  'GET /rota/tray': [OFFICE],
  'POST /assignments': [OFFICE, async (firm) => ({ body: await visit(firm) })],
  'POST /assignments/:id/dismiss': [OFFICE, async (firm) => made(firm.admin, '/assignments', await visit(firm))],
  'PUT /me/seen-plan': [STAFF, () => ({ body: { days: [{ date: today(), mark: randomUUID() }] } })],
  'GET /jobs/:id/client-hours': [OFFICE, ({ job }) => ({ id: job.id, query: oneDay(today()) })],
  'POST /loans': [IN_CHARGE, async (firm) => ({ body: await loan(firm) })],
  'DELETE /loans/:id': [APPROVERS, async (firm) => made(firm.admin, '/loans', await loan(firm))],
  'POST /absences': [IN_CHARGE, (firm) => ({ body: absence(firm) })],
  'DELETE /absences/:id': [IN_CHARGE, (firm) => made(firm.admin, '/absences', absence(firm))],

  'GET /pay-rules': [OFFICE],
  'PUT /pay-rules': [ADMIN, () => ({ body: rules() })],
  'DELETE /pay-rules/:id': [ADMIN, async ({ admin }) => ({ id: (await admin.put('/pay-rules', rules())).id })],
  'PUT /users/:id/terms': [
    ADMIN,
    async ({ admin }) => ({
      ...(await made(admin, '/users', { name: 'Nat New', role: 'worker' })),
      body: { terms, seen: [] },
    }),
  ],
  'GET /bank-holidays': [OFFICE, () => ({ query: { year: 2027 } })],
  'PUT /bank-holidays': [ADMIN, () => ({ body: { date: '2090-08-16', name: 'Trades day' } })],
  'POST /extras': [OFFICE, (firm) => ({ body: { ...extra(firm), user_id: firm.colleague.id } })],
  'POST /extras/several': [OFFICE, (firm) => ({ body: { ...extra(firm), user_ids: [firm.colleague.id] } })],
  'DELETE /extras/:id': [OFFICE, (firm) => made(firm.admin, '/extras', { ...extra(firm), user_id: firm.colleague.id })],

  'GET /prices/draft': [
    OFFICE,
    ({ job, gang }) => ({ query: { job_id: job.id, gang_id: gang.id, ...oneDay(freeTuesday()) } }),
  ],
  'POST /prices': [OFFICE, (firm) => ({ body: price(firm) })],
  'DELETE /prices/:id': [OFFICE, (firm) => made(firm.admin, '/prices', price(firm))],
  'POST /subs': [OFFICE, (firm) => ({ body: sub(firm) })],
  'DELETE /subs/:id': [OFFICE, (firm) => made(firm.admin, '/subs', sub(firm))],
  'PUT /minimum-wages': [ADMIN, () => ({ body: { year: 2090, adult: 1500, young: 1200, apprentice: 900 } })],
  'POST /clock-entries/:id/day-count': [IN_CHARGE, dayToCount],

  'GET /pay-runs/to-record': [OFFICE],
  'GET /pay-runs': [OFFICE, () => ({ query: { limit: 200, cursor: '' } })],
  'GET /pay-runs/preview': [OFFICE, () => ({ query: { to: '2025-01-01' } })],
  'POST /pay-runs': [OFFICE, async (firm) => ({ body: await payRun(firm) })],
  'GET /pay-runs/:id': [OFFICE, madeRun],
  'GET /pay-runs/:id/export': [
    OFFICE,
    async (firm) => ({ ...(await madeRun(firm)), query: { detail: true, group: 'cis' } }),
  ],
  'GET /pay-runs/:id/package': [OFFICE, async (firm) => ({ ...(await madeRun(firm)), query: { layout: 'sage' } })],
  'PUT /payroll-package': [OFFICE, () => ({ body: { payroll_package: 'sage', sage_numbers: USUAL_SAGE_NUMBERS } })],
  'POST /pay-runs/:id/cis-payments': [
    OFFICE,
    async (firm) => ({
      ...(await madeRun(firm)),
      body: { paid_on: '2025-01-10', rows: [{ user_id: firm.colleague.id, gross_pence: 5000, materials_pence: 100 }] },
    }),
  ],
  'POST /cis/payments/:id/correct': [
    OFFICE,
    async ({ admin, colleague, job }) => {
      const payment = { user_id: colleague.id, job_id: job.id, paid_on: '2025-01-10', gross_pence: 5000 };
      return {
        ...(await made(admin, '/cis/payments', payment)),
        body: { ...payment, id: randomUUID(), reason: 'Wrong date', use_present_rate: false },
      };
    },
  ],
  'GET /cis/statement': [STAFF, () => ({ query: { date: '2025-01-10' } })],
};
