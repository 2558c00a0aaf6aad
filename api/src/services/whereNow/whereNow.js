import { byId, groupBy, pick, unique } from '../../../../rules/basics/collections.js';
import { maySee } from '../../../../rules/hours/decisions.js';
import { forbidden } from '../../../../rules/basics/refusal.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { gangIdsOn, stopsOn } from '../../../../rules/rota/rota.js';
import { addDays, endOfDay, nowInstant, startOfDay } from '../../../../rules/basics/time.js';
import { placeEveryone } from '../../../../rules/whereNow/whereNow.js';
import { takeTurn } from '../../db/connection.js';
import { DayOff } from '../../models/DayOff.js';
import { binder } from '../../models/store.js';
import { User } from '../../models/User.js';
import { inBatches, Shared } from '../plumbing/batches.js';
import { getCompany } from '../company/companies.js';
import { crewAround, crewLedBy } from '../rota/crews.js';
import { BRIEF } from '../hours/entries.js';
import { announce } from '../plumbing/live.js';
import { daysOffBetween, jobsOf, loadRota, ofMyCrew } from '../rota/rota.js';

// Started that day, or running into it from the day before, or still open from any earlier day.
const entriesTouching = (store, date) => {
  const { bind, values } = binder();
  const [start, end] = [bind(startOfDay(date)), endOfDay(date)];
  const select = `SELECT ${BRIEF} FROM clock_entries e WHERE company_id = $1 AND ${ofMyCrew(store.actor, bind)}`;
  return store.sql(
    `${select} AND status <> 'open' AND in_at >= ${bind(startOfDay(addDays(date, -1)))} AND in_at < ${bind(end)} AND (in_at >= ${start} OR out_at > ${start})
     UNION ALL ${select} AND status = 'open' AND in_at < ${bind(end > nowInstant() ? 'infinity' : end)}`,
    values,
  );
};

const loadRoll = async (store, date) => {
  const me = store.actor;
  const [rota, touching, daysOff, company] = await Promise.all([
    loadRota(store, { from: date, to: date, wholeCompany: true }),
    entriesTouching(store, date),
    daysOffBetween(store, date, date),
    getCompany(store),
  ]);
  const entries = touching.filter((entry) => maySee(me, entry));
  const elsewhere = new Set(
    touching.filter((entry) => entry.status === 'open' && !maySee(me, entry)).map((entry) => entry.user_id),
  );
  const clocked = new Set(entries.map((entry) => entry.user_id));
  const off = new Set(daysOff.map((day) => day.user_id));

  // Leavers, and people since moved to another gang, still appear with their hours.
  const listed = byId(rota.people);
  const others = [...clocked].filter((id) => !listed.has(id));
  const visitors = others.length
    ? await store(User).all({ id: others }, { attributes: ['id', 'name', 'phone', 'role'] })
    : [];
  const membershipsOf = groupBy(rota.memberships, (membership) => membership.user_id);
  const people = [...rota.people, ...visitors].flatMap((person) => {
    const { id, name, phone } = person;
    const gangIds = unique(gangIdsOn(membershipsOf.get(id) ?? [], id, date));
    const shown = gangIds.length || clocked.has(id) || (!isOffice(person) && (isOffice(me) || id === me.id));
    return shown ? { id, name, phone, gang_ids: gangIds, off: off.has(id), elsewhere: elsewhere.has(id) } : [];
  });

  const assignmentsOf = groupBy(rota.assignments, (assignment) => assignment.gang_id);
  return {
    date,
    company: pick(company, ['working_days', 'start_time']),
    people,
    gangs: rota.gangs.map((gang) => ({
      ...gang,
      stops: stopsOn(assignmentsOf.get(gang.id) ?? [], date).map((stop) => pick(stop, ['job_id', 'start_time'])),
    })),
    jobs: await jobsOf(store, [...rota.assignments, ...entries]),
    entries,
  };
};

const describeDay = async (store, date) => {
  const now = nowInstant();
  const roll = await loadRoll(store, date);
  const sites = placeEveryone(roll, now).sites.map((site) => ({
    job_id: site.job_id,
    people: site.people.map((person) => pick(person, ['user_id', 'state', 'in_at'])),
  }));
  return { as_of: now, sites, roll };
};

// The whole office sees one picture, and asks for it together after every tap.
const describeForOffice = inBatches(async (asks) =>
  Array(asks.length).fill(new Shared(await describeDay(asks[0].store, asks[0].date))),
);

/** The app draws from `roll`, to which it adds its own unsent taps. `sites` is the same picture, ready made. */
export const whereNow = (store, date) =>
  isOffice(store.actor)
    ? describeForOffice(`${store.actor.company_id} ${date}`, { store, date })
    : describeDay(store, date);

export const setDayOff = async (store, userId, { date, off }) => {
  const me = store.actor;
  await store(User).get(userId);
  if (!isOffice(me) && !(await crewLedBy(store, me)).includes(userId))
    throw forbidden('You can mark off only the people in a gang that you lead.');
  await takeTurn(`days off of ${userId}`);
  const [marked] = await store(DayOff).all({ user_id: userId, date });
  if (off && !marked) await store(DayOff).create({ user_id: userId, date });
  if (!off && marked) await store(DayOff).remove(marked);
  announce(me.company_id, 'days_off', await crewAround(store, userId));
  return { user_id: userId, date, off };
};
