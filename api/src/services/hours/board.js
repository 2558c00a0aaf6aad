// The week by gang: everyone who was due, off or working, with their entries and lines of pay.
import { byId, groupBy, pick, unique } from '../../../../rules/basics/collections.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { addDays, daysFrom, endOfDay, nowInstant, startOfDay, today, weekOf } from '../../../../rules/basics/time.js';
import { isWork } from '../../../../rules/pay/kinds.js';
import { hoursIn, totalPence } from '../../../../rules/pay/lines.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { pageInNameOrder } from '../../models/paging.js';
import { pricesBetween } from '../pay/weeks.js';
import { loadMyRota, loadRotaRecords, withJobsOf } from '../rota/records.js';
import { findEntries, NAMED } from './entries.js';
import { absencesIn, loadWeekSheets } from './weekSheets.js';

const IN_TAB = {
  all: 'NOT e.dismissed',
  pending: `e.status <> 'approved' AND e.status <> 'rejected'`,
  rejected: `e.status = 'rejected' AND NOT e.dismissed`,
  approved: `e.status = 'approved'`,
};

const NO_GANG = '00000000-0000-0000-0000-000000000000';

const DRAWN = ['source_id', 'date', 'kind', 'pct', 'minutes', 'half_days', 'description'];

const gangOfEntry = (entry) => entry.gang_id ?? NO_GANG;

/** Those who have an absence, an extra or a share in the week, since one of them may be in no gang. */
const peopleWithOtherPay = async (store, { from, to }) => {
  const people = await store.sql(
    `SELECT user_id FROM absences WHERE company_id = $1 AND user_id IS NOT NULL AND "to" >= $2 AND "from" <= $3
     UNION SELECT user_id FROM extras WHERE user_id IN (SELECT id FROM users WHERE company_id = $1) AND date BETWEEN $2 AND $3
     UNION SELECT (jsonb_array_elements(shares) ->> 'user_id')::uuid FROM prices WHERE company_id = $1 AND "to" BETWEEN $2 AND $3`,
    [from, to],
  );
  return people.map((person) => person.user_id);
};

const pricesOfWeek = async (store, range) => {
  const prices = isOffice(store.actor) ? await pricesBetween(store, range) : [];
  const jobs = byId(await withJobsOf(store, [], prices));
  return prices.map((price) => ({ ...price, site_address: jobs.get(price.job_id).site_address }));
};

/** Gives each gang its `entries`, `prices` and `people`. Someone who was with two gangs is under both, with each one's hours. */
const withPeople = async (store, gangs, found, range) => {
  const [gangIds, dates] = [gangs.map((gang) => gang.id), daysFrom(range.from, 7)];
  const userIds = gangIds.includes(NO_GANG) ? await peopleWithOtherPay(store, range) : [];
  const records = await (isOffice(store.actor)
    ? loadRotaRecords(store, { ...range, gangIds, userIds })
    : loadMyRota(store, range));
  const rota = readRota(records, nowInstant());
  const daysOf = new Map(
    records.people.map(({ id }) => [id, dates.map((date) => rota.dayOf(id, date)).filter((day) => day.employed)]),
  );
  const gangIdsOf = (id) => {
    const ids = unique(daysOf.get(id).flatMap((day) => ((day.on_books || day.absences.length) && day.gang_id) || []));
    return ids.length || !userIds.includes(id) ? ids : [NO_GANG];
  };
  const inGangs = [
    ...found.map((entry) => ({ id: entry.user_id, name: entry.user_name, gang_id: gangOfEntry(entry) })),
    ...records.people.flatMap(({ id, name }) => gangIdsOf(id).map((gangId) => ({ id, name, gang_id: gangId }))),
  ].filter((person) => gangIds.includes(person.gang_id));

  const { entries, sheetOf } = await loadWeekSheets(store, {
    monday: range.from,
    userIds: [...byId(inGangs).keys()],
    entries: found,
  });
  const entryFor = byId(found);
  const describe = ({ id, name, gang_id: gangId }) => {
    const [sheet, days] = [sheetOf(id), daysOf.get(id) ?? []];
    const gangOn = (date) =>
      days.find((day) => day.date === date)?.gang_id ?? (days.length ? gangIdsOf(id)[0] : null) ?? gangId;
    const gangOf = (line) =>
      isWork(line) ? entryFor.has(line.source_id) && gangOfEntry(entryFor.get(line.source_id)) : gangOn(line.date);
    const lines = sheet.lines.filter((line) => gangOf(line) === gangId);
    const isMissing = (day) =>
      day.on_books && day.due_at && day.date < today() && !sheet.datesWorked.includes(day.date);
    return {
      id,
      user_id: id,
      name,
      hints: sheet.hints,
      ...hoursIn(lines),
      pay_pence: totalPence(lines),
      lines: lines.map((line) => pick(line, DRAWN)),
      absences: absencesIn(rota, id, range.from).filter((absence) => gangOn(absence.date) === gangId),
      missing: days.filter((day) => day.gang_id === gangId && isMissing(day)).map((day) => day.date),
    };
  };
  const [entriesOf, prices] = [groupBy(entries, gangOfEntry), await pricesOfWeek(store, range)];
  return gangs.map((gang) => ({
    ...gang,
    entries: (entriesOf.get(gang.id) ?? []).map(({ lines: _, ...entry }) => entry),
    prices: prices.filter((price) => (price.gang_id ?? NO_GANG) === gang.id),
    people: [...byId(inGangs.filter((person) => person.gang_id === gang.id)).values()].map(describe),
  }));
};

/** A page of gangs, each with all of its entries for the week. Any tab but `all` has only the gangs with entries of that kind. Those in no gang end the last page. */
export const loadBoard = async (store, { week, tab, limit, cursor }) => {
  const me = store.actor;
  const { from, to } = weekOf(week);
  const isListed = (gang, otherwise) => `(${tab === 'all' ? otherwise : false} OR EXISTS (
    SELECT FROM clock_entries e WHERE e.company_id = $1 AND ${gang} AND in_at >= $2 AND in_at < $3 AND work_date BETWEEN $6 AND $7 AND ${IN_TAB[tab]}))`;
  const gangs = await store.sql(
    `SELECT id, name, colour FROM gangs g
     WHERE company_id = $1 AND ($4 OR id = ANY ($5)) AND ${isListed('e.gang_id = g.id', 'coalesce(disbanded_on >= $6, true)')}
     UNION ALL SELECT '${NO_GANG}', 'No gang', NULL WHERE $4 AND ${isListed('e.gang_id IS NULL', true)}`,
    [startOfDay(from), endOfDay(addDays(to, 1)), isOffice(me), me.led_gang_ids, from, to],
  );
  const isGang = (gang) => gang.id !== NO_GANG;
  const page = pageInNameOrder(gangs.filter(isGang), { limit, cursor });
  const listed = [...page.rows, ...(page.nextCursor ? [] : gangs.filter((gang) => !isGang(gang)))];
  const ids = listed.map((gang) => gang.id);
  const where = (bind) => `e.gang_id = ANY (${bind(ids)})${ids.includes(NO_GANG) ? ' OR e.gang_id IS NULL' : ''}`;
  const found = await findEntries(
    store,
    { from, to, where: (bind) => `(${where(bind)}) AND e.twin_of IS NULL` },
    { columns: NAMED },
  );
  return page.withRows((await withPeople(store, listed, found, { from, to })).filter((gang) => gang.people.length));
};
