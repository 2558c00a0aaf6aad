// Every change to the plan is a list of { before, after } visits, of which either may be null. Swapping them undoes it.
import { pick } from '../basics/collections.js';
import { addDays, dateWithin, rangesOverlap, weekOf } from '../basics/time.js';
import { inStopOrder, isExpectedAnyDay } from '../rota/visits.js';

export const VISIT_FIELDS = [
  'id',
  'gang_id',
  'job_id',
  'from',
  'to',
  'stop_order',
  'start_time',
  'task',
  'note',
  'part_of_longer',
];

const ON_ITS_DAYS = ['gang_id', 'stop_order', 'start_time', 'task', 'note'];

const bare = (visit) => pick(visit, VISIT_FIELDS);

export const undoing = (changes) => changes.map(({ before, after }) => ({ before: after, after: before })).reverse();

export const booking = (visit) => [{ before: null, after: bare(visit) }];

const hasBegunBefore = (visit, day) => visit.from < day && dateWithin(day, visit.from, visit.to);

const endingOn = (visit, to) => ({ before: bare(visit), after: { ...bare(visit), to, part_of_longer: true } });

/** The part of a visit that a change from `day` applies to. All of it, unless it is running then. */
export const partFrom = (visit, day) => (hasBegunBefore(visit, day) ? { ...visit, from: day } : visit);

/** Puts `rest` in place of the visit's part from `day`, or with null removes that part. Earlier days stay as they were. */
export const replacingFrom = (visit, day, rest, newId) => {
  if (!hasBegunBefore(visit, day)) return [{ before: bare(visit), after: rest && bare(rest) }];
  return [endingOn(visit, addDays(day, -1)), ...(rest ? booking({ ...rest, id: newId }) : [])];
};

/** Gives a visit new `values` from `day`. New first and last days are taken as they are given. */
export const changingFrom = (visit, day, values, newId) => {
  const after = { ...visit, ...values };
  const differs = (field) => (after[field] ?? null) !== (visit[field] ?? null);
  if (!differs('from') && visit.from < day) {
    if (hasBegunBefore(after, day) && hasBegunBefore(visit, day) && ON_ITS_DAYS.some(differs))
      return replacingFrom(visit, day, { ...after, from: day, part_of_longer: true }, newId);
    // A single date that has passed stays one, since that is why it was expected.
    if (isExpectedAnyDay(visit) && differs('to'))
      return booking({ ...after, id: newId, from: addDays(visit.from, 1), part_of_longer: true });
    after.part_of_longer = !isExpectedAnyDay(visit);
  } else if (differs('from') || differs('to')) after.part_of_longer = false;
  return [{ before: bare(visit), after: bare(after) }];
};

/** Moves the part from `day` to another gang, or by some days. It becomes the last stop there. */
export const moving = (visit, day, { gangId, days }, newId) => {
  const part = partFrom(visit, day);
  const dates = { from: addDays(part.from, days), to: part.to && addDays(part.to, days) };
  const partOfLonger = days === 0 && !isExpectedAnyDay(visit);
  return replacingFrom(
    visit,
    day,
    { ...part, ...dates, gang_id: gangId, stop_order: null, part_of_longer: partOfLonger },
    newId,
  );
};

/** Makes `visit` come just before `other` from `day`. Where one of them is for that day only, it is the one that changes. */
export const puttingBefore = (visit, other, day, newId) =>
  other.from === other.to && visit.from !== visit.to
    ? changingFrom(other, day, { stop_order: visit.stop_order + 1 }, newId)
    : changingFrom(visit, day, { stop_order: other.stop_order }, newId);

/** Last week's visits again, from `day` on, but for closed jobs and where the gang is already booked on the job. */
export const repeating = ({ lastWeek, thisWeek, monday, day, isBookable }, newId) => {
  const last = weekOf(addDays(monday, -7));
  return inStopOrder(lastWeek).flatMap((visit) => {
    const from = addDays([visit.from, last.from].sort()[1], 7);
    const to = addDays([visit.to ?? last.to, last.to].sort()[0], 7);
    const copy = {
      ...visit,
      from: [from, day].sort()[1],
      to,
      stop_order: null,
      part_of_longer: !isExpectedAnyDay(visit),
    };
    const isBooked = thisWeek.some(
      (other) => other.gang_id === copy.gang_id && other.job_id === copy.job_id && rangesOverlap(other, copy),
    );
    return to < day || isBooked || !isBookable(visit) ? [] : booking({ ...copy, id: newId() });
  });
};
