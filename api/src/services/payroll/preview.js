import { groupBy, sortBy, sum } from '../../../../rules/basics/collections.js';
import { addDays, endOfDay, today } from '../../../../rules/basics/time.js';
import { whoSwitchedCis, markFormerPay } from '../../../../rules/cis/statuses.js';
import { AMOUNTS, holdsSomething } from '../../../../rules/pay/lines.js';
import { isHeldOver, itemsFor, rowsFor, totalsOf, untakenOf } from '../../../../rules/payroll/run.js';
import { yearToAdd } from '../../../../rules/pay/minimumWage.js';
import { warningKindsOf } from '../../../../rules/payroll/warnings.js';
import { takeSubs } from '../../../../rules/payroll/toPay.js';
import { readTogether } from '../../db/connection.js';
import { getCompany } from '../company/companies.js';
import { peopleByName, UNTAKEN } from './items.js';
import { waitingSubs } from './subs.js';
import { withWarnings } from './warnings.js';

const MOST_LEFT_BEHIND = 200;

const GROUPED = 'user_id, kind, pct, rate_pence, description, corrects';
const SUMS = AMOUNTS.flatMap((field) => [field, `taken_${field}`]).map((field) => `sum(${field}) AS ${field}`);

const findLeftBehind = (store, to) =>
  store.sql(
    `SELECT user_id, work_date + 1 - extract(isodow FROM work_date)::int AS week_start,
       ${['open', 'submitted', 'rejected'].map((status) => `count(*) FILTER (WHERE status = '${status}') AS ${status}`)}
     FROM clock_entries WHERE company_id = $1 AND status <> 'approved' AND in_at < $2 AND work_date <= $3 AND NOT dismissed GROUP BY 1, 2`,
    [endOfDay(addDays(to, 1)), to],
  );

// Added up by the database, but for corrections, and for those whose pay goes by its date.
const loadUntaken = async (store, people, to) => {
  const values = [to, whoSwitchedCis(people).map((person) => person.id)];
  const isPlain = 'user_id <> ALL ($3) AND NOT corrects';
  const sums = await store.sql(
    `SELECT ${GROUPED}, ${SUMS} FROM pay_lines l WHERE ${UNTAKEN} AND ${isPlain} GROUP BY ${GROUPED}`,
    values,
  );
  const single = await store.sql(`SELECT * FROM pay_lines l WHERE ${UNTAKEN} AND NOT (${isPlain})`, values);
  return [...sums.map(untakenOf).filter(holdsSomething), ...markFormerPay(people, itemsFor(single))];
};

/** A run's `rows` for its untaken `items`, the rows that are `heldOver`, and the `subs` as the run would leave them. */
export const draftRun = async (store, people, items, to) => {
  const everyone = rowsFor(people, items);
  const company = await getCompany(store);
  const rows = await withWarnings(
    store,
    everyone.filter((row) => !isHeldOver(row)),
    { to, people, company },
  );
  const wageYear = yearToAdd(today(), company.minimum_wages);
  return { ...takeSubs(rows, await waitingSubs(store)), heldOver: everyone.filter(isHeldOver), wageYear };
};

/** What a run up to `to` would take, and whose weeks it would leave behind. */
export const previewPayRun = async (store, to) => {
  const people = await peopleByName(store);
  const [{ rows, heldOver, subs, wageYear }, leftBehind] = await readTogether(
    async () => draftRun(store, people, await loadUntaken(store, people, to), to),
    () => findLeftBehind(store, to),
  );
  const weeksOf = groupBy(leftBehind, (week) => week.user_id);
  const weeks = people.flatMap(({ id, name }) => (weeksOf.get(id) ?? []).map((week) => ({ ...week, name })));
  const left = Object.fromEntries(
    ['open', 'submitted', 'rejected'].map((status) => [status, sum(weeks, (week) => week[status])]),
  );
  return {
    to,
    rows,
    ...totalsOf(rows),
    warnings: rows.flatMap((row) => warningKindsOf(row).map((kind) => ({ user_id: row.user_id, kind }))),
    held_over: heldOver,
    subs_waiting: people.flatMap(({ id, name }) => {
      const owed = sum(
        subs.filter((sub) => sub.user_id === id),
        (sub) => sub.amount_pence - sub.taken_pence,
      );
      return owed && !rows.some((row) => row.user_id === id) ? { user_id: id, name, pence: owed } : [];
    }),
    wage_year_to_add: wageYear,
    left,
    left_behind: sortBy(weeks, (week) => week.week_start).slice(0, MOST_LEFT_BEHIND),
  };
};
