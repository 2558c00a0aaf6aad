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

const band = { after_minutes: 480, pct: 150 };
const rules = () => ({
  from: '2090-01-02',
  days: { mon: [band] },
  week: band,
  standard_break: { after_minutes: 360, minutes: 30 },
  early_minutes: 0,
});
const terms = [{ from: null, basis: 'hour', rate_pence: 1900, overtime: true }];

export default {
  'GET /rota': [APPROVERS, () => ({ query: { week: today() } })],
  'POST /rota/changes': [
    OFFICE,
    async ({ admin, gang }) => ({
      body: {
        changes: [
          {
            before: null,
            after: {
              id: randomUUID(),
              gang_id: gang.id,
              job_id: (await made(admin, '/jobs', { client_name: 'Harbour Homes', site_address: 'Park View' })).id,
              task: 'erect',
              ...oneDay(),
            },
          },
        ],
      },
    }),
  ],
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
