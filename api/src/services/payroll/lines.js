// A line is one entry's hours and pay. Pay runs and the plain export are both made of lines.
import { setTimeout as sleep } from 'node:timers/promises';

const PAGE = 300;

/** The columns of a line that come straight from its entry `e`. */
export const FROM_ENTRY = `e.id AS entry_id, e.user_id, (SELECT ref FROM jobs WHERE id = e.job_id) AS job_ref,
  (SELECT site_address FROM jobs WHERE id = e.job_id), e.activity, e.in_at, e.out_at, e.break_minutes, e.rate_pence, e.note`;

/** One row for each person in `lines`, a query that yields user_id, minutes, rate_pence, pay_pence and correction. */
export const totalByPerson = (store, lines, values) =>
  store.sql(
    `SELECT u.id AS user_id, u.name, u.payroll_number, u.cis_status, totals.minutes, totals.rates_pence, totals.pay_pence, totals.corrections_pence
     FROM (
       SELECT user_id, sum(minutes) AS minutes, sum(pay_pence) AS pay_pence, array_remove(array_agg(DISTINCT rate_pence), NULL) AS rates_pence,
         coalesce(sum(pay_pence) FILTER (WHERE correction), 0) AS corrections_pence
       FROM (${lines}) lines GROUP BY user_id
     ) totals JOIN users u ON u.id = totals.user_id ORDER BY u.name, u.id`,
    values,
  );

/** Runs one of an export's many queries, then rests for as long as it took: the busier the server, the more the export gives way. */
export const givingWay = async (query) => {
  const start = performance.now();
  const rows = await query();
  await sleep(performance.now() - start);
  return rows;
};

/** Yields every row of the query `lines` in start order, a page at a time: a long query would hold up the embedded database. */
export async function* inPages(store, lines, values) {
  const next = values.length + 2;
  const pageAfter = `SELECT * FROM (${lines}) lines
    WHERE in_at >= $${next} AND (in_at, entry_id) > ($${next}, $${next + 1}) ORDER BY in_at, entry_id LIMIT ${PAGE}`;
  let last = { in_at: '-infinity', entry_id: '00000000-0000-0000-0000-000000000000' };
  while (last) {
    const page = await givingWay(() => store.sql(pageAfter, [...values, last.in_at, last.entry_id]));
    yield* page;
    last = page[PAGE - 1];
  }
}
