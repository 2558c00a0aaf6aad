import { byId, sortBy, sortByName } from '../../../../rules/basics/collections.js';
import { inChargeOf, isAdmin, isOffice } from '../../../../rules/basics/roles.js';
import {
  addDays,
  daysFrom,
  endOfDay,
  nowInstant,
  startOfDay,
  today,
  toInstant,
  weekOf,
} from '../../../../rules/basics/time.js';
import { LONG_SHIFT } from '../../../../rules/hours/flags.js';
import { missingDays } from '../../../../rules/hours/timesheets.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { loadMyRota } from '../rota/records.js';
import { findEntries, NAMED } from './entries.js';

const MOST = 200;

/** By person, the dates on which they have an entry, in whichever gang. */
const datesWorked = async (store, { from, to }, userIds) => {
  const people = await store.sql(
    `SELECT user_id, json_agg(DISTINCT work_date) AS dates FROM clock_entries
     WHERE company_id = $1 AND in_at >= $2 AND in_at < $3 AND NOT dismissed AND coalesce(user_id = ANY ($4), true) GROUP BY user_id`,
    [startOfDay(from), endOfDay(addDays(to, 1)), isOffice(store.actor) ? null : userIds],
  );
  return new Map(people.map((person) => [person.user_id, person.dates]));
};

const findMissingDays = async (store, week) => {
  const pastDates = daysFrom(week.from, 7).filter((date) => date < today());
  if (!pastDates.length) return [];
  const rota = readRota(await loadMyRota(store, { ...week, wholeCompany: true }), nowInstant());
  const missing = missingDays(rota, pastDates, await datesWorked(store, week, [...rota.people.keys()]));
  const theirs = missing.filter((day) => inChargeOf(store.actor, day.gang_id));
  return sortBy(
    sortByName(theirs, (day) => day.user_name),
    (day) => day.date,
  ).slice(0, MOST);
};

/** What needs a look before the week is approved. Only submitted entries keep to their own week: the rest would be forgotten. */
export const loadExceptions = async (store, date) => {
  const week = weekOf(date);
  const find = (filters) => findEntries(store, filters, { columns: NAMED, limit: MOST });
  const [missing, ...groups] = await Promise.all([
    findMissingDays(store, week),
    find({ ...week, where: () => 'e.needs_look' }),
    find({ where: () => `e.needs_look AND (e.status <> 'submitted' OR e.late_tap OR 'queried' = ANY (e.flags))` }),
    find({ status: 'open', where: (bind) => `e.in_at < ${bind(toInstant(Date.now() - LONG_SHIFT))}` }),
  ]);
  // Only an admin can change approved hours, so a query about them goes to one.
  const isTheirs = (entry) => entry.status !== 'approved' || entry.late_tap || isAdmin(store.actor);
  return { entries: sortBy([...byId(groups.flat()).values()].filter(isTheirs), (entry) => entry.in_at), missing };
};
