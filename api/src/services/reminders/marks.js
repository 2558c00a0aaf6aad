// When "Still on site?" was last seen to for each person: set on their phone, or emailed.
import { nowInstant } from '../../../../rules/basics/time.js';

/** With `unlessSince`, returns false instead if they have been marked since then. */
export const markReminded = async (store, userId, unlessSince = 'infinity') => {
  const marked = await store.sql(
    `INSERT INTO reminder_settings AS stored (company_id, user_id, reminded_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET reminded_at = excluded.reminded_at
     WHERE stored.reminded_at IS NULL OR stored.reminded_at < $4 RETURNING 1`,
    [userId, nowInstant(), unlessSince],
  );
  return marked.length > 0;
};

export const unmarkReminded = (store, userId) =>
  store.sql('UPDATE reminder_settings SET reminded_at = NULL WHERE company_id = $1 AND user_id = $2', [userId]);
