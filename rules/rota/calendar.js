import { inForceOn, weekday } from '../basics/time.js';

export const NATIONS = { england: 'England and Wales', scotland: 'Scotland', northern_ireland: 'Northern Ireland' };

/** `calendars` are { from, working_days, start_time, nation }, oldest first. `bank_holidays` are { date, name }. */
export const readCalendar = ({ calendars, bank_holidays: bankHolidays }) => {
  const holidayNames = new Map(bankHolidays.map(({ date, name }) => [date, name]));
  return {
    bankHolidayOn: (date) => holidayNames.get(date),
    workingDaysOn: (date) => inForceOn(calendars, date).working_days,
    isWorkingDay: (date) => inForceOn(calendars, date).working_days.includes(weekday(date)) && !holidayNames.has(date),
    startTimeOn: (date) => inForceOn(calendars, date).start_time,
  };
};
