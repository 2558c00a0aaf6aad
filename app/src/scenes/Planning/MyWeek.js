import { daysFrom } from '../../../../rules/basics/time.js';
import { Card } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Strong } from '../../components/Type';
import { useClockPlan } from '../../queries/clockPlan';
import { dayName, dotted } from '../../utils/format';
import { MyDayPlan } from './MyDayPlan';

export const MyWeek = () => {
  const plan = useClockPlan();
  const drawDay = (date) => (
    <Card key={date} role="group" aria-label={dayName(date)} $gap={8}>
      <Strong>{dotted(dayName(date, 'dddd D MMM'), date === plan.date && 'today')}</Strong>
      <MyDayPlan plan={plan} date={date} withDirections />
    </Card>
  );
  return (
    <Screen title="My week">
      <Loaded query={plan.query}>{() => daysFrom(plan.date, 7).map(drawDay)}</Loaded>
    </Screen>
  );
};
