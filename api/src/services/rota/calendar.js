import { readFileSync } from 'node:fs';
import { pick, unique } from '../../../../rules/basics/collections.js';
import { dateWithin, inForceOn } from '../../../../rules/basics/time.js';

// Made by scripts/make-bank-holidays.js from the data of date-holidays (CC BY-SA).
const BANK_HOLIDAYS = JSON.parse(readFileSync(new URL('./bankHolidays.json', import.meta.url)));
const DATES = unique(Object.values(BANK_HOLIDAYS).flatMap(Object.keys)).sort();

/** The columns of `companies` that `calendarRecords` reads. */
export const CALENDAR_COLUMNS = 'working_days, start_time, nation, calendar_from, earlier_calendars, holiday_changes';

export const calendarsOf = (company) => [
  ...company.earlier_calendars,
  { from: company.calendar_from, ...pick(company, ['working_days', 'start_time', 'nation']) },
];

/** `holiday_changes` has, by date, the name of a holiday that the firm added, or null for one that it removed. */
export const calendarRecords = (company, from, to) => {
  const calendars = calendarsOf(company);
  const changes = company.holiday_changes;
  const nameOf = (date) => (date in changes ? changes[date] : BANK_HOLIDAYS[inForceOn(calendars, date).nation][date]);
  const dates = unique([...DATES, ...Object.keys(changes)].filter((date) => dateWithin(date, from, to))).sort();
  return { calendars, bank_holidays: dates.map((date) => ({ date, name: nameOf(date) })).filter(({ name }) => name) };
};

export const loadCalendarColumns = async (store) =>
  (await store.sql(`SELECT ${CALENDAR_COLUMNS} FROM companies WHERE id = $1`))[0];
