import { softPasskey } from '../authenticator.js';
import { clientFor } from '../client.js';
import { anEmail } from '../firm.js';
import { ADMIN, ANYONE, OFFICE, SIGNED_IN, STAFF } from './who.js';

export const PASSKEY_SETTINGS = {
  PUBLIC_URL: 'https://putlog.example.com',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_SHA256: Array(32).fill('AB').join(':'),
};

const spareSession = async (caller) =>
  clientFor(caller.url, (await caller.post('/auth/switch', { company_id: caller.companyId })).token);

const newPasskey = async (caller, device = softPasskey(PASSKEY_SETTINGS.PUBLIC_URL)) => {
  // An email can hold only so many.
  for (const { id } of await caller.get('/passkeys')) await caller.delete(`/passkeys/${id}`);
  return { name: 'Phone', passkey: device.create(await caller.post('/passkeys/challenge')) };
};

const signInProof = async ({ admin }) => {
  const device = softPasskey(PASSKEY_SETTINGS.PUBLIC_URL);
  const owner = clientFor(admin.url, (await admin.post('/auth/switch', { company_id: null })).token);
  await owner.post('/passkeys', await newPasskey(owner, device));
  return { body: { email: admin.email, code: '123456', passkey: device.get(await owner.post('/auth/challenge')) } };
};

// Proving the email that they already have is a repeat, and changes nothing.
const ownEmailProof = async ({ addPerson, server }) => {
  const sender = await addPerson('Pat Proof', 'worker', { hourly_rate_pence: null });
  return { sender, body: { email: sender.email, code: await server.newCode(sender.email) } };
};

export default {
  'GET /healthz': [ANYONE],
  'GET /crash-reports': [ANYONE],
  'GET /.well-known/apple-app-site-association': [ANYONE],
  'GET /.well-known/assetlinks.json': [ANYONE],
  'POST /auth/code': [ANYONE, () => ({ body: { email: anEmail() } })],
  'POST /auth/challenge': [ANYONE],
  'POST /auth/verify': [ANYONE, signInProof],
  'POST /auth/sign-out': [[...SIGNED_IN, 'leaver'], async ({ caller }) => ({ sender: await spareSession(caller) })],
  'GET /auth/companies': [[...SIGNED_IN, 'leaver']],
  'POST /auth/switch': [[...SIGNED_IN, 'leaver'], ({ caller }) => ({ body: { company_id: caller.companyId } })],
  'GET /me': [SIGNED_IN],
  'POST /me/email': [STAFF, ownEmailProof],
  'GET /passkeys': [SIGNED_IN],
  'POST /passkeys/challenge': [SIGNED_IN],
  'POST /passkeys': [SIGNED_IN, async ({ caller }) => ({ body: await newPasskey(caller) })],
  'DELETE /passkeys/:id': [
    SIGNED_IN,
    async ({ caller }) => ({ id: (await caller.post('/passkeys', await newPasskey(caller))).id }),
  ],
  'POST /companies': [
    SIGNED_IN,
    async ({ caller }) => ({
      sender: clientFor(caller.url, (await caller.post('/auth/switch', { company_id: null })).token),
      body: { name: 'Second Firm', utr: null, owner_name: 'Sam' },
    }),
  ],
  'GET /company': [OFFICE],
  'PATCH /company': [
    ADMIN,
    () => ({
      body: { name: 'Northgate', working_days: [1, 2, 3, 4, 5], start_time: '07:30', activities_enabled: true },
    }),
  ],
  'GET /company/set-up': [OFFICE],
  'POST /company/restore-checked': [ADMIN],
  'GET /server': [OFFICE],
  'GET /server/last-restore': [[...STAFF, 'leaver']],
  'GET /users/:id/email': [OFFICE, ({ colleague }) => ({ id: colleague.id })],
  'GET /invites/unsent': [ADMIN],
  'POST /users/:id/invite': [
    ADMIN,
    async ({ admin }) => ({ id: (await admin.post('/users', { name: 'Nat', role: 'worker', email: anEmail() })).id }),
  ],
  'DELETE /me/unproved-email': [ADMIN],
  'GET /changes': [STAFF, () => ({ query: { cursor: '' } })],
};
