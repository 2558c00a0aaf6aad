import { Op } from 'sequelize';
import { byId } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { endOfDay, startOfDay } from '../../../../rules/basics/time.js';
import { Job } from '../../models/Job.js';
import { User } from '../../models/User.js';
import { Vehicle } from '../../models/Vehicle.js';
import { VehicleBooking } from '../../models/VehicleBooking.js';
import { announceFleet } from './fleet.js';

// A supervisor sees that a van is taken and by whom, but not other gangs' sites.
const withNames = async (store, bookings) => {
  const drivers = byId(await store(User).all({ id: bookings.map((booking) => booking.driver_id) }));
  const jobs = byId(
    isOffice(store.actor) ? await store(Job).all({ id: bookings.map((booking) => booking.job_id) }) : [],
  );
  return bookings.map((booking) => ({
    ...booking,
    driver_name: drivers.get(booking.driver_id).name,
    site_address: jobs.get(booking.job_id)?.site_address ?? null,
  }));
};

export const getBooking = async (store, id) => (await withNames(store, [await store(VehicleBooking).get(id)]))[0];

export const listBookings = async (store, vehicleId, { from, to, ...paging }) => {
  await store(Vehicle).get(vehicleId);
  const during = {
    ...(from && { ends_at: { [Op.gt]: startOfDay(from) } }),
    ...(to && { starts_at: { [Op.lt]: endOfDay(to) } }),
  };
  const page = await store(VehicleBooking).page({ vehicle_id: vehicleId, ...during }, paging, { by: ['starts_at'] });
  return page.withRows(await withNames(store, page.rows));
};

// The database refuses an overlap. Holding the vehicle makes two bookings at once queue for that check rather than deadlock in it.
const holdVehicle = async (store, id) => {
  const vehicle = await store(Vehicle).get(id, { lock: true });
  if (vehicle.retired) throw invalid('That vehicle is no longer in use.');
  announceFleet(store);
};

const checkDriver = async (store, id) => {
  const driver = await store(User).get(id);
  if (!driver.active) throw invalid(`${driver.name} has left the company.`, 'driver_id');
};

export const book = async (store, vehicleId, values) => {
  await holdVehicle(store, vehicleId);
  await checkDriver(store, values.driver_id);
  return store(VehicleBooking).create({ ...values, vehicle_id: vehicleId });
};

export const changeBooking = async (store, id, values) => {
  const booking = await store(VehicleBooking).get(id, { lock: true });
  await holdVehicle(store, booking.vehicle_id);
  if (values.driver_id !== booking.driver_id) await checkDriver(store, values.driver_id);
  return store(VehicleBooking).update(booking, { job_id: null, ...values });
};

export const cancelBooking = async (store, id) => {
  await store(VehicleBooking).remove(await store(VehicleBooking).get(id, { lock: true }));
  announceFleet(store);
};
