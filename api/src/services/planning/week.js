import { sortByName } from '../../../../rules/basics/collections.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { addDays, weekOf, weekStart } from '../../../../rules/basics/time.js';
import { calendarRecords, loadCalendarColumns } from '../rota/calendar.js';
import { loadMyRota } from '../rota/records.js';

const MOST_WAITING = 50;

const jobsWithNoVisit = (store) =>
  store.sql(
    `SELECT id, ref, site_address, stage, start_date FROM jobs j
     WHERE company_id = $1 AND stage = 'won' AND NOT archived AND NOT EXISTS (SELECT FROM job_assignments WHERE job_id = j.id)
     ORDER BY start_date, created_at LIMIT ${MOST_WAITING}`,
  );

/** A week of the rota, with every gang that someone could be lent to and, for the office, the won jobs that have no visit. */
export const loadPlannedWeek = async (store, date) => ({
  week_start: weekStart(date),
  ...(await loadMyRota(store, { ...weekOf(date), wholeCompany: true })),
  // Visits run on beyond the week, and their lengths are counted in working days.
  bank_holidays: calendarRecords(await loadCalendarColumns(store), addDays(date, -366), addDays(date, 366))
    .bank_holidays,
  live_gangs: sortByName(
    await store.sql('SELECT id, name, colour FROM gangs WHERE company_id = $1 AND disbanded_on IS NULL'),
  ),
  waiting_jobs: isOffice(store.actor) ? await jobsWithNoVisit(store) : [],
});
