import * as z from 'zod';
import { paging } from '../../../rules/basics/fields.js';
import { LIMITS } from '../../../rules/basics/limits.js';
import { OFFICE } from '../../../rules/basics/roles.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { newQuote, quoteChange, quoteStatus } from '../../../rules/jobs/quoteSchemas.js';
import { route } from '../middleware/route.js';
import { addQuote, changeDraft, listQuotes, markQuote } from '../services/jobs/quotes.js';

const WRITE = { who: OFFICE, changes: [TOPIC.quotes], bodyBytes: LIMITS.quoteBytes };

const amend = ({ store, body }) => changeDraft(store, body.id, body);

export default [
  route(
    'GET /jobs/:id/quotes',
    { who: OFFICE, query: z.object(paging), summary: 'A job’s quotes, newest first' },
    ({ store, params, query }) => listQuotes(store, params.id, query),
  ),
  route(
    'POST /jobs/:id/quotes',
    { ...WRITE, body: newQuote, amend, summary: 'Draft a quote' },
    ({ store, params, body }) => addQuote(store, params.id, body),
  ),
  route('PUT /quotes/:id', { ...WRITE, body: quoteChange, summary: 'Change a draft' }, ({ store, params, body }) =>
    changeDraft(store, params.id, body),
  ),
  route(
    'POST /quotes/:id/status',
    { ...WRITE, body: quoteStatus, summary: 'Mark a quote sent, accepted or rejected' },
    ({ store, params, body }) => markQuote(store, params.id, body),
  ),
];
