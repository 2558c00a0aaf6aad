import { startOfDay, today } from '../../../../rules/basics/time.js';
import { calendarsOf, loadCalendarColumns } from '../rota/calendar.js';

const DATED = ['working_days', 'start_time', 'nation'];

const hasAPast = async (store) =>
  (await store.sql('SELECT FROM users WHERE company_id = $1 AND created_at < $2 LIMIT 1', [startOfDay(today())]))
    .length > 0;

/** Call before storing a change of working days, start time or nation: it keeps the present ones for the days up to today. */
export const startNewCalendar = async (store, change) => {
  const company = await loadCalendarColumns(store);
  if (DATED.every((field) => change[field] === undefined || String(change[field]) === String(company[field]))) return;
  const keepsThePast = company.calendar_from !== today() && (await hasAPast(store));
  await store.affects({ from: keepsThePast ? today() : company.calendar_from });
  if (keepsThePast)
    await store.sql('UPDATE companies SET earlier_calendars = $2, calendar_from = $3 WHERE id = $1', [
      JSON.stringify(calendarsOf(company)),
      today(),
    ]);
};
