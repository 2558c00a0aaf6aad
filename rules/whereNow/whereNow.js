// Turns a day's roll into who is where. The server and the phone both run it, so the phone can add its own unsent taps.
import { byId, groupBy, sortBy, unique } from '../basics/collections.js';
import { londonDate, londonTime, nearestInstant } from '../basics/time.js';
import { flagsAt, isException, isLeftOn, warningsOf } from '../hours/flags.js';
import { dueTimeWith, fillTheDay, isOffAt } from '../rota/absences.js';
import { isNightStart } from '../rota/visits.js';

/** The stop where most of the gang is clocked in, or else its first. */
const currentStop = (gang, openEntries) => {
  const headcount = (stop) => openEntries.filter((entry) => entry.job_id === stop.job_id).length;
  return sortBy(
    gang.stops.filter((stop) => stop.due),
    (stop) => -headcount(stop),
  )[0];
};

/** The stop that someone who has clocked out is still due at: today's, if they finished last night's shift before it, or tonight's. */
const stopStillToCome = (gang, last, date) =>
  [gang?.stop, ...(gang?.stops ?? [])].find(
    (stop) =>
      stop?.due &&
      nearestInstant(date, stop.start_time) >= last.out_at &&
      (last.work_date < date || isNightStart(stop.start_time)),
  );

const placePerson = (person, entries, { roll, gangs, now }) => {
  const open = entries.find((entry) => entry.status === 'open');
  const last = open ?? entries.filter((entry) => entry.out_at && !isLeftOn(entry, roll.date, entry.out_at)).pop();
  const own = person.gang_ids.map((id) => gangs.get(id)).filter(Boolean);
  const isTodays = open || last?.work_date === roll.date;
  const gang =
    (isTodays && gangs.get(last.gang_id)) || (own.find((each) => each.stop) ?? own[0] ?? gangs.get(last?.gang_id));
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
  const stop = last ? stopStillToCome(gang, last, roll.date) : gang?.stop;
  if (last && !stop) return { ...placed, state: 'finished' };

  const absent = { ...placed, entry: null, in_at: null, job_id: null, activity: null };
  const isMorningOff =
    londonDate(now) === roll.date && placed.absences[0]?.half === 'am' && isOffAt(placed.absences, londonTime(now));
  if (fillTheDay(placed.absences) || isMorningOff) return { ...absent, state: 'off' };
  if (!stop) return { ...absent, state: 'unassigned' };
  const dueAt = nearestInstant(roll.date, dueTimeWith(placed.absences, stop.start_time));
  return { ...absent, state: 'not_seen', job_id: stop.job_id, due_at: dueAt, late: now >= dueAt };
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
    next: unique(gangsHere.flatMap(laterStops).map((stop) => jobs.get(stop.job_id))),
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
