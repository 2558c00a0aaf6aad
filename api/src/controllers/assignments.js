import * as z from 'zod';
import { byId } from '../../../rules/basics/collections.js';
import { EVERYONE, OFFICE } from '../../../rules/basics/roles.js';
import { paging } from '../../../rules/basics/fields.js';
import { assignmentChange, newAssignment } from '../../../rules/jobs/schemas.js';
import { route } from '../middleware/route.js';
import { Gang } from '../models/Gang.js';
import { JobAssignment } from '../models/JobAssignment.js';
import { announceForJob, getJob } from '../services/jobs/jobs.js';

const nextStop = async (store, { gang_id: gangId, from }) => {
  const [{ last }] = await store.sql(
    'SELECT coalesce(max(stop_order), 0) AS last FROM job_assignments WHERE company_id = $1 AND gang_id = $2 AND coalesce("to" >= $3, true)',
    [gangId, from],
  );
  return Math.min(last + 1, 1000);
};

const takeAssignment = async (store, id) => {
  const assignment = await store(JobAssignment).get(id, { lock: true });
  await announceForJob(store, assignment.job_id, 'assignments');
  return assignment;
};

export default [
  route(
    'GET /jobs/:id/assignments',
    { who: EVERYONE, query: z.object(paging), summary: 'The gangs on a job' },
    async ({ store, params, query }) => {
      const job = await getJob(store, params.id);
      const page = await store(JobAssignment).page({ job_id: job.id }, query, { by: ['from'], descending: true });
      const gangs = byId(await store(Gang).all({ id: page.rows.map((row) => row.gang_id) }));
      return page.withRows(page.rows.map((row) => ({ ...row, gang_name: gangs.get(row.gang_id).name })));
    },
  ),

  route(
    'POST /jobs/:id/assignments',
    { who: OFFICE, body: newAssignment, summary: 'Assign a gang' },
    async ({ store, params, body }) => {
      const job = await getJob(store, params.id);
      await store(Gang).get(body.gang_id);
      const assignment = await store(JobAssignment).create({
        ...body,
        job_id: job.id,
        stop_order: body.stop_order ?? (await nextStop(store, body)),
      });
      await announceForJob(store, job.id, 'assignments');
      return assignment;
    },
  ),

  route(
    'PUT /assignments/:id',
    { who: OFFICE, body: assignmentChange, summary: 'Change an assignment' },
    async ({ store, params, body }) => {
      const assignment = await takeAssignment(store, params.id);
      return store(JobAssignment).update(assignment, {
        to: null,
        start_time: null,
        ...body,
        stop_order: body.stop_order ?? assignment.stop_order,
      });
    },
  ),

  route(
    'DELETE /assignments/:id',
    { who: OFFICE, summary: 'Remove an assignment made by mistake' },
    async ({ store, params }) => store(JobAssignment).remove(await takeAssignment(store, params.id)),
  ),
];
