import { ForeignKeyConstraintError, Op } from 'sequelize';
import { forbidden, stale } from '../../../../rules/basics/refusal.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { nowInstant, today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { isClosed } from '../../../../rules/jobs/jobs.js';
import { directionOf, isDeletable } from '../../../../rules/jobs/stages.js';
import { withSpell } from '../../../../rules/rota/spells.js';
import { sql } from '../../db/connection.js';
import { Job } from '../../models/Job.js';
import { JobAssignment } from '../../models/JobAssignment.js';
import { matching } from '../../models/store.js';
import { announce } from '../plumbing/live.js';
import { affectPlan, jobIdsInReach, peopleOnJob } from '../rota/reach.js';
import { takeReference } from './references.js';

/** The job, if the caller may see it. */
export const getJob = async (store, id, options) => {
  const job = await store(Job).get(id, options);
  if (!isOffice(store.actor) && !(await jobIdsInReach(store)).includes(id))
    throw forbidden('Your gang is not assigned to that job.');
  return job;
};

export const listJobs = async (store, query) => {
  const filters = [
    isOffice(store.actor) ? {} : { id: await jobIdsInReach(store) },
    query.stage ? { stage: query.stage } : {},
    { archived: query.archived },
    matching(query.search, ['client_name', 'site_address', 'ref']),
  ];
  return store(Job).page({ [Op.and]: filters }, query, { by: ['created_at'], descending: true });
};

export const addJob = async (store, values) => {
  announce(store.actor.company_id, TOPIC.jobs);
  const closures = withSpell([], isClosed(values), values.created_at ?? nowInstant());
  return store(Job).create({ ...values, closures, ref: await takeReference(store, values.ref) });
};

/** Tells the office and the job's gangs to refetch `topic`. */
export const announceForJob = async (store, jobId, topic = TOPIC.jobs) =>
  announce(store.actor.company_id, topic, await peopleOnJob(store, jobId));

/** Nobody is due at a job that is closed or deleted, and pay can depend on when they were due. */
const affectVisitsTo = async (store, job, from) => {
  const visits = await store(JobAssignment).all({ job_id: job.id });
  if (!visits.length) return;
  const first = from ?? visits.map((visit) => visit.from).sort()[0];
  await affectPlan(store, TOPIC.jobs, { gangIds: visits.map((visit) => visit.gang_id), from: first, to: today() });
};

export const changeJob = async (store, job, values, options) => {
  await announceForJob(store, job.id);
  if (isClosed({ ...job, ...values }) !== isClosed(job)) await affectVisitsTo(store, job, today());
  const derived = { closures: withSpell(job.closures, isClosed({ ...job, ...values }), nowInstant()) };
  const keepsRef = values.ref === undefined || values.ref === job.ref;
  const ref = keepsRef ? job.ref : await takeReference(store, values.ref, job.id);
  return store(Job).update(job, { ...values, ref }, { ...options, derived });
};

/** `from` is the stage that was on screen. Without it, a step forward from an old screen could turn out to be a step back. */
export const moveJob = (store, job, { stage, from = job.stage, reason }) => {
  if (stage === job.stage) return job;
  if (from !== job.stage) throw stale('Someone else has just moved this job. Check its stage and try again.');
  return changeJob(store, job, { stage }, { action: `moved_${directionOf(job.stage, stage)}`, reason });
};

// The foreign keys know what holds on to a job, also against a record that is being added at this moment.
const deleteUnlessHeld = async (store, job) => {
  await affectVisitsTo(store, job);
  await sql('SAVEPOINT before_deleting');
  try {
    await store(Job).remove(job);
    return true;
  } catch (error) {
    if (!(error instanceof ForeignKeyConstraintError)) throw error;
    await sql('ROLLBACK TO before_deleting');
    return false;
  }
};

export const removeJob = async (store, job) => {
  await announceForJob(store, job.id);
  const deleted = isDeletable(job.stage) && (await deleteUnlessHeld(store, job));
  if (!deleted) await changeJob(store, job, { archived: true }, { action: 'archived' });
  return { id: job.id, deleted, archived: !deleted };
};

export const restoreJob = (store, job) => changeJob(store, job, { archived: false }, { action: 'restored' });
