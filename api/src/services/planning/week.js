import { sortByName } from '../../../../rules/basics/collections.js';
import { addDays, weekOf, weekStart } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { announce } from '../plumbing/live.js';
import { calendarRecords, loadCalendarColumns } from '../rota/calendar.js';
import { withSupervisors } from '../rota/reach.js';
import { loadMyRota } from '../rota/records.js';

/** A week of the rota, with every gang that someone could be lent to, and what people's phones have shown. */
export const loadPlannedWeek = async (store, date) => {
  const records = await loadMyRota(store, { ...weekOf(date), wholeCompany: true });
  return {
    week_start: weekStart(date),
    ...records,
    // Visits run on beyond the week, and their lengths are counted in working days.
    bank_holidays: calendarRecords(await loadCalendarColumns(store), addDays(date, -366), addDays(date, 366))
      .bank_holidays,
    live_gangs: sortByName(
      await store.sql('SELECT id, name, colour FROM gangs WHERE company_id = $1 AND disbanded_on IS NULL'),
    ),
    seen_plans: await store.sql('SELECT user_id, days FROM seen_plans WHERE company_id = $1 AND user_id = ANY ($2)', [
      records.people.map((person) => person.id),
    ]),
  };
};

export const notePlanSeen = async (store, days) => {
  const { id, company_id: companyId } = store.actor;
  await store.sql(
    'INSERT INTO seen_plans (company_id, user_id, days) VALUES ($1, $2, $3) ON CONFLICT (user_id) DO UPDATE SET days = excluded.days',
    [id, JSON.stringify(days)],
  );
  announce(companyId, TOPIC.seenPlans, await withSupervisors(store, [id]));
};
