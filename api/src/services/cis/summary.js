import { pick, sortByName, sum } from '../../../../rules/basics/collections.js';
import { forReturn, taxMonthOf } from '../../../../rules/cis/cis.js';

import { amount, csvDownload } from '../plumbing/download.js';

const AMOUNTS = {
  gross_pence: 'Gross',
  materials_pence: 'Materials',
  deduction_pence: 'Deduction',
  net_pence: 'Net',
  return_gross_pence: 'Gross for the return',
  return_materials_pence: 'Materials for the return',
};

const BY_SUBCONTRACTOR = `
  SELECT p.user_id, u.name, array_agg(DISTINCT p.rate_pct ORDER BY p.rate_pct) AS rates_pct,
    coalesce(u.utr, (array_agg(p.utr ORDER BY p.utr IS NULL, p.paid_on DESC, p.created_at DESC))[1]) AS utr, u.verification_number,
    sum(p.gross_pence) AS gross_pence, sum(p.materials_pence) AS materials_pence,
    sum(p.deduction_pence) AS deduction_pence, sum(p.net_pence) AS net_pence
  FROM cis_payments p JOIN users u ON u.id = p.user_id
  WHERE p.company_id = $1 AND p.paid_on BETWEEN $2 AND $3 AND p.void_reason IS NULL AND coalesce(p.user_id = $4, true)
  GROUP BY p.user_id, u.id ORDER BY p.user_id`;

/** One line for each subcontractor paid in the tax month that holds `date`. A month with no lines is nil. */
export const summariseMonth = async (store, date, userId = null) => {
  const month = taxMonthOf(date);
  const [contractor] = await store.sql('SELECT name, utr, employer_reference FROM companies WHERE id = $1');
  const rows = (await store.sql(BY_SUBCONTRACTOR, [month.from, month.to, userId])).map((row) => ({
    ...row,
    return_gross_pence: forReturn(row.gross_pence),
    return_materials_pence: forReturn(row.materials_pence),
  }));
  const totals = Object.fromEntries(Object.keys(AMOUNTS).map((field) => [field, sum(rows, (row) => row[field])]));
  return { ...month, contractor, rows: sortByName(rows), totals };
};

export const summaryAsCsv = ({ from, to, rows }) => {
  const columns = [
    { heading: 'Tax month ending', value: () => to },
    { heading: 'Subcontractor', value: (row) => row.name },
    { heading: 'UTR', value: (row) => row.utr },
    { heading: 'Rate %', value: (row) => row.rates_pct.join(' and ') },
    ...Object.entries(AMOUNTS).map(([field, heading]) => ({ heading, value: (row) => amount(row[field]) })),
    { heading: 'Verification number', value: (row) => row.verification_number },
  ];
  return csvDownload(`cis-${from}-to-${to}.csv`, columns, rows);
};

/** The caller's own statement for a tax month: the summary with their row alone, if they were paid. */
export const myStatement = async (store, date) => {
  const { totals, contractor, ...summary } = await summariseMonth(store, date, store.actor.id);
  return { ...summary, contractor: pick(contractor, ['name', 'employer_reference']) };
};
