import { lazy, Suspense } from 'react';
import { ActivityIndicator } from 'react-native';
import { colours } from '../../utils/theme';
import { Small } from '../Type';

const Unavailable = () => <Small>The calendar could not be loaded. Type the date instead.</Small>;

// The calendar's library is large, so a browser fetches it when it is first wanted, which may be with no signal.
const MonthCalendar = lazy(() => import('./MonthCalendar').catch(() => ({ default: Unavailable })));

export const CalendarPicker = (props) => (
  <Suspense fallback={<ActivityIndicator aria-label="Loading" color={colours.good} />}>
    <MonthCalendar {...props} />
  </Suspense>
);
