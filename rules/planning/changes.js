// Every change to the plan is a list of { before, after } visits, of which either may be null. Swapping them undoes it.
import { pick } from '../basics/collections.js';
import { addDays, datesBetween, dateWithin, daysFrom } from '../basics/time.js';
import { isExpectedAnyDay } from '../rota/visits.js';

export const VISIT_FIELDS = [
  'id',
  'gang_id',
  'job_id',
  'activity',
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
    // Made longer, a past Saturday's visit would no longer be due on that Saturday. So the new days are a visit of their own.
    if (isExpectedAnyDay(visit) && differs('to'))
      return booking({ ...after, id: newId, from: addDays(visit.from, 1), part_of_longer: true });
    after.part_of_longer = !isExpectedAnyDay(visit);
  } else if (differs('from') || differs('to')) after.part_of_longer = false;
  return [{ before: bare(visit), after: bare(after) }];
};

/** The last day of a visit that starts on `from` and has as many working days as `part`. */
const sameLengthFrom = (from, part, isWorkingDay) => {
  if (!part.to || part.from === part.to) return part.to && from;
  const length = datesBetween(part.from, part.to).filter(isWorkingDay).length;
  return daysFrom(from, 7 * length + 14).filter(isWorkingDay)[length - 1] ?? from;
};

/** Moves the part from `day` to another gang, or by some days, keeping its number of working days. It becomes the last stop there. */
export const moving = (visit, day, { gangId, days, isWorkingDay }, newId) => {
  const part = partFrom(visit, day);
  const from = addDays(part.from, days);
  const to = days ? sameLengthFrom(from, part, isWorkingDay) : part.to;
  const rest = {
    ...part,
    from,
    to,
    gang_id: gangId,
    stop_order: null,
    part_of_longer: days === 0 && !isExpectedAnyDay(visit),
  };
  if (!days || to === from || isWorkingDay(from)) return replacingFrom(visit, day, rest, newId());
  // A longer visit is due on working days only, so a first day that is not one is a visit of its own.
  const later = to ? datesBetween(from, to).filter(isWorkingDay).slice(0, -1) : [addDays(from, 1), null];
  const others = later.length ? booking({ ...rest, id: newId(), from: later[0], to: later.at(-1) }) : [];
  return [...replacingFrom(visit, day, { ...rest, to: from }, newId()), ...others];
};

/**
 * Gives a visit a new last day. A longer visit is expected on working days only, so each other day at its end
 * is a visit of its own, and one that is already such a day stays as it is.
 */
export const stretching = (visit, day, { to, isWorkingDay }, newId) => {
  const lastDue = datesBetween(visit.from, visit.to).filter(isWorkingDay).pop() ?? visit.to;
  if (to < lastDue) return changingFrom(visit, day, { to }, newId());
  const added = datesBetween(addDays(lastDue, 1), to);
  const lastWorking = added.filter(isWorkingDay).pop();
  const copy = (from, last) =>
    booking({ ...visit, id: newId(), from, to: last, stop_order: null, part_of_longer: false });
  const restDays = added.filter((date) => !(date <= lastWorking)).flatMap((date) => copy(date, date));
  if (!lastWorking) return restDays;
  const isRestDay = isExpectedAnyDay(visit) && !isWorkingDay(visit.to);
  return [
    ...(isRestDay
      ? copy(added.find(isWorkingDay), lastWorking)
      : changingFrom(visit, day, { to: lastWorking }, newId())),
    ...restDays,
  ];
};

/** Makes `visit` come just before `other` from `day`. Where one of them is for that day only, it is the one that changes. */
export const puttingBefore = (visit, other, day, newId) =>
  other.from === other.to && visit.from !== visit.to
    ? changingFrom(other, day, { stop_order: visit.stop_order + 1 }, newId)
    : changingFrom(visit, day, { stop_order: other.stop_order }, newId);

const ON_EVERY_DAY = ['gang_id', 'job_id', 'activity', 'from', 'start_time', 'stop_order'];

/** The first date on which a change makes any difference to who is due where, if there is one. */
export const firstDayChanged = ({ before, after }) => {
  const isSame = (field) => (before[field] ?? null) === (after[field] ?? null);
  const onlyEndMoved =
    before && after && ON_EVERY_DAY.every(isSame) && isExpectedAnyDay(before) === isExpectedAnyDay(after);
  if (!onlyEndMoved) return [before?.from, after?.from].filter(Boolean).sort()[0];
  return isSame('to') ? null : addDays([before.to, after.to].filter(Boolean).sort()[0], 1);
};
