import * as z from 'zod';
import { date, datesInOrder, id, instant, optional, paging } from '../../../rules/basics/fields.js';
import { APPROVERS, OFFICE } from '../../../rules/basics/roles.js';
import { bookingChange, newBooking } from '../../../rules/vehicles/schemas.js';
import { route } from '../middleware/route.js';
import {
  book,
  cancelBooking,
  changeBooking,
  findBookings,
  getBooking,
  listBookings,
} from '../services/vehicles/bookings.js';

const days = z.object({ ...paging, from: optional(date), to: optional(date) }).refine(...datesInOrder);

const filters = z.object({
  ...paging,
  driver_id: id.optional(),
  vehicle_id: id.optional(),
  after: instant.optional(),
  before: instant.optional(),
});

const amend = ({ store, body }) => changeBooking(store, body.id, body);

export default [
  route(
    'GET /vehicles/:id/bookings',
    { who: APPROVERS, query: days, summary: 'A vehicle’s bookings on these days' },
    ({ store, params, query }) => listBookings(store, params.id, query),
  ),
  route(
    'POST /vehicles/:id/bookings',
    { who: OFFICE, body: newBooking, amend, summary: 'Book a vehicle' },
    ({ store, params, body }) => book(store, params.id, body),
  ),
  route(
    'GET /bookings',
    { who: OFFICE, query: filters, summary: 'A driver’s or a vehicle’s bookings; by default, those not yet over' },
    ({ store, query }) => findBookings(store, query),
  ),
  route('GET /bookings/:id', { who: OFFICE, summary: 'A booking' }, ({ store, params }) =>
    getBooking(store, params.id),
  ),
  route(
    'PUT /bookings/:id',
    { who: OFFICE, body: bookingChange, summary: 'Move or change a booking' },
    ({ store, params, body }) => changeBooking(store, params.id, body),
  ),
  route('DELETE /bookings/:id', { who: OFFICE, summary: 'Cancel a booking' }, ({ store, params }) =>
    cancelBooking(store, params.id),
  ),
];
