import { endOfDay, HOUR, londonInstant, startOfDay, toMs } from '../../../../rules/basics/time.js';

/** The stretch of the day to draw, in `width` pixels: the usual working day, widened to take in every entry and the present. */
export const dayScale = (view, width, narrowestTick) => {
  const [midnight, nextMidnight, now] = [startOfDay(view.date), endOfDay(view.date), view.asOf].map(toMs);
  const clamp = (ms) => Math.min(Math.max(ms, midnight), nextMidnight);
  const endOf = (entry) =>
    entry.out_at ? toMs(entry.out_at) : Math.max(toMs(entry.in_at), entry.status === 'open' ? now : 0);
  const isToday = now < nextMidnight;
  // A shift from another day runs off the edge, so that it does not stretch everyone else's scale.
  const stretching = view.people
    .flatMap((person) => person.entries)
    .filter((entry) => entry.out_at || toMs(entry.in_at) >= midnight);
  const moments = [
    ...['06:00', '17:00'].map((time) => toMs(londonInstant(view.date, time))),
    ...stretching.flatMap((entry) => [
      toMs(entry.in_at) < midnight ? toMs(entry.out_at) - HOUR : toMs(entry.in_at),
      toMs(entry.out_at ?? entry.in_at),
    ]),
    ...(isToday ? [now] : []),
  ].map(clamp);
  const start = Math.floor(Math.min(...moments) / HOUR) * HOUR;
  const end = Math.ceil(Math.max(...moments) / HOUR) * HOUR;
  const xOf = (ms) => ((Math.min(Math.max(ms, start), end) - start) / (end - start)) * width;

  const hours = (end - start) / HOUR;
  const every = [1, 2, 3, 4, 6].find((step) => (width / hours) * step >= narrowestTick) ?? 6;
  const ticks = Array.from({ length: Math.floor(hours / every) + 1 }, (_, index) => start + index * every * HOUR);
  return { xOf, endOf, ticks, midnight, now: isToday ? now : null, end };
};
