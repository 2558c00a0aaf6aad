import * as z from 'zod';
import { EVERYONE } from '../../../rules/basics/roles.js';
import { id, paging } from '../../../rules/basics/fields.js';
import { newSiteLog } from '../../../rules/siteLogs/schemas.js';
import { route } from '../middleware/route.js';
import { addSiteLog, listSiteLogs } from '../services/siteLogs/siteLogs.js';

const filters = z.object({ ...paging, job_id: id });

export default [
  route(
    'GET /site-logs',
    { who: EVERYONE, query: filters, summary: 'A job’s site logs, newest first' },
    ({ store, query }) => listSiteLogs(store, query),
  ),
  route('POST /site-logs', { who: EVERYONE, body: newSiteLog, summary: 'Add a site log' }, ({ store, body }) =>
    addSiteLog(store, body),
  ),
];
