import { byId, groupBy, sortBy, sum } from '../../../../rules/basics/collections.js';
import { addDays, endOfDay, weekStart } from '../../../../rules/basics/time.js';
import { whoSwitchedCis, markFormerPay } from '../../../../rules/cis/statuses.js';
import { AMOUNTS, holdsSomething } from '../../../../rules/pay/lines.js';
import { isHeldOver, itemsFor, rowsFor, totalsOf, untakenOf } from '../../../../rules/payroll/run.js';
import { peopleByName } from './items.js';

const MOST_LEFT_BEHIND = 200;
const USUAL_WEEKS = 4;

/** The lines `l` that a run up to the date $2 has something to take from. */
export const UNTAKEN = 'l.company_id = $1 AND l.date <= $2 AND l.untaken';

const GROUPED = 'user_id, kind, pct, rate_pence, description, corrects';
const SUMS = AMOUNTS.flatMap((field) => [field, `taken_${field}`]).map((field) => `sum(${field}) AS ${field}`);

/**
 * Adds `usual_pence`: the middle of what runs took for each of the person's weeks before this one, if there are two or more.
 * A week that is split between payroll and CIS is not compared.
 */
export const withUsualPay = async (store, rows, to) => {
  const usual = await store.sql(
    `SELECT person AS id, (
       SELECT round(percentile_cont(0.5) WITHIN GROUP (ORDER BY pence)) FROM (
         SELECT sum(taken_pence) AS pence FROM pay_lines
         WHERE user_id = person AND date >= $3::date - ${7 * USUAL_WEEKS} AND date < $3 AND company_id = $1 GROUP BY ($3::date - 1 - date) / 7
       ) weeks WHERE pence > 0 HAVING count(*) > 1
     ) AS pence FROM unnest($2::uuid[]) person`,
    [rows.map((row) => row.user_id), weekStart(to)],
  );
  const usualOf = byId(usual);
  const split = new Set(rows.filter((row) => row.formerly).map((row) => row.user_id));
  return rows.map((row) => ({ ...row, usual_pence: split.has(row.user_id) ? null : usualOf.get(row.user_id).pence }));
};

const findLeftBehind = (store, to) =>
  store.sql(
    `SELECT user_id, work_date + 1 - extract(isodow FROM work_date)::int AS week_start,
       ${['open', 'submitted', 'rejected'].map((status) => `count(*) FILTER (WHERE status = '${status}') AS ${status}`)}
     FROM clock_entries WHERE company_id = $1 AND status <> 'approved' AND in_at < $2 AND work_date <= $3 AND NOT dismissed GROUP BY 1, 2`,
    [endOfDay(addDays(to, 1)), to],
  );

// Added up by the database, but for those whose pay goes by its date.
const loadUntaken = async (store, people, to) => {
  const values = [to, whoSwitchedCis(people).map((person) => person.id)];
  const sums = await store.sql(
    `SELECT ${GROUPED}, ${SUMS} FROM pay_lines l WHERE ${UNTAKEN} AND user_id <> ALL ($3) GROUP BY ${GROUPED}`,
    values,
  );
  const dated = await store.sql(`SELECT * FROM pay_lines l WHERE ${UNTAKEN} AND user_id = ANY ($3)`, values);
  return [...sums.map(untakenOf).filter(holdsSomething), ...markFormerPay(people, itemsFor(dated))];
};

/** What a run up to `to` would take, and whose weeks it would leave behind. */
export const previewPayRun = async (store, to) => {
  const people = await peopleByName(store);
  const everyone = rowsFor(people, await loadUntaken(store, people, to));
  const rows = await withUsualPay(
    store,
    everyone.filter((row) => !isHeldOver(row)),
    to,
  );

  const weeksOf = groupBy(await findLeftBehind(store, to), (week) => week.user_id);
  const weeks = people.flatMap(({ id, name }) => (weeksOf.get(id) ?? []).map((week) => ({ ...week, name })));
  const left = Object.fromEntries(
    ['open', 'submitted', 'rejected'].map((status) => [status, sum(weeks, (week) => week[status])]),
  );
  return {
    to,
    rows,
    ...totalsOf(rows),
    held_over: everyone.filter(isHeldOver),
    left,
    left_behind: sortBy(weeks, (week) => week.week_start).slice(0, MOST_LEFT_BEHIND),
  };
};
