import cis from './Cis/screens';
import clock from './Clock/screens';
import equipment from './Equipment/screens';
import holiday from './Holiday/screens';
import imports from './Import/screens';
import jobs from './Jobs/screens';
import notices from './Notices/screens';
import outbox from './Outbox/screens';
import payroll from './Payroll/screens';
import planning from './Planning/screens';
import settings from './Settings/screens';
import siteLogs from './SiteLogs/screens';
import timesheets from './Timesheets/screens';
import vehicles from './Vehicles/screens';
import whereNow from './WhereNow/screens';
import workforce from './Workforce/screens';

/**
 * Every screen but the tabs, by name: { component, menu?: { label, Icon, who, when? } }. The Menu lists them in this order.
 */
export const SCREENS = {
  ...whereNow,
  ...planning,
  ...workforce,
  ...holiday,
  ...clock,
  ...timesheets,
  ...payroll,
  ...jobs,
  ...siteLogs,
  ...vehicles,
  ...equipment,
  ...cis,
  ...imports,
  ...notices,
  ...outbox,
  ...settings,
};
