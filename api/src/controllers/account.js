import { VERSION_HEADER } from '../../../rules/basics/version.js';
import { EVERYONE } from '../../../rules/basics/roles.js';
import { codeRequest, companyChoice, emailProof, signInProof } from '../../../rules/signIn/schemas.js';
import { addressOf } from '../middleware/address.js';
import { route } from '../middleware/route.js';
import { Page } from '../models/paging.js';
import { describeAccount, signIn, switchCompany } from '../services/account/account.js';
import { proveOwnEmail } from '../services/signIn/ownEmail.js';
import { redeemPasskey } from '../services/signIn/passkeys/index.js';
import { endSession, membershipsOf } from '../services/signIn/sessions.js';
import { redeemCode, sendCode } from '../services/signIn/signInCodes.js';

export default [
  route(
    'POST /auth/code',
    { who: 'anyone', body: codeRequest, replay: 'never', summary: 'Email a sign-in code' },
    async ({ body, request }) => {
      await sendCode(body.email, addressOf(request));
      return { sent: true };
    },
  ),

  route(
    'POST /auth/verify',
    { who: 'anyone', body: signInProof, replay: 'never', summary: 'Sign in by code or passkey' },
    async ({ body, request }) =>
      signIn(await (body.passkey ? redeemPasskey(body.passkey) : redeemCode(body, addressOf(request)))),
  ),

  route(
    'POST /auth/sign-out',
    { who: 'signed-in', leavers: true, replay: 'never', summary: 'End this session' },
    async ({ session }) => {
      await endSession(session);
    },
  ),

  route(
    'GET /auth/companies',
    { who: 'signed-in', leavers: true, summary: 'The companies that this email belongs to' },
    async ({ session }) => new Page(await membershipsOf(session.holderId)),
  ),

  route(
    'POST /auth/switch',
    {
      who: 'signed-in',
      leavers: true,
      body: companyChoice,
      replay: 'never',
      summary: 'Get a token for another company, or with null for a new one',
    },
    ({ session, body }) => switchCompany(session, body.company_id),
  ),

  route(
    'POST /me/email',
    { who: EVERYONE, body: emailProof, replay: 'never', summary: 'Prove your new email, and stay signed in' },
    async ({ session, body, request }) => {
      await proveOwnEmail(session, await redeemCode(body, addressOf(request)));
    },
  ),

  route('GET /me', { who: 'signed-in', summary: 'The signed-in person' }, ({ session, request }) =>
    describeAccount(session, Number(request.get(VERSION_HEADER))),
  ),
];
