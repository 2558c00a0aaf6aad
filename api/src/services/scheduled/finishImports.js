// Picks up an import that was confirmed to a process that then stopped.
import { sql } from '../../db/connection.js';
import { storeFor } from '../../models/store.js';
import { finishImports } from '../imports/batches.js';

export const when = '* * * * *';

export const run = async () => {
  for (const company of await sql('SELECT DISTINCT company_id FROM import_batches'))
    await finishImports(storeFor(company));
};
