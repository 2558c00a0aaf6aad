import { groupBy, sortBy, sum } from '../../../../rules/basics/collections.js';
import { forbidden } from '../../../../rules/basics/refusal.js';
import { isAdmin, isOffice } from '../../../../rules/basics/roles.js';
import { endOfDay, startOfDay, weekOf, weekStart } from '../../../../rules/basics/time.js';
import { totalMinutes, totalPay } from '../../../../rules/hours/shifts.js';
import { pageOf, readCursor } from '../../models/paging.js';
import { binder } from '../../models/store.js';
import { User } from '../../models/User.js';
import { withPrices } from '../pay/prices.js';
import { entryConditions, findEntries, NAMED } from './entries.js';

export const loadWeek = async (store, { week, user_id: userId }) => {
  const me = store.actor;
  if (userId && userId !== me.id) {
    await store(User).get(userId);
    if (me.role === 'worker') throw forbidden('You can see only your own hours.');
  }
  const entries = await withPrices(store, await findEntries(store, { ...weekOf(week), user_id: userId }));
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
    await withPrices(store, await findEntries(store, { from, to, where }, { columns: NAMED })),
    (entry) => entry.gang_id ?? NO_GANG,
  );
  return page.withRows(page.rows.map((gang) => ({ ...gang, entries: entriesOf.get(gang.id) ?? [] })));
};
