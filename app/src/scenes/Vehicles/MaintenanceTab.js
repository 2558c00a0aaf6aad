import { useNavigation } from '@react-navigation/native';
import { pounds } from '../../../../rules/basics/money.js';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Strong } from '../../components/Type';
import { useMaintenance } from '../../queries/vehicles';
import { dotted, fullDate } from '../../utils/format';
import { Records } from './Records';

export const MaintenanceTab = ({ vehicle }) => {
  const navigation = useNavigation();
  const open = (params) => navigation.navigate('MaintenanceForm', { vehicleId: vehicle.id, ...params });
  return (
    <>
      <Button label="Log maintenance" onPress={() => open()} />
      <Records
        list={useMaintenance(vehicle.id)}
        empty={{ title: 'No work logged', message: 'Record services, repairs and tyres here.' }}
      >
        {({ id, date, work, mileage, cost_pence: cost }) => (
          <ListRow
            key={id}
            title={work}
            detail={dotted(fullDate(date), mileage !== null && `${mileage.toLocaleString('en-GB')} miles`)}
            end={<Strong>{pounds(cost)}</Strong>}
            onPress={() => open({ id })}
          />
        )}
      </Records>
    </>
  );
};
