import { LONGEST_PRICE_DAYS } from '../../../../rules/pay/prices.js';

/**
 * SQL for a person's lines between two dates, as they were earned: a share is paid on its price's last date, but here it is
 * spread over the days on which it was worked.
 */
export const earningsOf = (user, from, to) => `(
  SELECT date, kind, description, minutes, pence, premium_pence FROM pay_lines
  WHERE user_id = ${user} AND date BETWEEN ${from} AND ${to} AND live AND kind <> 'share'
  UNION ALL SELECT * FROM (
    SELECT coalesce(worked.date, share.date) AS date, share.kind, share.description, 0,
      coalesce(share.pence * worked.minutes::numeric / sum(worked.minutes) OVER (PARTITION BY share.source_id), share.pence), 0
    FROM pay_lines share JOIN prices p ON p.id = share.source_id
    LEFT JOIN pay_lines worked ON (worked.user_id, worked.job_id, worked.kind) = (share.user_id, p.job_id, 'price')
      AND worked.date BETWEEN p."from" AND p."to" AND worked.minutes > 0
    WHERE share.user_id = ${user} AND share.date BETWEEN ${from} AND ${to} + ${LONGEST_PRICE_DAYS} AND share.kind = 'share' AND share.live
  ) spread WHERE date BETWEEN ${from} AND ${to}
) earnings`;
