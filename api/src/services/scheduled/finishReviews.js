// Picks up weeks that were noted for review by a process that then stopped, or by a migration.
import { sql } from '../../db/connection.js';
import { storeFor } from '../../models/store.js';
import { finishReviews } from '../hours/review.js';

export const when = '* * * * *';

export const run = async () => {
  for (const company of await sql(
    'SELECT company_id FROM weeks_to_review UNION SELECT company_id FROM spans_to_review',
  ))
    await finishReviews(storeFor(company));
};
