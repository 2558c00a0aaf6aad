// Turns a day's roll into who is where. The server and the phone both run it, so the phone can add its own unsent taps.
import { byId, groupBy, sortBy, unique } from '../basics/collections.js';
import { londonDate, londonTime, nearestInstant } from '../basics/time.js';
import { finishedOn, flagsAt, isException, isLeftOn, warningsOf } from '../hours/flags.js';
import { fillTheDay, isOffAt } from '../rota/absences.js';
import { isNightStart, placeIdOf } from '../rota/visits.js';

/** The stop where most of the gang is clocked in, or else its first. */
const currentStop = (gang, openEntries) => {
  const headcount = (stop) => openEntries.filter((entry) => placeIdOf(entry) === placeIdOf(stop)).length;
  return sortBy(
    gang.stops.filter((stop) => stop.due),
    (stop) => -headcount(stop),
  )[0];
};

/** Where someone who is not clocked in is expected, as { stop, due_at }: with most of their gang, or at their first stop. */
const expectedOf = (person, gang) => {
  const stop = [gang?.stop, ...(gang?.stops ?? [])].find((each) => each && person.stops.includes(placeIdOf(each)));
  return stop ? { stop, due_at: person.due_at } : null;
};

/** After a clock-out they are still expected for today's start, if that was last night's shift, or for a stop tonight. */
const expectedAgain = (person, gang, last, date) => {
  if (last.work_date < date && person.due_at >= last.out_at) return expectedOf(person, gang);
  const isTonight = (stop) => isNightStart(stop.start_time) && nearestInstant(date, stop.start_time) >= last.out_at;
  const stop = gang?.stops.find((each) => person.stops.includes(placeIdOf(each)) && isTonight(each));
  return stop ? { stop, due_at: nearestInstant(date, stop.start_time) } : null;
};

const placePerson = (person, entries, { roll, gangs, now }) => {
  const open = entries.find((entry) => entry.status === 'open');
  const last = open ?? entries.filter((entry) => finishedOn(entry, roll.date)).pop();
  const night = last ? null : person.last_night;
  const isTodays = open || last?.work_date === roll.date;
  const gang = gangs.get((isTodays && last.gang_id) || night?.gang_id || person.gang_id) ?? gangs.get(last?.gang_id);
  const placed = {
    user_id: person.id,
    name: person.name,
    phone: person.phone,
    gang_id: gang?.id ?? null,
    leads: gang?.supervisor_id === person.id,
    entries,
    entry: last ?? null,
    in_at: last?.in_at ?? null,
    job_id: last?.job_id ?? null,
    activity: last?.activity ?? null,
    pending: entries.some((entry) => entry.pending),
    warnings: unique(entries.filter(isException).flatMap(warningsOf)),
    absences: person.absences ?? [],
    loan: person.loan ?? null,
    left_on: Boolean(open) && isLeftOn(open, roll.date, now),
    late: false,
  };
  if (open) return { ...placed, state: 'in' };
  if (person.elsewhere) return { ...placed, state: 'elsewhere', job_id: null };
  const expected = night ?? (last ? expectedAgain(person, gang, last, roll.date) : expectedOf(person, gang));
  if (last && !expected) return { ...placed, state: 'finished' };

  const absent = { ...placed, entry: null, in_at: null, job_id: null, activity: null };
  const isMorningOff =
    londonDate(now) === roll.date && placed.absences[0]?.half === 'am' && isOffAt(placed.absences, londonTime(now));
  if (!night && (fillTheDay(placed.absences) || isMorningOff)) return { ...absent, state: 'off' };
  if (!expected) return { ...absent, state: person.loan && !gang ? 'lent' : 'unassigned' };
  const { stop, due_at: dueAt } = expected;
  return {
    ...absent,
    state: 'not_seen',
    job_id: stop.job_id,
    activity: stop.activity ?? null,
    due_at: dueAt,
    late: now >= dueAt,
  };
};

const describeSite = (jobId, people, { gangs, jobs }) => {
  const present = people.filter((person) => person.state !== 'finished');
  const clockedIn = present.filter((person) => person.state === 'in' && !person.left_on).length;
  const gangsHere = unique(present.map((person) => gangs.get(person.gang_id))).filter(Boolean);
  const laterStops = (gang) => gang.stops.slice(gang.stops.findIndex((stop) => stop.job_id === jobId) + 1);
  return {
    job_id: jobId,
    job: jobs.get(jobId),
    people,
    clocked_in: clockedIn,
    expected: present.length,
    late: present.filter((person) => person.late).length,
    to_check: present.filter((person) => person.warnings.length).length,
    deserted: !clockedIn && present.some((person) => person.late || person.left_on),
    next: unique(gangsHere.flatMap(laterStops).map((stop) => jobs.get(stop.job_id))).filter(Boolean),
  };
};

/** Everyone once, and the sites with their people, those with problems first. */
export const placeEveryone = (roll, now) => {
  const entries = sortBy(
    roll.entries.filter((entry) => !entry.dismissed).map((entry) => ({ ...entry, flags: flagsAt(entry, now) })),
    (entry) => entry.in_at,
  );
  const entriesOf = groupBy(entries, (entry) => entry.user_id);
  const openIn = groupBy(
    entries.filter((entry) => entry.status === 'open' && !isLeftOn(entry, roll.date, now)),
    (entry) => entry.gang_id,
  );
  const gangs = byId(roll.gangs.map((gang) => ({ ...gang, stop: currentStop(gang, openIn.get(gang.id) ?? []) })));
  const jobs = byId(roll.jobs);
  const people = sortBy(
    roll.people.map((person) => placePerson(person, entriesOf.get(person.id) ?? [], { roll, gangs, now })),
    (person) => !person.leads,
    (person) => person.name,
  );
  const onSite = groupBy(
    people.filter((person) => person.job_id),
    (person) => person.job_id,
  );
  const sites = sortBy(
    [...onSite].map(([jobId, here]) => describeSite(jobId, here, { gangs, jobs })),
    (site) => !site.deserted,
    (site) => !(site.late || site.to_check),
    (site) => site.job.site_address,
  );
  return { people, sites, gangs };
};
