import { groupBy, sortBy, sum } from '../../../../rules/basics/collections.js';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { weekStart } from '../../../../rules/basics/time.js';
import { binder } from '../../models/store.js';
import { entryConditions } from './entries.js';

/** Submitted and queried entries that the caller can decide on, counted by week. */
export const countPending = async (store) => {
  const me = store.actor;
  const { bind, values } = binder();
  const where = isAdmin(me) ? null : () => `e.user_id <> ${bind(me.id)}`;
  const conditions = entryConditions(me, { where }, bind);
  const countOf = (kind) =>
    `SELECT work_date, count(*) FROM clock_entries e WHERE ${conditions} AND ${kind} GROUP BY 1`;
  const queried = `e.needs_look AND e.status <> 'submitted' AND 'queried' = ANY (e.flags) AND (e.status <> 'approved' OR ${isAdmin(me)})`;
  const days = await store.sql(`${countOf(`e.status = 'submitted'`)} UNION ALL ${countOf(queried)}`, values);
  const weeks = [...groupBy(days, (day) => weekStart(day.work_date))].map(([monday, each]) => ({
    week_start: monday,
    count: sum(each, (day) => day.count),
  }));
  return { count: sum(weeks, (week) => week.count), weeks: sortBy(weeks, (week) => week.week_start) };
};
