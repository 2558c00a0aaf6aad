import { newVehicle, vehicleChange } from '../../../../rules/vehicles/schemas.js';
import { REQUIRED_DOCUMENTS } from '../../../../rules/vehicles/vehicles.js';
import { useFormState } from '../../components/form/context';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TickField } from '../../components/form/TickField';
import { useSaveVehicle, useVehicle } from '../../queries/vehicles';
import { FutureBookings } from '../Workforce/FutureBookings';
import { askToMoveExpiry, isEarlier } from './earlierExpiry';

const BookingsIfRetired = ({ vehicle }) => useFormState().values.retired && <FutureBookings vehicleId={vehicle.id} />;

const withExpiryChoices = async (vehicle, change) => {
  const chosen = { ...change };
  for (const [kind, name] of Object.entries(REQUIRED_DOCUMENTS)) {
    const field = `${kind}_expiry`;
    const [expiry, inForce] = [change[field], vehicle[field]];
    if (isEarlier(expiry, inForce) && !(await askToMoveExpiry({ name, expiry, inForce }))) delete chosen[field];
  }
  return chosen;
};

export const VehicleForm = ({ route }) => {
  const id = route.params?.id;
  const save = useSaveVehicle(id);
  return (
    <EditOrCreate query={useVehicle(id)} id={id}>
      {(vehicle) => (
        <FormScreen
          title={vehicle ? 'Edit vehicle' : 'New vehicle'}
          schema={vehicle ? vehicleChange : newVehicle}
          initial={vehicle ?? {}}
          onSave={async (values) => save(vehicle ? await withExpiryChoices(vehicle, values) : values)}
        >
          <Field name="reg" label="Registration" kind="capitals" />
          <Field name="make_model" label="Make and model" kind="name" />
          <Field name="mot_expiry" label="MOT expiry (optional)" kind="upcoming" />
          <Field name="insurance_expiry" label="Insurance expiry (optional)" kind="upcoming" />
          {vehicle && (
            <TickField
              name="retired"
              label="No longer in use"
              hint="Stops its warnings and new bookings. Its records are kept."
            />
          )}
          {vehicle && <BookingsIfRetired vehicle={vehicle} />}
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
