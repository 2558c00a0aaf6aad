import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { useMe } from '../../queries/core';
import { HolidayLeft } from './HolidayLeft';
import { MyRequests } from './MyRequests';

export const MyHoliday = () => {
  const navigation = useNavigation();
  return (
    <Column $gap={8}>
      <HolidayLeft userId={useMe().id} />
      <MyRequests onlyWaiting />
      <Button look="secondary" label="Ask for time off" onPress={() => navigation.navigate('HolidayRequestForm')} />
    </Column>
  );
};
