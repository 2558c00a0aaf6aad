import { pick } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
import { invalid, notFound, stale } from '../../../../rules/basics/refusal.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { markFormerPay } from '../../../../rules/cis/statuses.js';
import { AMOUNTS } from '../../../../rules/pay/lines.js';
import { payRunFileName } from '../../../../rules/payroll/fileNames.js';
import { checkLostRun } from '../../../../rules/payroll/lostRun.js';
import {
  isHeldOver,
  isInRow,
  itemsFor,
  keyOfItem,
  PART,
  rowsFor,
  rowsIn,
  totalsOf,
} from '../../../../rules/payroll/run.js';
import { PayRun } from '../../models/PayRun.js';
import { paymentsOfRun, recordPayment } from '../cis/payments.js';
import { announce } from '../plumbing/live.js';
import { detailCsv, RUN_FORMAT, summaryCsv } from './csv.js';
import { ITEM_DETAILS, itemsOfRun, peopleByName, WITH_ENTRY } from './items.js';
import { describePackageFile, downloadPackageFile } from './packageFiles.js';
import { UNTAKEN, withUsualPay } from './preview.js';
import { checkAgainstRestore } from './restoreGuard.js';

const ITEM = [
  ...['user_id', 'source_id', 'formerly', ...PART, ...AMOUNTS],
  ...['job_ref', 'site_address', 'activity', 'in_at', 'out_at', 'break_minutes', 'note'],
];

const nextNumber = async (store) =>
  (await store.sql('SELECT coalesce(max(number), 0) + 1 AS number FROM pay_runs WHERE company_id = $1'))[0].number;

export const makePayRun = async (store, values) => {
  const { id, to, expected_pence: expected, already_paid: alreadyPaid = false } = values;
  await checkAgainstRestore(store, alreadyPaid);
  const people = await peopleByName(store);
  const lines = await store.sql(`SELECT l.*, ${ITEM_DETAILS} FROM pay_lines l ${WITH_ENTRY} WHERE ${UNTAKEN}`, [to]);
  const untaken = markFormerPay(people, itemsFor(lines));
  const everyone = rowsFor(people, untaken);
  const heldOver = everyone.filter(isHeldOver);
  const isHeld = (item) => heldOver.some((row) => isInRow(item, row));
  const items = untaken.filter((item) => !isHeld(item));
  const rows = await withUsualPay(
    store,
    everyone.filter((row) => !isHeldOver(row)),
    to,
  );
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
  await store.sql(
    `WITH taken AS (
       UPDATE pay_lines l SET ${AMOUNTS.map((field) => `taken_${field} = ${field}`)}, corrects = true, last_run_id = $3
       WHERE ${UNTAKEN} AND NOT EXISTS (
         SELECT FROM json_populate_recordset(NULL::pay_lines, $5) held
         WHERE (held.user_id, held.source_id, held.kind, held.pct) = (l.user_id, l.source_id, l.kind, l.pct)
           AND coalesce(held.date = l.date, true)
       )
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
  const [name, rows] = [payRunFileName(run, file), rowsIn(run.rows, file.group)];
  if (!file.detail) return summaryCsv(name, rows, run.format);
  return detailCsv(name, rows, itemsOfRun(store, id, rows), run.format);
};

/** A run's subcontractor pay becomes CIS payments, once. `changes` give other amounts, and an amount of nothing makes no payment. */
export const recordCisOfRun = async (store, id, { paid_on: paidOn, rows: changes }) => {
  const run = await getPayRun(store, id);
  if (run.cis_payments.length) throw stale(`The CIS payments for pay run ${run.number} have already been recorded.`);
  const rows = rowsIn(run.rows, 'cis');
  const changeFor = new Map(changes.map((change) => [change.user_id, change]));
  if ([...changeFor.keys()].some((userId) => !rows.some((row) => row.user_id === userId)))
    throw notFound('subcontractor');

  for (const row of rows) {
    const { gross_pence: gross, materials_pence: materials } = changeFor.get(row.user_id) ?? {};
    const payment = {
      user_id: row.user_id,
      paid_on: paidOn,
      gross_pence: gross ?? row.pay_pence,
      materials_pence: materials,
      pay_run_id: id,
    };
    if (payment.gross_pence > 0) await recordPayment(store, payment, { formerStatus: row.cis_status });
  }
  const payments = await paymentsOfRun(store, id);
  if (!payments.length) throw invalid('This run has nothing to pay to a subcontractor.');
  return payments;
};
