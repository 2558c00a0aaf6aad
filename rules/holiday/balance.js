// One person's holiday in one year. Nothing is stored: it is counted from the rota each time, so it follows every change.
import { sum } from '../basics/collections.js';
import { datesBetween, weekday } from '../basics/time.js';
import { isSubcontractor } from '../cis/cis.js';
import { cisStatusOn } from '../cis/statuses.js';
import { countedAbsences } from '../pay/daysOff.js';
import { allowanceFor, toHundredths } from './allowance.js';

export const HOLIDAY_KINDS = { holiday: 'Holiday', bank_holiday: 'Bank holiday' };

export const totalDays = (rows) => toHundredths(sum(rows, (row) => row.days));

export const daysAsEmployee = (rota, person, year) =>
  datesBetween(year.from, year.to)
    .filter((date) => !isSubcontractor({ cis_status: cisStatusOn(person, date) }))
    .map((date) => rota.dayOf(person.id, date))
    .filter((day) => day.employed);

/** What a day takes from the allowance, as a list of { date, kind, days }. */
export const holidayOn = (rota, day, hasWorked) => {
  const { date } = day;
  const name = rota.bankHolidayOn(date);
  if (name)
    return day.usual_days.includes(weekday(date)) && !hasWorked ? [{ date, kind: 'bank_holiday', name, days: 1 }] : [];
  return countedAbsences(day, hasWorked)
    .filter((absence) => absence.kind === 'holiday')
    .map(({ half }) => ({ date, kind: 'holiday', half: half ?? null, days: half ? 0.5 : 1 }));
};

/** `days` are from `daysAsEmployee`. With none of them there is no allowance, and so nothing is left or overtaken. */
export const balanceOf = ({ rota, year, days, workedDates, adjustments, today }) => {
  const dates = days.flatMap((day) => holidayOn(rota, day, workedDates.includes(day.date)));
  const holiday = dates.filter((each) => each.kind === 'holiday');
  const allowance = days.length ? allowanceFor(year, days) : null;
  return {
    from: year.from,
    to: year.to,
    allowance_days: allowance,
    adjusted_days: totalDays(adjustments),
    taken_days: totalDays(holiday.filter((each) => each.date <= today)),
    booked_days: totalDays(holiday.filter((each) => each.date > today)),
    bank_holiday_days: dates.length - holiday.length,
    left_days: days.length ? toHundredths(allowance + totalDays(adjustments) - totalDays(dates)) : null,
    dates,
    adjustments,
  };
};
