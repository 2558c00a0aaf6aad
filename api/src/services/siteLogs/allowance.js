import { tooMany } from '../../../../rules/basics/refusal.js';
import { config } from '../../config.js';

const GB = 1024 ** 3;

/** A firm's room for files grows with the people who use it. A 429, so that a phone keeps the file and tries again. */
export const checkFileAllowance = async (store, bytes) => {
  const [firm] = await store.sql(`
    SELECT (SELECT coalesce(sum(size_bytes), 0) FROM attachments WHERE company_id = $1) AS stored,
      (SELECT count(*) FROM users WHERE company_id = $1 AND signed_in_at IS NOT NULL) AS people`);
  if (firm.stored + bytes > Math.max(firm.people, 1) * config.FILES_GB_PER_PERSON * GB)
    throw tooMany('Your company has used all its room for files. Ask whoever runs the server for more.');
};
