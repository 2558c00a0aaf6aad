import { clamp } from '../../../../rules/basics/collections.js';
import { addDays, daysBetween, endOfDay, startOfDay, today } from '../../../../rules/basics/time.js';
import { pricingHorizon } from '../pay/holidayPay.js';
import { hasShareOf, loadPayRules } from '../pay/weeks.js';
import { calendarRecords, loadCalendarColumns } from '../rota/calendar.js';
import { payRulesOn } from '../../../../rules/pay/payRules.js';
import { everInGang } from '../rota/reach.js';

const [FIRST_DATE, LAST_DATE] = ['2000-01-01', '2099-12-31'];
const WEEKS_IN_A_STEP = 150;

const mondayOf = (date) => `${date} + 1 - extract(isodow FROM ${date})::int`;

// $2 is the people. $3 and $4 are the dates, and $5 and $6 their instants. $7 is the bank holidays that are paid.
const WEEKS_WITH_PAY = `
  WITH people AS (SELECT id, created_at FROM users WHERE company_id = $1 AND id = ANY ($2))
  SELECT DISTINCT user_id, ${mondayOf('date')} AS week_start FROM (
    SELECT user_id, work_date AS date FROM clock_entries
    WHERE company_id = $1 AND user_id = ANY ($2) AND in_at >= $5 AND in_at < $6 AND work_date BETWEEN $3 AND $4 AND status <> 'approved'
    UNION ALL SELECT user_id, date FROM pay_lines WHERE user_id = ANY ($2) AND date BETWEEN $3 AND $4
    UNION ALL SELECT user_id, date FROM extras WHERE user_id = ANY ($2) AND date BETWEEN $3 AND $4
    UNION ALL SELECT p.id, "to" FROM prices JOIN people p ON ${hasShareOf('p.id')} WHERE company_id = $1 AND "to" BETWEEN $3 AND $4
    UNION ALL SELECT p.id, day FROM people p, unnest($7::date[]) day WHERE day >= p.created_at::date - 1
    UNION ALL SELECT p.id, day::date FROM absences b
    JOIN people p ON p.id = b.user_id OR p.id IN (${everInGang('b.gang_id')}),
    generate_series(greatest(b."from", $3)::timestamp, least(b."to", $4)::timestamp, '1 day') day
    WHERE b.company_id = $1 AND b."to" >= $3 AND b."from" <= $4
  ) dated`;

/** How many people's weeks from that date can be read in one short step. */
export const peopleAtATime = (from) => {
  const weeks = Math.max(1, daysBetween(from ?? FIRST_DATE, today()) / 7);
  return Math.floor(clamp(WEEKS_IN_A_STEP / weeks, 1, WEEKS_IN_A_STEP));
};

const paidBankHolidays = async (store, from, to) => {
  const rules = await loadPayRules(store);
  if (!rules.some((each) => each.paid_off.includes('bank_holiday'))) return [];
  const holidays = calendarRecords(await loadCalendarColumns(store), from, to).bank_holidays;
  return holidays.map(({ date }) => date).filter((date) => payRulesOn(rules, date).paid_off.includes('bank_holiday'));
};

/** These people's weeks between two dates, of which either may be open, that could hold any pay. Bank holidays count up to `horizon`. */
export const findWeeks = async (store, { userIds, from, to }, horizon = pricingHorizon()) => {
  const [first, last] = [from ?? FIRST_DATE, to ?? LAST_DATE];
  const holidays = await paidBankHolidays(store, first, [last, horizon].sort()[0]);
  return store.sql(WEEKS_WITH_PAY, [userIds, first, last, startOfDay(first), endOfDay(addDays(last, 1)), holidays]);
};
