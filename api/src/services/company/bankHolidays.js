import { TOPIC } from '../../../../rules/basics/topics.js';
import { Page } from '../../models/paging.js';
import { announce, WHOLE_COMPANY } from '../plumbing/live.js';
import { calendarRecords, loadCalendarColumns } from '../rota/calendar.js';
import { auditCompany } from './companies.js';

export const listBankHolidays = async (store, year) =>
  new Page(calendarRecords(await loadCalendarColumns(store), `${year}-01-01`, `${year}-12-31`).bank_holidays);

export const setBankHoliday = async (store, { date, name }) => {
  await store.affects({ from: date, to: date });
  const [before] = calendarRecords(await loadCalendarColumns(store), date, date).bank_holidays;
  await store.sql('UPDATE companies SET holiday_changes = holiday_changes || $2 WHERE id = $1', [{ [date]: name }]);
  await auditCompany(store, 'changed', { bank_holiday: before ?? null }, { bank_holiday: name && { date, name } });
  announce(store.actor.company_id, TOPIC.company, WHOLE_COMPANY);
  return { date, name };
};

/** Moves or renames one that has just been added. Its first date goes back to what the nation's calendar says. */
export const amendBankHoliday = async (store, { date }, change) => {
  await setBankHoliday(store, { date, name: null });
  await store.sql('UPDATE companies SET holiday_changes = holiday_changes - $2::text WHERE id = $1', [date]);
  return setBankHoliday(store, change);
};
