import { today } from '../../../../rules/basics/time.js';
import { maintenanceChange, newMaintenance } from '../../../../rules/vehicles/schemas.js';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useMaintenance, useMaintenanceActions } from '../../queries/vehicles';
import { VehicleName } from './VehicleName';

const REMOVE = { title: 'Remove this record?' };

export const MaintenanceForm = ({ route }) => {
  const { vehicleId, id } = route.params;
  const { save, remove } = useMaintenanceActions(vehicleId);
  return (
    <EditOrCreate query={useMaintenance(vehicleId)} id={id} find>
      {(record) => (
        <FormScreen
          title="Maintenance"
          schema={record ? maintenanceChange : newMaintenance}
          initial={record ?? { date: today() }}
          onSave={(values) => save(id, values)}
          remove={record && { label: 'Remove record', question: REMOVE, onRemove: () => remove(id) }}
        >
          <VehicleName id={vehicleId} />
          <Field name="date" label="Date" kind="date" />
          <Field name="work" label="Work done" kind="long" />
          <Field name="mileage" label="Mileage (optional)" kind="number" />
          <Field name="cost_pence" label="Cost" kind="money" />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
