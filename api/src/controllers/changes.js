import * as z from 'zod';
import { EVERYONE } from '../../../rules/basics/roles.js';
import { id, optional } from '../../../rules/basics/fields.js';
import { route } from '../middleware/route.js';
import { waitForChanges } from '../services/plumbing/live.js';

export default [
  route(
    'GET /changes',
    {
      who: EVERYONE,
      query: z.object({ cursor: optional(id) }),
      summary: 'Wait up to 25 seconds to hear which topics have changed',
    },
    ({ me, query, response }) => waitForChanges(me, query.cursor, response),
  ),
];
