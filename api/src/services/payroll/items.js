// An item is a line as a file shows it, with its entry's times and its job. Pay runs and the plain export are both made of them.
import { groupBy, sortByName } from '../../../../rules/basics/collections.js';
import { WORK_KINDS } from '../../../../rules/pay/kinds.js';
import { isInRow } from '../../../../rules/payroll/run.js';
import { givingWay } from '../plumbing/givingWay.js';

const PAGE = 300;

/** The lines `l` that a run up to the date $2 has something to take from. */
export const UNTAKEN = 'l.company_id = $1 AND l.date <= $2 AND l.untaken';

/** Joins each line `l` to its entry `e`, if it has one. */
export const WITH_ENTRY = `LEFT JOIN LATERAL (
  SELECT * FROM clock_entries WHERE id = l.source_id AND l.kind IN ('${WORK_KINDS.join("', '")}') LIMIT 1
) e ON true`;

export const ITEM_DETAILS = `
  (SELECT ref FROM jobs WHERE id = coalesce(e.job_id, l.job_id)) AS job_ref,
  (SELECT site_address FROM jobs WHERE id = coalesce(e.job_id, l.job_id)),
  coalesce(e.in_at, l.date::timestamp AT TIME ZONE 'Europe/London') AS in_at, e.out_at, e.activity, e.break_minutes, e.note`;

export const peopleByName = async (store) =>
  sortByName(
    await store.sql(
      'SELECT id, name, payroll_number, cis_status, earlier_cis, wage_band FROM users WHERE company_id = $1 ORDER BY id',
    ),
  );

const ITEMS_OF_RUN = 'SELECT * FROM pay_run_lines WHERE company_id = $1 AND pay_run_id = $2 AND user_id = ANY ($3)';
const IN_ORDER = 'ORDER BY user_id, in_at, source_id, kind, pct';

const PEOPLE_AT_A_TIME = 20;
const LONGEST_WEEK_MINUTES = 7 * 24 * 60;

// A page at a time: a long query would hold up the embedded database.
const readItems = async (store, runId, userIds) => {
  const items = [];
  for (let offset = 0; items.length === offset; offset += PAGE)
    items.push(
      ...(await givingWay(() =>
        store.sql(`${ITEMS_OF_RUN} ${IN_ORDER} OFFSET $4 LIMIT ${PAGE}`, [runId, userIds, offset]),
      )),
    );
  return items;
};

/** Returns a function that gives the items of each of `rows` in turn. People with only a week's are read several together. */
export const itemsOfRun = (store, runId, rows) => {
  let itemsOf = new Map();
  return async (row) => {
    if (!itemsOf.has(row.user_id)) {
      const next = rows.slice(rows.indexOf(row)).slice(0, PEOPLE_AT_A_TIME);
      const together = next.every((each) => each.minutes < LONGEST_WEEK_MINUTES) ? next : [row];
      const items = await readItems(
        store,
        runId,
        together.map((each) => each.user_id),
      );
      itemsOf = groupBy(items, (item) => item.user_id);
    }
    return itemsOf.get(row.user_id)?.filter((item) => isInRow(item, row)) ?? [];
  };
};
