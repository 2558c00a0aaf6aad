// The embedded database has one connection, so thousands of rows in one transaction would hold up every tap.
// An import is recorded whole, with its first batch, in one transaction. From then on it will be stored, a batch at a time,
// by this process or by the next to start.
import { Refusal } from '../../../../rules/basics/refusal.js';
import { transaction } from '../../db/connection.js';
import { storeFor } from '../../models/store.js';
import { changePay } from '../payChanges/door.js';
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
export const recordImport = (importer, { number, kind, replayKey, requestHash, result, batches }) =>
  changePay(importer, async (store) => {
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

const NEXT_BATCH = `
  SELECT b.*, (SELECT to_json(u) FROM (SELECT id, company_id, role FROM users WHERE id = i.actor_id) u) AS importer
  FROM import_batches b JOIN imports i USING (company_id, number) WHERE company_id = $1 ORDER BY number, place LIMIT 1`;

/** Takes a batch's first `count` steps out of it and returns them; or none, if another process got there first. */
const takeSteps = async (store, { number, place, content }, count) => {
  const { kind, steps } = JSON.parse(content);
  const taken = await store.sql(
    'DELETE FROM import_batches WHERE company_id = $1 AND number = $2 AND place = $3 AND content = $4 RETURNING 1',
    [number, place, content],
  );
  const rest = JSON.stringify({ kind, steps: steps.slice(count) });
  if (taken.length && count < steps.length)
    await store.sql('INSERT INTO import_batches VALUES ($1, $2, $3, $4)', [number, place, rest]);
  return { kind, steps: taken.length ? steps.slice(0, count) : [] };
};

/** Resolves false if they clashed, and were undone. */
const tryFirst = (batch, count) =>
  changePay(storeFor(batch.importer), async (store) => storeSteps(store, await takeSteps(store, batch, count))).then(
    () => true,
    (error) => (isClash(error) ? false : Promise.reject(error)),
  );

const leaveOutFirst = (store, batch) =>
  transaction(async () => {
    const { steps } = await takeSteps(store, batch, 1);
    await store.sql('UPDATE imports SET late_problems = late_problems || $3 WHERE company_id = $1 AND number = $2', [
      batch.number,
      JSON.stringify(steps.map(({ row, outcome }) => ({ row, outcome, error: OVERTAKEN }))),
    ]);
  });

/** Resolves false once none is left. A row that someone's own change has overtaken does not stop the rest. */
const storeNextBatch = async (store) => {
  const [batch] = await store.sql(NEXT_BATCH);
  if (batch && !(await tryFirst(batch, Infinity)) && !(await tryFirst(batch, 1))) await leaveOutFirst(store, batch);
  return Boolean(batch);
};

export const finishImports = (store) => writeInSteps(() => storeNextBatch(store));

/** How much of the import that is being stored is done, from 0 to 1; or null if there is none. */
export const importProgress = async (store) => {
  const [progress] = await store.sql(
    'SELECT 1 - count(*) / (max(place) + 1.0) AS done FROM import_batches WHERE company_id = $1',
  );
  return progress;
};
