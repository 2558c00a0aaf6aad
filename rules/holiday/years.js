// A firm's `settings` are { from, allowance_days }, oldest first. Each holiday year begins on an anniversary of `from`.
import dayjs from 'dayjs';
import { addDays, daysBetween, inForceOn } from '../basics/time.js';

const USUAL = { from: '2000-01-01', allowance_days: 28 };

export const addMonths = (date, months) => dayjs(`${date}T12:00`).add(months, 'month').format('YYYY-MM-DD');

/** The holiday year that holds `date`. A change of start cuts one short, and `full_length` is the days that it would have had. */
export const holidayYearOf = (settings, date) => {
  const { from: first, allowance_days: allowanceDays } = inForceOn(settings, date) ?? USUAL;
  const anniversary = (years) => addMonths(first, 12 * years);
  const apart = date.slice(0, 4) - first.slice(0, 4);
  const years = anniversary(apart) > date ? apart - 1 : apart;
  const [from, next] = [anniversary(years), anniversary(years + 1)];
  const cutAt = settings.find((later) => later.from > date && later.from < next)?.from;
  return { from, to: addDays(cutAt ?? next, -1), full_length: daysBetween(from, next), allowance_days: allowanceDays };
};

export const holidayYearsIn = (settings, { from, to }) => {
  const year = holidayYearOf(settings, from);
  return to <= year.to ? [year] : [year, ...holidayYearsIn(settings, { from: addDays(year.to, 1), to })];
};

/** Earlier years keep what they had. A second change on one day corrects the first, so a slip leaves no short year behind. */
export const withHolidayYear = (settings, year, savedOn) => [
  ...settings.filter((earlier) => earlier.from < year.from && earlier.saved_on !== savedOn),
  { ...year, saved_on: savedOn },
];
