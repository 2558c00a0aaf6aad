import * as z from 'zod';
import { paging } from '../../../rules/basics/fields.js';
import { OFFICE } from '../../../rules/basics/roles.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { maintenanceChange, newMaintenance } from '../../../rules/vehicles/schemas.js';
import { route } from '../middleware/route.js';
import {
  addMaintenance,
  changeMaintenance,
  listMaintenance,
  removeMaintenance,
} from '../services/vehicles/maintenance.js';

const write = { who: OFFICE, changes: [TOPIC.maintenance] };

const amend = ({ store, body }) => changeMaintenance(store, body.id, body);

export default [
  route(
    'GET /vehicles/:id/maintenance',
    { who: OFFICE, query: z.object(paging), summary: 'A vehicle’s maintenance log, latest first' },
    ({ store, params, query }) => listMaintenance(store, params.id, query),
  ),
  route(
    'POST /vehicles/:id/maintenance',
    { ...write, body: newMaintenance, amend, summary: 'Log work on a vehicle' },
    ({ store, params, body }) => addMaintenance(store, params.id, body),
  ),
  route(
    'PUT /maintenance/:id',
    { ...write, body: maintenanceChange, summary: 'Correct a maintenance record' },
    ({ store, params, body }) => changeMaintenance(store, params.id, body),
  ),
  route('DELETE /maintenance/:id', { ...write, summary: 'Remove a maintenance record' }, ({ store, params }) =>
    removeMaintenance(store, params.id),
  ),
];
