import * as z from 'zod';
import { APPROVERS, OFFICE } from '../../../rules/basics/roles.js';
import { date, datesInOrder, optional, paging } from '../../../rules/basics/fields.js';
import { bookingChange, newBooking } from '../../../rules/vehicles/schemas.js';
import { route } from '../middleware/route.js';
import { book, cancelBooking, changeBooking, getBooking, listBookings } from '../services/vehicles/bookings.js';

const days = z.object({ ...paging, from: optional(date), to: optional(date) }).refine(...datesInOrder);

export default [
  route(
    'GET /vehicles/:id/bookings',
    { who: APPROVERS, query: days, summary: 'A vehicle’s bookings on these days' },
    ({ store, params, query }) => listBookings(store, params.id, query),
  ),
  route(
    'POST /vehicles/:id/bookings',
    { who: OFFICE, body: newBooking, summary: 'Book a vehicle' },
    ({ store, params, body }) => book(store, params.id, body),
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
