import {
  CalendarCheck,
  Clock as ClockIcon,
  Construction,
  House,
  MapPinned,
  Menu as MenuIcon,
} from 'lucide-react-native';
import { APPROVERS } from '../../../rules/basics/roles.js';
import { Clock } from '../scenes/Clock/Clock';
import { Home } from '../scenes/Home/Home';
import { Jobs } from '../scenes/Jobs/Jobs';
import { Menu } from '../scenes/Menu/Menu';
import { Hours } from '../scenes/Timesheets/Hours';
import { WhereNow } from '../scenes/WhereNow/WhereNow';

/** A tab with `inSideBarFor` is shown only on a wide screen, to those roles. */
export const TABS = [
  { name: 'Home', Icon: House, component: Home },
  { name: 'Where', label: 'Where now', Icon: MapPinned, component: WhereNow, inSideBarFor: APPROVERS },
  { name: 'Jobs', Icon: Construction, component: Jobs },
  { name: 'Clock', Icon: ClockIcon, component: Clock },
  { name: 'Hours', Icon: CalendarCheck, component: Hours },
  { name: 'Menu', Icon: MenuIcon, component: Menu },
];
