import { randomUUID } from 'node:crypto';
import { addDays, today } from '../../../../rules/basics/time.js';
import { ADMIN, APPROVERS, CONCERNED, IN_CHARGE, OFFICE, STAFF } from './who.js';

let weeks = 0;

// Wednesdays that no other row of the table uses, clear of Christmas and the new year.
const freeWednesday = () => {
  const date = addDays('2060-01-07', 7 * weeks++);
  return /-(12-2|01-0)/.test(date) ? freeWednesday() : date;
};

const request = (date = freeWednesday()) => ({ id: randomUUID(), from: date, to: date, half: 'am', note: 'Dentist' });
const asked = async ({ callers }) => ({ id: (await callers.worker.post('/holiday-requests', request())).id });

const adjustment = ({ colleague }) => ({
  id: randomUUID(),
  user_id: colleague.id,
  date: today(),
  days: 1.5,
  reason: 'Carried over',
});

const inYear = () => ({ query: { date: today() } });

export default {
  'GET /holiday-year': [OFFICE, inYear],
  'PUT /holiday-year': [ADMIN, () => ({ body: { from: today(), allowance_days: 30 } })],
  'GET /users/:id/holiday': [
    CONCERNED,
    ({ callers }) => ({ id: callers.worker.id, query: { date: today(), leaving: true } }),
  ],
  'GET /holiday': [OFFICE, () => ({ query: { date: today(), limit: 5, cursor: '' } })],
  'GET /holiday/export': [OFFICE, inYear],
  'POST /holiday-adjustments': [OFFICE, (firm) => ({ body: adjustment(firm) })],
  'DELETE /holiday-adjustments/:id': [
    OFFICE,
    async (firm) => ({ id: (await firm.admin.post('/holiday-adjustments', adjustment(firm))).id }),
  ],
  'GET /holiday-requests': [STAFF],
  'POST /holiday-requests': [STAFF, () => ({ body: request() })],
  'POST /holiday-requests/:id/withdraw': [
    ['admin'],
    async ({ admin }) => ({ id: (await admin.post('/holiday-requests', request())).id }),
  ],
  'GET /holiday-requests/waiting': [APPROVERS],
  'GET /holiday-requests/:id': [IN_CHARGE, asked],
  'POST /holiday-requests/:id/approve': [IN_CHARGE, asked],
  'POST /holiday-requests/:id/decline': [
    IN_CHARGE,
    async (firm) => ({ ...(await asked(firm)), body: { reason: 'Too many off' } }),
  ],
};
