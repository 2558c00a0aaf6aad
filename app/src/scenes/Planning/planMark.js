import { v5 as uuidFrom } from 'uuid';
import { contentOf } from '../../../../rules/basics/collections.js';

const WORTH_TELLING = ['job_id', 'activity', 'gang_id', 'task', 'note', 'start_time'];

/** A fingerprint of a person's day, which is the same on their phone and in the office while its plan is the same. */
export const markOf = (day) =>
  uuidFrom(
    contentOf([day.is_off, day.stops.map((stop) => WORTH_TELLING.map((field) => stop[field] ?? null))]),
    uuidFrom.URL,
  );

/** Those of `people` who have somewhere to be on one of `dates`, or a day off, and whose phone has not shown it as it stands. */
export const whoHasNotSeen = (people, dates, { rota, seenPlans = [] }) => {
  const shownTo = new Map(seenPlans.map((seen) => [seen.user_id, seen.days]));
  const isNews = (id, date) => {
    const [day, shown] = [rota.dayOf(id, date), shownTo.get(id)?.find((each) => each.date === date)];
    return shown ? shown.mark !== markOf(day) : day.booked.length > 0;
  };
  return people.filter(({ id }) => dates.some((date) => isNews(id, date)));
};
