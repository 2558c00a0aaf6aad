import pLimit from 'p-limit';
import { byId, pick, unique } from '../../../../rules/basics/collections.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { addDays, endOfDay, londonDate, londonTime, nowInstant, startOfDay } from '../../../../rules/basics/time.js';
import { maySee } from '../../../../rules/hours/access.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { NIGHTS_END } from '../../../../rules/rota/visits.js';
import { callRoll } from '../../../../rules/whereNow/roll.js';
import { placeEveryone } from '../../../../rules/whereNow/whereNow.js';
import { prepared } from '../../db/connection.js';
import { binder } from '../../models/store.js';
import { User } from '../../models/User.js';
import { BRIEF, findEntries } from '../hours/entries.js';
import { inBatches } from '../plumbing/batches.js';
import { loadMyRota, withJobsOf } from '../rota/records.js';

// Started that day, or running into it from the day before, or still open from any earlier day.
// For a supervisor it takes in their people's entries in other gangs too, which is more than they may see.
const entriesTouching = (store, date, userIds) => {
  const { bind, values } = binder();
  const [start, end] = [bind(startOfDay(date)), endOfDay(date)];
  const ours = isOffice(store.actor)
    ? 'true'
    : `(e.gang_id = ANY (${bind(store.actor.led_gang_ids)}) OR e.user_id = ANY (${bind(userIds)}))`;
  const select = `SELECT ${BRIEF} FROM clock_entries e WHERE company_id = $1 AND ${ours}`;
  return store.sql(
    prepared(`${select} AND status <> 'open' AND in_at >= ${bind(startOfDay(addDays(date, -1)))} AND in_at < ${bind(endOfDay(addDays(date, 1)))}
       AND (work_date = ${bind(date)} OR (work_date < ${bind(date)} AND out_at > ${start}))
     UNION ALL ${select} AND status = 'open' AND in_at < ${bind(end > nowInstant() ? 'infinity' : end)}`),
    values,
  );
};

const loadRoll = async (store, date, now) => {
  const me = store.actor;
  const evening = londonDate(now) === date && londonTime(now) < NIGHTS_END && addDays(date, -1);
  const records = await loadMyRota(store, { from: evening || date, to: date, wholeCompany: true });
  const touching = await entriesTouching(
    store,
    date,
    records.people.map((person) => person.id),
  );
  const entries = touching.filter((entry) => maySee(me, entry));
  const hidden = touching.filter((entry) => !maySee(me, entry) && entry.status !== 'rejected');

  // Leavers, and people since moved to another gang, still appear with their hours.
  const listed = byId(records.people);
  const others = unique(entries.map((entry) => entry.user_id)).filter((id) => !listed.has(id));
  const visitors = others.length
    ? await store(User).all({ id: others }, { attributes: ['id', 'name', 'phone', 'role'] })
    : [];
  const rota = readRota({ ...records, people: [...records.people, ...visitors] }, now);
  const hadNight = evening && [...rota.people.keys()].some((id) => rota.dayOf(id, evening).is_night);
  const lastNight = hadNight && {
    now,
    entries: await findEntries(store, { from: evening, to: evening, where: () => 'e.night_visit' }, { columns: BRIEF }),
  };
  const roll = callRoll(rota, date, { viewer: me, entries, hidden, lastNight });
  const onJobs = [
    ...roll.gangs.flatMap((gang) => gang.stops),
    ...roll.people.flatMap((person) => person.last_night?.stop ?? []),
    ...entries,
  ];
  const named = new Set(onJobs.map((row) => row.job_id));
  const jobs = await withJobsOf(
    store,
    records.jobs.filter((job) => named.has(job.id)),
    entries,
  );
  return { ...roll, jobs: jobs.map((job) => pick(job, ['id', 'ref', 'site_address'])) };
};

const sitesIn = (roll, now) =>
  placeEveryone(roll, now).sites.map((site) => ({
    job_id: site.job_id,
    people: site.people.map((person) => pick(person, ['user_id', 'state', 'in_at'])),
  }));

// When hundreds of screens ask at once, they queue here and not in front of people's taps.
const inTurn = pLimit(2);

const look = ({ store, date }) =>
  inTurn(async () => {
    const now = nowInstant();
    const roll = await loadRoll(store, date, now);
    return { as_of: now, sites: sitesIn(roll, now), roll };
  });

// The whole office sees one picture, and asks for it together after every tap.
const lookTogether = inBatches(async (asks) => Array(asks.length).fill(await look(asks[0])));

/** The `roll`, from which the app draws with its unsent taps added, and in `sites` the same picture ready made. */
export const whereNow = (store, date) =>
  isOffice(store.actor) ? lookTogether(`${store.actor.company_id} ${date}`, { store, date }) : look({ store, date });
