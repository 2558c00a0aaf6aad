import { Op } from 'sequelize';
import { groupBy } from '../../../../rules/basics/collections.js';
import { dayName } from '../../../../rules/basics/dayNames.js';
import { invalid, notFound, stale } from '../../../../rules/basics/refusal.js';
import { addDays, londonDate, startOfDay, today } from '../../../../rules/basics/time.js';
import { rowsIn } from '../../../../rules/payroll/run.js';
import { stillToRecord } from '../../../../rules/payroll/toPay.js';
import { CisPayment } from '../../models/CisPayment.js';
import { PayRun } from '../../models/PayRun.js';
import { paymentsOfRun, recordPayment } from '../cis/payments.js';
import { getPayRun } from './payRuns.js';

// Two monthly returns. A run that is older than that has been dealt with some other way.
const DAYS_TO_RECORD = 62;

const checkPaidOn = async (store, run, paidOn) => {
  const [{ first }] = await store.sql(
    'SELECT min(in_at) AS first FROM pay_run_lines WHERE company_id = $1 AND pay_run_id = $2',
    [run.id],
  );
  const earliest = [londonDate(first), londonDate(run.created_at)].sort()[0];
  if (paidOn < earliest)
    throw invalid(`That is before the work, which began on ${dayName(earliest, 'D MMM YYYY')}.`, 'paid_on');
};

/** Each subcontractor who is still to record gets a CIS payment. `changes` give other amounts, and nothing makes none. */
export const recordCisOfRun = async (store, id, { paid_on: paidOn, rows: changes }) => {
  const run = await getPayRun(store, id);
  const rows = stillToRecord(run.rows, run.cis_payments);
  const isAmong = (some) => (change) => some.some((row) => row.user_id === change.user_id);
  if (!changes.every(isAmong(rowsIn(run.rows, 'cis')))) throw notFound('subcontractor');
  const isRepeat = changes.some((change) => change.gross_pence !== 0 && !isAmong(rows)(change));
  if (run.cis_payments.length && (isRepeat || !rows.length))
    throw stale(`Those CIS payments for pay run ${run.number} have already been recorded.`);
  await checkPaidOn(store, run, paidOn);

  for (const row of rows) {
    const { gross_pence: gross, materials_pence: materials } =
      changes.find((change) => change.user_id === row.user_id) ?? {};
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
  if (payments.length === run.cis_payments.length) throw invalid('There is nothing here to pay to a subcontractor.');
  return payments;
};

/** The recent runs that have subcontractors still to record, with how many. */
export const runsToRecord = async (store) => {
  const since = startOfDay(addDays(today(), -DAYS_TO_RECORD));
  const runs = await store(PayRun).all({ created_at: { [Op.gte]: since } }, { order: [['number']] });
  const payments = await store(CisPayment).all({ pay_run_id: runs.map((run) => run.id) });
  const paymentsOf = groupBy(payments, (payment) => payment.pay_run_id);
  return runs
    .map(({ id, number, rows }) => ({ id, number, people: stillToRecord(rows, paymentsOf.get(id) ?? []).length }))
    .filter((run) => run.people);
};
