import { dayName } from '../basics/dayNames.js';
import { invalid } from '../basics/refusal.js';
import { datesBetween } from '../basics/time.js';
import { absenceName, absencesClash } from '../rota/absences.js';
import { describeDates } from './words.js';

const daysOf = (rota, { user_id: userId, from, to }) => datesBetween(from, to).map((date) => rota.dayOf(userId, date));

/** `waiting` are the person's other requests that have no answer yet. */
export const checkRequest = (rota, request, waiting) => {
  const days = daysOf(rota, request);
  if (!days.some((day) => day.is_usual || day.booked.length))
    throw invalid('You are not due to work on any of those days, so there is nothing to ask for.', 'from');
  for (const { date, away } of days) {
    const absence = away.find((each) => absencesClash(each, request));
    if (absence) throw invalid(`You are already marked off on ${dayName(date)}: ${absenceName(absence)}.`, 'from');
  }
  const asked = waiting.find((other) => absencesClash(other, request));
  if (asked) throw invalid(`You have already asked for ${describeDates(asked)}. Take that back first.`, 'from');
};

/** The gangs that the person is with over the request's dates. */
export const gangIdsDuring = (rota, request) => [...new Set(daysOf(rota, request).flatMap((day) => day.gang_id ?? []))];

/** Who is in the same gang and off, or has asked to be, on days that the person would work. It does not say why they are off. */
export const othersOff = (rota, request, waiting) => {
  const days = daysOf(rota, request).filter((day) => day.gang_id && (day.is_usual || day.booked.length));
  const colleagues = [...rota.people.values()].filter((person) => person.id !== request.user_id);
  return colleagues.flatMap(({ id, name }) => {
    const together = days.flatMap(({ date, gang_id: gangId }) =>
      [rota.dayOf(id, date)].filter((day) => day.gang_id === gangId),
    );
    const asked = waiting.filter((other) => other.user_id === id);
    const datesWith = (absencesOf) =>
      together
        .filter((day) =>
          absencesOf(day).some((each) => absencesClash(each, { ...request, from: day.date, to: day.date })),
        )
        .map((day) => day.date);
    return [
      { user_id: id, name, is_waiting: false, dates: datesWith((day) => day.absences) },
      { user_id: id, name, is_waiting: true, dates: datesWith(() => asked) },
    ].filter(({ dates }) => dates.length);
  });
};
