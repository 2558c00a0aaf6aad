import * as z from 'zod';
import { OFFICE } from '../../../rules/basics/roles.js';
import { paging } from '../../../rules/basics/fields.js';
import { maintenanceChange, newMaintenance } from '../../../rules/vehicles/schemas.js';
import { route } from '../middleware/route.js';
import { MaintenanceLog } from '../models/MaintenanceLog.js';
import { Vehicle } from '../models/Vehicle.js';

const write = { who: OFFICE, changes: ['maintenance'] };

const take = (store, id) => store(MaintenanceLog).get(id, { lock: true });

export default [
  route(
    'GET /vehicles/:id/maintenance',
    { who: OFFICE, query: z.object(paging), summary: 'A vehicle’s maintenance log, latest first' },
    async ({ store, params, query }) => {
      const vehicle = await store(Vehicle).get(params.id);
      return store(MaintenanceLog).page({ vehicle_id: vehicle.id }, query, { by: ['date'], descending: true });
    },
  ),
  route(
    'POST /vehicles/:id/maintenance',
    { ...write, body: newMaintenance, summary: 'Log work on a vehicle' },
    ({ store, params, body }) => store(MaintenanceLog).create({ ...body, vehicle_id: params.id }),
  ),
  route(
    'PUT /maintenance/:id',
    { ...write, body: maintenanceChange, summary: 'Correct a maintenance record' },
    async ({ store, params, body }) =>
      store(MaintenanceLog).update(await take(store, params.id), { mileage: null, ...body }),
  ),
  route('DELETE /maintenance/:id', { ...write, summary: 'Remove a maintenance record' }, async ({ store, params }) =>
    store(MaintenanceLog).remove(await take(store, params.id)),
  ),
];
