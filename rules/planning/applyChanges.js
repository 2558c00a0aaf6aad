// Makes a list of changes to the visits that are stored, in memory, so that any number are checked and then written at once.
import { byId, groupBy, pick } from '../basics/collections.js';
import { invalid, Refusal, stale } from '../basics/refusal.js';
import { rangesOverlap } from '../basics/time.js';
import { VISIT_FIELDS } from './changes.js';

const EMPTY = {
  job_id: null,
  activity: null,
  to: null,
  start_time: null,
  task: null,
  note: null,
  part_of_longer: false,
};

// Another change may have moved it down the day's order, which is no reason to refuse this one.
const checkAsSeen = (stored, seen) => {
  if (!stored) throw new Refusal(404, 'not_found', 'That visit has just been removed by someone else.');
  if (VISIT_FIELDS.some((field) => field !== 'stop_order' && stored[field] !== (seen[field] ?? EMPTY[field])))
    throw stale('Someone else has just changed that visit. Check the plan and try again.');
};

const isOnlyShortened = (stored, after) =>
  after.gang_id === stored?.gang_id && after.from >= stored.from && after.to && !(after.to > stored.to);

/**
 * `stored` are the visits that the changes could meet, and `gangs` theirs by id. Returns what was `done`, which can be swapped
 * to undo it; the `visits` by id as they now are; and `alongside(visit)`, its gang's others on any of its days.
 */
export const applyChanges = (stored, changes, gangs) => {
  const visits = byId(stored.map((visit) => pick(visit, VISIT_FIELDS)));
  const named = [...stored, ...changes.flatMap(({ after }) => after ?? [])];
  const everOf = groupBy(named, (visit) => visit.gang_id);
  const alongside = (visit) =>
    [...byId(everOf.get(visit.gang_id)).keys()]
      .map((id) => visits.get(id))
      .filter((other) => other?.gang_id === visit.gang_id && other.id !== visit.id && rangesOverlap(other, visit));

  const done = [];
  const put = (before, after) => {
    if (after) visits.set(after.id, after);
    else visits.delete(before.id);
    done.push({ before: before ?? null, after });
  };

  for (const { before, after } of changes) {
    const present = visits.get((before ?? after).id);
    if (before) checkAsSeen(present, before);
    else if (present) throw stale('That visit has already been booked.');
    const gang = after && gangs.get(after.gang_id);
    if (gang?.disbanded_on && !isOnlyShortened(present, after))
      throw invalid(`${gang.name} has been disbanded.`, 'gang_id');
    const given = after && Object.fromEntries(VISIT_FIELDS.map((field) => [field, after[field] ?? EMPTY[field]]));
    if (given) given.stop_order ??= Math.max(0, ...alongside(given).map((other) => other.stop_order)) + 1;
    put(present, given);
  }

  // Two stops never share a place in a day: the one that was there moves down, and so on.
  const makeWayFor = (id) => {
    const visit = visits.get(id);
    for (const other of visit ? alongside(visit) : []) {
      if (visits.get(other.id).stop_order !== visit.stop_order) continue;
      put(visits.get(other.id), { ...other, stop_order: visit.stop_order + 1 });
      makeWayFor(other.id);
    }
  };
  for (const { after } of changes) makeWayFor(after?.id);
  return { done, visits, alongside };
};
