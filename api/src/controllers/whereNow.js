import * as z from 'zod';
import { date, optional } from '../../../rules/basics/fields.js';
import { EVERYONE } from '../../../rules/basics/roles.js';
import { today } from '../../../rules/basics/time.js';
import { route } from '../middleware/route.js';
import { whereNow } from '../services/whereNow/whereNow.js';

export default [
  route(
    'GET /where-now',
    {
      who: EVERYONE,
      query: z.object({ date: optional(date) }),
      summary: 'Who is working where',
    },
    ({ store, query }) => whereNow(store, query.date ?? today()),
  ),
];
