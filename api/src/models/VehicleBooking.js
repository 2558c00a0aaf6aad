import { invalid } from '../../../rules/basics/refusal.js';
import { defineModel, INSTANT, UUID } from './define.js';

export const VehicleBooking = defineModel(
  'vehicle_bookings',
  'booking',
  { vehicle_id: UUID, driver_id: UUID, job_id: UUID, starts_at: INSTANT, ends_at: INSTANT },
  { bookings_never_overlap: () => invalid('Vehicle already booked') },
);
