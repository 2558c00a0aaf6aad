import { sum } from '../../../../rules/basics/collections.js';
import { Banner } from '../../components/Banner';
import { counted, dayName } from '../../utils/format';

/** Keeps pending hours from other weeks in sight, and leads to the oldest. */
export const OtherWeeks = ({ weeks, week, onOpen }) => {
  const others = weeks.filter((each) => each.week_start !== week);
  if (!others.length) return null;
  const [oldest] = others;
  const total = sum(others, (each) => each.count);
  const where = others.length === 1 ? 'in the week of' : `in ${others.length} other weeks, from`;
  return (
    <Banner
      tone="plain"
      title={`${counted(total, 'entry', 'entries')} waiting ${where} ${dayName(oldest.week_start, 'D MMM')}`}
      onPress={() => onOpen(oldest.week_start)}
    />
  );
};
