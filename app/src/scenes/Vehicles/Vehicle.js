import { useState } from 'react';
import { View } from 'react-native';
import { isOffice } from '../../../../rules/basics/roles.js';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Strong } from '../../components/Type';
import { useMe } from '../../queries/core';
import { useVehicle } from '../../queries/vehicles';
import { optionsFrom } from '../../utils/format';
import { Badges } from './Badges';
import { BookingsTab } from './BookingsTab';
import { DocumentsTab } from './DocumentsTab';
import { MaintenanceTab } from './MaintenanceTab';

const TABS = { bookings: BookingsTab, documents: DocumentsTab, maintenance: MaintenanceTab };

/** Supervisors get the badges and the calendar, to read. */
export const Vehicle = ({ navigation, route }) => {
  const { id } = route.params;
  const office = isOffice(useMe());
  const query = useVehicle(id);
  const [tab, setTab] = useState(route.params.tab ?? 'bookings');
  const Tab = (office && TABS[tab]) || BookingsTab;
  return (
    <Screen
      title={query.data?.reg ?? 'Vehicle'}
      action={office && { label: 'Edit', onPress: () => navigation.navigate('VehicleForm', { id }) }}
      tabs={office && { options: optionsFrom(Object.keys(TABS)), value: tab, onChange: setTab }}
    >
      <Loaded query={query}>
        {(vehicle) => (
          <>
            <View>
              <Strong>{vehicle.make_model}</Strong>
              <Badges vehicle={vehicle} />
            </View>
            <Tab vehicle={vehicle} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};
