import { isOffice } from '../../../../rules/basics/roles.js';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { useVehicles } from '../../queries/vehicles';
import { Badges } from './Badges';

export const Vehicles = ({ navigation }) => {
  const office = isOffice(useMe());
  const add = () => navigation.navigate('VehicleForm');
  const nextStep = office
    ? { action: { label: 'Add your first vehicle', onPress: add } }
    : { message: 'They appear here when the office adds them.' };
  return (
    <Screen list title="Vehicles" add={office && { label: 'New vehicle', onPress: add }}>
      <PagedList
        list={useVehicles()}
        empty={{ title: 'No vehicles yet', ...nextStep }}
        renderRow={(vehicle) => (
          <ListRow
            title={vehicle.reg}
            detail={vehicle.make_model}
            onPress={() => navigation.navigate('Vehicle', { id: vehicle.id })}
          >
            <Badges vehicle={vehicle} />
          </ListRow>
        )}
      />
    </Screen>
  );
};
