// Writes the server's table of bank holidays from date-holidays, which is too large to ship or to keep in memory.
import { writeFileSync } from 'node:fs';
import Holidays from 'date-holidays';
import { weekday } from '../rules/basics/time.js';

const STATES = { england: 'ENG', scotland: 'SCT', northern_ireland: 'NIR' };
const YEARS = Array.from({ length: 80 }, (_, index) => 2020 + index);
const NOT_IN_LIBRARY = { scotland: { '2026-06-15': 'World Cup bank holiday' } };

// When Scotland's two days at New Year are moved, the library can name them in the wrong order.
const inOrderAtNewYear = ([date, name], index, holidays) => {
  if (date.slice(5) > '01-04') return [date, name];
  const isSecond = holidays[index - 1]?.[0].startsWith(date.slice(0, 7));
  const [ownDay, ownName] = isSecond ? ['01-02', 'January 2nd'] : ['01-01', 'New Year’s Day'];
  return [date, date.endsWith(ownDay) ? ownName : `${ownName} (substitute day)`];
};

// A holiday that falls at a weekend is listed twice. Only its substitute is the bank holiday.
const holidaysOf = (state) => {
  const source = new Holidays('GB', state);
  return YEARS.flatMap((year) => source.getHolidays(year))
    .filter((holiday) => holiday.type === 'public')
    .map((holiday) => [holiday.date.slice(0, 10), holiday.name])
    .filter(([date]) => weekday(date) <= 5)
    .sort(([one], [other]) => one.localeCompare(other))
    .map(inOrderAtNewYear);
};

const table = Object.entries(STATES).map(([nation, state]) => [
  nation,
  { ...Object.fromEntries(holidaysOf(state)), ...NOT_IN_LIBRARY[nation] },
]);
writeFileSync('api/src/services/rota/bankHolidays.json', JSON.stringify(Object.fromEntries(table)));
