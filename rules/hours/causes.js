// One exception for one cause. A cause is { id, kind, user_id, user_name, dates }, with its `entries` or its missing `days`.
import { groupBy, sortBy, unique } from '../basics/collections.js';
import { looksForgotten } from './flags.js';
import { overlap, startsInside } from './shifts.js';

const clashes = (entry) => entry.flags.includes('overlap') || entry.flags.includes('duplicate');

/** A duplicate has no length, so it goes by its start. */
const covers = (entry, other) => overlap(entry, other) || startsInside(other, entry);

const kindOf = (entry, now) => {
  if (entry.status === 'open' && looksForgotten(entry, now)) return 'never_out';
  return entry.status === 'submitted' && entry.flags.includes('over_16h') ? 'out_late' : 'flagged';
};

const ofEntries = (entries, now) => {
  const causes = [];
  for (const entry of sortBy(entries, (each) => each.in_at)) {
    const explains = (cause) => cause.user_id === entry.user_id && cause.entries.some((other) => covers(other, entry));
    const cause = clashes(entry) && causes.find(explains);
    const { id, user_id: userId, user_name: name, work_date: date } = entry;
    if (cause) cause.entries.push(entry);
    else
      causes.push({ id, kind: kindOf(entry, now), user_id: userId, user_name: name, dates: [date], entries: [entry] });
  }
  return causes;
};

/** From the reply to /timesheets/exceptions. Days that a forgotten shift runs through are not missing until it is mended. */
export const causesOf = ({ entries, missing }, now) => {
  const causes = ofEntries(entries, now);
  const isInside = (day) =>
    causes.some((cause) => cause.kind === 'never_out' && cause.user_id === day.user_id && cause.dates[0] < day.date);
  const absentees = [
    ...groupBy(
      missing.filter((day) => !isInside(day)),
      (day) => day.user_id,
    ).values(),
  ].map((days) => {
    const [{ id, user_id: userId, user_name: name }] = days;
    return { id, kind: 'missing', user_id: userId, user_name: name, dates: unique(days.map((day) => day.date)), days };
  });
  return [...causes, ...absentees];
};
