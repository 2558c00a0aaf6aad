import * as z from 'zod';
import { EVERYONE } from '../../../rules/basics/roles.js';
import { id, paging } from '../../../rules/basics/fields.js';
import { route } from '../middleware/route.js';
import { listAuditEvents } from '../services/audit/audit.js';

export default [
  route(
    'GET /audit-events',
    { who: EVERYONE, query: z.object({ ...paging, entity_id: id }), summary: 'A record’s history, oldest first' },
    ({ store, query }) => listAuditEvents(store, query),
  ),
];
