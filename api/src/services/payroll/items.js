// An item is a line as a file shows it, with its entry's times and its job. Pay runs and the plain export are both made of them.
import { setTimeout as sleep } from 'node:timers/promises';
import { sortByName } from '../../../../rules/basics/collections.js';

const PAGE = 300;

/** Joins each line `l` to its entry `e`, if it has one. */
export const WITH_ENTRY = `LEFT JOIN LATERAL (
  SELECT * FROM clock_entries WHERE id = l.source_id AND l.kind NOT IN ('extra', 'absence') LIMIT 1
) e ON true`;

export const ITEM_DETAILS = `
  (SELECT ref FROM jobs WHERE id = coalesce(e.job_id, l.job_id)) AS job_ref,
  (SELECT site_address FROM jobs WHERE id = coalesce(e.job_id, l.job_id)),
  coalesce(e.in_at, l.date::timestamp AT TIME ZONE 'Europe/London') AS in_at, e.out_at, e.activity, e.break_minutes, e.note`;

export const peopleByName = async (store) =>
  sortByName(
    await store.sql(
      'SELECT id, name, payroll_number, cis_status, earlier_cis FROM users WHERE company_id = $1 ORDER BY id',
    ),
  );

/** Runs one of an export's many queries, then rests for as long as it took: the busier the server, the more the export gives way. */
export const givingWay = async (query) => {
  const start = performance.now();
  const rows = await query();
  await sleep(performance.now() - start);
  return rows;
};

/** Yields the items of one of a run's rows, a page at a time: a long query would hold up the embedded database. */
export async function* itemsOfRun(store, runId, row) {
  let page = [];
  for (let offset = 0; offset === 0 || page.length === PAGE; offset += PAGE) {
    page = await givingWay(() =>
      store.sql(
        `SELECT * FROM pay_run_lines WHERE company_id = $1 AND pay_run_id = $2 AND user_id = $3 AND formerly = $5
         ORDER BY in_at, source_id, kind, pct OFFSET $4 LIMIT ${PAGE}`,
        [runId, row.user_id, offset, Boolean(row.formerly)],
      ),
    );
    yield* page;
  }
}
