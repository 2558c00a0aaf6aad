// Long work is done in short steps, with room between them for other people's taps.
import { setTimeout as sleep } from 'node:timers/promises';
import { inTransaction, isEmbedded, sequelize } from '../../db/connection.js';

const MOST_PAUSES = 20;
const PAUSE_MS = 2;

/** The embedded database has one connection, and a tap makes several trips to it. Without this, each would wait for a step. */
export const letOthersFinish = async () => {
  if (!isEmbedded || inTransaction()) return;
  for (let pauses = 0; pauses < MOST_PAUSES; pauses += 1) {
    await sleep(PAUSE_MS);
    if (!sequelize.connectionManager.pool.using) return;
  }
};

/** Runs one of an export's many queries, then rests for as long as it took: the busier the server, the more the export gives way. */
export const givingWay = async (query) => {
  const start = performance.now();
  const rows = await query();
  await sleep(performance.now() - start);
  return rows;
};
