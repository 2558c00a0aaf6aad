import * as z from 'zod';
import { STAGES } from '../../../rules/jobs.js';
import { APPROVERS, EVERYONE, OFFICE } from '../../../rules/roles.js';
import { name, optional, paging, yesOrNo } from '../../../rules/schemas/fields.js';
import { jobChange, newJob, sitePin } from '../../../rules/schemas/jobs.js';
import { route } from '../middleware/route.js';
import { addJob, changeJob, getJob, listJobs } from '../services/jobs.js';

const filters = z.object({ ...paging, stage: optional(z.enum(STAGES)), search: optional(name), archived: yesOrNo.default(false) });

const change = async ({ store, params, body }) => changeJob(store, await getJob(store, params.id, { lock: true }), body);

export default [
  route('GET /jobs', { who: EVERYONE, query: filters, summary: 'List jobs, newest first' }, ({ store, query }) => listJobs(store, query)),
  route('GET /jobs/:id', { who: EVERYONE, summary: 'A job' }, ({ store, params }) => getJob(store, params.id)),
  route('POST /jobs', { who: OFFICE, body: newJob, changes: ['jobs'], summary: 'Add a lead' }, ({ store, body }) => addJob(store, body)),
  route('PATCH /jobs/:id', { who: OFFICE, body: jobChange, summary: 'Change a job' }, change),
  route('PUT /jobs/:id/pin', { who: APPROVERS, body: sitePin, summary: 'Set or clear the site pin' }, change),
];
