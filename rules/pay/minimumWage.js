import { scale } from '../basics/money.js';

export const WAGE_BANDS = { adult: '21 and over', young: '18 to 20', apprentice: 'Under 18, or an apprentice' };

/** By the year whose April they start in. From alphagov/smart-answers. A firm adds later years itself. */
const KNOWN = {
  2025: { adult: 1221, young: 1000, apprentice: 755 },
  2026: { adult: 1271, young: 1085, apprentice: 800 },
};

const wageYearOf = (date) => Number(date.slice(0, 4)) - Number(date.slice(5) < '04-01');

/** After the last year that is known, that year's rate. Before the first, none. */
export const minimumWageOn = (date, band, added) =>
  Object.entries({ ...KNOWN, ...added })
    .filter(([year]) => year <= wageYearOf(date))
    .pop()?.[1][band];

/** The year whose rates are in force on `date` and are not known, if there is one. */
export const yearToAdd = (date, added) => {
  const year = wageYearOf(date);
  return year > Math.min(...Object.keys(KNOWN)) && !{ ...KNOWN, ...added }[year] ? year : null;
};

/** `week` is { week_start, pence, minutes }. Rounding a week's lines to pennies is not a shortfall. */
export const shortfallIn = (week, band, added) => {
  const [hourly, least] = [scale(week.pence, 60, week.minutes), minimumWageOn(week.week_start, band, added)];
  return hourly < least ? { week_start: week.week_start, hourly_pence: hourly, least_pence: least } : null;
};
