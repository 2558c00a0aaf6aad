import * as z from 'zod';
import { confirming, paging } from '../../../rules/basics/fields.js';
import { EVERYONE, OFFICE } from '../../../rules/basics/roles.js';
import { assignmentChange, newAssignment } from '../../../rules/planning/schemas.js';
import { route } from '../middleware/route.js';
import { bookVisit, changeVisit, listVisitsOfJob, removeVisit } from '../services/planning/visits.js';

const amend = ({ store, params, body }) => removeVisit(store, body.id).then(() => bookVisit(store, params.id, body));

export default [
  route(
    'GET /jobs/:id/assignments',
    { who: EVERYONE, query: z.object(paging), summary: 'The gangs on a job' },
    ({ store, params, query }) => listVisitsOfJob(store, params.id, query),
  ),
  route(
    'POST /jobs/:id/assignments',
    { who: OFFICE, query: confirming, body: newAssignment, amend, datedFromToday: true, summary: 'Assign a gang' },
    ({ store, params, body, query }) => bookVisit(store, params.id, body, query),
  ),
  route(
    'PUT /assignments/:id',
    {
      who: OFFICE,
      query: confirming,
      body: assignmentChange,
      datedFromToday: true,
      summary: 'Change an assignment; a running one from a day on',
    },
    ({ store, params, body, query }) => changeVisit(store, params.id, body, query),
  ),
  route(
    'DELETE /assignments/:id',
    { who: OFFICE, query: confirming, datedFromToday: true, summary: 'Remove an assignment made by mistake' },
    ({ store, params, query }) => removeVisit(store, params.id, query),
  ),
];
