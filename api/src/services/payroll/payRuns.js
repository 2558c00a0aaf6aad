import { pick } from '../../../../rules/basics/collections.js';
import { endOfDay } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { AMOUNTS } from '../../../../rules/pay/lines.js';
import { payRunFileName } from '../../../../rules/payroll/fileNames.js';
import { holdsSomething, itemsFor, PART, rowsFor, totalsOf, untakenOf } from '../../../../rules/payroll/run.js';
import { PayRun } from '../../models/PayRun.js';
import { finishReviews } from '../hours/review.js';
import { holdPay } from '../pay/lines.js';
import { announce } from '../plumbing/live.js';
import { detailCsv, RUN_FORMAT, summaryCsv } from './csv.js';
import { ITEM_DETAILS, itemsOfRun, peopleByName, WITH_ENTRY } from './items.js';

const UNTAKEN = 'l.company_id = $1 AND l.date <= $2 AND l.untaken';

const GROUPED = 'user_id, kind, pct, rate_pence, description, corrects';
const SUMS = AMOUNTS.flatMap((field) => [field, `taken_${field}`]).map((field) => `sum(${field}) AS ${field}`);

const ITEM = [
  ...['user_id', 'source_id', ...PART, ...AMOUNTS],
  ...['job_ref', 'site_address', 'activity', 'in_at', 'out_at', 'break_minutes', 'note'],
];

const withTotals = (rows) => ({ rows, ...totalsOf(rows) });

/** What a run up to `to` would take, and what it would leave behind. */
export const previewPayRun = async (store, to) => {
  const [left] = await store.sql(
    `SELECT count(*) FILTER (WHERE status = 'open') AS open, count(*) FILTER (WHERE status = 'submitted') AS submitted,
       count(*) FILTER (WHERE status = 'rejected') AS rejected
     FROM clock_entries WHERE company_id = $1 AND status <> 'approved' AND in_at < $2 AND NOT dismissed`,
    [endOfDay(to)],
  );
  const lines = await store.sql(`SELECT ${GROUPED}, ${SUMS} FROM pay_lines l WHERE ${UNTAKEN} GROUP BY ${GROUPED}`, [
    to,
  ]);
  return { to, left, ...withTotals(rowsFor(await peopleByName(store), lines.map(untakenOf).filter(holdsSomething))) };
};

const nextNumber = async (store) =>
  (await store.sql('SELECT coalesce(max(number), 0) + 1 AS number FROM pay_runs WHERE company_id = $1'))[0].number;

export const makePayRun = async (store, { id, to }) => {
  await holdPay(store);
  await finishReviews(store);
  const items = itemsFor(
    await store.sql(`SELECT l.*, ${ITEM_DETAILS} FROM pay_lines l ${WITH_ENTRY} WHERE ${UNTAKEN}`, [to]),
  );
  const totals = withTotals(rowsFor(await peopleByName(store), items));
  const run = await store(PayRun).create({
    id,
    to,
    number: await nextNumber(store),
    format: RUN_FORMAT,
    made_by: store.actor.id,
    ...totals,
  });
  await store.sql(
    `WITH taken AS (
       UPDATE pay_lines l SET ${AMOUNTS.map((field) => `taken_${field} = ${field}`)}, corrects = true, last_run_id = $3 WHERE ${UNTAKEN}
     )
     INSERT INTO pay_run_lines (company_id, pay_run_id, ${ITEM})
     SELECT $1, $3, ${ITEM} FROM json_populate_recordset(NULL::pay_run_lines, $4)`,
    [to, id, JSON.stringify(items.map((item) => pick(item, ITEM)))],
  );
  announce(
    store.actor.company_id,
    TOPIC.pay,
    run.rows.map((row) => row.user_id),
  );
  return run;
};

export const listPayRuns = (store, query) =>
  store(PayRun).page({}, query, { by: ['number'], descending: true, without: ['rows'] });

export const getPayRun = (store, id) => store(PayRun).get(id);

export const downloadPayRun = async (store, id, file) => {
  const run = await getPayRun(store, id);
  const name = payRunFileName(run, file);
  if (!file.detail) return summaryCsv(name, run.rows, run.format);
  return detailCsv(name, run.rows, (row) => itemsOfRun(store, id, row.user_id), run.format);
};
