// The year's holiday record: a row for each day off, and one for each adjustment.
import { chunks, groupBy, sortBy, sortByName } from '../../../../rules/basics/collections.js';
import { HOLIDAY_KINDS, totalDays } from '../../../../rules/holiday/balance.js';
import { totalPence } from '../../../../rules/pay/lines.js';
import { User } from '../../models/User.js';
import { amount, csvDownload, figure } from '../plumbing/download.js';
import { loadManyBalances, onBooksIn } from './balances.js';
import { getHolidayYear } from './years.js';

const PEOPLE_PER_READ = 25;

const COLUMNS = [
  { heading: 'Name', value: (row) => row.person.name },
  { heading: 'Payroll number', value: (row) => row.person.payroll_number },
  { heading: 'Date', value: (row) => row.date },
  { heading: 'Type', value: (row) => HOLIDAY_KINDS[row.kind] ?? 'Adjustment' },
  { heading: 'Days off', value: (row) => row.days },
  { heading: 'Holiday pay', value: (row) => amount(row.pence) },
  { heading: 'Days added', value: (row) => figure(row.added) },
  { heading: 'Note', value: (row) => row.note },
];

const loadHolidayPay = (store, people, { from, to }) =>
  store.sql(
    `SELECT user_id, date, description AS kind, pence FROM pay_lines
     WHERE company_id = $1 AND user_id = ANY ($2) AND date BETWEEN $3 AND $4
       AND kind <> 'extra' AND description = ANY ($5) AND pence <> 0`,
    [people.map((person) => person.id), from, to, Object.keys(HOLIDAY_KINDS)],
  );

const rowsOf = (person, { dates, adjustments }, payLines = []) => {
  const days = [...groupBy([...dates, ...payLines], ({ date, kind }) => `${date} ${kind}`).values()].map((parts) => {
    const [{ date, kind, name }] = parts;
    return { person, date, kind, days: totalDays(parts), pence: totalPence(parts), note: name };
  });
  const adjusted = adjustments.map(({ date, days: added, reason }) => ({ person, date, added, note: reason }));
  return sortBy([...days, ...adjusted], (row) => row.date);
};

export const exportHoliday = async (store, { date }) => {
  const year = await getHolidayYear(store, date);
  const rows = [];
  for (const people of chunks(sortByName(await store(User).all(onBooksIn(year))), PEOPLE_PER_READ)) {
    const balances = await loadManyBalances(store, people, year);
    const payOf = groupBy(await loadHolidayPay(store, people, year), (line) => line.user_id);
    rows.push(...people.flatMap((person, place) => rowsOf(person, balances[place], payOf.get(person.id))));
  }
  return csvDownload(`holiday-${year.from}.csv`, COLUMNS, rows);
};
