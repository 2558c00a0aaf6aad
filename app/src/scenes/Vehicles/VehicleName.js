import { Strong } from '../../components/Type';
import { useVehicle } from '../../queries/vehicles';
import { dotted } from '../../utils/format';

/** Says which vehicle a form is about. */
export const VehicleName = ({ id }) => {
  const vehicle = useVehicle(id).data;
  return vehicle ? <Strong>{dotted(vehicle.reg, vehicle.make_model)}</Strong> : null;
};
