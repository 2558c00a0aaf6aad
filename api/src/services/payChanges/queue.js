// The firm's pay lock, and the dates that are waiting to be repriced. Only this folder uses either.
import { lockName } from '../../db/connection.js';

/** Take it before locking any row. */
export const holdPay = (store) => lockName(`pay of ${store.actor.company_id}`);

/** `spans` are { user_id, from, to }, and either date may be open. */
export const queueRepricing = (store, spans) =>
  store.sql(
    `INSERT INTO spans_to_review (company_id, actor_id, user_id, "from", "to")
     SELECT $1, $2, user_id, "from", "to" FROM json_populate_recordset(NULL::spans_to_review, $3)`,
    [store.actor.id, JSON.stringify(spans)],
  );
