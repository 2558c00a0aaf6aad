// Holiday is made up to the average of a person's earlier weeks, so its price follows those until a run takes it.
import { addDays, today } from '../../../../rules/basics/time.js';
import { kindsWhere } from '../../../../rules/pay/kinds.js';
import { LONGEST_PRICE_DAYS } from '../../../../rules/pay/prices.js';
import { earningsOf } from './earnings.js';

const WEEKS_AVERAGED = 52;
const WEEKS_SEARCHED = 104;
const DAYS_PRICED_AHEAD = 35;

/** Up to this date, stored lines hold every bank holiday, and each holiday's make-up as it now stands. */
export const pricingHorizon = () => addDays(today(), DAYS_PRICED_AHEAD);

const IS_HOLIDAY = `description = 'holiday' AND kind NOT IN ('extra', 'share')`;

const AVERAGE = `
  SELECT round(avg(pence)) FROM (
    SELECT sum(pence) FILTER (WHERE kind = ANY ($3)) AS pence
    FROM ${earningsOf('wanted.user_id', `week_start - ${7 * WEEKS_SEARCHED}`, 'week_start - 1')}
    GROUP BY (week_start - 1 - date) / 7
    HAVING sum(pence) FILTER (WHERE kind = ANY ($3)) > 0 AND NOT bool_or(kind = 'absence' AND description = 'sick')
    ORDER BY (week_start - 1 - date) / 7 LIMIT ${WEEKS_AVERAGED}
  ) weeks`;

const FIXED = `
  SELECT coalesce(json_agg(day), '[]') FROM (
    SELECT date, coalesce(sum(taken_pence) FILTER (WHERE kind = 'top_up'), 0) AS pence, sum(taken_half_days) FILTER (WHERE kind = 'absence') AS half_days
    FROM pay_lines WHERE company_id = $1 AND user_id = wanted.user_id AND date BETWEEN week_start AND week_start + 6 AND ${IS_HOLIDAY}
    GROUP BY date HAVING sum(taken_pence) <> 0
  ) day`;

const hasPaidHoliday = (week) =>
  week.rules.paid_off.includes('holiday') &&
  week.days.some((day) => day.absences.some(({ kind }) => kind === 'holiday'));

/** Gives each week that needs it the `holiday` that `daysOffLines` takes. */
export const withHolidayPay = async (store, weeks) => {
  const wanted = weeks.filter(hasPaidHoliday);
  if (!wanted.length) return weeks;
  const found = await store.sql(
    `SELECT (${AVERAGE}) AS average_pence, (${FIXED}) AS fixed
     FROM ROWS FROM (json_to_recordset($2) AS (user_id uuid, week_start date)) WITH ORDINALITY wanted ORDER BY ordinality`,
    [JSON.stringify(wanted, ['user_id', 'week_start']), kindsWhere((kind) => kind.average)],
  );
  return weeks.map((week) => ({ ...week, holiday: found[wanted.indexOf(week)] }));
};

/** For each person whose `lines` have changed, the next week whose holiday no run has taken. A price reaches back to its start. */
export const nextHolidayWeeks = (store, lines) =>
  store.sql(
    `SELECT user_id, date_trunc('week', min(l.date))::date AS week_start
     FROM (
       SELECT user_id, date_trunc('week', min(date - CASE WHEN kind IN ('price', 'share') THEN ${LONGEST_PRICE_DAYS} ELSE 0 END))::date + 7 AS since
       FROM json_populate_recordset(NULL::pay_lines, $2) GROUP BY 1
     ) changed
     JOIN pay_lines l USING (user_id)
     WHERE l.company_id = $1 AND l.date BETWEEN since AND $3 AND l.untaken AND l.live AND ${IS_HOLIDAY} GROUP BY user_id`,
    [JSON.stringify(lines, ['user_id', 'date', 'kind']), pricingHorizon()],
  );
