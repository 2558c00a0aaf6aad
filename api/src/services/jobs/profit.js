import { byId } from '../../../../rules/basics/collections.js';
import { notFound } from '../../../../rules/basics/refusal.js';
import { endOfDay, startOfDay } from '../../../../rules/basics/time.js';
import { totalMinutes, totalPay } from '../../../../rules/hours/shifts.js';
import { COST_KINDS } from '../../../../rules/jobs/costSchemas.js';
import { JOB_TOTALS } from '../../../../rules/pay/lines.js';
import { pageOf, readCursor } from '../../models/paging.js';
import { binder } from '../../models/store.js';
import { withPrices } from '../pay/prices.js';

// A lost job earns nothing, whatever value it was given.
const PROFIT = `CASE WHEN stage = 'lost' THEN nullif(-cost_pence, 0) ELSE agreed_value_pence - cost_pence END`;

const STANDINGS = ['earning', 'unpriced', 'not_won', 'not_started'];

// A job with approved hours is being worked, even if nobody has moved its stage on.
const SECTION = `CASE
  WHEN cost_pence = 0 AND approved_minutes = 0 THEN ${STANDINGS.indexOf('not_started')}
  WHEN stage = 'lost' OR (stage IN ('lead', 'quoted') AND approved_minutes = 0) THEN ${STANDINGS.indexOf('not_won')}
  WHEN unpriced_minutes > 0 THEN ${STANDINGS.indexOf('unpriced')}
  ELSE ${STANDINGS.indexOf('earning')} END`;

const withStanding = ({ section, ...job }) => ({ ...job, standing: STANDINGS[section] });

// Read from running totals, so the work grows with the number of jobs and not with the hours and costs behind them.
const figuresOf = (wanted) => `
  SELECT *, ${SECTION} AS section, ${PROFIT} AS profit_pence,
    CASE WHEN stage <> 'lost' THEN round((agreed_value_pence - cost_pence) * 100.0 / nullif(agreed_value_pence, 0), 1) END AS margin_pct
  FROM (
    SELECT *, labour_pence + hire_pence + accommodation_pence + other_pence AS cost_pence FROM (
      SELECT j.id, j.ref, j.client_name, j.site_address, j.stage, j.archived, j.agreed_value_pence,
        ${JOB_TOTALS.map((total) => `coalesce(t.${total}, 0) AS ${total}`)},
        ${COST_KINDS.map((kind) => `coalesce(c.${kind}_pence, 0) AS ${kind}_pence`)}
      FROM jobs j
      LEFT JOIN job_totals t ON t.job_id = j.id
      LEFT JOIN job_cost_totals c ON c.job_id = j.id
      WHERE j.company_id = $1 AND ${wanted}
    ) kinds
  ) totals`;

const WAITING = `clock_entries WHERE company_id = $1 AND job_id = ANY ($2) AND status = 'submitted'`;

/** With no agreed value there is no profit or margin: both are null. */
export const profitOfJob = async (store, id) => {
  const [job] = await store.sql(figuresOf('j.id = $2'), [id]);
  if (!job) throw notFound('job');
  const waiting = await store.sql(`SELECT id, user_id, work_date, status, minutes FROM ${WAITING}`, [[id]]);
  const priced = await withPrices(store, waiting);
  return { ...withStanding(job), unapproved_minutes: totalMinutes(priced), unapproved_pence: totalPay(priced) };
};

// Without their cost, which would mean pricing the week of everyone on these jobs.
const withUnapprovedMinutes = async (store, jobs) => {
  const ids = jobs.map((job) => job.id);
  const waiting = byId(
    await store.sql(`SELECT job_id AS id, sum(minutes) AS minutes FROM ${WAITING} GROUP BY 1`, [ids]),
  );
  return jobs.map((job) => ({ ...job, unapproved_minutes: waiting.get(job.id)?.minutes ?? 0 }));
};

// Hours are a one-row subquery, which is one index probe a job. An EXISTS may be planned as a scan of every entry in the range.
const activeBetween = (from, to, bind) => `(
  j.id IN (SELECT job_id FROM cost_entries WHERE company_id = $1 AND date BETWEEN ${bind(from)} AND ${bind(to)})
  OR (SELECT true FROM clock_entries WHERE job_id = j.id AND in_at >= ${bind(startOfDay(from))} AND in_at < ${bind(endOfDay(to))}
        AND status <> 'rejected' ORDER BY in_at LIMIT 1)
)`;

const ORDER = ['section', 'place', 'ref'];

const asReported = ({ place, ...figures }) => {
  const job = withStanding(figures);
  return job.standing === 'not_started' ? { ...job, profit_pence: null, margin_pct: null } : job;
};

/**
 * Best margin first, and jobs with none after them. The other standings follow, since their margins cannot be compared.
 * The dates choose the jobs; the figures are always for the whole job.
 */
export const profitReport = async (store, { from, to, limit, cursor }) => {
  const { bind, values } = binder();
  const wanted = from || to ? activeBetween(from ?? '2000-01-01', to ?? '2099-12-31', bind) : 'true';
  const after = cursor ? `(${ORDER}) > (${readCursor(cursor, ORDER).map(bind)})` : 'true';
  const rows = await store.sql(
    `SELECT * FROM (
       SELECT *, CASE section WHEN 0 THEN coalesce(-margin_pct, 'Infinity') ELSE cost_pence END AS place
       FROM (${figuresOf(wanted)}) figures
     ) ranked
     WHERE ${after} ORDER BY ${ORDER} LIMIT ${bind(limit + 1)}`,
    values,
  );
  const page = pageOf(rows, limit, ORDER);
  return page.withRows(await withUnapprovedMinutes(store, page.rows.map(asReported)));
};
