// Reading entries. `findEntries` adds the caller's scope to every query, so no view or total can show more than the list does.
import { forbidden, notFound } from '../../../../rules/basics/refusal.js';
import { addDays, endOfDay, startOfDay } from '../../../../rules/basics/time.js';
import { entryScopeOf, maySee } from '../../../../rules/hours/access.js';
import { flagsAt } from '../../../../rules/hours/flags.js';
import { overlap } from '../../../../rules/hours/shifts.js';
import { pageOf, readCursor } from '../../models/paging.js';
import { binder } from '../../models/store.js';
import { withPrices } from '../pay/prices.js';

/** What a row, a cell or a bar needs. */
export const BRIEF = `e.id, e.user_id, e.job_id, e.activity, e.gang_id, e.work_date, e.in_at, e.out_at, e.break_minutes, e.minutes,
  e.status, e.flags, e.version, e.late_tap, e.dismissed, e.distance_m, e.night_visit, e.twin_of`;

const NAMES = `(SELECT name FROM users WHERE id = e.user_id) AS user_name, (SELECT site_address FROM jobs WHERE id = e.job_id),
  (SELECT ref FROM jobs WHERE id = e.job_id) AS job_ref`;

export const NAMED = `${BRIEF}, e.rejected_reason, e.edited, e.missed, e.place_words, e.break_waived, e.day_count, e.withdrawn_at, ${NAMES}`;

const WHOLE = `e.*, ${NAMES}, (SELECT name FROM gangs WHERE id = e.gang_id) AS gang_name,
  (SELECT name FROM users WHERE id = e.clocked_by) AS clocked_by_name`;

export const present = ({ taps, checked, needs_look, shared, ...entry }) => {
  entry.flags = flagsAt(entry, Date.now());
  return entry;
};

const inScope = (scope, bind) => {
  if (scope.everyone) return 'true';
  const own = `e.user_id = ${bind(scope.user_id)}`;
  return scope.gang_ids.length ? `(${own} OR e.gang_id = ANY (${bind(scope.gang_ids)}))` : own;
};

/** SQL for the entries `e` that the caller may see and that match the filters. */
export const entryConditions = (me, { from, to, ...filters }, bind) =>
  [
    'e.company_id = $1',
    inScope(entryScopeOf(me), bind),
    // The instants are for the index. A night's later entries start on the day after their date.
    from && `e.in_at >= ${bind(startOfDay(from))} AND e.work_date >= ${bind(from)}`,
    to && `e.in_at < ${bind(endOfDay(addDays(to, 1)))} AND e.work_date <= ${bind(to)}`,
    ...['user_id', 'job_id', 'gang_id', 'status'].map(
      (column) => filters[column] && `e.${column} = ${bind(filters[column])}`,
    ),
    filters.where && `(${filters.where(bind)})`,
  ]
    .filter(Boolean)
    .join(' AND ');

/** `filters.where` is a function of `bind` that returns one more condition. */
export const findEntries = async (store, filters, { columns = WHOLE, order = 'e.in_at, e.id', limit = 'ALL' } = {}) => {
  const { bind, values } = binder();
  const conditions = entryConditions(store.actor, filters, bind);
  return (
    await store.sql(
      `SELECT ${columns} FROM clock_entries e WHERE ${conditions} ORDER BY ${order} LIMIT ${limit}`,
      values,
    )
  ).map(present);
};

export const listEntries = async (store, { limit, cursor, ...filters }) => {
  const keys = ['in_at', 'id'];
  const last = cursor && readCursor(cursor, keys);
  const where = last && ((bind) => `(e.in_at, e.id) < (${bind(last[0])}, ${bind(last[1])})`);
  const entries = await findEntries(
    store,
    { ...filters, where },
    { order: 'e.in_at DESC, e.id DESC', limit: limit + 1 },
  );
  const page = pageOf(entries, limit, keys);
  return page.withRows(await withPrices(store, page.rows));
};

/** `justChanged` lets an editor see the result of an edit that moved the entry to another gang. */
export const getEntry = async (store, id, { justChanged = false } = {}) => {
  const [entry] = await store.sql(`SELECT ${WHOLE} FROM clock_entries e WHERE e.company_id = $1 AND e.id = $2`, [id]);
  if (!entry) throw notFound('entry');
  if (!justChanged && !maySee(store.actor, entry)) throw forbidden('Those hours are not yours or your gang’s.');
  return present(entry);
};

export const getPricedEntry = async (store, id, options) =>
  (await withPrices(store, [await getEntry(store, id, options)]))[0];

export const getEntryWithOverlaps = async (store, id) => {
  const entry = await getPricedEntry(store, id);
  const where = (bind) =>
    `e.status <> 'rejected' AND (e.out_at IS NULL OR e.out_at > ${bind(entry.in_at)}) AND e.id <> ${bind(id)}`;
  const clashes = !entry.twin_of && (entry.flags.includes('overlap') || entry.flags.includes('duplicate'));
  const later = clashes
    ? await findEntries(store, { user_id: entry.user_id, where }, { columns: NAMED, limit: 20 })
    : [];
  const cover = (other) => (entry.status === 'rejected' ? other.in_at <= entry.in_at : overlap(entry, other));
  const around = { user_id: entry.user_id, from: addDays(entry.work_date, -1), to: addDays(entry.work_date, 1) };
  const twins = await findEntries(store, { ...around, where: (bind) => `e.twin_of = ${bind(id)}` });
  return { ...entry, overlaps: later.filter(cover), twins };
};
