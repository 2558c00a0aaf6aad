import { randomUUID } from 'node:crypto';
import { addDocument, addVan, inDays, uploadFor } from '../fleet.js';
import { at } from '../hours.js';
import { APPROVERS, OFFICE, SIGNED_IN } from './who.js';

const DATE = '2025-02-03';
const page = { limit: 200, cursor: '' };

const vanFields = () => ({
  reg: randomUUID().slice(0, 8),
  make_model: 'Ford Transit',
  mot_expiry: inDays(20),
  insurance_expiry: inDays(200),
});
const booking = ({ colleague, job }) => ({
  driver_id: colleague.id,
  job_id: job.id,
  starts_at: at('09:00'),
  ends_at: at('17:00'),
});
const service = { date: DATE, work: 'Brakes', mileage: 80_000, cost_pence: 25000 };
const item = () => ({ name: `Harness ${randomUUID()}`, category: 'ppe', size: 'L' });

const newVan = ({ admin }) => addVan(admin, vanFields());
const aVan = (more) => async (firm) => ({ id: (await newVan(firm)).id, ...more });
const book = async (firm) => firm.admin.post(`/vehicles/${(await newVan(firm)).id}/bookings`, booking(firm));
const aBooking = async (firm) => ({ id: (await book(firm)).id });
const aService = (more) => async (firm) => ({
  id: (await firm.admin.post(`/vehicles/${(await newVan(firm)).id}/maintenance`, service)).id,
  ...more,
});
const anItem = async ({ admin }) => ({ id: (await admin.post('/equipment/items', item())).id });
const issue = async (firm) => ({
  id: randomUUID(),
  item_id: (await anItem(firm)).id,
  user_id: firm.subject.id,
  qty: 2,
  size: 'M',
  issued_on: DATE,
});
const anIssue = (more) => async (firm) => ({
  id: (await firm.admin.post('/equipment/issues', await issue(firm))).id,
  ...more,
});

export default {
  'POST /writes/settle': [SIGNED_IN, () => ({ body: { key: randomUUID() } })],
  'GET /vehicles': [APPROVERS, () => ({ query: page })],
  'GET /vehicles/:id': [APPROVERS, aVan()],
  'POST /vehicles': [OFFICE, () => ({ body: { id: randomUUID(), ...vanFields() } })],
  'PATCH /vehicles/:id': [OFFICE, (firm) => aVan({ body: { ...vanFields(), retired: true } })(firm)],
  'GET /expiring-documents': [APPROVERS],

  'GET /vehicles/:id/bookings': [
    APPROVERS,
    async (firm) => ({ id: (await book(firm)).vehicle_id, query: { ...page, from: DATE, to: DATE } }),
  ],
  'POST /vehicles/:id/bookings': [OFFICE, (firm) => aVan({ body: { id: randomUUID(), ...booking(firm) } })(firm)],
  'GET /bookings': [
    OFFICE,
    async (firm) => ({
      query: {
        ...page,
        vehicle_id: (await book(firm)).vehicle_id,
        driver_id: firm.colleague.id,
        after: at('08:00'),
        before: at('18:00'),
      },
    }),
  ],
  'GET /bookings/:id': [OFFICE, aBooking],
  'PUT /bookings/:id': [OFFICE, async (firm) => ({ ...(await aBooking(firm)), body: booking(firm) })],
  'DELETE /bookings/:id': [OFFICE, aBooking],

  'GET /vehicles/:id/documents': [OFFICE, aVan({ query: page })],
  'POST /vehicles/:id/documents': [
    OFFICE,
    async (firm) => {
      const van = await newVan(firm);
      return {
        id: van.id,
        body: { id: (await uploadFor(firm.admin, van)).id, kind: 'other', name: 'Road tax', expiry: DATE },
      };
    },
  ],
  'DELETE /vehicle-documents/:id': [
    OFFICE,
    async (firm) => ({ id: (await addDocument(firm.admin, await newVan(firm), { kind: 'mot' })).id }),
  ],

  'GET /vehicles/:id/maintenance': [OFFICE, aVan({ query: page })],
  'POST /vehicles/:id/maintenance': [OFFICE, (firm) => aVan({ body: { id: randomUUID(), ...service } })(firm)],
  'PUT /maintenance/:id': [OFFICE, aService({ body: service })],
  'DELETE /maintenance/:id': [OFFICE, aService()],

  'GET /notices': [OFFICE],
  'POST /notices/delivered': [
    OFFICE,
    async (firm) => {
      const van = await newVan(firm);
      const notice = (await firm.caller.get('/notices')).find((each) => each.vehicle_id === van.id);
      return { body: { ids: [notice.id], device: randomUUID() } };
    },
  ],
  'GET /notice-settings': [OFFICE],
  'PUT /notice-settings': [OFFICE, () => ({ body: { days_before: [30, 7] } })],

  'GET /equipment/items': [OFFICE, () => ({ query: { ...page, search: 'Harness' } })],
  'POST /equipment/items': [OFFICE, () => ({ body: { id: randomUUID(), ...item() } })],
  'PUT /equipment/items/:id': [OFFICE, async (firm) => ({ ...(await anItem(firm)), body: item() })],
  'DELETE /equipment/items/:id': [OFFICE, anItem],
  'GET /equipment/issues': [
    [...OFFICE, 'worker'],
    async (firm) => {
      await anIssue()(firm);
      return { query: { ...page, search: 'Harness', user_id: firm.subject.id, returned: false } };
    },
  ],
  'POST /equipment/issues': [OFFICE, async (firm) => ({ body: await issue(firm) })],
  'POST /equipment/issues/:id/return': [OFFICE, anIssue({ body: { returned_on: DATE } })],
  'DELETE /equipment/issues/:id/return': [OFFICE, anIssue()],
  'DELETE /equipment/issues/:id': [OFFICE, anIssue()],
};
