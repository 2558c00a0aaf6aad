import { useNavigation } from '@react-navigation/native';
import { addDays } from '../../../../rules/basics/time.js';
import { Button } from '../../components/Button';
import { Across, Card, Column } from '../../components/Layout';
import { Heading } from '../../components/Type';
import { useMe } from '../../queries/core';
import { DirectionsButton } from './DirectionsButton';
import { MyDayPlan } from './MyDayPlan';

export const Tomorrow = ({ plan }) => {
  const navigation = useNavigation();
  const { id } = useMe();
  const date = addDays(plan.date, 1);
  const first = plan.dayOf(id, date).stops.find((stop) => stop.job_id);
  return (
    Boolean(plan.query.data) && (
      <Column $gap={6}>
        <Heading>Tomorrow</Heading>
        <Card $gap={8}>
          <MyDayPlan plan={plan} date={date} />
          <Across $wrap $gap={8}>
            {first && <DirectionsButton stop={first} />}
            <Button grow look="secondary" label="My week" onPress={() => navigation.navigate('MyWeek')} />
          </Across>
        </Card>
      </Column>
    )
  );
};
