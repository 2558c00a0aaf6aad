import { nowInstant } from '../../../../rules/basics/time.js';
import { stageDirectionOf } from '../../../../rules/imports/planJobs.js';
import { addJob, changeJob, getJob } from '../jobs/jobs.js';
import { readAll } from './readAll.js';

const COMPARED = 'ref, client_name, site_address, stage, agreed_value_pence, start_date, archived';

export const loadJobs = async (store) => {
  const [company] = await store.sql('SELECT last_job_number FROM companies WHERE id = $1');
  return { ...company, jobs: await readAll(store, 'jobs', COMPARED), now: nowInstant() };
};

/** Does what the job's forms would, except that a sheet may skip stages. */
export const storeJob = async (store, { id, is_new: isNew, values, created_at: createdAt }) => {
  if (isNew) return addJob(store, { id, ...values, created_at: createdAt });
  const { stage, ...details } = values;
  const job = await changeJob(store, await getJob(store, id, { lock: true }), details);
  if (!stage || stage === job.stage) return job;
  return changeJob(store, job, { stage }, { action: `moved_${stageDirectionOf(job.stage, stage)}` });
};
