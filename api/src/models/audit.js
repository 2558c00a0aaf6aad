import { sql } from '../db/connection.js';

const COLUMNS = 'entity, entity_id, actor_id, action, reason, detail, before, after';

/** The one statement that adds to the audit trail, for use inside a larger one. `events` is a placeholder for JSON. */
export const insertAuditEvents = (events) => `
  INSERT INTO audit_events (company_id, ${COLUMNS}, at)
  SELECT company_id, ${COLUMNS}, coalesce(at, now()) FROM jsonb_populate_recordset(NULL::audit_events, ${events})`;

export const recordAuditEvents = (actor, events) =>
  sql(insertAuditEvents('$1'), [
    JSON.stringify(events.map((event) => ({ actor_id: actor.id, ...event, company_id: actor.company_id }))),
  ]);
