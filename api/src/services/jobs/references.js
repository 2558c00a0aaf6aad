import { invalid } from '../../../../rules/basics/refusal.js';
import { lockName } from '../../db/connection.js';

const isTaken = async (store, ref, jobId) => {
  const others = await store.sql(
    'SELECT 1 FROM jobs WHERE company_id = $1 AND lower(ref) = lower($2) AND id IS DISTINCT FROM $3',
    [ref, jobId ?? null],
  );
  return others.length > 0;
};

const refNumbered = (number) => `'J-' || to_char(${number}, 'FM999990000')`;

// An import may have taken thousands of the numbers that come next.
const NEXT_NUMBERED = `
  WITH RECURSIVE tried (number) AS (
    SELECT last_job_number + 1 FROM companies WHERE id = $1
    UNION ALL SELECT number + 1 FROM tried
    WHERE EXISTS (SELECT FROM jobs WHERE company_id = $1 AND lower(ref) = lower(${refNumbered('number')}) OFFSET 0)
  )
  UPDATE companies SET last_job_number = (SELECT max(number) FROM tried) WHERE id = $1
  RETURNING ${refNumbered('last_job_number')} AS ref`;

/** The reference for a job: the one typed, if no other job has it in any case, or with none typed the next number. */
export const takeReference = async (store, typed, jobId) => {
  await lockName(`job references ${store.actor.company_id}`);
  if (!typed) return (await store.sql(NEXT_NUMBERED))[0].ref;
  if (await isTaken(store, typed, jobId)) throw invalid('Another job already has that reference.', 'ref');
  return typed;
};
