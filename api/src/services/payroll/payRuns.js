import { pick } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
import { invalid, stale } from '../../../../rules/basics/refusal.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { markFormerPay } from '../../../../rules/cis/statuses.js';
import { AMOUNTS, LINE_KEY } from '../../../../rules/pay/lines.js';
import { payRunFileName } from '../../../../rules/payroll/fileNames.js';
import { checkLostRun } from '../../../../rules/payroll/lostRun.js';
import { isInRow, itemsFor, keyOfItem, PART, rowsIn, totalsOf } from '../../../../rules/payroll/run.js';
import { asRecorded } from '../../../../rules/payroll/toPay.js';
import { PayRun } from '../../models/PayRun.js';
import { paymentsOfRun } from '../cis/payments.js';
import { announce } from '../plumbing/live.js';
import { detailCsv, RUN_FORMAT, summaryCsv } from './csv.js';
import { ITEM_DETAILS, itemsOfRun, peopleByName, UNTAKEN, WITH_ENTRY } from './items.js';
import { describePackageFile, downloadPackageFile } from './packageFiles.js';
import { draftRun } from './preview.js';
import { markSubsTaken } from './subs.js';
import { checkAgainstRestore } from './restoreGuard.js';

const ITEM = [
  ...['user_id', 'source_id', 'formerly', ...PART, ...AMOUNTS],
  ...['job_ref', 'site_address', 'activity', 'in_at', 'out_at', 'break_minutes', 'note'],
];

const LINE = ['user_id', ...LINE_KEY];

const nextNumber = async (store) =>
  (await store.sql('SELECT coalesce(max(number), 0) + 1 AS number FROM pay_runs WHERE company_id = $1'))[0].number;

export const makePayRun = async (store, values) => {
  const { id, to, expected_pence: expected, already_paid: alreadyPaid = false } = values;
  await checkAgainstRestore(store, alreadyPaid);
  const people = await peopleByName(store);
  const lines = await store.sql(`SELECT l.*, ${ITEM_DETAILS} FROM pay_lines l ${WITH_ENTRY} WHERE ${UNTAKEN}`, [to]);
  const untaken = markFormerPay(people, itemsFor(lines));
  const { rows, heldOver, subs } = await draftRun(store, people, untaken, to);
  const isHeld = (item) => heldOver.some((row) => isInRow(item, row));
  const items = untaken.filter((item) => !isHeld(item));
  const totals = totalsOf(rows);
  if (typeof expected === 'number' && expected !== totals.pay_pence)
    throw stale(
      `This run has changed since you checked it, and now comes to ${pounds(totals.pay_pence)}. Nothing was made.`,
    );
  if (alreadyPaid) checkLostRun(values.lost_pence, totals);
  if (!rows.length) throw invalid('Everything approved up to this date is already in a pay run.', 'to');

  const made = {
    number: await nextNumber(store),
    format: RUN_FORMAT,
    made_by: store.actor.id,
    already_paid: alreadyPaid,
  };
  const run = await store(PayRun).create({ id, to, rows, ...totals, ...made });
  await markSubsTaken(store, subs);
  await store.sql(
    `WITH wanted AS (
       SELECT ${LINE}, pence - taken_pence AS owed FROM pay_lines l WHERE ${UNTAKEN} AND NOT EXISTS (
         SELECT FROM json_populate_recordset(NULL::pay_lines, $5) held
         WHERE (held.user_id, held.source_id, held.kind, held.pct) = (l.user_id, l.source_id, l.kind, l.pct)
           AND coalesce(held.date = l.date, true)
       )
     ), taken AS (
       UPDATE pay_lines SET ${AMOUNTS.map((field) => `taken_${field} = ${field}`)}, corrects = true, last_run_id = $3, former_rate_pence = NULL
       WHERE (${LINE}) IN (SELECT ${LINE} FROM wanted)
     ), weeks AS (
       INSERT INTO pay_run_weeks SELECT $1, user_id, date_trunc('week', date)::date, $3, sum(owed) FROM wanted GROUP BY 2, 3
     )
     INSERT INTO pay_run_lines (company_id, pay_run_id, ${ITEM})
     SELECT $1, $3, ${ITEM} FROM json_populate_recordset(NULL::pay_run_lines, $4)`,
    [
      to,
      id,
      JSON.stringify(items.map((item) => pick(item, ITEM))),
      JSON.stringify(untaken.filter(isHeld).map(keyOfItem)),
    ],
  );
  announce(
    store.actor.company_id,
    TOPIC.pay,
    rows.map((row) => row.user_id),
  );
  return { ...run, cis_payments: [] };
};

export const listPayRuns = (store, query) =>
  store(PayRun).page({}, query, { by: ['number'], descending: true, without: ['rows'] });

export const getPayRun = async (store, id) => ({
  ...(await store(PayRun).get(id)),
  cis_payments: await paymentsOfRun(store, id),
});

export const describePackageOfRun = async (store, id, layout) =>
  describePackageFile(store, await store(PayRun).get(id), layout);

export const downloadPayRun = async (store, id, file) => {
  const run = await store(PayRun).get(id);
  if (file.layout) return downloadPackageFile(store, run, file);
  const payments = await paymentsOfRun(store, id);
  const [name, rows] = [
    payRunFileName(run, file),
    rowsIn(run.rows, file.group).map((row) => asRecorded(row, payments)),
  ];
  if (!file.detail) return summaryCsv(name, rows, run.format);
  return detailCsv(name, rows, itemsOfRun(store, id, rows), run.format);
};
