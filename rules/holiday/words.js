import { dayName, fullDate } from '../basics/dayNames.js';
import { HALVES } from '../rota/absences.js';

export const describeDays = (days) => `${days} ${days === 1 ? 'day' : 'days'}`;

export const describeLeft = (days) => (days < 0 ? `${describeDays(-days)} over` : `${describeDays(days)} left`);

export const describeYear = ({ from, to }) =>
  from.endsWith('-01-01') && to.endsWith('-12-31') ? from.slice(0, 4) : `${fullDate(from)} to ${fullDate(to)}`;

export const describeDates = ({ from, to, half }) => {
  const last = dayName(to, 'ddd D MMM YYYY');
  if (from !== to) return `${dayName(from)} to ${last}`;
  return half ? `${last}, ${HALVES[half]}` : last;
};
