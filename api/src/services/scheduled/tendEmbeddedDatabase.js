// The embedded database has no background processes, so it never checkpoints or vacuums by itself.
import { isEmbedded, sql } from '../../db/connection.js';
import { letOthersFinish } from '../plumbing/givingWay.js';

export const when = '*/2 * * * *';
export const whateverTheClock = true;

export const run = async () => {
  if (!isEmbedded) return;
  await sql('SELECT pg_stat_force_next_flush()');
  const worn = await sql(`
    SELECT s.relid::regclass::text AS name FROM pg_stat_user_tables s JOIN pg_class c ON c.oid = s.relid
    WHERE s.n_mod_since_analyze > 50 + greatest(c.reltuples, 0) / 10`);
  // One table at a time, so that requests get a turn in between.
  for (const { name } of worn) await sql(`VACUUM ANALYZE ${name}`).then(letOthersFinish);
  await sql('CHECKPOINT');
};
