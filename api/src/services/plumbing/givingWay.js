// Long work is done in short steps, with room between them for other people's taps.
import { setTimeout as sleep } from 'node:timers/promises';
import { inTransaction, isEmbedded, sql } from '../../db/connection.js';

const TRIPS_OF_A_TAP = 3;
const BETWEEN_TRIPS_MS = 2;
const LOG_BYTES_PER_CHECKPOINT = 12_000_000;

/** The embedded database has one connection. Queuing behind each trip of a waiting tap lets it finish before the next step. */
export const letOthersFinish = async () => {
  if (!isEmbedded || inTransaction()) return;
  for (let trip = 0; trip < TRIPS_OF_A_TAP; trip += 1) {
    await sleep(BETWEEN_TRIPS_MS);
    await sql('SELECT');
  }
};

// The embedded database answers nobody during a checkpoint, so several small ones are better than the next scheduled one.
const checkpointEarly = async () => {
  const [{ due }] = await sql('SELECT pg_current_wal_lsn() - redo_lsn > $1 AS due FROM pg_control_checkpoint()', [
    LOG_BYTES_PER_CHECKPOINT,
  ]);
  if (!due) return;
  await letOthersFinish();
  await sql('CHECKPOINT');
};

/** Repeats a `step` that writes until it resolves false. */
export const writeInSteps = async (step) => {
  await letOthersFinish();
  while (await step()) {
    if (isEmbedded) await checkpointEarly();
    await letOthersFinish();
  }
};

/** Runs one of an export's many queries, then rests for as long as it took: the busier the server, the more the export gives way. */
export const givingWay = async (query) => {
  const start = performance.now();
  const rows = await query();
  await sleep(performance.now() - start);
  return rows;
};
