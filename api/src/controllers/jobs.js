import * as z from 'zod';
import { name, optional, paging, yesOrNo } from '../../../rules/basics/fields.js';
import { APPROVERS, EVERYONE, OFFICE } from '../../../rules/basics/roles.js';
import { STAGES } from '../../../rules/jobs/jobs.js';
import { jobChange, newJob, sitePin, stageMove } from '../../../rules/jobs/schemas.js';
import { route } from '../middleware/route.js';
import { listJobsInHand } from '../services/jobs/inHand.js';
import { addJob, changeJob, getJob, listJobs, moveJob, removeJob, restoreJob } from '../services/jobs/jobs.js';

const filters = z.object({
  ...paging,
  stage: optional(z.enum(STAGES)),
  search: optional(name),
  archived: yesOrNo.default(false),
});

const onJob =
  (act) =>
  async ({ store, params, body }) =>
    act(store, await getJob(store, params.id, { lock: true }), body);

const amend = async ({ store, body }) => changeJob(store, await getJob(store, body.id, { lock: true }), body);

// The stage that the sender saw is out of date by their own doing.
const amendMove = onJob((store, job, move) => moveJob(store, job, { ...move, from: job.stage }));

const CLOSING = { who: OFFICE, datedFromToday: true, movesPay: true };

export default [
  route('GET /jobs', { who: EVERYONE, query: filters, summary: 'List jobs, newest first' }, ({ store, query }) =>
    listJobs(store, query),
  ),
  route(
    'GET /jobs-in-hand',
    { who: EVERYONE, summary: 'The caller’s own jobs, a week either side of today' },
    ({ store }) => listJobsInHand(store),
  ),
  route('GET /jobs/:id', { who: EVERYONE, summary: 'A job' }, ({ store, params }) => getJob(store, params.id)),
  route('POST /jobs', { who: OFFICE, body: newJob, amend, summary: 'Add a lead' }, ({ store, body }) =>
    addJob(store, body),
  ),
  route('PATCH /jobs/:id', { who: OFFICE, body: jobChange, summary: 'Change a job' }, onJob(changeJob)),
  route('PUT /jobs/:id/pin', { who: APPROVERS, body: sitePin, summary: 'Set or clear the site pin' }, onJob(changeJob)),
  route(
    'POST /jobs/:id/stage',
    { ...CLOSING, body: stageMove, amend: amendMove, summary: 'Move a job to another stage' },
    onJob(moveJob),
  ),
  route(
    'DELETE /jobs/:id',
    { ...CLOSING, summary: 'Delete a job, or archive one that must be kept' },
    onJob(removeJob),
  ),
  route('POST /jobs/:id/restore', { ...CLOSING, summary: 'Restore an archived job' }, onJob(restoreJob)),
];
