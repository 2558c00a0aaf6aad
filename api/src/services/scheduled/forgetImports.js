// An import's result is kept only to answer a repeat, and its problems quote people's details.
import { sql } from '../../db/connection.js';

export const when = '20 3 * * *';

export const run = () =>
  sql(`
    DELETE FROM imports i WHERE created_at < now() - interval '14 days'
      AND NOT EXISTS (SELECT FROM import_batches b WHERE (b.company_id, b.number) = (i.company_id, i.number))`);
