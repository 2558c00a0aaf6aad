// What the clerk should know of each row of a run, beyond its sum.
import { byId, groupBy } from '../../../../rules/basics/collections.js';
import { weekStart } from '../../../../rules/basics/time.js';
import { isSubcontractor } from '../../../../rules/cis/cis.js';
import { cisStatusOn } from '../../../../rules/cis/statuses.js';
import { kindsWhere, WORK_KINDS } from '../../../../rules/pay/kinds.js';
import { shortfallIn } from '../../../../rules/pay/minimumWage.js';
import { readTogether } from '../../db/connection.js';
import { earningsOf } from '../pay/earnings.js';
import { UNTAKEN } from './items.js';

const USUAL_WEEKS = 4;

/** The middle of what runs took for each of a person's weeks before this one, if there are two or more. */
const usualPay = (store, userIds, to) =>
  store.sql(
    `SELECT person AS id, (
       SELECT round(percentile_cont(0.5) WITHIN GROUP (ORDER BY pence)) FROM (
         SELECT sum(pence) AS pence FROM pay_run_weeks
         WHERE user_id = person AND week_start >= $3::date - ${7 * USUAL_WEEKS} AND week_start < $3 AND company_id = $1 GROUP BY week_start
       ) weeks WHERE pence > 0 HAVING count(*) > 1
     ) AS pence FROM unnest($2::uuid[]) person`,
    [userIds, weekStart(to)],
  );

/** Each week that the run takes work from, whole, at basic rate. */
const wageWeeks = (store, userIds, to) =>
  store.sql(
    `SELECT * FROM (
       SELECT DISTINCT user_id, date_trunc('week', date)::date AS week_start FROM pay_lines l
       WHERE ${UNTAKEN} AND kind = ANY ($3) AND user_id = ANY ($4)
     ) taken, LATERAL (
       SELECT round(sum(pence - premium_pence)) AS pence, sum(minutes) AS minutes
       FROM ${earningsOf('taken.user_id', 'week_start', 'week_start + 6')} WHERE kind = ANY ($3)
     ) week WHERE minutes > 0 ORDER BY week_start`,
    [to, kindsWhere((kind) => kind.wage), userIds],
  );

const sharesWithoutHours = (store, to) =>
  store.sql(
    `SELECT l.user_id, (SELECT site_address FROM jobs WHERE id = p.job_id) FROM pay_lines l JOIN prices p ON p.id = l.source_id
     WHERE ${UNTAKEN} AND l.kind = 'share' AND NOT EXISTS (
       SELECT FROM pay_lines WHERE (user_id, job_id) = (l.user_id, p.job_id) AND date BETWEEN p."from" AND p."to" AND kind = ANY ($3) AND minutes > 0
     )`,
    [to, WORK_KINDS],
  );

/** Sickness, and days off with no pay. One that a run had taken, and that has been undone, has fewer than no half days. */
const unpaidDays = (store, to) =>
  store.sql(
    `SELECT user_id, date, description AS kind, sum(half_days - taken_half_days) AS half_days FROM pay_lines l
     WHERE ${UNTAKEN} AND kind = 'absence' AND NOT EXISTS (
       SELECT FROM pay_lines WHERE (user_id, date, source_id) = (l.user_id, l.date, l.source_id) AND kind <> 'absence'
     ) GROUP BY 1, 2, 3 HAVING sum(half_days - taken_half_days) <> 0 ORDER BY date`,
    [to],
  );

const peopleWithHoursLeft = (store, to) =>
  store.sql(
    `SELECT DISTINCT user_id FROM clock_entries WHERE company_id = $1 AND status <> 'approved' AND NOT dismissed AND work_date BETWEEN $2 AND $3`,
    [weekStart(to), to],
  );

const byPerson = (rows) => {
  const rowsOf = groupBy(rows, (row) => row.user_id);
  return (row) => rowsOf.get(row.user_id)?.map(({ user_id: _, ...rest }) => rest) ?? [];
};

/** Adds what `warningKindsOf` and the list of days to enter by hand need. A week split between payroll and CIS has no usual pay. */
export const withWarnings = async (store, rows, { to, people, company }) => {
  const idsOf = (some) => some.map((row) => row.user_id);
  const employees = rows.filter((row) => !isSubcontractor(row));
  const [usual, weeks, shares, days, withHoursLeft] = await readTogether(
    () => usualPay(store, idsOf(rows), to),
    () => wageWeeks(store, idsOf(employees), to),
    () => sharesWithoutHours(store, to),
    () => unpaidDays(store, to),
    () => peopleWithHoursLeft(store, to),
  );
  const [usualOf, personFor] = [byId(usual), byId(people)];
  const [weeksOf, sharesOf, daysOf] = [weeks, shares, days].map(byPerson);
  const [split, waiting] = [rows.filter((row) => row.formerly), withHoursLeft].map((some) => new Set(idsOf(some)));
  return rows.map((row) => {
    const person = personFor.get(row.user_id);
    const isEmployedOn = (date) => !isSubcontractor(row) && !isSubcontractor({ cis_status: cisStatusOn(person, date) });
    return {
      ...row,
      has_hours_left: waiting.has(row.user_id),
      usual_pence: split.has(row.user_id) ? null : usualOf.get(row.user_id).pence,
      below_minimum: weeksOf(row)
        .filter((week) => isEmployedOn(week.week_start))
        .flatMap((week) => shortfallIn(week, person.wage_band, company.minimum_wages) ?? []),
      shares_without_hours: sharesOf(row).map((share) => share.site_address),
      unpaid_days: daysOf(row).filter((day) => isEmployedOn(day.date)),
    };
  });
};
