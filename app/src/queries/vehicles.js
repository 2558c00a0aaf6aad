import { addDays } from '../../../rules/basics/time.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { bookingWarnings } from '../../../rules/vehicles/bookings.js';
import { request } from '../services/api';
import { withQuery } from '../services/http.js';
import { useList, useRead, useWrite } from './core';

const FLEET = [TOPIC.vehicles];
const BOOKINGS = [TOPIC.vehicles, TOPIC.people, TOPIC.jobs];

export const useVehicles = () => useList('/vehicles', { topics: FLEET, keep: true });

export const useVehicle = (id) => useRead(`/vehicles/${id}`, { topics: FLEET, enabled: Boolean(id) });

export const useExpiringDocuments = () => useRead('/expiring-documents', { topics: FLEET, keep: true });

export const useSaveVehicle = (id) => {
  const write = useWrite(...FLEET);
  return (values) => (id ? write('PATCH', `/vehicles/${id}`, values) : write('POST', '/vehicles', values));
};

export const useWeekOfBookings = (vehicleId, monday) =>
  useList(`/vehicles/${vehicleId}/bookings`, {
    query: { from: monday, to: addDays(monday, 6) },
    topics: BOOKINGS,
    whole: true,
  });

export const useBooking = (id) => useRead(`/bookings/${id}`, { topics: BOOKINGS, enabled: Boolean(id) });

export const useFutureBookings = (filters) => useList('/bookings', { query: filters, topics: BOOKINGS, whole: true });

/** Asks the server now, for what is odd about a booking that is about to be saved. */
export const fetchBookingWarnings = async (vehicleId, booking) => {
  const during = { driver_id: booking.driver_id, after: booking.starts_at, before: booking.ends_at };
  const [vehicle, others] = await Promise.all([
    request(`/vehicles/${vehicleId}`),
    request(withQuery('/bookings', during)),
  ]);
  return bookingWarnings(booking, vehicle.data, others.data);
};

export const useMaintenance = (vehicleId) =>
  useList(`/vehicles/${vehicleId}/maintenance`, { topics: [TOPIC.maintenance], whole: true });

const useRecordActions = (vehicleId, records, topic) => {
  const write = useWrite(topic);
  return {
    save: (id, values) =>
      id ? write('PUT', `/${records}/${id}`, values) : write('POST', `/vehicles/${vehicleId}/${records}`, values),
    remove: (id) => write('DELETE', `/${records}/${id}`),
  };
};

export const useBookingActions = (vehicleId) => useRecordActions(vehicleId, 'bookings', TOPIC.vehicles);

export const useMaintenanceActions = (vehicleId) => useRecordActions(vehicleId, 'maintenance', TOPIC.maintenance);
