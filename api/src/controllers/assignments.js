import * as z from 'zod';
import { paging } from '../../../rules/basics/fields.js';
import { EVERYONE, OFFICE } from '../../../rules/basics/roles.js';
import { assignmentChange, newAssignment, newVisit } from '../../../rules/planning/schemas.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { dismissFromTray, loadTray } from '../services/planning/tray.js';
import { route } from '../middleware/route.js';
import { bookOnBoard, bookVisit, changeVisit, listVisitsOfJob, removeVisit } from '../services/planning/visits.js';

const amend = ({ store, params, body }) => removeVisit(store, body.id).then(() => bookVisit(store, params.id, body));

const BOOKING = { who: OFFICE, datedFromToday: true, movesPay: { asks: true } };

export default [
  route(
    'GET /jobs/:id/assignments',
    { who: EVERYONE, query: z.object(paging), summary: 'The gangs on a job' },
    ({ store, params, query }) => listVisitsOfJob(store, params.id, query),
  ),
  route(
    'POST /jobs/:id/assignments',
    { ...BOOKING, body: newAssignment, amend, summary: 'Assign a gang' },
    ({ store, params, body, query }) => bookVisit(store, params.id, body, query),
  ),
  route(
    'POST /assignments',
    { ...BOOKING, body: newVisit, summary: 'Book a gang at a job, the Yard or on Travel' },
    ({ store, body }) => bookOnBoard(store, body),
  ),
  route(
    'GET /rota/tray',
    { who: OFFICE, summary: 'Missed visits, scaffolds with no strike booked, and won jobs with no visit' },
    ({ store }) => loadTray(store),
  ),
  route(
    'PUT /assignments/:id',
    { ...BOOKING, body: assignmentChange, summary: 'Change an assignment; a running one from a day on' },
    ({ store, params, body }) => changeVisit(store, params.id, body),
  ),
  route(
    'DELETE /assignments/:id',
    { ...BOOKING, summary: 'Remove an assignment made by mistake' },
    ({ store, params }) => removeVisit(store, params.id),
  ),
  route(
    'POST /assignments/:id/dismiss',
    {
      who: OFFICE,
      changes: [TOPIC.assignments],
      summary: 'Take a missed visit, or a standing scaffold, out of the tray',
    },
    ({ store, params }) => dismissFromTray(store, params.id),
  ),
];
