import { addDays } from '../../../rules/basics/time.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { useList, useRead, useWrite } from './core';

const FLEET = ['vehicles'];
const BOOKINGS = ['vehicles', 'people', 'jobs'];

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
    // Another week's bookings would make this one look free.
    placeholderData: undefined,
  });

// Never from the cache, as the form keeps the values that it opens with.
export const useBooking = (id) => useRead(`/bookings/${id}`, { topics: BOOKINGS, enabled: Boolean(id), gcTime: 0 });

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

export const useBookingActions = (vehicleId) => useRecordActions(vehicleId, 'bookings', 'vehicles');

export const useMaintenanceActions = (vehicleId) => useRecordActions(vehicleId, 'maintenance', 'maintenance');
