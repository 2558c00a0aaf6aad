import { newPasskey } from '../../../rules/signIn/schemas.js';
import { addressOf } from '../middleware/address.js';
import { route } from '../middleware/route.js';
import { Page } from '../models/paging.js';
import { Download } from '../services/plumbing/download.js';
import { addPasskey, askToAdd, askToSignIn, listPasskeys, removePasskey } from '../services/signIn/passkeys/index.js';
import { androidAssociation, appleAssociation } from '../services/signIn/passkeys/site.js';

const association = (name, summary, content) =>
  route(
    `GET /.well-known/${name}`,
    { who: 'anyone', summary },
    () => new Download(name, 'application/json', [JSON.stringify(content())]),
  );

export default [
  route(
    'POST /auth/challenge',
    { who: 'anyone', replay: 'never', summary: 'Start signing in with a passkey' },
    ({ request }) => askToSignIn(addressOf(request)),
  ),
  route(
    'GET /passkeys',
    { who: 'signed-in', summary: 'Your passkeys' },
    async ({ session }) => new Page(await listPasskeys(session)),
  ),
  route(
    'POST /passkeys/challenge',
    { who: 'signed-in', replay: 'never', summary: 'Start adding a passkey' },
    ({ session, request }) => askToAdd(session, addressOf(request)),
  ),
  route('POST /passkeys', { who: 'signed-in', body: newPasskey, summary: 'Add a passkey' }, ({ session, body }) =>
    addPasskey(session, body),
  ),
  route('DELETE /passkeys/:id', { who: 'signed-in', summary: 'Remove a passkey' }, ({ session, params }) =>
    removePasskey(session, params.id),
  ),

  association('apple-app-site-association', 'Lets the iPhone app use this domain’s passkeys', appleAssociation),
  association('assetlinks.json', 'Lets the Android app use this domain’s passkeys', androidAssociation),
];
