// Loads what `priceWeek` needs. A week is { user_id, week_start }.
import { byId, groupBy, unique } from '../../../../rules/basics/collections.js';
import {
  addDays,
  daysFrom,
  endOfDay,
  inDateOrder,
  rangesOverlap,
  startOfDay,
  weekOf,
  weekStart,
} from '../../../../rules/basics/time.js';
import { payRulesOn } from '../../../../rules/pay/payRules.js';
import { shareOf } from '../../../../rules/pay/prices.js';
import { termsWithStatus } from '../../../../rules/pay/terms.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { readTogether } from '../../db/connection.js';
import { withHolidayPay } from './holidayPay.js';
import { loadRotaRecords } from '../rota/records.js';

export const weekOfEntry = (entry) => ({ user_id: entry.user_id, week_start: weekStart(entry.work_date) });

export const weekKey = (week) => `${week.user_id} ${week.week_start}`;

export const distinctWeeks = (weeks) => [...new Map(weeks.map((week) => [weekKey(week), week])).values()];

const WANTED = 'json_to_recordset($2) AS wanted (user_id uuid, week_start date, starts timestamptz, ends timestamptz)';

const asWanted = (weeks) =>
  JSON.stringify(
    weeks.map(({ user_id: userId, week_start: monday }) => ({
      user_id: userId,
      week_start: monday,
      starts: startOfDay(monday),
      ends: endOfDay(addDays(monday, 7)),
    })),
  );

// `OFFSET 0` keeps each to an index probe for a week, however many weeks the planner expects.
const inWeeks = (store, weeks, select) =>
  store.sql(
    `SELECT found.* FROM ${WANTED}, LATERAL (${select} AND company_id = $1 AND user_id = wanted.user_id OFFSET 0) found`,
    [asWanted(weeks)],
  );

const ON_ITS_DATES = 'date BETWEEN week_start AND week_start + 6';

const PRICED_FROM =
  'id, user_id, job_id, work_date, in_at, out_at, break_minutes, minutes, status, start_edited, break_waived, day_count, dismissed';

export const entriesOfWeeks = (store, weeks, columns = PRICED_FROM) =>
  inWeeks(
    store,
    weeks,
    `SELECT ${columns} FROM clock_entries WHERE in_at >= starts AND in_at < ends AND work_${ON_ITS_DATES}`,
  );

export const storedLinesOf = (store, weeks) => inWeeks(store, weeks, `SELECT * FROM pay_lines WHERE ${ON_ITS_DATES}`);

export const storedTermsOf = async (store, userIds) => {
  const rows = await store.sql(
    'SELECT user_id, "from", basis, rate_pence, overtime FROM rates WHERE company_id = $1 AND user_id = ANY ($2)',
    [userIds],
  );
  return groupBy(inDateOrder(rows), (row) => row.user_id);
};

const loadTerms = async (store, userIds) => {
  const rowsOf = await storedTermsOf(store, userIds);
  const people = await store.sql(
    'SELECT id, cis_status, earlier_cis FROM users WHERE company_id = $1 AND id = ANY ($2)',
    [userIds],
  );
  return new Map(people.map((person) => [person.id, termsWithStatus(person, rowsOf.get(person.id) ?? [])]));
};

export const loadPayRules = (store) => store.sql('SELECT * FROM pay_rules WHERE company_id = $1 ORDER BY "from"');

/** SQL for the prices in which the person `user` has a share. */
export const hasShareOf = (user) => `shares @> jsonb_build_array(jsonb_build_object('user_id', ${user}))`;

export const pricesBetween = (store, { from, to }) =>
  store.sql('SELECT * FROM prices WHERE company_id = $1 AND "to" >= $2 AND "from" <= $3 ORDER BY created_at, id', [
    from,
    to,
  ]);

// Every day is read as a past one, so that a price does not depend on when it was worked out.
export const LOOKING_BACK = '2100-01-01T00:00:00.000Z';

/**
 * Each week with its entries, terms, rules, extras, prices and `days` from the rota. `changedEntries` stand in for the stored ones.
 */
export const loadWeeks = async (store, weeks, { changedEntries = [] } = {}) => {
  if (!weeks.length) return [];
  const userIds = unique(weeks.map((week) => week.user_id));
  const mondays = weeks.map((week) => week.week_start).sort();
  const range = { from: mondays[0], to: addDays(mondays.at(-1), 6) };
  const [stored, extras, termsOf, datedRules, prices, records] = await readTogether(
    () => entriesOfWeeks(store, weeks),
    () => inWeeks(store, weeks, `SELECT * FROM extras WHERE ${ON_ITS_DATES}`),
    () => loadTerms(store, userIds),
    () => loadPayRules(store),
    () => pricesBetween(store, range),
    () => loadRotaRecords(store, { ...range, userIds }),
  );
  const entries = byId([...stored, ...changedEntries]);
  const rota = readRota(records, LOOKING_BACK);

  const entriesIn = groupBy(entries.values(), (entry) => weekKey(weekOfEntry(entry)));
  const extrasIn = groupBy(extras, (extra) => weekKey({ ...extra, week_start: weekStart(extra.date) }));
  const datesIn = new Map(unique(mondays).map((monday) => [monday, daysFrom(monday, 7)]));
  const loaded = weeks.map((week) => {
    const dates = datesIn.get(week.week_start);
    return {
      ...week,
      entries: entriesIn.get(weekKey(week)) ?? [],
      terms: termsOf.get(week.user_id) ?? [],
      rules: payRulesOn(datedRules, week.week_start),
      extras: extrasIn.get(weekKey(week)) ?? [],
      prices: prices.filter((price) => shareOf(price, week.user_id) && rangesOverlap(price, weekOf(week.week_start))),
      days: dates.map((date) => rota.dayOf(week.user_id, date)),
      bank_holidays: dates.filter(rota.bankHolidayOn),
    };
  });
  return withHolidayPay(store, loaded);
};
