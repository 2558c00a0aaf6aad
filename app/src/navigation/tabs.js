import {
  Banknote,
  CalendarCheck,
  CalendarRange,
  Clock as ClockIcon,
  Construction,
  House,
  MapPinned,
  Menu as MenuIcon,
  Users,
} from 'lucide-react-native';
import { APPROVERS, OFFICE } from '../../../rules/basics/roles.js';
import { Clock } from '../scenes/Clock/Clock';
import { Home } from '../scenes/Home/Home';
import { Jobs } from '../scenes/Jobs/Jobs';
import { Menu } from '../scenes/Menu/Menu';
import { PayRuns } from '../scenes/Payroll/PayRuns';
import { WeekTab } from '../scenes/Planning/WeekPlan';
import { Hours } from '../scenes/Timesheets/Hours';
import { WhereNow } from '../scenes/WhereNow/WhereNow';
import { Workforce } from '../scenes/Workforce/Workforce';

/** In the order of a phone's bar. A tab with `inSideBarFor` is shown only on a wide screen, to those roles. */
export const TABS = [
  { name: 'Home', Icon: House, component: Home },
  { name: 'Where', label: 'Where now', Icon: MapPinned, component: WhereNow, inSideBarFor: APPROVERS },
  { name: 'Plan', label: 'Week', Icon: CalendarRange, component: WeekTab, inSideBarFor: APPROVERS },
  { name: 'Runs', label: 'Pay runs', Icon: Banknote, component: PayRuns, inSideBarFor: OFFICE },
  { name: 'People', Icon: Users, component: Workforce, inSideBarFor: OFFICE },
  { name: 'Jobs', Icon: Construction, component: Jobs },
  { name: 'Clock', Icon: ClockIcon, component: Clock },
  { name: 'Hours', approversLabel: 'Timesheets', Icon: CalendarCheck, component: Hours },
  { name: 'Menu', Icon: MenuIcon, component: Menu },
];

export const SIDE_BAR_ORDER = ['Home', 'Where', 'Plan', 'Hours', 'Runs', 'Jobs', 'People', 'Clock', 'Menu'].map(
  (name) => `${name}Tab`,
);
