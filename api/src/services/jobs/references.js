import { invalid } from '../../../../rules/basics/refusal.js';
import { lockName } from '../../db/connection.js';

const isTaken = async (store, ref, jobId) => {
  const others = await store.sql(
    'SELECT 1 FROM jobs WHERE company_id = $1 AND lower(ref) = lower($2) AND id IS DISTINCT FROM $3',
    [ref, jobId ?? null],
  );
  return others.length > 0;
};

const nextNumbered = async (store) => {
  const [{ number }] = await store.sql(
    'UPDATE companies SET last_job_number = last_job_number + 1 WHERE id = $1 RETURNING last_job_number AS number',
  );
  const ref = `J-${String(number).padStart(4, '0')}`;
  return (await isTaken(store, ref)) ? nextNumbered(store) : ref;
};

/** The reference for a job: the one typed, if no other job has it in any case, or with none typed the next number. */
export const takeReference = async (store, typed, jobId) => {
  await lockName(`job references ${store.actor.company_id}`);
  if (!typed) return nextNumbered(store);
  if (await isTaken(store, typed, jobId)) throw invalid('Another job already has that reference.', 'ref');
  return typed;
};
