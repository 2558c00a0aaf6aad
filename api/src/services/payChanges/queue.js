// The firm's pay lock, and the dates that are waiting to be repriced. Only this folder uses either.
import { today } from '../../../../rules/basics/time.js';
import { pricingHorizon } from '../pay/holidayPay.js';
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

/** The firms that pay for days off, and have not yet priced them up to `horizon`. */
export const isBehind = (horizon) =>
  `coalesce(priced_until < ${horizon}, true) AND id IN (SELECT company_id FROM pay_rules WHERE paid_off <> '[]')`;

/** Bank holidays and holiday's make-up are priced only so far ahead. This queues the dates that have since come into view. */
export const queueDatesInView = (store) =>
  store.sql(
    `WITH behind AS (SELECT id, priced_until FROM companies WHERE id = $1 AND ${isBehind('$2::date')}),
       moved AS (UPDATE companies SET priced_until = $2 WHERE id IN (SELECT id FROM behind))
     INSERT INTO spans_to_review (company_id, actor_id, user_id, "from", "to")
     SELECT $1, (SELECT id FROM users WHERE company_id = $1 ORDER BY created_at, id LIMIT 1), users.id, coalesce(priced_until + 1, $3), $2 FROM users, behind WHERE company_id = $1`,
    [pricingHorizon(), today()],
  );
