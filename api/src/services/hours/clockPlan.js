import { byId } from '../../../../rules/basics/collections.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { addDays, nowInstant, startOfDay, today, weekStart } from '../../../../rules/basics/time.js';
import { loadMyRota, withJobsOf } from '../rota/records.js';
import { BRIEF, findEntries, NAMED } from './entries.js';

const DAYS_BEFORE = 7;
// My week shows seven days, and must still be right after a week with no signal.
const DAYS_AHEAD = 14;

const NEWS_SHOWN_FROM = 90;

const OWN = `${NAMED}, e.note, e.query, e.answer, e.news`;

/** Those of `userIds` who are clocked in. A supervisor may know that much of someone who is with another gang. */
const clockedIn = async (store, userIds) => {
  const open = await store.sql(
    `SELECT user_id FROM clock_entries WHERE company_id = $1 AND status = 'open' AND user_id = ANY ($2)`,
    [userIds],
  );
  return open.map((entry) => entry.user_id);
};

/** Someone whose loan was cancelled during a shift is still the borrower's to clock out. */
const leftOnInGangs = (store, knownIds) => {
  const { id, led_gang_ids: gangIds } = store.actor;
  const where = (bind) => `e.gang_id = ANY (${bind(gangIds)}) AND e.user_id <> ALL (${bind([id, ...knownIds])})`;
  return gangIds.length ? findEntries(store, { status: 'open', where }, { columns: NAMED }) : [];
};

/** All that a phone needs to clock for a week with no signal: the rota, the caller's recent entries, and their gangs' day. */
export const loadClockPlan = async (store, { wholeCompany }) => {
  const [me, date] = [store.actor, today()];
  const rota = await loadMyRota(store, {
    from: addDays(date, -DAYS_BEFORE),
    to: addDays(date, DAYS_AHEAD),
    wholeCompany,
  });
  const otherIds = rota.people.map((person) => person.id).filter((id) => id !== me.id);
  const own = (filters) => findEntries(store, { user_id: me.id, ...filters }, { columns: OWN });
  const others = (filters, condition = 'true') =>
    otherIds.length
      ? findEntries(
          store,
          { ...filters, where: (bind) => `e.user_id = ANY (${bind(otherIds)}) AND ${condition}` },
          { columns: BRIEF },
        )
      : [];
  const groups = await Promise.all([
    own({ from: addDays(weekStart(date), -1) }),
    own({ where: () => `e.status <> 'approved' AND e.status <> 'submitted' AND NOT e.dismissed` }),
    own({ from: addDays(date, -NEWS_SHOWN_FROM), where: () => 'e.answer IS NOT NULL OR e.news IS NOT NULL' }),
    others({ status: 'open' }),
    leftOnInGangs(store, otherIds),
    others({ from: addDays(date, -1) }, `(e.night_visit OR e.out_at >= '${startOfDay(date)}')`),
  ]);
  const entries = [...byId(groups.flat()).values()];
  const seenIn = entries.filter((entry) => entry.status === 'open').map((entry) => entry.user_id);
  const unseenIds = isOffice(me) ? [] : otherIds.filter((id) => !seenIn.includes(id));
  const elsewhere = unseenIds.length ? await clockedIn(store, unseenIds) : [];
  return {
    as_of: nowInstant(),
    known_until: addDays(date, DAYS_AHEAD),
    ...rota,
    entries,
    elsewhere,
    jobs: await withJobsOf(store, rota.jobs, entries),
  };
};
