// A vehicle's file is uploaded first and given its details second, and the second step may never come.
import { sql } from '../../db/connection.js';
import { removeFile } from '../plumbing/fileStore.js';

export const when = '45 3 * * *';

export const run = async () => {
  const unused = await sql(`
    DELETE FROM attachments a WHERE vehicle_id IS NOT NULL AND created_at < now() - interval '1 day'
      AND NOT EXISTS (SELECT FROM vehicle_documents WHERE id = a.id) RETURNING object_key`);
  for (const { object_key: key } of unused) await removeFile(key);
};
