// The plain export: a report of approved hours between two dates. It records nothing.
import { chunks } from '../../../../rules/basics/collections.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { addDays, daysBetween } from '../../../../rules/basics/time.js';
import { whoSwitchedCis, markFormerPay } from '../../../../rules/cis/statuses.js';
import { AMOUNTS, isUnpricedLine } from '../../../../rules/pay/lines.js';
import { hoursReportName } from '../../../../rules/payroll/fileNames.js';
import { isInRow, rowsFor } from '../../../../rules/payroll/run.js';
import { binder } from '../../models/store.js';
import { entryConditions } from '../hours/entries.js';
import { givingWay } from '../plumbing/givingWay.js';
import { detailCsv, summaryCsv } from './csv.js';
import { ITEM_DETAILS, peopleByName, WITH_ENTRY } from './items.js';

const PERSON_DAYS_PER_QUERY = 700;
const DAYS_PER_PAGE = 200;

/** The lines that the caller may see: their own, and the hours of the gangs that they are in charge of. */
const selectLines = (store, { from, to, userIds, withEntry }, select, rest) => {
  const { bind, values } = binder();
  const visible = isOffice(store.actor)
    ? 'true'
    : `(l.user_id = ${bind(store.actor.id)} OR ${entryConditions(store.actor, {}, bind)})`;
  const lines = `pay_lines l ${withEntry || !isOffice(store.actor) ? WITH_ENTRY : ''}
    WHERE l.company_id = $1 AND l.user_id = ANY (${bind(userIds)}) AND l.date BETWEEN ${bind(from)} AND ${bind(to)} AND l.live AND ${visible}`;
  return givingWay(() => store.sql(`SELECT ${select} FROM ${lines} ${rest}`, values));
};

const GROUPED = 'l.user_id, l.kind, l.pct, l.rate_pence, l.description';

const loadRows = async (store, people, range) => {
  const sums = AMOUNTS.map((field) => `sum(l.${field}) AS ${field}`);
  const rows = [];
  for (const some of chunks(people, Math.ceil(PERSON_DAYS_PER_QUERY / (daysBetween(range.from, range.to) + 1)))) {
    const scope = { ...range, userIds: some.map((person) => person.id) };
    // Pay goes by its date for those who have changed between payroll and CIS.
    const grouped = whoSwitchedCis(some).length ? `${GROUPED}, l.date` : GROUPED;
    const columns = `${grouped}, ${sums}, min(l.date) AS first, max(l.date) AS last`;
    const parts = markFormerPay(some, await selectLines(store, scope, columns, `GROUP BY ${grouped}`));
    const datesOf = (row) => parts.filter((part) => isInRow(part, row)).flatMap((part) => [part.first, part.last]);
    rows.push(...rowsFor(some, parts).map((row) => ({ ...row, dates: datesOf(row).sort() })));
  }
  const maySeePay = (row) => isOffice(store.actor) || row.user_id === store.actor.id;
  return rows.map((row) =>
    maySeePay(row) ? row : { ...row, payroll_number: null, cis_status: null, hides_pay: true },
  );
};

async function* itemsOf(store, people, row) {
  const { user_id: userId, dates } = row;
  for (let from = dates[0]; from <= dates.at(-1); from = addDays(from, DAYS_PER_PAGE)) {
    const [to] = [addDays(from, DAYS_PER_PAGE - 1), dates.at(-1)].sort();
    const columns = `${GROUPED}, l.date, ${AMOUNTS.map((field) => `l.${field}`)}, ${ITEM_DETAILS}`;
    const items = await selectLines(
      store,
      { from, to, userIds: [userId], withEntry: true },
      columns,
      'ORDER BY in_at, l.source_id, l.pct',
    );
    yield* markFormerPay(people, items)
      .filter((item) => isInRow(item, row))
      .map((item) => (isUnpricedLine(item) ? { ...item, pence: null } : item));
  }
}

export const exportHours = async (store, range) => {
  const people = await peopleByName(store);
  const rows = await loadRows(store, people, range);
  const name = hoursReportName(range);
  return range.detail ? detailCsv(name, rows, (row) => itemsOf(store, people, row)) : summaryCsv(name, rows);
};
