import { createHash } from 'node:crypto';
import { pick } from '../../../../rules/basics/collections.js';
import { invalid, stale } from '../../../../rules/basics/refusal.js';
import { countsOf } from '../../../../rules/imports/outcomes.js';
import { digest } from '../plumbing/digest.js';
import { finishImports, isClash, recordImport } from './batches.js';
import { loadJobs } from './jobs.js';
import { loadWorkforce } from './people.js';
import { planUpload } from './planner.js';

const LOADERS = { people: loadWorkforce, jobs: loadJobs };

const planFor = (store, kind, upload) => planUpload(store.actor.company_id, kind, upload, () => LOADERS[kind](store));

export const previewImport = async (store, kind, upload) => {
  const { result, preview } = await planFor(store, kind, upload);
  return { ...result, ...preview };
};

const movedOn = () => stale('Someone has changed these records since the preview. Check it again, then import.');

const checkConfirmed = ({ result, preview }, { expected, leave_out_problems: leaveOut }) => {
  if (expected && expected !== preview.fingerprint) throw movedOn();
  const [first, ...more] = result.problems;
  if (!first || (leaveOut && !preview.layout.error)) return;
  const others = more.length ? ` Other rows with problems: ${more.length}.` : '';
  throw invalid(`Nothing was imported. Row ${first.row}: ${first.error}${others}`, 'file');
};

const hashOf = (kind, { file, ...choices }) =>
  createHash('sha256')
    .update(file)
    .update(JSON.stringify([kind, choices]))
    .digest('hex');

const resultOf = ({ result, late_problems: late }) => {
  const lost = countsOf(late);
  return {
    ...result,
    added: result.added - lost.added,
    changed: result.changed - lost.changed,
    problems: [...result.problems, ...late.map((problem) => pick(problem, ['row', 'error']))],
  };
};

const lastNumber = async (store) =>
  (await store.sql('SELECT coalesce(max(number), 0) AS number FROM imports WHERE company_id = $1'))[0].number;

const findImport = async (store, column, value) =>
  (await store.sql(`SELECT * FROM imports WHERE company_id = $1 AND ${column} = $2`, [value]))[0];

/** `key` makes a repeat of this request give the first one's result. */
export const confirmImport = async (store, kind, upload, key) => {
  const [replayKey, requestHash] = [key && digest(`${store.actor.id} ${key}`), hashOf(kind, upload)];
  const number = (await lastNumber(store)) + 1;
  await finishImports(store);
  const earlier = key && (await findImport(store, 'replay_key', replayKey));
  if (earlier?.request_hash === requestHash) return resultOf(earlier);
  if (earlier) throw stale('That id or key was already used for a different import.');

  // A firm's imports are numbered, so of two that were planned together only one is recorded. The other starts again.
  const startAgain = () => confirmImport(store, kind, upload, key);
  const plan = await planFor(store, kind, upload);
  if ((await lastNumber(store)) >= number) return startAgain();
  checkConfirmed(plan, upload);
  const recorded = await recordImport(store, { ...plan, number, kind, replayKey, requestHash }).catch((error) => {
    throw isClash(error) ? movedOn() : error;
  });
  if (!recorded) return startAgain();
  await finishImports(store);
  return resultOf(await findImport(store, 'number', number));
};
