import { byId, groupBy, sortBy, sum, unique } from '../../../../rules/basics/collections.js';
import { isAdmin, isOffice } from '../../../../rules/basics/roles.js';
import {
  addDays,
  daysFrom,
  endOfDay,
  nowInstant,
  startOfDay,
  weekOf,
  weekStart,
} from '../../../../rules/basics/time.js';
import { hoursIn, isWork, totalPence } from '../../../../rules/pay/lines.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { pageOf, readCursor } from '../../models/paging.js';
import { binder } from '../../models/store.js';
import { loadMyRota, loadRotaRecords } from '../rota/records.js';
import { entryConditions, findEntries, NAMED } from './entries.js';
import { absencesIn, loadWeekSheets } from './weekSheets.js';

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

const IN_TAB = {
  pending: `e.status <> 'approved' AND e.status <> 'rejected'`,
  rejected: `e.status = 'rejected' AND NOT e.dismissed`,
  approved: `e.status = 'approved'`,
};

const NO_GANG = '00000000-0000-0000-0000-000000000000';

/** Gives each gang its `entries`, and its `people`: those with hours in it, and those who were in it on any day of the week. */
const withPeople = async (store, gangs, found, monday) => {
  const gangIds = gangs.map((gang) => gang.id);
  const range = weekOf(monday);
  const records = await (isOffice(store.actor)
    ? loadRotaRecords(store, { ...range, gangIds })
    : loadMyRota(store, range));
  const rota = readRota(records, nowInstant());
  const dates = daysFrom(monday, 7);
  const gangIdsOf = (id) =>
    unique(dates.map((date) => rota.dayOf(id, date)).flatMap((day) => (day.on_books && day.gang_id) || []));
  const inGangs = [
    ...found.map((entry) => ({ id: entry.user_id, name: entry.user_name, gang_id: entry.gang_id ?? NO_GANG })),
    ...records.people.flatMap(({ id, name }) => gangIdsOf(id).map((gangId) => ({ id, name, gang_id: gangId }))),
  ].filter((person) => gangIds.includes(person.gang_id));

  const { entries, sheetOf } = await loadWeekSheets(store, {
    monday,
    userIds: [...byId(inGangs).keys()],
    entries: found,
  });
  // Someone who worked in two gangs has each entry's pay under its own, and their extras under the one that they belong to.
  const gangOfEntry = new Map(found.map((entry) => [entry.id, entry.gang_id ?? NO_GANG]));
  const describe = ({ id, name, gang_id: gangId }) => {
    const sheet = sheetOf(id);
    const gangOf = (line) =>
      isWork(line) ? gangOfEntry.get(line.source_id) : (rota.dayOf(id, line.date).own_gang_id ?? gangId);
    const lines = sheet.lines.filter((line) => gangOf(line) === gangId);
    return {
      id,
      user_id: id,
      name,
      hints: sheet.hints,
      ...hoursIn(lines),
      pay_pence: totalPence(lines),
      absences: absencesIn(rota, id, monday),
    };
  };
  return gangs.map((gang) => ({
    ...gang,
    entries: entries.filter((entry) => (entry.gang_id ?? NO_GANG) === gang.id),
    people: [...byId(inGangs.filter((person) => person.gang_id === gang.id)).values()].map(describe),
  }));
};

/** A page of the gangs that have entries in the tab, each with all of its entries for the week. */
export const loadBoard = async (store, { week, tab, limit, cursor }) => {
  const me = store.actor;
  const keys = ['name', 'id'];
  const [lastName, lastId] = cursor ? readCursor(cursor, keys) : ['', NO_GANG];
  const { from, to } = weekOf(week);
  const inTab = (gang) =>
    `EXISTS (SELECT FROM clock_entries e WHERE e.company_id = $1 AND ${gang} AND in_at >= $2 AND in_at < $3 AND work_date BETWEEN $9 AND $10 AND ${IN_TAB[tab]})`;
  const gangs = await store.sql(
    `SELECT * FROM (
       SELECT id, name, colour FROM gangs g WHERE company_id = $1 AND ($4 OR id = ANY ($5)) AND ${inTab('e.gang_id = g.id')}
       UNION ALL SELECT '${NO_GANG}', 'No gang', NULL WHERE $4 AND ${inTab('e.gang_id IS NULL')}
     ) listed WHERE (name, id) > ($6, $7) ORDER BY name, id LIMIT $8`,
    [startOfDay(from), endOfDay(addDays(to, 1)), isOffice(me), me.led_gang_ids, lastName, lastId, limit + 1, from, to],
  );
  const page = pageOf(gangs, limit, keys);
  const ids = page.rows.map((gang) => gang.id);
  const where = (bind) => `e.gang_id = ANY (${bind(ids)})${ids.includes(NO_GANG) ? ' OR e.gang_id IS NULL' : ''}`;
  const found = await findEntries(
    store,
    { from, to, where: (bind) => `(${where(bind)}) AND e.twin_of IS NULL` },
    { columns: NAMED },
  );
  return page.withRows(await withPeople(store, page.rows, found, from));
};
