import * as z from 'zod';
import { paging } from '../../../rules/basics/fields.js';
import { EVERYONE, OFFICE } from '../../../rules/basics/roles.js';
import { assignmentChange, newAssignment } from '../../../rules/planning/schemas.js';
import { route } from '../middleware/route.js';
import { bookVisit, changeVisit, listVisitsOfJob, removeVisit } from '../services/planning/visits.js';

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
    ({ store, params, body }) => bookVisit(store, params.id, body),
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
];
