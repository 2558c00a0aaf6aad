// The embedded database has one connection, so thousands of rows in one transaction would hold up every tap.
// An import is recorded whole, with its first batch, in one transaction. From then on it will be stored, a batch at a time,
// by this process or by the next to start.
import { Refusal } from '../../../../rules/basics/refusal.js';
import { sql, transaction } from '../../db/connection.js';
import { storeFor } from '../../models/store.js';
import { holdPay } from '../pay/lines.js';
import { writeInSteps } from '../plumbing/givingWay.js';
import { storeJob } from './jobs.js';
import { invitePerson, storePerson } from './people.js';

const STORERS = { people: storePerson, jobs: storeJob, invites: invitePerson };
const OVERTAKEN = 'Someone changed this while the import was being saved. Import the row again.';

const storeSteps = async (store, { kind, steps }) => {
  for (const step of steps) await STORERS[kind](store, step);
};

/** A refusal, or the database turning down the values. Trying the same rows again would not help. */
export const isClash = (error) => error instanceof Refusal || /^2[23]...$/.test((error.parent ?? error).code);

/** Resolves false, storing nothing, if another import has taken `number`: the plan is then out of date. */
export const recordImport = (store, { number, kind, replayKey, requestHash, result, batches }) =>
  transaction(async () => {
    await holdPay(store);
    const recorded = await store.sql(
      `INSERT INTO imports (company_id, number, kind, actor_id, replay_key, request_hash, result)
       VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING 1`,
      [number, kind, store.actor.id, replayKey, requestHash, JSON.stringify(result)],
    );
    if (!recorded.length) return false;
    const [first, ...later] = batches;
    if (first) await storeSteps(store, JSON.parse(first));
    await store.sql(
      `INSERT INTO import_batches SELECT $1, $2, place, content
       FROM string_to_table($3, chr(10)) WITH ORDINALITY batch (content, place)`,
      [number, later.join('\n')],
    );
    return true;
  });

/** Resolves false if `work` clashed, and was undone. */
const attempt = async (work) => {
  await sql('SAVEPOINT before_rows');
  try {
    await work();
    return true;
  } catch (error) {
    if (!isClash(error)) throw error;
    await sql('ROLLBACK TO before_rows');
    return false;
  }
};

/** A row that someone's own change has overtaken must not stop the rest. */
const storeBatch = async (store, { number, kind, steps }) => {
  if (await attempt(() => storeSteps(store, { kind, steps }))) return;
  const problems = [];
  for (const step of steps)
    if (!(await attempt(() => storeSteps(store, { kind, steps: [step] }))))
      problems.push({ row: step.row, outcome: step.outcome, error: OVERTAKEN });
  await store.sql('UPDATE imports SET late_problems = late_problems || $3 WHERE company_id = $1 AND number = $2', [
    number,
    JSON.stringify(problems),
  ]);
};

/** Resolves false once none is left. */
const storeNextBatch = (store) =>
  transaction(async () => {
    await holdPay(store);
    const [batch] = await store.sql(
      `DELETE FROM import_batches b USING imports i
       WHERE (b.company_id, b.number, b.place) = (
         SELECT company_id, number, place FROM import_batches WHERE company_id = $1 ORDER BY number, place LIMIT 1
       ) AND (i.company_id, i.number) = (b.company_id, b.number)
       RETURNING b.number, b.content, i.actor_id`,
    );
    if (!batch) return false;
    const importer = storeFor({ id: batch.actor_id, company_id: store.actor.company_id });
    await storeBatch(importer, { number: batch.number, ...JSON.parse(batch.content) });
    return true;
  });

export const finishImports = (store) => writeInSteps(() => storeNextBatch(store));

/** How much of the import that is being stored is done, from 0 to 1; or null if there is none. */
export const importProgress = async (store) => {
  const [progress] = await store.sql(
    'SELECT 1 - count(*) / (max(place) + 1.0) AS done FROM import_batches WHERE company_id = $1',
  );
  return progress;
};
