import { byId, groupBy, sortBy, sum } from '../../../../rules/basics/collections.js';
import { isException, LONG_SHIFT, WARNING_FLAGS } from '../../../../rules/hours/flags.js';
import { forbidden } from '../../../../rules/basics/refusal.js';
import { inChargeOf, isAdmin, isOffice } from '../../../../rules/basics/roles.js';
import { totalMinutes, totalPay } from '../../../../rules/hours/shifts.js';
import {
  addDays,
  daysFrom,
  endOfDay,
  nowInstant,
  startOfDay,
  today,
  toInstant,
  weekStart,
} from '../../../../rules/basics/time.js';
import { missingDays } from '../../../../rules/hours/timesheets.js';
import { pageOf, readCursor } from '../../models/paging.js';
import { binder } from '../../models/store.js';
import { User } from '../../models/User.js';
import { getCompany } from '../company/companies.js';
import { entryConditions, findEntries, NAMED } from './entries.js';
import { daysOffBetween, loadRota, ofMyCrew } from '../rota/rota.js';

const MOST_EXCEPTIONS = 200;

const weekOf = (date) => ({ from: weekStart(date), to: addDays(weekStart(date), 6) });

export const loadWeek = async (store, { week, user_id: userId }) => {
  const me = store.actor;
  if (userId && userId !== me.id) {
    await store(User).get(userId);
    if (me.role === 'worker') throw forbidden('You can see only your own hours.');
  }
  const entries = await findEntries(store, { ...weekOf(week), user_id: userId });
  const owner = userId ?? (me.role === 'worker' ? me.id : null);
  return {
    week_start: weekStart(week),
    user_id: owner,
    minutes: totalMinutes(entries),
    pay_pence: totalPay(entries),
    entries,
  };
};

/** Submitted entries that the caller can decide on, counted by week. */
export const countPending = async (store) => {
  const me = store.actor;
  const { bind, values } = binder();
  const where = isAdmin(me) ? null : () => `e.user_id <> ${bind(me.id)}`;
  const conditions = entryConditions(me, { status: 'submitted', where }, bind);
  const days = await store.sql(
    `SELECT work_date, count(*) FROM clock_entries e WHERE ${conditions} GROUP BY 1`,
    values,
  );
  const weeks = [...groupBy(days, (day) => weekStart(day.work_date))].map(([monday, each]) => ({
    week_start: monday,
    count: sum(each, (day) => day.count),
  }));
  return { count: sum(weeks, (week) => week.count), weeks: sortBy(weeks, (week) => week.week_start) };
};

const IN_TAB = {
  pending: `e.status <> 'approved' AND e.status <> 'rejected'`,
  rejected: `e.status = 'rejected' AND NOT e.dismissed`,
  approved: `e.status = 'approved'`,
};

const NO_GANG = '00000000-0000-0000-0000-000000000000';

/** A page of the gangs that have entries in the tab, each with all of its entries for the week. */
export const loadBoard = async (store, { week, tab, limit, cursor }) => {
  const me = store.actor;
  const keys = ['name', 'id'];
  const [lastName, lastId] = cursor ? readCursor(cursor, keys) : ['', NO_GANG];
  const { from, to } = weekOf(week);
  const inTab = (gang) =>
    `EXISTS (SELECT FROM clock_entries e WHERE e.company_id = $1 AND ${gang} AND in_at >= $2 AND in_at < $3 AND ${IN_TAB[tab]})`;
  const gangs = await store.sql(
    `SELECT * FROM (
       SELECT id, name, colour FROM gangs g WHERE company_id = $1 AND ($4 OR id = ANY ($5)) AND ${inTab('e.gang_id = g.id')}
       UNION ALL SELECT '${NO_GANG}', 'No gang', NULL WHERE $4 AND ${inTab('e.gang_id IS NULL')}
     ) listed WHERE (name, id) > ($6, $7) ORDER BY name, id LIMIT $8`,
    [startOfDay(from), endOfDay(to), isOffice(me), me.led_gang_ids, lastName, lastId, limit + 1],
  );
  const page = pageOf(gangs, limit, keys);
  const ids = page.rows.map((gang) => gang.id);
  const where = (bind) => `e.gang_id = ANY (${bind(ids)})${ids.includes(NO_GANG) ? ' OR e.gang_id IS NULL' : ''}`;
  const entriesOf = groupBy(
    await findEntries(store, { from, to, where }, { columns: NAMED }),
    (entry) => entry.gang_id ?? NO_GANG,
  );
  return page.withRows(page.rows.map((gang) => ({ ...gang, entries: entriesOf.get(gang.id) ?? [] })));
};

/** "user_id date" for each day of the week on which someone has an entry. The database sends a person's days as seven bits. */
const daysWorked = async (store, { from, to }) => {
  const { bind, values } = binder();
  const people = await store.sql(
    `SELECT user_id, bit_or(1 << (work_date - ${bind(from)})) AS days FROM clock_entries e
     WHERE company_id = $1 AND in_at >= ${bind(startOfDay(from))} AND in_at < ${bind(endOfDay(to))} AND NOT dismissed AND ${ofMyCrew(store.actor, bind)}
     GROUP BY user_id`,
    values,
  );
  return daysFrom(from, 7).flatMap((date, day) =>
    people.filter(({ days }) => days & (1 << day)).map((person) => `${person.user_id} ${date}`),
  );
};

const findMissingDays = async (store, { from, to }) => {
  const [rota, company, daysOff, worked] = await Promise.all([
    loadRota(store, { from, to, wholeCompany: true }),
    getCompany(store),
    daysOffBetween(store, from, to),
    daysWorked(store, { from, to }),
  ]);
  const accountedFor = new Set([...daysOff.map((day) => `${day.user_id} ${day.date}`), ...worked]);
  const people = byId(rota.people);
  const [membershipsOf, assignmentsOf] = [rota.memberships, rota.assignments].map((rows) =>
    groupBy(rows, (row) => row.gang_id),
  );
  const period = { company, accountedFor, monday: from, today: today(), now: nowInstant() };
  const missing = rota.gangs
    .filter((gang) => inChargeOf(store.actor, gang.id))
    .flatMap((gang) =>
      missingDays({
        ...period,
        memberships: membershipsOf.get(gang.id),
        assignments: assignmentsOf.get(gang.id) ?? [],
      }),
    )
    .filter((day) => people.get(day.user_id)?.added_on <= day.date)
    .map((day) => ({ ...day, id: `${day.user_id} ${day.date}`, user_name: people.get(day.user_id).name }));
  return sortBy([...byId(missing).values()], (day) => day.date).slice(0, MOST_EXCEPTIONS);
};

/** What needs a look before the week is approved. Forgotten clock-outs, duplicates and late taps show whatever their week. */
export const loadExceptions = async (store, week) => {
  const { from, to } = weekOf(week);
  const find = (filters) => findEntries(store, filters, { columns: NAMED, limit: MOST_EXCEPTIONS });
  const [missing, ...groups] = await Promise.all([
    findMissingDays(store, { from, to }),
    find({
      status: 'open',
      where: (bind) => `e.in_at < ${bind(toInstant(Date.now() - LONG_SHIFT))} OR e.flags && ${bind(WARNING_FLAGS)}`,
    }),
    find({ status: 'rejected', where: () => 'e.out_at IS NULL AND NOT e.dismissed' }),
    find({ status: 'submitted', from, to, where: (bind) => `e.flags && ${bind(WARNING_FLAGS)}` }),
    find({ where: () => 'e.late_tap' }),
  ]);
  const entries = [...byId(groups.flat()).values()].filter(isException);
  return { entries: sortBy(entries, (entry) => entry.in_at), missing };
};
