// With no push vendor, a notice is stored, and the app collects it when it hears the `notices` topic or is next opened.
// Its `kind` says what sort of thing it is about and its `subject` which one, so that nobody is told the same thing twice.
import { TOPIC } from '../../../../rules/basics/topics.js';
import { lockName, transaction } from '../../db/connection.js';
import { Page } from '../../models/paging.js';
import { announce } from '../plumbing/live.js';

/**
 * Makes `due` the company's current notices of one kind. Each is { user_id, subject, details }.
 * `findDue` runs in turn with other processes, so this may be called at any time.
 */
export const setCurrentNotices = (store, kind, findDue) =>
  transaction(async () => {
    await lockName(`notices of ${store.actor.company_id}`);
    const changed = await store.sql(
      `WITH due AS (SELECT user_id, subject, details FROM json_populate_recordset(NULL::notices, $3)),
       lapsed AS (
         UPDATE notices SET current = false
         WHERE company_id = $1 AND kind = $2 AND current AND (user_id, subject) NOT IN (SELECT user_id, subject FROM due)
       )
       INSERT INTO notices AS stored (company_id, kind, user_id, subject, details) SELECT $1, $2, * FROM due
       ON CONFLICT (user_id, kind, subject) DO UPDATE SET current = true, details = excluded.details
       WHERE NOT stored.current OR stored.details <> excluded.details RETURNING id`,
      [kind, JSON.stringify(await findDue())],
    );
    if (changed.length) announce(store.actor.company_id, TOPIC.notices);
  });

export const listNotices = async (store) => {
  const notices = await store.sql(
    `SELECT id, kind, subject, details, delivered_to, created_at FROM notices
     WHERE company_id = $1 AND user_id = $2 AND current ORDER BY kind, subject`,
    [store.actor.id],
  );
  return new Page(notices.map(({ details, ...notice }) => ({ ...details, ...notice })));
};

export const markDelivered = async (store, { ids, device }) => {
  await store.sql(
    'UPDATE notices SET delivered_to = $4 WHERE company_id = $1 AND user_id = $2 AND id = ANY ($3) AND delivered_to IS NULL',
    [store.actor.id, ids, device],
  );
};
