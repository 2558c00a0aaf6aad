// A file is read and planned in a process of its own. So no tap waits for it, and a file that takes too much memory
// or time stops only that process.
import { fork } from 'node:child_process';
import { Refusal } from '../../../../rules/basics/refusal.js';
import { sheetTooLarge } from '../../../../rules/imports/limits.js';
import { fairTurns } from '../plumbing/turns.js';

const PLANNER = new URL('./plannerProcess.js', import.meta.url);
const BOUNDS = { execArgv: ['--max-old-space-size=256'], timeout: 20_000, killSignal: 'SIGKILL' };

const answerFrom = (planner) =>
  new Promise((resolve) => {
    planner.on('message', resolve);
    planner.on('error', (error) => resolve({ error }));
    // Exit code 1 is Node's own for a program that failed, as when a package is missing.
    planner.on('exit', (code) => resolve({ error: code === 1 ? new Error('The planner failed.') : sheetTooLarge() }));
  });

// A planner that has stopped cannot be written to, and its exit says why.
const ignore = () => {};

const runPlanner = async (request, loadFirm) => {
  const planner = fork(PLANNER, { ...BOUNDS, serialization: 'advanced', stdio: 'ignore' });
  const answer = answerFrom(planner);
  try {
    planner.send(request, ignore);
    planner.send(await loadFirm(), ignore);
    const { plan, refusal, error } = await answer;
    if (plan) return plan;
    throw error ?? new Refusal(refusal.status, refusal.code, refusal.message, refusal.fields);
  } finally {
    planner.kill();
  }
};

// Two bound the memory that planners take, and leave one for another firm.
const inTurn = fairTurns(2);

/** Resolves with { result, preview, batches }. */
export const planUpload = (companyId, kind, { file, ...choices }, loadFirm) =>
  inTurn(companyId, () => runPlanner({ kind, file, choices }, loadFirm));
