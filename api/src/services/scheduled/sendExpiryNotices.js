import { sql } from '../../db/connection.js';
import { storeFor } from '../../models/store.js';
import { sendDueNotices } from '../vehicles/expiryNotices.js';

// Hourly through the working day, so that a failed run is soon made good.
export const when = '0 7-18 * * *';

export const run = async () => {
  for (const company of await sql('SELECT DISTINCT company_id FROM vehicles')) await sendDueNotices(storeFor(company));
};
