import { ADMIN, OFFICE } from '../../../rules/basics/roles.js';
import { checkSheetSize } from '../../../rules/imports/limits.js';
import { importQuery, jobsImport, peopleImport } from '../../../rules/imports/schemas.js';
import { route } from '../middleware/route.js';
import { receiveUpload } from '../middleware/upload.js';
import { importProgress } from '../services/imports/batches.js';
import { confirmImport, previewImport } from '../services/imports/imports.js';

const receiveSheet = (request, response, call) =>
  receiveUpload(request, response, { ...call, checkSize: checkSheetSize });

// An import opens its own transactions, and recognises a repeat by itself.
const importOf = (kind, options) =>
  route(
    `POST /imports/${kind}`,
    { ...options, query: importQuery, receive: receiveSheet, replay: 'never', datedFromToday: true },
    ({ store, query, body: { id, ...upload }, request }) =>
      query.preview
        ? previewImport(store, kind, upload)
        : confirmImport(store, kind, upload, id ?? request.headers['idempotency-key']),
  );

export default [
  importOf('people', { who: ADMIN, body: peopleImport, summary: 'Add and update people and gangs from a sheet' }),
  importOf('jobs', { who: OFFICE, body: jobsImport, summary: 'Add and update jobs from a sheet' }),
  route('GET /imports/progress', { who: OFFICE, summary: 'How much of a large import has been stored' }, ({ store }) =>
    importProgress(store),
  ),
];
