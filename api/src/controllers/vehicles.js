import * as z from 'zod';
import { paging } from '../../../rules/basics/fields.js';
import { APPROVERS, OFFICE } from '../../../rules/basics/roles.js';
import { addDays, today } from '../../../rules/basics/time.js';
import { newVehicle, vehicleChange } from '../../../rules/vehicles/schemas.js';
import { WARNING_DAYS } from '../../../rules/vehicles/vehicles.js';
import { route } from '../middleware/route.js';
import { Page } from '../models/paging.js';
import { expiringBy } from '../services/vehicles/expiries.js';
import { addVehicle, changeVehicle, getVehicle, listVehicles } from '../services/vehicles/fleet.js';

const amend = ({ store, body }) => changeVehicle(store, body.id, body);

export default [
  route(
    'GET /vehicles',
    { who: APPROVERS, query: z.object(paging), summary: 'List vehicles, those in use first' },
    ({ store, query }) => listVehicles(store, query),
  ),
  route('GET /vehicles/:id', { who: APPROVERS, summary: 'A vehicle' }, ({ store, params }) =>
    getVehicle(store, params.id),
  ),
  route('POST /vehicles', { who: OFFICE, body: newVehicle, amend, summary: 'Add a vehicle' }, ({ store, body }) =>
    addVehicle(store, body),
  ),
  route(
    'PATCH /vehicles/:id',
    { who: OFFICE, body: vehicleChange, summary: 'Change or retire a vehicle' },
    ({ store, params, body }) => changeVehicle(store, params.id, body),
  ),
  route(
    'GET /expiring-documents',
    { who: APPROVERS, summary: 'Vehicle documents that have expired or will within 30 days' },
    async ({ store }) => new Page(await expiringBy(store, addDays(today(), WARNING_DAYS))),
  ),
];
