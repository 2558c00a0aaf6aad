import { EVERYONE } from '../../../rules/basics/roles.js';
import { newAttachment } from '../../../rules/siteLogs/schemas.js';
import { route } from '../middleware/route.js';
import { receiveUpload } from '../middleware/upload.js';
import { addAttachment, downloadAttachment } from '../services/siteLogs/attachments.js';

export default [
  route(
    'POST /attachments',
    {
      who: EVERYONE,
      receive: receiveUpload,
      body: newAttachment,
      replay: 'natural',
      summary: 'Upload a file for a site log or a vehicle',
    },
    ({ store, body }) => addAttachment(store, body),
  ),
  route('GET /attachments/:id', { who: EVERYONE, summary: 'An uploaded file' }, ({ store, params, response }) => {
    response.setHeader('Content-Security-Policy', "default-src 'none'; sandbox");
    return downloadAttachment(store, params.id);
  }),
];
