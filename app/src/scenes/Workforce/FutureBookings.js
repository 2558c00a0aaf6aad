import { describeRange } from '../../../../rules/vehicles/bookings.js';
import { Banner } from '../../components/Banner';
import { useFutureBookings } from '../../queries/vehicles';
import { counted, dotted } from '../../utils/format';

/** What is still booked for a leaver (`driverId`) or on a vehicle that is being retired (`vehicleId`). */
export const FutureBookings = ({ driverId, vehicleId }) => {
  const { rows } = useFutureBookings({ driver_id: driverId, vehicle_id: vehicleId });
  const lines = rows.map((booking) => dotted(driverId ? booking.reg : booking.driver_name, describeRange(booking)));
  return (
    rows.length > 0 && (
      <Banner
        title={`${counted(rows.length, 'vehicle booking')} still to come`}
        message={[...lines, 'Change or cancel each in Vehicles.'].join('\n')}
      />
    )
  );
};
