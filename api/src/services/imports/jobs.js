import { invalid } from '../../../../rules/basics/refusal.js';
import { nowInstant } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { stageDirectionOf } from '../../../../rules/imports/planJobs.js';
import { isClosed } from '../../../../rules/jobs/jobs.js';
import { withSpell } from '../../../../rules/rota/spells.js';
import { lockName } from '../../db/connection.js';
import { Job } from '../../models/Job.js';
import { createAll, lockAll, readAll, updateAll } from '../plumbing/bulk.js';
import { announce, WHOLE_COMPANY } from '../plumbing/live.js';

const COMPARED = 'ref, client_name, site_address, stage, agreed_value_pence, start_date, archived';
const OWN_REF = /^J-(\d{4,6})$/;

export const loadJobs = async (store) => {
  const [company] = await store.sql('SELECT last_job_number FROM companies WHERE id = $1');
  return { ...company, jobs: await readAll(store, 'jobs', COMPARED), now: nowInstant() };
};

const addJobs = async (store, steps) => {
  if (!steps.length) return;
  await lockName(`job references ${store.actor.company_id}`);
  const taken = await store.sql('SELECT 1 FROM jobs WHERE company_id = $1 AND lower(ref) = ANY ($2)', [
    steps.map(({ values }) => values.ref.toLowerCase()),
  ]);
  if (taken.length) throw invalid('Another job already has that reference.');
  const numbers = steps.map(({ values }) => Number(OWN_REF.exec(values.ref)?.[1] ?? 0));
  await store.sql('UPDATE companies SET last_job_number = $2 WHERE id = $1 AND last_job_number < $2', [
    Math.max(...numbers),
  ]);
  const jobs = steps.map(({ id, values, created_at: createdAt }) => ({
    id,
    ...values,
    closures: withSpell([], isClosed(values), createdAt),
    created_at: createdAt,
  }));
  await createAll(store, Job, jobs);
};

const moveOf = (job, stage) => ({
  row: job,
  values: { stage },
  action: `moved_${stageDirectionOf(job.stage, stage)}`,
  derived: { closures: withSpell(job.closures, isClosed({ ...job, stage }), nowInstant()) },
});

const changeJobs = async (store, steps) => {
  if (!steps.length) return;
  const jobs = await lockAll(
    store,
    Job,
    steps.map((step) => step.id),
  );
  const edits = steps.map(({ id, values: { stage, ...values } }) => ({ row: jobs.get(id), values }));
  const moved = steps.filter(({ id, values }) => values.stage && values.stage !== jobs.get(id).stage);
  await updateAll(store, Job, [...edits, ...moved.map(({ id, values }) => moveOf(jobs.get(id), values.stage))]);
};

export const storeJobs = async (store, steps) => {
  const [added, changed] = [steps.filter((step) => step.is_new), steps.filter((step) => !step.is_new)];
  await addJobs(store, added);
  await changeJobs(store, changed);
  announce(store.actor.company_id, TOPIC.jobs, changed.length ? WHOLE_COMPANY : []);
};
