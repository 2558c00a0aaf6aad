import { byId } from '../../../../rules/basics/collections.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { Gang } from '../../models/Gang.js';
import { JobAssignment } from '../../models/JobAssignment.js';
import { announceForJob, getJob } from '../jobs/jobs.js';

export const listVisitsOfJob = async (store, jobId, query) => {
  await getJob(store, jobId);
  const page = await store(JobAssignment).page({ job_id: jobId }, query, { by: ['from'], descending: true });
  const gangs = byId(await store(Gang).all({ id: page.rows.map((visit) => visit.gang_id) }));
  return page.withRows(page.rows.map((visit) => ({ ...visit, gang_name: gangs.get(visit.gang_id).name })));
};

const nextStop = async (store, { gang_id: gangId, from }) => {
  const [{ last }] = await store.sql(
    'SELECT coalesce(max(stop_order), 0) AS last FROM job_assignments WHERE company_id = $1 AND gang_id = $2 AND coalesce("to" >= $3, true)',
    [gangId, from],
  );
  return Math.min(last + 1, 1000);
};

export const bookVisit = async (store, jobId, values) => {
  await getJob(store, jobId);
  await store(Gang).get(values.gang_id);
  const visit = await store(JobAssignment).create({
    ...values,
    job_id: jobId,
    stop_order: values.stop_order ?? (await nextStop(store, values)),
  });
  await announceForJob(store, jobId, TOPIC.assignments);
  return visit;
};

const holdVisit = async (store, id) => {
  const visit = await store(JobAssignment).get(id, { lock: true });
  await announceForJob(store, visit.job_id, TOPIC.assignments);
  return visit;
};

export const changeVisit = async (store, id, values) => {
  const visit = await holdVisit(store, id);
  return store(JobAssignment).update(visit, {
    to: null,
    start_time: null,
    ...values,
    stop_order: values.stop_order ?? visit.stop_order,
  });
};

export const removeVisit = async (store, id) => store(JobAssignment).remove(await holdVisit(store, id));
