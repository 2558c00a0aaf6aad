import { CostEntry } from '../../models/CostEntry.js';
import { getJob } from './jobs.js';

export const listCosts = async (store, jobId, query) => {
  await getJob(store, jobId);
  return store(CostEntry).page({ job_id: jobId }, query, { by: ['date'], descending: true });
};

export const addCost = async (store, jobId, values) => {
  await getJob(store, jobId);
  return store(CostEntry).create({ ...values, job_id: jobId });
};

export const changeCost = async (store, id, values) =>
  store(CostEntry).update(await store(CostEntry).get(id, { lock: true }), values);

export const removeCost = async (store, id) => store(CostEntry).remove(await store(CostEntry).get(id, { lock: true }));
