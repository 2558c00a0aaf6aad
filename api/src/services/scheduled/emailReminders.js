import { sql } from '../../db/connection.js';
import { storeFor } from '../../models/store.js';
import { emailDueReminders } from '../reminders/emails.js';

export const when = '*/5 * * * *';

export const run = async () => {
  for (const company of await sql(`SELECT DISTINCT company_id FROM clock_entries WHERE status = 'open'`))
    await emailDueReminders(storeFor(company));
};
