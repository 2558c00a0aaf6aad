import { maintenanceChange } from '../../../../rules/vehicles/schemas.js';
import { today } from '../../../../rules/basics/time.js';
import { Button } from '../../components/Button';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { ask } from '../../components/prompts';
import { useMaintenance, useMaintenanceActions } from '../../queries/vehicles';

const REMOVE = { title: 'Remove this record?', yes: 'Remove', danger: true };

export const MaintenanceForm = ({ navigation, route }) => {
  const { vehicleId, id } = route.params;
  const { save, remove } = useMaintenanceActions(vehicleId);
  const confirmRemove = async () => (await ask(REMOVE)) && remove(id).then(navigation.goBack);
  return (
    <EditOrCreate query={useMaintenance(vehicleId)} id={id} find>
      {(record) => (
        <FormScreen
          title="Maintenance"
          schema={maintenanceChange}
          initial={record ?? { date: today() }}
          onSave={(values) => save(id, values)}
          footer={record && <Button label="Remove record" look="danger" onPress={confirmRemove} />}
        >
          <Field name="date" label="Date" kind="date" />
          <Field name="work" label="Work done" kind="long" />
          <Field name="mileage" label="Mileage (optional)" kind="number" />
          <Field name="cost_pence" label="Cost" kind="money" />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
