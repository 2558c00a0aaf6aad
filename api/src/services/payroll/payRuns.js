// Each entry remembers the minutes and pence that runs have taken from it. A run takes the difference, so nothing goes twice.
import { sum } from '../../../../rules/basics/collections.js';
import { endOfDay } from '../../../../rules/basics/time.js';
import { takeTurn } from '../../db/connection.js';
import { PayRun } from '../../models/PayRun.js';
import { detailCsv, summaryCsv } from './csv.js';
import { FROM_ENTRY, inPages, totalByPerson } from './lines.js';

const UNPAID = `
  SELECT ${FROM_ENTRY}, e.minutes - e.paid_minutes AS minutes, coalesce(e.cost_pence, 0) - e.paid_pence AS pay_pence,
    e.paid_minutes <> 0 OR e.paid_pence <> 0 AS correction
  FROM clock_entries e
  WHERE e.company_id = $1 AND e.work_date <= $2 AND e.unpaid`;

const LINE =
  'entry_id, user_id, job_ref, site_address, activity, in_at, out_at, break_minutes, rate_pence, note, minutes, pay_pence, correction';

const LINES_OF_RUN = 'SELECT * FROM pay_run_lines WHERE company_id = $1 AND pay_run_id = $2';

const withTotals = (rows) => ({
  rows,
  minutes: sum(rows, (row) => row.minutes),
  pay_pence: sum(rows, (row) => row.pay_pence),
});

/** What a run up to `to` would take, and what it would leave behind. */
export const previewPayRun = async (store, to) => {
  const [left] = await store.sql(
    `SELECT count(*) FILTER (WHERE status = 'open') AS open, count(*) FILTER (WHERE status = 'submitted') AS submitted,
       count(*) FILTER (WHERE status = 'rejected') AS rejected
     FROM clock_entries WHERE company_id = $1 AND status <> 'approved' AND in_at < $2 AND NOT dismissed`,
    [endOfDay(to)],
  );
  return { to, left, ...withTotals(await totalByPerson(store, UNPAID, [to])) };
};

export const makePayRun = async (store, { id, to }) => {
  await takeTurn(`pay runs of ${store.actor.company_id}`);
  await store.sql(
    `WITH unpaid AS (${UNPAID} FOR NO KEY UPDATE OF e),
     taken AS (
       UPDATE clock_entries e SET paid_minutes = e.paid_minutes + unpaid.minutes, paid_pence = e.paid_pence + unpaid.pay_pence
       FROM unpaid WHERE e.id = unpaid.entry_id
     )
     INSERT INTO pay_run_lines (company_id, pay_run_id, ${LINE}) SELECT $1, $3, ${LINE} FROM unpaid`,
    [to, id],
  );
  return store(PayRun).create({
    id,
    to,
    made_by: store.actor.id,
    ...withTotals(await totalByPerson(store, LINES_OF_RUN, [id])),
  });
};

export const downloadPayRun = async (store, id, { detail }) => {
  const run = await store(PayRun).get(id);
  const name = `pay-run-to-${run.to}`;
  if (!detail) return summaryCsv(name, run.rows);
  return detailCsv(name, run.rows, (person) =>
    inPages(store, `${LINES_OF_RUN} AND user_id = $3`, [id, person.user_id]),
  );
};
