import { forbidden, notFound } from '../../../../rules/basics/refusal.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { pageOf, readCursor } from '../../models/paging.js';
import { getEntry } from '../hours/entries.js';

const ofJobIn = (side, column) =>
  `(SELECT ${column} FROM jobs WHERE company_id = $1 AND id = (a.${side} ->> 'job_id')::uuid)`;

const siteIn = (side) => `${ofJobIn(side, 'site_address')} AS ${side}_site, ${ofJobIn(side, 'ref')} AS ${side}_ref`;

/** An entry's history is open to whoever may see the entry. Any other record's is for the office. */
export const listAuditEvents = async (store, { entity_id: entityId, limit, cursor }) => {
  const kinds = await store.sql('SELECT DISTINCT entity FROM audit_events WHERE company_id = $1 AND entity_id = $2', [
    entityId,
  ]);
  if (!kinds.length) throw notFound();
  const entry = kinds.some(({ entity }) => entity === 'clock_entry') ? await getEntry(store, entityId) : null;
  if (!entry && !isOffice(store.actor)) throw forbidden();
  // Senders choose ids, so an entry can share its id with a record that its owner may not see.
  const events = await store.sql(
    `SELECT a.id, a.entity, a.entity_id, a.actor_id, a.action, a.reason, a.detail, a.before, a.after, a.at, a.position, $3::uuid AS user_id,
       (SELECT name FROM users WHERE id = a.actor_id) AS actor_name, ${siteIn('before')}, ${siteIn('after')}
     FROM (SELECT *, row_number() OVER (ORDER BY seq) AS position FROM audit_events
           WHERE company_id = $1 AND entity_id = $2 AND ($6 OR entity = 'clock_entry')) a
     WHERE a.position > $4 ORDER BY a.position LIMIT $5`,
    [entityId, entry?.user_id, cursor ? readCursor(cursor, ['position'])[0] : 0, limit + 1, isOffice(store.actor)],
  );
  return pageOf(events, limit, ['position']);
};
