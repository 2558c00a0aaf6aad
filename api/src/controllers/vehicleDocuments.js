import * as z from 'zod';
import { paging } from '../../../rules/basics/fields.js';
import { OFFICE } from '../../../rules/basics/roles.js';
import { newDocument } from '../../../rules/vehicles/schemas.js';
import { route } from '../middleware/route.js';
import { addDocument, changeDocument, listDocuments, removeDocument } from '../services/vehicles/documents.js';

const amend = ({ store, body }) => changeDocument(store, body);

export default [
  route(
    'GET /vehicles/:id/documents',
    { who: OFFICE, query: z.object(paging), summary: 'A vehicle’s documents' },
    ({ store, params, query }) => listDocuments(store, params.id, query),
  ),
  route(
    'POST /vehicles/:id/documents',
    { who: OFFICE, body: newDocument, amend, summary: 'Give an uploaded file its kind and expiry' },
    ({ store, params, body }) => addDocument(store, params.id, body),
  ),
  route(
    'DELETE /vehicle-documents/:id',
    { who: OFFICE, summary: 'Remove a document and its file' },
    ({ store, params }) => removeDocument(store, params.id),
  ),
];
