import { Op } from 'sequelize';
import { byId, pick } from '../../../../rules/basics/collections.js';
import { invalid, Refusal } from '../../../../rules/basics/refusal.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { endOfDay, nowInstant, startOfDay } from '../../../../rules/basics/time.js';
import { describeRange } from '../../../../rules/vehicles/bookings.js';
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
    driver_active: drivers.get(booking.driver_id).active,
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

const overlapping = ({ starts_at: start, ends_at: end }) => ({
  ends_at: { [Op.gt]: start },
  ...(end && { starts_at: { [Op.lt]: end } }),
});

/** Across the fleet, for one driver or one vehicle: bookings that run at some time after `after`, and before `before`. */
export const findBookings = async (store, { after = nowInstant(), before, ...query }) => {
  const where = { ...pick(query, ['driver_id', 'vehicle_id']), ...overlapping({ starts_at: after, ends_at: before }) };
  const page = await store(VehicleBooking).page(where, query, { by: ['starts_at'] });
  const vehicles = byId(await store(Vehicle).all({ id: page.rows.map((booking) => booking.vehicle_id) }));
  const named = await withNames(store, page.rows);
  return page.withRows(named.map((booking) => ({ ...booking, reg: vehicles.get(booking.vehicle_id).reg })));
};

// The database refuses an overlap too, but cannot say with what. `error` stays the fixed phrase that programs look for.
const checkFree = async (store, booking) => {
  const others = await store(VehicleBooking).all(
    { vehicle_id: booking.vehicle_id, ...overlapping(booking) },
    { order: ['starts_at'] },
  );
  const [clash] = await withNames(
    store,
    others.filter((other) => other.id !== booking.id),
  );
  if (!clash) return;
  const detail = `Vehicle already booked by ${clash.driver_name}, ${describeRange(clash)}.`;
  throw new Refusal(422, 'invalid', 'Vehicle already booked', { vehicle_id: detail });
};

// Holding the vehicle makes two bookings at once take turns.
const holdVehicle = async (store, id, { takesMoreTime }) => {
  const vehicle = await store(Vehicle).get(id, { lock: true });
  if (vehicle.retired && takesMoreTime) throw invalid('That vehicle is no longer in use.');
  announceFleet(store);
};

const checkDriver = async (store, id) => {
  const driver = await store(User).get(id);
  if (!driver.active) throw invalid(`${driver.name} has left the company.`, 'driver_id');
};

export const book = async (store, vehicleId, values) => {
  await holdVehicle(store, vehicleId, { takesMoreTime: true });
  await checkDriver(store, values.driver_id);
  await checkFree(store, { ...values, vehicle_id: vehicleId });
  return store(VehicleBooking).create({ ...values, vehicle_id: vehicleId });
};

export const changeBooking = async (store, id, values) => {
  const booking = await store(VehicleBooking).get(id, { lock: true });
  const takesMoreTime = values.starts_at < booking.starts_at || values.ends_at > booking.ends_at;
  await holdVehicle(store, booking.vehicle_id, { takesMoreTime });
  if (values.driver_id !== booking.driver_id) await checkDriver(store, values.driver_id);
  await checkFree(store, { ...booking, ...values });
  return store(VehicleBooking).update(booking, { job_id: null, ...values });
};

export const cancelBooking = async (store, id) => {
  await store(VehicleBooking).remove(await store(VehicleBooking).get(id, { lock: true }));
  announceFleet(store);
};
