import { pick } from '../../../../rules/basics/collections.js';
import { today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { holidayYearOf, withHolidayYear } from '../../../../rules/holiday/years.js';
import { auditCompany } from '../company/companies.js';
import { announce, WHOLE_COMPANY } from '../plumbing/live.js';

export const loadHolidaySettings = async (store) =>
  (await store.sql('SELECT holiday_years FROM companies WHERE id = $1'))[0].holiday_years;

export const getHolidayYear = async (store, date) => holidayYearOf(await loadHolidaySettings(store), date ?? today());

export const setHolidayYear = async (store, year) => {
  const settings = await loadHolidaySettings(store);
  const before = pick(holidayYearOf(settings, today()), Object.keys(year));
  await store.sql('UPDATE companies SET holiday_years = $2 WHERE id = $1', [
    JSON.stringify(withHolidayYear(settings, year, today())),
  ]);
  await auditCompany(store, 'changed', { holiday_year: before }, { holiday_year: year });
  announce(store.actor.company_id, TOPIC.holiday, WHOLE_COMPANY);
  return getHolidayYear(store);
};
