import { CalendarCheck, Clock as ClockIcon, Construction, House, Menu as MenuIcon } from 'lucide-react-native';
import { Clock } from '../scenes/Clock/Clock';
import { Home } from '../scenes/Home/Home';
import { Jobs } from '../scenes/Jobs/Jobs';
import { Menu } from '../scenes/Menu/Menu';
import { Hours } from '../scenes/Timesheets/Hours';

export const TABS = [
  { name: 'Home', Icon: House, component: Home },
  { name: 'Jobs', Icon: Construction, component: Jobs },
  { name: 'Clock', Icon: ClockIcon, component: Clock },
  { name: 'Hours', Icon: CalendarCheck, component: Hours },
  { name: 'Menu', Icon: MenuIcon, component: Menu },
];
