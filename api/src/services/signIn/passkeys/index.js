import { randomUUID } from 'node:crypto';
import { invalid, notFound } from '../../../../../rules/basics/refusal.js';
import { sql } from '../../../db/connection.js';
import { digest } from '../../plumbing/digest.js';
import { CHALLENGE_MS, keepChallenge, takeChallenge } from './challenges.js';
import { passkeySite } from './site.js';

const SHOWN = 'id, name, created_at, last_used_at';
const MOST_EACH = 20;

// Loaded on first use: it would add half a second to every start.
const webauthn = () => import('@simplewebauthn/server');

const bytes = (base64url) => Buffer.from(base64url, 'base64url');

const notAccepted = () => invalid('That passkey was not accepted. Try again, or sign in with a code.');

/** `verifier` is one of the library's two, which throw for some wrong answers and return `verified: false` for others. */
const verify = async (verifier, answer, email, more) => {
  const { domain, origins } = passkeySite();
  const expectedChallenge = (challenge) => takeChallenge(challenge, email);
  const result = await verifier({
    response: answer,
    expectedChallenge,
    expectedOrigin: origins,
    expectedRPID: domain,
    ...more,
  }).catch(() => null);
  if (!result?.verified) throw notAccepted();
  return result;
};

// Those from before a change of email have a former holder, which lists the person.
const OF_SESSION = `holder_id IN (SELECT id FROM email_holders WHERE id = $1 OR people @> ARRAY[$2::uuid])`;
const ownerOf = (session) => [session.holderId, session.user?.id];

export const listPasskeys = (session) =>
  sql(`SELECT ${SHOWN} FROM passkeys WHERE ${OF_SESSION} ORDER BY created_at, id`, ownerOf(session));

export const askToAdd = async (session, address) => {
  const { email } = session;
  const held = await sql(`SELECT credential_id AS id FROM passkeys WHERE ${OF_SESSION}`, ownerOf(session));
  if (held.length >= MOST_EACH) throw invalid(`You have ${MOST_EACH} passkeys already. Remove one first.`);
  const { generateRegistrationOptions } = await webauthn();
  const options = await generateRegistrationOptions({
    rpName: 'Putlog',
    rpID: passkeySite().domain,
    userName: email,
    userDisplayName: email,
    // The same every time, so that a device replaces a removed passkey instead of offering both.
    userID: bytes(digest(`passkeys of ${email}`)),
    excludeCredentials: held,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    timeout: CHALLENGE_MS,
  });
  await keepChallenge(options.challenge, email, address);
  return options;
};

// No certificate is asked for, and none is taken: checking one fetches whatever revocation list it names.
const verifyWithoutCertificate = async (options) => {
  const { decodeAttestationObject } = await import('@simplewebauthn/server/helpers');
  const attestation = decodeAttestationObject(new Uint8Array(bytes(options.response.response.attestationObject)));
  if (!['none', 'packed'].includes(attestation.get('fmt')) || attestation.get('attStmt').get('x5c')) return null;
  return (await webauthn()).verifyRegistrationResponse(options);
};

export const addPasskey = async ({ email, holderId }, { name, passkey }) => {
  const { credential } = (await verify(verifyWithoutCertificate, passkey, email)).registrationInfo;
  const [added] = await sql(
    `INSERT INTO passkeys (id, holder_id, name, credential_id, public_key, counter) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT DO NOTHING RETURNING ${SHOWN}`,
    [
      randomUUID(),
      holderId,
      name,
      credential.id,
      Buffer.from(credential.publicKey).toString('base64url'),
      credential.counter,
    ],
  );
  if (!added) throw invalid('That passkey has already been added.');
  return added;
};

export const removePasskey = async (session, id) => {
  const removed = await sql(`DELETE FROM passkeys WHERE ${OF_SESSION} AND id = $3 RETURNING 1`, [
    ...ownerOf(session),
    id,
  ]);
  if (!removed.length) throw notFound('passkey');
};

/** Names no email and no passkey: the device offers those that it holds. */
export const askToSignIn = async (address) => {
  const { generateAuthenticationOptions } = await webauthn();
  const options = await generateAuthenticationOptions({
    rpID: passkeySite().domain,
    userVerification: 'required',
    timeout: CHALLENGE_MS,
  });
  await keepChallenge(options.challenge, null, address);
  return options;
};

/** What this answer proves: { email, holderId }. */
export const redeemPasskey = async (answer) => {
  const [held] = await sql(
    'SELECT p.*, h.email FROM passkeys p JOIN email_holders h ON h.id = p.holder_id WHERE credential_id = $1',
    [answer.id],
  );
  if (!held) throw invalid('That passkey has been removed. Sign in with a code, then add a new one in Settings.');
  const credential = { id: answer.id, publicKey: new Uint8Array(bytes(held.public_key)), counter: held.counter };
  const { authenticationInfo } = await verify((await webauthn()).verifyAuthenticationResponse, answer, null, {
    credential,
  });
  await sql('UPDATE passkeys SET counter = greatest(counter, $2), last_used_at = now() WHERE id = $1', [
    held.id,
    authenticationInfo.newCounter,
  ]);
  return { email: held.email, holderId: held.holder_id };
};
