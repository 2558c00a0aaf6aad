// Reading entries. `findEntries` adds the caller's scope to every query, so no view or total can show more than the list does.
import { maySee } from '../../../../rules/hours/decisions.js';
import { flagsAt } from '../../../../rules/hours/flags.js';
import { forbidden, notFound } from '../../../../rules/basics/refusal.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { overlap } from '../../../../rules/hours/shifts.js';
import { endOfDay, startOfDay } from '../../../../rules/basics/time.js';
import { pageOf, readCursor } from '../../models/paging.js';
import { binder } from '../../models/store.js';

/** What a row, a cell or a bar needs. */
export const BRIEF = `e.id, e.user_id, e.job_id, e.activity, e.gang_id, e.work_date, e.in_at, e.out_at, e.break_minutes, e.minutes,
  e.status, e.flags, e.version, e.late_tap, e.dismissed, e.distance_m`;

const NAMES = `(SELECT name FROM users WHERE id = e.user_id) AS user_name, (SELECT site_address FROM jobs WHERE id = e.job_id)`;

export const NAMED = `${BRIEF}, e.rejected_reason, e.edited, e.cost_pence, ${NAMES}`;

const WHOLE = `e.*, ${NAMES}, (SELECT ref FROM jobs WHERE id = e.job_id) AS job_ref, (SELECT name FROM gangs WHERE id = e.gang_id) AS gang_name,
  (SELECT name FROM users WHERE id = e.clocked_by) AS clocked_by_name`;

export const present = ({
  finish_taps: _taps,
  checked: _checked,
  paid_minutes: _minutes,
  paid_pence: _pence,
  unpaid: _unpaid,
  ...entry
}) => {
  entry.flags = flagsAt(entry, Date.now());
  return entry;
};

/** SQL for the entries `e` that the caller may see and that match the filters. */
export const entryConditions = (me, { from, to, ...filters }, bind) =>
  [
    'e.company_id = $1',
    me.role === 'supervisor' && `(e.user_id = ${bind(me.id)} OR e.gang_id = ANY (${bind(me.led_gang_ids)}))`,
    me.role !== 'supervisor' && !isOffice(me) && `e.user_id = ${bind(me.id)}`,
    from && `e.in_at >= ${bind(startOfDay(from))}`,
    to && `e.in_at < ${bind(endOfDay(to))}`,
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
  return pageOf(
    await findEntries(store, { ...filters, where }, { order: 'e.in_at DESC, e.id DESC', limit: limit + 1 }),
    limit,
    keys,
  );
};

/** `justChanged` lets an editor see the result of an edit that moved the entry to another gang. */
export const getEntry = async (store, id, { justChanged = false } = {}) => {
  const [entry] = await store.sql(`SELECT ${WHOLE} FROM clock_entries e WHERE e.company_id = $1 AND e.id = $2`, [id]);
  if (!entry) throw notFound('entry');
  if (!justChanged && !maySee(store.actor, entry)) throw forbidden('Those hours are not yours or your gang’s.');
  return present(entry);
};

export const getEntryWithOverlaps = async (store, id) => {
  const entry = await getEntry(store, id);
  const where = (bind) =>
    `e.status <> 'rejected' AND (e.out_at IS NULL OR e.out_at > ${bind(entry.in_at)}) AND e.id <> ${bind(id)}`;
  const clashes = entry.flags.includes('overlap') || entry.flags.includes('duplicate');
  const later = clashes
    ? await findEntries(store, { user_id: entry.user_id, where }, { columns: NAMED, limit: 20 })
    : [];
  const cover = (other) => (entry.status === 'rejected' ? other.in_at <= entry.in_at : overlap(entry, other));
  return { ...entry, overlaps: later.filter(cover) };
};
